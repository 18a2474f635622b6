import { evaluateCalibration, getClickOffset, summarizeOffsets } from '@/lib/midi/calibration';

function createOffsets(length, getOffsetMs) {
  return Array.from({ length }, (_, clickIndex) => ({ clickIndex, offsetMs: getOffsetMs(clickIndex) }));
}

test.each([
  [-300, 0, -300],
  [790, 1, 40],
  [1200, 2, -300],
])('a hit at %d ms belongs to click %d with the offset %d', (timeMs, clickIndex, offsetMs) => {
  expect(getClickOffset(timeMs)).toEqual({ clickIndex, offsetMs });
});

test.each([
  ['every click', 0, 16],
  ['the count-in too', -1, 17],
  ['the first twelve clicks', 0, 12],
])('playing 460 ms late on %s is out of range', (_title, firstClickIndex, length) => {
  const offsets = Array.from({ length }, (_, index) => getClickOffset((firstClickIndex + index) * 750 + 460));
  expect(evaluateCalibration(offsets, 300)).toEqual({ status: 'outOfRange' });
});

test.each([651, 700, 730, 750, 790])('playing %d ms late on every click is out of range', (latencyMs) => {
  const offsets = Array.from({ length: 16 }, (_, index) => getClickOffset(index * 750 + latencyMs));
  expect(evaluateCalibration(offsets, 300)).toEqual({ status: 'outOfRange' });
});

test.each([
  ['without the first click', 1, 15],
  ['with one hit after the last click', 0, 17],
])('playing 20 ms early %s is measured', (_title, firstClickIndex, length) => {
  const offsets = Array.from({ length }, (_, index) => getClickOffset((firstClickIndex + index) * 750 - 20));
  expect(evaluateCalibration(offsets, 300)).toEqual({ status: 'measured', latencyMs: -20 });
});

test('the spread is the median distance from the median', () => {
  const offsets = createOffsets(5, (index) => [30, 35, 40, 48, 250][index]);
  expect(summarizeOffsets(offsets)).toEqual({ medianMs: 40, spreadMs: 8 });
});

test.each([
  ['ten clicks', createOffsets(10, () => -12.4), { status: 'measured', latencyMs: -12 }],
  ['an offset at the limit', createOffsets(16, () => 300), { status: 'measured', latencyMs: 300 }],
  ['an offset past the limit', createOffsets(16, () => -301), { status: 'outOfRange' }],
  ['no hits', [], { status: 'tooFewHits' }],
  [
    'nine clicks with two hits each',
    [...createOffsets(9, () => 0), ...createOffsets(9, () => 5)],
    { status: 'tooFewHits' },
  ],
  ['scattered hits', createOffsets(16, (index) => index * 20 - 150), { status: 'erratic' }],
])('evaluateCalibration classifies %s', (_title, offsets, expectedResult) => {
  expect(evaluateCalibration(offsets, 300)).toEqual(expectedResult);
});
