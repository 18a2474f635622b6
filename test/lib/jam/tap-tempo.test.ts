import { appendTap, getTappedBpm } from '@/lib/jam/tap-tempo';

test.each([
  ['one tap gives no tempo', [0], null],
  ['uneven taps give their mean tempo', [0, 480, 1030, 1500], 120],
  ['a timeout starts a new series', [0, 300, 5000, 6000], 60],
  ['only the last six taps count', [0, 2000, 2500, 3000, 3500, 4000, 4500], 120],
  ['simultaneous taps give the maximum tempo', [0, 0], 240],
])('%s', (_, tapTimesMs, expectedBpm) => {
  expect(getTappedBpm(tapTimesMs.reduce(appendTap, []))).toBe(expectedBpm);
});
