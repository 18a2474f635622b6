import { HALF, WHOLE } from './durations';
import { type GlyphName, GLYPHS } from './glyphs';
import { addGraceNotes } from './grace-notes';
import type { EventShape } from './layout-types';
import { LEDGER_LINE_Y, NOTEHEAD_WIDTH, STEM_THICKNESS, STEM_X } from './metrics';
import { getBounceCount } from './noteheads';
import type { Notehead, RhythmEvent } from './rhythm-types';
import { addGlyph, addLedgerLine, createEventShape, LEDGER_EXTENSION } from './shape-parts';
import { getNoteheadGlyph } from './staff-positions';
import { clamp } from '../math';

const RESTS_BY_FLAG_COUNT: GlyphName[] = ['restQuarter', 'rest8th', 'rest16th', 'rest32nd', 'rest64th'];
const TREMOLOS: GlyphName[] = ['tremolo1', 'tremolo2', 'tremolo3'];
const PARENTHESIS_HEIGHT = 1.45;
const DOT_GAP = 0.3;

type ShapeContext = { quarterMs: number; hasSticking: boolean };

/** Builds a rest, or the noteheads of a chord with their ledger line, parentheses, dots, roll and grace notes. */
export function buildEventShape(event: RhythmEvent, { quarterMs, hasSticking }: ShapeContext): EventShape {
  const { noteheads, value } = event;
  const shape = createEventShape();
  if (noteheads.length === 0) {
    addRest(shape, event);
    return shape;
  }
  addNoteheads(shape, noteheads);
  addGhostParentheses(shape, noteheads);
  if (value.isDotted) addDots(shape, noteheads);
  if (noteheads.some(hasOrnament)) {
    addRoll(shape, event, quarterMs);
    addGraceNotes(shape, noteheads, hasSticking);
  }
  return shape;
}

function hasOrnament({ note, extraStrokeCount }: Notehead): boolean {
  return extraStrokeCount > 0 || note.ornament !== undefined;
}

function addRest(shape: EventShape, { value }: RhythmEvent): void {
  const isWhole = value.undottedDuration === WHOLE;
  const shorterName = value.undottedDuration === HALF ? 'restHalf' : RESTS_BY_FLAG_COUNT[value.flagCount];
  const name = isWhole ? 'restWhole' : shorterName;
  const y = isWhole ? 1 : 2;
  addGlyph(shape, name, 0, y);
  shape.top = y + GLYPHS[name].top;
  if (value.isDotted) addGlyph(shape, 'augmentationDot', GLYPHS[name].right + DOT_GAP, 1.5);
}

/** The upper note of a second goes to the right of the stem. */
function addNoteheads(shape: EventShape, noteheads: readonly Notehead[]): void {
  let isDisplaced = false;
  for (let index = 0; index < noteheads.length; index++) {
    const { note, noteIndices, y } = noteheads[index];
    const name = getNoteheadGlyph(note);
    const width = GLYPHS[name].right;
    isDisplaced = !isDisplaced && index > 0 && noteheads[index - 1].y - y < 1;
    const x = isDisplaced ? STEM_X : NOTEHEAD_WIDTH - width;
    shape.noteheads.push({ name, x, y, scale: 1, noteIndices });
    shape.top = y - 0.5;
    if (isDisplaced) shape.right = Math.max(shape.right, x + width);
    if (y <= LEDGER_LINE_Y) addLedgerLine(shape, x, width);
  }
}

/** Ghost notes that are too close for a pair of parentheses each share a taller pair. */
function addGhostParentheses(shape: EventShape, noteheads: readonly Notehead[]): void {
  let range: { top: number; bottom: number } | null = null;
  for (let index = 0; index < noteheads.length; index++) {
    const { note, y } = noteheads[index];
    if (note.dynamic !== 'ghost') continue;
    if (range && range.top - y < PARENTHESIS_HEIGHT) {
      range.top = y;
    } else {
      if (range) addParentheses(shape, range.top, range.bottom);
      range = { top: y, bottom: y };
    }
  }
  if (range) addParentheses(shape, range.top, range.bottom);
}

function addParentheses(shape: EventShape, topY: number, bottomY: number): void {
  const y = (topY + bottomY) / 2;
  const height = bottomY - topY + PARENTHESIS_HEIGHT;
  const scale = height / PARENTHESIS_HEIGHT;
  let left = 0;
  let right = NOTEHEAD_WIDTH;
  for (const notehead of shape.noteheads) {
    if (Math.abs(notehead.y - y) >= height / 2 + 0.5) continue;
    const extension = notehead.y <= LEDGER_LINE_Y ? LEDGER_EXTENSION : 0;
    left = Math.min(left, notehead.x - extension);
    right = Math.max(right, notehead.x + GLYPHS[notehead.name].right + extension);
  }
  addGlyph(shape, 'noteheadParenthesisLeft', left - GLYPHS.noteheadParenthesisLeft.right * scale, y, scale);
  addGlyph(shape, 'noteheadParenthesisRight', right + 0.04 - GLYPHS.noteheadParenthesisRight.left * scale, y, scale);
  shape.top = Math.min(shape.top, y - height / 2);
}

/** The dot of a note on a line goes in the space above. */
function addDots(shape: EventShape, noteheads: readonly Notehead[]): void {
  const x = shape.right + DOT_GAP;
  for (const y of new Set(noteheads.map((notehead) => Math.ceil(notehead.y) - 0.5))) {
    addGlyph(shape, 'augmentationDot', x, y);
    shape.top = Math.min(shape.top, y + GLYPHS.augmentationDot.top);
  }
}

function addRoll(shape: EventShape, event: RhythmEvent, quarterMs: number): void {
  const name = getRollGlyph(event, quarterMs);
  if (!name) return;
  const y = shape.top - 0.3 - GLYPHS[name].bottom;
  addGlyph(shape, name, STEM_X + STEM_THICKNESS / 2, y);
  shape.top = y + GLYPHS[name].top;
}

/** One bounce is a double stroke, and more are a buzz. */
function getBounceGlyph(bounceCount: number): GlyphName | null {
  if (bounceCount === 0) return null;
  return bounceCount === 1 ? 'tremolo1' : 'buzzRoll';
}

function getRollGlyph({ noteheads, value }: RhythmEvent, quarterMs: number): GlyphName | null {
  const roll = noteheads.find(({ note }) => note.ornament === 'roll' || note.ornament === 'buzz')?.note;
  if (!roll) return getBounceGlyph(Math.max(...noteheads.map(getBounceCount)));
  if (roll.ornament === 'buzz') return 'buzzRoll';
  // Without `rollStrokeMs` each stroke is its own note, and slashes on short notes would double them.
  if (roll.rollStrokeMs === undefined) return value.flagCount === 0 ? 'tremolo3' : null;
  const slashCount = Math.round(Math.log2(quarterMs / roll.rollStrokeMs)) - value.flagCount;
  return TREMOLOS[clamp(slashCount, 1, TREMOLOS.length) - 1];
}
