import { getNoteSymbol, getPercussionSymbol } from './note-symbols';
import type { Notehead, PrintedPart } from './rhythm-types';
import { getGraceCount } from '../engine/strokes';
import { HAND_DRUM_LANES, type LaneId } from '../score/lanes';
import type { PercussionNote } from '../score/score';
import type { Task } from '../task';

export const MAX_UNISON_INTERVAL_MS = 8;
export const NOTES_PER_STEP = 2000;
export const BARS_PER_STEP = 8;
const MAX_GRACE_INTERVAL_MS = 55;
/** In quarter notes. Sequenced strokes a thirty-second apart are a rhythm at any tempo. */
const MAX_EXACT_GRACE_INTERVAL = 0.11;
const MAX_GRACE_COUNT = 2;
const FLAM_LANES: readonly (LaneId | null)[] = HAND_DRUM_LANES;

/** Returns the number of grace notes to print: those of a written ornament, or the played extra strokes. */
export function getPrintedGraceCount({ note, isTied, extraStrokeCount }: Notehead): number {
  if (isTied) return 0;
  const playedCount = note.dynamic === 'ghost' ? 0 : Math.min(extraStrokeCount, MAX_GRACE_COUNT);
  return Math.max(getGraceCount(note), playedCount);
}

/** The extra strokes of a ghost note are stick bounces, which are printed on the stem. */
export function getBounceCount({ note, extraStrokeCount }: Notehead): number {
  return note.dynamic === 'ghost' ? extraStrokeCount : 0;
}

/** Returns the one notehead for two of the same instrument. The louder stroke is the main one. */
export function mergeNoteheads(earlier: Notehead, later: Notehead): Notehead {
  const isExtraStroke =
    FLAM_LANES.includes(later.symbol.lane) && later.note.timeMs - earlier.note.timeMs > MAX_UNISON_INTERVAL_MS;
  const { note, symbol } = later.note.velocity >= earlier.note.velocity ? later : earlier;
  return {
    note,
    symbol,
    noteIndices: earlier.noteIndices.concat(later.noteIndices),
    isTied: false,
    extraStrokeCount: earlier.extraStrokeCount + later.extraStrokeCount + (isExtraStroke ? 1 : 0),
  };
}

/** Returns the noteheads in time order. The strokes of a played flam, drag or double trigger share one. */
export function* collectNoteheads(
  { notes, percussionNotes = [] }: PrintedPart,
  ticksPerQuarter: number,
  isExact: boolean,
): Task<Notehead[]> {
  function isSameBurst({ note: previous }: Notehead, { note, symbol }: Notehead): boolean {
    if (note.timeMs - previous.timeMs > MAX_GRACE_INTERVAL_MS) return false;
    if (!isExact) return true;
    return FLAM_LANES.includes(symbol.lane) && note.tick - previous.tick < MAX_EXACT_GRACE_INTERVAL * ticksPerQuarter;
  }

  const noteheads: (Notehead | null)[] = [];
  // A burst is a run of strokes on one instrument, each within a grace interval of the previous one.
  const bursts: Notehead[][] = [];
  const latestBursts = new Map<number, Notehead[]>();
  for (let index = 0; index < notes.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const note = notes[index];
    const symbol = getNoteSymbol(note);
    const notehead = { note, symbol, noteIndices: [index], isTied: false, extraStrokeCount: 0 };
    noteheads.push(notehead);
    const burst = latestBursts.get(symbol.instrumentMask);
    if (burst && isSameBurst(burst[burst.length - 1], notehead)) {
      if (burst.length === 1) bursts.push(burst);
      burst.push(notehead);
    } else {
      latestBursts.set(symbol.instrumentMask, [notehead]);
    }
  }
  for (const burst of bursts.filter(isOrnament)) {
    const merged = burst.reduce(mergeNoteheads);
    for (const index of merged.noteIndices) noteheads[index] = notes[index] === merged.note ? merged : null;
  }
  const kitNoteheads = noteheads.filter((notehead) => notehead !== null);
  if (percussionNotes.length === 0) return kitNoteheads;
  return kitNoteheads
    .concat(percussionNotes.map(createPercussionNotehead))
    .sort((first, second) => first.note.timeMs - second.note.timeMs);
}

function createPercussionNotehead(note: PercussionNote): Notehead {
  return { note, symbol: getPercussionSymbol(note.pitch), noteIndices: [], isTied: false, extraStrokeCount: 0 };
}

/** Three even strokes, or more than three, are a fast rhythm. */
function isOrnament(burst: readonly Notehead[]): boolean {
  if (burst.length !== MAX_GRACE_COUNT + 1) return burst.length <= MAX_GRACE_COUNT;
  const [first, second, third] = burst.map(({ note }) => note.velocity);
  return third > Math.max(first, second) || burst.every(({ note }) => note.dynamic === 'ghost');
}
