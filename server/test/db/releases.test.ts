import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addHours } from 'date-fns';
import { expect, it } from 'vitest';
import { restoreBackup } from '../../src/db/backup/restore';
import { oauthAccessTokens } from '../../src/db/schema/oauth';
import { listChallenges } from '../../src/features/challenges/endpoints';
import { listLadders, readStandings } from '../../src/features/ladders/endpoints';
import { listOwnResults, readOwnResult } from '../../src/features/results/endpoints';
import { listOwnWeighIns } from '../../src/features/weighIns/endpoints';
import { clientFor } from '../support/client';
import { byId } from '../support/competitors';
import { startTestServer } from '../support/server';
import { signInFlow } from '../support/signInFlow';
import { lastingStorage } from '../support/storage';

// `npm run db:fixture` writes one of these for each release. A released one is never rewritten.
const folder = join(import.meta.dirname, '../fixtures');
const fixtures = readdirSync(folder).filter((name) => name.startsWith('database-'));

it.for(fixtures)('opens %s', async (name, { onTestFinished }) => {
  const storage = await lastingStorage();
  await restoreBackup(join(folder, name), storage.open);
  const server = await startTestServer({ database: await storage.open() });
  onTestFinished(server.close);
  await server.db.update(oauthAccessTokens).set({ expiresAt: addHours(new Date(), 1) });

  const flow = signInFlow(server.app);
  expect(await flow.isSignedIn(await flow.signIn('released@example.com'))).toBe(true);

  const athlete = clientFor(server.app, 'demo-athlete');
  const joined = (await athlete.call(listLadders)).ladders.filter(({ myEntry }) => myEntry);
  expect(joined.length).toBeGreaterThan(5);
  for (const ladder of joined) {
    const { rows } = await athlete.call(readStandings, byId(ladder));
    expect(rows.map(({ rank }) => rank)).toEqual(
      Array.from({ length: ladder.entryCount }, (_, index) => index + 1),
    );
  }

  const { items: results } = await athlete.call(listOwnResults);
  expect(results.length).toBeGreaterThan(5);
  for (const result of results) {
    const { piece } = await athlete.call(readOwnResult, byId(result));
    expect(piece.samples.elapsedCs.length).toBeGreaterThanOrEqual(result.sampleCount);
  }

  const history = await athlete.call(listChallenges, { query: { segment: 'history' } });
  expect(history.items.map(({ state }) => state)).toContain('resolved');
  const { weighIns } = await athlete.call(listOwnWeighIns);
  expect(weighIns.map(({ weightKg }) => weightKg)).toContain(80);
});
