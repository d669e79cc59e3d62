import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { authSessions, authUserReference } from './auth';
import { moment } from './columns';

// @better-auth/oauth-provider owns these tables and fixes their property names.

const stamps = () => ({ createdAt: moment(), updatedAt: moment() });

export const oauthClients = pgTable('oauth_clients', {
  id: text().primaryKey(),
  clientId: text().notNull().unique(),
  clientSecret: text(),
  clientDiscoveryId: text(),
  disabled: boolean().default(false),
  skipConsent: boolean(),
  enableEndSession: boolean(),
  subjectType: text(),
  scopes: text().array(),
  clientCredentialsScopes: text().array(),
  userId: text(),
  name: text(),
  uri: text(),
  icon: text(),
  contacts: text().array(),
  tos: text(),
  policy: text(),
  softwareId: text(),
  softwareVersion: text(),
  softwareStatement: text(),
  redirectUris: text().array().notNull(),
  postLogoutRedirectUris: text().array(),
  backchannelLogoutUri: text(),
  backchannelLogoutSessionRequired: boolean(),
  tokenEndpointAuthMethod: text(),
  applicationType: text(),
  jwks: text(),
  jwksUri: text(),
  grantTypes: text().array(),
  responseTypes: text().array(),
  requirePKCE: boolean('require_pkce'),
  dpopBoundAccessTokens: boolean().default(false),
  referenceId: text(),
  metadata: jsonb(),
  ...stamps(),
});

const grantColumns = () => ({
  id: text().primaryKey(),
  clientId: text().notNull(),
  userId: authUserReference(),
  referenceId: text(),
  resources: text().array(),
  requestedUserInfoClaims: text().array(),
  scopes: text().array().notNull(),
  createdAt: moment().notNull(),
});

const tokenColumns = () => ({
  ...grantColumns(),
  /** A hash: the token itself is never stored. */
  token: text().notNull().unique(),
  sessionId: text().references(() => authSessions.id, { onDelete: 'set null' }),
  /** Shared by every token that descends from one sign-in. */
  authorizationCodeId: text(),
  expiresAt: moment().notNull(),
  revoked: moment(),
  confirmation: jsonb(),
});

export const oauthRefreshTokens = pgTable(
  'oauth_refresh_tokens',
  {
    ...tokenColumns(),
    rotatedAt: moment(),
    rotationReplayResponse: text(),
    rotationReplayExpiresAt: moment(),
    authTime: moment(),
  },
  (t) => [index().on(t.userId), index().on(t.sessionId), index().on(t.authorizationCodeId)],
);

export const oauthAccessTokens = pgTable(
  'oauth_access_tokens',
  {
    ...tokenColumns(),
    refreshId: text().references(() => oauthRefreshTokens.id, { onDelete: 'cascade' }),
  },
  (t) => [
    index().on(t.userId),
    index().on(t.sessionId),
    index().on(t.authorizationCodeId),
    index().on(t.refreshId),
  ],
);

// The rest stay empty, but the library expects to find them.

export const oauthConsents = pgTable('oauth_consents', {
  ...grantColumns(),
  updatedAt: moment().notNull(),
});

export const oauthResources = pgTable('oauth_resources', {
  id: text().primaryKey(),
  identifier: text().notNull().unique(),
  name: text().notNull(),
  accessTokenTtl: integer(),
  refreshTokenTtl: integer(),
  signingAlgorithm: text(),
  signingKeyId: text(),
  allowedScopes: text().array(),
  customClaims: jsonb(),
  dpopBoundAccessTokensRequired: boolean(),
  disabled: boolean(),
  policyVersion: integer(),
  metadata: jsonb(),
  ...stamps(),
});

export const oauthClientResources = pgTable('oauth_client_resources', {
  id: text().primaryKey(),
  clientId: text().notNull(),
  resourceId: text().notNull(),
  metadata: jsonb(),
  createdAt: moment(),
});

export const oauthClientAssertions = pgTable('oauth_client_assertions', {
  id: text().primaryKey(),
  expiresAt: moment().notNull(),
});
