import type { Verdict } from '@erg/core/race/verdict';
import { RESULT_REJECTIONS } from '@erg/core/ladder/vocabulary';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { challengeReference } from './challenges';
import { bytes, decimal, moment } from './columns';
import { ladderReference } from './ladders';
import { owner } from './users';
import { weighIns } from './weighIns';

export const raceResults = pgTable(
  'race_results',
  {
    /** Made by the app, so that a repeated upload is recognised. */
    id: uuid().primaryKey(),
    /** The order of receipt. It never leaves the server. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    ladderId: ladderReference(),
    /** Null for a time trial. */
    challengeId: challengeReference(),
    userId: owner(),
    monitorSerial: text(),
    startedAt: moment().notNull(),
    receivedAt: moment().notNull(),
    elapsedSec: doublePrecision().notNull(),
    distanceM: doublePrecision().notNull(),
    avgWatts: doublePrecision().notNull(),
    avgRate: doublePrecision().notNull(),
    sampleCount: integer().notNull(),
    droppedPct: doublePrecision().notNull(),
    checks: jsonb().$type<Verdict['checks']>().notNull(),
    flags: jsonb().$type<Verdict['flags']>().notNull(),
    isFlagged: boolean().notNull(),
    status: text({ enum: ['valid', 'invalid'] }).notNull(),
    invalidReason: text({ enum: RESULT_REJECTIONS }),
    voidReason: text(),
    /** Null when invalid, or when a Power-to-Weight piece had no weigh-in. */
    score: decimal(2),
    weighInId: uuid().references(() => weighIns.id, { onDelete: 'set null' }),
    /** The entries that a placing time trial climbed past, which voiding it needs. */
    passedEntryIds: uuid().array().notNull().default([]),
    /** Set on the first result to bring a sample stream; a second one is a reuse. */
    streamHash: text().unique(),
  },
  (t) => [
    index().on(t.userId, t.sequence),
    index().on(t.challengeId),
    index().on(t.weighInId),
    index().on(t.ladderId, t.sequence),
    index().on(t.sequence),
    index()
      .on(t.isFlagged, t.sequence)
      .where(sql`status = 'valid'`),
  ],
);

export type RaceResultRow = typeof raceResults.$inferSelect;

export const raceSamples = pgTable('race_samples', {
  resultId: uuid()
    .primaryKey()
    .references(() => raceResults.id, { onDelete: 'cascade' }),
  /** The piece in its upload format, compressed. */
  piece: bytes().notNull(),
});
