import { lockEnd } from '@erg/core/ladder/deadlines';
import { scoreUnitOf } from '@erg/core/race/score';
import { and, eq, isNull, max, min, ne, sql } from 'drizzle-orm';
import { challenges } from '../../db/schema/challenges';
import { ladderEntries } from '../../db/schema/ladders';
import { raceResults } from '../../db/schema/results';
import { involves } from '../challenges/conditions';
import type { LockedLadder } from './lock';

/**
 * Works an entry's best score and lock out afresh from what is stored, so that a new result,
 * a void and a ruling all leave them right.
 */
export async function refreshRecord({ tx, ladder }: LockedLadder, userId: string | null) {
  if (userId === null) return;
  const bestOf = scoreUnitOf(ladder) === 'seconds' ? min : max;
  const best = tx
    .select({ score: bestOf(raceResults.score) })
    .from(raceResults)
    .leftJoin(challenges, eq(challenges.id, raceResults.challengeId))
    .where(
      and(
        eq(raceResults.userId, userId),
        eq(raceResults.ladderId, ladder.id),
        isNull(challenges.dueAt),
      ),
    );
  const [latest] = await tx
    .select({ at: max(challenges.resolvedAt) })
    .from(challenges)
    .where(and(involves(userId), eq(challenges.ladderId, ladder.id), ne(challenges.state, 'void')));
  await tx
    .update(ladderEntries)
    .set({ bestScore: sql`${best}`, lockedUntil: latest?.at ? lockEnd(latest.at) : null })
    .where(and(eq(ladderEntries.userId, userId), eq(ladderEntries.ladderId, ladder.id)));
}
