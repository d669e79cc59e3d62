import { randomBytes } from 'node:crypto';
import { oauthProvider } from '@better-auth/oauth-provider';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import * as auth from '../db/schema/auth';
import { secrets } from '../db/schema/instance';
import * as oauth from '../db/schema/oauth';
import { APP_CLIENT_ID, APP_SCOPES, endEverySignIn, hashToken } from './accounts';
import { PASSWORD_LENGTH } from './credentials';
import { SIGN_IN_PATH } from './pages/paths';
import { redirectUrisFor } from './redirects';

const DAY_SECONDS = 86_400;
const GRANT_TYPES = ['authorization_code', 'refresh_token'];

const schema = {
  user: auth.authUsers,
  session: auth.authSessions,
  account: auth.authCredentials,
  verification: auth.authVerifications,
  oauthClient: oauth.oauthClients,
  oauthRefreshToken: oauth.oauthRefreshTokens,
  oauthAccessToken: oauth.oauthAccessTokens,
  oauthConsent: oauth.oauthConsents,
  oauthResource: oauth.oauthResources,
  oauthClientResource: oauth.oauthClientResources,
  oauthClientAssertion: oauth.oauthClientAssertions,
};

/** The first instance to start makes it; every later start reads the same one. */
async function sharedSecret(db: Database) {
  const name = 'sign-in';
  const value = randomBytes(32).toString('base64url');
  await db.insert(secrets).values({ name, value }).onConflictDoNothing();
  const [stored] = await db.select().from(secrets).where(eq(secrets.name, name));
  return stored?.value ?? value;
}

const registerApp = (db: Database) =>
  db
    .insert(oauth.oauthClients)
    .values({
      id: APP_CLIENT_ID,
      clientId: APP_CLIENT_ID,
      // They depend on PUBLIC_URL, so `validateRedirectUri` holds them.
      redirectUris: [],
      scopes: APP_SCOPES,
      grantTypes: GRANT_TYPES,
      responseTypes: ['code'],
      tokenEndpointAuthMethod: 'none',
      requirePKCE: true,
      skipConsent: true,
    })
    .onConflictDoNothing();

/** better-auth as a library: none of its endpoints is mounted, and our routes call the few we use. */
export async function createProvider({ db, publicUrl }: Context) {
  const redirectUris = redirectUrisFor(publicUrl);
  const isOurs = (uri: string | URL) => redirectUris.includes(String(uri));
  await registerApp(db);

  return betterAuth({
    baseURL: publicUrl,
    secret: await sharedSecret(db),
    database: drizzleAdapter(db, { provider: 'pg', schema, transaction: true }),
    telemetry: { enabled: false },
    // Its log lines quote emails and SQL parameters. Errors reach our own log by being thrown.
    logger: { disabled: true },
    // A session only has to last from the form to the exchange of the code.
    session: { expiresIn: 15 * 60, disableSessionRefresh: true },
    verification: {
      storeIdentifier: { hash: (identifier) => Promise.resolve(hashToken(identifier)) },
    },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      onPasswordReset: ({ user }) => endEverySignIn(db, user.id),
    },
    plugins: [
      oauthProvider({
        loginPage: SIGN_IN_PATH,
        consentPage: SIGN_IN_PATH,
        scopes: APP_SCOPES,
        grantTypes: GRANT_TYPES,
        disableJwtPlugin: true,
        storeTokens: { hash: hashToken },
        refreshTokenExpiresIn: 90 * DAY_SECONDS,
        refreshTokenReuseInterval: 30,
        validateRedirectUri: isOurs,
        allowInsecureRedirectUri: isOurs,
      }),
    ],
  });
}

export type Provider = Awaited<ReturnType<typeof createProvider>>;

export interface AuthOptions {
  context: Context;
  provider: Provider;
}
