import { createHash, randomUUID } from 'node:crypto';
import { addYears } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { authSessions, authUsers, authVerifications } from '../db/schema/auth';
import { oauthAccessTokens, oauthRefreshTokens } from '../db/schema/oauth';

export const APP_CLIENT_ID = 'erg-ladder-app';
export const APP_SCOPES = ['offline_access'];

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** For the demo, tests and benchmarks: an account without a password. Returns its authSubject. */
export async function createAccountWithToken(
  db: Database,
  { email, token }: { email: string; token: string },
) {
  const authSubject = randomUUID();
  const now = new Date();
  await db.insert(authUsers).values({ id: authSubject, name: '', email });
  await db.insert(oauthAccessTokens).values({
    id: randomUUID(),
    token: hashToken(token),
    userId: authSubject,
    clientId: APP_CLIENT_ID,
    scopes: APP_SCOPES,
    authorizationCodeId: randomUUID(),
    createdAt: now,
    expiresAt: addYears(now, 1),
  });
  return authSubject;
}

/** Null once the account is deleted. */
export async function emailOf(db: Database, authSubject: string) {
  const [account] = await db
    .select({ email: authUsers.email })
    .from(authUsers)
    .where(eq(authUsers.id, authSubject));
  return account?.email ?? null;
}

export async function authSubjectOf(db: Database, email: string) {
  const [account] = await db
    .select({ id: authUsers.id })
    .from(authUsers)
    .where(eq(authUsers.email, email));
  return account?.id ?? null;
}

/** Unused codes and reset links name their account inside their value, with no foreign key. */
const deleteUnusedCodes = (db: Database, authSubject: string) =>
  db.delete(authVerifications).where(sql`strpos(${authVerifications.value}, ${authSubject}) > 0`);

/** Removes the email, password, sessions, tokens and unused links of an account. */
export async function deleteCredentials(tx: Database, authSubject: string) {
  await deleteUnusedCodes(tx, authSubject);
  await tx.delete(authUsers).where(eq(authUsers.id, authSubject));
}

/** Signs an account out on every device. */
export const endEverySignIn = (db: Database, authSubject: string) =>
  db.transaction(async (tx) => {
    await deleteUnusedCodes(tx, authSubject);
    for (const table of [oauthRefreshTokens, oauthAccessTokens, authSessions]) {
      await tx.delete(table).where(eq(table.userId, authSubject));
    }
  });
