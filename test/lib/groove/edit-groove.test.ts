import { convertScoreToGroove } from '@/lib/groove/convert-score';
import {
  addBar,
  deleteBar,
  duplicateBar,
  moveBar,
  repeatOnEveryBeat,
  setGrid,
  setMeter,
} from '@/lib/groove/edit-groove';
import { getGridPages } from '@/lib/groove/grid-pages';
import { createBlankGroove } from '@/lib/groove/groove';
import { buildPatternScore } from '@/lib/score/pattern';

import { listRowTicks } from '../../support/grooves';

function convertPattern(pattern, range = undefined) {
  const score = buildPatternScore({ bpm: 100, ...pattern });
  return convertScoreToGroove(score, score.drumParts[0].notes, range ?? { startBar: 0, endBar: score.bars.length });
}

const TWO_BARS = convertPattern({ rows: { snare: 'x---|-x--' } });

test('duplicateBar inserts the copy after its bar', () => {
  expect(listRowTicks(duplicateBar(TWO_BARS, 0), 'snare')).toEqual([0, 96, 216]);
});

test('moveBar swaps adjacent bars', () => {
  expect(listRowTicks(moveBar(TWO_BARS, 0, 1), 'snare')).toEqual([24, 96]);
});

test('addBar leaves a groove of 32 bars unchanged', () => {
  const groove = convertPattern({ rows: { snare: 'x' }, barCount: 32 });
  expect(addBar(groove, 3)).toBe(groove);
});

test('deleteBar clears the only bar', () => {
  expect(deleteBar(deleteBar(TWO_BARS, 0), 0).bars).toEqual(createBlankGroove().bars);
});

test('setGrid removes only the notes between the new steps of its beat', () => {
  const groove = convertPattern({ rows: { snare: 'xxxx xx-- ---- ----' } });
  expect(listRowTicks(setGrid(groove, 'eighths', 0, 0), 'snare')).toEqual([0, 12, 24, 30]);
});

test('setMeter keeps each note at its distance from the bar line', () => {
  const groove = convertPattern({ rows: { snare: '-x-x|x---' } });
  expect(listRowTicks(setMeter(groove, { numerator: 6, denominator: 8 }), 'snare')).toEqual([24, 72]);
});

test('repeatOnEveryBeat skips a beat whose grid lacks the step', () => {
  const groove = setGrid(createBlankGroove(), 'triplets', 0, 2);
  const cell = { barIndex: 0, beatIndex: 0, tick: 12, row: 'hihat' };
  expect(listRowTicks(repeatOnEveryBeat(groove, cell, {}), 'hihat')).toEqual([12, 36, 84]);
});

describe('convertScoreToGroove', () => {
  test('copies only the selected bars', () => {
    const groove = convertPattern({ rows: { snare: 'xxxx|-x--|xxxx' } }, { startBar: 1, endBar: 2 });
    expect(listRowTicks(groove, 'snare')).toEqual([24]);
  });

  test('stops at 32 bars', () => {
    expect(convertPattern({ rows: { snare: 'x' }, barCount: 40 }).bars).toHaveLength(32);
  });

  test('writes 2/2 as 4/4', () => {
    const groove = convertPattern({ rows: { snare: 'xx' }, meter: { numerator: 2, denominator: 2 } });
    expect(groove.meter).toEqual({ numerator: 4, denominator: 4 });
  });

  test('returns null for 7/16', () => {
    expect(convertPattern({ rows: { snare: 'x' }, meter: { numerator: 7, denominator: 16 } })).toBeNull();
  });
});

describe('getGridPages', () => {
  test('puts whole beats on each page', () => {
    const { bars, meter } = setGrid(createBlankGroove(), 'triplets', 0);
    const labels = getGridPages(
      bars[0].map(({ grid }) => grid),
      meter,
      8,
    ).map((page) => page.map(({ countLabel }) => countLabel).join(' '));
    expect(labels).toEqual(['1 trip let 2 trip let', '3 trip let 4 trip let']);
  });

  test('splits a beat that exceeds the capacity', () => {
    const { bars, meter } = setGrid(
      setMeter(createBlankGroove(), { numerator: 3, denominator: 8 }),
      'thirtySeconds',
      0,
    );
    expect(
      getGridPages(
        bars[0].map(({ grid }) => grid),
        meter,
        8,
      ).map((page) => page.length),
    ).toEqual([6, 6]);
  });
});
