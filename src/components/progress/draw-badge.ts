import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint, createLinearGradientPaint, createStrokePaint } from '@/components/ui/drawing';
import { applyOpacity, GRADIENTS, type ThemeColors } from '@/constants/colors';
import type { AchievementCategory } from '@/lib/progress/achievement-definitions';

import { type BadgeDesign, type BadgeMetal, EMBLEM_SIZE } from './badge-designs';
import { createEllipsePath, createPolygonPath, parseSvgPath } from './svg-paths';

/** Badges are drawn in a square of this size. */
export const BADGE_SIZE = 100;

const CENTER = BADGE_SIZE / 2;
const BEVEL_SCALE = 0.9;
const FACE_SCALE = 0.83;
const EMBLEM_SCALE = 0.94;
const RAY_COUNT = 12;
/** A wedge from the centre to the top edge. */
const RAY_PATH = 'M50 50L43.5 0H56.5Z';
const GLOSS_PATH = 'M0 0H100V26Q45 30 0 58Z';

const OUTLINES: Record<AchievementCategory, string> = {
  lessons: createPolygonPath(CENTER, CENTER, 84, [49.5, 48.9, 47.2, 45, 47.2, 48.9]),
  rudiments: 'M45 2Q50 -1 55 2L89 22Q94 25 94 31V69Q94 75 89 78L55 98Q50 101 45 98L11 78Q6 75 6 69V31Q6 25 11 22Z',
  sheet: 'M50 1Q68 10 88 11Q93 11 93 16V48C93 74 74 91 50 99C26 91 7 74 7 48V16Q7 11 12 11Q32 10 50 1Z',
  songs: createPolygonPath(CENTER, CENTER, 16, [50, 42.5]),
  daily: createEllipsePath(CENTER, CENTER, 48),
};

/** Highlight, body and shadow. */
const METAL_COLORS: Record<BadgeMetal, readonly string[]> = {
  bronze: ['#FBD3AE', '#CE8449', '#7C4219'],
  silver: ['#FFFFFF', '#BCC8D6', '#6B7A8C'],
  gold: ['#FFF3B8', '#FFC53D', '#AD6F00'],
};

function drawScaled(canvas: SkCanvas, scale: number, draw: () => void): void {
  canvas.save();
  canvas.translate(CENTER * (1 - scale), CENTER * (1 - scale));
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

function drawEmblem(canvas: SkCanvas, { fill, stroke }: BadgeDesign, color: string, offsetY = 0): void {
  drawScaled(canvas, EMBLEM_SCALE, () => {
    canvas.translate(CENTER - EMBLEM_SIZE / 2, CENTER - EMBLEM_SIZE / 2 + offsetY);
    if (fill) canvas.drawPath(parseSvgPath(fill), createFillPaint(color));
    if (stroke) canvas.drawPath(parseSvgPath(stroke), createStrokePaint(color, 3.4));
  });
}

function drawHighlights(canvas: SkCanvas): void {
  const paint = createFillPaint('#FFFFFF14');
  const ray = parseSvgPath(RAY_PATH);
  canvas.drawPath(parseSvgPath(GLOSS_PATH), paint);
  for (let index = 0; index < RAY_COUNT; index++) {
    canvas.drawPath(ray, paint);
    canvas.rotate(360 / RAY_COUNT, CENTER, CENTER);
  }
}

export function drawEarnedBadge(canvas: SkCanvas, category: AchievementCategory, design: BadgeDesign): void {
  const outline = parseSvgPath(OUTLINES[category]);
  const topLeft = { x: 20, y: 0 };
  const bottomRight = { x: 80, y: BADGE_SIZE };
  const metalStops = { colors: METAL_COLORS[design.metal] };
  const faceColors = GRADIENTS[design.gradient];
  canvas.drawPath(outline, createLinearGradientPaint(topLeft, bottomRight, metalStops));
  drawScaled(canvas, BEVEL_SCALE, () =>
    canvas.drawPath(outline, createLinearGradientPaint(bottomRight, topLeft, metalStops)),
  );
  drawScaled(canvas, FACE_SCALE, () => {
    canvas.clipPath(outline, ClipOp.Intersect, true);
    canvas.drawPaint(createLinearGradientPaint(topLeft, bottomRight, { colors: faceColors }));
    drawHighlights(canvas);
  });
  drawEmblem(canvas, design, faceColors[1], 2);
  drawEmblem(canvas, design, '#FFFFFF');
}

export function drawLockedBadge(
  canvas: SkCanvas,
  category: AchievementCategory,
  design: BadgeDesign,
  colors: ThemeColors,
): void {
  const outline = parseSvgPath(OUTLINES[category]);
  canvas.drawPath(outline, createFillPaint(colors.border));
  drawScaled(canvas, BEVEL_SCALE, () => canvas.drawPath(outline, createFillPaint(colors.background)));
  drawEmblem(canvas, design, colors.labelMuted);
  // An overlay dims the emblem evenly; a translucent emblem would show where its fill and stroke overlap.
  drawScaled(canvas, BEVEL_SCALE, () =>
    canvas.drawPath(outline, createFillPaint(applyOpacity(colors.surfaceRaised, 0.45))),
  );
}
