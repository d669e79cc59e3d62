import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { authSessions } from '../db/schema/auth';
import { deviceTokens } from '../db/schema/notifications';
import { oauthAccessTokens, oauthRefreshTokens } from '../db/schema/oauth';
import { done, endpoint, type FeatureRoutes } from '../http/endpoint';
import { accountOf } from '../http/viewer';
import { whenDone } from '../http/whenDone';
import { bearerHashOf } from './bearer';

export const signOut = endpoint(
  'POST',
  '/sign-out',
  {
    summary: "End this device's sign-in, and forget its device token",
    body: z.object({ deviceToken: z.uuid().nullish() }).nullish(),
    response: { 200: done },
  },
  'account',
);

/** Ends every token that descends from the same sign-in, which better-auth's revoke does not. */
async function endSignIn(tx: Database, tokenHash: string) {
  const [token] = await tx
    .select()
    .from(oauthAccessTokens)
    .where(eq(oauthAccessTokens.token, tokenHash));
  if (!token?.authorizationCodeId) return;
  for (const table of [oauthRefreshTokens, oauthAccessTokens]) {
    await tx.delete(table).where(eq(table.authorizationCodeId, token.authorizationCodeId));
  }
  if (token.sessionId) await tx.delete(authSessions).where(eq(authSessions.id, token.sessionId));
}

export const signOutRoutes: FeatureRoutes = (app, { context }, ready) => {
  app.route({
    ...signOut,
    handler: (request) =>
      whenDone(
        context.db.transaction(async (tx) => {
          const { viewer } = accountOf(request);
          const device = request.body?.deviceToken;
          await endSignIn(tx, bearerHashOf(request) ?? '');
          if (viewer && device) {
            const { token, userId } = deviceTokens;
            await tx.delete(deviceTokens).where(and(eq(token, device), eq(userId, viewer.userId)));
          }
        }),
      ),
  });
  ready();
};
