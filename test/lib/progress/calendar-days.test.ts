/** @jest-environment ./test/support/time-zone-environment.js */
import { getCurrentStreak, getDayKey, getLongestStreak, splitDurationByDay } from '@/lib/progress/calendar-days';
import { listCurrentWeek } from '@/lib/progress/trends';

import { JAM_ACTIVITY } from '../../support/activities';
import { applyResult, INITIAL_PROGRESS } from '../../support/progress-state';

declare function setTimeZone(timeZone: string): void;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function recordDays(endTimestamps: string[], durationMs = MINUTE_MS) {
  const session = { durationMs, hitCount: 50 };
  return endTimestamps.reduce(
    (state, timestamp) => applyResult(state, JAM_ACTIVITY, session, new Date(timestamp)),
    INITIAL_PROGRESS,
  ).history.days;
}

beforeEach(() => setTimeZone('Europe/London'));

test.each([
  ['Pacific/Honolulu', '2027-01-09'],
  ['Asia/Kathmandu', '2027-01-10'],
])('getDayKey returns the local day in %s', (timeZone, expectedKey) => {
  setTimeZone(timeZone);
  expect(getDayKey(new Date('2027-01-10T05:00:00Z'))).toBe(expectedKey);
});

test('runs just before and just after midnight make a two-day streak', () => {
  const days = recordDays(['2027-06-01T23:58:00+01:00', '2027-06-02T00:03:00+01:00']);
  expect(getCurrentStreak(Object.keys(days), '2027-06-02')).toBe(2);
});

test('runs at both ends of one local day make a one-day streak', () => {
  setTimeZone('America/Los_Angeles');
  const days = recordDays(['2027-06-01T00:05:00-07:00', '2027-06-01T23:55:00-07:00']);
  expect(getLongestStreak(Object.keys(days))).toBe(1);
});

test('a jam of one hit makes a practice day', () => {
  const { history } = applyResult(
    INITIAL_PROGRESS,
    JAM_ACTIVITY,
    { durationMs: 0, hitCount: 1 },
    new Date('2027-06-01T12:00'),
  );
  expect(getCurrentStreak(Object.keys(history.days), '2027-06-01')).toBe(1);
});

test('a run across midnight adds its time to both days', () => {
  expect(recordDays(['2027-06-02T00:04:00+01:00'], 10 * MINUTE_MS)).toMatchObject({
    '2027-06-01': { practiceMs: 6 * MINUTE_MS },
    '2027-06-02': { practiceMs: 4 * MINUTE_MS },
  });
});

describe.each([
  { timeZone: 'Europe/London', before: '2027-03-27', change: '2027-03-28', after: '2027-03-29', hours: 23 },
  { timeZone: 'America/New_York', before: '2027-11-06', change: '2027-11-07', after: '2027-11-08', hours: 25 },
  { timeZone: 'Australia/Lord_Howe', before: '2024-10-05', change: '2024-10-06', after: '2024-10-07', hours: 23.5 },
  // This day starts at 01:00.
  { timeZone: 'America/Santiago', before: '2024-09-07', change: '2024-09-08', after: '2024-09-09', hours: 23 },
])('the $hours-hour day in $timeZone', ({ timeZone, before, change, after, hours }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('has its real length', () => {
    expect(splitDurationByDay(new Date(`${after}T12:00`), 48 * HOUR_MS).get(change)).toBe(hours * HOUR_MS);
  });

  test('continues a streak when it has practice', () => {
    const days = recordDays([`${before}T00:10`, `${change}T23:50`, `${after}T00:10`]);
    expect(getCurrentStreak(Object.keys(days), after)).toBe(3);
  });

  test('ends a streak when it has no practice', () => {
    const days = recordDays([`${before}T23:55`, `${after}T00:05`]);
    expect(getCurrentStreak(Object.keys(days), after)).toBe(1);
  });

  test('is the Sunday of its week', () => {
    const week = listCurrentWeek(recordDays([`${change}T12:00`]), change);
    expect(week.map(({ practiceMs }) => practiceMs)).toEqual([0, 0, 0, 0, 0, 0, MINUTE_MS]);
  });
});

test('a streak that ended yesterday is still current', () => {
  expect(getCurrentStreak(['2026-12-31', '2027-01-01'], '2027-01-02')).toBe(2);
});

test('the current streak is 0 after a whole day without practice', () => {
  expect(getCurrentStreak(['2026-12-31', '2027-01-01'], '2027-01-03')).toBe(0);
});

test('getLongestStreak accepts unordered keys and a leap day', () => {
  expect(getLongestStreak(['2028-03-01', '2028-03-05', '2028-02-28', '2028-03-04', '2028-02-29'])).toBe(3);
});
