import { formatCount, formatDuration, formatInteger, formatPercent } from '@/lib/format-text';

test.each([
  [0.9499, '94 %'],
  [0.58, '58 %'],
  [1, '100 %'],
])('formatPercent(%d) is "%s"', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

test('formatDuration carries rounded seconds into minutes', () => {
  expect(formatDuration(119_700)).toBe('2:00');
});

test.each([
  [1, '1 song'],
  [1200, '1,200 songs'],
])('formatCount(%d) is "%s"', (count, expected) => {
  expect(formatCount(count, 'song')).toBe(expected);
});

test.each([
  [999, '999'],
  [999.5, '1,000'],
  [-1200, '-1,200'],
  [123_456_789, '123,456,789'],
])('formatInteger formats %d as %s', (value, expectedText) => {
  expect(formatInteger(value)).toBe(expectedText);
});
