import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ListedKind } from '@/storage/definitions/library-view';

import { updateLibraryView, useLibraryViewStore } from './library-view-store';
import { SORT_OPTIONS } from './sort-sheet';

const WIDE_SEGMENTS_MIN_WIDTH = 270;

const KIND_OPTIONS: SegmentOption<ListedKind>[] = [
  { value: 'sheet', label: 'Sheet Music' },
  { value: 'chart', label: 'Songs' },
];

type LibraryToolbarProps = { query: string; onQueryChange: (query: string) => void; onSortPress: () => void };

export function LibraryToolbar({ query, onQueryChange, onSortPress }: LibraryToolbarProps): ReactElement {
  const { isWide } = useWindowLayout();
  const { kind, sortOrder } = useLibraryViewStore();
  const sortLabel = SORT_OPTIONS[sortOrder].label;
  return (
    <YStack flexDirection={isWide ? 'row' : 'column'} gap={SPACING.md}>
      <YStack minWidth={WIDE_SEGMENTS_MIN_WIDTH}>
        <SegmentedControl
          label="Kind of music"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(selectedKind) => updateLibraryView({ kind: selectedKind })}
        />
      </YStack>
      <XStack flex={isWide ? 1 : undefined} gap={SPACING.md}>
        <YStack flex={1}>
          <TextField
            icon="search"
            label="Search"
            placeholder="Search by title or artist"
            returnKeyType="search"
            value={query}
            onChangeText={onQueryChange}
          />
        </YStack>
        <Chip
          icon="swap-vertical"
          label={sortLabel}
          accessibilityLabel={`Sort: ${sortLabel}`}
          isIconOnly={!isWide}
          onPress={onSortPress}
        />
      </XStack>
    </YStack>
  );
}
