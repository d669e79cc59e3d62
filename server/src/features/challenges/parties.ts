import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { challenges, disputes } from '../../db/schema/challenges';
import { gyms } from '../../db/schema/gyms';
import { ladders } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import { isMemberOf } from '../access/membership';
import { gymLabel } from '../ladders/summary';

const challenger = alias(users, 'challenger');
const target = alias(users, 'target');

/** Challenges with their ladder, their dispute and what it takes to name each side. */
export const selectWithParties = (db: Database) =>
  db
    .select({
      challenge: challenges,
      ladder: ladders,
      gym: gymLabel,
      dispute: disputes,
      challenger,
      target,
      isMember: {
        challenger: isMemberOf(challenges.challengerId, ladders.gymId),
        target: isMemberOf(challenges.targetId, ladders.gymId),
      },
    })
    .from(challenges)
    .innerJoin(ladders, eq(ladders.id, challenges.ladderId))
    .leftJoin(gyms, eq(gyms.id, ladders.gymId))
    .leftJoin(disputes, eq(disputes.challengeId, challenges.id))
    .leftJoin(challenger, eq(challenger.id, challenges.challengerId))
    .leftJoin(target, eq(target.id, challenges.targetId));

export type ChallengeWithParties = Awaited<ReturnType<typeof selectWithParties>>[number];
