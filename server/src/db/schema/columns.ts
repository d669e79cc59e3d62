import { customType, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Random, so that neither an id nor its order says anything about another row. */
export const randomId = () => uuid().primaryKey().defaultRandom();
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
export const decimal = (scale: number) => numeric({ mode: 'number', precision: 12, scale });
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
