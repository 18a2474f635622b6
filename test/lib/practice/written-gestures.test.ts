import { DEFAULT_ENGINE_SETTINGS } from '@/lib/engine/engine-settings';
import { isWrittenSequence } from '@/lib/practice/written-gestures';
import { buildPatternScore } from '@/lib/score/pattern';

const LANES = ['crash', 'tom1', 'crash', 'tom1'];

/** A bar lasts 2,000 ms. By default the passage is the first bar. */
function isWritten(rows, passage = {}, settings = {}) {
  const { notes } = buildPatternScore({ bpm: 120, rows }).drumParts[0];
  const firstBar = { loopSpan: null, start: { timeMs: 0, passIndex: 0 }, end: { timeMs: 2000, passIndex: 0 } };
  return isWrittenSequence(LANES, { notes, ...firstBar, ...passage }, { ...DEFAULT_ENGINE_SETTINGS, ...settings });
}

test('a sequence that the passage contains is written', () => {
  expect(isWritten({ crash: 'x-x-', tom1: '-x-x' })).toBe(true);
});

test('a sequence is written when the drummer omits the notes between its strokes', () => {
  expect(isWritten({ crash: 'x-x-', tom1: '-x-x', kick: 'xxxxxxxx' })).toBe(true);
});

test('a sequence is not written in a groove with one fill', () => {
  expect(isWritten({ crash: 'x---', hihat: '-xx-', tom1: '------xx' })).toBe(false);
});

test('a sequence is not written when the part has it two bars later', () => {
  expect(isWritten({ crash: '-|-|x-x-', tom1: '-|-|-x-x' })).toBe(false);
});

test('a sequence across the end of a loop is written', () => {
  const passage = {
    loopSpan: { startMs: 0, endMs: 8000 },
    start: { timeMs: 7000, passIndex: 3 },
    end: { timeMs: 1000, passIndex: 4 },
  };
  expect(isWritten({ crash: 'x---|-|-|--x-', tom1: '-x--|-|-|---x' }, passage)).toBe(true);
});

test('a ride note counts as a crash when any cymbal is accepted', () => {
  expect(isWritten({ ride: 'x-x-', tom1: '-x-x' }, {}, { acceptsAnyCymbal: true })).toBe(true);
});
