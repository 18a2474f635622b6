import { getSpanPositionMs } from '@/lib/audio/recording-span';

const SPAN = { timeMs: 1000, durationMs: 20_000, positionMs: 500, rate: 0.5 };

test.each([
  [0, 500],
  [3000, 1500],
  [99_000, 10_500],
])('at time %i a span is at position %i', (timeMs, expectedMs) => {
  expect(getSpanPositionMs(SPAN, timeMs)).toBe(expectedMs);
});

test.each([
  [2000, 1000],
  [6000, 2000],
  [8500, 2250],
])('at time %i a span that enters a loop is at position %i', (timeMs, expectedMs) => {
  expect(getSpanPositionMs({ ...SPAN, loop: { startMs: 2000, endMs: 3000 } }, timeMs)).toBe(expectedMs);
});
