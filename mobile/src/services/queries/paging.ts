export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into `useInfiniteQuery` for any endpoint that pages by `cursor`. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
