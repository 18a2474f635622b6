import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack, YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useMemo } from 'react';

import { Card } from '@/components/ui/card';
import { createFillPaint, createStrokePaint, drawRoundedRect } from '@/components/ui/drawing';
import { SectionTitle } from '@/components/ui/section-title';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { clamp } from '@/lib/math';
import { formatBias } from '@/lib/practice/timing-text';
import type { DayKey } from '@/lib/progress/calendar-days';
import { getTimingTrends, type LaneTiming, type LaneTrend } from '@/lib/progress/lane-timing';
import { LANE_LABELS } from '@/lib/score/lanes';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { useTodayKey } from '@/stores/progress/today-store';

import { drawLine } from './draw-line';

/** The error at the top edge of a chart. All drums share it, so that their charts compare. */
const AXIS_MAX_MS = 60;
const CHART_HEIGHT = 72;
const MAX_BAND_WIDTH = 16;

/** Draws each week's bias as a point, late upwards, on a band of one spread to each side. */
function drawTrend(
  canvas: SkCanvas,
  { width, height }: Size,
  { lane, weeks }: LaneTrend,
  weekCount: number,
  colors: ThemeColors,
): void {
  const pitch = width / weekCount;
  const bandWidth = Math.min(MAX_BAND_WIDTH, 0.7 * pitch);
  const getY = (errorMs: number): number => (height / 2) * (1 - clamp(errorMs / AXIS_MAX_MS, -1, 1));
  const bandPaint = createFillPaint(applyOpacity(colors.lanes[lane], 0.22));
  canvas.drawLine(0, getY(0), width, getY(0), createStrokePaint(applyOpacity(colors.label, 0.3), 1));
  const points = weeks.map(({ weekIndex, biasMs, spreadMs }) => {
    const x = (weekIndex + 0.5) * pitch;
    const top = getY(biasMs + spreadMs);
    drawRoundedRect(
      canvas,
      { x: x - bandWidth / 2, y: top, width: bandWidth, height: getY(biasMs - spreadMs) - top },
      bandWidth / 2,
      bandPaint,
    );
    return { x, y: getY(biasMs) };
  });
  drawLine(canvas, points, colors.lanes[lane]);
}

function formatTiming({ biasMs, spreadMs }: LaneTiming): string {
  return `${formatBias(biasMs)} ±${Math.round(spreadMs)}`;
}

function formatWeek(weekKey: DayKey): string {
  return format(parseISO(weekKey), 'd MMM');
}

function LaneCard({ trend, weekKeys }: { trend: LaneTrend; weekKeys: readonly DayKey[] }): ReactElement {
  const colors = useColors();
  const { lane, weeks } = trend;
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) => drawTrend(canvas, size, trend, weekKeys.length, colors),
    [trend, weekKeys, colors],
  );
  const description = weeks
    .map((week) => `Week of ${formatWeek(weekKeys[week.weekIndex])}: ${formatTiming(week)}`)
    .join(', ');
  return (
    <Card flex={1} flexBasis={0} gap={SPACING.sm}>
      <XStack justifyContent="space-between" gap={SPACING.sm}>
        <Text variant="card" color={colors.lanes[lane]}>
          {LANE_LABELS[lane]}
        </Text>
        <YStack flexShrink={1} alignItems="flex-end">
          <Text weight="bold" isNumeric>
            {formatTiming(weeks[weeks.length - 1])}
          </Text>
          <Text variant="label" weight="medium" isMuted isNumeric>
            {weeks.length > 1 ? `Was ${formatTiming(weeks[0])}` : 'Your first week'}
          </Text>
        </YStack>
      </XStack>
      <StaticCanvas
        draw={draw}
        label={`${LANE_LABELS[lane]} timing. ${description}`}
        style={{ height: CHART_HEIGHT }}
      />
      <XStack aria-hidden justifyContent={weekKeys.length > 1 ? 'space-between' : 'center'}>
        {[...(weekKeys.length > 1 ? [formatWeek(weekKeys[0])] : []), 'This week'].map((label) => (
          <Text key={label} variant="label" weight="medium" isMuted>
            {label}
          </Text>
        ))}
      </XStack>
    </Card>
  );
}

/** Renders nothing until a drum has a week with enough hits. */
export function LaneTimingSection(): ReactElement | null {
  const { isWide } = useWindowLayout();
  const timingWeeks = useHistoryStore((history) => history.timingWeeks);
  const todayKey = useTodayKey();
  const { weekKeys, lanes } = useMemo(() => getTimingTrends(timingWeeks, todayKey), [timingWeeks, todayKey]);
  if (lanes.length === 0) return null;
  const wideColumnCount = lanes.length === 4 ? 2 : 3;
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Timing by drum" subtitle="Week by week. Above the line is late, below is early." />
      {splitIntoChunks(lanes, isWide ? wideColumnCount : 1).map((row) => (
        <XStack key={row[0].lane} gap={SPACING.lg}>
          {row.map((trend) => (
            <LaneCard key={trend.lane} trend={trend} weekKeys={weekKeys} />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
