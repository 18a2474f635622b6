import type { SkCanvas } from '@shopify/react-native-skia';

import { parseSvgPath } from '@/components/progress/svg-paths';
import { createFillPaint, createLinearGradientPaint, type Frame } from '@/components/ui/drawing';
import { applyOpacity } from '@/constants/colors';
import { hasReliableSpread, type Period } from '@/lib/progress/trends';

import type { ChartData } from './chart-data';
import { drawLine } from './draw-line';

const AXIS_STEP_MS = 10;

export function getSpreadAxisMaxMs(periods: readonly Period[]): number {
  const spreadsMs = periods.filter(hasReliableSpread).map(({ spreadMs }) => spreadMs);
  return Math.ceil(Math.max(2 * AXIS_STEP_MS, ...spreadsMs) / AXIS_STEP_MS) * AXIS_STEP_MS;
}

export function drawSpreadLine(canvas: SkCanvas, plot: Frame, { periods, axisMaxMs, colors }: ChartData): void {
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
