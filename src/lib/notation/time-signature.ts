import { type GlyphName, GLYPHS } from './glyphs';
import type { PlacedGlyph } from './layout-types';
import type { Meter } from '../score/score';

const DIGITS = ([0, 1, 2, 3, 4, 5, 6, 7, 8, 9] as const).map((digit): GlyphName => `timeSig${digit}`);
const LEFT_MARGIN = 0.7;

function getDigitGlyphs(value: number): GlyphName[] {
  return [...String(value).replace(/\D/g, '')].map((digit) => DIGITS[Number(digit)]);
}

function getNumberWidth(value: number): number {
  return getDigitGlyphs(value).reduce((width, name) => width + GLYPHS[name].right, 0);
}

export function getTimeSignatureWidth({ numerator, denominator }: Meter): number {
  return LEFT_MARGIN + Math.max(getNumberWidth(numerator), getNumberWidth(denominator));
}

export function engraveTimeSignature(meter: Meter, left: number): PlacedGlyph[] {
  const centerX = left + (LEFT_MARGIN + getTimeSignatureWidth(meter)) / 2;
  return [...engraveNumber(meter.numerator, centerX, 1), ...engraveNumber(meter.denominator, centerX, 3)];
}

function engraveNumber(value: number, centerX: number, y: number): PlacedGlyph[] {
  const glyphs: PlacedGlyph[] = [];
  let x = centerX - getNumberWidth(value) / 2;
  for (const name of getDigitGlyphs(value)) {
    glyphs.push({ name, x, y, scale: 1 });
    x += GLYPHS[name].right;
  }
  return glyphs;
}
