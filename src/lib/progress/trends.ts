import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type DayKey, getDayKey } from './calendar-days';
import { EMPTY_SUMMARY, type History, mergeSummaries, type PracticeSummary } from './history';

export type TrendRange = 'week' | 'month' | 'year';

/** A day or a month. The current period contains today. */
export type Period = PracticeSummary & { startDate: Date; isCurrent: boolean };

/** The standard deviation of fewer hits is too noisy to plot. */
const MIN_SPREAD_HIT_COUNT = 20;

const PERIOD_COUNTS: Record<TrendRange, number> = { week: 7, month: 30, year: 12 };

function listDays(days: History['days'], todayKey: DayKey, firstDate: Date, dayCount: number): Period[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const startDate = addDays(firstDate, index);
    const dayKey = getDayKey(startDate);
    return { ...(days[dayKey] ?? EMPTY_SUMMARY), startDate, isCurrent: dayKey === todayKey };
  });
}

/** Returns Monday to Sunday of the week that contains `todayKey`. */
export function listCurrentWeek(days: History['days'], todayKey: DayKey): Period[] {
  return listDays(days, todayKey, startOfISOWeek(parseISO(todayKey)), PERIOD_COUNTS.week);
}

/** Returns the last 7 days, 30 days or 12 months, oldest first. */
export function listTrendPeriods(days: History['days'], todayKey: DayKey, range: TrendRange): Period[] {
  const today = parseISO(todayKey);
  const periodCount = PERIOD_COUNTS[range];
  if (range !== 'year') return listDays(days, todayKey, addDays(today, 1 - periodCount), periodCount);
  return Array.from({ length: periodCount }, (_, index) => {
    const startDate = addMonths(startOfMonth(today), index + 1 - periodCount);
    const monthDays = listDays(days, todayKey, startDate, getDaysInMonth(startDate));
    return { ...mergeSummaries(monthDays), startDate, isCurrent: index === periodCount - 1 };
  });
}

export function hasReliableSpread(summary: PracticeSummary): boolean {
  return summary.timedHitCount >= MIN_SPREAD_HIT_COUNT;
}

/** Returns the spread of the later half of `summaries` minus that of the earlier half; 0 for fewer than two. */
export function getSpreadChangeMs(summaries: readonly PracticeSummary[]): number {
  const halfLength = Math.floor(summaries.length / 2);
  const earlierHalf = mergeSummaries(summaries.slice(0, halfLength));
  const laterHalf = mergeSummaries(summaries.slice(summaries.length - halfLength));
  return laterHalf.spreadMs - earlierHalf.spreadMs;
}
