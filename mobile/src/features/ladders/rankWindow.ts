import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useWhileShown } from '@/services/queries/live';
import { keptOnDisk, queryClient } from '@/services/queries/queryClient';
import type { Schemas } from '@/types/api';
import { fetchStandings, type RankCursor, type StandingsFilter } from './api';

type Page = Schemas['StandingsPage'];

const PAGE_ROWS = 100;

// Pages that are scrolled far away are dropped, so a refresh never reads more than these.
const WINDOW_PAGES = 3;

queryClient.setQueryDefaults(['openingPage'], keptOnDisk);

/** The rank after which a page holds this one near its middle. It holds still for small moves. */
export function pageStartFor(rank: number) {
  const step = PAGE_ROWS / 2;
  return Math.max(0, Math.round(rank / step) - 1) * step;
}

const after = (afterRank: number): RankCursor => ({ afterRank });

function joined({ pages }: InfiniteData<Page>) {
  const [first] = pages;
  const rows = pages.flatMap((page) => page.rows);
  return first && { ladder: first.ladder, inReach: first.inReach, rows };
}

/**
 * A run of standings that opens after `afterRank` and slides either way. Only its opening page is
 * kept for offline reading, so that each `visit` opens there, wherever the last one was left.
 */
export function useRankWindow(
  ladderId: string,
  filter: StandingsFilter,
  afterRank: number,
  visit: number,
) {
  const copyKey = ['openingPage', ladderId, filter, afterRank === 0 ? 'top' : 'ownRow'];
  const copy = queryClient.getQueryState<Page>(copyKey);
  const opening = after(afterRank);
  const queryKey = ['standings', ladderId, filter, afterRank, visit];
  const query = useInfiniteQuery({
    ...useWhileShown(),
    queryKey,
    async queryFn({ client, pageParam, signal }) {
      const page = await fetchStandings(ladderId, { ...filter, ...pageParam, limit: PAGE_ROWS });
      const isOpening = 'afterRank' in pageParam && pageParam.afterRank === afterRank;
      if (isOpening && !signal.aborted) client.setQueryData(copyKey, page);
      return page;
    },
    initialPageParam: opening,
    initialData: copy?.data && { pages: [copy.data], pageParams: [opening] },
    initialDataUpdatedAt: copy?.dataUpdatedAt,
    getPreviousPageParam: ({ previous }) => (previous === null ? null : { beforeRank: previous }),
    getNextPageParam: ({ next }) => (next === null ? null : after(next)),
    select: joined,
  });

  const isSliding = query.isFetchingPreviousPage || query.isFetchingNextPage;

  // Not `maxPages`: FlashList loses its place when one page replaces another in a single step.
  function slide(way: 'up' | 'down') {
    if (isSliding || !(way === 'up' ? query.hasPreviousPage : query.hasNextPage)) return;
    const held = queryClient.getQueryData<InfiniteData<Page>>(queryKey);
    if (held && held.pages.length >= WINDOW_PAGES) {
      const near = <Item>(items: Item[]) => (way === 'up' ? items.slice(0, -1) : items.slice(1));
      const kept = { pages: near(held.pages), pageParams: near(held.pageParams) };
      queryClient.setQueryData(queryKey, kept, { updatedAt: query.dataUpdatedAt });
    }
    void (way === 'up' ? query.fetchPreviousPage() : query.fetchNextPage());
  }
  return { query, slide, isSliding };
}

export type RankWindow = ReturnType<typeof useRankWindow>;
