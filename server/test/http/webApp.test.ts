import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/server';

const folder = await mkdtemp(join(tmpdir(), 'erg-test-'));
await mkdir(join(folder, 'web/_expo/static'), { recursive: true });
await writeFile(join(folder, 'outside.txt'), 'not part of the app');
await writeFile(join(folder, 'web/index.html'), 'the app');
await writeFile(join(folder, 'web/service-worker.js'), '');
await writeFile(join(folder, 'web/_expo/static/app-1a2b.js'), 'run();'.repeat(10_000));
await writeFile(join(folder, 'web/_expo/static/app-1a2b.js.br'), 'compressed by the build');

const { app, close } = await startTestServer({ environment: { WEB_DIR: join(folder, 'web') } });
afterAll(() => close().then(() => rm(folder, { recursive: true })));

it.each(['/', '/signed-in?code=a.b', '/ladders/7'])('gives the one page for %s', async (url) => {
  expect((await app.inject(url)).body).toBe('the app');
});

it.each(['/', '/service-worker.js'])('has %s checked on every load', async (url) => {
  expect((await app.inject(url)).headers['cache-control']).toBe('public, max-age=0');
});

it('compresses hashed files, and lets them be kept', async () => {
  const { headers } = await app.inject({
    url: '/_expo/static/app-1a2b.js',
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers['content-encoding']).toBe('gzip');
  expect(headers['cache-control']).toMatch('immutable');
});

it("sends the build's own compressed copy to a browser that takes it", async () => {
  const { body, headers } = await app.inject({
    url: '/_expo/static/app-1a2b.js',
    headers: { 'accept-encoding': 'gzip, deflate, br' },
  });
  expect(body).toBe('compressed by the build');
  expect(headers).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
});

it.each(['/demo', '/api/nothing', '/account/nothing', '/_expo/static/app-old.js'])(
  'does not pass the page off as %s',
  async (url) => {
    const { statusCode, headers } = await app.inject(url);
    expect([statusCode, headers['cache-control']]).toEqual([404, 'no-store']);
  },
);

it.each(['/..%2Foutside.txt', '/a%00.js', `/${'a'.repeat(300)}.js`])('refuses %s', async (url) => {
  expect([400, 404]).toContain((await app.inject(url)).statusCode);
});
