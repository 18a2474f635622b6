import * as fc from 'fast-check';

import { STRETCH_MARGINS_MS, TimeStretcher } from '@/lib/stretch/time-stretcher';

import { createPcmSource, stretchAudio } from '../../../scripts/lib/pcm-audio';
import { createSignal } from '../../support/audio-signals';
import {
  createAudio,
  createChordWithBursts,
  findBurstTimesMs,
  getBurstTimesMs,
  getChordValue,
  getPitchErrorCents,
  getTimingErrorsMs,
  getToneToResidualDb,
  getToneValue,
} from '../../support/stretch-signals';

const DURATION_MS = 3500;
const BURST_TIMES_MS = getBurstTimesMs(DURATION_MS);
const BURSTS = createChordWithBursts(DURATION_MS, BURST_TIMES_MS);
const CHORD = createAudio(2000, getChordValue);

function renderChannel(source, startFrame, rate, windowFrameCounts) {
  const stretcher = new TimeStretcher(source, startFrame, rate);
  return windowFrameCounts.flatMap((frameCount) => {
    const channel = new Float32Array(frameCount);
    stretcher.renderFrames([channel]);
    return [...channel];
  });
}

function expectBurstsAt(audio, expectedTimesMs) {
  const timesMs = findBurstTimesMs(audio);
  expect(timesMs).toHaveLength(expectedTimesMs.length);
  expect(Math.max(...getTimingErrorsMs(timesMs, expectedTimesMs))).toBeLessThan(3);
}

test('rate 1 returns the source samples', () => {
  expect(Buffer.from(stretchAudio(BURSTS, 1).channels[0].buffer).equals(Buffer.from(BURSTS.channels[0].buffer))).toBe(
    true,
  );
});

describe.each([0.25, 0.4, 0.7, 0.95, 1.5, 2])('at rate %d', (rate) => {
  test('each hit sounds once, within 3 ms of its scaled time', () => {
    expectBurstsAt(
      stretchAudio(BURSTS, rate),
      BURST_TIMES_MS.map((timeMs) => timeMs / rate),
    );
  });

  test('a tone keeps its pitch within 5 cents', () => {
    const tone = createAudio(3000, (timeMs) => getToneValue(440, timeMs));
    expect(getPitchErrorCents(stretchAudio(tone, rate), 440)).toBeLessThan(5);
  });

  test('splices add no discontinuity to a chord', () => {
    const getMaxStep = ({ channels, sampleRate }) => createSignal(channels[0], sampleRate).getMaxStep();
    expect(getMaxStep(stretchAudio(CHORD, rate))).toBeLessThan(1.2 * getMaxStep(CHORD));
  });
});

// soundtouchjs 0.3.0 reaches 11.7 dB on this chord.
test('a chord at half speed is at least 12 dB above its residual', () => {
  expect(getToneToResidualDb(stretchAudio(CHORD, 0.5))).toBeGreaterThan(12);
});

test.each([8000, 22_050, 44_100])('hits stay on time at a sample rate of %i', (sampleRate) => {
  const audio = stretchAudio(createChordWithBursts(DURATION_MS, BURST_TIMES_MS, sampleRate), 0.5);
  const errorsMs = getTimingErrorsMs(
    findBurstTimesMs(audio, 0.1),
    BURST_TIMES_MS.map((timeMs) => 2 * timeMs),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(3);
});

test('a hit just after the start frame is on time', () => {
  const samples = renderChannel(createPcmSource(BURSTS), 195 * 48, 0.25, [4800]);
  expectBurstsAt({ sampleRate: 48_000, channels: [samples] }, [20]);
});

test('the 8 ms before a hit are copied unchanged with it', () => {
  const source = createChordWithBursts(1000, [500]);
  const [samples] = stretchAudio(source, 0.5).channels;
  const expectedSamples = source.channels[0].subarray(492 * 48, 510 * 48);
  expect(Buffer.from(samples.buffer).includes(Buffer.from(expectedSamples.slice().buffer))).toBe(true);
});

test('the output does not depend on the lengths of the windows', () => {
  const source = createPcmSource(BURSTS);
  const property = fc.property(
    fc.constantFrom(0.3, 0.8, 1, 1.7),
    fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 5, maxLength: 12 }),
    (rate, frameCounts) => {
      const samples = renderChannel(source, 9000, rate, frameCounts);
      const expectedSamples = renderChannel(source, 9000, rate, [samples.length]);
      expect(samples.every((sample, index) => sample === expectedSamples[index])).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('analysing ahead does not change the output', () => {
  const source = createPcmSource(BURSTS);
  const stretcher = new TimeStretcher(source, 0, 1.5);
  const channel = new Float32Array(24_000);
  while (stretcher.analyzeNextBlock(channel.length));
  stretcher.renderFrames([channel]);
  const expectedSamples = renderChannel(source, 0, 1.5, [channel.length]);
  expect(channel.every((sample, index) => sample === expectedSamples[index])).toBe(true);
});

test.each([0.1, 0.7, 3])('rendering at rate %d reads only within the declared margins', (rate) => {
  const source = createPcmSource(BURSTS);
  const readFrames = jest.spyOn(source, 'readFrames');
  const stretcher = new TimeStretcher(source, 0, rate);
  for (let timeMs = 0; timeMs * rate < 2000; timeMs += 250) {
    readFrames.mockClear();
    while (stretcher.analyzeNextBlock(250 * 48));
    stretcher.renderFrames([new Float32Array(250 * 48)]);
    const reads = readFrames.mock.calls;
    expect(Math.min(...reads.map(([, frame]) => frame)) / 48).toBeGreaterThan(
      timeMs * rate - STRETCH_MARGINS_MS.before,
    );
    expect(Math.max(...reads.map(([, frame, count]) => frame + count)) / 48).toBeLessThan(
      (timeMs + 250) * rate + STRETCH_MARGINS_MS.after,
    );
  }
});
