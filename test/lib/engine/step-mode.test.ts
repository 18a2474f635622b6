import { buildPatternScore } from '@/lib/score/pattern';

import { createSimulation } from '../../support/engine-simulation';

function startStepMode(rows, settings = {}) {
  const simulation = createSimulation(buildPatternScore({ bpm: 120, rows }), { settings });
  simulation.engine.setStepMode(true);
  simulation.engine.startPlayback();
  let nowMs = 0;
  /** Hits `lanes`, waits until the playhead stops and returns its position. */
  function playLanes(...lanes) {
    for (const lane of lanes) simulation.sendHit({ lane });
    simulation.advanceTo((nowMs += 3000));
    return simulation.engine.getPosition().timeMs;
  }
  return { ...simulation, playLanes };
}

test('the playhead holds at the first note', () => {
  expect(startStepMode({ snare: '-xxx' }).playLanes()).toBe(500);
});

test('a wrong lane is reported and does not advance', () => {
  const { playLanes, feedback } = startStepMode({ snare: 'xxxx' });
  expect(playLanes('kick')).toBe(0);
  expect(feedback).toMatchObject([{ lane: 'kick', grade: 'wrongLane' }]);
});

test('the correct lane advances one note', () => {
  expect(startStepMode({ snare: 'xxxx' }).playLanes('snare')).toBe(500);
});

test('a chord waits for every lane', () => {
  const { playLanes } = startStepMode({ hihat: 'xxxx', kick: 'x---' });
  expect([playLanes('kick'), playLanes('hihat')]).toEqual([0, 500]);
});

test('both strokes of a flam advance one note', () => {
  expect(startStepMode({ snare: 'fxxx' }).playLanes('snare', 'snare')).toBe(500);
});

test('a pad that the kit lacks is played on its substitute', () => {
  expect(startStepMode({ tom1: 'x---', tom2: 'xx--' }, { laneSubstitutions: { tom2: 'tom1' } }).playLanes('tom1')).toBe(
    500,
  );
});

test('the last note completes the run without a score', () => {
  const { engine, playLanes } = startStepMode({ snare: 'x-x-' });
  playLanes('snare', 'snare');
  expect(engine.getResult()).toMatchObject({ isComplete: true, isStepMode: true, score: 0 });
});

test('a loop returns to its first note', () => {
  const { engine, playLanes } = startStepMode({ snare: 'x---|-x-x' });
  engine.setLoop({ startBar: 1, endBar: 2 });
  expect([playLanes(), playLanes('snare'), playLanes('snare')]).toEqual([2500, 3500, 2500]);
});

test('the recording plays only up to the awaited note', () => {
  const { output, playLanes } = startStepMode({ snare: '-x-x' }, { recordingDurationMs: 2000 });
  playLanes();
  playLanes('snare');
  expect(output.getSounds('recording')).toMatchObject([
    { positionMs: 0, durationMs: 500 },
    { positionMs: 500, durationMs: 1000 },
  ]);
});

test('the strokes of a roll advance one note, and the hit at its end the next', () => {
  const { engine, advanceTo } = startStepMode({ snare: 'rxxx' });
  const strokes = Array.from({ length: 9 }, (_, index) => ({ timeMs: index * 62.5 }));
  advanceTo(3000, strokes);
  expect(engine.getPosition().timeMs).toBe(1000);
});
