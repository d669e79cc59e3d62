import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import { openPostgres } from '../../src/db/postgres';
import { updateProfile } from '../../src/features/profile/endpoints';
import { newCompetitor } from '../support/competitors';
import { isPostgres } from '../support/database';
import { startTestServer } from '../support/server';
import { signInFlow } from '../support/signInFlow';
import { lastingStorage } from '../support/storage';

/** A way to the test's own database that can be cut and mended. */
async function cuttableLink({ queryTimeoutMs = 30_000 } = {}) {
  const url = new URL((await lastingStorage()).environment.DATABASE_URL ?? '');
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const port = await getPort({ host: '127.0.0.1' });
  const sockets = new Set<Socket>();
  let lastWords: string | null = null;
  let silentFrom: string | null = null;

  const relay = createServer((socket) => {
    sockets.add(socket);
    socket.on('data', (bytes) => lastWords && bytes.includes(lastWords) && socket.destroy());
    let isSilent = false;
    const unlessSilent = new Transform({
      transform(bytes: Buffer, _encoding, pass) {
        isSilent ||= silentFrom !== null && bytes.includes(silentFrom);
        pass(null, isSilent ? undefined : bytes);
      },
    });
    pipeline(socket, unlessSilent, connect(target), socket, () => sockets.delete(socket));
  });
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  const mend = () => once(relay.listen(port, '127.0.0.1'), 'listening');
  await mend();
  onTestFinished(cut);

  url.host = `127.0.0.1:${port}`;
  url.searchParams.set('query_timeout', String(queryTimeoutMs));
  const server = await startTestServer({ database: await openPostgres(url.href) });
  onTestFinished(server.close);
  return {
    server,
    cut,
    mend,
    dropAt: (words: string | null) => void (lastWords = words),
    /** A connection that sends these words stays open, and passes nothing on ever again. */
    silenceAt: (words: string | null) => void (silentFrom = words),
  };
}

it.runIf(isPostgres)('answers 503 while the database is gone, and recovers by itself', async () => {
  const { server, cut, mend } = await cuttableLink();
  const flow = signInFlow(server.app);
  const tokens = await flow.signUp('patient@example.com');
  const athlete = await newCompetitor(server);
  const everyKind = () =>
    Promise.all([
      server.app.inject('/health'),
      athlete.send(updateProfile, { body: { displayName: 'Kim' } }),
      flow.refresh(tokens),
      flow.submit('sign-in', 'patient@example.com'),
    ]);

  cut();
  const during = await everyKind();
  expect(during.map(({ statusCode }) => statusCode)).toEqual([503, 503, 503, 503]);
  expect(during[2].json()).toMatchObject({ error: 'temporarily_unavailable' });
  await expect(server.sweep()).rejects.toThrow();

  await mend();
  expect((await everyKind()).map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 303]);
  await server.sweep();
});

// More often than the pool has connections, so that one which is not given back would show.
it.runIf(isPostgres).for(['begin', 'update "users"', 'commit'])(
  'survives connections that drop at %s',
  async (words) => {
    const { server, dropAt } = await cuttableLink();
    const athlete = await newCompetitor(server);
    const change = { body: { displayName: 'Kim' } };
    dropAt(words);
    for (let drop = 0; drop < 12; drop++) {
      expect(await athlete.refusal(updateProfile, change)).toMatchObject({ status: 503 });
    }
    dropAt(null);
    expect(await athlete.call(updateProfile, change)).toMatchObject({ displayName: 'Kim' });
  },
);

it.runIf(isPostgres).for(['rate_counts', 'update "users"'])(
  'answers 503 when the database goes silent at %s, and leaves that connection behind',
  async (words) => {
    const { server, silenceAt } = await cuttableLink({ queryTimeoutMs: 3000 });
    const athlete = await newCompetitor(server);
    const change = { body: { displayName: 'Kim' } };
    silenceAt(words);
    expect(await athlete.refusal(updateProfile, change)).toMatchObject({ status: 503 });
    silenceAt(null);
    expect(await athlete.call(updateProfile, change)).toMatchObject({ displayName: 'Kim' });
  },
);
