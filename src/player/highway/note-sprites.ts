import { Skia, type SkPath } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearGradientPaint,
  createRadialGradientPaint,
  createStrokePaint,
} from '@/components/ui/drawing';
import { applyOpacity, createThemeColors, type HexColor, type ThemeColors } from '@/constants/colors';
import type { HighwayLayout } from '@/lib/highway/highway-layout';
import type { NoteStyle } from '@/lib/highway/highway-track';
import { clamp } from '@/lib/math';
import { CYMBAL_LANES, type LaneId } from '@/lib/score/lanes';

import type { Sprite, SpriteLayer } from './sprite';

/** Notes and light keep the vivid colours on paper too; the theme's lane colour outlines them. */
export const VIVID_LANE_COLORS = createThemeColors('dark', 'blue').lanes;

/** Sprites are drawn from above, around the origin, in a lane of this width. */
const UNIT_LANE_WIDTH = 124;
const THICKNESS = 20;
const DYNAMIC_SIZES = { ghost: 0.58, accent: 1.14 };
const GRACE_SIZE = 0.4;
const WHITE = '#FFFFFF';
const INK = '#0A1118';

/** Returns the factors from sprite units to points at the strike line. `y` is smaller, for foreshortening. */
export function getSpriteScale({ laneWidth, strikeY }: HighwayLayout): { x: number; y: number } {
  const x = laneWidth / UNIT_LANE_WIDTH;
  return { x, y: clamp(strikeY / 1400, 0.3 * x, 0.72 * x) };
}

function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`svgPath "${svgPath}" is not valid path data`);
  return path;
}

/** Returns a diamond for a cymbal and a bar for a drum, extruded downwards by `depth`. */
export function createNotePath(lane: LaneId, size: number, { x = 0, y = 0, depth = 0 } = {}): SkPath {
  if (!CYMBAL_LANES.includes(lane)) {
    const rect = Skia.XYWHRect(x - 48 * size, y - 30 * size, 96 * size, 60 * size + depth);
    return Skia.Path.RRect(Skia.RRectXY(rect, 12 * size, 24 * size));
  }
  const radius = 52 * size;
  const corners = [
    { x: x - radius, y },
    { x, y: y - radius },
    { x: x + radius, y },
    { x: x + radius, y: y + depth },
    { x, y: y + radius + depth },
    { x: x - radius, y: y + depth },
  ];
  return Skia.Path.Polygon(corners, true);
}

export function createGlowLayer(color: HexColor, radius: number, opacity: number): SpriteLayer {
  const colors = [1, 0.45, 0].map((stopOpacity) => applyOpacity(color, stopOpacity));
  const paint = createRadialGradientPaint({ x: 0, y: 0 }, radius, { colors });
  return { path: Skia.Path.Circle(0, 0, radius), paint, opacity };
}

function createSolidBody(lane: LaneId, size: number, colors: ThemeColors, { x, y } = { x: 0, y: 0 }): Sprite {
  const depth = THICKNESS * size;
  const topY = y - depth / 2;
  const color = VIVID_LANE_COLORS[lane];
  const side = createNotePath(lane, size, { x, y: topY, depth });
  const top = createNotePath(lane, size, { x, y: topY });
  const createShading = (fromY: number, toY: number, stops: string[]): SpriteLayer['paint'] =>
    createLinearGradientPaint({ x, y: topY + fromY * size }, { x, y: topY + toY * size }, { colors: stops });
  const edgeColor = colors.themeName === 'dark' ? WHITE : colors.lanes[lane];
  return [
    { path: side, paint: createShading(-90, 200, [color, INK]) },
    { path: top, paint: createShading(-90, 10, [WHITE, color]) },
    { path: top, paint: createStrokePaint(edgeColor, 2.5), opacity: colors.themeName === 'dark' ? 0.5 : 1 },
  ];
}

function createBody({ lane, articulation }: NoteStyle, size: number, colors: ThemeColors): Sprite {
  const laneColor = colors.lanes[lane];
  if (articulation === 'pedal') {
    return [{ path: parsePath('M-24 -18L0 22L24 -18Z'), paint: createStrokePaint(laneColor, 7), opacity: 0.7 }];
  }
  const glow = createGlowLayer(VIVID_LANE_COLORS[lane], 88 * size, colors.themeName === 'dark' ? 0.6 : 0.35);
  if (articulation !== 'open') return [glow, ...createSolidBody(lane, size, colors)];
  const outline = createNotePath(lane, 0.94 * size);
  return [
    glow,
    { path: outline, paint: createFillPaint(colors.surface) },
    { path: outline, paint: createStrokePaint(laneColor, 11) },
    { path: Skia.Path.Circle(0, 0, 14 * size), paint: createStrokePaint(colors.label, 5) },
  ];
}

function createMarks({ lane, articulation, dynamic }: NoteStyle, size: number, colors: ThemeColors): Sprite {
  const topY = (-THICKNESS * size) / 2;
  const marks: Sprite = [];
  if (articulation === 'bell') {
    const bell = Skia.Path.Circle(0, topY, 22 * size);
    marks.push({ path: bell, paint: createFillPaint(WHITE) }, { path: bell, paint: createStrokePaint(INK, 4) });
  } else if (articulation === 'sideStick') {
    marks.push({ path: parsePath('M-24 4L24 -22'), paint: createStrokePaint(INK, 8) });
  } else if (articulation === 'doubleKick') {
    marks.push({ path: parsePath('M-7 -24V4M7 -24V4'), paint: createStrokePaint(INK, 6) });
  } else if ((articulation === undefined || lane === 'crash') && dynamic !== 'accent') {
    const highlight = CYMBAL_LANES.includes(lane)
      ? Skia.Path.Circle(0, topY, 11 * size)
      : Skia.Path.RRect(Skia.RRectXY(Skia.XYWHRect(-30 * size, topY - 5, 60 * size, 10), 3, 5));
    marks.push({ path: highlight, paint: createFillPaint(WHITE), opacity: 0.9 });
  }
  if (dynamic === 'accent') {
    marks.push(
      { path: createNotePath(lane, size, { y: topY, depth: -2 * topY }), paint: createStrokePaint(colors.label, 6) },
      { path: parsePath('M-15 -29L17 -11L-15 7'), paint: createStrokePaint(INK, 8) },
    );
  } else if (dynamic === 'ghost') {
    const parentheses = parsePath('M-38 -28Q-50 0 -38 28M38 -28Q50 0 38 28');
    marks.push({ path: parentheses, paint: createStrokePaint(colors.lanes[lane], 4) });
  }
  return marks;
}

export function createNoteSprite(style: NoteStyle, colors: ThemeColors): Sprite {
  const size = style.dynamic ? DYNAMIC_SIZES[style.dynamic] : 1;
  // Grace strokes sound first, so they are nearer than their note.
  const graceBodies = Array.from({ length: style.graceCount }, (_, index) =>
    createSolidBody(style.lane, GRACE_SIZE, colors, { x: -28 + 46 * index, y: 66 }),
  );
  return [...createBody(style, size, colors), ...createMarks(style, size, colors), ...graceBodies.flat()];
}

/** A grey note with a cross, so that colour is not the only cue. */
export function createMissedSprite(lane: LaneId, colors: ThemeColors): Sprite {
  const path = createNotePath(lane, 0.74);
  return [
    { path, paint: createFillPaint(colors.surfaceRaised) },
    { path, paint: createStrokePaint(colors.labelMuted, 3), opacity: 0.7 },
    { path: parsePath('M-16 -26L16 26M16 -26L-16 26'), paint: createStrokePaint(colors.miss, 10) },
  ];
}
