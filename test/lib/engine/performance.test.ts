import * as fc from 'fast-check';

import { buildPatternScore } from '@/lib/score/pattern';
import { replayPerformance } from '@/lib/takes/replay-performance';
import { runTask } from '@/lib/task';

import { createScore, createSimulation, playScore } from '../../support/engine-simulation';

const FIRST_BAR = { startBar: 0, endBar: 1 };

test('a hit is recorded in score time with its voice, velocity and hand', () => {
  const hit = { timeMs: 2030, latencyMs: 30, voice: 'sideStick', velocity: 61, hand: 'L' };
  const { performance } = playScore(createScore([{ timeMs: 1000 }]), [hit], { initialPlayback: { rate: 0.5 } });
  expect(performance.hits).toMatchObject([
    { timeMs: 1000, lane: 'snare', voice: 'sideStick', velocity: 61, hand: 'L' },
  ]);
});

test('a judgement names its note, its pass and its hit', () => {
  const simulation = createSimulation(createScore([{ timeMs: 500 }]), { initialPlayback: { loop: FIRST_BAR } });
  simulation.startWithoutCountIn();
  simulation.advanceTo(3000, [{ timeMs: 2550, velocity: 70 }]);
  expect(simulation.engine.getResult().performance.judgements).toMatchObject([
    { noteIndices: [0], passIndex: 0, grade: 'miss', hit: null },
    { noteIndices: [0], passIndex: 1, grade: 'good', errorMs: 50, hit: { velocity: 70, passIndex: 1 } },
  ]);
});

test('a stray hit is recorded at its position', () => {
  const { performance } = playScore(createScore([{ timeMs: 0 }]), [{ timeMs: 1500, lane: 'tom1' }]);
  expect(performance.strayHits).toMatchObject([{ timeMs: 1500, lane: 'tom1' }]);
});

test('a regrade does not change an earlier result', () => {
  const simulation = createSimulation(createScore([{ timeMs: 1000, ornament: 'flam' }]));
  simulation.startWithoutCountIn();
  simulation.advanceTo(980, [{ timeMs: 950 }]);
  const { judgements } = simulation.engine.getResult().performance;
  simulation.advanceTo(1100, [{ timeMs: 1000 }]);
  expect(judgements).toMatchObject([{ grade: 'good', errorMs: -50 }]);
});

test('a long loop keeps a bounded record and all of its counts', () => {
  const score = buildPatternScore({ bpm: 240, rows: { snare: 'xxxxxxxx' } });
  const simulation = createSimulation(score, { frameMs: 100, initialPlayback: { loop: FIRST_BAR } });
  simulation.startWithoutCountIn();
  const hits = Array.from({ length: 6000 }, (_, index) => ({ timeMs: index * 125 }));
  simulation.advanceTo(6000 * 125 - 100, hits);
  const { performance, counts } = simulation.engine.getResult();
  expect([counts.perfect, performance.isPartial]).toEqual([6000, true]);
  expect(Math.max(performance.hits.length, performance.judgements.length)).toBeLessThanOrEqual(5000);
});

test('a recorded performance is judged again to the same result', () => {
  const score = buildPatternScore({ bpm: 150, rows: { hihat: 'xxxxxxxxxxxxxxxx|x-x-x-x-', snare: '-f-x|-x-x' } });
  const strokeArbitrary = fc.record({
    delayMs: fc.integer({ min: 1, max: 260 }),
    lane: fc.constantFrom('hihat', 'hihat', 'snare'),
    kind: fc.constantFrom('hit', 'hit', 'hit', 'hit', 'softHit', 'pedal'),
    action: fc.constantFrom(...Array(16).fill(null), 'pause', 0.7, 1.4),
  });
  const scenarioArbitrary = fc.record({
    strokes: fc.array(strokeArbitrary, { minLength: 20, maxLength: 80 }),
    loop: fc.constantFrom(null, FIRST_BAR),
    frameMs: fc.constantFrom(8, 33, 90),
    startsJudgingAtFirstHit: fc.boolean(),
  });
  const property = fc.property(scenarioArbitrary, ({ strokes, loop, frameMs, startsJudgingAtFirstHit }) => {
    const options = { frameMs, settings: { startsJudgingAtFirstHit }, initialPlayback: { loop } };
    const { engine, advanceTo, sendHit, startWithoutCountIn } = createSimulation(score, options);
    let timeMs = 0;
    startWithoutCountIn();
    for (const { delayMs, lane, kind, action } of strokes) {
      advanceTo((timeMs += delayMs));
      sendHit({ lane, kind, isPenaltyExempt: kind === 'softHit' });
      if (typeof action === 'number') engine.setRate(action);
      if (action !== 'pause' || engine.getState().status === 'finished') continue;
      engine.pausePlayback();
      engine.startPlayback({ countInBeatCount: 1 });
    }
    engine.finishRun();
    const { performance, counts, strayCount, score: points, maxCombo } = engine.getResult();
    const replayed = runTask(replayPerformance(score, JSON.parse(JSON.stringify(performance)))).scorer;
    expect(replayed.getTally()).toMatchObject({ counts, strayCount, score: points, maxCombo });
  });
  fc.assert(property, { seed: 12, numRuns: 100, endOnFailure: true });
});
