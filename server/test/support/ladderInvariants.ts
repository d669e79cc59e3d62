import { isOpen } from '@erg/core/ladder/states';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';
import { challenges, challengeSteps } from '../../src/db/schema/challenges';
import { ladderEntries } from '../../src/db/schema/ladders';
import { raceResults } from '../../src/db/schema/results';

const DAY_MS = 24 * 3_600_000;

const snapshotOf = (db: Database) =>
  db.transaction(
    async (tx) => ({
      entries: await tx.select().from(ladderEntries).orderBy(ladderEntries.rank),
      made: await tx.select().from(challenges),
      steps: await tx.select().from(challengeSteps).orderBy(challengeSteps.id),
      results: await tx.select().from(raceResults),
    }),
    { isolationLevel: 'repeatable read' },
  );

/** What must hold at every moment, in a database whose one ladder in use is scored in seconds. */
export async function expectSoundLadder(db: Database) {
  const snapshot = await snapshotOf(db);
  const { entries, made, results } = snapshot;
  const active = entries.filter(({ status }) => status === 'active');
  expect(entries.flatMap(({ rank }) => rank ?? [])).toEqual(active.map((_, index) => index + 1));

  const open = made.filter(({ state }) => isOpen(state));
  for (const { userId, status, bestScore } of entries) {
    const [mostOutgoing, mostIncoming] = status === 'active' ? [1, 2] : [0, 0];
    expect(open.filter((each) => each.challengerId === userId).length).toBeLessThanOrEqual(
      mostOutgoing,
    );
    expect(open.filter((each) => each.targetId === userId).length).toBeLessThanOrEqual(
      mostIncoming,
    );

    const scored = results.filter((each) => each.userId === userId && each.score !== null);
    const racedFor = scored.flatMap(({ challengeId }) => challengeId ?? []);
    expect(new Set(racedFor).size).toBe(racedFor.length);
    const shown = scored.filter(({ challengeId }) => !open.some(({ id }) => id === challengeId));
    expect(bestScore ?? Infinity).toBe(Math.min(...shown.map(({ score }) => score ?? Infinity)));
  }

  for (const challenge of made) {
    expect([1, 2, 3]).toContain(challenge.challengerRank - challenge.targetRank);
    const parties = [challenge.challengerId, challenge.targetId];
    const lockedBy = made.filter(({ state, resolvedAt, challengerId, targetId }) => {
      const sinceMs = challenge.createdAt.getTime() - (resolvedAt?.getTime() ?? Infinity);
      const sharesParty = parties.includes(challengerId) || parties.includes(targetId);
      return state !== 'void' && sharesParty && sinceMs > 0 && sinceMs < DAY_MS;
    });
    expect(lockedBy).toEqual([]);
  }
  return snapshot;
}
