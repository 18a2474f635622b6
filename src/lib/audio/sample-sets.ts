import { type InstrumentName, INSTRUMENTS } from './instruments';
import { LAYER_VELOCITIES } from './velocity';
import type { DrumVoice } from '../score/voices';

/** A sample set is one FLAC file of equally long samples: a drum's velocity layers or an instrument's notes. */
export type SampleSetName = DrumVoice | InstrumentName;

export function isInstrumentName(name: string): name is InstrumentName {
  return name in INSTRUMENTS;
}

export function getSampleCount(name: SampleSetName): number {
  return isInstrumentName(name) ? INSTRUMENTS[name].sampleCount : LAYER_VELOCITIES.length;
}

/** The name in assets/sounds and in the sound pack: `hihatOpen` is in `hihat-open.flac`. */
export function getSampleFileName(name: SampleSetName): string {
  return `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}.flac`;
}
