import type { Notehead } from './rhythm-types';
import { getStaffPosition } from './staff-positions';
import { getGraceCount } from '../engine/strokes';
import type { LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';
import type { Task } from '../task';

export const MAX_UNISON_INTERVAL_MS = 8;
export const NOTES_PER_STEP = 2000;
const MAX_GRACE_INTERVAL_MS = 55;
/** In quarter notes. Sequenced strokes a thirty-second apart are a rhythm at any tempo. */
const MAX_EXACT_GRACE_INTERVAL = 0.11;
const MAX_GRACE_COUNT = 2;
const FLAM_LANES: readonly LaneId[] = ['snare', 'tom1', 'tom2', 'tom3'];

/** Returns the number of grace notes to print: those of a written ornament, or the played extra strokes. */
export function getPrintedGraceCount({ note, noteIndices, extraStrokeCount }: Notehead): number {
  if (noteIndices.length === 0) return 0;
  const playedCount = note.dynamic === 'ghost' ? 0 : Math.min(extraStrokeCount, MAX_GRACE_COUNT);
  return Math.max(getGraceCount(note), playedCount);
}

/** The extra strokes of a ghost note are stick bounces, which are printed on the stem. */
export function getBounceCount({ note, extraStrokeCount }: Notehead): number {
  return note.dynamic === 'ghost' ? extraStrokeCount : 0;
}

/** Returns the one notehead for two on the same staff position. The louder stroke is the main one. */
export function mergeNoteheads(earlier: Notehead, later: Notehead): Notehead {
  const isExtraStroke =
    FLAM_LANES.includes(later.note.lane) && later.note.timeMs - earlier.note.timeMs > MAX_UNISON_INTERVAL_MS;
  return {
    note: later.note.velocity >= earlier.note.velocity ? later.note : earlier.note,
    noteIndices: earlier.noteIndices.concat(later.noteIndices),
    y: later.y,
    extraStrokeCount: earlier.extraStrokeCount + later.extraStrokeCount + (isExtraStroke ? 1 : 0),
  };
}

/** Returns the noteheads in time order. The strokes of a played flam, drag or double trigger share one. */
export function* collectNoteheads(
  notes: readonly NoteEvent[],
  ticksPerQuarter: number,
  isExact: boolean,
): Task<Notehead[]> {
  function isSameBurst(previous: NoteEvent, note: NoteEvent): boolean {
    if (note.timeMs - previous.timeMs > MAX_GRACE_INTERVAL_MS) return false;
    if (!isExact) return true;
    return FLAM_LANES.includes(note.lane) && note.tick - previous.tick < MAX_EXACT_GRACE_INTERVAL * ticksPerQuarter;
  }

  const noteheads: (Notehead | null)[] = [];
  // A burst is a run of strokes on one staff position, each within a grace interval of the previous one.
  const bursts: Notehead[][] = [];
  const latestBursts = new Map<number, Notehead[]>();
  for (let index = 0; index < notes.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const note = notes[index];
    const notehead = { note, noteIndices: [index], y: getStaffPosition(note), extraStrokeCount: 0 };
    noteheads.push(notehead);
    const burst = latestBursts.get(notehead.y);
    if (burst && isSameBurst(burst[burst.length - 1].note, note)) {
      if (burst.length === 1) bursts.push(burst);
      burst.push(notehead);
    } else {
      latestBursts.set(notehead.y, [notehead]);
    }
  }
  for (const burst of bursts.filter(isOrnament)) {
    const merged = burst.reduce(mergeNoteheads);
    for (const index of merged.noteIndices) noteheads[index] = notes[index] === merged.note ? merged : null;
  }
  return noteheads.filter((notehead) => notehead !== null);
}

/** Three even strokes, or more than three, are a fast rhythm. */
function isOrnament(burst: readonly Notehead[]): boolean {
  if (burst.length !== MAX_GRACE_COUNT + 1) return burst.length <= MAX_GRACE_COUNT;
  const [first, second, third] = burst.map(({ note }) => note.velocity);
  return third > Math.max(first, second) || burst.every(({ note }) => note.dynamic === 'ghost');
}
