import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { createFillPaint, drawRoundedRect } from '@/components/ui/drawing';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import type { HitGrade } from '@/lib/engine/grades';
import { getAccuracy, type RunResult } from '@/lib/engine/run-result';
import { formatCount, formatPercent } from '@/lib/format-text';
import { findPracticeLoop, type PracticeLoop, STRONG_BAR_ACCURACY } from '@/lib/practice/weak-bars';
import type { Bar, BarRange } from '@/lib/score/score';
import { formatBarRange } from '@/lib/score/written-bars';

import { ResultCard } from './result-card';

const FAIR_BAR_ACCURACY = 0.6;
const MIN_COLUMN_HEIGHT = 5;
const MARKER_HEIGHT = 3;

export type WeakBarsOptions = {
  /** The bars of the whole piece. */
  bars: readonly Bar[];
  /** The playback rate at the end of the run. */
  finalRate: number;
  onPractise: (loop: PracticeLoop) => void;
};

type Strip = { barCounts: RunResult['barCounts']; barCount: number; markedRange?: BarRange };

function getBarGrade(accuracy: number): HitGrade {
  if (accuracy >= STRONG_BAR_ACCURACY) return 'perfect';
  return accuracy >= FAIR_BAR_ACCURACY ? 'good' : 'miss';
}

/** Draws one column per judged bar, as tall as its accuracy, and underlines `markedRange`. */
function drawStrip(
  canvas: SkCanvas,
  size: Size,
  { barCounts, barCount, markedRange }: Strip,
  colors: ThemeColors,
): void {
  const pitch = size.width / barCount;
  const gap = Math.min(3, 0.15 * pitch);
  const baseY = size.height - 2 * MARKER_HEIGHT;
  const paints = {
    perfect: createFillPaint(colors.perfect),
    good: createFillPaint(colors.good),
    miss: createFillPaint(colors.miss),
  };
  const baseline = { x: 0, y: baseY + MARKER_HEIGHT, width: size.width - gap, height: MARKER_HEIGHT };
  drawRoundedRect(canvas, baseline, 2, createFillPaint(colors.border));
  if (markedRange) {
    const span = { x: markedRange.startBar * pitch, width: (markedRange.endBar - markedRange.startBar) * pitch - gap };
    drawRoundedRect(canvas, { ...span, y: 0, height: baseY }, 3, createFillPaint(applyOpacity(colors.miss, 0.2)));
    drawRoundedRect(canvas, { ...baseline, ...span }, 2, createFillPaint(colors.label));
  }
  for (const [barIndex, counts] of barCounts) {
    const accuracy = getAccuracy(counts);
    const height = MIN_COLUMN_HEIGHT + accuracy * (baseY - MIN_COLUMN_HEIGHT);
    const column = { x: barIndex * pitch, y: baseY - height, width: pitch - gap, height };
    drawRoundedRect(canvas, column, 3, paints[getBarGrade(accuracy)]);
  }
}

export function WeakBarsCard(props: WeakBarsOptions & { result: RunResult }): ReactElement {
  const { result, bars, finalRate, onPractise } = props;
  const barCount = bars.length;
  const colors = useColors();
  const loop = useMemo(() => findPracticeLoop(result.barCounts, finalRate), [result, finalRate]);
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) =>
      drawStrip(canvas, size, { barCounts: result.barCounts, barCount, markedRange: loop?.range }, colors),
    [result, barCount, loop, colors],
  );
  return (
    <ResultCard
      title={loop ? `${formatBarRange(bars, loop.range)} could use some work` : 'No weak bars'}
      caption={loop ? `Loop that part at ${formatPercent(loop.rate)} speed.` : 'Every bar you played was solid.'}
      action={
        loop && (
          <Button label="Practise weakest bars" icon="repeat" variant="secondary" onPress={() => onPractise(loop)} />
        )
      }
    >
      <StaticCanvas draw={draw} label={`Accuracy across ${formatCount(barCount, 'bar')}`} style={styles.strip} />
    </ResultCard>
  );
}

const styles = StyleSheet.create({ strip: { height: 34 } });
