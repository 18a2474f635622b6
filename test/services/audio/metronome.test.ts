import { START_DELAY_MS } from '@/lib/engine/practice-engine';
import { LANE_IDS } from '@/lib/score/lanes';

import { expectTimesWithin1Ms } from '../../support/audio-signals';
import { createScore } from '../../support/engine-simulation';
import { createOfflineAudio } from '../../support/offline-audio';

function listBeatTimesMs(startMs, intervalMs, count) {
  return Array.from({ length: count }, (_, index) => START_DELAY_MS + startMs + index * intervalMs);
}

test('each click is within 1 ms of its time across a loop and a tempo change', async () => {
  const audio = createOfflineAudio({ durationMs: 10_000 });
  const engine = audio.createEngine(createScore([]));
  engine.setLoop({ startBar: 0, endBar: 1 });
  engine.startPlayback({ countInBeatCount: 4 });
  audio.advanceTo(4900);
  engine.setRate(1.3);
  const signal = await audio.renderSignal();
  expectTimesWithin1Ms(signal.findOnsetsMs(), [
    ...listBeatTimesMs(0, 500, 10),
    ...listBeatTimesMs(5000, 500 / 1.3, 13),
  ]);
});

test('no click sounds after a pause', async () => {
  const audio = createOfflineAudio();
  const engine = audio.createEngine(createScore([]));
  engine.startPlayback({ countInBeatCount: 0 });
  audio.advanceTo(1000);
  engine.pausePlayback();
  expectTimesWithin1Ms((await audio.renderSignal()).findOnsetsMs(), listBeatTimesMs(0, 500, 2));
});

test('an accent is louder than a beat, and a beat than a subdivision', async () => {
  const { output, renderSignal } = createOfflineAudio();
  ['accent', 'beat', 'subdivision'].forEach((kind, index) => output.scheduleClick(kind, index * 100));
  const signal = await renderSignal();
  expect(signal.getPeak(0, 100)).toBeGreaterThan(1.3 * signal.getPeak(100, 200));
  expect(signal.getPeak(100, 200)).toBeGreaterThan(1.3 * signal.getPeak(200, 300));
});

test('each pulse kind and each lane has its own pitch', async () => {
  const { output, renderSignal } = createOfflineAudio();
  const kinds = ['accent', 'beat', 'subdivision', ...LANE_IDS];
  kinds.forEach((kind, index) => output.scheduleClick(kind, index * 100));
  const signal = await renderSignal();
  const semitones = kinds.map((_, index) =>
    Math.round(12 * Math.log2(signal.getFrequencyHz(index * 100, index * 100 + 40) / 440)),
  );
  expect(new Set(semitones).size).toBe(kinds.length);
});

test.each(['setMetronomeVolume', 'setMasterVolume'])('%s scales a click that is already scheduled', async (method) => {
  const { output, advanceTo, renderSignal } = createOfflineAudio();
  output.scheduleClick('beat', 0);
  output.scheduleClick('beat', 500);
  advanceTo(200);
  output[method](0.25);
  const signal = await renderSignal();
  expect(signal.getPeak(500, 600) / signal.getPeak(0, 100)).toBeCloseTo(0.25);
});
