import { SEX_CATEGORIES } from '@erg/core/people/profile';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { authUserReference } from './auth';
import { moment, randomId } from './columns';

export const users = pgTable('users', {
  id: randomId(),
  authSubject: authUserReference().unique(),
  displayName: text().notNull(),
  alias: text().notNull(),
  ptwAlias: text().notNull(),
  aliasesRedrawnAt: moment(),
  birthYear: integer().notNull(),
  sexCategory: text({ enum: SEX_CATEGORIES }).notNull(),
  showPublicName: boolean().notNull().default(false),
  role: text({ enum: ['athlete', 'reviewer'] })
    .notNull()
    .default('athlete'),
  createdAt: moment().notNull(),
});

/** A column for rows that go when their owner's account does. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A column for rows that outlive the person they mention. */
export const mentionedUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** Keeps aliases unique across both kinds. */
export const aliases = pgTable('aliases', { alias: text().primaryKey(), userId: owner() }, (t) => [
  index().on(t.userId),
]);
