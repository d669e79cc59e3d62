import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Hairline } from './Hairline';
import { PullToRefresh } from './PullToRefresh';

export interface LongListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Rows are reused as the list scrolls, so they keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  /** Rows are parted by a hairline, and cards by a gap. */
  layout?: 'rows' | 'cards';
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  refresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

const Gap = () => <View style={styles.gap} />;

/** Draws only the rows in view. It goes in a `Screen` with `scrolls={false}`. */
export function LongList<Item>({ layout = 'rows', ...list }: LongListProps<Item>) {
  return (
    <FlashList
      data={list.items}
      keyExtractor={list.keyOf}
      renderItem={({ item }) => list.renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={layout === 'rows' ? Hairline : Gap}
      ListHeaderComponent={list.header}
      ListEmptyComponent={list.empty}
      ListFooterComponent={list.footer}
      refreshControl={<PullToRefresh refresh={list.refresh} />}
      onEndReached={list.onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.section },
  gap: { height: space.section },
});
