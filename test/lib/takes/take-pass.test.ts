import { getDueTimeMs } from '@/lib/engine/aligned-notes';
import { buildPatternScore } from '@/lib/score/pattern';
import { describeMark } from '@/lib/takes/describe-mark';
import { getPassRate, listMarks, listPasses, listPlayedNotes } from '@/lib/takes/take-pass';

import { createHits, createSimulation, playScore } from '../../support/engine-simulation';

const SCORE = buildPatternScore({ bpm: 120, rows: { snare: 'xxxx' }, barCount: 2 });

function getPlayedTimesMs(performance, passNumber = 1) {
  const pass = listPasses(performance)[passNumber - 1];
  return listPlayedNotes(performance, pass, performance.notes).map((note) => Math.round(getDueTimeMs(note)));
}

function playLoop(timesMs) {
  const simulation = createSimulation(SCORE, { initialPlayback: { loop: { startBar: 0, endBar: 1 } } });
  simulation.startWithoutCountIn();
  simulation.advanceTo(
    3900,
    timesMs.map((timeMs) => ({ timeMs })),
  );
  simulation.engine.finishRun();
  return simulation.engine.getResult().performance;
}

test('marks name the timing, the wrong drum, the unplayed note and the stray hit', () => {
  const hits = [
    { timeMs: 42, velocity: 96 },
    { lane: 'tom1', timeMs: 510 },
    { lane: 'ride', timeMs: 1250 },
  ];
  const marks = listMarks(listPasses(playScore(SCORE, hits).performance)[0]).map(describeMark);
  expect([...marks.slice(0, 3), marks.at(-1)]).toEqual([
    'Snare · Good · 42 ms late · Velocity 96',
    'Tom 1 instead of snare · Velocity 100',
    'Snare · Not played',
    'Ride · Extra hit · Velocity 100',
  ]);
});

test('each pass of a loop has its own accuracy', () => {
  const performance = playLoop([0, 500, 1000, 1500, 2050, 2550, 3050, 3550]);
  expect(listPasses(performance).map(({ accuracy }) => accuracy)).toEqual([1, 0.5]);
});

test('an early downbeat is played back in the pass that it starts', () => {
  const performance = playLoop([0, 500, 1000, 1500, 1970, 2500, 3000, 3520]);
  expect([getPlayedTimesMs(performance, 1), getPlayedTimesMs(performance, 2)]).toEqual([
    [0, 500, 1000, 1500],
    [-30, 500, 1000, 1520],
  ]);
});

test('a slow take is played back in score time', () => {
  const hits = createHits(SCORE).map(({ timeMs }) => ({ timeMs: 2 * timeMs + 40 }));
  const { performance } = playScore(SCORE, hits, { initialPlayback: { rate: 0.5 } });
  expect(getPassRate(listPasses(performance)[0], performance.notes)).toBe(0.5);
  expect(getPlayedTimesMs(performance).slice(0, 2)).toEqual([20, 520]);
});

test('the strokes that a resume repeats are played back once', () => {
  const { engine, advanceTo, startWithoutCountIn } = createSimulation(SCORE);
  startWithoutCountIn();
  advanceTo(1200, createHits(SCORE));
  engine.pausePlayback();
  startWithoutCountIn();
  advanceTo(6000, createHits(SCORE, 1300));
  expect(getPlayedTimesMs(engine.getResult().performance)).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000, 3500]);
});
