import { addDays } from 'date-fns/addDays';

import { getLongestStreak } from '@/lib/progress/calendar-days';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { historySchema } from '@/lib/progress/history';
import { getSpreadChangeMs, hasReliableSpread, listTrendPeriods } from '@/lib/progress/trends';

import { createLessonActivity, createRudimentActivity, createSheetActivity } from '../../support/activities';
import { applyResult, createRunResult, INITIAL_PROGRESS } from '../../support/progress-state';

const NOON = new Date('2027-01-10T12:00');

function createSheet(index: number) {
  return createSheetActivity({ storageKey: `piece-${index}` });
}

function createSummary(practiceMs: number, spreadMs = 10) {
  return { practiceMs, timedHitCount: 100, spreadMs };
}

test('the spread of a day pools its runs by hit count', () => {
  const results = [createRunResult({ perfect: 300, spreadMs: 10 }), createRunResult({ perfect: 100, spreadMs: 30 })];
  const { history } = results.reduce(
    (state, result) => applyResult(state, createSheet(1), result, NOON),
    INITIAL_PROGRESS,
  );
  expect(history.days['2027-01-10']).toEqual({ practiceMs: 120_000, timedHitCount: 400, spreadMs: 17.32 });
});

test('a constant bias adds no spread', () => {
  const hitErrors = Array.from({ length: 40 }, () => ({ lane: 'kick' as const, errorMs: 30 }));
  const { history } = applyResult(INITIAL_PROGRESS, createSheet(1), createRunResult({ hitErrors }), NOON);
  expect(history.days['2027-01-10'].spreadMs).toBe(0);
});

describe('trends', () => {
  const days = {
    '2026-01-31': createSummary(1),
    '2026-02-01': createSummary(2),
    '2027-01-03': createSummary(4),
    '2027-01-04': createSummary(8),
    '2027-01-10': createSummary(16),
  };

  test('the week range is the seven days that end today', () => {
    expect(listTrendPeriods(days, '2027-01-10', 'week').map(({ practiceMs }) => practiceMs)).toEqual([
      8, 0, 0, 0, 0, 0, 16,
    ]);
  });

  test('the year range sums each of the last twelve months', () => {
    const periods = listTrendPeriods(days, '2027-01-10', 'year');
    expect(periods.map(({ practiceMs }) => practiceMs)).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 28]);
  });

  test('the spread of 19 hits is not reliable', () => {
    expect(hasReliableSpread({ practiceMs: 1, timedHitCount: 19, spreadMs: 5 })).toBe(false);
  });

  test.each([
    [[30, 30, 99, 20, 20], -10],
    [[30], 0],
  ])('getSpreadChangeMs of %j is %d', (spreadsMs, expectedChangeMs) => {
    expect(getSpreadChangeMs(spreadsMs.map((spreadMs) => createSummary(1, spreadMs)))).toBe(expectedChangeMs);
  });
});

describe('after five years of three hours a day', () => {
  const DAY_COUNT = 1826;
  /** AsyncStorage on Android reads at most about 2 MB per record and stores 6 MB in total. */
  const ANDROID_RECORD_LIMIT_BYTES = 2_000_000;
  let state = INITIAL_PROGRESS;

  beforeAll(() => {
    const result = createRunResult({ perfect: 61, good: 7, miss: 3, spreadMs: 17.37, durationMs: 3_600_000.4 });
    for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
      const date = addDays(NOON, dayIndex);
      const rudiment = createRudimentActivity(1 + (dayIndex % 40), 120);
      state = applyResult(state, createLessonActivity(COURSE_OUTLINE[dayIndex % 40].id), result, date);
      state = applyResult(state, rudiment, result, date);
      state = applyResult(state, createSheet(dayIndex), result, date);
    }
  });

  test('all three records together take under a tenth of the Android record limit', () => {
    expect(Buffer.byteLength(JSON.stringify(state))).toBeLessThan(ANDROID_RECORD_LIMIT_BYTES / 10);
  });

  test('the list of recent runs is at its limit', () => {
    expect(state.history.recentRuns).toHaveLength(20);
  });

  test('the list of rudiment sessions is at its limit', () => {
    expect(state.rudiments.sessions).toHaveLength(200);
  });

  test('no day is lost', () => {
    expect(getLongestStreak(Object.keys(state.history.days))).toBe(DAY_COUNT);
  });

  test('the history matches its schema', () => {
    expect(historySchema.parse(JSON.parse(JSON.stringify(state.history)))).toEqual(state.history);
  });
});
