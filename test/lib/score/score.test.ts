import { buildBars, getPulseTimesMs } from '@/lib/score/bars';
import { buildPatternScore } from '@/lib/score/pattern';
import { buildTempoMap, convertTickToMs } from '@/lib/score/tempo-map';

const defaultTempoMap = buildTempoMap([], 480);

test('convertTickToMs accumulates unsorted tempo events', () => {
  const tempoMap = buildTempoMap(
    [
      { tick: 960, bpm: 240 },
      { tick: 0, bpm: 60 },
    ],
    480,
  );
  expect(convertTickToMs(tempoMap, 1440)).toBe(2250);
});

test('buildTempoMap skips a zero tempo', () => {
  expect(convertTickToMs(buildTempoMap([{ tick: 0, bpm: 0 }], 480), 480)).toBe(500);
});

test('a meter change inside a bar ends that bar', () => {
  const bars = buildBars(defaultTempoMap, [{ tick: 480, numerator: 3, denominator: 4 }], 1000);
  expect(bars.map(({ startTick, endTick }) => [startTick, endTick])).toEqual([
    [0, 480],
    [480, 1920],
  ]);
});

test('buildBars rejects more than 10,000 bars', () => {
  expect(() => buildBars(defaultTempoMap, [], 1920 * 10_000)).toThrow(expect.objectContaining({ limit: 'barCount' }));
});

test('6/8 has two dotted beats', () => {
  const [bar] = buildBars(defaultTempoMap, [{ tick: 0, numerator: 6, denominator: 8 }], 0);
  expect(getPulseTimesMs(defaultTempoMap, bar)).toEqual([0, 750]);
});

test('a short pattern row repeats', () => {
  const { notes } = buildPatternScore({ bpm: 60, rows: { kick: 'x-', snare: '--|-x' } }).drumParts[0];
  expect(notes.map(({ lane, timeMs }) => [lane, timeMs])).toEqual([
    ['kick', 0],
    ['kick', 4000],
    ['snare', 6000],
  ]);
});

test('an unknown pattern symbol is reported with its lane and bar', () => {
  expect(() => buildPatternScore({ bpm: 60, rows: { snare: 'x|?' } })).toThrow('"?" in lane snare, bar 2');
});
