import { buildRudimentScore, RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';
import { getBeatBpm } from '@/lib/score/bars';
import { buildPatternScore } from '@/lib/score/pattern';

import { createSimulation } from '../../support/engine-simulation';

function measureClicksPerMinute(score, rate = 1) {
  const { output, advanceTo, startWithoutCountIn } = createSimulation(score, { initialPlayback: { rate } });
  startWithoutCountIn();
  advanceTo(1000);
  const [first, second] = output.getSounds('click');
  return Math.round(60_000 / (second.timeMs - first.timeMs));
}

test('every rudiment at 100 BPM clicks 100 times a minute', () => {
  const rates = RUDIMENTS.map((rudiment) =>
    measureClicksPerMinute(buildRudimentScore(rudiment, false), 100 / RUDIMENT_SCORE_BPM),
  );
  expect(rates).toEqual(Array(40).fill(100));
});

test.each([
  [4, 4, 120],
  [6, 8, 80],
  [7, 8, 240],
  [2, 2, 60],
])('%d/%d at 120 quarter notes a minute shows and clicks %d beats', (numerator, denominator, expected) => {
  const score = buildPatternScore({ bpm: 120, rows: {}, barCount: 2, meter: { numerator, denominator } });
  expect([getBeatBpm(score, score.bars[0]), measureClicksPerMinute(score)]).toEqual([expected, expected]);
});
