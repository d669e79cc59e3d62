import { and, desc, eq, isNull, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { challenges } from '../../db/schema/challenges';
import { gyms } from '../../db/schema/gyms';
import { ladders } from '../../db/schema/ladders';
import { raceResults } from '../../db/schema/results';
import { users } from '../../db/schema/users';
import { weighIns } from '../../db/schema/weighIns';
import { PAGE_SIZE, pageFrom } from '../../http/paging';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { isMemberOf } from '../access/membership';
import { mayReadWeighIn, requireJudge } from '../access/policy';
import { excludes } from '../challenges/conditions';
import { nameOnLadder } from '../ladders/names';
import { gymLabel, ladderSummaryOf } from '../ladders/summary';
import { judgedResultOf } from './views';

/** A judge who may read the weigh-in learns nothing new from the figures. */
const showsFiguresTo = (judge: Viewer) =>
  sql<boolean>`(${ladders.type} = 'open' or exists (select from ${weighIns}
    where ${weighIns.id} = ${raceResults.weighInId} and ${mayReadWeighIn(judge)}))`;

export const selectForReview = (db: Database, judge: Viewer) =>
  db
    .select({
      result: raceResults,
      ladder: ladders,
      gym: gymLabel,
      person: users,
      isMember: isMemberOf(users.id, ladders.gymId),
      showsFigures: showsFiguresTo(judge),
    })
    .from(raceResults)
    .innerJoin(ladders, eq(ladders.id, raceResults.ladderId))
    .innerJoin(users, eq(users.id, raceResults.userId))
    .leftJoin(gyms, eq(gyms.id, ladders.gymId))
    .leftJoin(challenges, eq(challenges.id, raceResults.challengeId));

/**
 * Flagged first, then newest first. It leaves out what the judge may not void, and a flag that
 * the judge may not see does not move a result up.
 */
export async function resultsForReview(
  db: Database,
  judge: Viewer,
  { gymId, cursor }: { gymId?: string; cursor?: string },
) {
  await requireJudge(db, judge, gymId ?? null);
  const inScope = and(
    gymId ? eq(ladders.gymId, gymId) : isNull(ladders.gymId),
    ne(raceResults.userId, judge.userId),
    excludes(judge.userId),
  );
  const [last] = cursor
    ? await selectForReview(db, judge).where(and(inScope, eq(raceResults.id, cursor)))
    : [];
  if (cursor && !last) throw notFound('page');

  const section = (kind: SQL, after?: { sequence: number }) =>
    selectForReview(db, judge)
      .where(
        and(
          inScope,
          eq(raceResults.status, 'valid'),
          kind,
          after && lt(raceResults.sequence, after.sequence),
        ),
      )
      .orderBy(desc(raceResults.sequence))
      .limit(PAGE_SIZE + 1);
  const isFlagged = sql`(${raceResults.isFlagged} and ${showsFiguresTo(judge)})`;
  const isPastFlagged = last && !(last.result.isFlagged && last.showsFigures);
  const rows = isPastFlagged
    ? await section(not(isFlagged), last.result)
    : [...(await section(isFlagged, last?.result)), ...(await section(not(isFlagged)))];

  const items = rows.map(({ result, ladder, gym, person, isMember, showsFigures }) => ({
    ladder: ladderSummaryOf(ladder, gym),
    name: nameOnLadder(ladder, person, isMember),
    result: judgedResultOf(result, showsFigures),
  }));
  return pageFrom(items, ({ result }) => result.id);
}
