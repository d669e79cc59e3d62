import { createHash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { rateCounts } from '../db/schema/instance';
import { Refusal } from './refusal';

/** The limits by network leave room for a whole gym that shares one address. */
export const RATE_LIMITS = {
  writesByAccount: { max: 600, minutes: 1 },
  formsByNetwork: { max: 400, minutes: 10 },
  tokensByNetwork: { max: 1000, minutes: 10 },
  passwordsByEmailAndNetwork: { max: 10, minutes: 10 },
  passwordsByEmail: { max: 100, minutes: 60 },
  resetMailsByEmail: { max: 3, minutes: 60 },
};

type Limit = keyof typeof RATE_LIMITS;

export class TooManyRequests extends Refusal {
  constructor(readonly waitSeconds: number) {
    const wait = formatDistanceStrict(0, waitSeconds * 1000, { roundingMethod: 'ceil' });
    super(429, 'tooManyRequests', `Too many tries. Try again in ${wait}.`);
  }
}

const keyOf = (limit: Limit, subject: string) =>
  createHash('sha256').update(`${limit} ${subject}`).digest('base64url');

/** Counts one try in the database, so that all instances share the count, and refuses the excess. */
export async function spendTry(db: Database, limit: Limit, subject: string) {
  const { max, minutes } = RATE_LIMITS[limit];
  const { key, count, resetsAt } = rateCounts;
  const newWindowEnd = sql`now() + make_interval(mins => ${minutes})`;
  const [spent] = await db
    .insert(rateCounts)
    .values({ key: keyOf(limit, subject), count: 1, resetsAt: newWindowEnd })
    .onConflictDoUpdate({
      target: key,
      set: {
        count: sql`case when ${resetsAt} > now() then ${count} + 1 else 1 end`,
        resetsAt: sql`case when ${resetsAt} > now() then ${resetsAt} else ${newWindowEnd} end`,
      },
    })
    .returning({ count, wait: sql<number>`ceil(extract(epoch from ${resetsAt} - now()))::int` });
  if (spent && spent.count > max) throw new TooManyRequests(spent.wait);
}

export const forgetTries = (db: Database, limit: Limit, subject: string) =>
  db.delete(rateCounts).where(eq(rateCounts.key, keyOf(limit, subject)));
