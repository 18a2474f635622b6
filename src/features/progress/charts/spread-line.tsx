import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { parseSvgPath } from '@/components/progress/svg-paths';
import { createFillPaint, createLinearGradientPaint, type Frame } from '@/components/ui/drawing';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { hasReliableSpread, type Period } from '@/lib/progress/trends';

import { drawLine } from './draw-line';

const AXIS_STEP_MS = 10;
/** The canvas extends this far above and below the plot, so that a point at either end of the axis is whole. */
const OVERFLOW = 8;

export function getSpreadAxisMaxMs(periods: readonly Period[]): number {
  const spreadsMs = periods.filter(hasReliableSpread).map(({ spreadMs }) => spreadMs);
  return Math.ceil(Math.max(2 * AXIS_STEP_MS, ...spreadsMs) / AXIS_STEP_MS) * AXIS_STEP_MS;
}

function drawSpreadLine(canvas: SkCanvas, plot: Frame, periods: readonly Period[], colors: ThemeColors): void {
  const axisMaxMs = getSpreadAxisMaxMs(periods);
  const baselineY = plot.y + plot.height;
  const points = periods.flatMap((period, index) => {
    const x = plot.x + ((index + 0.5) * plot.width) / periods.length;
    return hasReliableSpread(period) ? [{ x, y: baselineY - (plot.height * period.spreadMs) / axisMaxMs }] : [];
  });
  const lastPoint = points.at(-1);
  if (!lastPoint) return;

  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaColors = [applyOpacity(colors.perfect, 0.3), applyOpacity(colors.perfect, 0)];
  const areaPaint = createLinearGradientPaint({ x: 0, y: plot.y }, { x: 0, y: baselineY }, { colors: areaColors });
  canvas.drawPath(parseSvgPath(`${linePath}V${baselineY}H${points[0].x}Z`), areaPaint);
  drawLine(canvas, points, colors.perfect);
  canvas.drawCircle(lastPoint.x, lastPoint.y, 4.5, createFillPaint(colors.perfect));
  canvas.drawCircle(lastPoint.x, lastPoint.y, 2, createFillPaint(colors.surface));
}

/** Fills its parent with a line through each period that has a reliable spread. */
export function SpreadLine({ periods }: { periods: readonly Period[] }): ReactElement {
  const colors = useColors();
  const drawLineChart = useCallback(
    (canvas: SkCanvas, { width, height }: Size) =>
      drawSpreadLine(canvas, { x: 0, y: OVERFLOW, width, height: height - 2 * OVERFLOW }, periods, colors),
    [periods, colors],
  );
  return <StaticCanvas draw={drawLineChart} style={styles.canvas} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERFLOW, right: 0, bottom: -OVERFLOW, left: 0 },
});
