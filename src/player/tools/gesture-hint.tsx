import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getTintColor } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useActiveKitStore } from '@/input/active-kit-store';
import { getGestureLanes, type KitGesture } from '@/lib/practice/kit-gestures';
import { LANE_LABELS } from '@/lib/score/lanes';

type GestureHintProps = {
  gesture: KitGesture;
  label: string;
  /** Readable from a metre. */
  isLarge: boolean;
};

/** Names an action and the four pads that trigger it, on one line. */
export function GestureHint({ gesture, label, isLarge }: GestureHintProps): ReactElement {
  const colors = useColors();
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  const lanes = getGestureLanes(gesture, laneSubstitutions);
  const padNames = lanes.map((lane) => LANE_LABELS[lane]);
  const textProps = {
    variant: isLarge ? 'section' : 'caption',
    weight: 'bold',
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;
  return (
    <View accessible role="group" aria-label={`${label}: play ${padNames.join(', ')}`} style={styles.hint}>
      <Text {...textProps} style={styles.actionLabel}>
        {label}
      </Text>
      {lanes.map((lane, index) => (
        <View
          key={index}
          style={[
            styles.pad,
            {
              paddingHorizontal: isLarge ? SPACING.md : 6,
              backgroundColor: getTintColor(colors.lanes[lane], colors.themeName),
            },
          ]}
        >
          <Text {...textProps} color={colors.lanes[lane]}>
            {padNames[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 3 },
  actionLabel: { flexShrink: 1, marginRight: SPACING.xs },
  pad: { paddingVertical: 3, borderRadius: RADIUS.pill },
});
