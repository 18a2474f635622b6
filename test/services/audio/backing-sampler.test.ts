import { getSamplePitch, INSTRUMENTS } from '@/lib/audio/instruments';
import { isInstrumentName } from '@/lib/audio/sample-sets';
import { OTHER_PERCUSSION_PITCHES, PERCUSSION_PROGRAM } from '@/lib/score/general-midi';

import { buildWavFile } from '../../../dev/build-wav-file';
import { createOfflineAudio, FULL_SCALE, readBundledSamples } from '../../support/offline-audio';

const ORGAN_PROGRAM = 16;
const SAMPLE_DURATION_MS = 1300;
const NOTE = { trackIndex: 0, program: ORGAN_PROGRAM, pitch: 60, velocity: 127, timeMs: 200, durationMs: 500 };

const getPitchHz = (pitch) => 440 * 2 ** ((pitch - 69) / 12);

/** Replaces the organ by samples with the value `getValue(timeMs, pitch)`. */
async function prepareSyntheticOrgan(getValue) {
  const bytes = buildWavFile(INSTRUMENTS.organ.sampleCount * SAMPLE_DURATION_MS, (timeMs) =>
    getValue(timeMs, getSamplePitch(INSTRUMENTS.organ, Math.floor(timeMs / SAMPLE_DURATION_MS))),
  );
  const audio = createOfflineAudio({
    readBundledSamples: async (name) => (name === 'organ' ? bytes : readBundledSamples(name)),
  });
  await audio.output.preparePlayback([{ program: ORGAN_PROGRAM }]);
  return audio;
}

test('only the instruments of the score are read, once each', async () => {
  const { output, host } = createOfflineAudio();
  await output.preparePlayback([{ program: 33 }, { program: 34 }, { program: 30 }, { program: 127 }]);
  await output.preparePlayback([{ program: 33 }]);
  expect(host.readBundledSamples.mock.calls.flat().filter(isInstrumentName)).toEqual(['bass', 'distortionGuitar']);
});

test.each([30, 60, 69, 100])('note %i sounds at its pitch', async (pitch) => {
  const audio = await prepareSyntheticOrgan((timeMs, samplePitch) =>
    Math.sin((2 * Math.PI * getPitchHz(samplePitch) * timeMs) / 1000),
  );
  audio.output.scheduleBackingNote({ ...NOTE, pitch });
  expect((await audio.renderSignal()).getFrequencyHz(220, 600) / getPitchHz(pitch)).toBeCloseTo(1, 3);
});

test('a sustained note keeps its level beyond the length of its sample', async () => {
  const { output, renderSignal } = createOfflineAudio({ durationMs: 6000 });
  await output.preparePlayback([{ program: ORGAN_PROGRAM }]);
  output.scheduleBackingNote({ ...NOTE, durationMs: 5000 });
  const signal = await renderSignal();
  expect(signal.getPeak(4200, 5200)).toBeCloseTo(signal.getPeak(700, 1700));
  expect(signal.getMaxStep(1000)).toBeLessThan(1.5 * signal.getMaxStep(300, 1000));
});

test('a note fades out after its duration', async () => {
  const { output, renderSignal } = await prepareSyntheticOrgan(() => 1);
  output.scheduleBackingNote(NOTE);
  const signal = await renderSignal();
  expect(signal.getValue(699)).toBeCloseTo(FULL_SCALE);
  expect(signal.getMaxStep(300)).toBeLessThan(0.005);
  expect(signal.getPeak(900)).toBe(0);
});

test('each track has its own volume, which defaults to 1', async () => {
  const { output, renderSignal } = await prepareSyntheticOrgan(() => 1);
  output.scheduleBackingNote(NOTE);
  output.setBackingVolumes([0.2]);
  output.scheduleBackingNote({ ...NOTE, trackIndex: 1, timeMs: 1000 });
  const signal = await renderSignal();
  expect(signal.getValue(500)).toBeCloseTo(0.2 * FULL_SCALE);
  expect(signal.getValue(1300)).toBeCloseTo(FULL_SCALE);
});

test.each([
  ['simultaneous', 0],
  ['overlapping', 2],
])('100 %s notes sound as 48 voices', async (_, intervalMs) => {
  const { output, renderSignal } = await prepareSyntheticOrgan(() => 0.01);
  for (let index = 0; index < 100; index++) output.scheduleBackingNote({ ...NOTE, timeMs: 200 + index * intervalMs });
  expect((await renderSignal()).getValue(600) / (0.01 * FULL_SCALE)).toBeCloseTo(48);
});

describe('percussion', () => {
  const [SNARE, COWBELL] = [38, 56];

  async function preparePercussion(options) {
    const audio = createOfflineAudio(options);
    await audio.output.preparePlayback([{ program: PERCUSSION_PROGRAM }]);
    return audio;
  }

  test('each other percussion note has its own sample', async () => {
    const getSampleHz = (sampleIndex) => 200 + 10 * sampleIndex;
    const bytes = buildWavFile(OTHER_PERCUSSION_PITCHES.length * 500, (timeMs) =>
      Math.sin((2 * Math.PI * getSampleHz(Math.floor(timeMs / 500)) * timeMs) / 1000),
    );
    const { output, renderSignal } = await preparePercussion({ readBundledSamples: async () => bytes });
    output.scheduleBackingNote({ ...NOTE, program: PERCUSSION_PROGRAM, pitch: COWBELL });
    // Notes 27 to 34, the clap and the tambourine precede the cowbell.
    expect((await renderSignal()).getFrequencyHz(220, 600)).toBeCloseTo(getSampleHz(10), 0);
  });

  test.each([SNARE, COWBELL])('note %i sounds on time', async (pitch) => {
    const { output, renderSignal } = await preparePercussion();
    output.scheduleBackingNote({ ...NOTE, program: PERCUSSION_PROGRAM, pitch });
    expect((await renderSignal()).findOnsetsMs(0.001)[0]).toBeCloseTo(NOTE.timeMs, -0.5);
  });

  test.each([SNARE, COWBELL])('note %i follows the volume of its track', async (pitch) => {
    const { output, renderSignal } = await preparePercussion();
    output.setBackingVolumes([0]);
    output.scheduleBackingNote({ ...NOTE, program: PERCUSSION_PROGRAM, pitch });
    expect((await renderSignal()).getPeak(0, 900)).toBeLessThan(1e-4);
  });
});
