import { readWaveformChunks, snapToOnset } from '@/lib/audio/analyse-recording';
import { readSpans } from '@/lib/audio/pcm-source';
import { findTappedBar, insertSyncPoint } from '@/lib/audio/sync-points';
import { buildPatternScore } from '@/lib/score/pattern';

import { createAudio, createChordWithBursts } from '../../support/stretch-signals';

/** Bars of 2,000 ms. */
const SCORE = buildPatternScore({ title: 'Quarters', bpm: 120, rows: { kick: 'xxxx' }, barCount: 40 });
const FIRST_POINT = { barPosition: 0, recordingMs: 1000 };

function createReader({ sampleRate, channels: [samples] }) {
  return {
    sampleRate,
    channelCount: 1,
    frameCount: samples.length,
    loadFrames: async () => undefined,
    readFrames: (_, startFrame, frameCount) => readSpans([{ samples, startFrame: 0 }], startFrame, frameCount, 0),
  };
}

test.each([
  [2900, 1],
  [3200, 1],
  [9050, 4],
  [4000, null],
  [200_000, null],
])('a tap at %i ms marks bar index %s', (recordingMs, expectedIndex) => {
  expect(findTappedBar(SCORE, [FIRST_POINT], recordingMs)).toBe(expectedIndex);
});

test('taps on a band that is 15 % slower than the score mark consecutive bars', () => {
  let points = [FIRST_POINT];
  for (let barIndex = 1; barIndex < 30; barIndex++) {
    const recordingMs = 1000 + barIndex * 2300;
    points = insertSyncPoint(points, { barPosition: findTappedBar(SCORE, points, recordingMs), recordingMs });
  }
  expect(points.map(({ barPosition }) => barPosition)).toEqual([...Array(30).keys()]);
});

test('a new point replaces the point of its bar and those that contradict it', () => {
  const points = [1000, 3000, 5000, 7000].map((recordingMs, barPosition) => ({ barPosition, recordingMs }));
  const point = { barPosition: 1, recordingMs: 5500 };
  expect(insertSyncPoint(points, point)).toEqual([points[0], point, points[3]]);
});

test.each([
  [940, 1000],
  [1060, 1000],
  [1090, 1150],
  [600, 600],
])('a point at %i ms snaps to %i ms', async (timeMs, expectedMs) => {
  const reader = createReader(createChordWithBursts(2000, [1000, 1150]));
  expect(Math.abs((await snapToOnset(reader, timeMs)) - expectedMs)).toBeLessThan(2);
});

test('the waveform has one level per 10 ms across chunks', async () => {
  const audio = createAudio(5000, (timeMs) => (timeMs >= 2500 && timeMs < 2520 ? 0.5 : 0), 44_100);
  const levels = [];
  for await (const chunk of readWaveformChunks(createReader(audio))) levels.push(...chunk);
  expect(levels).toHaveLength(500);
  expect(levels.slice(249, 253)).toEqual([0, 0.5, 0.5, 0]);
});
