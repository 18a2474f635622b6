import { type GlyphName, GLYPHS } from './glyphs';
import type { Column, TupletMark } from './layout-types';
import { BEAM_PITCH, NOTEHEAD_WIDTH, STEM_X } from './metrics';
import { addGlyph } from './shape-parts';

const FLAGS: GlyphName[] = ['flag8thUp', 'flag16thUp', 'flag32ndUp', 'flag64thUp'];
const STEM_LENGTH = 3.5;
/** Cymbal stems are shortened to this height, so that the beams of a groove form one line. */
const CYMBAL_STEM_TOP = -3.75;
const BEAM_CLEARANCE = 0.5;
const MARK_GAP = 0.4;

/** Sets `stemTop` and `top` of each column and adds its flag and marks. Returns the beam groups. */
export function layoutStems(columns: readonly Column[]): number[][] {
  const stemGroups = groupStems(columns);
  for (const group of stemGroups) {
    const stemTop = group.length > 1 ? getBeamTop(columns, group) : layoutSingleStem(columns[group[0]]);
    for (const index of group) {
      columns[index].stemTop = stemTop;
      addStemMarks(columns[index]);
    }
  }
  return stemGroups.filter((group) => group.length > 1);
}

/** Groups the column indices of the chords. Consecutive flagged chords of one beat share a group. */
function groupStems(columns: readonly Column[]): number[][] {
  const groups: number[][] = [];
  let beamedBeatPosition: number | null = null;
  for (let index = 0; index < columns.length; index++) {
    const { noteheads, value, beatPosition } = columns[index].event;
    if (noteheads.length === 0) continue;
    if (value.flagCount > 0 && beatPosition === beamedBeatPosition) groups[groups.length - 1].push(index);
    else groups.push([index]);
    beamedBeatPosition = value.flagCount > 0 ? beatPosition : null;
  }
  return groups;
}

function getNaturalStemTop({ event: { noteheads } }: Column): number {
  const { y } = noteheads[noteheads.length - 1];
  return y <= 0 ? CYMBAL_STEM_TOP : y - STEM_LENGTH;
}

/** Beams are horizontal, as is usual for drums, and clear every chord and rest under them. */
function getBeamTop(columns: readonly Column[], group: readonly number[]): number {
  let naturalTop = Infinity;
  let contentTop = Infinity;
  let beamCount = 0;
  for (let index = group[0]; index <= group[group.length - 1]; index++) {
    const column = columns[index];
    contentTop = Math.min(contentTop, column.shape.top, index > group[0] ? column.shape.graceTop : Infinity);
    if (column.event.noteheads.length === 0) continue;
    naturalTop = Math.min(naturalTop, getNaturalStemTop(column));
    beamCount = Math.max(beamCount, column.event.value.flagCount);
  }
  return Math.min(naturalTop, contentTop - BEAM_CLEARANCE - beamCount * BEAM_PITCH);
}

/** Adds the flag of an unbeamed chord and returns the top of its stem. */
function layoutSingleStem(column: Column): number {
  const { shape, event } = column;
  if (event.value.flagCount === 0) return Math.min(getNaturalStemTop(column), shape.top - BEAM_CLEARANCE);
  const name = FLAGS[event.value.flagCount - 1];
  const flag = GLYPHS[name];
  // The flag can hang beside the top notehead unless something is to the right of the stem.
  const flagBottom = shape.right > NOTEHEAD_WIDTH ? shape.top : shape.top + 0.55;
  const stemTop = Math.min(getNaturalStemTop(column), flagBottom - (flag.bottom - flag.top));
  addGlyph(shape, name, STEM_X, stemTop - flag.top);
  return stemTop;
}

/** Stacks the open hi-hat circle and the accent above the stem. */
function addStemMarks(column: Column): void {
  const { shape, event } = column;
  let isOpen = false;
  let accentedIndices: number[] = [];
  for (let index = 0; index < event.noteheads.length; index++) {
    const { note, noteIndices } = event.noteheads[index];
    if (note.articulation === 'open') isOpen = true;
    if (note.dynamic === 'accent') accentedIndices = noteIndices;
  }
  column.top = Math.min(column.stemTop, shape.graceTop);
  if (isOpen) {
    const y = column.top - MARK_GAP;
    addGlyph(shape, 'stringsHarmonic', (NOTEHEAD_WIDTH - GLYPHS.stringsHarmonic.right) / 2, y);
    column.top = y + GLYPHS.stringsHarmonic.top;
  }
  if (accentedIndices.length > 0) {
    const x = (NOTEHEAD_WIDTH - GLYPHS.articAccentAbove.right) / 2;
    const y = Math.min(column.top, 0) - MARK_GAP;
    shape.noteheads.push({ name: 'articAccentAbove', x, y, scale: 1, noteIndices: accentedIndices });
    column.top = y + GLYPHS.articAccentAbove.top;
  }
}

/** Places each tuplet number above its notes. It needs a bracket unless a beam spans exactly those notes. */
export function layoutTuplets(columns: readonly Column[], beamGroups: readonly number[][]): TupletMark[] {
  const marks: TupletMark[] = [];
  for (let firstColumn = 0; firstColumn < columns.length; firstColumn++) {
    const { tuplet } = columns[firstColumn].event;
    if (!tuplet || tuplet === columns[firstColumn - 1]?.event.tuplet) continue;
    let lastColumn = firstColumn;
    while (columns[lastColumn + 1]?.event.tuplet === tuplet) lastColumn++;
    const hasBracket = !beamGroups.some((group) => group[0] === firstColumn && group[group.length - 1] === lastColumn);
    // A number without a bracket fits between the marks of the outer notes.
    const covered = hasBracket
      ? columns.slice(firstColumn, lastColumn + 1)
      : columns.slice(firstColumn + 1, lastColumn);
    const y = Math.min(-0.5, columns[firstColumn].stemTop, ...covered.map(({ top }) => top)) - MARK_GAP;
    marks.push({ count: tuplet.count, firstColumn, lastColumn, y, hasBracket });
  }
  return marks;
}
