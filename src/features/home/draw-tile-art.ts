import type { SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint, drawRoundedRect } from '@/components/ui/drawing';
import type { Size } from '@/hooks/use-measured-size';

/** Every illustration is drawn in this box, then scaled to the tile. */
const ART_SIZE = { width: 170, height: 130 };
const WHITE = '#FFFFFF';
const FAINT_WHITE = '#FFFFFF66';
const FILL_WHITE = '#FFFFFF40';

function drawLessonPath(canvas: SkCanvas): void {
  for (let step = 1; step < 12; step++)
    canvas.drawCircle(26 + step * 10, 104 - step * 6.3, 1.8, createFillPaint(FAINT_WHITE));
  const checkPaint = createStrokePaint('#1B63D6', 3.5);
  for (const [x, y] of [
    [26, 104],
    [85, 67],
  ]) {
    canvas.drawCircle(x, y, 17, createFillPaint(WHITE));
    canvas.drawLine(x - 7, y, x - 2, y + 5, checkPaint);
    canvas.drawLine(x - 2, y + 5, x + 7, y - 5, checkPaint);
  }
  canvas.drawCircle(143, 30, 19, createFillPaint('#5FA8F8'));
  canvas.drawCircle(143, 30, 19, createStrokePaint(WHITE, 2.5));
  canvas.drawCircle(143, 30, 7, createFillPaint(WHITE));
}

function drawPracticePad(canvas: SkCanvas): void {
  const head = { x: 23, y: 70, width: 124, height: 46 };
  canvas.drawOval(head, createFillPaint(FILL_WHITE));
  canvas.drawOval(head, createStrokePaint(WHITE, 2.5));
  for (const [buttX, buttY, tipX, tipY] of [
    [14, 24, 73, 88],
    [158, 18, 102, 68],
  ]) {
    canvas.drawLine(buttX, buttY, (buttX + 2 * tipX) / 3, (buttY + 2 * tipY) / 3, createStrokePaint(WHITE, 6.5));
    canvas.drawLine(buttX, buttY, tipX, tipY, createStrokePaint(WHITE, 4));
    canvas.drawCircle(tipX, tipY, 3.6, createFillPaint(WHITE));
  }
}

function drawStaff(canvas: SkCanvas): void {
  for (let line = 0; line < 5; line++)
    canvas.drawLine(6, 56 + line * 14, 164, 56 + line * 14, createStrokePaint(FAINT_WHITE, 1.2));
  const stemPaint = createStrokePaint(WHITE, 2);
  [104, 44, 76, 44].forEach((stemEndY, index) => {
    const x = 36 + index * 36;
    canvas.drawLine(x, 16, x, stemEndY, stemPaint);
    canvas.drawLine(x - 11, 44, x, 54, stemPaint);
    canvas.drawLine(x - 11, 54, x, 44, stemPaint);
    if (index % 2 === 0) canvas.drawOval({ x: x - 17, y: stemEndY - 6, width: 18, height: 14 }, createFillPaint(WHITE));
  });
  canvas.drawRect({ x: 35, y: 14, width: 110, height: 6 }, createFillPaint(WHITE));
}

function drawHighwayArt(canvas: SkCanvas): void {
  for (let line = -2; line <= 2; line++)
    canvas.drawLine(85 + line * 16, 8, 85 + line * 38, 120, createStrokePaint(FAINT_WHITE, 1.2));
  canvas.drawLine(13, 105, 157, 105, createStrokePaint(WHITE, 3));
  drawRoundedRect(canvas, { x: 87, y: 23, width: 17, height: 7 }, 4, createFillPaint('#FFFFFFA0'));
  drawRoundedRect(canvas, { x: 39, y: 45, width: 21, height: 8 }, 4, createFillPaint('#FFFFFFC0'));
  drawRoundedRect(canvas, { x: 116, y: 66, width: 24, height: 11 }, 6, createFillPaint('#FFFFFFE0'));
  drawRoundedRect(canvas, { x: 52, y: 98, width: 30, height: 14 }, 7, createFillPaint(WHITE));
}

function drawKitArt(canvas: SkCanvas): void {
  for (const [x, y, radius] of [
    [33, 38, 24],
    [84, 48, 18],
    [136, 36, 26],
    [119, 96, 27],
    [49, 95, 25],
  ]) {
    canvas.drawCircle(x, y, radius, createFillPaint(FILL_WHITE));
    canvas.drawCircle(x, y, radius, createStrokePaint(WHITE, 2.5));
  }
  for (const [x, y, radius] of [
    [33, 38, 4.5],
    [136, 36, 4.5],
    [49, 95, 25],
  ])
    canvas.drawCircle(x, y, radius, createFillPaint(WHITE));
}

function drawSliders(canvas: SkCanvas): void {
  [58, 116, 82].forEach((thumbX, index) => {
    const y = 32 + index * 33;
    canvas.drawLine(22, y, 150, y, createStrokePaint(FAINT_WHITE, 5));
    canvas.drawLine(22, y, thumbX, y, createStrokePaint(WHITE, 5));
    canvas.drawCircle(thumbX, y, 10.5, createFillPaint(WHITE));
  });
}

function fitToTile(drawArt: (canvas: SkCanvas) => void): (canvas: SkCanvas, size: Size) => void {
  return (canvas, { width, height }) => {
    const scale = Math.min(width / ART_SIZE.width, height / ART_SIZE.height);
    canvas.translate(width - ART_SIZE.width * scale, (height - ART_SIZE.height * scale) / 2);
    canvas.scale(scale, scale);
    drawArt(canvas);
  };
}

export const TILE_ART = {
  lessons: fitToTile(drawLessonPath),
  rudiments: fitToTile(drawPracticePad),
  sheet: fitToTile(drawStaff),
  game: fitToTile(drawHighwayArt),
  jam: fitToTile(drawKitArt),
  settings: fitToTile(drawSliders),
};
