import { randomUUID } from 'node:crypto';
import { ageGroupOf } from '@erg/core/ladder/ageGroup';
import { scoreUnitOf } from '@erg/core/race/score';
import { eq } from 'drizzle-orm';
import type { Clock, Context } from '../../context';
import type { Database } from '../../db/database';
import { gyms } from '../../db/schema/gyms';
import { ladderEntries, ladders } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { requireVisibleLadder } from '../access/policy';
import { abandonChallenges, type Abandonment } from '../challenges/closing';
import { readLadder } from './catalogue';
import { changeLadder, lockLadders, lockLaddersOf, type LockedLadder } from './lock';
import { activeEntryOf, lowestRank, stepOff } from './ranks';

/** Also holds the profile still until the transaction ends. */
async function categoriesOf(tx: Database, userId: string, now: Date) {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('share');
  if (!user) throw notFound('profile');
  return { ageGroup: ageGroupOf(user.birthYear, now), sexCategory: user.sexCategory };
}

/** Joining twice changes nothing. Rejoining keeps the best score, the lock and the placement. */
export async function enterLadder(context: Context, viewer: Viewer, ladderId: string) {
  const { db, clock } = context;
  const { userId } = viewer;
  const { gymId } = await requireVisibleLadder(db, viewer, ladderId);
  await db.transaction(async (tx) => {
    const categories = await categoriesOf(tx, userId, clock.now());
    if (gymId) {
      // Waits for a removal from the gym that is under way, then looks again.
      await tx.select({ id: gyms.id }).from(gyms).where(eq(gyms.id, gymId)).for('share');
      await requireVisibleLadder(tx, viewer, ladderId);
    }
    const [locked] = await lockLadders(tx, clock, eq(ladders.id, ladderId));
    if (!locked || (await activeEntryOf(locked, userId))) return;
    const rank = (await lowestRank(locked)) + 1;
    // A new id each time, so that undoing an old win over them sends nobody to the bottom.
    const seat = { id: randomUUID(), rank, status: 'active' as const, ...categories };
    await tx
      .insert(ladderEntries)
      .values({ ...seat, ladderId, userId, scoreUnit: scoreUnitOf(locked.ladder) })
      .onConflictDoUpdate({ target: [ladderEntries.userId, ladderEntries.ladderId], set: seat });
  });
  return readLadder(context, viewer, ladderId);
}

async function depart(locked: LockedLadder, userId: string, openChallenges: Abandonment) {
  await abandonChallenges(locked, userId, openChallenges);
  const entry = await activeEntryOf(locked, userId);
  if (entry) await stepOff(locked, entry);
}

export async function exitLadder(context: Context, viewer: Viewer, ladderId: string) {
  await requireVisibleLadder(context.db, viewer, ladderId);
  await changeLadder(context, ladderId, (locked) => depart(locked, viewer.userId, 'forfeit'));
  return readLadder(context, viewer, ladderId);
}

interface Withdrawal {
  userId: string;
  /** Without it, every ladder. */
  gymId?: string;
  openChallenges: Abandonment;
}

export async function withdraw(tx: Database, clock: Clock, withdrawal: Withdrawal) {
  const { userId, gymId, openChallenges } = withdrawal;
  for (const locked of await lockLaddersOf(tx, clock, userId, gymId)) {
    await depart(locked, userId, openChallenges);
  }
}

/** Carries a changed birth year or sex category over to the athlete's entries. */
export async function refileEntries(tx: Database, clock: Clock, userId: string) {
  await lockLaddersOf(tx, clock, userId);
  await tx
    .update(ladderEntries)
    .set(await categoriesOf(tx, userId, clock.now()))
    .where(eq(ladderEntries.userId, userId));
}
