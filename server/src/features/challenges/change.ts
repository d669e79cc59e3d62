import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges, type ChallengeRow } from '../../db/schema/challenges';
import { ladders } from '../../db/schema/ladders';
import { notFound } from '../../http/refusal';
import { changeLadder, type LockedLadder } from '../ladders/lock';

/** `allowed` is a condition on the challenge and its ladder. Failing it looks like no challenge. */
export async function requireChallenge(db: Database, id: string, allowed?: SQL) {
  const [found] = await db
    .select({ challenge: challenges })
    .from(challenges)
    .innerJoin(ladders, eq(ladders.id, challenges.ladderId))
    .where(and(eq(challenges.id, id), allowed));
  if (!found) throw notFound('challenge');
  return found.challenge;
}

/** Hands over the challenge as it stands once its ladder is locked and settled. */
export async function changeChallenge(
  context: Context,
  id: string,
  allowed: SQL | undefined,
  change: (locked: LockedLadder, challenge: ChallengeRow) => Promise<void>,
) {
  const { ladderId } = await requireChallenge(context.db, id, allowed);
  await changeLadder(context, ladderId, async (locked) =>
    change(locked, await requireChallenge(locked.tx, id, allowed)),
  );
}
