import { and, eq, ne } from 'drizzle-orm';
import type { Clock, Context } from '../../context';
import type { Database } from '../../db/database';
import { gyms, memberships } from '../../db/schema/gyms';
import { ladders } from '../../db/schema/ladders';
import { weighIns } from '../../db/schema/weighIns';
import type { Viewer } from '../../http/viewer';
import { lockAthlete, lockGym } from '../access/locks';
import { requireMembership } from '../access/policy';
import { withdraw } from '../ladders/entries';
import { lockLadders } from '../ladders/lock';

/** The caller holds the locks of the gym and of its ladders. */
export async function passOnOrClose(tx: Database, gymId: string, ownerId: string) {
  const [heir] = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.gymId, gymId),
        eq(memberships.role, 'admin'),
        ne(memberships.userId, ownerId),
      ),
    )
    .orderBy(memberships.joinedAt, memberships.id)
    .limit(1);
  if (heir) await tx.update(gyms).set({ ownerUserId: heir.userId }).where(eq(gyms.id, gymId));
  else await tx.delete(gyms).where(eq(gyms.id, gymId));
}

/** The caller holds the locks of the member and of the gym. */
export async function endMembership(
  tx: Database,
  clock: Clock,
  { id, userId, gymId }: typeof memberships.$inferSelect,
  openChallenges: 'forfeit' | 'void',
) {
  await withdraw(tx, clock, { userId, gymId, openChallenges });
  // Nobody may review it now, and only a closed weigh-in has its photo deleted in time.
  await tx
    .update(weighIns)
    .set({
      state: 'rejected',
      reviewedAt: clock.now(),
      reason: 'Your membership ended before it was reviewed.',
    })
    .where(
      and(eq(weighIns.userId, userId), eq(weighIns.gymId, gymId), eq(weighIns.state, 'submitted')),
    );
  await tx.delete(memberships).where(eq(memberships.id, id));
}

export function leave({ db, clock }: Context, viewer: Viewer, gymId: string) {
  return db.transaction(async (tx) => {
    await lockAthlete(tx, viewer.userId);
    const gym = await lockGym(tx, gymId);
    const membership = await requireMembership(tx, viewer, gymId);
    await lockLadders(tx, clock, eq(ladders.gymId, gymId));
    await endMembership(tx, clock, membership, 'forfeit');
    if (gym.ownerUserId === viewer.userId) await passOnOrClose(tx, gymId, viewer.userId);
  });
}
