import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { LibraryItem } from '@/lib/library/library-item';
import type { ListedKind } from '@/storage/definitions/library-view';
import { getFormatLabel } from '@/stores/library/item-text';

import { ItemArtwork } from './item-artwork';

type RecentItemsProps = { kind: ListedKind; items: readonly LibraryItem[]; onItemPress: (item: LibraryItem) => void };

/** A row of shortcuts, followed by the heading of the full list. */
export function RecentItems({ kind, items, onItemPress }: RecentItemsProps): ReactElement {
  const colors = useColors();
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Play again" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 10, paddingBottom: SPACING.sm }}
      >
        {items.map((item) => (
          <Touchable
            key={item.id}
            aria-label={`Play ${item.title} again`}
            onPress={() => onItemPress(item)}
            style={[styles.shortcut, { borderColor: colors.border, backgroundColor: colors.surface }]}
          >
            <ItemArtwork item={item} size={48} radius={RADIUS.sm} />
            <YStack flex={1}>
              <Text weight="bold" numberOfLines={1}>
                {item.title}
              </Text>
              <Text variant="caption" isMuted numberOfLines={1}>
                {item.artist ?? getFormatLabel(item)}
              </Text>
            </YStack>
            <Icon name="play-circle" size={28} color={colors.primary} />
          </Touchable>
        ))}
      </ScrollView>
      <SectionTitle title={kind === 'sheet' ? 'All sheet music' : 'All songs'} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    width: 250,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
});
