import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** Made at first start and kept here, so that every instance and every backup has the same ones. */
export const secrets = pgTable('secrets', { name: text().primaryKey(), value: text().notNull() });

export const rateCounts = pgTable('rate_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});
