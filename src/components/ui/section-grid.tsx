import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { splitIntoChunks } from '@/lib/split-into-chunks';

import { VirtualList } from './virtual-list';

type GridRow<Section, Item> = { section: Section; items: Item[] | null };

type SectionGridProps<Section, Item> = Pick<FlashListProps<unknown>, 'ListHeaderComponent' | 'ListEmptyComponent'> & {
  /** Sections without items are left out. */
  sections: readonly (Section & { items: readonly Item[] })[];
  columnCount: number;
  renderHeader: (section: Section) => ReactElement;
  renderItem: (item: Item) => ReactElement;
};

/** A virtualised grid of cards under section headers. */
export function SectionGrid<Section, Item>(props: SectionGridProps<Section, Item>): ReactElement {
  const { sections, columnCount, renderHeader, renderItem, ...listProps } = props;
  const paddingBottom = useBottomInset();
  const rows = useMemo(
    (): GridRow<Section, Item>[] =>
      sections
        .filter((section) => section.items.length > 0)
        .flatMap((section) =>
          [null, ...splitIntoChunks(section.items, columnCount)].map((items) => ({ section, items })),
        ),
    [sections, columnCount],
  );

  function renderRow({ item: { section, items } }: { item: GridRow<Section, Item> }): ReactElement {
    if (!items) return <View style={styles.header}>{renderHeader(section)}</View>;
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, column) => (
          <View key={column} style={styles.cell}>
            {column < items.length && renderItem(items[column])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <VirtualList
      layoutKey={columnCount}
      data={rows}
      renderItem={renderRow}
      getItemType={({ items }) => (items ? 'items' : 'header')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.md },
  cell: { flex: 1, flexDirection: 'row' },
});
