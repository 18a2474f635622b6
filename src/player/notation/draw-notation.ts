// The canvas is scaled to staff spaces, with its origin at the left end of the top staff line.
import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';

import { GLYPHS } from '@/lib/notation/glyphs';
import type {
  BarBounds,
  Box,
  EngravedSystem,
  Layer,
  PlacedGlyph,
  PlacedText,
  RestCount,
} from '@/lib/notation/layout-types';
import { engraveBarCount } from '@/lib/notation/multi-bar-symbols';

import { TEXT_FONT_SIZE } from './font-sizes';
import type { NotationStyle } from './notation-style';

const MISSING_GLYPH_ID = 0;

export function drawGlyph(canvas: SkCanvas, { name, x, y, scale }: PlacedGlyph, font: SkFont, paint: SkPaint): void {
  'worklet';
  if (scale === 1) {
    canvas.drawText(GLYPHS[name].character, x, y, paint, font);
    return;
  }
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  canvas.drawText(GLYPHS[name].character, 0, 0, paint, font);
  canvas.restore();
}

export function drawText(canvas: SkCanvas, { kind, text, x, y, size }: PlacedText, font: SkFont, paint: SkPaint): void {
  'worklet';
  const centeredWidths = kind === 'label' ? font.getGlyphWidths(font.getGlyphIDs(text)) : [];
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(size / TEXT_FONT_SIZE, size / TEXT_FONT_SIZE);
  canvas.drawText(text, -centeredWidths.reduce((sum, width) => sum + width, 0) / 2, 0, paint, font);
  canvas.restore();
}

/** Draws the arc from 30° to 150° of the ellipse in which that arc fills `box`. */
function drawTie(canvas: SkCanvas, box: Box, paint: SkPaint): void {
  const width = box.width / Math.cos(Math.PI / 6);
  const oval = { x: box.x - (width - box.width) / 2, y: box.y - 3 * box.height, width, height: 4 * box.height };
  canvas.drawArc(oval, 30, 120, false, paint);
}

/** Removes the characters that `font` lacks, which Skia would draw as boxes. A file can name a section in any script. */
function removeMissingGlyphs(text: string, font: SkFont): string {
  const glyphIds = font.getGlyphIDs(text);
  return Array.from(text)
    .filter((_, index) => glyphIds[index] !== MISSING_GLYPH_ID)
    .join('');
}

export function drawLayer(canvas: SkCanvas, layer: Layer, { fonts, paints }: NotationStyle): void {
  for (const rule of layer.rules) canvas.drawRect(rule, rule.kind === 'staffLine' ? paints.staffLine : paints.ink);
  for (const glyph of layer.glyphs) drawGlyph(canvas, glyph, fonts.music, paints.ink);
  for (const text of layer.texts) {
    if (text.kind === 'heading') {
      drawText(canvas, { ...text, text: removeMissingGlyphs(text.text, fonts.text) }, fonts.text, paints.ink);
    } else {
      drawText(canvas, text, fonts.text, paints.muted);
    }
  }
  for (const tie of layer.ties) drawTie(canvas, tie, paints.tie);
}

/** An instrument without a lane is muted, because the app plays it. */
export function drawUngradedGlyphs(canvas: SkCanvas, system: EngravedSystem, { fonts, paints }: NotationStyle): void {
  for (const glyph of system.gradedGlyphs) drawGlyph(canvas, glyph, fonts.music, paints[glyph.lane ?? 'muted']);
}

/** Draws the number over each multi-bar rest. That of `currentBar` shows the bars that are left. */
export function drawRestCounts(
  canvas: SkCanvas,
  restCounts: readonly RestCount[],
  currentBar: BarBounds | null,
  { fonts, paints }: NotationStyle,
): void {
  'worklet';
  for (const { printedIndex, barCount, centerX } of restCounts) {
    const isCurrent = currentBar !== null && currentBar.printedIndex === printedIndex;
    for (const glyph of engraveBarCount(isCurrent ? currentBar.remainingCount : barCount, centerX)) {
      drawGlyph(canvas, glyph, fonts.music, isCurrent ? paints.handle : paints.ink);
    }
  }
}

/** Draws a whole system without judgements. */
export function drawNotation(canvas: SkCanvas, system: EngravedSystem, style: NotationStyle): void {
  drawLayer(canvas, system.staff, style);
  drawLayer(canvas, system.music, style);
  drawUngradedGlyphs(canvas, system, style);
  drawRestCounts(canvas, system.restCounts, null, style);
}
