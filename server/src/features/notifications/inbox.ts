import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { challenges } from '../../db/schema/challenges';
import { gyms } from '../../db/schema/gyms';
import { ladders } from '../../db/schema/ladders';
import { deviceTokens, notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import type { Viewer } from '../../http/viewer';
import { isMemberOf } from '../access/membership';
import { maySeeLadder } from '../access/policy';
import { countWaitingOn } from '../challenges/queries';
import { nameOnLadder } from '../ladders/names';
import { gymLabel, ladderSummaryOf } from '../ladders/summary';
import { queuesToJudge } from './toJudge';

/** As many as one call can acknowledge. */
const BATCH_SIZE = 100;

export async function inboxOf(context: Context, viewer: Viewer) {
  // This comes first because it settles overdue challenges, which adds notifications.
  const waitingOnMe = await countWaitingOn(context, viewer.userId);
  const opponentId = sql`case when ${challenges.challengerId} = ${viewer.userId}
    then ${challenges.targetId} else ${challenges.challengerId} end`;
  const rows = await context.db
    .select({
      notice: notifications,
      ladder: ladders,
      gym: gymLabel,
      opponent: users,
      personIsMember: isMemberOf(users.id, ladders.gymId),
    })
    .from(notifications)
    .leftJoin(challenges, eq(challenges.id, notifications.challengeId))
    .leftJoin(ladders, eq(ladders.id, challenges.ladderId))
    .leftJoin(gyms, eq(gyms.id, ladders.gymId))
    .leftJoin(users, eq(users.id, opponentId))
    .where(and(eq(notifications.userId, viewer.userId), maySeeLadder(viewer)))
    .orderBy(notifications.sequence)
    .limit(BATCH_SIZE);

  const challengeOf = ({
    notice,
    ladder,
    gym,
    opponent,
    personIsMember,
  }: (typeof rows)[number]) => {
    if (!notice.challengeId || !ladder) return null;
    const opponentName = nameOnLadder(ladder, opponent, personIsMember);
    return { id: notice.challengeId, opponentName, ladder: ladderSummaryOf(ladder, gym) };
  };
  return {
    waitingOnMe,
    toJudge: await queuesToJudge(context.db, viewer),
    notifications: rows.map((row) => ({
      id: row.notice.id,
      kind: row.notice.kind,
      createdAt: row.notice.createdAt.toISOString(),
      challenge: challengeOf(row),
    })),
  };
}

export async function acknowledge({ db }: Context, { userId }: Viewer, ids: string[]) {
  await db
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), inArray(notifications.id, ids)));
}

/** A device belongs to whoever signed in on it last. */
export async function storeDeviceToken(
  { db }: Context,
  { userId }: Viewer,
  { token, platform }: { token: string; platform: string },
) {
  await db
    .insert(deviceTokens)
    .values({ token, userId, platform })
    .onConflictDoUpdate({ target: deviceTokens.token, set: { userId, platform } });
}
