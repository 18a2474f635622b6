import { type GlyphName, GLYPHS } from './glyphs';
import type { EventShape, PlacedGlyph, Rule, StemDirection } from './layout-types';
import { LEDGER_LINE_Y, NOTEHEAD_WIDTH, STEM_THICKNESS, THIN_LINE_THICKNESS } from './metrics';

export const LEDGER_EXTENSION = 0.32;

/** How far from the centre of a notehead its stem starts, from Bravura's `stemUpSE` anchors. */
const STEM_OFFSETS: Partial<Record<GlyphName, number>> = {
  noteheadBlack: 0.168,
  noteheadHalf: 0.168,
  noteheadXBlack: 0.42,
  noteheadXHalf: 0.41,
  noteheadHeavyX: 0.42,
  noteheadTriangleUpBlack: -0.48,
};

export function createEventShape(): EventShape {
  return {
    noteheads: [],
    glyphs: [],
    rules: [],
    texts: [],
    ties: [],
    left: 0,
    right: NOTEHEAD_WIDTH,
    top: Infinity,
    bottom: -Infinity,
    graceTop: Infinity,
  };
}

/** Grows `shape` to contain `glyph`. */
export function includeGlyph(shape: EventShape, { name, x, y, scale }: PlacedGlyph): void {
  const { left, top, right, bottom } = GLYPHS[name];
  shape.left = Math.min(shape.left, x + left * scale);
  shape.right = Math.max(shape.right, x + right * scale);
  shape.top = Math.min(shape.top, y + top * scale);
  shape.bottom = Math.max(shape.bottom, y + bottom * scale);
}

export function addGlyph(shape: EventShape, name: GlyphName, x: number, y: number, scale = 1): void {
  const glyph = { name, x, y, scale };
  shape.glyphs.push(glyph);
  includeGlyph(shape, glyph);
}

/** Adds the first ledger line above the staff, which is the only one that a kit needs. */
export function addLedgerLine(shape: EventShape, noteheadLeft: number, noteheadRight: number): void {
  const x = noteheadLeft - LEDGER_EXTENSION;
  const width = noteheadRight + LEDGER_EXTENSION - x;
  const y = LEDGER_LINE_Y - THIN_LINE_THICKNESS / 2;
  shape.rules.push({ kind: 'ledgerLine', x, y, width, height: THIN_LINE_THICKNESS });
  shape.left = Math.min(shape.left, x);
  shape.right = Math.max(shape.right, x + width);
}

/** Returns the stem from `firstNotehead` to `endY`, with its left edge at `x`. */
export function createStem(firstNotehead: PlacedGlyph, x: number, endY: number, direction: StemDirection): Rule {
  const startY = firstNotehead.y + direction * (STEM_OFFSETS[firstNotehead.name] ?? 0) * firstNotehead.scale;
  const y = direction < 0 ? endY : startY;
  return { kind: 'stem', x, y, width: STEM_THICKNESS, height: direction * (endY - startY) };
}
