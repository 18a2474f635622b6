import { findPracticeLoop } from '@/lib/practice/weak-bars';

/** Each bar has ten notes. */
function createBarCounts(missCounts) {
  return new Map(missCounts.map((miss, bar) => [bar, { perfect: 10 - miss, good: 0, miss }]));
}

test.each([
  ['adjacent weak bars', [0, 8, 6, 0], { startBar: 1, endBar: 3 }],
  ['the worse of two passages', [4, 0, 0, 9], { startBar: 3, endBar: 4 }],
  ['a failed bar without its slightly weak neighbours', [2, 10, 2], { startBar: 1, endBar: 2 }],
  ['at most four bars', [10, 10, 10, 10, 10, 10], { startBar: 0, endBar: 4 }],
])('findPracticeLoop selects %s', (_, missCounts, expected) => {
  expect(findPracticeLoop(createBarCounts(missCounts), 1).range).toEqual(expected);
});

test('one missed note in a sparse bar does not outrank a half-missed dense bar', () => {
  const barCounts = createBarCounts([5, 0]);
  barCounts.set(2, { perfect: 0, good: 0, miss: 1 });
  expect(findPracticeLoop(barCounts, 1).range).toEqual({ startBar: 0, endBar: 1 });
});

test('a run with 90 % in every bar has no practice loop', () => {
  expect(findPracticeLoop(createBarCounts([1, 0, 1]), 1)).toBeNull();
});

test.each([
  [1, 0.75],
  [0.75, 0.55],
  [0.25, 0.25],
])('a run that ends at rate %d is practised at rate %d', (finalRate, expected) => {
  expect(findPracticeLoop(createBarCounts([5]), finalRate).rate).toBe(expected);
});
