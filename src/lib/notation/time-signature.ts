import { type GlyphName, GLYPHS } from './glyphs';
import type { PlacedGlyph } from './layout-types';
import type { Meter } from '../score/score';

const LEFT_MARGIN = 0.7;

function getDigitGlyphs(value: number): GlyphName[] {
  'worklet';
  return String(value)
    .split('')
    .map((digit) => `timeSig${digit}` as GlyphName);
}

function getNumberWidth(value: number): number {
  'worklet';
  return getDigitGlyphs(value).reduce((width, name) => width + GLYPHS[name].right, 0);
}

/** Returns `value`, a whole number, in the digits of a time signature. */
export function engraveNumber(value: number, centerX: number, y: number): PlacedGlyph[] {
  'worklet';
  const glyphs: PlacedGlyph[] = [];
  let x = centerX - getNumberWidth(value) / 2;
  for (const name of getDigitGlyphs(value)) {
    glyphs.push({ name, x, y, scale: 1 });
    x += GLYPHS[name].right;
  }
  return glyphs;
}

export function getTimeSignatureWidth({ numerator, denominator }: Meter): number {
  return LEFT_MARGIN + Math.max(getNumberWidth(numerator), getNumberWidth(denominator));
}

export function engraveTimeSignature(meter: Meter, left: number): PlacedGlyph[] {
  const centerX = left + (LEFT_MARGIN + getTimeSignatureWidth(meter)) / 2;
  return [...engraveNumber(meter.numerator, centerX, 1), ...engraveNumber(meter.denominator, centerX, 3)];
}
