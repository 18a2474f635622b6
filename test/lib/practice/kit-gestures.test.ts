import { buildPatternScore } from '@/lib/score/pattern';

import { detectKitGestures } from '../../support/detect-kit-gestures';

const CONTINUE_LANES = ['crash', 'tom1', 'crash', 'tom1'];
const TEMPOS = Array.from({ length: 43 }, (_, index) => 30 + 5 * index);

function createStrokes(lanes, intervalMs = 350) {
  return lanes.map((lane, index) => ({ lane, timeMs: index * intervalMs }));
}

test.each([120, 350, 800])('the continue gesture is detected with %i ms between strokes', (intervalMs) => {
  expect(detectKitGestures(createStrokes(CONTINUE_LANES, intervalMs))).toEqual(['continue']);
});

test.each([
  ['retry', ['tom1', 'hihat', 'hihat', 'tom1']],
  ['slower', ['crash', 'tom1', 'tom1', 'tom1']],
  ['faster', ['crash', 'crash', 'crash', 'tom1']],
])('the %s gesture is detected', (gesture, lanes) => {
  expect(detectKitGestures(createStrokes(lanes))).toEqual([gesture]);
});

test('a kit without a crash uses the substituted pad', () => {
  const hits = createStrokes(['ride', 'tom1', 'ride', 'tom1']);
  expect(detectKitGestures(hits, { laneSubstitutions: { crash: 'ride' } })).toEqual(['continue']);
});

test.each([
  ['directly after another hit', createStrokes(['snare', ...CONTINUE_LANES])],
  ['directly before another hit', createStrokes([...CONTINUE_LANES, 'kick'])],
  ['at fill speed', createStrokes(CONTINUE_LANES, 119)],
  ['as isolated hits', createStrokes(CONTINUE_LANES, 801)],
])('the sequence is ignored %s', (_, hits) => {
  expect(detectKitGestures(hits)).toEqual([]);
});

test('the sequence is ignored when the detector has just started', () => {
  expect(detectKitGestures(createStrokes(CONTINUE_LANES), { startTimeMs: -500 })).toEqual([]);
});

test.each([
  ['a rock groove', { crash: 'x---|-', hihat: 'xxxxxxxx', snare: '-x-x', kick: 'x---xx--' }],
  ['a jazz ride pattern', { ride: 'x--x-xx--x-x', snare: '-----g-----g' }],
  [
    'a fill around the toms',
    { snare: 'xx------|-', tom1: '--xx----|-', tom2: '----xx--|-', tom3: '------xx|-', crash: '-|x' },
  ],
  ['a song ending', { crash: 'x-x-|x---', kick: 'x-x-|x---', tom1: '-x-x|----' }],
  ['single strokes between crash and tom', { crash: 'x-x-|x-x-', tom1: '-x-x' }],
  ['double strokes between hi-hat and tom', { tom1: 'x--x|x--x', hihat: '-xx-' }],
  ['a paradiddle between hi-hat and tom', { tom1: 'x-xx-x--', hihat: '-x--x-xx' }],
  ['a snare roll', { snare: 'xxxxxxxxxxxxxxxx' }],
  [
    'a check of each pad',
    { crash: 'x---|----', tom1: '-x--|----', hihat: '--x-|----', snare: '---x|----', ride: '-|x' },
  ],
])('%s triggers nothing from 30 to 240 BPM', (_, rows) => {
  const gestures = TEMPOS.flatMap((bpm) => detectKitGestures(buildPatternScore({ bpm, rows }).drumParts[0].notes));
  expect(gestures).toEqual([]);
});
