import { formatOccurrences, formatPassageCounts } from '@/lib/passages/describe-passages';
import type { Passage } from '@/lib/passages/find-passages';
import { buildExcerpt, getPassageLoop, isPassageResult } from '@/lib/passages/passage-loop';
import { buildPatternScore } from '@/lib/score/pattern';

const FILL: Passage = {
  id: 'fill',
  kind: 'fill',
  number: 1,
  bars: [7],
  example: { startBar: 7, endBar: 8 },
  difficulty: 1,
};
const SCORE = buildPatternScore({ title: '', bpm: 120, rows: { snare: 'xxxx' }, barCount: 24 });

test('a loop starts one bar before the passage', () => {
  expect(getPassageLoop(FILL)).toEqual({ startBar: 6, endBar: 8 });
});

test('a passage in the first bar has no lead-in', () => {
  expect(getPassageLoop({ ...FILL, example: { startBar: 0, endBar: 1 } })).toEqual({ startBar: 0, endBar: 1 });
});

test.each([
  { bars: [6, 7], expected: true },
  { bars: [6], expected: false },
  { bars: [6, 7, 8], expected: false },
])('isPassageResult is $expected for a run of bars $bars', ({ bars, expected }) => {
  const barCounts = new Map(bars.map((bar) => [bar, { perfect: 4, good: 0, miss: 0 }]));
  expect(isPassageResult(FILL, { barCounts })).toBe(expected);
});

test('an excerpt has its own early downbeat and not that of the next bar', () => {
  const { ticksPerQuarter, drumParts } = SCORE;
  const notes = drumParts[0].notes.map((note) => ({ ...note, tick: note.tick - ticksPerQuarter / 20 }));
  const excerptNotes = buildExcerpt(SCORE, notes, FILL.example).drumParts[0].notes;
  expect(excerptNotes.map(({ tick }) => Math.round(tick / ticksPerQuarter))).toEqual([28, 29, 30, 31]);
});

test.each([
  { bars: [7], expected: 'Once: bar 8' },
  { bars: [0, 1, 2, 8], expected: '4 times: bars 1–3, 9' },
  { bars: [3, 7, 11, 15], expected: '4 times: bars 4, 8, 12 and more' },
])('bars $bars are formatted as "$expected"', ({ bars, expected }) => {
  expect(formatOccurrences(SCORE.bars, { ...FILL, bars })).toBe(expected);
});

test('the counts name each kind that occurs', () => {
  expect(formatPassageCounts([FILL, { ...FILL, kind: 'groove' }, FILL])).toBe('This song is 1 groove and 2 fills');
});
