import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { authUsers } from '../../db/schema/auth';
import { challenges } from '../../db/schema/challenges';
import { users } from '../../db/schema/users';

/**
 * Takes one due mail by putting its next try off, so that no other instance sends it meanwhile and
 * neither a failure nor a crash loses it. The wait is the challenge's age, and so doubles each time.
 */
async function claimDueMail({ db, clock }: Context) {
  const now = clock.now();
  const { id, state, dueAt, mailAt, createdAt, acceptBy } = challenges;
  const firstDue = db
    .select({ id })
    .from(challenges)
    .where(and(gt(dueAt, now), eq(state, 'pending'), lte(mailAt, now)))
    .orderBy(mailAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  const [claimed] = await db
    .update(challenges)
    .set({ mailAt: sql`${now}::timestamptz + greatest(${now} - ${createdAt}, '5 minutes')` })
    .from(users)
    .innerJoin(authUsers, eq(authUsers.id, users.authSubject))
    .where(and(eq(id, firstDue), eq(users.id, challenges.targetId)))
    .returning({ id, acceptBy, email: authUsers.email });
  return claimed;
}

/** It names nobody, since mail cannot be taken back. */
export async function mailNewChallenges(context: Context) {
  const { db, mailer, publicUrl } = context;
  if (!mailer) return;
  for (let due = await claimDueMail(context); due; due = await claimDueMail(context)) {
    await mailer.send({
      to: due.email,
      subject: 'You have been challenged on Erg Ladder',
      text: [
        'Someone has challenged you for your place on a ladder.',
        `Answer by ${due.acceptBy.toUTCString()}, or the challenger wins.`,
        `Open the app, or ${publicUrl}`,
      ].join('\n\n'),
    });
    await db.update(challenges).set({ mailAt: null }).where(eq(challenges.id, due.id));
  }
}
