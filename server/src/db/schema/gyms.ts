import { GYM_ROLES } from '@erg/core/people/gym';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';
import { owner, users } from './users';

export const gyms = pgTable('gyms', {
  id: randomId(),
  name: text().notNull(),
  inviteCode: text().notNull().unique(),
  ownerUserId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: moment().notNull(),
});

export const gymReference = () => uuid().references(() => gyms.id, { onDelete: 'cascade' });

/** Current members only. */
export const memberships = pgTable(
  'memberships',
  {
    id: randomId(),
    gymId: gymReference().notNull(),
    userId: owner(),
    role: text({ enum: GYM_ROLES }).notNull(),
    joinedAt: moment().notNull(),
  },
  (t) => [unique('memberships_once').on(t.userId, t.gymId), index().on(t.gymId)],
);

/** People an admin removed, who cannot rejoin while their row stands. */
export const gymRemovals = pgTable(
  'gym_removals',
  {
    id: randomId(),
    gymId: gymReference().notNull(),
    userId: owner(),
    removedAt: moment().notNull(),
  },
  (t) => [unique('gym_removals_once').on(t.userId, t.gymId)],
);

export const wrongCodeTries = pgTable(
  'wrong_code_tries',
  { userId: owner(), triedAt: moment().notNull() },
  (t) => [index().on(t.userId, t.triedAt)],
);
