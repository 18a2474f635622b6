import * as fc from 'fast-check';

import { buildPatternScore } from '@/lib/score/pattern';

import { createHits, createScore, createSimulation, playScore } from '../../support/engine-simulation';

const eighths = buildPatternScore({ bpm: 120, rows: { snare: 'xxxxxxxx' }, barCount: 6 });

test('each note scores with the multiplier of the combo before it, capped at 4', () => {
  expect(playScore(eighths, createHits(eighths)).score).toBe(1000 + 2000 + 3000 + 18 * 400);
});

test('Good hits earn half the points and half the accuracy', () => {
  expect(playScore(eighths, createHits(eighths, 50))).toMatchObject({ score: 6600, accuracy: 0.5 });
});

test('a missed note resets the combo', () => {
  const hits = createHits(eighths).filter((_, index) => index !== 30);
  expect(playScore(eighths, hits)).toMatchObject({ maxCombo: 30, combo: 17 });
});

test('a stray hit resets the combo', () => {
  const hits = [...createHits(eighths), { lane: 'kick', timeMs: 11_100 }];
  expect(playScore(eighths, hits)).toMatchObject({ maxCombo: 45, combo: 3 });
});

test('grades are counted per bar', () => {
  const hits = createHits(eighths).filter(({ timeMs }) => timeMs < 3000);
  expect(playScore(eighths, hits).barCounts.get(1)).toEqual({ perfect: 4, good: 0, miss: 4 });
});

test('startsJudgingAtFirstHit skips the notes before the first hit', () => {
  const result = playScore(eighths, createHits(eighths).slice(8, 44), { settings: { startsJudgingAtFirstHit: true } });
  expect(result.counts).toEqual({ perfect: 36, good: 0, miss: 4 });
});

test.each([0, 25, 50, 75])(
  'ten blind taps a second from %d ms stay under 20 percent on eighths at 70 BPM',
  (phaseMs) => {
    const score = buildPatternScore({ bpm: 70, rows: { hihat: 'xxxxxxxx' }, barCount: 8 });
    const hits = Array.from({ length: 275 }, (_, index) => ({ lane: 'hihat', timeMs: phaseMs + index * 100 }));
    expect(playScore(score, hits).accuracy).toBeLessThan(0.2);
  },
);

describe('frame rate independence', () => {
  const groove = buildPatternScore({
    bpm: 120,
    rows: { hihat: 'xxxxxxxxxxxxxxxx', snare: '-f-x', kick: 'x-x-' },
    barCount: 3,
  });
  const randomHits = fc.array(
    fc.record({ lane: fc.constantFrom('hihat', 'snare', 'kick'), timeMs: fc.integer({ min: 0, max: 6100 }) }),
    { maxLength: 20 },
  );
  const isStalled = (timeMs) => timeMs % 700 > 400;

  test.each([
    ['15 fps', { frameMs: 1000 / 15 }],
    ['120 fps', { frameMs: 1000 / 120 }],
    ['300 ms stalls', { isStalled }],
  ])('the result at %s equals the result at 60 fps', (_, options) => {
    const getOutcome = ({ score, counts, strayCount, maxCombo }) => ({ score, counts, strayCount, maxCombo });
    fc.assert(
      fc.property(randomHits, fc.subarray(createHits(groove, 62)), (extraHits, playedHits) => {
        const hits = [...extraHits, ...playedHits];
        expect(getOutcome(playScore(groove, hits, options))).toEqual(
          getOutcome(playScore(groove, hits, { frameMs: 1000 / 60 })),
        );
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  test('the judging error stays under 2 ms with stalls and a 1,024-frame audio buffer', () => {
    const { engine, advanceTo } = createSimulation(eighths, { isStalled, frameMs: 25, audioBufferMs: 1024 / 48 });
    engine.startPlayback();
    const playStartMs = engine.getTimeline().segments[0].audioStartMs + 2000;
    advanceTo(16_000, createHits(eighths, playStartMs));
    const errorsMs = engine.getResult().hitErrors.map(({ errorMs }) => Math.abs(errorMs));
    expect(errorsMs.filter((errorMs) => errorMs < 2)).toHaveLength(48);
  });
});

test('a regraded flam keeps the multiplier of its first stroke', () => {
  const plainNotes = Array.from({ length: 19 }, (_, index) => ({ timeMs: index * 150 }));
  const score = createScore([...plainNotes, { timeMs: 3500, ornament: 'flam' }]);
  const result = playScore(score, [...plainNotes, { timeMs: 3450 }, { timeMs: 3500 }]);
  expect(result.score).toBe(10 * 100 + 10 * 200);
});
