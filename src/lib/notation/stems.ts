// A "reach" is y times the stem direction, so it grows towards the end of the stem in both directions.
import { WHOLE } from './durations';
import { type GlyphName, GLYPHS } from './glyphs';
import type { MeasuredEvent, PlacedGlyph, StemDirection, TupletMark } from './layout-types';
import { BEAM_PITCH, NOTEHEAD_WIDTH, STAFF_HEIGHT, STEM_X, TUPLET_HEIGHT } from './metrics';
import type { RhythmEvent } from './rhythm-types';

const UP_FLAGS: GlyphName[] = ['flag8thUp', 'flag16thUp', 'flag32ndUp', 'flag64thUp'];
const DOWN_FLAGS: GlyphName[] = ['flag8thDown', 'flag16thDown', 'flag32ndDown', 'flag64thDown'];
const STEM_LENGTH = 3.5;
/** Stems that leave the staff are shortened to these ends, so that the beams of a groove form one line. */
const CYMBAL_STEM_END = -3.75;
const FOOT_STEM_END = 6.75;
const BEAM_CLEARANCE = 0.5;
const MARK_GAP = 0.4;

/** Returns the left edge of a stem relative to its column. */
export function getStemX(direction: StemDirection): number {
  return direction < 0 ? STEM_X : 0;
}

export function hasStem({ noteheads, value }: RhythmEvent): boolean {
  return noteheads.length > 0 && value.undottedDuration < WHOLE;
}

/** Sets the stem end, flag, marks and edge of each chord. Returns the beam groups. */
export function layoutStems(events: readonly MeasuredEvent[], direction: StemDirection): MeasuredEvent[][] {
  const beamGroups: MeasuredEvent[][] = [];
  for (let first = 0; first < events.length; first++) {
    if (events[first].event.noteheads.length === 0) continue;
    const last = findBeamEnd(events, first);
    const reach =
      last > first ? getBeamReach(events, first, last, direction) : layoutSingleStem(events[first], direction);
    const chords: MeasuredEvent[] = [];
    for (let index = first; index <= last; index++) {
      if (events[index].event.noteheads.length === 0) continue;
      events[index].stemEnd = direction * reach;
      addStemMarks(events[index], direction);
      chords.push(events[index]);
    }
    if (last > first) beamGroups.push(chords);
    first = last;
  }
  return beamGroups;
}

/** Returns the index of the last chord that is beamed to chord `first`. A beam stays in one beat and one tuplet. */
function findBeamEnd(events: readonly MeasuredEvent[], first: number): number {
  const firstEvent = events[first].event;
  let { tuplet } = firstEvent;
  let last = first;
  for (let index = first + 1; index < events.length && firstEvent.value.flagCount > 0; index++) {
    const { event } = events[index];
    if (event.beatPosition !== firstEvent.beatPosition || (tuplet && event.tuplet && event.tuplet !== tuplet)) break;
    if (event.noteheads.length === 0) continue;
    if (event.value.flagCount === 0) break;
    tuplet ??= event.tuplet;
    last = index;
  }
  return last;
}

function getShapeReach({ shape }: MeasuredEvent, direction: StemDirection): number {
  return direction < 0 ? -shape.top : shape.bottom;
}

function getNaturalReach({ event: { noteheads } }: MeasuredEvent, direction: StemDirection): number {
  if (direction > 0) return FOOT_STEM_END;
  const { y } = noteheads[noteheads.length - 1].symbol;
  return y <= 0 ? -CYMBAL_STEM_END : STEM_LENGTH - y;
}

/** Beams are horizontal, as is usual for drums, and clear every chord and rest under them. */
function getBeamReach(events: readonly MeasuredEvent[], first: number, last: number, direction: StemDirection): number {
  let naturalReach = -Infinity;
  let contentReach = -Infinity;
  let beamCount = 0;
  for (let index = first; index <= last; index++) {
    const measured = events[index];
    const graceReach = direction < 0 && index > first ? -measured.shape.graceTop : -Infinity;
    contentReach = Math.max(contentReach, getShapeReach(measured, direction), graceReach);
    if (measured.event.noteheads.length === 0) continue;
    naturalReach = Math.max(naturalReach, getNaturalReach(measured, direction));
    beamCount = Math.max(beamCount, measured.event.value.flagCount);
  }
  return Math.max(naturalReach, contentReach + BEAM_CLEARANCE + beamCount * BEAM_PITCH);
}

