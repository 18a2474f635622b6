import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADIUS, SPACING, SPRING_CONFIG, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { playSelectionHaptic } from './haptics';
import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_INSET = 3;

export type SegmentOption<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Segments share the width that the parent gives the control, and are never narrower than their labels. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  const regularPadding = options.length > 2 ? SPACING.md : 18;
  const paddingHorizontal = useHasLargeText() ? SPACING.sm : regularPadding;
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];
  // Without a fixed `height`, Yoga grows the segments while it measures the control, which then fills any row.
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      height={TOUCH_TARGET_SIZE}
      borderRadius={RADIUS.pill}
      backgroundColor={colors.surfaceRaised}
    >
      {selectedLayout && <SegmentThumb x={selectedLayout.x} width={selectedLayout.width} />}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((previous) => ({ ...previous, [option.value]: layout }))
          }
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          style={[styles.segment, { paddingHorizontal }]}
        >
          <Text weight="semibold" numberOfLines={1} color={option.value === value ? colors.primary : colors.labelMuted}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}

function SegmentThumb({ x, width }: { x: number; width: number }): ReactElement {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(x + THUMB_INSET, SPRING_CONFIG),
    width: withSpring(Math.max(0, width - 2 * THUMB_INSET), SPRING_CONFIG),
  }));
  return <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, positionStyle]} />;
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    borderRadius: RADIUS.pill,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.22)',
  },
});
