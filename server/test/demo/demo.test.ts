import { afterAll, expect, it } from 'vitest';
import type { z } from 'zod';
import { startDemo } from '../../src/demo/server';
import { listChallenges } from '../../src/features/challenges/endpoints';
import { listDisputes } from '../../src/features/disputes/endpoints';
import { listGyms } from '../../src/features/gyms/endpoints';
import { listLadders, readStandings } from '../../src/features/ladders/endpoints';
import { readMe } from '../../src/features/profile/endpoints';
import { listResultsForReview } from '../../src/features/results/endpoints';
import { listOwnWeighIns, listWeighInsForReview } from '../../src/features/weighIns/endpoints';
import { startTestServer } from '../support/server';

const ignored = { HOST: '0.0.0.0', DATABASE_URL: 'not an address', PUBLIC_URL: 'not an address' };
const logs: string[] = [];
const demo = await startDemo({ PORT: '0', ...ignored }, { write: (line) => logs.push(line) });
afterAll(demo.close);

const { personas } = (await (await fetch(`${demo.url}/demo`)).json()) as {
  personas: { key: string; token: string }[];
};

const control = (name: string, body: object) =>
  fetch(`${demo.url}/demo/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

function get(key: string, path: string, signal?: AbortSignal) {
  const token = personas.find((persona) => persona.key === key)?.token;
  return fetch(demo.url + path, { headers: { authorization: `Bearer ${token}` }, signal });
}

async function read<Answer extends z.ZodType>(
  key: string,
  { url, schema }: { url: string; schema: { response: { 200: Answer } } },
  { id = '', query = '' } = {},
) {
  const response = await get(key, `${url.replace(':id', id)}?${query}`);
  return schema.response[200].parse(await response.json());
}

it('listens on loopback only, whatever HOST says', () => {
  expect(logs.filter((line) => line.includes('listening'))).toEqual([
    expect.stringContaining(`http://127.0.0.1:${demo.port}`),
  ]);
});

it('offers the six personas with their traits', async () => {
  expect(personas.map(({ key }) => key).join()).toBe(
    'athlete,rival,stranger,newcomer,gymAdmin,reviewer',
  );
  expect((await read('athlete', readMe)).profile?.showPublicName).toBe(false);
  expect((await read('athlete', listOwnWeighIns)).weighIns[0]).toMatchObject({
    state: 'approved',
    weightKg: 80,
    hasPhoto: true,
  });
  const { gyms } = await read('athlete', listGyms);
  expect(gyms).toHaveLength(1);
  expect((await read('rival', listGyms)).gyms).toEqual(gyms);
  expect((await read('newcomer', listLadders)).ladders.filter((each) => each.myEntry)).toEqual([]);

  expect((await read('stranger', listGyms)).gyms).toEqual([]);
  expect((await read('stranger', listOwnWeighIns)).weighIns).toMatchObject([{ state: 'approved' }]);
  const { profile } = await read('athlete', readMe);
  expect(
    (await read('stranger', listChallenges, { query: 'segment=history' })).items,
  ).toMatchObject([
    { state: 'resolved', ladder: { type: 'ptw' }, target: { name: profile?.ptwAlias } },
    { state: 'resolved', ladder: { type: 'open' }, target: { name: profile?.alias } },
  ]);
});

it('seats the athlete at rank 8, free to challenge the rival at rank 5', async () => {
  const row2000 = async (key: string) =>
    (await read(key, listLadders)).ladders.find(
      ({ eventValue, type }) => eventValue === 2000 && type === 'open',
    );
  const rivals = await row2000('rival');
  expect(rivals?.myEntry).toMatchObject({ rank: 5, lockedUntil: null });
  const { ladder, inReach, rows } = await read('athlete', readStandings, { id: rivals?.id });
  expect(ladder.myEntry?.rank).toBe(8);
  expect(inReach).toContainEqual({ entryId: rivals?.myEntry?.id, block: null, blockedUntil: null });
  expect(rows.filter(({ score }) => score === null)).toEqual([]);
  expect(new Set(rows.map(({ ageGroup }) => ageGroup)).size).toBe(7);
});

it('leaves each judge a weigh-in and a dispute, and the reviewer a flagged result', async () => {
  const [gym] = (await read('gymAdmin', listGyms)).gyms;
  for (const [key, query] of Object.entries({ reviewer: '', gymAdmin: `gymId=${gym?.id}` })) {
    expect((await read(key, listWeighInsForReview, { query })).items).toHaveLength(1);
    expect((await read(key, listDisputes, { query })).disputes).toHaveLength(1);
  }
  expect((await read('reviewer', listResultsForReview)).items[0]?.result.flags).toEqual(['record']);
});

it('fails and slows /api on request, and nothing else', async () => {
  await control('network', { latencyMs: 120_000 });
  const abandoned = get('athlete', '/api/me', AbortSignal.timeout(300));
  await expect(abandoned).rejects.toThrow(/timeout/);
  await control('network', { failureRate: 1 });
  expect((await get('athlete', '/api/me')).status).toBe(503);
  expect((await get('athlete', '/health')).status).toBe(200);
  await control('network', {});
  expect((await get('athlete', '/api/me')).status).toBe(200);
  expect((await control('network', { failureRate: 2 })).status).toBe(400);
});

it('moves the clock forward only, and settles what fell due', async () => {
  const incoming = async () =>
    (await read('athlete', listChallenges, { query: 'segment=incoming' })).items;
  expect((await control('clock', { advanceHours: -1 })).status).toBe(400);
  expect(await incoming()).toHaveLength(1);
  await control('clock', { advanceHours: 31 * 24 });
  expect(await incoming()).toEqual([]);
  expect((await read('athlete', listOwnWeighIns)).weighIns).toMatchObject([
    { state: 'expired', hasPhoto: true },
    { state: 'rejected', hasPhoto: false },
  ]);
});

it('is no part of the real server', async () => {
  const server = await startTestServer();
  const headers = { authorization: `Bearer ${personas[0]?.token}` };
  expect((await server.app.inject('/demo')).statusCode).toBe(404);
  expect((await server.app.inject({ method: 'POST', url: '/demo/clock' })).statusCode).toBe(404);
  expect((await server.app.inject({ url: '/api/me', headers })).statusCode).toBe(401);
  await server.close();
});
