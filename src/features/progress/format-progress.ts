import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatInteger } from '@/lib/format-text';
import type { DayKey } from '@/lib/progress/calendar-days';
import type { Achievement, EvaluatedAchievement } from '@/lib/progress/evaluate-achievements';

/** Any practice counts as at least one minute, so that a day of the streak never reads "0 min". */
function roundToMinutes(practiceMs: number): number {
  return practiceMs > 0 ? Math.max(1, Math.round(practiceMs / millisecondsInMinute)) : 0;
}

/** Formats minutes below 100 and hours from there: "84 min", "2 h 5 min", "120 h". */
export function formatPracticeTime(practiceMs: number): string {
  const totalMinutes = roundToMinutes(practiceMs);
  if (totalMinutes < 100) return `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return minutes === 0 || hours >= 10 ? `${formatInteger(hours)} h` : `${hours} h ${minutes} min`;
}

/** Formats the local day of `timestamp`: "Today", "Yesterday", "3 Jan" or "28 Dec 2026". */
export function formatRelativeDay(timestamp: string, todayKey: DayKey): string {
  const date = parseISO(timestamp);
  const today = parseISO(todayKey);
  const elapsedDayCount = differenceInCalendarDays(today, date);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

export function formatAchievementStatus({ earnedAt, value, target, unit }: EvaluatedAchievement): string {
  if (earnedAt) return `Earned ${format(parseISO(earnedAt), 'd MMM yyyy')}`;
  return unit ? `${formatInteger(value)} of ${formatInteger(target)} ${unit}` : 'Not earned yet';
}

export function formatEarnedCount(achievements: readonly Achievement[]): string {
  return `${achievements.filter(({ earnedAt }) => earnedAt).length} of ${achievements.length}`;
}
