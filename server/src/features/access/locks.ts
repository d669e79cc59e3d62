import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { gyms } from '../../db/schema/gyms';
import { users } from '../../db/schema/users';
import { notFound } from '../../http/refusal';

// Locks are taken in one order, so that none deadlock: athlete, gyms, ladders. "No key update" lets
// work under a ladder's lock still insert rows that refer to a locked athlete or gym.

export const lockAthletes = (tx: Database, where: SQL) =>
  tx.select().from(users).where(where).for('no key update');

export async function lockAthlete(tx: Database, userId: string) {
  const [user] = await lockAthletes(tx, eq(users.id, userId));
  if (!user) throw notFound('account');
  return user;
}

export const lockGyms = (tx: Database, where: SQL) =>
  tx.select().from(gyms).where(where).orderBy(gyms.id).for('no key update');

export async function lockGym(tx: Database, gymId: string) {
  const [gym] = await lockGyms(tx, eq(gyms.id, gymId));
  if (!gym) throw notFound('gym');
  return gym;
}
