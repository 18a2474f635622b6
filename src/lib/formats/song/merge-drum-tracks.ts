import { findLowerBound } from '../../binary-search';
import type { Task } from '../../task';
import { mergeByTick } from '../midi/merge-by-tick';
import { ITEMS_PER_STEP, scaleProgress } from '../task-steps';
import { type Chord, DOUBLE_KICK, type DrumTrack, KICK, openChord } from './chart';

const KICKS = KICK | DOUBLE_KICK;

/** Adds to `track` what another MIDI track says about the same difficulty. */
export type TrackMerge = (track: DrumTrack, other: DrumTrack) => Task<void>;

function findChord(chords: readonly Chord[], tick: number): Chord | undefined {
  const chord = chords.at(findLowerBound(chords, tick, (candidate) => candidate.tick));
  return chord?.tick === tick ? chord : undefined;
}

/** Takes the open hi-hats of `PART REAL_DRUMS_PS`. A note that `track` asks of a hand does not become a pedal note. */
export const mergeOpenHihats: TrackMerge = function* (track, other) {
  for (const [index, { tick, hihatArticulation }] of other.chords.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield index / other.chords.length;
    const chord = hihatArticulation === 'open' && findChord(track.chords, tick);
    if (chord) chord.hihatArticulation = hihatArticulation;
  }
};

/** `PART DRUMS_2X` writes both pedals as the kick, so the kicks that only it has are the second pedal's. */
export const mergeDoubleKicks: TrackMerge = function* (track, other) {
  const addedChords: Chord[] = [];
  for (const [index, { tick, pads }] of other.chords.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield (0.5 * index) / other.chords.length;
    if ((pads & KICKS) === 0) continue;
    const chord = findChord(track.chords, tick) ?? openChord(addedChords, tick);
    if ((chord.pads & KICKS) === 0) chord.pads |= DOUBLE_KICK;
  }
  track.chords = yield* scaleProgress(mergeByTick([track.chords, addedChords]), 0.5, 1);
};
