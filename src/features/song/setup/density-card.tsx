import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack } from '@tamagui/stacks';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { createLinearGradientPaint, drawRoundedRect } from '@/components/ui/drawing';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity, type HexColor } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { formatCount } from '@/lib/format-text';
import type { PlayableChart } from '@/player/recording/use-playable-chart';

import { getNoteDensities } from './get-note-densities';

const MIN_COLUMN_PITCH = 8;
const MIN_COLUMN_HEIGHT = 2;
const COLUMN_GAP = 3;

function drawDensities(canvas: SkCanvas, { width, height }: Size, densities: readonly number[], color: HexColor): void {
  const paint = createLinearGradientPaint(
    { x: 0, y: 0 },
    { x: 0, y: height },
    { colors: [color, applyOpacity(color, 0.3)] },
  );
  const pitch = (width + COLUMN_GAP) / densities.length;
  densities.forEach((density, index) => {
    const y = (1 - density) * (height - MIN_COLUMN_HEIGHT);
    drawRoundedRect(canvas, { x: index * pitch, y, width: pitch - COLUMN_GAP, height: height - y }, 3, paint);
  });
}

/** Plots the note density of the chosen difficulty from the first bar to the last. */
export function DensityCard({ chart: { score, part } }: { chart: PlayableChart }): ReactElement {
  const { primary } = useColors();
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) =>
      drawDensities(
        canvas,
        size,
        getNoteDensities(score.bars, part.notes, Math.ceil(size.width / MIN_COLUMN_PITCH)),
        primary,
      ),
    [score, part, primary],
  );
  return (
    <Card gap={SPACING.sm} paddingVertical={SPACING.md} borderRadius={RADIUS.lg}>
      <XStack alignItems="baseline" justifyContent="space-between" flexWrap="wrap" columnGap={SPACING.md}>
        <Text weight="semibold">Where it gets busy</Text>
        <Text variant="caption" isMuted>
          {`${formatCount(part.notes.length, 'note')} in ${formatCount(score.bars.length, 'bar')}`}
        </Text>
      </XStack>
      <StaticCanvas draw={draw} label="Notes per second through the song" style={styles.plot} />
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { height: 40 } });
