import { AGE_GROUPS } from '@erg/core/ladder/ageGroup';
import { LADDER_TYPES, SCORE_UNITS } from '@erg/core/ladder/vocabulary';
import { SEX_CATEGORIES } from '@erg/core/people/profile';
import { EVENT_KINDS, MACHINES } from '@erg/core/race/event';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { decimal, moment, randomId } from './columns';
import { gymReference } from './gyms';
import { owner } from './users';

export const ladders = pgTable(
  'ladders',
  {
    id: randomId(),
    gymId: gymReference(),
    machine: text({ enum: MACHINES }).notNull(),
    eventKind: text({ enum: EVENT_KINDS }).notNull(),
    eventValue: integer().notNull(),
    type: text({ enum: LADDER_TYPES }).notNull(),
    isPrivate: boolean().notNull(),
    challengeReach: integer().notNull().default(3),
    /** The year for which its entries' age groups were worked out. */
    ageGroupYear: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (t) => [
    unique('ladders_one_per_event')
      .on(t.gymId, t.machine, t.eventKind, t.eventValue, t.type)
      .nullsNotDistinct(),
  ],
);

export const ladderReference = () =>
  uuid()
    .notNull()
    .references(() => ladders.id, { onDelete: 'cascade' });

/** A hand-written migration adds the deferrable unique constraint on (ladder, rank). */
export const ladderEntries = pgTable(
  'ladder_entries',
  {
    id: randomId(),
    ladderId: ladderReference(),
    userId: owner(),
    /** Null once the athlete has left. */
    rank: integer(),
    bestScore: decimal(2),
    scoreUnit: text({ enum: SCORE_UNITS }).notNull(),
    lockedUntil: moment(),
    isPlaced: boolean().notNull().default(false),
    status: text({ enum: ['active', 'left'] }).notNull(),
    /** Both follow the profile, and are kept here so that one index serves every filter. */
    ageGroup: text({ enum: AGE_GROUPS }).notNull(),
    sexCategory: text({ enum: SEX_CATEGORIES }).notNull(),
  },
  (t) => [
    unique('ladder_entries_once').on(t.userId, t.ladderId),
    index('ladder_entries_by_category').on(t.ladderId, t.ageGroup, t.sexCategory, t.rank),
  ],
);

export type LadderRow = typeof ladders.$inferSelect;
export type EntryRow = typeof ladderEntries.$inferSelect;
