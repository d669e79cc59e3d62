import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { emailOf } from '../../auth/accounts';
import type { Context, Mailer } from '../../context';
import { challenges } from '../../db/schema/challenges';
import { users } from '../../db/schema/users';

async function send({ db, publicUrl }: Context, mailer: Mailer, challengeId: string) {
  const [target] = await db
    .select({ authSubject: users.authSubject, acceptBy: challenges.acceptBy })
    .from(challenges)
    .innerJoin(users, eq(users.id, challenges.targetId))
    .where(eq(challenges.id, challengeId));
  if (!target) return;
  await mailer.send({
    to: await emailOf(db, target.authSubject),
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
  send(context, context.mailer, challengeId).catch((error: unknown) => {
    // A mail server's message quotes the address, so only its code is logged.
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    log.warn({ code }, 'A challenge mail could not be sent');
  });
}
