import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { createStrokePaint, type Frame } from '@/components/ui/drawing';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { COMBO_PER_MULTIPLIER, getMultiplier, MAX_MULTIPLIER } from '@/lib/engine/run-result';
import { useLiveCombo } from '@/player/live-stats';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { CornerStat } from './corner-stat';

const TABLET_RING = { size: 108, strokeWidth: 8 };
const PHONE_RING = { size: 44, strokeWidth: 4 };

type RingScene = { bounds: Frame; trackPaint: SkPaint; arcPaint: SkPaint; fullPaint: SkPaint };

function drawRing(canvas: SkCanvas, { bounds, trackPaint, arcPaint, fullPaint }: RingScene, progress: number): void {
  'worklet';
  canvas.drawOval(bounds, progress === 1 ? fullPaint : trackPaint);
  if (progress < 1) canvas.drawArc(bounds, -90, 360 * progress, false, arcPaint);
}

/** The combo, and the multiplier inside a ring that fills towards the next one. */
export function ComboMeter({ session }: { session: PracticeSession }): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const { size, strokeWidth } = isTablet ? TABLET_RING : PHONE_RING;
  const combo = useSessionState(session, (state) => state.stats.combo);
  const comboStat = useLiveCombo(session);
  const multiplier = getMultiplier(combo);
  const isMaxMultiplier = multiplier === MAX_MULTIPLIER;
  const progress = isMaxMultiplier ? 1 : (combo % COMBO_PER_MULTIPLIER) / COMBO_PER_MULTIPLIER;
  const frame = useDerivedValue(() => progress);
  const scene = useMemo(
    () => ({
      bounds: { x: strokeWidth / 2, y: strokeWidth / 2, width: size - strokeWidth, height: size - strokeWidth },
      trackPaint: createStrokePaint(applyOpacity(colors.label, 0.14), strokeWidth),
      arcPaint: createStrokePaint(colors.primary, strokeWidth),
      fullPaint: createStrokePaint(colors.good, strokeWidth),
    }),
    [size, strokeWidth, colors],
  );

  return (
    <View style={[styles.meter, { flexDirection: isTablet ? 'column' : 'row' }]}>
      <View
        accessible
        role="group"
        aria-label={`Multiplier: ${multiplier}`}
        style={[styles.ring, { width: size, height: size }]}
      >
        <AnimatedCanvas draw={drawRing} scene={scene} frame={frame} />
        <Text
          variant={isTablet ? 'page' : 'card'}
          weight="heavy"
          isNumeric
          allowFontScaling={false}
          color={isMaxMultiplier ? colors.good : colors.label}
        >
          {`×${multiplier}`}
        </Text>
      </View>
      {isTablet ? <CornerStat {...comboStat} /> : <Stat {...comboStat} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: SPACING.sm },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
