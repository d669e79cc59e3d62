import { max } from 'date-fns';
import { and, eq, ne, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { gyms, memberships } from '../../db/schema/gyms';
import { users } from '../../db/schema/users';
import { weighIns } from '../../db/schema/weighIns';
import type { Viewer } from '../../http/viewer';
import { isMemberOf } from '../access/membership';
import { gymsOf } from '../gyms/gyms';
import { isValidAt } from './validity';

/** The platform first, then the athlete's gyms. A platform approval counts in each of them. */
export async function scopesOf(db: Database, viewer: Viewer, now: Date) {
  const { userId } = viewer;
  const joined = await gymsOf(db, viewer);
  const admins = await db
    .select({ gymId: gyms.id, name: users.displayName })
    .from(gyms)
    .innerJoin(memberships, eq(memberships.gymId, gyms.id))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isMemberOf(userId, gyms.id), eq(memberships.role, 'admin'), ne(users.id, userId)))
    .orderBy(users.displayName);
  const current = await db
    .select({ gymId: weighIns.gymId, state: weighIns.state, expiresAt: weighIns.expiresAt })
    .from(weighIns)
    .where(and(eq(weighIns.userId, userId), or(eq(weighIns.state, 'submitted'), isValidAt(now))));

  return [null, ...joined].map((gym) => {
    const gymId = gym?.id ?? null;
    const expiries = current
      .filter((weighIn) => weighIn.gymId === null || weighIn.gymId === gymId)
      .flatMap((weighIn) => weighIn.expiresAt ?? []);
    return {
      gym: gym && { id: gym.id, name: gym.name },
      readers: admins.filter((admin) => admin.gymId === gymId).map((admin) => admin.name),
      validUntil: expiries.length > 0 ? max(expiries).toISOString() : null,
      isWaiting: current.some((sent) => sent.gymId === gymId && sent.state === 'submitted'),
    };
  });
}
