import { buildPatternScore } from '@/lib/score/pattern';
import { formatBarRange } from '@/lib/score/written-bars';

import { parseTab } from '../../support/guitar-pro/parse-tab';
import { createRockTab } from '../../support/guitar-pro/tab';

/** Played as bars 1, 2, 1, 2, 3. */
const { bars } = parseTab(createRockTab({ marks: [{ isRepeatStart: true }, { passCount: 2 }, {}] }));

test.each([
  [0, 2, 'Bars 1–2'],
  [4, 5, 'Bar 3'],
  [2, 4, 'Bars 1–2 (2nd time)'],
  [0, 4, 'Bars 1–2 (1st to 2nd time)'],
  [3, 5, 'Bars 2 (2nd)–3'],
])('played bars %d to %d are "%s"', (startBar, endBar, expected) => {
  expect(formatBarRange(bars, { startBar, endBar })).toBe(expected);
});

test('a source that is written out counts its bars from 1', () => {
  const score = buildPatternScore({ bpm: 100, barCount: 4, rows: { kick: 'x' } });
  expect(formatBarRange(score.bars, { startBar: 2, endBar: 4 })).toBe('Bars 3–4');
});
