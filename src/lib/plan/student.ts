import type { PracticeReviews } from './practice-reviews';
import type { PassageProgress } from '../passages/passage-progress';
import { countDaysBetween, type DayKey } from '../progress/calendar-days';
import type { OverallProgress } from '../progress/progress-state';

/** This many days after the previous practice, the plan is easier. */
const BREAK_DAY_COUNT = 6;

export type StudentSong = {
  itemId: string;
  storageKey: string;
  partName: string | null;
  /** The hardest first. Empty for a song of which no passage was practised. */
  passages: readonly PassageProgress[];
};

/** Everything from which a plan is built. `songs` are in the library, with the most recently played first. */
export type Student = OverallProgress & { reviews: PracticeReviews; songs: readonly StudentSong[]; todayKey: DayKey };

/** Returns the days with practice before today, oldest first. */
export function listEarlierDays({ history, todayKey }: Student): DayKey[] {
  return Object.keys(history.days)
    .filter((dayKey) => dayKey < todayKey)
    .sort();
}

/** Returns true until the student passes a lesson or returns on a second day. */
export function isNewStudent(student: Student): boolean {
  return student.profile.xp === 0 && listEarlierDays(student).length === 0;
}

export function isReturningFromBreak(student: Student): boolean {
  const lastDayKey = listEarlierDays(student).at(-1);
  return lastDayKey !== undefined && countDaysBetween(lastDayKey, student.todayKey) >= BREAK_DAY_COUNT;
}
