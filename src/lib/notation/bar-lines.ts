import { GLYPHS } from './glyphs';
import type { ClosingMarks, Layer } from './layout-types';
import { STAFF_HEIGHT, STAFF_LINE_THICKNESS, THICK_LINE_THICKNESS, THIN_LINE_THICKNESS } from './metrics';

const LINE_GAP = 0.3;
const FINAL_WIDTH = THIN_LINE_THICKNESS + LINE_GAP + THICK_LINE_THICKNESS;
export const OPENING_REPEAT_WIDTH = FINAL_WIDTH + LINE_GAP + GLYPHS.repeatDot.right;

export const BAR_LINE_WIDTHS: Record<ClosingMarks['barLine'], number> = {
  single: THIN_LINE_THICKNESS,
  double: 2 * THIN_LINE_THICKNESS + LINE_GAP,
  final: FINAL_WIDTH,
  repeat: OPENING_REPEAT_WIDTH,
};

export function addBarLine(layer: Layer, x: number, width = THIN_LINE_THICKNESS): void {
  const height = STAFF_HEIGHT + STAFF_LINE_THICKNESS;
  layer.rules.push({ kind: 'barLine', x, y: -STAFF_LINE_THICKNESS / 2, width, height });
}

function addRepeatDots(layer: Layer, x: number): void {
  layer.glyphs.push({ name: 'repeatDot', x, y: 1.5, scale: 1 }, { name: 'repeatDot', x, y: 2.5, scale: 1 });
}

export function addClosingBarLine(layer: Layer, barLine: ClosingMarks['barLine'], right: number): void {
  const width = barLine === 'single' || barLine === 'double' ? THIN_LINE_THICKNESS : THICK_LINE_THICKNESS;
  addBarLine(layer, right - width, width);
  if (barLine !== 'single') addBarLine(layer, right - width - LINE_GAP - THIN_LINE_THICKNESS);
  if (barLine === 'repeat') addRepeatDots(layer, right - BAR_LINE_WIDTHS.repeat);
}

/** `followsRepeat` shares the thick line of a repeat that closes at `left`. */
export function addOpeningRepeat(layer: Layer, left: number, followsRepeat: boolean): void {
  if (!followsRepeat) addBarLine(layer, left, THICK_LINE_THICKNESS);
  const thinX = left + (followsRepeat ? 0 : THICK_LINE_THICKNESS) + LINE_GAP;
  addBarLine(layer, thinX);
  addRepeatDots(layer, thinX + THIN_LINE_THICKNESS + LINE_GAP);
}
