import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useCallback } from 'react';

import { Card } from '@/components/ui/card';
import { createStrokePaint, type Frame } from '@/components/ui/drawing';
import { Stat } from '@/components/ui/stat';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import type { Period, TrendRange } from '@/lib/progress/trends';

import { type ChartData, RANGE_FORMATS } from './chart-data';
import { PeriodLabels } from './period-labels';

const CANVAS_HEIGHT = 148;
/** Half of an axis label's height, which centres each label on its grid line. */
const PLOT_INSET = 8;
/** As fractions of the axis, from the top. */
const GRID_LINES = [1, 0.5, 0];

type ChartCardProps = {
  title: string;
  caption: string;
  /** The figure for the whole range. */
  summary: string;
  /** The plotted values, for screen readers. */
  description: string;
  range: TrendRange;
  periods: readonly Period[];
  axisMaxMs: number;
  formatValue: (valueMs: number) => string;
  drawSeries: (canvas: SkCanvas, plot: Frame, data: ChartData) => void;
};

export function ChartCard(props: ChartCardProps): ReactElement {
  const { title, caption, summary, description, range, periods, axisMaxMs, formatValue, drawSeries } = props;
  const colors = useColors();
  const rangeFormat = RANGE_FORMATS[range];
  const drawChart = useCallback(
    (canvas: SkCanvas, { width, height }: Size) => {
      const plot = { x: 0, y: PLOT_INSET, width, height: height - 2 * PLOT_INSET };
      const gridPaint = createStrokePaint(colors.border, 1);
      for (const fraction of GRID_LINES) {
        const y = plot.y + (1 - fraction) * plot.height;
        canvas.drawLine(0, y, width, y, gridPaint);
      }
      drawSeries(canvas, plot, { periods, axisMaxMs, colors });
    },
    [drawSeries, periods, axisMaxMs, colors],
  );
  return (
    <Card flexGrow={1} justifyContent="space-between" gap={SPACING.md}>
      <XStack gap={SPACING.md}>
        <YStack flex={1}>
          <Text role="heading" variant="card">
            {title}
          </Text>
          <Text variant="caption" isMuted>
            {caption}
          </Text>
        </YStack>
        <Stat value={summary} label={rangeFormat.title} align="right" isCompact />
      </XStack>
      <XStack gap={SPACING.sm}>
        <YStack flex={1}>
          <StaticCanvas
            draw={drawChart}
            label={`${title}. ${description || caption}`}
            style={{ height: CANVAS_HEIGHT }}
          />
          <PeriodLabels periods={periods} datePattern={rangeFormat.axisPattern} interval={rangeFormat.labelInterval} />
        </YStack>
        <YStack aria-hidden height={CANVAS_HEIGHT} justifyContent="space-between">
          {GRID_LINES.map((fraction) => (
            <Text key={fraction} variant="label" weight="medium" isMuted isNumeric align="right">
              {fraction === 0 ? '0' : formatValue(fraction * axisMaxMs)}
            </Text>
          ))}
        </YStack>
      </XStack>
    </Card>
  );
}
