import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { createFillPaint, drawRoundedRect } from '@/components/ui/drawing';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import type { HitGrade } from '@/lib/engine/grades';
import { getAccuracy, type RunResult } from '@/lib/engine/run-result';
import { formatPercent } from '@/lib/format-text';
import { findPracticeLoop, getPlayedBars, type PracticeLoop, STRONG_BAR_ACCURACY } from '@/lib/practice/weak-bars';
import type { Bar, BarRange } from '@/lib/score/score';
import { formatBarLabel, formatBarRange, getBarLabel } from '@/lib/score/written-bars';

import { ResultCard } from './result-card';

const FAIR_BAR_ACCURACY = 0.6;
const MIN_COLUMN_HEIGHT = 5;
const MARKER_HEIGHT = 3;
/** Up to this many bars each get a label. A longer run labels its first, middle and last bar. */
const MAX_LABELLED_BAR_COUNT = 12;

export type WeakBarsOptions = {
  /** The bars of the whole piece. */
  bars: readonly Bar[];
  /** The playback rate at the end of the run. */
  finalRate: number;
  onPractise: (loop: PracticeLoop) => void;
};

type Strip = { barCounts: RunResult['barCounts']; playedBars: BarRange; markedRange?: BarRange };

function getBarGrade(accuracy: number): HitGrade {
  if (accuracy >= STRONG_BAR_ACCURACY) return 'perfect';
  return accuracy >= FAIR_BAR_ACCURACY ? 'good' : 'miss';
}

/** Draws one column per judged bar, as tall as its accuracy, and underlines `markedRange`. */
function drawStrip(
  canvas: SkCanvas,
  size: Size,
  { barCounts, playedBars, markedRange }: Strip,
  colors: ThemeColors,
): void {
  const pitch = size.width / (playedBars.endBar - playedBars.startBar);
  const getX = (barIndex: number): number => (barIndex - playedBars.startBar) * pitch;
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
    const span = { x: getX(markedRange.startBar), width: (markedRange.endBar - markedRange.startBar) * pitch - gap };
    drawRoundedRect(canvas, { ...span, y: 0, height: baseY }, 3, createFillPaint(applyOpacity(colors.miss, 0.2)));
    drawRoundedRect(canvas, { ...baseline, ...span }, 2, createFillPaint(colors.label));
  }
  for (const [barIndex, counts] of barCounts) {
    const accuracy = getAccuracy(counts);
    const height = MIN_COLUMN_HEIGHT + accuracy * (baseY - MIN_COLUMN_HEIGHT);
    const column = { x: getX(barIndex), y: baseY - height, width: pitch - gap, height };
    drawRoundedRect(canvas, column, 3, paints[getBarGrade(accuracy)]);
  }
}

export function WeakBarsCard(props: WeakBarsOptions & { result: RunResult }): ReactElement {
  const { result, bars, finalRate, onPractise } = props;
  const playedBars = useMemo(() => getPlayedBars(result.barCounts.keys()), [result]);
  const colors = useColors();
  const loop = useMemo(() => findPracticeLoop(result.barCounts, finalRate), [result, finalRate]);
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) =>
      drawStrip(canvas, size, { barCounts: result.barCounts, playedBars, markedRange: loop?.range }, colors),
    [result, playedBars, loop, colors],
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
      <YStack gap={2}>
        <StaticCanvas
          draw={draw}
          label={`Accuracy in ${formatBarRange(bars, playedBars).toLowerCase()}`}
          style={styles.strip}
        />
        <BarAxis bars={bars} playedBars={playedBars} />
      </YStack>
    </ResultCard>
  );
}

function BarAxis({
  bars,
  playedBars: { startBar, endBar },
}: {
  bars: readonly Bar[];
  playedBars: BarRange;
}): ReactElement {
  const labelsEveryBar = endBar - startBar <= MAX_LABELLED_BAR_COUNT;
  const barIndices = labelsEveryBar
    ? Array.from({ length: endBar - startBar }, (_, offset) => startBar + offset)
    : [startBar, Math.floor((startBar + endBar) / 2), endBar - 1];
  return (
    <XStack aria-hidden justifyContent="space-between">
      {barIndices.map((barIndex) => (
        <Text
          key={barIndex}
          variant="label"
          weight="medium"
          isMuted
          isNumeric
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={labelsEveryBar && styles.barLabel}
        >
          {labelsEveryBar ? getBarLabel(bars, barIndex).number : `Bar ${formatBarLabel(getBarLabel(bars, barIndex))}`}
        </Text>
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({ strip: { height: 34 }, barLabel: { flex: 1 } });
