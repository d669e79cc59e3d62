import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { refreshReads } from '@/services/queries/queryClient';
import type { RankWindow } from '../rankWindow';
import { RankedRow } from './RankedRow';

interface Props {
  query: RankWindow;
  standings: NonNullable<RankWindow['data']>;
  opensAtOwnRow: boolean;
  empty: ReactElement;
}

// In screens: early enough that a page is there before a fling reaches it.
const READ_AHEAD = 2;

export function RankList({ query, standings, opensAtOwnRow, empty }: Props) {
  const { t } = useTranslation();
  const { ladder, rows, inReach } = standings;
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);

  // An old copy may lack the own row, so the list opens again when that first appears.
  const [ownIndex, setOwnIndex] = useState(-1);
  if (opensAtOwnRow && ownIndex < 0) {
    const found = rows.findIndex(({ entryId }) => entryId === ladder.myEntry?.id);
    if (found >= 0) setOwnIndex(found);
  }
  const firstShown = ownIndex - ladder.challengeReach;

  const isPaging = query.isFetchingPreviousPage || query.isFetchingNextPage;
  const readAbove = () => void (query.hasPreviousPage && !isPaging && query.fetchPreviousPage());
  const readBelow = () => void (query.hasNextPage && !isPaging && query.fetchNextPage());
  const more = (label: string, read: () => void) => (
    <Button kind="plain" label={label} isBusy={isPaging} onPress={read} />
  );
  return (
    <FlashList
      key={ownIndex}
      data={rows}
      keyExtractor={({ entryId }) => entryId}
      renderItem={({ item }) => (
        <RankedRow
          ladder={ladder}
          row={item}
          reach={inReach.find(({ entryId }) => entryId === item.entryId)}
          isOpen={item.entryId === openEntryId}
          onToggle={() => setOpenEntryId(item.entryId === openEntryId ? null : item.entryId)}
        />
      )}
      initialScrollIndex={firstShown > 0 ? firstShown : undefined}
      onStartReached={readAbove}
      onStartReachedThreshold={READ_AHEAD}
      onEndReached={readBelow}
      onEndReachedThreshold={READ_AHEAD}
      ListHeaderComponent={
        query.hasPreviousPage ? more(t('ladders.standings.moreAbove'), readAbove) : null
      }
      ListFooterComponent={
        query.hasNextPage ? more(t('ladders.standings.moreBelow'), readBelow) : null
      }
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh refresh={refreshReads} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: 6 } });
