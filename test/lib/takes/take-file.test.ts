import { markAutomaticNotes } from '@/lib/score/automatic-notes';
import { buildPatternScore } from '@/lib/score/pattern';
import { decodeTake, encodeTake } from '@/lib/takes/take-file';
import { runTask } from '@/lib/task';

import { createHits, createSimulation, playScore } from '../../support/engine-simulation';

const SCORE = buildPatternScore({ bpm: 120, rows: { hihat: 'xxxxxxxx', snare: '-f-x', kick: 'x-x-' }, barCount: 8 });

/** Early, late and omitted strokes, two silent bars and a stray hit. */
const HITS = [
  ...createHits(SCORE)
    .map((hit, index) => ({ ...hit, timeMs: hit.timeMs + ((index * 37) % 190) - 90, velocity: 40 + (index % 80) }))
    .filter(({ timeMs }, index) => index % 7 !== 3 && (timeMs < 6000 || timeMs > 11_000)),
  { lane: 'tom1', timeMs: 1234 },
];

function reopenTake(score, { performance }) {
  return runTask(decodeTake(encodeTake({ score, performance })));
}

function getOutcome({ judgements, strayHits }) {
  return {
    notes: judgements.map(({ noteIndices, passIndex, grade, errorMs, hit }) => [
      noteIndices,
      passIndex,
      grade,
      errorMs,
      hit?.velocity,
    ]),
    strays: strayHits.map(({ lane, timeMs }) => [lane, timeMs]),
  };
}

test.each([4, 16, 33, 90])('a run at %d ms per frame replays from its file to the same judgements', (frameMs) => {
  const result = playScore(SCORE, HITS, { frameMs });
  expect(getOutcome(reopenTake(SCORE, result).performance)).toEqual(getOutcome(result.performance));
});

test('a take replays with its automatic lanes and its substitutions', () => {
  const score = { ...SCORE, drumParts: [{ name: '', notes: markAutomaticNotes(SCORE.drumParts[0].notes, ['kick']) }] };
  const hits = HITS.map((hit) => (hit.lane === 'hihat' ? { ...hit, lane: 'ride' } : hit));
  const result = playScore(score, hits, { settings: { laneSubstitutions: { hihat: 'ride' } } });
  expect(getOutcome(reopenTake(score, result).performance)).toEqual(getOutcome(result.performance));
});

test.each([
  ['began during playback', (engine) => engine.splitRun()],
  ['changed a judging setting', (engine) => engine.updateSettings({ laneSubstitutions: { snare: 'tom1' } })],
])('a run that %s reopens with its judgements', (_, interruptRun) => {
  const { engine, advanceTo, startWithoutCountIn } = createSimulation(SCORE);
  startWithoutCountIn();
  advanceTo(3000, HITS);
  interruptRun(engine);
  advanceTo(
    17_000,
    HITS.filter(({ timeMs }) => timeMs > 3000),
  );
  const result = engine.getResult();
  expect(getOutcome(reopenTake(SCORE, result).performance)).toEqual(getOutcome(result.performance));
});

test('a run that ended during playback reopens with its judgements', () => {
  const { engine, advanceTo, startWithoutCountIn } = createSimulation(SCORE);
  const onReset = jest.fn();
  engine.events.on('reset', onReset);
  startWithoutCountIn();
  advanceTo(3000, HITS);
  engine.splitRun();
  const [result] = onReset.mock.lastCall;
  expect(getOutcome(reopenTake(SCORE, result).performance)).toEqual(getOutcome(result.performance));
});

test('a truncated file is rejected', () => {
  const bytes = encodeTake({ score: SCORE, performance: playScore(SCORE, HITS).performance });
  expect(() => runTask(decodeTake(bytes.subarray(0, -40)))).toThrow();
});
