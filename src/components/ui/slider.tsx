import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { clamp } from '@/lib/math';

import { getAdjustableProps } from './get-adjustable-props';

export const SLIDER_THUMB_WIDTH = 32;

type SliderProps = {
  /** The accessible name. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function Slider({ label, value, minimum, maximum, step = 1, onChange, style }: SliderProps): ReactElement {
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const travel = Math.max(1, (size?.width ?? 0) - SLIDER_THUMB_WIDTH);
  const thumbX = clamp((value - minimum) / (maximum - minimum || 1), 0, 1) * travel;

  // The native accessibility range holds only integers.
  const convertToInteger = (amount: number): number => Math.round(amount / Math.min(1, step));

  function changeValue(requestedValue: number): void {
    const nextValue = clamp(Math.round(requestedValue / step) * step, minimum, maximum);
    if (nextValue !== value) onChange(nextValue);
  }

  function handleTouch({ x }: { x: number }): void {
    changeValue(minimum + ((x - SLIDER_THUMB_WIDTH / 2) / travel) * (maximum - minimum));
  }

  // A vertical drag fails the pan, so that the page around the slider still scrolls.
  const pan = Gesture.Pan().runOnJS(true).activeOffsetX([-3, 3]).failOffsetY([-14, 14]).onUpdate(handleTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(10).onEnd(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...getAdjustableProps((direction) => changeValue(value + direction * step))}
        aria-label={label}
        aria-valuemin={convertToInteger(minimum)}
        aria-valuemax={convertToInteger(maximum)}
        aria-valuenow={convertToInteger(value)}
        onLayout={handleLayout}
        style={[styles.slider, style]}
      >
        <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
          <View style={[styles.track, { width: thumbX + SLIDER_THUMB_WIDTH / 2, backgroundColor: colors.primary }]} />
        </View>
        <View style={[styles.thumb, { transform: [{ translateX: thumbX }] }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE, minWidth: 2 * SLIDER_THUMB_WIDTH, justifyContent: 'center' },
  track: { height: 6, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: SLIDER_THUMB_WIDTH,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
});
