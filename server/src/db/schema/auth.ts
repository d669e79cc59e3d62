import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

// better-auth owns these tables and fixes their property names.

const stamps = () => ({
  createdAt: moment().notNull().defaultNow(),
  updatedAt: moment().notNull().defaultNow(),
});

export const authUsers = pgTable('auth_users', {
  id: text().primaryKey(),
  /** Always empty: names live in the profile, behind the privacy rules. */
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  ...stamps(),
});

export const authUserReference = () =>
  text()
    .notNull()
    .references(() => authUsers.id, { onDelete: 'cascade' });

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: text().primaryKey(),
    userId: authUserReference(),
    token: text().notNull().unique(),
    expiresAt: moment().notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...stamps(),
  },
  (t) => [index().on(t.userId)],
);

export const authCredentials = pgTable(
  'auth_credentials',
  {
    id: text().primaryKey(),
    userId: authUserReference(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: moment(),
    refreshTokenExpiresAt: moment(),
    scope: text(),
    ...stamps(),
  },
  (t) => [index().on(t.userId)],
);

/** Authorization codes and reset links that have not been used yet. */
export const authVerifications = pgTable(
  'auth_verifications',
  {
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: moment().notNull(),
    ...stamps(),
  },
  (t) => [index().on(t.identifier)],
);
