import { addGhostParentheses, addNoteheads } from './chord-noteheads';
import { HALF, NOTE_VALUE_COUNT, WHOLE } from './durations';
import { type GlyphName, GLYPHS } from './glyphs';
import { addGraceNotes } from './grace-notes';
import type { EventShape, StemDirection } from './layout-types';
import { STEM_THICKNESS, STEM_X } from './metrics';
import { getBounceCount } from './noteheads';
import type { Notehead, RhythmEvent } from './rhythm-types';
import { addGlyph, createEventShape } from './shape-parts';
import { clamp } from '../math';

const RESTS_BY_FLAG_COUNT: GlyphName[] = ['restQuarter', 'rest8th', 'rest16th', 'rest32nd', 'rest64th'];
const TREMOLOS: GlyphName[] = ['tremolo1', 'tremolo2', 'tremolo3'];
const DOT_GAP = 0.3;
const ROLL_GAP = 0.3;
/** With two voices, the rests of the hands end above this y and those of the feet start below it. */
const VOICE_BOUNDARY_Y = 3;
const VOICE_CLEARANCE = 0.25;

type ShapeContext = {
  direction: StemDirection;
  hasOtherVoice: boolean;
  quarterMs: number;
  hasSticking: boolean;
  /** Shared by all bars of a part. */
  shapeCache: Map<number, EventShape>;
};

/**
 * Returns a rest, or the noteheads of a chord with their ledger line, parentheses, dots, roll and grace notes.
 * `upperShape` is the event of the hands in the same column as an event of the feet.
 */
export function getEventShape(event: RhythmEvent, context: ShapeContext, upperShape?: EventShape): EventShape {
  const key = crossesVoiceBoundary(upperShape) ? null : getShapeKey(event, context);
  if (key === null) return buildEventShape(event, context, upperShape);
  let shape = context.shapeCache.get(key);
  if (!shape) {
    shape = buildEventShape(event, context);
    context.shapeCache.set(key, shape);
  }
  return shape;
}

function crossesVoiceBoundary(upperShape: EventShape | undefined): boolean {
  return upperShape !== undefined && upperShape.bottom > VOICE_BOUNDARY_Y;
}

/** Returns a number that is equal for events of the same shape, or null for an ornamented chord. */
function getShapeKey({ noteheads, value }: RhythmEvent, { direction, hasOtherVoice }: ShapeContext): number | null {
  let chordKey = 0;
  for (let index = 0; index < noteheads.length; index++) {
    const { note, symbol, extraStrokeCount } = noteheads[index];
    if (extraStrokeCount > 0 || note.ornament !== undefined) return null;
    chordKey += (note.dynamic === 'ghost' ? 2 : 1) * symbol.key;
  }
  const voiceKey = (direction > 0 ? 2 : 0) + (hasOtherVoice ? 1 : 0);
  return (chordKey * 4 + voiceKey) * NOTE_VALUE_COUNT + value.index;
}

function buildEventShape(event: RhythmEvent, context: ShapeContext, upperShape?: EventShape): EventShape {
  const { noteheads, value } = event;
  const shape = createEventShape();
  if (noteheads.length === 0) {
    addRest(shape, event, context);
    return shape;
  }
  addNoteheads(shape, event, context.direction);
  const obstacle = crossesVoiceBoundary(upperShape) ? upperShape : undefined;
  addGhostParentheses(shape, noteheads, obstacle);
  shape.right = Math.max(shape.right, obstacle?.right ?? 0);
  if (value.isDotted) addDots(shape, noteheads);
  addRoll(shape, event, context);
  addGraceNotes(shape, noteheads, Math.min(shape.left, upperShape?.left ?? 0), context.hasSticking);
  return shape;
}

function addRest(shape: EventShape, { value }: RhythmEvent, { direction, hasOtherVoice }: ShapeContext): void {
  const isWhole = value.undottedDuration === WHOLE;
  const shorterName = value.undottedDuration === HALF ? 'restHalf' : RESTS_BY_FLAG_COUNT[value.flagCount];
  const name = isWhole ? 'restWhole' : shorterName;
  const { top, right, bottom } = GLYPHS[name];
  // A rest moves by whole spaces, so that it keeps its relation to the staff lines.
  const displacedY =
    direction < 0
      ? Math.min(1, Math.floor(VOICE_BOUNDARY_Y - VOICE_CLEARANCE - bottom))
      : Math.ceil(VOICE_BOUNDARY_Y + VOICE_CLEARANCE - top);
  const centeredY = isWhole ? 1 : 2;
  const y = hasOtherVoice ? displacedY : centeredY;
  addGlyph(shape, name, 0, y);
  if (value.isDotted) addGlyph(shape, 'augmentationDot', right + DOT_GAP, y - 0.5);
}

/** The dot of a note on a line goes in the space above. */
function addDots(shape: EventShape, noteheads: readonly Notehead[]): void {
  const x = shape.right + DOT_GAP;
  for (const y of new Set(noteheads.map(({ symbol }) => Math.ceil(symbol.y) - 0.5))) {
    addGlyph(shape, 'augmentationDot', x, y);
  }
}

/** The mark goes on the stem when it belongs to the notehead nearest to the stem's end, and else beside its own. */
function addRoll(shape: EventShape, { noteheads, value }: RhythmEvent, { direction, quarterMs }: ShapeContext): void {
  const inwardNoteheads = direction < 0 ? [...noteheads].reverse() : noteheads;
  const names = inwardNoteheads.map((notehead) => getRollGlyph(notehead, value.flagCount, quarterMs));
  const index = names.findIndex((candidate) => candidate !== null);
  const name = names[index];
  if (!name) return;
  const { left, top, bottom } = GLYPHS[name];
  if (index > 0) addGlyph(shape, name, shape.right + ROLL_GAP / 2 - left, inwardNoteheads[index].symbol.y);
  else if (direction < 0) addGlyph(shape, name, STEM_X + STEM_THICKNESS / 2, shape.top - ROLL_GAP - bottom);
  else addGlyph(shape, name, STEM_THICKNESS / 2, shape.bottom + ROLL_GAP - top);
}

/** One bounce is a double stroke, and more are a buzz. */
function getBounceGlyph(bounceCount: number): GlyphName | null {
  if (bounceCount === 0) return null;
  return bounceCount === 1 ? 'tremolo1' : 'buzzRoll';
}

function getRollGlyph(notehead: Notehead, flagCount: number, quarterMs: number): GlyphName | null {
  const { ornament, rollStrokeMs } = notehead.note;
  if (ornament === 'buzz') return 'buzzRoll';
  if (ornament !== 'roll') return getBounceGlyph(getBounceCount(notehead));
  // Without `rollStrokeMs` each stroke is its own note, and slashes on short notes would double them.
  if (rollStrokeMs === undefined) return flagCount === 0 ? 'tremolo3' : null;
  const slashCount = Math.round(Math.log2(quarterMs / rollStrokeMs)) - flagCount;
  return TREMOLOS[clamp(slashCount, 1, TREMOLOS.length) - 1];
}
