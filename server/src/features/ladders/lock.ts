import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Clock, Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges } from '../../db/schema/challenges';
import { ladderEntries, ladders, type LadderRow } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import { notFound, Refusal } from '../../http/refusal';
import { lockAthletes } from '../access/locks';
import { settleOverdue } from '../challenges/closing';
import { regroupAges } from './ageGroups';

/** A ladder that this transaction alone may change, with nothing on it overdue at `now`. */
export interface LockedLadder {
  tx: Database;
  ladder: LadderRow;
  now: Date;
}

export async function lockLadders(
  tx: Database,
  clock: Clock,
  which: SQL | undefined,
  wait?: { skipLocked: true },
): Promise<LockedLadder[]> {
  const rows = await tx
    .select()
    .from(ladders)
    .where(which)
    .orderBy(ladders.id)
    .for('no key update', wait);
  // Read once the locks are held, so that time on a ladder never runs backwards.
  const now = clock.now();
  const locked = rows.map((ladder) => ({ tx, ladder, now }));
  for (const each of locked) {
    await regroupAges(each);
    await settleOverdue(each);
  }
  return locked;
}

/** A condition on `ladders`: the athlete is on it, or once was. */
export const wasEnteredBy = (userId: string) =>
  sql`${ladders.id} in (select ${ladderEntries.ladderId} from ${ladderEntries}
    where ${ladderEntries.userId} = ${userId})`;

/** Every ladder the athlete has ever entered. Holding their row keeps them from entering more. */
export async function lockLaddersOf(tx: Database, clock: Clock, userId: string, gymId?: string) {
  await lockAthletes(tx, eq(users.id, userId));
  const inGym = gymId === undefined ? undefined : eq(ladders.gymId, gymId);
  return lockLadders(tx, clock, and(wasEnteredBy(userId), inGym));
}

/** Runs one change under the ladder's lock. A refusal undoes the change but not the settling. */
export async function changeLadder<T>(
  { db, clock }: Context,
  ladderId: string,
  change: (locked: LockedLadder) => Promise<T>,
): Promise<T> {
  const outcome = await db.transaction(async (tx) => {
    const [locked] = await lockLadders(tx, clock, eq(ladders.id, ladderId));
    if (!locked) return notFound('ladder');
    return tx
      .transaction((savepoint) => change({ ...locked, tx: savepoint }))
      .catch((error: unknown) => {
        if (error instanceof Refusal) return error;
        throw error;
      });
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/**
 * A condition on `ladders`: it has an overdue challenge, or last year's age groups. Asking for the
 * earliest deadline always takes the index, where `exists` can scan every challenge.
 */
export const isUnsettled = (now: SQL | Date) =>
  sql<boolean>`(${ladders.ageGroupYear} < extract(year from ${now}::timestamptz at time zone 'UTC')
    or (select min(due_at) from ${challenges} where ${eq(challenges.ladderId, ladders.id)})
      <= ${now}::timestamptz)`;

/** Brings ladders up to the present, each in a transaction of its own. */
export async function settleLadders(
  { db, clock }: Context,
  which: SQL | undefined,
  wait?: { skipLocked: true },
) {
  const unsettled = await db
    .select({ id: ladders.id })
    .from(ladders)
    .where(and(which, isUnsettled(clock.now())));
  for (const { id } of unsettled) {
    await db.transaction((tx) => lockLadders(tx, clock, eq(ladders.id, id), wait));
  }
}
