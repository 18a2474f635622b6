import type { Conductor } from '../conductor';
import type { MidiTiming } from '../midi/midi-file';
import { assertWithinLimit } from '../parse-error';
import type { Metadata } from './metadata';
import { DIFFICULTIES } from './song';

/** One bit per game pad. Both formats number the pads in this order, from the kick to the fifth pad. */
export const KICK = 1;
export const RED = 2;
export const YELLOW = 4;
export const BLUE = 8;
/** Green in four-lane charts, orange in five-lane charts. */
export const FOURTH_PAD = 16;
/** Green in five-lane charts. */
export const FIFTH_PAD = 32;
export const DOUBLE_KICK = 64;

export const HAND_PADS = [RED, YELLOW, BLUE, FOURTH_PAD, FIFTH_PAD];

export type HihatArticulation = 'open' | 'pedal';

/** Everything at one tick of one difficulty. Each number after `tick` is a mask of pads, which merges duplicates. */
export type Chord = {
  tick: number;
  pads: number;
  /** Cymbal markers in a .chart, tom markers in a .mid. */
  markers: number;
  accents: number;
  ghosts: number;
  isFlam: boolean;
  hihatArticulation: HihatArticulation | undefined;
};

/** `endTick` is exclusive. */
export type TickSpan = { startTick: number; endTick: number };
export type RollPhrase = TickSpan & { padCount: number };
/** A held note, which is a roll in a five-lane chart. */
type Sustain = TickSpan & { pad: number };
type DiscoEvent = { tick: number; isFlipped: boolean };

/** One difficulty. Every list but `sustains` and `fills` is sorted by tick. */
export type DrumTrack = {
  chords: Chord[];
  discoEvents: DiscoEvent[];
  rolls: RollPhrase[];
  sustains: Sustain[];
  fills: TickSpan[];
};

/** The game-pad notes of a notes.chart or notes.mid, before they are mapped to lanes. */
export type Chart = MidiTiming & {
  format: 'chart' | 'mid';
  /** The `[Song]` section of a .chart. */
  metadata: Metadata;
  conductor: Conductor;
  /** False for a .mid that does not opt in, whose velocities are arbitrary. */
  hasDynamics: boolean;
  /** From this tick, a fill phrase is a big rock ending. Infinity without a coda event. */
  codaTick: number;
  /** In the order of `DIFFICULTIES`. */
  tracks: DrumTrack[];
};

export function createDrumTracks(): DrumTrack[] {
  return DIFFICULTIES.map(() => ({ chords: [], discoEvents: [], rolls: [], sustains: [], fills: [] }));
}

/** Editors give every note some length, so only one longer than an eighth-note triplet is held. */
export function isSustain(lengthTicks: number, ticksPerQuarter: number): boolean {
  return lengthTicks > ticksPerQuarter / 3;
}

/** Returns the last chord when it is at `tick`; otherwise appends and returns an empty one. */
export function openChord(chords: Chord[], tick: number): Chord {
  const { length } = chords;
  const lastChord = length > 0 ? chords[length - 1] : undefined;
  if (lastChord?.tick === tick) return lastChord;
  const chord = { tick, pads: 0, markers: 0, accents: 0, ghosts: 0, isFlam: false, hihatArticulation: undefined };
  assertWithinLimit('noteCount', chords.push(chord));
  return chord;
}
