import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { createFillPaint, createStrokePaint, drawRoundedRect } from '@/components/ui/drawing';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity, type HexColor, type ThemeColors } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { GOOD_WINDOW_MS, PERFECT_WINDOW_MS } from '@/lib/engine/grades';
import { clamp } from '@/lib/math';
import type { TimingGroup, TimingGroupId } from '@/lib/practice/timing-analysis';
import { formatBias, TIMING_GROUP_LABELS } from '@/lib/practice/timing-text';

const DOT_RADIUS = 3;
/** Per point of plot width. A larger group is sampled evenly, because more dots would merge into one shape. */
const MAX_DOT_DENSITY = 0.2;
/** Its multiples modulo 1 distribute the dots evenly over the height of a row. */
const GOLDEN_RATIO = 1.618034;

function getGroupColor(id: TimingGroupId, colors: ThemeColors): HexColor {
  if (id === 'L') return colors.lanes.kick;
  return id === 'R' ? colors.lanes.tom2 : colors.lanes[id];
}

function drawPlot(
  canvas: SkCanvas,
  { width, height }: Size,
  groups: readonly TimingGroup[],
  colors: ThemeColors,
): void {
  const getX = (errorMs: number): number =>
    width / 2 + clamp(errorMs / GOOD_WINDOW_MS, -1, 1) * (width / 2 - DOT_RADIUS);
  const bandX = getX(-PERFECT_WINDOW_MS);
  const bandPaint = createFillPaint(applyOpacity(colors.perfect, 0.12));
  drawRoundedRect(canvas, { x: bandX, y: 0, width: width - 2 * bandX, height }, 6, bandPaint);
  canvas.drawLine(width / 2, 0, width / 2, height, createStrokePaint(applyOpacity(colors.labelMuted, 0.6), 1));

  const rowHeight = height / groups.length;
  groups.forEach(({ id, errorsMs, biasMs, spreadMs }, rowIndex) => {
    const color = getGroupColor(id, colors);
    const y = (rowIndex + 0.5) * rowHeight;
    const halfHeight = 0.36 * rowHeight;
    canvas.drawLine(0, y, width, y, createStrokePaint(applyOpacity(colors.labelMuted, 0.16), 1));
    const spreadX = getX(biasMs - spreadMs);
    const spreadFrame = {
      x: spreadX,
      y: y - halfHeight,
      width: getX(biasMs + spreadMs) - spreadX,
      height: 2 * halfHeight,
    };
    drawRoundedRect(canvas, spreadFrame, halfHeight, createFillPaint(applyOpacity(color, 0.18)));
    const dotPaint = createFillPaint(applyOpacity(color, 0.7));
    const stride = Math.ceil(errorsMs.length / (MAX_DOT_DENSITY * width));
    for (let dotIndex = 0; dotIndex * stride < errorsMs.length; dotIndex++) {
      const offsetY = (2 * ((0.5 + dotIndex * GOLDEN_RATIO) % 1) - 1) * (halfHeight - DOT_RADIUS);
      canvas.drawCircle(getX(errorsMs[dotIndex * stride]), y + offsetY, DOT_RADIUS, dotPaint);
    }
    canvas.drawLine(getX(biasMs), y - halfHeight, getX(biasMs), y + halfHeight, createStrokePaint(colors.label, 2.5));
  });
}

function describeGroup({ id, biasMs, spreadMs }: TimingGroup): string {
  return `${TIMING_GROUP_LABELS[id]} ${formatBias(biasMs)}, spread ${Math.round(spreadMs)} ms`;
}

/** Formats bias and spread: "+31 ±9". */
function formatFigures({ biasMs, spreadMs }: TimingGroup): string {
  const roundedMs = Math.round(biasMs);
  const sign = roundedMs > 0 ? '+' : '−';
  return `${roundedMs === 0 ? '' : sign}${Math.abs(roundedMs)} ±${Math.round(spreadMs)}`;
}

/** One row per group: a dot for each hit, a mark at the bias and a band of one spread to each side. */
export function TimingPlot({ groups }: { groups: readonly TimingGroup[] }): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const height = groups.length * clamp((isShort ? 100 : 150) / groups.length, 18, 32);
  const draw = useCallback((canvas: SkCanvas, size: Size) => drawPlot(canvas, size, groups, colors), [groups, colors]);
  return (
    <XStack gap={SPACING.sm}>
      <YStack aria-hidden height={height} justifyContent="space-around">
        {groups.map(({ id }) => (
          <Text key={id} variant="label" maxFontSizeMultiplier={1.1} color={getGroupColor(id, colors)}>
            {TIMING_GROUP_LABELS[id]}
          </Text>
        ))}
      </YStack>
      <YStack flex={1} gap={SPACING.xs}>
        <StaticCanvas draw={draw} label={`Timing: ${groups.map(describeGroup).join('. ')}`} style={{ height }} />
        <XStack aria-hidden>
          <Text variant="label" weight="medium" isMuted allowFontScaling={false} style={styles.axisEnd}>
            Early
          </Text>
          <Text variant="label" weight="medium" isMuted allowFontScaling={false}>
            On time
          </Text>
          <Text variant="label" weight="medium" isMuted allowFontScaling={false} align="right" style={styles.axisEnd}>
            Late
          </Text>
        </XStack>
      </YStack>
      <YStack aria-hidden height={height} justifyContent="space-around">
        {groups.map((group) => (
          <Text key={group.id} variant="label" maxFontSizeMultiplier={1.1} isMuted isNumeric align="right">
            {formatFigures(group)} ms
          </Text>
        ))}
      </YStack>
    </XStack>
  );
}

const styles = StyleSheet.create({ axisEnd: { flex: 1 } });
