import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getTintColor } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useActiveKitStore } from '@/input/active-kit-store';
import { getGestureLanes, type KitGesture } from '@/lib/practice/kit-gestures';
import { LANE_LABELS } from '@/lib/score/lanes';

/** Each holds any lane's name, so that the pads of stacked hints form columns. */
const PAD_WIDTHS = { tablet: 76, phone: 50 };

type GestureHintProps = {
  gesture: KitGesture;
  label: string;
  /** Keeps `label` as the accessible name, for a hint below the button that it names. */
  isLabelHidden?: boolean;
};

/** Names an action and the four pads that trigger it, on one line. A tablet's hint is large enough to read from the kit. */
export function GestureHint({ gesture, label, isLabelHidden }: GestureHintProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  const lanes = getGestureLanes(gesture, laneSubstitutions);
  const padNames = lanes.map((lane) => LANE_LABELS[lane]);
  const textProps = {
    variant: isTablet ? 'section' : 'caption',
    weight: 'bold',
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;
  return (
    <View accessible role="group" aria-label={`${label}: play ${padNames.join(', ')}`} style={styles.hint}>
      {!isLabelHidden && (
        <Text {...textProps} style={styles.actionLabel}>
          {label}
        </Text>
      )}
      {lanes.map((lane, index) => (
        <View
          key={index}
          style={[
            styles.pad,
            {
              width: isTablet ? PAD_WIDTHS.tablet : PAD_WIDTHS.phone,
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
  pad: { flexShrink: 1, alignItems: 'center', paddingVertical: 3, borderRadius: RADIUS.pill },
});
