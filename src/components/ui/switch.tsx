import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPRING_CONFIG, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { playSelectionHaptic } from './haptics';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

type SwitchProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : applyOpacity(colors.labelMuted, 0.4) }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
