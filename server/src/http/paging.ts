import { z } from 'zod';

export const pageQuerySchema = z.object({ cursor: z.string().max(100).optional() });

/** Picks whose review work is meant: one gym's, or without `gymId` the platform's. */
export const scopeQuerySchema = z.object({ gymId: z.uuid().optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
