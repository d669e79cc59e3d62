import { WEIGH_IN_STATES } from '@erg/core/weight/weight';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, decimal, moment, randomId } from './columns';
import { gymReference } from './gyms';
import { mentionedUser, owner } from './users';

export const weighIns = pgTable(
  'weigh_ins',
  {
    id: randomId(),
    userId: owner(),
    /** Null when sent to the platform. */
    gymId: gymReference(),
    weightKg: decimal(1).notNull(),
    dayCode: text().notNull(),
    state: text({ enum: WEIGH_IN_STATES }).notNull(),
    submittedAt: moment().notNull(),
    reviewerId: mentionedUser(),
    reviewedAt: moment(),
    expiresAt: moment(),
    reason: text(),
  },
  (t) => [
    index().on(t.userId),
    index()
      .on(t.gymId, t.state)
      .where(sql`state in ('submitted', 'approved')`),
    index()
      .on(t.expiresAt, t.id)
      .where(sql`state = 'approved'`),
  ],
);

const weighInReference = () => uuid().references(() => weighIns.id, { onDelete: 'cascade' });

export const weighInPhotos = pgTable('weigh_in_photos', {
  weighInId: weighInReference().primaryKey(),
  jpeg: bytes().notNull(),
});

/** Each time someone other than the owner read the evidence. */
export const evidenceOpenings = pgTable(
  'evidence_openings',
  {
    weighInId: weighInReference().notNull(),
    openedById: mentionedUser(),
    openedAt: moment().notNull(),
  },
  (t) => [index().on(t.weighInId)],
);

/** An athlete's unspent code of the day. */
export const dayCodes = pgTable('day_codes', {
  userId: owner().primaryKey(),
  code: text().notNull(),
  expiresAt: moment().notNull(),
});
