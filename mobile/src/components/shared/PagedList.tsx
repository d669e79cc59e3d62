import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { LongList, type LongListProps } from '@/components/ui/LongList';
import { Spinner } from '@/components/ui/Spinner';
import type { Page } from '@/services/queries/paging';
import { Loaded } from './Loaded';

type Props<Item> = Pick<LongListProps<Item>, 'keyOf' | 'renderRow' | 'empty' | 'header'> & {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
};

/** A `LongList` that reads more as it is scrolled. */
export function PagedList<Item>({ query, ...list }: Props<Item>) {
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <LongList
          {...list}
          items={pages.flatMap((page) => page.items)}
          footer={query.isFetchingNextPage ? <Spinner /> : null}
          refresh={query.refetch}
          onEndReached={() => {
            if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
          }}
        />
      )}
    </Loaded>
  );
}
