import { shownName } from '@erg/core/people/shownName';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges } from '../../db/schema/challenges';
import { ladders } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import { weighIns } from '../../db/schema/weighIns';
import { invalid } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { mayReviewWeighIn, requireJudge } from '../access/policy';
import type { listWeighInsForReview } from './endpoints';
import { sentTo, stateAt } from './validity';

const PAGE_SIZE = 50;
const NO_DEADLINE = '9999-01-01T00:00:00.000Z';
// PostgreSQL has no year 0.
const cursorTime = z.iso.datetime().refine((time) => !time.startsWith('0000'));
const cursorSchema = z.tuple([cursorTime, cursorTime, z.uuid()]);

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

const queueOrder = (now: Date) =>
  sql`coalesce(${nextRaceBy(now)}, ${NO_DEADLINE}), ${weighIns.submittedAt}, ${weighIns.id}`;

export async function queuedWeighIns(db: Database, viewer: Viewer, now: Date, where?: SQL) {
  const rows = await db
    .select({
      weighIn: weighIns,
      athlete: users,
      raceBy: nextRaceBy(now).mapWith(challenges.raceBy),
    })
    .from(weighIns)
    .innerJoin(users, eq(users.id, weighIns.userId))
    .where(and(mayReviewWeighIn(viewer), where))
    .orderBy(queueOrder(now))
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

function after(cursor: string, now: Date) {
  const position = cursorSchema.safeParse(cursor.split('_'));
  if (!position.success) throw invalid('That page cursor is not one the server gave out.');
  return sql`(${queueOrder(now)}) > ${position.data}`;
}

export async function reviewQueue(
  { db, clock }: Context,
  viewer: Viewer,
  { gymId, state, cursor }: z.infer<typeof listWeighInsForReview.schema.querystring>,
) {
  await requireJudge(db, viewer, gymId ?? null);
  const now = clock.now();
  const found = await queuedWeighIns(
    db,
    viewer,
    now,
    and(
      sentTo(gymId ?? null),
      eq(weighIns.state, state),
      state === 'approved' ? gt(weighIns.expiresAt, now) : undefined,
      cursor ? after(cursor, now) : undefined,
    ),
  );
  const items = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? items.at(-1) : undefined;
  const position = last && [last.nextRaceBy ?? NO_DEADLINE, last.submittedAt, last.id];
  return { items, nextCursor: position?.join('_') ?? null };
}
