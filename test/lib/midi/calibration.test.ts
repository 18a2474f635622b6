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
