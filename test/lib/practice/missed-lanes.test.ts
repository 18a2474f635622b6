import { analyzeTiming } from '@/lib/practice/timing-analysis';
import { describeFinding } from '@/lib/practice/timing-text';
import { buildPatternScore } from '@/lib/score/pattern';

import { createHits, playScore } from '../../support/engine-simulation';

const score = buildPatternScore({ bpm: 100, barCount: 8, rows: { hihat: 'xxxxxxxx', snare: '-x-x', kick: 'x-x-' } });

function describeRun(hits) {
  return describeFinding(analyzeTiming(playScore(score, hits).performance.judgements, 'lane').finding).sentence;
}

test.each([
  [100, 'Your kick lands 100 ms late'],
  [-100, 'Your kick lands 100 ms early'],
])('a kick that is always %d ms off is named', (errorMs, sentence) => {
  const hits = createHits(score).map((hit) => (hit.lane === 'kick' ? { ...hit, timeMs: hit.timeMs + errorMs } : hit));
  expect(describeRun(hits)).toBe(sentence);
});

test('an unplayed lane is named instead of praise', () => {
  expect(describeRun(createHits(score).filter(({ lane }) => lane !== 'kick'))).toBe('You missed 16 of 16 kick notes');
});
