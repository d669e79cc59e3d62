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

/** Ranks can shift between two pages, which then both hold the same athlete. */
function joined({ pages }: InfiniteData<Page>) {
  const [first] = pages;
  const byEntry = new Map(pages.flatMap(({ rows }) => rows.map((row) => [row.entryId, row])));
  return first && { ladder: first.ladder, inReach: first.inReach, rows: [...byEntry.values()] };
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
  const opening: RankCursor = { afterRank };
  return useInfiniteQuery({
    ...useWhileShown(),
    queryKey: ['standings', ladderId, filter, afterRank, visit],
    async queryFn({ client, pageParam, signal }) {
      const page = await fetchStandings(ladderId, { ...filter, ...pageParam, limit: PAGE_ROWS });
      const isOpening = 'afterRank' in pageParam && pageParam.afterRank === afterRank;
      if (isOpening && !signal.aborted) client.setQueryData(copyKey, page);
      return page;
    },
    initialPageParam: opening as RankCursor,
    initialData: copy?.data && { pages: [copy.data], pageParams: [opening] },
    initialDataUpdatedAt: copy?.dataUpdatedAt,
    getPreviousPageParam: ({ previous }) => (previous === null ? null : { beforeRank: previous }),
    getNextPageParam: ({ next }) => (next === null ? null : { afterRank: next }),
    maxPages: WINDOW_PAGES,
    select: joined,
  });
}

export type RankWindow = ReturnType<typeof useRankWindow>;
