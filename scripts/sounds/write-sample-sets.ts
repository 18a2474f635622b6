import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { getSamplePitch, type InstrumentName, INSTRUMENTS, SUSTAIN_LOOP } from '@/lib/audio/instruments';
import {
  getSampleCount,
  getSampleFileName,
  isInstrumentName,
  SAMPLE_SET_NAMES,
  type SampleSetName,
} from '@/lib/audio/sample-sets';
import { LAYER_VELOCITIES } from '@/lib/audio/velocity';
import { DRUM_CHANNEL } from '@/lib/formats/midi/midi-codes';
import { OTHER_PERCUSSION_PITCHES } from '@/lib/score/general-midi';
import type { DrumVoice } from '@/lib/score/voices';

import {
  applyGain,
  applyTrebleGain,
  convertToMono,
  crossfadeLoop,
  fadeOutSample,
  getFrameCount,
  getLoudnessGain,
  getPeak,
  joinSamples,
  RENDER_SAMPLE_RATE,
  type Sample,
  sliceSample,
  trimSample,
} from './edit-samples';
import { DRUM_LEVELS, type DrumKit, INSTRUMENT_SOURCES } from './sample-sources';
import { buildMidiFile, type MidiFileEvent } from '../../src/lib/formats/midi/build-midi-file';
import { FLUID_SOUNDFONT_FILE, renderMidi, writeAudioFile } from '../lib/render-midi';

const FLUID_LICENCE_FILE = '/usr/share/doc/fluid-soundfont-gm/copyright';

/** At the default tempo and division of a MIDI file. */
const TICKS_PER_SECOND = 960;
const NOTE_INTERVAL_SECONDS = 6;
const CONTROLLERS = { dataEntry: 6, parameterLsb: 100, parameterMsb: 101, allSoundOff: 120 };
const COARSE_TUNING = { parameter: 2, centerValue: 64 };

const MAX_PEAK = 0.89;
const DRUM_LOUDNESS_WINDOW_SECONDS = 0.1;
const INSTRUMENT_LOUDNESS_WINDOW_SECONDS = 0.6;
const INSTRUMENT_VELOCITY = 100;
const PERCUSSION = { rmsDb: -23, durationSeconds: 0.5, sampleRate: 32_000 };
const LOOP_CROSSFADE_SECONDS = 0.25;
/** Separates the loop's end from the next sample, which resampling would otherwise blend into it. */
const LOOP_PADDING_SECONDS = 0.02;
/** The share of a decaying sample that fades out. */
const FADE_OUT_RATIO = 0.4;

export type SampleSetOptions = {
  outputDirectory: string;
  drumKit: DrumKit;
  hasStereoDrums: boolean;
  instrumentSampleRate: number;
  /** Sample length of the instruments that do not loop. */
  decaySeconds: number;
};

type Note = { pitch: number; velocity: number };
type Patch = { soundfontFile: string; channel: number; program: number; tuningSemitones?: number };

/** Writes every sample set as 16-bit FLAC, with the licence of the Fluid soundfont. */
export function writeSampleSets(options: SampleSetOptions): void {
  const { outputDirectory } = options;
  mkdirSync(outputDirectory, { recursive: true });
  for (const name of SAMPLE_SET_NAMES) {
    const { samples, sampleRate } = renderSampleSet(name, options);
    const channels = joinSamples(samples);
    const gain = Math.min(1, MAX_PEAK / getPeak(channels));
    writeAudioFile(
      { channels: applyGain(channels, () => gain), sampleRate: RENDER_SAMPLE_RATE },
      path.join(outputDirectory, getSampleFileName(name)),
      ['--bits', '16', '--rate', `${sampleRate}`, '--compression', '8'],
    );
  }
  copyFileSync(FLUID_LICENCE_FILE, path.join(outputDirectory, 'LICENSE-fluid.txt'));
}

function renderSampleSet(name: SampleSetName, options: SampleSetOptions): { samples: Sample[]; sampleRate: number } {
  if (name === 'percussion') return { samples: renderPercussion(), sampleRate: PERCUSSION.sampleRate };
  if (isInstrumentName(name))
    return { samples: renderInstrument(name, options), sampleRate: options.instrumentSampleRate };
  return { samples: renderDrum(name, options).slice(-getSampleCount(name)), sampleRate: RENDER_SAMPLE_RATE };
}

