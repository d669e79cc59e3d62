import { subHours } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { authSessions, authVerifications } from '../db/schema/auth';
import { rateCounts } from '../db/schema/instance';
import { oauthAccessTokens, oauthRefreshTokens } from '../db/schema/oauth';

/** Tidiness only: nothing expired is honoured. The hour's margin keeps clear of running requests. */
export async function deleteExpiredCredentials({ db }: Context) {
  const before = subHours(new Date(), 1);
  for (const table of [oauthAccessTokens, oauthRefreshTokens, authSessions, authVerifications]) {
    await db.delete(table).where(lt(table.expiresAt, before));
  }
  await db.delete(rateCounts).where(lt(rateCounts.resetsAt, before));
}
