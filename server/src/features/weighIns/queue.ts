import { shownName } from '@erg/core/people/shownName';
import { and, asc, count, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges } from '../../db/schema/challenges';
import { ladders } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import { weighIns } from '../../db/schema/weighIns';
import { PAGE_SIZE, pageFrom, UNKNOWN_CURSOR } from '../../http/paging';
import { invalid } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { mayReviewWeighIn, requireJudge } from '../access/policy';
import type { listWeighInsForReview } from './endpoints';
import { sentTo, stateAt } from './validity';

const NO_DEADLINE = '9999-01-01T00:00:00.000Z';
// PostgreSQL has no year 0.
const cursorTime = z.iso.datetime().refine((time) => !time.startsWith('0000'));

/**
 * Only Power-to-Weight races in the weigh-in's own scope count. Any other deadline would tell a
 * reviewer which Open alias or gym member the athlete is.
 */
const nextRaceBy = (now: Date) =>
  sql`(select min(${challenges.raceBy}) from ${challenges}
    join ${ladders} on ${ladders.id} = ${challenges.ladderId}
    where (${challenges.challengerId} = ${weighIns.userId} or ${challenges.targetId} = ${weighIns.userId})
      and ${challenges.state} = 'accepted' and ${gt(challenges.raceBy, now)}
      and ${ladders.type} = 'ptw' and ${ladders.gymId} is not distinct from ${weighIns.gymId})`;

export async function queuedWeighIns(
  db: Database,
  viewer: Viewer,
  now: Date,
  where: SQL | undefined,
  order: SQL[] = [],
) {
  const rows = await db
    .select({
      weighIn: weighIns,
      athlete: users,
      raceBy: nextRaceBy(now).mapWith(challenges.raceBy),
    })
    .from(weighIns)
    .innerJoin(users, eq(users.id, weighIns.userId))
    .where(and(mayReviewWeighIn(viewer), where))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  return rows.map(({ weighIn, athlete, raceBy }) => ({
    id: weighIn.id,
    name: shownName(
      athlete,
      weighIn.gymId
        ? { place: 'gym', personIsMember: true }
        : { place: 'public', ladderType: 'ptw' },
    ),
    state: stateAt(weighIn, now),
    submittedAt: weighIn.submittedAt.toISOString(),
    expiresAt: weighIn.expiresAt?.toISOString() ?? null,
    nextRaceBy: raceBy?.toISOString() ?? null,
  }));
}

type Queued = Awaited<ReturnType<typeof queuedWeighIns>>[number];

/** A cursor holds the last item's sort keys, since that item may be decided before the next page. */
const listsAt = (now: Date) => ({
  submitted: {
    listed: eq(weighIns.state, 'submitted'),
    keys: [sql`coalesce(${nextRaceBy(now)}, ${NO_DEADLINE})`, weighIns.submittedAt, weighIns.id],
    direction: asc,
    beyond: sql`>`,
    cursorSchema: z.tuple([cursorTime, cursorTime, z.uuid()]),
    keysOf: (item: Queued) => [item.nextRaceBy ?? NO_DEADLINE, item.submittedAt, item.id],
  },
  approved: {
    listed: and(eq(weighIns.state, 'approved'), gt(weighIns.expiresAt, now)),
    keys: [weighIns.expiresAt, weighIns.id],
    direction: desc,
    beyond: sql`<`,
    cursorSchema: z.tuple([cursorTime, z.uuid()]),
    keysOf: (item: Queued) => [item.expiresAt, item.id],
  },
});

export async function reviewQueue(
  { db, clock }: Context,
  viewer: Viewer,
  { gymId, state, cursor }: z.infer<typeof listWeighInsForReview.schema.querystring>,
) {
  await requireJudge(db, viewer, gymId ?? null);
  const now = clock.now();
  const { listed, keys, direction, beyond, cursorSchema, keysOf } = listsAt(now)[state];
  const position = cursor ? cursorSchema.safeParse(cursor.split('_')) : undefined;
  if (position?.error) throw invalid(UNKNOWN_CURSOR);
  const isLater = position && sql`${keys} ${beyond} ${position.data}`;
  const where = and(sentTo(gymId ?? null), listed, isLater);
  const found = await queuedWeighIns(db, viewer, now, where, keys.map(direction));
  return pageFrom(found, (item) => keysOf(item).join('_'));
}

export const countWeighInsFor = (db: Database, judge: Viewer) =>
  db
    .select({ gymId: weighIns.gymId, count: count() })
    .from(weighIns)
    .where(and(eq(weighIns.state, 'submitted'), mayReviewWeighIn(judge)))
    .groupBy(weighIns.gymId);
