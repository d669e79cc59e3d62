import { z } from 'zod';

export const PAGE_SIZE = 20;

/** A cursor is the id of the last item, which tells the caller nothing that the page did not. */
export const idCursorSchema = z.object({
  cursor: z.uuid('That page cursor is not one the server gave out.').optional(),
});

/** Takes one row more than a page holds, which tells whether another page follows. */
export function pageFrom<Item>(rows: Item[], idOf: (item: Item) => string) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? idOf(last) : null };
}
