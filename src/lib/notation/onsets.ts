import { QUARTER } from './durations';
import type { Notehead } from './rhythm-types';
import { getStaffPosition } from './staff-positions';
import type { TimingFeel } from './timing-feel';
import { getGraceCount } from '../engine/strokes';
import type { LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';
import type { Task } from '../task';

const MAX_UNISON_INTERVAL_MS = 8;
const MAX_GRACE_INTERVAL_MS = 55;
/** In quarter notes. Sequenced strokes a thirty-second apart are a rhythm at any tempo. */
const MAX_EXACT_GRACE_INTERVAL = 0.11;
const MAX_PLAYED_CHORD_SPREAD_MS = 35;
const FLAM_LANES: readonly LaneId[] = ['snare', 'tom1', 'tom2', 'tom3'];
const MAX_SOFT_VELOCITY = 45;
/** Soft strokes and the hi-hat foot are played less precisely, so they have less influence on the grid. */
const LOOSE_STROKE_WEIGHT = 0.5;
const NOTES_PER_STEP = 2000;

/** Noteheads that are struck together. */
export type Onset = {
  /** Unquantised rhythm units from the start of the score. */
  position: number;
  noteheads: Notehead[];
  /** One bit per staff position. */
  positionMask: number;
  weight: number;
};

/** Groups `notes` into chords in tick order. Played grace strokes join their main stroke. */
export function* collectOnsets(notes: readonly NoteEvent[], ticksPerQuarter: number, feel: TimingFeel): Task<Onset[]> {
  const noteheads = yield* collectNoteheads(notes, ticksPerQuarter, feel);
  const maxSpreadMs = feel.isExact ? MAX_UNISON_INTERVAL_MS : MAX_PLAYED_CHORD_SPREAD_MS;
  const onsets: Onset[] = [];
  let onset: Onset | undefined;
  let isSorted = true;
  for (let index = 0; index < noteheads.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const notehead = noteheads[index];
    if (!notehead) continue;
    const { note } = notehead;
    const position = ((note.tick - feel.biasTicks) * QUARTER) / ticksPerQuarter;
    const positionMask = 1 << (2 * notehead.y + 2);
    const weight = note.articulation === 'pedal' || note.velocity <= MAX_SOFT_VELOCITY ? LOOSE_STROKE_WEIGHT : 1;
    if (onset && note.timeMs - onset.noteheads[0].note.timeMs <= maxSpreadMs) {
      onset.noteheads.push(notehead);
      onset.position += (position - onset.position) / onset.noteheads.length;
      onset.positionMask |= positionMask;
      onset.weight = Math.max(onset.weight, weight);
    } else {
      if (onset && position < onset.position) isSorted = false;
      onset = { position, noteheads: [notehead], positionMask, weight };
      onsets.push(onset);
    }
  }
  // Swing can make a note sound after one that is written later.
  return isSorted ? onsets : onsets.sort((first, second) => first.position - second.position);
}

/** Returns the notehead of each note, or null for a note that another note's notehead stands for. */
function* collectNoteheads(
  notes: readonly NoteEvent[],
  ticksPerQuarter: number,
  { isExact }: TimingFeel,
): Task<(Notehead | null)[]> {
  function isSameBurst(previous: NoteEvent, note: NoteEvent): boolean {
    if (note.timeMs - previous.timeMs > MAX_GRACE_INTERVAL_MS) return false;
    if (!isExact) return true;
    return FLAM_LANES.includes(note.lane) && note.tick - previous.tick < MAX_EXACT_GRACE_INTERVAL * ticksPerQuarter;
  }

  const noteheads: (Notehead | null)[] = [];
  // A burst is a run of strokes on one staff position, each within a grace interval of the previous one.
  const bursts: number[][] = [];
  const latestBursts = new Map<number, number[]>();
  for (let index = 0; index < notes.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const note = notes[index];
    const y = getStaffPosition(note);
    noteheads.push({ note, noteIndices: [index], y, graceCount: getGraceCount(note) });
    const burst = latestBursts.get(y);
    if (burst && isSameBurst(notes[burst[burst.length - 1]], note)) {
      if (burst.length === 1) bursts.push(burst);
      burst.push(index);
    } else {
      latestBursts.set(y, [index]);
    }
  }
  for (const burst of bursts) {
    const notehead = mergeBurst(notes, burst);
    if (!notehead) continue;
    const mainIndex = burst.find((index) => notes[index] === notehead.note);
    for (const index of burst) noteheads[index] = index === mainIndex ? notehead : null;
  }
  return noteheads;
}

/** Returns the one notehead of a flam, drag or double trigger, or null when the strokes are a fast rhythm. */
function mergeBurst(notes: readonly NoteEvent[], noteIndices: number[]): Notehead | null {
  const strokes = noteIndices.map((index) => notes[index]);
  const extraStrokeCount = strokes.filter(
    (stroke, index) => index > 0 && stroke.timeMs - strokes[index - 1].timeMs > MAX_UNISON_INTERVAL_MS,
  ).length;
  const note = strokes.reduce((loudest, stroke) => (stroke.velocity >= loudest.velocity ? stroke : loudest));
  const endsLouder = note === strokes[strokes.length - 1] && note.velocity > strokes[0].velocity;
  if (extraStrokeCount > (endsLouder ? 2 : 1)) return null;
  const graceCount = Math.max(getGraceCount(note), FLAM_LANES.includes(note.lane) ? extraStrokeCount : 0);
  return { note, noteIndices, y: getStaffPosition(note), graceCount };
}
