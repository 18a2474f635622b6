import { type GlyphName, GLYPHS } from './glyphs';
import type { EventShape, PlacedGlyph, Rule } from './layout-types';
import { LEDGER_LINE_Y, NOTEHEAD_WIDTH, STEM_THICKNESS, THIN_LINE_THICKNESS } from './metrics';

export const LEDGER_EXTENSION = 0.32;

/** How far above the centre of a notehead its stem starts, from Bravura's `stemUpSE` anchors. */
const STEM_OFFSETS: Partial<Record<GlyphName, number>> = { noteheadBlack: 0.168, noteheadXBlack: 0.42 };

export function createEventShape(): EventShape {
  return {
    noteheads: [],
    glyphs: [],
    rules: [],
    texts: [],
    ties: [],
    left: 0,
    right: NOTEHEAD_WIDTH,
    top: 0,
    graceTop: Infinity,
  };
}

/** Adds a glyph and widens `shape` to contain it. */
export function addGlyph(shape: EventShape, name: GlyphName, x: number, y: number, scale = 1): void {
  shape.glyphs.push({ name, x, y, scale });
  shape.left = Math.min(shape.left, x + GLYPHS[name].left * scale);
  shape.right = Math.max(shape.right, x + GLYPHS[name].right * scale);
}

/** Adds the first ledger line above the staff, which is the only one that a kit needs. */
export function addLedgerLine(shape: EventShape, noteheadX: number, noteheadWidth: number): void {
  const x = noteheadX - LEDGER_EXTENSION;
  const width = noteheadWidth + 2 * LEDGER_EXTENSION;
  shape.rules.push({
    kind: 'ledgerLine',
    x,
    y: LEDGER_LINE_Y - THIN_LINE_THICKNESS / 2,
    width,
    height: THIN_LINE_THICKNESS,
  });
  shape.left = Math.min(shape.left, x);
  shape.right = Math.max(shape.right, x + width);
}

/** Returns the stem from `lowestNotehead` up to `top`, with its right edge at `right`. */
export function createStem(lowestNotehead: PlacedGlyph, right: number, top: number): Rule {
  const { name, y, scale } = lowestNotehead;
  const bottom = y - (STEM_OFFSETS[name] ?? 0) * scale;
  return { kind: 'stem', x: right - STEM_THICKNESS, y: top, width: STEM_THICKNESS, height: bottom - top };
}
