import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { authUsers } from '../../src/db/schema/auth';
import { runCommand } from '../support/command';
import { newCompetitor } from '../support/competitors';
import { isPostgres } from '../support/database';
import { startTestServer } from '../support/server';
import { spawnServer } from '../support/spawnServer';
import { lastingStorage, scratchFolder } from '../support/storage';

vi.setConfig({ testTimeout: 300_000 });

async function storageWithAthlete() {
  const { environment, open } = await lastingStorage();
  const setup = await startTestServer({ database: await open() });
  const { token, email } = await newCompetitor(setup);
  await setup.close();
  return { environment, token, email };
}

it('starts with no account, no demo route and no fixed token', async () => {
  const { environment, open } = await lastingStorage();
  const server = await spawnServer(environment);
  const statusOf = async (method: string, path: string) =>
    (await server.send('demo-athlete', method, path)).status;
  expect(await statusOf('GET', '/health')).toBe(200);
  expect(await statusOf('GET', '/api/me')).toBe(401);
  expect(await statusOf('GET', '/demo')).toBe(404);
  expect(await statusOf('POST', '/demo/clock')).toBe(404);
  await server.stop('SIGINT');
  const { db, close } = await open();
  expect(await db.$count(authUsers).finally(close)).toBe(0);
});

/** A server that waits for a request's body, and for the first byte on a spare connection. */
async function busyServer() {
  const { environment, token } = await storageWithAthlete();
  const server = await spawnServer(environment);
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(spare, 'connect');
  const running = request(`${server.url}/api/gyms`, {
    method: 'POST',
    // A proxy keeps its connections open, which must not hold the server up.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(running, 'continue');
  return { server, running, spare };
}

it('on SIGTERM drops an unused connection, finishes a running request, and ends', async () => {
  const { server, running, spare } = await busyServer();
  const exitCode = server.stop('SIGTERM');
  await once(spare, 'close');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 30_000);
  const [response] = await once(running.end('{"name":"Last one in"}'), 'response');
  expect([response.resume().statusCode, response.headers.connection]).toEqual([200, 'close']);
  expect(await exitCode).toBe(0);
});

it('ends on SIGTERM although a request has stalled', async () => {
  const { server, running } = await busyServer();
  const [exitCode, [error]] = await Promise.all([server.stop('SIGTERM'), once(running, 'error')]);
  expect([exitCode, error.code]).toEqual([0, 'ECONNRESET']);
});

it("does an operator's commands while it runs, and the backup serves again", async () => {
  const { environment, token, email } = await storageWithAthlete();
  const server = await spawnServer(environment);
  const operate = (...args: string[]) =>
    runCommand(args, { ...environment, PUBLIC_URL: server.url });
  const file = join(await scratchFolder(), 'ladder.jsonl.gz');

  expect(await operate('grant-reviewer', email.toUpperCase())).toMatchObject({ exitCode: 0 });
  expect(await operate('reset-link', 'nobody@example.com')).toMatchObject({
    exitCode: 1,
    stderr: 'No account has the email nobody@example.com.\n',
  });
  expect((await fetch((await operate('reset-link', email)).stdout)).status).toBe(200);
  expect(await operate('backup', file)).toMatchObject({ exitCode: 0 });

  const elsewhere = (await lastingStorage()).environment;
  expect(await runCommand(['restore', file], elsewhere)).toMatchObject({ exitCode: 0 });
  expect((await runCommand(['reset-link', email], elsewhere)).stdout).toMatch('/account/reset');
  const me = await (await spawnServer(elsewhere)).send(token, 'GET', '/api/me');
  expect(await me.json()).toMatchObject({ email, profile: { role: 'reviewer' } });
});

it.skipIf(isPostgres)('keeps its data directory to itself and to its operator', async () => {
  const { environment } = await lastingStorage();
  await spawnServer(environment);
  expect(await runCommand(['serve'], environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Another Erg Ladder process is using'),
  });

  const { url } = JSON.parse(await readFile(join(environment.DATA_DIR, 'operator.json'), 'utf8'));
  const keyless = await fetch(`${url}/reset-link`, { method: 'POST', body: 'a@example.com' });
  expect(await keyless.text()).toMatch('operator key');
});

it.skipIf(isPostgres)(
  'does not back up a database that it would first have to create',
  async () => {
    const DATA_DIR = await scratchFolder();
    const { stderr } = await runCommand(['backup', join(DATA_DIR, 'empty.gz')], { DATA_DIR });
    expect(stderr).toMatch(`There is no database in ${DATA_DIR}`);
  },
);
