import type { FlashListProps } from '@shopify/flash-list';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useMemo } from 'react';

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
    if (!items) return <YStack paddingVertical={SPACING.md}>{renderHeader(section)}</YStack>;
    return (
      <XStack gap={SPACING.md} paddingBottom={SPACING.md}>
        {Array.from({ length: columnCount }, (_, column) => (
          <XStack key={column} flex={1} flexBasis={0}>
            {column < items.length && renderItem(items[column])}
          </XStack>
        ))}
      </XStack>
    );
  }

  return (
    <VirtualList
      key={columnCount}
      data={rows}
      renderItem={renderRow}
      getItemType={({ items }) => (items ? 'items' : 'header')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}
