import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

/** A local calendar day as `yyyy-MM-dd`. Keys sort chronologically. */
export type DayKey = string;

export function getDayKey(date: Date | number): DayKey {
  return formatISO(date, { representation: 'date' });
}

/** Splits the `durationMs` before `endedAt` at each local midnight. */
export function splitDurationByDay(endedAt: Date, durationMs: number): Map<DayKey, number> {
  const durationsMs = new Map<DayKey, number>();
  const endMs = endedAt.getTime();
  let startMs = endMs - durationMs;
  while (startMs < endMs) {
    const nextMidnightMs = startOfDay(addDays(startMs, 1)).getTime();
    durationsMs.set(getDayKey(startMs), Math.min(endMs, nextMidnightMs) - startMs);
    startMs = nextMidnightMs;
  }
  return durationsMs;
}

/** `Date.parse` reads a date-only string as UTC, where daylight saving never changes the length of a day. */
function getEpochDay(dayKey: DayKey): number {
  return Date.parse(dayKey) / millisecondsInDay;
}

export function countDaysBetween(startKey: DayKey, endKey: DayKey): number {
  return getEpochDay(endKey) - getEpochDay(startKey);
}

/** Counts the consecutive days that end today, or yesterday while today has no practice yet. */
export function getCurrentStreak(dayKeys: readonly DayKey[], todayKey: DayKey): number {
  const epochDays = new Set(dayKeys.map(getEpochDay));
  const today = getEpochDay(todayKey);
  const lastDay = epochDays.has(today) ? today : today - 1;
  let dayCount = 0;
  while (epochDays.has(lastDay - dayCount)) dayCount++;
  return dayCount;
}

export function getLongestStreak(dayKeys: readonly DayKey[]): number {
  const epochDays = [...dayKeys].sort().map(getEpochDay);
  let longestStreak = 0;
  let streak = 0;
  epochDays.forEach((epochDay, index) => {
    streak = epochDays[index - 1] === epochDay - 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  });
  return longestStreak;
}
