import { addBarLine } from './bar-lines';
import { type GlyphName, GLYPHS } from './glyphs';
import type { EngravedSystem, Layer, PlacedGlyph, RestCount } from './layout-types';
import { STAFF_HEIGHT, THIN_LINE_THICKNESS } from './metrics';
import { engraveNumber } from './time-signature';

const COUNT_Y = -1.7;
export const COUNT_TOP = COUNT_Y - 1.1;
const MIDDLE_Y = STAFF_HEIGHT / 2;
const REST_BAR_THICKNESS = 0.9;
const REST_SERIF_HEIGHT = 2;
const BAR_REPEAT_GLYPHS: Record<number, GlyphName> = { 1: 'repeat1Bar', 2: 'repeat2Bars', 4: 'repeat4Bars' };

/** Returns the digits over a multi-bar rest or a bar-repeat mark. */
export function engraveBarCount(barCount: number, centerX: number): PlacedGlyph[] {
  'worklet';
  return engraveNumber(barCount, centerX, COUNT_Y);
}

/** Adds the rest from `left` to `right`. Its number counts down, so it is drawn with each frame. */
export function engraveMultiBarRest(
  { staff, restCounts }: EngravedSystem,
  rest: Omit<RestCount, 'centerX'>,
  left: number,
  right: number,
): void {
  const serif = {
    kind: 'restBar',
    y: MIDDLE_Y - REST_SERIF_HEIGHT / 2,
    width: THIN_LINE_THICKNESS,
    height: REST_SERIF_HEIGHT,
  } as const;
  staff.rules.push(
    { kind: 'restBar', x: left, y: MIDDLE_Y - REST_BAR_THICKNESS / 2, width: right - left, height: REST_BAR_THICKNESS },
    { ...serif, x: left },
    { ...serif, x: right - THIN_LINE_THICKNESS },
  );
  restCounts.push({ ...rest, centerX: (left + right) / 2 });
}

/** Adds a mark that repeats `barCount` bars, with the bar lines between those, from `left` to `right`. */
export function engraveBarRepeat(layer: Layer, barCount: number, left: number, right: number): void {
  const name = BAR_REPEAT_GLYPHS[barCount];
  const centerX = (left + right) / 2;
  layer.glyphs.push({ name, x: centerX - GLYPHS[name].right / 2, y: MIDDLE_Y, scale: 1 });
  if (barCount > 1) layer.glyphs.push(...engraveBarCount(barCount, centerX));
  for (let index = 1; index < barCount; index++) {
    addBarLine(layer, left + (index * (right - left)) / barCount - THIN_LINE_THICKNESS / 2);
  }
}
