import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/ui/virtual-list';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { labelVersions } from '@/lib/library/label-versions';
import type { LibraryItem } from '@/lib/library/library-item';
import { searchItems, sortItems } from '@/lib/library/query-items';
import type { ListedKind } from '@/storage/definitions/library-view';
import { useLibraryItems } from '@/stores/library/library-store';
import { useSongProgressLookup } from '@/stores/progress/song-progress-store';

import { ItemRow } from './item-row';
import { ItemTile } from './item-tile';
import { useLibraryViewStore } from './library-view-store';
import { RecentItems } from './recent-items';

const ROW_MIN_WIDTH = 350;
const TILE_MIN_WIDTH = 188;
/** Half the gap between two cards. */
const CELL_PADDING = 5;
const MAX_RECENT_COUNT = 10;
/** A shorter list fits on the screen, so shortcuts into it would only repeat it. */
const MIN_COUNT_FOR_RECENT_ITEMS = 9;

type ItemListProps = {
  kind: ListedKind;
  query: string;
  emptyState: ReactElement;
  onItemPress: (item: LibraryItem) => void;
};

export function ItemList({ kind, query, emptyState, onItemPress }: ItemListProps): ReactElement {
  const { width, gutter, isTablet, isShort } = useWindowLayout();
  const paddingBottom = useBottomInset();
  const sortOrder = useLibraryViewStore((state) => state.sortOrder);
  const items = useLibraryItems(kind);
  const getProgress = useSongProgressLookup();
  const getLastPlayedAt = useCallback(
    (item: LibraryItem) => getProgress(item).at(0)?.lastPlayedAt ?? '',
    [getProgress],
  );
  const sortedItems = useMemo(() => sortItems(items, sortOrder, getLastPlayedAt), [items, sortOrder, getLastPlayedAt]);
  const matchingItems = useMemo(() => searchItems(sortedItems, query), [sortedItems, query]);
  const versionLabels = useMemo(() => labelVersions(items), [items]);
  const recentItems = useMemo(() => {
    const playedItems = items.filter((item) => !item.parseError && getLastPlayedAt(item) !== '');
    return sortItems(playedItems, 'recentlyPlayed', getLastPlayedAt).slice(0, MAX_RECENT_COUNT);
  }, [items, getLastPlayedAt]);

  const list = useRef<FlashListRef<LibraryItem>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, sortOrder]);

  const isBrowsing = query === '' && sortOrder !== 'recentlyPlayed' && items.length >= MIN_COUNT_FOR_RECENT_ITEMS;
  const hasRecentItems = isBrowsing && !isShort && recentItems.length > 0;
  const ItemCell = isTablet ? ItemTile : ItemRow;
  const columnCount = Math.max(1, Math.floor((width - 2 * gutter) / (isTablet ? TILE_MIN_WIDTH : ROW_MIN_WIDTH)));
  return (
    <View style={styles.container}>
      <VirtualList
        ref={list}
        key={columnCount}
        data={matchingItems}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ItemCell item={item} versionLabel={versionLabels.get(item.id)} onPress={onItemPress} />
          </View>
        )}
        ListHeaderComponent={
          hasRecentItems ? (
            <View style={styles.cell}>
              <RecentItems kind={kind} items={recentItems} onItemPress={onItemPress} />
            </View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
        // Otherwise the rows that a scan inserts above the first visible one would scroll the list away from its top.
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
