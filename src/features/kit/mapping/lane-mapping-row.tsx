import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useActiveKitStore } from '@/input/active-kit-store';
import { getLaneNotes } from '@/lib/midi/drum-module-profile';
import { ZONE_LABELS } from '@/lib/midi/pad-zones';
import { LANE_LABELS, type LaneId } from '@/lib/score/lanes';
import type { FlashLevels } from '@/player/use-flash-levels';
import type { KitSetup } from '@/stores/kits/known-kits-store';

import { LaneMarker } from '../lane-marker';

type LaneMappingRowProps = {
  kit: KitSetup;
  lane: LaneId;
  hitLevels: SharedValue<FlashLevels>;
  onLearn: () => void;
  onRemoveNote: (note: number) => void;
};

/** One lane and its note numbers. The row lights up when the lane is hit. */
export function LaneMappingRow({ kit, lane, hitLevels, onLearn, onRemoveNote }: LaneMappingRowProps): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  const substituteLane = useActiveKitStore(({ laneSubstitutions }) => laneSubstitutions[lane]);
  const flashStyle = useAnimatedStyle(() => ({ opacity: hitLevels.get()[lane] ?? 0 }));
  const laneLabel = LANE_LABELS[lane];
  const laneNotes = getLaneNotes(kit.profile, lane);

  const noteChips = (
    <XStack flexGrow={1} flexShrink={1} flexWrap="wrap" gap={SPACING.sm}>
      {laneNotes.map(({ note, zone }) => (
        <Chip
          key={note}
          label={`${note} · ${ZONE_LABELS[zone]}`}
          accessibilityLabel={`Remove note ${note} from ${laneLabel}`}
          trailingIcon="close"
          onPress={() => onRemoveNote(note)}
        />
      ))}
      {laneNotes.length === 0 && <Text isMuted>No notes yet. Tap Learn and hit the pad.</Text>}
    </XStack>
  );
  return (
    <YStack position="relative" gap={SPACING.sm} paddingHorizontal={SPACING.lg} paddingVertical={SPACING.md}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { pointerEvents: 'none', backgroundColor: applyOpacity(colors.lanes[lane], 0.3) },
          flashStyle,
        ]}
      />
      <XStack alignItems="center" gap={SPACING.md}>
        <LaneMarker lane={lane} />
        <YStack width={96} flexGrow={isWide ? 0 : 1}>
          <Text variant="card">{laneLabel}</Text>
          {substituteLane && (
            <Text variant="label" weight="medium" isMuted>
              Played on {LANE_LABELS[substituteLane]}
            </Text>
          )}
        </YStack>
        {isWide && noteChips}
        <Button
          label="Learn"
          accessibilityLabel={`Learn ${laneLabel}`}
          icon="add"
          variant="secondary"
          onPress={onLearn}
        />
      </XStack>
      {!isWide && noteChips}
    </YStack>
  );
}
