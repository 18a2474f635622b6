import { buildPatternScore } from '@/lib/score/pattern';
import { updateKitTiming } from '@/stores/kits/known-kits-store';

import { replayNotes } from '../../dev/kit/replay-notes';
import { createScore } from '../support/engine-simulation';
import { startKitSimulation } from '../support/kit-simulation';

const GROOVE = buildPatternScore({ bpm: 120, barCount: 2, rows: { hihat: 'xxxxxxop', snare: '-f-d', kick: 'x-x-' } });
const JUDGED_NOTE_COUNT = 22;

async function startReplay(replayOptions = {}, { score = GROOVE, latencyMs = 0, ...engineOptions } = {}) {
  const kit = await startKitSimulation();
  updateKitTiming({ name: 'TD-17', transport: 'usb' }, { latencyMs });
  const engine = kit.startEngine(score, engineOptions);
  replayNotes(kit.midiInput, engine, replayOptions);
  return { ...kit, engine };
}

async function replayScore(replayOptions, engineOptions) {
  const { engine, advanceTo } = await startReplay(replayOptions, engineOptions);
  advanceTo(10_000);
  return engine.getResult();
}

function getDistinctErrorsMs({ hitErrors }) {
  return [...new Set(hitErrors.map(({ errorMs }) => Math.round(errorMs)))];
}

test('an on-time replay is all Perfect, with flams, drags and pedal notes', async () => {
  expect(await replayScore()).toMatchObject({ accuracy: 1, maxCombo: JUDGED_NOTE_COUNT });
});

test.each([50, -20])('offsetMs %d is the error of every note', async (offsetMs) => {
  const score = buildPatternScore({ bpm: 120, rows: { hihat: 'xxxxxxxx' } });
  expect(getDistinctErrorsMs(await replayScore({ offsetMs }, { score }))).toEqual([offsetMs]);
});

test('an offset equal to the calibrated latency is on time', async () => {
  expect(getDistinctErrorsMs(await replayScore({ offsetMs: 40 }, { latencyMs: 40 }))).toEqual([0]);
});

test('offsetLane leaves the other lanes on time', async () => {
  const { counts } = await replayScore({ offsetMs: 50, offsetLane: 'kick' });
  expect(counts).toMatchObject({ good: 4, perfect: JUDGED_NOTE_COUNT - 4 });
});

test('jitter spreads the errors within jitterMs', async () => {
  const errorsMs = getDistinctErrorsMs(await replayScore({ jitterMs: 10 }));
  expect(errorsMs.length).toBeGreaterThan(10);
  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThanOrEqual(10);
});

test('updates 900 ms apart lose no note', async () => {
  expect(await replayScore({}, { updateIntervalMs: 900 })).toMatchObject({ accuracy: 1, maxCombo: JUDGED_NOTE_COUNT });
});

test('a note below the minimum velocity is still played', async () => {
  expect((await replayScore({}, { score: createScore([{ timeMs: 500, velocity: 4 }]) })).accuracy).toBe(1);
});

test('the replay follows a loop and tempo changes', async () => {
  const { engine, advanceTo } = await startReplay({ offsetMs: -20 }, { loop: { startBar: 0, endBar: 1 } });
  advanceTo(3100);
  engine.setRate(1.5);
  advanceTo(7100);
  engine.setRate(0.5);
  advanceTo(20_000);
  const { counts, maxCombo } = engine.getResult();
  expect(counts).toMatchObject({ perfect: maxCombo, good: 0, miss: 0 });
  expect(maxCombo).toBeGreaterThan(3 * JUDGED_NOTE_COUNT);
});

test('the replay completes a piece in step mode', async () => {
  expect(await replayScore({}, { isStepMode: true })).toMatchObject({ isComplete: true });
});
