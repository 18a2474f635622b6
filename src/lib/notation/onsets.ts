import { EIGHTH, QUARTER, SIXTEENTH } from './durations';
import { collectNoteheads, MAX_UNISON_INTERVAL_MS, NOTES_PER_STEP } from './noteheads';
import type { Notehead } from './rhythm-types';
import type { Subdivision, TimingFeel } from './timing-feel';
import { getMean } from '../math';
import type { NoteEvent } from '../score/score';
import type { Task } from '../task';

const MAX_PLAYED_CHORD_SPREAD_MS = 35;
const MAX_SOFT_VELOCITY = 45;
const SOFT_STROKE_WEIGHT = 0.4;
const PEDAL_WEIGHT = 0.15;

/** The grid against which a player's drift is measured. */
const DRIFT_GRIDS: Record<Subdivision, number> = { straight: SIXTEENTH, triplet: QUARTER / 3, swungSixteenths: EIGHTH };
const MAX_DRIFT = 0.1 * QUARTER;
/** Drift is averaged over this many onsets on each side. */
const DRIFT_RADIUS = 6;

/** Noteheads that are struck together. */
export type Onset = {
  /** Unquantised rhythm units from the start of the score. */
  position: number;
  noteheads: Notehead[];
  /** One bit per staff position. */
  positionMask: number;
  /** Influence on the choice of grid, up to 1. */
  weight: number;
};

/** Groups `notes` into chords in tick order. */
export function* collectOnsets(notes: readonly NoteEvent[], ticksPerQuarter: number, feel: TimingFeel): Task<Onset[]> {
  const noteheads = yield* collectNoteheads(notes, ticksPerQuarter, feel.isExact);
  const maxSpreadMs = feel.isExact ? MAX_UNISON_INTERVAL_MS : MAX_PLAYED_CHORD_SPREAD_MS;
  const onsets: Onset[] = [];
  let onset: Onset | undefined;
  let isSorted = true;
  for (let index = 0; index < noteheads.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const notehead = noteheads[index];
    const { note } = notehead;
    const position = ((note.tick - feel.biasTicks) * QUARTER) / ticksPerQuarter;
    const positionMask = 1 << (2 * notehead.y + 2);
    const weight = feel.isExact ? 1 : getPlayedWeight(note);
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
  if (!isSorted) onsets.sort((first, second) => first.position - second.position);
  if (!feel.isExact) yield* removeDrift(onsets, DRIFT_GRIDS[feel.subdivision]);
  return onsets;
}

/** Soft strokes and the hi-hat foot are played less precisely than the rest. */
function getPlayedWeight({ articulation, velocity }: NoteEvent): number {
  if (articulation === 'pedal') return PEDAL_WEIGHT;
  return velocity <= MAX_SOFT_VELOCITY ? SOFT_STROKE_WEIGHT : 1;
}

/** Subtracts the error that each onset shares with its neighbours, as when a player rushes a whole phrase. */
function* removeDrift(onsets: readonly Onset[], gridLength: number): Task<void> {
  const errors = onsets.map(({ position }) => {
    const error = position - Math.round(position / gridLength) * gridLength;
    return Math.abs(error) < MAX_DRIFT ? error : 0;
  });
  for (let index = 0; index < onsets.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    onsets[index].position -= getMean(errors.slice(Math.max(0, index - DRIFT_RADIUS), index + DRIFT_RADIUS + 1));
  }
}
