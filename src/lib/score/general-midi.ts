import type { NoteEvent } from './score';
import type { DrumVoice } from './voices';

export type KitNote = Pick<NoteEvent, 'lane' | 'articulation'>;

/** The program of a backing track whose pitches are General MIDI percussion notes. */
export const PERCUSSION_PROGRAM = 128;

export const COWBELL_PITCH = 56;

/** The percussion notes of General MIDI 2 and GS. */
const PERCUSSION_RANGE = { lowestPitch: 27, highestPitch: 87 };

/** The kit notes of files, by General MIDI note number. 22 and 26 are Roland's hi-hat edge. */
export const GENERAL_MIDI_KIT: Partial<Record<number, KitNote>> = {
  22: { lane: 'hihat' },
  26: { lane: 'hihat', articulation: 'open' },
  35: { lane: 'kick' },
  36: { lane: 'kick' },
  37: { lane: 'snare', articulation: 'sideStick' },
  38: { lane: 'snare' },
  40: { lane: 'snare' },
  41: { lane: 'tom3' },
  42: { lane: 'hihat' },
  43: { lane: 'tom3' },
  44: { lane: 'hihat', articulation: 'pedal' },
  45: { lane: 'tom2' },
  46: { lane: 'hihat', articulation: 'open' },
  47: { lane: 'tom2' },
  48: { lane: 'tom1' },
  49: { lane: 'crash' },
  50: { lane: 'tom1' },
  51: { lane: 'ride' },
  52: { lane: 'crash', articulation: 'china' },
  53: { lane: 'ride', articulation: 'bell' },
  55: { lane: 'crash', articulation: 'splash' },
  57: { lane: 'crash', articulation: 'secondCrash' },
  59: { lane: 'ride' },
};

export const GENERAL_MIDI_NOTES: Record<DrumVoice, number> = {
  kick: 36,
  snare: 38,
  sideStick: 37,
  hihatClosed: 42,
  hihatOpen: 46,
  hihatPedal: 44,
  tom1: 48,
  tom2: 45,
  tom3: 43,
  crash: 49,
  secondCrash: 57,
  china: 52,
  splash: 55,
  ride: 51,
  rideBell: 53,
};

/** The percussion notes that have no lane, in ascending order. */
export const OTHER_PERCUSSION_PITCHES = Array.from({ length: 128 }, (_, pitch) => pitch).filter(
  (pitch) => isPercussionPitch(pitch) && !GENERAL_MIDI_KIT[pitch],
);

export function isPercussionPitch(pitch: number): boolean {
  return Number.isInteger(pitch) && pitch >= PERCUSSION_RANGE.lowestPitch && pitch <= PERCUSSION_RANGE.highestPitch;
}
