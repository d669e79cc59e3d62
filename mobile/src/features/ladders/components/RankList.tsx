import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { refreshReads } from '@/services/queries/queryClient';
import type { Schemas } from '@/types/api';
import type { RankWindow } from '../rankWindow';
import { RankedRow } from './RankedRow';

interface Props extends RankWindow {
  standings: NonNullable<RankWindow['query']['data']>;
  opensAtOwnRow: boolean;
  empty: ReactElement;
}

// In screens: early enough that a page is there before a fling reaches it.
const READ_AHEAD = 2;

export function RankList({ query, slide, isSliding, standings, opensAtOwnRow, empty }: Props) {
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

  const list = useRef<FlashListRef<Schemas['RankedEntry']>>(null);
  const toggle = useCallback((entryId: string, index: number) => {
    setOpenEntryId((open) => (open === entryId ? null : entryId));
    // What opens under one of the last rows in view would otherwise be out of sight.
    if (list.current && index >= list.current.computeVisibleIndices().endIndex - 1) {
      requestAnimationFrame(() => {
        void list.current?.scrollToIndex({ index, viewPosition: 0.75, animated: true });
      });
    }
  }, []);

  const readAbove = () => slide('up');
  const readBelow = () => slide('down');
  const more = (label: string, read: () => void) => (
    <Button kind="plain" label={label} isBusy={isSliding} onPress={read} />
  );
  return (
    <FlashList
      key={ownIndex}
      ref={list}
      data={rows}
      // By rank, so that the list holds its place when athletes change theirs.
      keyExtractor={({ rank }) => String(rank)}
      renderItem={({ item, index }) => (
        <RankedRow
          ladder={ladder}
          row={item}
          reach={inReach.find(({ entryId }) => entryId === item.entryId)}
          isOpen={item.entryId === openEntryId}
          index={index}
          onToggle={toggle}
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
