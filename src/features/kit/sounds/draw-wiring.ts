import type { SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint, drawRoundedRect, type Frame } from '@/components/ui/drawing';
import { applyOpacity, type HexColor, type ThemeColors } from '@/constants/colors';

/** The diagram is drawn in this box, then scaled to its view. */
export const WIRING_SIZE = { width: 640, height: 170 };

export const WIRING_DEVICES = [
  { label: 'This device', centerX: 85 },
  { label: 'Drum module', centerX: 375 },
  { label: 'Headphones', centerX: 585 },
];

/** MIDI, the app's audio and the headphone mix, each in the direction of its signal. */
export const WIRING_CABLES = [
  { startX: 296, endX: 170, y: 54 },
  { startX: 168, endX: 294, y: 116 },
  { startX: 454, endX: 538, y: 104 },
];

export function getCableColor(cableIndex: number, colors: ThemeColors): HexColor {
  return [colors.lanes.tom2, colors.lanes.kick, colors.perfect][cableIndex];
}

function drawEnclosure(canvas: SkCanvas, frame: Frame, colors: ThemeColors): void {
  drawRoundedRect(canvas, frame, 16, createFillPaint(colors.surfaceRaised));
  drawRoundedRect(canvas, frame, 16, createStrokePaint(colors.labelMuted, 2.5));
}

function drawTablet(canvas: SkCanvas, colors: ThemeColors): void {
  drawEnclosure(canvas, { x: 4, y: 26, width: 162, height: 118 }, colors);
  drawRoundedRect(canvas, { x: 13, y: 35, width: 144, height: 100 }, 9, createFillPaint(colors.background));
  const lanePaint = createStrokePaint(applyOpacity(colors.labelMuted, 0.3), 1.5);
  (['hihat', 'snare', 'kick', 'tom2'] as const).forEach((lane, index) => {
    const x = 37 + index * 32;
    canvas.drawLine(x, 44, x, 126, lanePaint);
    for (const y of [52, 88]) {
      const noteFrame = { x: x - 11, y: y + (index % 2) * 18, width: 22, height: 8 };
      drawRoundedRect(canvas, noteFrame, 4, createFillPaint(colors.lanes[lane]));
    }
  });
  canvas.drawLine(22, 122, 148, 122, createStrokePaint(colors.label, 2));
}

function drawModule(canvas: SkCanvas, colors: ThemeColors): void {
  drawEnclosure(canvas, { x: 298, y: 14, width: 154, height: 142 }, colors);
  drawRoundedRect(canvas, { x: 316, y: 30, width: 118, height: 44 }, 8, createFillPaint(colors.background));
  const meterPaint = createStrokePaint(colors.primary, 6);
  [8, 18, 12, 24, 15, 20, 6, 13].forEach((level, index) => {
    canvas.drawLine(330 + index * 13, 64, 330 + index * 13, 64 - level, meterPaint);
  });
  const outlinePaint = createStrokePaint(colors.labelMuted, 2.5);
  for (const [x, radius] of [
    [329, 11],
    [375, 21],
    [421, 11],
  ]) {
    canvas.drawCircle(x, 106, radius, createFillPaint(colors.surface));
    canvas.drawCircle(x, 106, radius, outlinePaint);
    canvas.drawLine(x, 106, x + radius / 2, 106 - radius / 2, createStrokePaint(colors.label, 2.5));
  }
  const buttonPaint = createStrokePaint(applyOpacity(colors.labelMuted, 0.5), 7);
  for (const x of [322, 352, 382, 412]) canvas.drawLine(x, 141, x + 16, 141, buttonPaint);
}

function drawHeadphones(canvas: SkCanvas, colors: ThemeColors): void {
  canvas.drawArc({ x: 549, y: 42, width: 72, height: 92 }, 180, 180, false, createStrokePaint(colors.labelMuted, 7));
  for (const x of [542, 604]) drawEnclosure(canvas, { x, y: 82, width: 24, height: 46 }, colors);
}

export function drawWiring(canvas: SkCanvas, width: number, colors: ThemeColors): void {
  canvas.scale(width / WIRING_SIZE.width, width / WIRING_SIZE.width);
  WIRING_CABLES.forEach(({ startX, endX, y }, index) => {
    const paint = createStrokePaint(getCableColor(index, colors), 4);
    const arrowX = endX - 10 * Math.sign(endX - startX);
    canvas.drawLine(startX, y, endX, y, paint);
    canvas.drawLine(arrowX, y - 8, endX, y, paint);
    canvas.drawLine(arrowX, y + 8, endX, y, paint);
  });
  drawTablet(canvas, colors);
  drawModule(canvas, colors);
  drawHeadphones(canvas, colors);
}