/** Adds the flag of an unbeamed chord and returns the reach of its stem. */
function layoutSingleStem(measured: MeasuredEvent, direction: StemDirection): number {
  const { shape, event } = measured;
  const shapeReach = getShapeReach(measured, direction);
  if (!hasStem(event)) return shapeReach;
  const naturalReach = getNaturalReach(measured, direction);
  if (event.value.flagCount === 0) return Math.max(naturalReach, shapeReach + BEAM_CLEARANCE);
  const name = (direction < 0 ? UP_FLAGS : DOWN_FLAGS)[event.value.flagCount - 1];
  const { top, bottom } = GLYPHS[name];
  // An up flag can hang beside the top notehead unless something is to the right of the stem.
  const overlap = direction < 0 && shape.right <= NOTEHEAD_WIDTH ? 0.55 : 0;
  const reach = Math.max(naturalReach, shapeReach - overlap + bottom - top);
  measured.flag = { name, x: getStemX(direction), y: direction * reach - (direction < 0 ? top : bottom), scale: 1 };
  return reach;
}

/** Stacks the open hi-hat circle and the accent beyond the end of the stem. */
function addStemMarks(measured: MeasuredEvent, direction: StemDirection): void {
  const { noteheads } = measured.event;
  let isOpen = false;
  let noteheadIndex = -1;
  for (let index = 0; index < noteheads.length; index++) {
    const { note, isTied } = noteheads[index];
    if (note.articulation === 'open' && !isTied) isOpen = true;
    if (note.dynamic === 'accent' && !isTied) noteheadIndex = index;
  }
  measured.edge = direction < 0 ? Math.min(measured.stemEnd, measured.shape.graceTop) : measured.stemEnd;
  if (isOpen) measured.openMark = stackMark(measured, 'stringsHarmonic', direction);
  if (noteheadIndex >= 0) measured.accent = { ...stackMark(measured, 'articAccentAbove', direction), noteheadIndex };
}

/** Returns glyph `name`, whose origin is at its bottom, centred beyond the edge of `measured` and off the staff. */
function stackMark(measured: MeasuredEvent, name: GlyphName, direction: StemDirection): PlacedGlyph {
  const { top, right } = GLYPHS[name];
  const y = direction < 0 ? Math.min(measured.edge, 0) - MARK_GAP : measured.edge + MARK_GAP - top;
  measured.edge = direction < 0 ? y + top : y;
  return { name, x: (NOTEHEAD_WIDTH - right) / 2, y, scale: 1 };
}

/** Places each tuplet number beyond the stems of its notes. It needs a bracket unless a beam spans exactly those. */
export function layoutTuplets(
  events: readonly MeasuredEvent[],
  beamGroups: readonly MeasuredEvent[][],
  direction: StemDirection,
): TupletMark[] {
  const marks: TupletMark[] = [];
  for (let firstIndex = 0; firstIndex < events.length; firstIndex++) {
    const first = events[firstIndex];
    const { tuplet } = first.event;
    if (!tuplet) continue;
    let lastIndex = firstIndex;
    while (events[lastIndex + 1]?.event.tuplet === tuplet) lastIndex++;
    const last = events[lastIndex];
    const hasBracket = !beamGroups.some((group) => group[0] === first && group[group.length - 1] === last);
    // A number without a bracket fits between the marks of the outer notes.
    const covered = hasBracket ? events.slice(firstIndex, lastIndex + 1) : events.slice(firstIndex + 1, lastIndex);
    const beams = beamGroups.filter((group) => isOverlapping(group, first, last));
    const edges = [...covered.map(({ edge }) => edge), ...beams.map((group) => group[0].stemEnd)];
    const y =
      direction < 0
        ? Math.min(-0.5, ...edges) - MARK_GAP
        : Math.max(STAFF_HEIGHT + 0.5, ...edges) + MARK_GAP + TUPLET_HEIGHT;
    marks.push({ count: tuplet.count, firstIndex, lastIndex, y, hasBracket });
    firstIndex = lastIndex;
  }
  return marks;
}

function isOverlapping(group: readonly MeasuredEvent[], first: MeasuredEvent, last: MeasuredEvent): boolean {
  return group[0].columnIndex <= last.columnIndex && group[group.length - 1].columnIndex >= first.columnIndex;
}
