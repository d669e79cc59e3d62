import type { Side } from '@erg/core/ladder/vocabulary';
import { shownName } from '@erg/core/people/shownName';
import { and, count, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../../db/database';
import { challenges, disputes } from '../../db/schema/challenges';
import { ladders } from '../../db/schema/ladders';
import { raceResults } from '../../db/schema/results';
import type { Viewer } from '../../http/viewer';
import { isAdminOf } from '../access/membership';
import { mayJudgeDispute, requireJudge } from '../access/policy';
import { selectWithParties } from '../challenges/parties';
import { disputeOf } from '../challenges/view';
import { nameOnLadder } from '../ladders/names';
import { ladderSummaryOf } from '../ladders/summary';
import { selectForReview } from '../results/review';
import { judgedResultOf } from '../results/views';
import type { disputeCaseSchema } from './endpoints';

const MAX_CASES = 100;

/** Null is the platform's: the public ladders, and gyms that have no admin outside the challenge. */
const queueFor = (judge: Viewer) =>
  sql<string | null>`case when ${isAdminOf(judge.userId, ladders.gymId)} then ${ladders.gymId} end`;

const awaits = (judge: Viewer) => and(eq(challenges.state, 'disputed'), mayJudgeDispute(judge));

export const countDisputesFor = (db: Database, judge: Viewer) =>
  db
    .select({ gymId: queueFor(judge).as('queue'), count: count() })
    .from(disputes)
    .innerJoin(challenges, eq(challenges.id, disputes.challengeId))
    .innerJoin(ladders, eq(ladders.id, challenges.ladderId))
    .where(and(isNull(disputes.ruling), awaits(judge)))
    .groupBy(({ gymId }) => gymId);

export async function disputesFor(db: Database, judge: Viewer, gymId?: string) {
  await requireJudge(db, judge, gymId ?? null);
  const inScope = sql`${queueFor(judge)} is not distinct from ${gymId ?? null}`;
  const rows = await selectWithParties(db)
    .where(and(awaits(judge), inScope))
    .orderBy(disputes.raisedAt, challenges.sequence)
    .limit(MAX_CASES);
  const ids = rows.map(({ challenge }) => challenge.id);
  const pieces = await selectForReview(db, judge).where(
    and(inArray(raceResults.challengeId, ids), isNotNull(raceResults.score)),
  );

  return rows.flatMap((row): z.infer<typeof disputeCaseSchema>[] => {
    const { challenge, ladder, dispute } = row;
    const isOutsider = ladder.isPrivate && !gymId;
    function partyOf(side: Side) {
      const piece = pieces.find(
        ({ result }) => result.challengeId === challenge.id && result.userId === row[side]?.id,
      );
      return {
        name: isOutsider
          ? shownName(row[side], { place: 'gymFromOutside', side })
          : nameOnLadder(ladder, row[side], row.isMember[side]),
        result: piece ? judgedResultOf(piece.result, piece.showsFigures) : null,
      };
    }
    if (!dispute) return [];
    return [
      {
        challengeId: challenge.id,
        ladder: ladderSummaryOf(ladder, isOutsider ? null : row.gym),
        challenger: partyOf('challenger'),
        target: partyOf('target'),
        winner: challenge.winner,
        dispute: disputeOf(dispute),
      },
    ];
  });
}
