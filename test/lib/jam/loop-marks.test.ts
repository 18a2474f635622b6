import { advanceLoopMarks } from '@/lib/jam/loop-marks';

const FIRST_MARK = { startMs: 3000, endMs: null };

test.each([
  ['the first press marks A', null, 3000, FIRST_MARK],
  ['the second press marks B', FIRST_MARK, 5000, { startMs: 3000, endMs: 5000 }],
  ['a second mark before the first becomes A', FIRST_MARK, 1000, { startMs: 1000, endMs: 3000 }],
  ['a double tap marks nothing', FIRST_MARK, 3200, null],
  ['the third press clears the loop', { startMs: 3000, endMs: 5000 }, 4000, null],
])('%s', (_, marks, positionMs, expectedMarks) => {
  expect(advanceLoopMarks(marks, positionMs)).toEqual(expectedMarks);
});
