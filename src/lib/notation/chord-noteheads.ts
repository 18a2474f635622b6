import { HALF, WHOLE } from './durations';
import { type GlyphName, GLYPHS } from './glyphs';
import type { EventShape, PlacedGlyph, StemDirection } from './layout-types';
import { LEDGER_LINE_Y, NOTEHEAD_WIDTH, STEM_THICKNESS } from './metrics';
import type { Notehead, RhythmEvent } from './rhythm-types';
import { addGlyph, addLedgerLine, includeGlyph, LEDGER_EXTENSION } from './shape-parts';
import { HOLLOW_NOTEHEADS } from './sustained-notes';

/** Between noteheads that are side by side. Only two ovals stay legible when they touch. */
const NOTEHEAD_GAP = 0.3;
const PARENTHESIS_HEIGHT = 1.45;
const PARENTHESIS_GAP = 0.16;

function getRight({ name, x, scale }: PlacedGlyph): number {
  return x + GLYPHS[name].right * scale;
}

function getNoteheadGlyph({ symbol }: Notehead, undottedDuration: number): GlyphName {
  if (undottedDuration < HALF) return symbol.glyph;
  return HOLLOW_NOTEHEADS[symbol.glyph]?.[undottedDuration === WHOLE ? 'whole' : 'half'] ?? symbol.glyph;
}

/** Adds the noteheads and their ledger line. One that would touch an earlier one goes to the other side of the stem. */
export function addNoteheads(shape: EventShape, { noteheads, value }: RhythmEvent, direction: StemDirection): void {
  const placed: PlacedGlyph[] = [];
  for (const notehead of direction < 0 ? noteheads : [...noteheads].reverse()) {
    const name = getNoteheadGlyph(notehead, value.undottedDuration);
    const { y, scale } = notehead.symbol;
    const width = GLYPHS[name].right * scale;
    const glyph = { name, x: direction < 0 ? NOTEHEAD_WIDTH - width : 0, y, scale };
    const neighbors = placed.filter((other) => Math.abs(other.y - y) < 1);
    for (const other of neighbors.sort((first, second) => direction * (second.x - first.x))) {
      const gap = name === 'noteheadBlack' && other.name === name ? -STEM_THICKNESS : NOTEHEAD_GAP;
      if (glyph.x + width + gap <= other.x + 0.01 || getRight(other) + gap <= glyph.x + 0.01) continue;
      glyph.x = direction < 0 ? getRight(other) + gap : other.x - gap - width;
    }
    placed.push(glyph);
    includeGlyph(shape, glyph);
  }
  shape.noteheads = direction < 0 ? placed : placed.reverse();
  const raised = placed.filter(({ y }) => y <= LEDGER_LINE_Y);
  if (raised.length === 0) return;
  addLedgerLine(shape, Math.min(...raised.map(({ x }) => x)), Math.max(...raised.map(getRight)));
}

/**
 * Ghost notes that are too close for a pair of parentheses each share a taller pair. The parentheses stay outside
 * `obstacle`, a chord of another voice.
 */
export function addGhostParentheses(shape: EventShape, noteheads: readonly Notehead[], obstacle?: EventShape): void {
  const ranges: { top: number; bottom: number }[] = [];
  for (const { note, symbol } of noteheads) {
    if (note.dynamic !== 'ghost') continue;
    const last = ranges.at(-1);
    if (last && last.top - symbol.y < PARENTHESIS_HEIGHT) last.top = symbol.y;
    else ranges.push({ top: symbol.y, bottom: symbol.y });
  }
  for (const { top, bottom } of ranges) addParentheses(shape, top, bottom, obstacle);
}

function addParentheses(shape: EventShape, topY: number, bottomY: number, obstacle?: EventShape): void {
  const y = (topY + bottomY) / 2;
  const height = bottomY - topY + PARENTHESIS_HEIGHT;
  const scale = height / PARENTHESIS_HEIGHT;
  let left = obstacle?.left ?? 0;
  let right = obstacle?.right ?? NOTEHEAD_WIDTH;
  for (const notehead of shape.noteheads) {
    if (Math.abs(notehead.y - y) >= height / 2 + 0.6) continue;
    const extension = notehead.y <= LEDGER_LINE_Y ? LEDGER_EXTENSION : 0;
    left = Math.min(left, notehead.x - extension);
    right = Math.max(right, getRight(notehead) + extension);
  }
  const leftX = left - PARENTHESIS_GAP - GLYPHS.noteheadParenthesisLeft.right * scale;
  const rightX = right + PARENTHESIS_GAP - GLYPHS.noteheadParenthesisRight.left * scale;
  addGlyph(shape, 'noteheadParenthesisLeft', leftX, y, scale);
  addGlyph(shape, 'noteheadParenthesisRight', rightX, y, scale);
}
