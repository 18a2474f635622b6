import { getInstrumentName, type InstrumentName, INSTRUMENTS } from './instruments';
import { LAYER_VELOCITIES } from './velocity';
import { OTHER_PERCUSSION_PITCHES, PERCUSSION_PROGRAM } from '../score/general-midi';
import { DRUM_VOICES, type DrumVoice } from '../score/voices';

/**
 * A sample set is one FLAC file of equally long samples: a drum's velocity layers, an instrument's notes, or one
 * stroke of each of `OTHER_PERCUSSION_PITCHES`.
 */
export type SampleSetName = DrumVoice | InstrumentName | 'percussion';

export const SAMPLE_SET_NAMES: readonly SampleSetName[] = [
  ...DRUM_VOICES,
  ...Object.keys(INSTRUMENTS).filter(isInstrumentName),
  'percussion',
];

/** These cymbals are long and nearly always struck hard, so they have only the loudest layer. */
const SINGLE_LAYER_VOICES: readonly SampleSetName[] = ['secondCrash', 'china', 'splash'];

export function isInstrumentName(name: string): name is InstrumentName {
  return name in INSTRUMENTS;
}

export function getSampleCount(name: SampleSetName): number {
  if (name === 'percussion') return OTHER_PERCUSSION_PITCHES.length;
  if (isInstrumentName(name)) return INSTRUMENTS[name].sampleCount;
  return SINGLE_LAYER_VOICES.includes(name) ? 1 : LAYER_VELOCITIES.length;
}

/** Returns the set that a backing track of `program` needs beside the drum voices, or null when it is silent. */
export function getProgramSampleSet(program: number): SampleSetName | null {
  return program === PERCUSSION_PROGRAM ? 'percussion' : getInstrumentName(program);
}

/** The name in assets/sounds and in the sound pack: `hihatOpen` is in `hihat-open.flac`. */
export function getSampleFileName(name: SampleSetName): string {
  return `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}.flac`;
}
