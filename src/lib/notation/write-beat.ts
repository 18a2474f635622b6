import { findNoteValue, getNormalCount, SIXTY_FOURTH } from './durations';
import type { GridSegment } from './fit-grid';
import { mergeNoteheads } from './noteheads';
import type { Onset } from './onsets';
import type { Notehead, RhythmEvent, Tuplet } from './rhythm-types';

/** A position at which a new event must start: a chord, or a rest at the edge of a beat or tuplet. */
type Boundary = { position: number; noteheads: Notehead[]; segment: GridSegment; tuplet: Tuplet | null };

/**
 * Appends the chords and rests of one beat to `events`. A drum has no sustain, so a note takes the longest
 * value that reads well before the next note of the beat.
 */
export function writeBeat(segments: readonly GridSegment[], onsets: readonly Onset[], events: RhythmEvent[]): void {
  const beatPosition = segments[0].start;
  const lastSegment = segments[segments.length - 1];
  const boundaries = collectBoundaries(segments, onsets);
  for (let index = 0; index < boundaries.length; index++) {
    const { segment, tuplet } = boundaries[index];
    const end = index + 1 < boundaries.length ? boundaries[index + 1].position : lastSegment.start + lastSegment.length;
    let { position, noteheads } = boundaries[index];
    while (position < end) {
      const isRest = noteheads.length === 0;
      const duration = tuplet
        ? getTupletDuration(segment, end - position, isRest)
        : getPlainDuration(position - beatPosition, end - position, isRest);
      const value = findNoteValue(tuplet ? (duration * tuplet.count) / getNormalCount(tuplet.count) : duration);
      events.push({ position, duration, value, noteheads, beatPosition, tuplet });
      position += duration;
      noteheads = [];
    }
  }
}

function collectBoundaries(segments: readonly GridSegment[], onsets: readonly Onset[]): Boundary[] {
  const boundaries: Boundary[] = [];
  let last: Boundary | undefined;
  for (let segmentIndex = 0; segmentIndex < segments.length; segmentIndex++) {
    const segment = segments[segmentIndex];
    const tuplet = segment.tupletCount && { count: segment.tupletCount };
    if (!last || last.tuplet || tuplet) {
      last = { position: segment.start, noteheads: [], segment, tuplet };
      boundaries.push(last);
    }
    for (let index = 0; index < segment.slots.length; index++) {
      const position = segment.start + (segment.slots[index] * segment.length) / segment.division;
      if (position !== last.position) {
        last = { position, noteheads: [], segment, tuplet };
        boundaries.push(last);
      }
      const { noteheads } = onsets[segment.onsetIndex + index];
      if (last.noteheads.length === 0 && noteheads.length === 1) last.noteheads = [noteheads[0]];
      else for (let head = 0; head < noteheads.length; head++) insertNotehead(last.noteheads, noteheads[head]);
    }
  }
  return boundaries;
}

/** Keeps `chord` ordered from the lowest notehead, and merges noteheads of the same instrument. */
export function insertNotehead(chord: Notehead[], notehead: Notehead): void {
  const { y, instrumentMask } = notehead.symbol;
  let index = 0;
  for (; index < chord.length; index++) {
    const other = chord[index].symbol;
    if (other.instrumentMask === instrumentMask) {
      chord[index] = mergeNoteheads(chord[index], notehead);
      return;
    }
    if (other.y < y || (other.y === y && other.instrumentMask > instrumentMask)) break;
  }
  for (let end = chord.length; end > index; end--) chord[end] = chord[end - 1];
  chord[index] = notehead;
}

/** A triplet shows each of its three slots, as in the shuffle's note, rest, note. */
function getTupletDuration({ length, division }: GridSegment, available: number, isRest: boolean): number {
  const slotLength = length / division;
  const canSpanTwoSlots = division === 6 || (isRest && division > 3);
  return Math.min(available, canSpanTwoSlots ? 2 * slotLength : slotLength);
}

/** Off the beat, a rest stays within its subdivision, and a note lasts at most three of them. */
function getPlainDuration(beatOffset: number, available: number, isRest: boolean): number {
  if (beatOffset === 0) return findNoteValue(available).duration;
  let subdivision = SIXTY_FOURTH;
  while (beatOffset % (2 * subdivision) === 0) subdivision *= 2;
  return findNoteValue(Math.min(available, isRest ? subdivision : 3 * subdivision)).duration;
}
