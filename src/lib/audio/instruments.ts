import { clamp } from '../math';

const SAMPLE_INTERVAL_SEMITONES = 6;
/** Notes further outside an instrument's range move by octaves. The native playback rate is limited to 4. */
const MAX_TRANSPOSITION_SEMITONES = 24;

/** The span that every sample of a sustained instrument repeats. */
export const SUSTAIN_LOOP = { startSeconds: 0.5, endSeconds: 1.25 };

export type Instrument = {
  /** MIDI note of the first sample. */
  lowestPitch: number;
  sampleCount: number;
  isSustained: boolean;
  /** Time constant of the fade after a note ends. */
  releaseMs: number;
};

export const INSTRUMENTS = {
  piano: { lowestPitch: 33, sampleCount: 10, isSustained: false, releaseMs: 50 },
  electricPiano: { lowestPitch: 42, sampleCount: 8, isSustained: false, releaseMs: 50 },
  organ: { lowestPitch: 42, sampleCount: 8, isSustained: true, releaseMs: 15 },
  acousticGuitar: { lowestPitch: 42, sampleCount: 7, isSustained: false, releaseMs: 50 },
  cleanGuitar: { lowestPitch: 42, sampleCount: 7, isSustained: false, releaseMs: 30 },
  distortionGuitar: { lowestPitch: 40, sampleCount: 8, isSustained: true, releaseMs: 20 },
  bass: { lowestPitch: 28, sampleCount: 6, isSustained: false, releaseMs: 20 },
  strings: { lowestPitch: 39, sampleCount: 9, isSustained: true, releaseMs: 90 },
  brass: { lowestPitch: 45, sampleCount: 7, isSustained: true, releaseMs: 35 },
  saxophone: { lowestPitch: 50, sampleCount: 6, isSustained: true, releaseMs: 25 },
  flute: { lowestPitch: 62, sampleCount: 5, isSustained: true, releaseMs: 35 },
  synthLead: { lowestPitch: 48, sampleCount: 7, isSustained: true, releaseMs: 20 },
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;

/** Each entry covers the zero-based General MIDI programs after the previous entry, up to `lastProgram`. */
const PROGRAM_RANGES: { lastProgram: number; name: InstrumentName }[] = [
  { lastProgram: 3, name: 'piano' },
  { lastProgram: 15, name: 'electricPiano' },
  { lastProgram: 23, name: 'organ' },
  { lastProgram: 25, name: 'acousticGuitar' },
  { lastProgram: 28, name: 'cleanGuitar' },
  { lastProgram: 31, name: 'distortionGuitar' },
  { lastProgram: 39, name: 'bass' },
  { lastProgram: 44, name: 'strings' },
  { lastProgram: 46, name: 'acousticGuitar' },
  { lastProgram: 47, name: 'bass' },
  { lastProgram: 54, name: 'strings' },
  { lastProgram: 63, name: 'brass' },
  { lastProgram: 71, name: 'saxophone' },
  { lastProgram: 79, name: 'flute' },
  { lastProgram: 87, name: 'synthLead' },
  { lastProgram: 103, name: 'strings' },
  { lastProgram: 108, name: 'acousticGuitar' },
  { lastProgram: 111, name: 'saxophone' },
  { lastProgram: 114, name: 'electricPiano' },
];

/** Returns null for programs 115 to 127, which are unpitched percussion and sound effects. */
export function getInstrumentName(program: number): InstrumentName | null {
  return PROGRAM_RANGES.find(({ lastProgram }) => program <= lastProgram)?.name ?? null;
}

export function getSamplePitch({ lowestPitch }: Instrument, sampleIndex: number): number {
  return lowestPitch + sampleIndex * SAMPLE_INTERVAL_SEMITONES;
}

/** Returns the sample nearest to `pitch` and the rate that transposes it there. */
export function selectSample(instrument: Instrument, pitch: number): { sampleIndex: number; playbackRate: number } {
  const nearestIndex = Math.round((pitch - instrument.lowestPitch) / SAMPLE_INTERVAL_SEMITONES);
  const sampleIndex = clamp(nearestIndex, 0, instrument.sampleCount - 1);
  let semitones = pitch - getSamplePitch(instrument, sampleIndex);
  while (Math.abs(semitones) > MAX_TRANSPOSITION_SEMITONES) semitones -= 12 * Math.sign(semitones);
  return { sampleIndex, playbackRate: 2 ** (semitones / 12) };
}
