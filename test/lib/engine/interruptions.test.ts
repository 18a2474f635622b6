import { buildPatternScore } from '@/lib/score/pattern';

import { createHits, createSimulation } from '../../support/engine-simulation';

function startLoop(rows, settings = {}) {
  const score = buildPatternScore({ bpm: 120, rows });
  const simulation = createSimulation(score, { settings });
  simulation.engine.setLoop({ startBar: 0, endBar: 1 });
  simulation.startWithoutCountIn();
  return { ...simulation, hits: createHits(score) };
}

describe('a tempo change', () => {
  test('does not double the grace stroke of a flam on the next beat', () => {
    const { engine, output, advanceTo } = startLoop({ snare: '-f--' });
    advanceTo(200);
    engine.setRate(0.5);
    advanceTo(1000);
    expect(output.getSounds('drum')).toHaveLength(2);
  });

  test('does not cut off a roll', () => {
    const { engine, output, advanceTo } = startLoop({ snare: 'r-' });
    advanceTo(200);
    engine.setRate(0.9);
    advanceTo(1200);
    expect(output.getSounds('drum')).toHaveLength(16);
  });
});

describe('a pause and a resume', () => {
  test('do not report a loop pass twice', () => {
    const { engine, passes, hits, advanceTo, startWithoutCountIn } = startLoop({ snare: 'xxxx' });
    advanceTo(1800, hits);
    engine.pausePlayback();
    startWithoutCountIn();
    advanceTo(4000);
    expect(passes).toMatchObject([{ passIndex: 0, accuracy: 1 }]);
  });

  test('after a long stall do not skip notes', () => {
    const score = buildPatternScore({ bpm: 120, rows: { snare: 'xxxx' }, barCount: 4 });
    const { engine, advanceTo, stallThread, startWithoutCountIn } = createSimulation(score);
    startWithoutCountIn();
    stallThread(6500);
    engine.pausePlayback();
    startWithoutCountIn();
    advanceTo(20_000);
    expect(engine.getResult()).toMatchObject({ isComplete: true, counts: { miss: 16 } });
  });
});

test('a hit just after a suspension of the audio clock keeps its timing', () => {
  const { feedback, advanceTo, suspendAudio } = startLoop({ snare: '-x--' });
  advanceTo(100);
  suspendAudio(240);
  advanceTo(600, [{ timeMs: 500 }]);
  expect(feedback).toMatchObject([{ grade: 'perfect', errorMs: 0 }]);
});

test('a loop stops adding practice time ten seconds after the last hit', () => {
  const { engine, hits, advanceTo } = startLoop({ snare: 'xxxx' });
  advanceTo(60_000, hits);
  expect(engine.getResult().durationMs).toBeCloseTo(11_500, -2);
});

test('after a pause, practice time counts only from the next hit', () => {
  const { engine, hits, advanceTo } = startLoop({ snare: 'xxxx' });
  advanceTo(2000, hits);
  engine.pausePlayback();
  engine.startPlayback();
  advanceTo(20_000);
  expect(engine.getResult().durationMs).toBeCloseTo(2000, -2);
});

test('with startsJudgingAtFirstHit, the notes between the last hit and a pause do not count', () => {
  const { engine, hits, advanceTo } = startLoop({ snare: 'xxxx' }, { startsJudgingAtFirstHit: true });
  advanceTo(3900, hits);
  engine.pausePlayback();
  expect(engine.getStats().counts).toEqual({ perfect: 4, good: 0, miss: 0 });
});

describe('a stray hi-hat hit', () => {
  function countStrays(pedalDelayMs) {
    const { engine, advanceTo, sendPedal } = startLoop({ snare: 'x---' });
    advanceTo(1000 + pedalDelayMs, [{ lane: 'hihat', timeMs: 1000 }]);
    sendPedal();
    advanceTo(1500);
    return engine.getStats().strayCount;
  }

  test('30 ms before a pedal note is not penalised', () => {
    expect(countStrays(30)).toBe(0);
  });

  test('31 ms before a pedal note is penalised', () => {
    expect(countStrays(31)).toBe(1);
  });
});

test('splitRun between the strokes of a drag counts the note once, in the new run', () => {
  const { engine, advanceTo } = startLoop({ snare: '-d--' });
  const handleReset = jest.fn();
  engine.events.on('reset', handleReset);
  advanceTo(460, [{ timeMs: 444 }]);
  engine.splitRun();
  advanceTo(700, [{ timeMs: 472 }, { timeMs: 500 }]);
  expect([handleReset.mock.calls[0][0], engine.getResult()]).toMatchObject([
    { counts: { perfect: 0, good: 0 }, score: 0, hitErrors: [] },
    { counts: { perfect: 1, good: 0 }, score: 100, hitErrors: [{ errorMs: 0 }] },
  ]);
});
