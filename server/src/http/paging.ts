import { z } from 'zod';

export const PAGE_SIZE = 20;
export const UNKNOWN_CURSOR = 'That page cursor is not one the server gave out.';

export const pageQuerySchema = z.object({ cursor: z.string().max(100).optional() });

/** The cursor is the id of the last item, which tells the caller nothing that the page did not. */
export const idCursorSchema = z.object({ cursor: z.uuid(UNKNOWN_CURSOR).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Takes one row more than a page holds, which tells whether another page follows. */
export function pageFrom<Item>(rows: Item[], cursorOf: (item: Item) => string) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? cursorOf(last) : null };
}