/** Every sound gets the same attack level, below that of the kit. */
function renderPercussion(): Sample[] {
  const { rmsDb, durationSeconds } = PERCUSSION;
  const notes = OTHER_PERCUSSION_PITCHES.map((pitch) => ({ pitch, velocity: INSTRUMENT_VELOCITY }));
  return renderNotes({ soundfontFile: FLUID_SOUNDFONT_FILE, channel: DRUM_CHANNEL, program: 0 }, notes).map(
    (stereoSample) => {
      const sample = trimSample(convertToMono(stereoSample), durationSeconds);
      const gain = Math.min(getLoudnessGain(sample, rmsDb, DRUM_LOUDNESS_WINDOW_SECONDS), MAX_PEAK / getPeak(sample));
      return applyGain(fadeOutSample(sample, durationSeconds * FADE_OUT_RATIO), () => gain);
    },
  );
}

function renderDrum(voice: DrumVoice, { drumKit, hasStereoDrums }: SampleSetOptions): Sample[] {
  const { pitch, layerTrebleGains, ...patch } = drumKit[voice];
  const { rmsDb, durationSeconds } = DRUM_LEVELS[voice];
  const notes = LAYER_VELOCITIES.map((velocity) => ({ pitch, velocity }));
  return renderNotes({ ...patch, program: 0 }, notes).map((stereoSample, layerIndex) => {
    const channels = hasStereoDrums ? stereoSample : convertToMono(stereoSample);
    const sample = trimSample(applyTrebleGain(channels, layerTrebleGains[layerIndex]), durationSeconds);
    const gain = getLoudnessGain(sample, rmsDb, DRUM_LOUDNESS_WINDOW_SECONDS);
    return applyGain(fadeOutSample(sample, durationSeconds * FADE_OUT_RATIO), () => gain);
  });
}

function renderInstrument(name: InstrumentName, { decaySeconds }: SampleSetOptions): Sample[] {
  const instrument = INSTRUMENTS[name];
  const { program, rmsDb } = INSTRUMENT_SOURCES[name];
  const notes = Array.from({ length: instrument.sampleCount }, (_, index) => ({
    pitch: getSamplePitch(instrument, index),
    velocity: INSTRUMENT_VELOCITY,
  }));
  return renderNotes({ soundfontFile: FLUID_SOUNDFONT_FILE, channel: 0, program }, notes).map((stereoSample) => {
    const monoSample = convertToMono(stereoSample);
    const sample = instrument.isSustained
      ? createLoopedSample(monoSample)
      : fadeOutSample(trimSample(monoSample, decaySeconds), decaySeconds * FADE_OUT_RATIO);
    const gain = getLoudnessGain(sample, rmsDb, INSTRUMENT_LOUDNESS_WINDOW_SECONDS);
    return applyGain(sample, () => gain);
  });
}

function createLoopedSample(sample: Sample): Sample {
  const { startSeconds, endSeconds } = SUSTAIN_LOOP;
  const trimmedSample = trimSample(sample, endSeconds + LOOP_PADDING_SECONDS);
  const loopedSample = crossfadeLoop(trimmedSample, startSeconds, endSeconds, LOOP_CROSSFADE_SECONDS);
  return fadeOutSample(loopedSample, LOOP_PADDING_SECONDS / 2);
}

/** Renders `notes` one after another and returns each as its own stereo sample. */
function renderNotes({ soundfontFile, channel, program, tuningSemitones = 0 }: Patch, notes: Note[]): Sample[] {
  function createControllerEvent(tick: number, controller: number, value: number): MidiFileEvent {
    return { tick, type: 'controller', channel, controller, value };
  }
  const intervalTicks = NOTE_INTERVAL_SECONDS * TICKS_PER_SECOND;
  const paddingTicks = TICKS_PER_SECOND / 4;
  const durationTicks = intervalTicks - 2 * paddingTicks;
  const events: MidiFileEvent[] = [
    { tick: 0, type: 'program', channel, program },
    createControllerEvent(0, CONTROLLERS.parameterMsb, 0),
    createControllerEvent(0, CONTROLLERS.parameterLsb, COARSE_TUNING.parameter),
    createControllerEvent(0, CONTROLLERS.dataEntry, COARSE_TUNING.centerValue + tuningSemitones),
    ...notes.flatMap((note, index): MidiFileEvent[] => [
      { tick: index * intervalTicks + paddingTicks, type: 'note', channel, durationTicks, ...note },
      createControllerEvent((index + 1) * intervalTicks - paddingTicks, CONTROLLERS.allSoundOff, 0),
    ]),
  ];
  const { channels } = renderMidi(buildMidiFile([{ events }]), { soundfontFile, sampleRate: RENDER_SAMPLE_RATE });
  const frameCount = getFrameCount(NOTE_INTERVAL_SECONDS);
  return notes.map((_, index) => sliceSample(channels, index * frameCount, frameCount));
}
