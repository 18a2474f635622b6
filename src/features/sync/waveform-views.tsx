import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { getAdjustableProps } from '@/components/ui/get-adjustable-props';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { type Size, useMeasuredSize } from '@/hooks/use-measured-size';
import { clamp } from '@/lib/math';
import { useNotationFonts } from '@/player/notation/notation-fonts';

import { type BarMark, createWaveformPaints, drawWaveformDetail, drawWaveformOverview } from './draw-waveform';
import type { Waveform } from './use-waveform';

const VISIBLE_DURATION_MS = 5000;
const ACCESSIBILITY_STEP_MS = 100;

type WaveformProps = {
  waveform: Waveform;
  marks: readonly BarMark[];
  positionMs: SharedValue<number>;
  /** `positionMs` can lie outside the recording. */
  onSeek: (positionMs: number) => void;
};

/** A few seconds of the recording. A drag moves them under the cursor, and a tap brings that moment to it. */
export function WaveformDetail({ waveform, marks, positionMs, onSeek }: WaveformProps): ReactElement {
  const colors = useColors();
  const font = useNotationFonts()?.text;
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 1;
  const pointsPerMs = width / VISIBLE_DURATION_MS;
  const scene = useMemo(
    () => size && font && { ...waveform, ...size, pointsPerMs, marks, font, paints: createWaveformPaints(colors) },
    [waveform, size, pointsPerMs, marks, font, colors],
  );
  const seekByPoints = (distance: number): void => onSeek(positionMs.get() + distance / pointsPerMs);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .onChange(({ changeX }) => seekByPoints(-changeX)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }) => seekByPoints(x - width / 2)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps((direction) => onSeek(positionMs.get() + direction * ACCESSIBILITY_STEP_MS))}
        aria-label="Waveform"
        onLayout={handleLayout}
        style={styles.detail}
      >
        {scene && <AnimatedCanvas draw={drawWaveformDetail} scene={scene} frame={positionMs} />}
      </View>
    </GestureDetector>
  );
}

/** The whole recording. A tap or a drag seeks. */
export function WaveformOverview(props: WaveformProps & { durationMs: number }): ReactElement {
  const { waveform, marks, positionMs, durationMs, onSeek } = props;
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 1;
  const drawOverview = useCallback(
    (canvas: SkCanvas, canvasSize: Size) =>
      drawWaveformOverview(canvas, { ...waveform, ...canvasSize, marks, paints: createWaveformPaints(colors) }),
    [waveform, marks, colors],
  );
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(Math.min(1, positionMs.get() / durationMs) * (width - 2)) }],
  }));
  const handleTouch = ({ x }: { x: number }): void => onSeek(clamp(x / width, 0, 1) * durationMs);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-3, 3]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.overview}>
        <StaticCanvas draw={drawOverview} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.cursor, { backgroundColor: colors.label }, cursorStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1, overflow: 'hidden' },
  overview: { flex: 1, height: TOUCH_TARGET_SIZE },
  cursor: { position: 'absolute', top: 6, bottom: 6, left: 0, width: 2, borderRadius: 1, pointerEvents: 'none' },
});
