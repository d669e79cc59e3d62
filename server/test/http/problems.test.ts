import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { createGym } from '../../src/features/gyms/endpoints';
import { readStandings } from '../../src/features/ladders/endpoints';
import { newCompetitor } from '../support/competitors';
import { startTestServer } from '../support/server';

const SECRET = 'Mia weighs 78.4\n    at mia@example.com';

const server = await startTestServer();
afterAll(server.close);
const open = { config: { access: 'public' } } as const;
server.app.get('/failing/query', open, () => server.db.execute(sql`select ${SECRET}::int`));
server.app.post('/failing/:code', open, () => {
  throw new TypeError(SECRET);
});
const athlete = await newCompetitor(server);

const post = (payload: string | Buffer, headers = {}) =>
  server.app.inject({
    method: 'POST',
    url: createGym.url,
    headers: {
      authorization: `Bearer ${athlete.token}`,
      'content-type': 'application/json',
      ...headers,
    },
    payload,
  });

describe('a problem', () => {
  it('passes on our own sentences, and names the field otherwise', async () => {
    expect(await athlete.refusal(createGym, { body: { name: ' ' } })).toEqual({
      status: 400,
      code: 'invalid',
      reason: 'A gym name cannot be blank.',
    });
    const { reason } = await athlete.refusal(readStandings, { params: { id: 'seven' } });
    expect(reason).toBe('id: Invalid UUID.');
  });

  it.each([
    [400, 'invalid', () => post('{"name":')],
    [400, 'invalid', () => server.app.inject('/api/%zz')],
    [401, 'signedOut', () => post('{}', { authorization: 'Basic abc' })],
    [404, 'notFound', () => server.app.inject('/api/nothing')],
    [413, 'tooLarge', () => post(' '.repeat(20_000))],
    [
      415,
      'unsupportedType',
      () => post('name=a', { 'content-type': 'application/x-www-form-urlencoded' }),
    ],
    [500, 'serverError', () => server.app.inject('/failing/query')],
  ])('with status %i has the code %s and a reason', async (status, code, request) => {
    const response = await request();
    expect(response.statusCode).toBe(status);
    expect(response.json()).toEqual({ code, reason: expect.stringMatching(/^[A-Z].+\.$/) });
  });
});

describe('a gzipped body', () => {
  const gzip = { 'content-encoding': 'gzip' };

  it('is read', async () => {
    expect((await post(gzipSync('{"name":"Dock"}'), gzip)).json()).toMatchObject({ name: 'Dock' });
  });

  it('is limited by its unpacked size', async () => {
    const packed = gzipSync(' '.repeat(5_000_000));
    expect(packed.length).toBeLessThan(16_384);
    expect((await post(packed, gzip)).json().reason).toMatch('The limit is 16 KB.');
  });
});

it('logs a failure without its values, its body, its address or the token', async () => {
  server.logs.length = 0;
  const answers = [
    await server.app.inject(`/failing/query?token=${athlete.token}`),
    await server.app
      .inject()
      .post('/failing/Mia')
      .headers({ authorization: athlete.token })
      .body({ SECRET }),
  ];
  const logged = server.logs.join();
  for (const clue of [
    'select $1::int',
    '22P02',
    'TypeError',
    '/failing/:code',
    'problems.test.ts',
  ]) {
    expect(logged).toContain(clue);
  }
  const everything = logged + answers.map(({ body }) => body).join();
  expect(everything).not.toMatch(new RegExp(`Mia|78\\.4|example\\.com|${athlete.token}`));
});
