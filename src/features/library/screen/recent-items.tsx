import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { YStack } from 'tamagui';

import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { LibraryItem } from '@/lib/library/library-item';

import { ItemArtwork } from './item-artwork';
import type { ListedKind } from './library-view-store';
import { getFormatLabel } from '../item-text';

type RecentItemsProps = { kind: ListedKind; items: readonly LibraryItem[]; onItemPress: (item: LibraryItem) => void };

/** A row of artwork cards, followed by the heading of the full list. */
export function RecentItems({ kind, items, onItemPress }: RecentItemsProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const size = isTablet ? 136 : 100;
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Play again" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: isTablet ? SPACING.lg : SPACING.md, paddingBottom: SPACING.sm }}
      >
        {items.map((item) => (
          <Touchable
            key={item.id}
            aria-label={`Play ${item.title} again`}
            onPress={() => onItemPress(item)}
            style={{ width: size }}
          >
            <ItemArtwork item={item} size={size} radius={RADIUS.lg} />
            <Text weight="semibold" numberOfLines={1} style={{ marginTop: SPACING.sm }}>
              {item.title}
            </Text>
            <Text variant="caption" isMuted numberOfLines={1}>
              {item.artist ?? getFormatLabel(item)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <SectionTitle title={kind === 'sheet' ? 'All sheet music' : 'All songs'} />
    </YStack>
  );
}
