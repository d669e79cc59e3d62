import { differenceInMinutes, subHours } from 'date-fns';
import { and, count, eq, gt, lte, min } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { wrongCodeTries } from '../../db/schema/gyms';
import { Refusal } from '../../http/refusal';

const WRONG_TRIES_PER_HOUR = 10;

const windowStart = (now: Date) => subHours(now, 1);

/** The caller holds the athlete's lock, so that tries made at once are counted one by one. */
export async function requireTriesLeft(tx: Database, userId: string, now: Date) {
  const [recent] = await tx
    .select({ tries: count(), earliest: min(wrongCodeTries.triedAt) })
    .from(wrongCodeTries)
    .where(and(eq(wrongCodeTries.userId, userId), gt(wrongCodeTries.triedAt, windowStart(now))));
  if (!recent?.earliest || recent.tries < WRONG_TRIES_PER_HOUR) return;
  const wait = differenceInMinutes(recent.earliest, windowStart(now), { roundingMethod: 'ceil' });
  throw new Refusal(429, 'tooManyTries', `Too many wrong codes. Try again in ${wait} min.`);
}

export async function countWrongTry(tx: Database, userId: string, now: Date) {
  await tx.insert(wrongCodeTries).values({ userId, triedAt: now });
}

export async function forgetOldTries({ db, clock }: Context) {
  await db.delete(wrongCodeTries).where(lte(wrongCodeTries.triedAt, windowStart(clock.now())));
}
