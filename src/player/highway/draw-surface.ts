import { type SkCanvas, Skia, type SkPaint, type SkPath } from '@shopify/react-native-skia';

import { createFillPaint, createLinearGradientPaint, createStrokePaint } from '@/components/ui/drawing';
import { applyOpacity, type HexColor, type ThemeColors } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { FAR_SCALE, getLaneOffset, getPadFrame, type HighwayLayout, projectPoint } from '@/lib/highway/highway-layout';
import { clamp } from '@/lib/math';
import type { LaneId } from '@/lib/score/lanes';

import { createNotePath, getSpriteScale, VIVID_LANE_COLORS } from './note-sprites';

/** Widths in points and opacities of the strips that make up a rail and its glow. */
const RAIL_STRIPS = [
  { width: 22, opacity: 0.05 },
  { width: 15, opacity: 0.08 },
  { width: 9, opacity: 0.16 },
  { width: 4, opacity: 1 },
];

/** Returns a strip along the whole highway. `laneOffset` is its centre; `width` is in points at the strike line. */
export function createStripPath(layout: HighwayLayout, laneOffset: number, width: number): SkPath {
  const halfWidth = width / layout.laneWidth / 2;
  const corners = [
    projectPoint(layout, laneOffset - halfWidth, FAR_SCALE),
    projectPoint(layout, laneOffset + halfWidth, FAR_SCALE),
    projectPoint(layout, laneOffset + halfWidth, layout.nearScale),
    projectPoint(layout, laneOffset - halfWidth, layout.nearScale),
  ];
  return Skia.Path.Polygon(corners, true);
}

/** Spreads `opacities` evenly from the far end to the strike line, and fades out from there to the near end. */
export function createDepthPaint(layout: HighwayLayout, color: HexColor, opacities: readonly number[]): SkPaint {
  const nearY = projectPoint(layout, 0, layout.nearScale).y;
  const colors = [...opacities, 0].map((opacity) => applyOpacity(color, opacity));
  const positions = [...opacities.map((_, index) => ((index / (opacities.length - 1)) * layout.strikeY) / nearY), 1];
  return createLinearGradientPaint({ x: 0, y: 0 }, { x: 0, y: nearY }, { colors, positions });
}

export function createPadPath(layout: HighwayLayout, lane: LaneId): SkPath {
  const { x, y, width, height } = getPadFrame(layout, lane);
  const inset = clamp(0.03 * width, 1.5, 4);
  const radius = Math.min(RADIUS.md, width / 4, height / 2 - 1);
  return Skia.Path.RRect(Skia.RRectXY(Skia.XYWHRect(x + inset, y + 1, width - 2 * inset, height - 2), radius, radius));
}

function drawSurface(canvas: SkCanvas, layout: HighwayLayout, colors: ThemeColors): void {
  const { lanes, laneWidth } = layout;
  const drawStrip = (laneOffset: number, width: number, color: HexColor, opacities: number[]): void =>
    canvas.drawPath(createStripPath(layout, laneOffset, width), createDepthPaint(layout, color, opacities));
  const surfaceColor = colors.themeName === 'dark' ? '#0B1622' : colors.surface;
  drawStrip(0, lanes.length * laneWidth, surfaceColor, [0, 0.85, 0.95, 0.95, 1, 1, 1]);
  lanes.forEach((lane, index) => {
    const laneOffset = getLaneOffset(layout, lane);
    drawStrip(laneOffset, laneWidth, VIVID_LANE_COLORS[lane], [0, 0.015, 0.03, 0.05, 0.14]);
    if (index > 0) drawStrip(laneOffset - 0.5, 1.5, colors.labelMuted, [0, 0.14, 0.18, 0.24]);
  });
  for (const { width, opacity } of RAIL_STRIPS) {
    for (const side of [-1, 1]) {
      drawStrip((side * lanes.length) / 2, width, colors.primary, [0, 0.6 * opacity, 0.85 * opacity, opacity]);
    }
  }
}

function drawStrikeLine(canvas: SkCanvas, layout: HighwayLayout, colors: ThemeColors): void {
  const { lanes, strikeY } = layout;
  const [left, right] = [-1, 1].map((side) => projectPoint(layout, (side * lanes.length) / 2, 1).x);
  canvas.drawLine(left, strikeY, right, strikeY, createStrokePaint(applyOpacity(colors.primary, 0.25), 9));
  canvas.drawLine(left, strikeY, right, strikeY, createStrokePaint(colors.label, 3));
  const spriteScale = getSpriteScale(layout);
  for (const lane of lanes) {
    const target = createNotePath(lane, 1.04);
    canvas.save();
    canvas.translate(projectPoint(layout, getLaneOffset(layout, lane), 1).x, strikeY);
    canvas.scale(spriteScale.x, spriteScale.y);
    canvas.drawPath(target, createFillPaint(applyOpacity(colors.background, 0.82)));
    canvas.drawPath(target, createStrokePaint(colors.lanes[lane], 4.5));
    canvas.restore();
  }
}

function drawIdlePads(canvas: SkCanvas, layout: HighwayLayout, colors: ThemeColors): void {
  const top = { x: 0, y: layout.padY };
  const bottom = { x: 0, y: layout.padY + layout.padHeight };
  for (const lane of layout.lanes) {
    const path = createPadPath(layout, lane);
    const tints = [0.26, 0.06].map((opacity) => applyOpacity(VIVID_LANE_COLORS[lane], opacity));
    canvas.drawPath(path, createFillPaint(colors.surface));
    canvas.drawPath(path, createLinearGradientPaint(top, bottom, { colors: tints }));
    canvas.drawPath(path, createStrokePaint(applyOpacity(colors.lanes[lane], 0.8), 1.5));
  }
}

/** Draws the parts of the highway that never move. */
export function drawHighwaySurface(canvas: SkCanvas, layout: HighwayLayout, colors: ThemeColors): void {
  drawSurface(canvas, layout, colors);
  drawStrikeLine(canvas, layout, colors);
  drawIdlePads(canvas, layout, colors);
}
