import { findOnsets } from '@/lib/stretch/find-onsets';

import { createPcmSource } from '../../../scripts/lib/pcm-audio';
import { expectTimesWithin1Ms } from '../../support/audio-signals';
import {
  createAudio,
  createBurstSignal,
  createChordWithBursts,
  getBurstTimesMs,
  getChordValue,
  getToneValue,
} from '../../support/stretch-signals';

const findOnsetsMs = (audio, startMs = 100, endMs = 1900) =>
  findOnsets(createPcmSource(audio), startMs * 48, endMs * 48).map((frame) => frame / 48);

test('hits over a held chord are found within 1 ms', () => {
  const timesMs = getBurstTimesMs(2000);
  expectTimesWithin1Ms(findOnsetsMs(createChordWithBursts(2000, timesMs)), timesMs);
});

test('consecutive ranges give the onsets of their union, also when a hit is on their boundary', () => {
  const audio = createChordWithBursts(2000, [200, 450, 575]);
  expect([...findOnsetsMs(audio, 100, 450), ...findOnsetsMs(audio, 450, 1900)]).toEqual(findOnsetsMs(audio));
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

test.each([
  ['silence', () => 0],
  ['a held chord', getChordValue],
  ['a low bass note', (timeMs) => getToneValue(41, timeMs)],
  ['a sawtooth', (timeMs) => ((timeMs * 0.11) % 1) - 0.5],
])('%s has no onset', (_, getValue) => {
  expect(findOnsetsMs(createAudio(2000, getValue))).toEqual([]);
});
