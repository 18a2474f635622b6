import { type DayKey, splitDurationByDay } from './calendar-days';

/** When a run was played. A run can be paused for days, so its time is attributed each time that playback stops. */
export type PracticeTime = {
  /** In chronological order. */
  practiceMsByDay: Record<DayKey, number>;
  /** When playback last stopped, or null before the first playing time. */
  endedAt: Date | null;
};

export const NO_PRACTICE_TIME: PracticeTime = { practiceMsByDay: {}, endedAt: null };

export function sumPracticeMs(practiceMsByDay: Record<DayKey, number>): number {
  return Object.values(practiceMsByDay).reduce((sum, practiceMs) => sum + practiceMs, 0);
}

/** Attributes the part of the run's total `durationMs` that `time` lacks to the interval before `stoppedAt`. */
export function extendPracticeTime(time: PracticeTime, durationMs: number, stoppedAt: Date): PracticeTime {
  const addedMs = Math.round(durationMs) - sumPracticeMs(time.practiceMsByDay);
  if (addedMs <= 0) return time;
  const practiceMsByDay = { ...time.practiceMsByDay };
  for (const [dayKey, practiceMs] of splitDurationByDay(stoppedAt, addedMs)) {
    practiceMsByDay[dayKey] = (practiceMsByDay[dayKey] ?? 0) + practiceMs;
  }
  return { practiceMsByDay, endedAt: stoppedAt };
}
