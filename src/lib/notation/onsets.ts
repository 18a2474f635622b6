import { EIGHTH, QUARTER, SIXTEENTH } from './durations';
import { collectNoteheads, MAX_UNISON_INTERVAL_MS, NOTES_PER_STEP } from './noteheads';
import type { Notehead, PrintedPart } from './rhythm-types';
import type { Subdivision, TimingFeel } from './timing-feel';
import type { Task } from '../task';

const MAX_PLAYED_CHORD_SPREAD_MS = 35;
const MAX_SOFT_VELOCITY = 45;
const SOFT_STROKE_WEIGHT = 0.4;
const PEDAL_WEIGHT = 0.15;

/** The grid against which a player's drift is measured. */
const DRIFT_GRIDS: Record<Subdivision, number> = {
  straight: SIXTEENTH,
  swungEighths: QUARTER / 3,
  swungSixteenths: EIGHTH,
};
const MAX_DRIFT = 0.1 * QUARTER;
/** Drift is averaged over this many onsets on each side. */
const DRIFT_RADIUS = 6;

/** Noteheads that are struck together. */
export type Onset = {
  /** Unquantised rhythm units from the start of the score. */
  position: number;
  noteheads: Notehead[];
  /** One bit per instrument. */
  instrumentMask: number;
  /** Influence on the choice of grid, up to 1. */
  weight: number;
};

/** Groups the notes of `part` into chords in tick order. */
export function* collectOnsets(part: PrintedPart, ticksPerQuarter: number, feel: TimingFeel): Task<Onset[]> {
  const noteheads = yield* collectNoteheads(part, ticksPerQuarter, feel.isExact);
  const maxSpreadMs = feel.isExact ? MAX_UNISON_INTERVAL_MS : MAX_PLAYED_CHORD_SPREAD_MS;
  const onsets: Onset[] = [];
  let onset: Onset | undefined;
  let isSorted = true;
  for (let index = 0; index < noteheads.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const notehead = noteheads[index];
    const { note } = notehead;
    const position = ((note.tick - feel.biasTicks) * QUARTER) / ticksPerQuarter;
    const { instrumentMask } = notehead.symbol;
    const weight = feel.isExact ? 1 : getPlayedWeight(note);
    if (onset && note.timeMs - onset.noteheads[0].note.timeMs <= maxSpreadMs) {
      onset.noteheads.push(notehead);
      onset.position += (position - onset.position) / onset.noteheads.length;
      onset.instrumentMask |= instrumentMask;
      onset.weight = Math.max(onset.weight, weight);
    } else {
      if (onset && position < onset.position) isSorted = false;
      onset = { position, noteheads: [notehead], instrumentMask, weight };
      onsets.push(onset);
    }
  }
  // Swing can make a note sound after one that is written later.
  if (!isSorted) onsets.sort((first, second) => first.position - second.position);
  if (!feel.isExact) yield* removeDrift(onsets, DRIFT_GRIDS[feel.subdivision]);
  return onsets;
}

/** Divides `onsets` between the hands and the feet. Those of one voice at the same position become one. */
export function splitOnsets(onsets: readonly Onset[]): { hands: Onset[]; feet: Onset[] } {
  const hands: Onset[] = [];
  const feet: Onset[] = [];
  for (let onsetIndex = 0; onsetIndex < onsets.length; onsetIndex++) {
    const { position, noteheads } = onsets[onsetIndex];
    for (let index = 0; index < noteheads.length; index++) {
      const { isFoot, instrumentMask } = noteheads[index].symbol;
      const voice = isFoot ? feet : hands;
      const last = voice.length > 0 ? voice[voice.length - 1] : null;
      if (last?.position === position) {
        last.noteheads.push(noteheads[index]);
        last.instrumentMask |= instrumentMask;
      } else {
        voice.push({ position, noteheads: [noteheads[index]], instrumentMask, weight: 1 });
      }
    }
  }
  return { hands, feet };
}

/** Soft strokes and the hi-hat foot are played less precisely than the rest. */
function getPlayedWeight({ articulation, velocity }: Notehead['note']): number {
  if (articulation === 'pedal') return PEDAL_WEIGHT;
  return velocity <= MAX_SOFT_VELOCITY ? SOFT_STROKE_WEIGHT : 1;
}

/** Subtracts the error that each onset shares with its neighbours, as when a player rushes a whole phrase. */
function* removeDrift(onsets: readonly Onset[], gridLength: number): Task<void> {
  const errorSums = [0];
  for (let index = 0; index < onsets.length; index++) {
    const { position } = onsets[index];
    const error = position - Math.round(position / gridLength) * gridLength;
    errorSums.push(errorSums[index] + (Math.abs(error) < MAX_DRIFT ? error : 0));
  }
  for (let index = 0; index < onsets.length; index++) {
    if (index % NOTES_PER_STEP === 0) yield 0;
    const start = Math.max(0, index - DRIFT_RADIUS);
    const end = Math.min(onsets.length, index + DRIFT_RADIUS + 1);
    onsets[index].position -= (errorSums[end] - errorSums[start]) / (end - start);
  }
}
