import type { SkCanvas } from '@shopify/react-native-skia';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createFillPaint, drawRoundedRect, type Frame } from '@/components/ui/drawing';
import { applyOpacity } from '@/constants/colors';
import type { Period } from '@/lib/progress/trends';

import type { ChartData } from './chart-data';

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_WIDTH = 44;
const MAX_BAR_RADIUS = 8;

/** Returns a maximum at which both the top and the middle of the axis are round numbers. */
export function getPracticeAxisMaxMs(periods: readonly Period[]): number {
  const longestMs = Math.max(1, ...periods.map(({ practiceMs }) => practiceMs));
  const stepMs = longestMs > 90 * millisecondsInMinute ? 2 * millisecondsInHour : 10 * millisecondsInMinute;
  return Math.ceil(longestMs / stepMs) * stepMs;
}

export function drawPracticeBars(canvas: SkCanvas, plot: Frame, { periods, axisMaxMs, colors }: ChartData): void {
  const currentPaint = createFillPaint(colors.primary);
  const pastPaint = createFillPaint(applyOpacity(colors.primary, 0.45));
  const emptyPaint = createFillPaint(colors.surfaceRaised);
  const columnWidth = plot.width / periods.length;
  const width = Math.min(MAX_BAR_WIDTH, columnWidth * 0.76);
  periods.forEach(({ practiceMs, isCurrent }, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, (plot.height * practiceMs) / axisMaxMs);
    const bar = {
      x: plot.x + (index + 0.5) * columnWidth - width / 2,
      y: plot.y + plot.height - height,
      width,
      height,
    };
    const practicePaint = isCurrent ? currentPaint : pastPaint;
    drawRoundedRect(canvas, bar, Math.min(MAX_BAR_RADIUS, width / 3), practiceMs > 0 ? practicePaint : emptyPaint);
  });
}
