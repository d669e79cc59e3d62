import { randomBytes, randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { authVerifications } from '../db/schema/auth';
import { hashToken } from './accounts';
import { RESET_PATH } from './pages/paths';

export const RESET_LINK_HOURS = 2;

/** Where better-auth looks for the token when the new password arrives. */
const identifierOf = (token: string) => hashToken(`reset-password:${token}`);

export async function createResetLink(
  { db, publicUrl }: Pick<Context, 'db' | 'publicUrl'>,
  authSubject: string,
) {
  const token = randomBytes(24).toString('base64url');
  await db.insert(authVerifications).values({
    id: randomUUID(),
    identifier: identifierOf(token),
    value: authSubject,
    expiresAt: addHours(new Date(), RESET_LINK_HOURS),
  });
  return `${publicUrl}${RESET_PATH}?token=${token}`;
}

export async function isResetTokenLive(db: Database, token: string) {
  const { identifier, expiresAt } = authVerifications;
  const live = and(eq(identifier, identifierOf(token)), gt(expiresAt, new Date()));
  return (await db.$count(authVerifications, live)) > 0;
}
