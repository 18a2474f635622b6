import { formatPracticeTime, formatRelativeDay } from '@/features/progress/format-progress';

test.each([
  [0, '0 min'],
  [0.1, '1 min'],
  [99, '99 min'],
  [119.7, '2 h'],
  [125, '2 h 5 min'],
  [72_030, '1,200 h'],
])('formatPracticeTime formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatPracticeTime(minutes * 60_000)).toBe(expectedText);
});

test.each([
  ['2027-01-10T00:01', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-03T12:00', '3 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('formatRelativeDay formats %s as %s', (localTime, expectedText) => {
  expect(formatRelativeDay(new Date(localTime).toISOString(), '2027-01-10')).toBe(expectedText);
});
