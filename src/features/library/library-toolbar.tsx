import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ListedKind } from '@/storage/definitions/library-view';

import { updateLibraryView, useLibraryViewStore } from './library-view-store';
import { SearchField } from './search-field';
import { SORT_OPTIONS } from './sort-sheet';

const WIDE_SEGMENTS_WIDTH = 250;
/** From this window width the chips have room for their labels. */
const LABELLED_CHIPS_MIN_WIDTH = 1050;

const KIND_OPTIONS: SegmentOption<ListedKind>[] = [
  { value: 'sheet', label: 'Sheet Music' },
  { value: 'chart', label: 'Songs' },
];

const MODE_CHIPS = [
  { mode: 'favourites', icon: 'heart', label: 'Favourites' },
  { mode: 'directories', icon: 'folder', label: 'Folders' },
] as const;

type LibraryToolbarProps = {
  /** An empty library has nothing to filter, search or sort. */
  isLibraryEmpty: boolean;
  query: string;
  onQueryChange: (query: string) => void;
  onSortPress: () => void;
};

export function LibraryToolbar({
  isLibraryEmpty,
  query,
  onQueryChange,
  onSortPress,
}: LibraryToolbarProps): ReactElement {
  const { isWide, width } = useWindowLayout();
  const { kind, mode, sortOrder } = useLibraryViewStore();
  const sortLabel = SORT_OPTIONS[sortOrder].label;
  const isIconOnly = width < LABELLED_CHIPS_MIN_WIDTH;
  const kindControl = (
    <YStack flex={isWide ? undefined : 1} width={isWide ? WIDE_SEGMENTS_WIDTH : undefined}>
      <SegmentedControl
        label="Kind of music"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(selectedKind) => updateLibraryView({ kind: selectedKind })}
      />
    </YStack>
  );
  if (isLibraryEmpty) return <XStack>{kindControl}</XStack>;
  return (
    <YStack flexDirection={isWide ? 'row' : 'column'} gap={SPACING.sm}>
      <XStack gap={SPACING.sm}>
        {kindControl}
        {MODE_CHIPS.map((chip) => (
          <Chip
            key={chip.mode}
            icon={chip.icon}
            label={chip.label}
            isIconOnly={isIconOnly}
            isSelected={mode === chip.mode}
            onPress={() => updateLibraryView({ mode: mode === chip.mode ? 'all' : chip.mode })}
          />
        ))}
      </XStack>
      <XStack flex={isWide ? 1 : undefined} gap={SPACING.sm}>
        <YStack flex={1}>
          <SearchField query={query} onQueryChange={onQueryChange} />
        </YStack>
        <Chip
          icon="swap-vertical"
          label={sortLabel}
          accessibilityLabel={`Sort: ${sortLabel}`}
          isIconOnly={isIconOnly}
          onPress={onSortPress}
        />
      </XStack>
    </YStack>
  );
}
