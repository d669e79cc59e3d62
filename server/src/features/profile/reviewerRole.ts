import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/users';

/** Returns false when the account has no profile yet. */
export async function grantReviewer(db: Database, authSubject: string) {
  const granted = await db
    .update(users)
    .set({ role: 'reviewer' })
    .where(eq(users.authSubject, authSubject))
    .returning({ id: users.id });
  return granted.length > 0;
}
