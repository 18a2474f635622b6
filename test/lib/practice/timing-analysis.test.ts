import * as fc from 'fast-check';

import { analyzeTiming } from '@/lib/practice/timing-analysis';
import { describeFinding, describeHandBalance } from '@/lib/practice/timing-text';
import { buildPatternScore } from '@/lib/score/pattern';

import { createHits, playScore } from '../../support/engine-simulation';

const groove = buildPatternScore({
  bpm: 100,
  barCount: 16,
  rows: { hihat: 'xxxxxxxx', snare: '-x-x', kick: 'x---xx--' },
});
const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);

/** Returns normally distributed values, by the Box–Muller transform. */
function sampleJitterMs(count, deviationMs, seed) {
  const uniform = fc.noBias(fc.integer({ min: 1, max: 1e6 })).map((value) => value / 1e6);
  return fc
    .sample(fc.tuple(uniform, uniform), { seed, numRuns: count })
    .map(([first, second]) => deviationMs * Math.sqrt(-2 * Math.log(first)) * Math.cos(2 * Math.PI * second));
}

function analyzeReplay(biasesMs, seed = 1) {
  const hits = createHits(groove);
  const jitterMs = sampleJitterMs(hits.length, 10, seed);
  const playedHits = hits.map(({ lane, timeMs }, index) => ({
    lane,
    timeMs: timeMs + (biasesMs[lane] ?? 0) + jitterMs[index],
  }));
  return analyzeTiming(playScore(groove, playedHits).hitErrors, 'lane');
}

/** Returns errors that alternate `spreadMs` to each side of `biasMs`. */
function createErrors({ count = 40, biasMs = 0, spreadMs = 5, lane = 'snare', hand = undefined }) {
  return Array.from({ length: count }, (_, index) => ({
    lane,
    hand,
    errorMs: biasMs + (index % 2 ? spreadMs : -spreadMs),
  }));
}

test.each(SEEDS)('a kick 30 ms late with 10 ms of jitter is reported at 30 ±5 ms (seed %i)', (seed) => {
  const { finding } = analyzeReplay({ kick: 30 }, seed);
  expect(finding).toMatchObject({ kind: 'groupBias', groupId: 'kick' });
  expect(Math.abs(finding.biasMs - 30)).toBeLessThanOrEqual(5);
});

test.each(SEEDS)('an unbiased replay reports no bias (seed %i)', (seed) => {
  expect(analyzeReplay({}, seed)).toMatchObject({ finding: { kind: 'noBias' }, hasSharedBias: false });
});

test('one late lane is not a shared bias', () => {
  expect(analyzeReplay({ kick: 50 }).hasSharedBias).toBe(false);
});

test('equally late lanes are one shared bias', () => {
  const analysis = analyzeReplay({ hihat: 25, snare: 25, kick: 25 });
  expect(analysis).toMatchObject({ finding: { kind: 'uniformBias' }, hasSharedBias: true });
});

test('a lane far beyond the shared bias is named', () => {
  const analysis = analyzeReplay({ hihat: 18, snare: 18, kick: 50 });
  expect(analysis).toMatchObject({ finding: { groupId: 'kick' }, hasSharedBias: true });
});

test('a group reports its mean and standard deviation', () => {
  const { groups } = analyzeTiming(createErrors({ biasMs: -12, spreadMs: 7 }), 'lane');
  expect(groups).toMatchObject([{ id: 'snare', biasMs: -12, spreadMs: 7 }]);
});

test.each([
  ['seven hits', { count: 7, biasMs: 50 }],
  ['a bias inside its confidence interval', { count: 10, biasMs: 20, spreadMs: 40 }],
])('there is no finding for %s', (_, sample) => {
  expect(analyzeTiming(createErrors(sample), 'lane')).toMatchObject({ finding: null, hasSharedBias: false });
});

test('at most 1 % of short, loose, unbiased runs report a bias', () => {
  const runCount = 1000;
  const errors = sampleJitterMs(12 * runCount, 30, 1).map((errorMs) => ({ lane: 'snare', errorMs }));
  const findings = Array.from({ length: runCount }, () => analyzeTiming(errors.splice(0, 12), 'lane').finding);
  expect(findings.filter((finding) => finding?.kind === 'groupBias').length).toBeLessThanOrEqual(runCount / 100);
});

test('a run without hits has no analysis', () => {
  expect(analyzeTiming([], 'lane')).toBeNull();
});

test.each([
  [{ kind: 'groupBias', groupId: 'kick', biasMs: 30.6 }, 'Your kick lands 31 ms late'],
  [{ kind: 'groupBias', groupId: 'L', biasMs: -14 }, 'Your left hand lands 14 ms early'],
  [{ kind: 'uniformBias', biasMs: 22 }, 'Everything lands 22 ms late'],
])('describeFinding formats %j', (finding, expected) => {
  expect(describeFinding(finding).sentence).toBe(expected);
});

test.each([
  [{ biasMs: 9 }, 'Left hand 9 ms later than right'],
  [{ biasMs: -12 }, 'Left hand 12 ms earlier than right'],
  [{ biasMs: 1 }, 'Your hands are even'],
  [{ biasMs: 30, count: 4 }, null],
  [{ count: 0 }, null],
])('describeHandBalance with left-hand sample %j returns %j', (leftSample, expected) => {
  const errors = [...createErrors({ ...leftSample, hand: 'L' }), ...createErrors({ hand: 'R' })];
  expect(describeHandBalance(errors)).toBe(expected);
});

test('grouping by hand reports the difference before a shared bias', () => {
  const errors = [...createErrors({ biasMs: 30, hand: 'L' }), ...createErrors({ biasMs: 20, hand: 'R' })];
  expect(analyzeTiming(errors, 'hand').finding).toEqual({ kind: 'handDifference', leftDelayMs: 10 });
});
