import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { deleteCredentials, emailOf } from '../../auth/accounts';
import type { Clock, Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges, disputes } from '../../db/schema/challenges';
import { gyms } from '../../db/schema/gyms';
import { ladderEntries, ladders } from '../../db/schema/ladders';
import { raceResults } from '../../db/schema/results';
import { users } from '../../db/schema/users';
import { forgetTries } from '../../http/rateLimit';
import { lockAthletes, lockGyms } from '../access/locks';
import { isMemberOf } from '../access/membership';
import { involves } from '../challenges/conditions';
import { passOnOrClose } from '../gyms/leaving';
import { withdraw } from '../ladders/entries';
import { lockLadders, wasEnteredBy } from '../ladders/lock';

/** What opponents keep is the outcome, with no words by or about the person. */
async function scrubChallenges(tx: Database, userId: string) {
  const hasNoOtherParty = or(isNull(challenges.challengerId), isNull(challenges.targetId));
  await tx.delete(challenges).where(and(involves(userId), hasNoOtherParty));
  const theirs = tx.select({ id: challenges.id }).from(challenges).where(involves(userId));
  await tx
    .update(disputes)
    .set({ reason: null, rulingReason: null })
    .where(inArray(disputes.challengeId, theirs));
}

async function scrubPassedEntries(tx: Database, userId: string) {
  for (const table of [challenges, raceResults]) {
    await tx
      .update(table)
      .set({ passedEntryIds: sql`array_remove(${table.passedEntryIds}, ${ladderEntries.id})` })
      .from(ladderEntries)
      .where(
        and(
          eq(ladderEntries.userId, userId),
          eq(ladderEntries.ladderId, table.ladderId),
          sql`${ladderEntries.id} = any(${table.passedEntryIds})`,
        ),
      );
  }
}

/** Puts right what deleting the athlete's row would leave behind or out of order. */
async function releaseAthlete(tx: Database, clock: Clock, userId: string) {
  const joined = await lockGyms(tx, isMemberOf(userId, gyms.id));
  const ownedIds = joined.filter((gym) => gym.ownerUserId === userId).map((gym) => gym.id);
  await lockLadders(tx, clock, or(wasEnteredBy(userId), inArray(ladders.gymId, ownedIds)));
  await withdraw(tx, clock, { userId, openChallenges: 'void' });
  for (const gymId of ownedIds) await passOnOrClose(tx, gymId, userId);
  await scrubChallenges(tx, userId);
  await scrubPassedEntries(tx, userId);
}

/** Their keys are hashes, but someone who knows the address could still look for it. */
async function forgetRateCounts(tx: Database, authSubject: string) {
  const email = await emailOf(tx, authSubject);
  if (email === null) return;
  await forgetTries(tx, 'writesByAccount', authSubject);
  await forgetTries(tx, 'passwordsByEmail', email);
  await forgetTries(tx, 'resetMailsByEmail', email);
}

export function eraseAccount({ db, clock }: Context, authSubject: string) {
  return db.transaction(async (tx) => {
    // One at a time: two people who reviewed each other's weigh-ins could otherwise deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('account deletion'))`);
    const [user] = await lockAthletes(tx, eq(users.authSubject, authSubject));
    if (user) await releaseAthlete(tx, clock, user.id);
    await forgetRateCounts(tx, authSubject);
    // The profile, and every row that it owns, goes by cascade.
    await deleteCredentials(tx, authSubject);
  });
}
