import { getNoteDensities } from '@/features/song/setup/get-note-densities';
import { buildPatternScore } from '@/lib/score/pattern';

const { bars, drumParts } = buildPatternScore({ bpm: 120, rows: { snare: 'x-x-|----|xxxx' } });

test('each bar is relative to the densest one', () => {
  expect(getNoteDensities(bars, drumParts[0].notes, 10)).toEqual([0.5, 0, 1]);
});

test('a last group with fewer bars keeps its density', () => {
  expect(getNoteDensities(bars, drumParts[0].notes, 2)).toEqual([0.25, 1]);
});
