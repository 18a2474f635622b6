import { ONSET_MARGIN_MS, OnsetDetector } from '@/lib/stretch/onset-detector';

import { createPcmSource } from '../../../scripts/lib/pcm-audio';
import { expectTimesWithin1Ms } from '../../support/audio-signals';
import {
  createAudio,
  createBurstSignal,
  createChordWithBursts,
  createNoise,
  getBurstTimesMs,
  getChordValue,
  getTimingErrorsMs,
  getToneValue,
} from '../../support/stretch-signals';

const findOnsetsMs = (audio, startMs = 100, endMs = 1900) =>
  new OnsetDetector(createPcmSource(audio), startMs * 48).findOnsetsUntil(endMs * 48).map((frame) => frame / 48);

test('hits over a held chord are found within 1 ms', () => {
  const timesMs = getBurstTimesMs(2000);
  expectTimesWithin1Ms(findOnsetsMs(createChordWithBursts(2000, timesMs)), timesMs);
});

test('consecutive ranges give the onsets of their union, also when a hit is on their boundary', () => {
  const audio = createChordWithBursts(2000, [200, 450, 575]);
  const detector = new OnsetDetector(createPcmSource(audio), 100 * 48);
  const onsets = [450, 451, 460, 1900].flatMap((endMs) => detector.findOnsetsUntil(endMs * 48));
  expect(onsets.map((frame) => frame / 48)).toEqual(findOnsetsMs(audio));
});

test.each([0, 1])('a hit only in channel %i is found', (channelIndex) => {
  const audio = createAudio(2000, createBurstSignal([500]));
  audio.channels[1 - channelIndex].fill(0);
  expectTimesWithin1Ms(findOnsetsMs(audio), [500]);
});

test('a kick without treble is found', () => {
  const getKickValue = (timeMs) => (timeMs < 0 ? 0 : 0.7 * getToneValue(60, timeMs) * Math.exp(-timeMs / 80));
  const audio = createAudio(2000, (timeMs) => getKickValue(timeMs - 500));
  expectTimesWithin1Ms(findOnsetsMs(audio), [500]);
});

test('a kick that is no louder than the bass and guitar under it is found within 5 ms', () => {
  const timesMs = [410, 790, 1205, 1600];
  const getKickValue = (timeMs) => (timeMs < 0 ? 0 : 0.25 * getToneValue(85, timeMs) * Math.exp(-timeMs / 30));
  const getBandValue = (timeMs) => 0.25 * getToneValue(55, timeMs) + 0.3 * (((timeMs * 0.33) % 1) - 0.5);
  const audio = createAudio(2000, (timeMs) =>
    timesMs.reduce((sum, kickMs) => sum + getKickValue(timeMs - kickMs), getBandValue(timeMs)),
  );
  const onsetsMs = findOnsetsMs(audio, 200);
  expect(onsetsMs).toHaveLength(timesMs.length);
  expect(Math.max(...getTimingErrorsMs(onsetsMs, timesMs))).toBeLessThan(5);
});

test('a ghost note whose treble a cymbal masks is found within 5 ms by its body', () => {
  const timesMs = [410, 790, 1205, 1600];
  const getNoiseValue = createNoise();
  const getBodyValue = (timeMs) => (timeMs < 0 ? 0 : 0.1 * getToneValue(210, timeMs) * Math.exp(-timeMs / 30));
  const getBandValue = (timeMs) => 0.2 * getToneValue(55, timeMs) + 0.04 * getNoiseValue();
  const audio = createAudio(2000, (timeMs) =>
    timesMs.reduce((sum, noteMs) => sum + getBodyValue(timeMs - noteMs), getBandValue(timeMs)),
  );
  expect(Math.max(...getTimingErrorsMs(findOnsetsMs(audio, 200), timesMs))).toBeLessThan(5);
});

test('a weak rise 20 ms before a hit does not replace it', () => {
  const getNoiseValue = createNoise();
  const getLevel = (timeMs) => (timeMs < 480 ? 0.01 : timeMs < 500 ? 0.03 : 0.5);
  const audio = createAudio(1000, (timeMs) => getLevel(timeMs) * getNoiseValue());
  expectTimesWithin1Ms(findOnsetsMs(audio, 400, 600), [500]);
});

// Opus at 64 kbit/s puts 3 ms of such noise before a snare.
test('a pre-echo 15 dB below a hit is not its start', () => {
  const getNoiseValue = createNoise();
  const getLevel = (timeMs) => (timeMs < 497 ? 0.002 : timeMs < 500 ? 0.057 : 0.32);
  const audio = createAudio(1000, (timeMs) => getLevel(timeMs) * getNoiseValue());
  expectTimesWithin1Ms(findOnsetsMs(audio, 400, 600), [500]);
});

test('detection reads only within the declared margin', () => {
  const source = createPcmSource(createChordWithBursts(2000, [735, 1260]));
  const { calls } = jest.spyOn(source, 'readFrames').mock;
  new OnsetDetector(source, 800 * 48).findOnsetsUntil(1200 * 48);
  expect(Math.min(...calls.map(([, frame]) => frame)) / 48).toBeGreaterThan(800 - ONSET_MARGIN_MS);
  expect(Math.max(...calls.map(([, frame, count]) => frame + count)) / 48).toBeLessThan(1200 + ONSET_MARGIN_MS);
});

test('each stroke of an even roll with 40 ms between strokes is found', () => {
  const getBurstValue = createBurstSignal([0]);
  const audio = createAudio(1000, (timeMs) => (timeMs < 200 ? 0 : getBurstValue(timeMs % 40)));
  const expectedTimesMs = Array.from({ length: 10 }, (_, index) => 200 + 40 * index);
  expectTimesWithin1Ms(findOnsetsMs(audio, 100, 580), expectedTimesMs);
});

test.each([
  ['silence', () => 0],
  ['a held chord', getChordValue],
  ['a low bass note', (timeMs) => getToneValue(41, timeMs)],
  ['a low fifth', (timeMs) => 0.4 * (getToneValue(41.2, timeMs) + getToneValue(61.7, timeMs))],
  ['a sawtooth', (timeMs) => ((timeMs * 0.11) % 1) - 0.5],
])('%s has no onset', (_, getValue) => {
  expect(findOnsetsMs(createAudio(2000, getValue))).toEqual([]);
});
