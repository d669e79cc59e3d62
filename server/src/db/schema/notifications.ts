import { NOTIFICATION_KINDS } from '@erg/core/people/notifications';
import { bigserial, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { challengeReference } from './challenges';
import { moment, randomId } from './columns';
import { owner } from './users';

/** Holds no name or figure: those are worked out when it is read. */
export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    /** Orders notices made in the same millisecond. It never leaves the server. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    userId: owner(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    challengeId: challengeReference(),
    createdAt: moment().notNull(),
  },
  (t) => [index().on(t.userId, t.sequence)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  { token: uuid().primaryKey(), userId: owner(), platform: text().notNull() },
  (t) => [index().on(t.userId)],
);
