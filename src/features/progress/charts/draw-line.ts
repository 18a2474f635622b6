import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { parseSvgPath } from '@/components/progress/svg-paths';
import { createFillPaint, createStrokePaint } from '@/components/ui/drawing';

export const POINT_RADIUS = 3;

/** Draws `points`, which must not be empty, and the line through them. */
export function drawLine(canvas: SkCanvas, points: readonly SkPoint[], color: string): void {
  canvas.drawPath(parseSvgPath(`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`), createStrokePaint(color, 2.5));
  const pointPaint = createFillPaint(color);
  for (const { x, y } of points) canvas.drawCircle(x, y, POINT_RADIUS, pointPaint);
}
