import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Context, Mailer } from '../../context';
import { authUsers } from '../../db/schema/auth';
import { challenges } from '../../db/schema/challenges';
import { users } from '../../db/schema/users';

async function send({ db, publicUrl }: Context, mailer: Mailer, challengeId: string) {
  const [target] = await db
    .select({ email: authUsers.email, acceptBy: challenges.acceptBy })
    .from(challenges)
    .innerJoin(users, eq(users.id, challenges.targetId))
    .innerJoin(authUsers, eq(authUsers.id, users.authSubject))
    .where(eq(challenges.id, challengeId));
  if (!target) return;
  await mailer.send({
    to: target.email,
    subject: 'You have been challenged on Erg Ladder',
    text: [
      'Someone has challenged you for your place on a ladder.',
      `Answer by ${target.acceptBy.toUTCString()}, or the challenger wins.`,
      `Open the app, or ${publicUrl}`,
    ].join('\n\n'),
  });
}

/** Call it after the commit. It returns at once, and names nobody: mail cannot be taken back. */
export function mailChallengeReceived(
  context: Context,
  challengeId: string,
  log: Pick<FastifyBaseLogger, 'warn'>,
) {
  if (!context.mailer) return;
  send(context, context.mailer, challengeId).catch((err: unknown) => {
    log.warn({ err }, 'A challenge mail could not be sent');
  });
}
