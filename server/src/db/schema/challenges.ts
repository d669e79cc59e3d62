import { CHALLENGE_STATES, RULINGS, SIDES, TIMELINE_STEPS } from '@erg/core/ladder/vocabulary';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';
import { ladderReference } from './ladders';
import { mentionedUser } from './users';

export const challenges = pgTable(
  'challenges',
  {
    id: randomId(),
    /** Orders challenges made in the same millisecond. It never leaves the server. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    ladderId: ladderReference(),
    challengerId: mentionedUser(),
    targetId: mentionedUser(),
    challengerRank: integer().notNull(),
    targetRank: integer().notNull(),
    state: text({ enum: CHALLENGE_STATES }).notNull(),
    createdAt: moment().notNull(),
    acceptBy: moment().notNull(),
    acceptedAt: moment(),
    raceBy: moment(),
    /** Held as a side, so that the outcome survives the winner's account. */
    winner: text({ enum: SIDES }),
    winnerId: uuid().generatedAlwaysAs(
      sql`case winner when 'challenger' then challenger_id when 'target' then target_id end`,
    ),
    /** When it closed, in whichever state. A later ruling does not move it. */
    resolvedAt: moment(),
    /** Decided by someone leaving, so that no piece bears on the outcome. */
    isForfeit: boolean().notNull().default(false),
    /** The entries the winner climbed past, which undoing the win needs. */
    passedEntryIds: uuid().array().notNull().default([]),
    /** When to mail the target next. Null once the mail has gone, and on a server without mail. */
    mailAt: moment(),
    /** The next deadline while the challenge is open, otherwise null. */
    dueAt: moment().generatedAlwaysAs(
      sql`case state when 'pending' then accept_by when 'accepted' then race_by end`,
    ),
  },
  (t) => [
    index().on(t.challengerId, t.createdAt),
    index().on(t.targetId, t.createdAt),
    index().on(t.ladderId, t.dueAt),
    index()
      .on(t.dueAt)
      .where(sql`due_at is not null`),
  ],
);

export type ChallengeRow = typeof challenges.$inferSelect;

export const challengeReference = () =>
  uuid().references(() => challenges.id, { onDelete: 'cascade' });

export const challengeSteps = pgTable(
  'challenge_steps',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    challengeId: challengeReference().notNull(),
    step: text({ enum: TIMELINE_STEPS }).notNull(),
    at: moment().notNull(),
  },
  (t) => [index().on(t.challengeId)],
);

export const disputes = pgTable('disputes', {
  challengeId: challengeReference().primaryKey(),
  raisedBy: text({ enum: SIDES }).notNull(),
  /** Null once its author's account is deleted. */
  reason: text(),
  raisedAt: moment().notNull(),
  ruling: text({ enum: RULINGS }),
  rulingReason: text(),
  ruledAt: moment(),
});
