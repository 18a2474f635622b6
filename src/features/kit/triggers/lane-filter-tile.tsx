import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import type { TriggerFilter } from '@/lib/midi/trigger-filters';
import { LANE_LABELS, type LaneId } from '@/lib/score/lanes';

import { LaneMarker } from '../lane-marker';

type LaneFilterTileProps = { lane: LaneId; filter: TriggerFilter; isSelected: boolean; onPress: () => void };

export function LaneFilterTile({ lane, filter, isSelected, onPress }: LaneFilterTileProps): ReactElement {
  const colors = useColors();
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <Touchable
      role="radio"
      aria-label={LANE_LABELS[lane]}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, colorStyle]}
    >
      <LaneMarker lane={lane} />
      <YStack flex={1}>
        <Text weight="semibold">{LANE_LABELS[lane]}</Text>
        <Text variant="caption" isMuted maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Min {filter.minVelocity} · {filter.retriggerMs} ms
        </Text>
      </YStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
