import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Hairline } from '@/components/ui/Hairline';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Spinner } from '@/components/ui/Spinner';
import type { Page } from '@/services/queries/paging';
import { Loaded } from './Loaded';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** A list that reads more as it is scrolled. It goes in a `Screen` with `scrolls={false}`. */
export function PagedList<Item>({ query, keyOf, renderRow, empty, header }: Props<Item>) {
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <FlashList
          data={pages.flatMap((page) => page.items)}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderRow(item)}
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Hairline}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={query.isFetchingNextPage ? Spinner : null}
          refreshControl={<PullToRefresh refresh={query.refetch} />}
          onEndReached={() => {
            if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
          }}
        />
      )}
    </Loaded>
  );
}
