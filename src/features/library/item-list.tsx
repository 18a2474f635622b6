import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/ui/virtual-list';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { labelVersions } from '@/lib/library/label-versions';
import type { LibraryItem } from '@/lib/library/library-item';
import type { ListedKind } from '@/storage/definitions/library-view';
import { useLibraryItems } from '@/stores/library/library-store';

import { DirectoryBar } from './directory-bar';
import { DirectoryCell } from './directory-cell';
import { FavouriteButton } from './favourite-button';
import { ItemRow } from './item-row';
import { ItemTile } from './item-tile';
import { useLibraryViewStore } from './library-view-store';
import { RecentItems } from './recent-items';
import type { ItemCellProps } from './use-item-summary';
import { type ListEntry, useListedItems } from './use-listed-items';

const ROW_MIN_WIDTH = 350;
const TILE_MIN_WIDTH = 188;
/** Half the gap between two cards. */
const CELL_MARGIN = 5;

const ItemCell = memo(function ItemCell({ isTile, ...props }: ItemCellProps & { isTile: boolean }): ReactElement {
  return (
    <View style={styles.cell}>
      {isTile ? <ItemTile {...props} /> : <ItemRow {...props} />}
      {!props.item.parseError && <FavouriteButton item={props.item} isOnCover={isTile} />}
    </View>
  );
});

function getEntryType(entry: ListEntry): 'item' | 'directory' {
  return 'id' in entry ? 'item' : 'directory';
}

function getEntryKey(entry: ListEntry): string {
  return 'id' in entry ? entry.id : `${entry.path}/`;
}

type ItemListProps = {
  kind: ListedKind;
  query: string;
  emptyState: ReactElement;
  onItemPress: (item: LibraryItem) => void;
};

export function ItemList({ kind, query, emptyState, onItemPress }: ItemListProps): ReactElement {
  const { width, gutter, isTablet, isShort } = useWindowLayout();
  const paddingBottom = useBottomInset();
  const { mode, sortOrder } = useLibraryViewStore();
  const items = useLibraryItems(kind);
  const [requestedPath, setRequestedPath] = useState('');
  const { entries, directoryPath, recentItems } = useListedItems(items, requestedPath, query);
  const versionLabels = useMemo(() => labelVersions(items), [items]);

  const list = useRef<FlashListRef<ListEntry>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, sortOrder, mode, directoryPath]);

  const renderEntry = ({ item: entry }: { item: ListEntry }): ReactElement =>
    'id' in entry ? (
      <ItemCell item={entry} versionLabel={versionLabels.get(entry.id)} isTile={isTablet} onPress={onItemPress} />
    ) : (
      <View style={styles.cell}>
        <DirectoryCell directory={entry} kind={kind} isTile={isTablet} onPress={setRequestedPath} />
      </View>
    );
  const columnCount = Math.max(1, Math.floor((width - 2 * gutter) / (isTablet ? TILE_MIN_WIDTH : ROW_MIN_WIDTH)));
  const hasRecentItems = recentItems.length > 0 && !isShort;
  return (
    <View style={styles.container}>
      <VirtualList
        ref={list}
        layoutKey={columnCount}
        data={entries}
        numColumns={columnCount}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        renderItem={renderEntry}
        ListHeaderComponent={
          hasRecentItems || directoryPath !== '' ? (
            <View style={styles.cell}>
              {hasRecentItems ? (
                <RecentItems kind={kind} items={recentItems} onItemPress={onItemPress} />
              ) : (
                <DirectoryBar path={directoryPath} onPathChange={setRequestedPath} />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
        // Otherwise the rows that a scan inserts above the first visible one would scroll the list away from its top.
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -CELL_MARGIN },
  cell: { flexGrow: 1, margin: CELL_MARGIN },
});
