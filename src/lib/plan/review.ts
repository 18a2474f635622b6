import { z } from 'zod';

import { clamp } from '../math';
import { countDaysBetween, type DayKey, getDayKey } from '../progress/calendar-days';

const POOR_INTERVAL_DAYS = 1;
const FAIR_INTERVAL_DAYS = 2;
const MIN_CLEAN_INTERVAL_DAYS = 3;
const MAX_CLEAN_INTERVAL_DAYS = 30;

export const reviewSchema = z.object({
  /** The day of the latest run. */
  dayKey: z.iso.date(),
  grade: z.enum(['poor', 'fair', 'clean']),
  /** The tempo of that run: BPM for a rudiment, otherwise percent of the written tempo. */
  tempo: z.number().min(0),
  /** The item is due this many days after `dayKey`. */
  intervalDays: z.int().min(1),
});

/** The spaced-repetition state of one lesson, rudiment or passage. */
export type Review = z.infer<typeof reviewSchema>;
export type ReviewGrade = Review['grade'];

/** A clean run doubles the part of the previous interval that has elapsed, so repeats within a day add nothing. */
function getIntervalDays(previous: Review | null | undefined, dayKey: DayKey, grade: ReviewGrade): number {
  if (grade !== 'clean') return grade === 'poor' ? POOR_INTERVAL_DAYS : FAIR_INTERVAL_DAYS;
  if (!previous) return MIN_CLEAN_INTERVAL_DAYS;
  const elapsedDays = Math.min(countDaysBetween(previous.dayKey, dayKey), previous.intervalDays);
  return clamp(Math.max(previous.intervalDays, 2 * elapsedDays), MIN_CLEAN_INTERVAL_DAYS, MAX_CLEAN_INTERVAL_DAYS);
}

/** Returns the review after a run that ended at the ISO time `endedAt`. */
export function scheduleReview(
  previous: Review | null | undefined,
  endedAt: string,
  grade: ReviewGrade,
  tempo: number,
): Review {
  const dayKey = getDayKey(new Date(endedAt));
  return { dayKey, grade, tempo, intervalDays: getIntervalDays(previous, dayKey, grade) };
}

/** Returns the elapsed share of the interval: 1 on the due day, and more when overdue. */
function getUrgency({ dayKey, intervalDays }: Review, todayKey: DayKey): number {
  return countDaysBetween(dayKey, todayKey) / intervalDays;
}

export function isReviewDue(review: Review, todayKey: DayKey): boolean {
  return getUrgency(review, todayKey) >= 1;
}

/** Returns `items` with the due poor ones first, then by falling urgency. */
export function sortByUrgency<Item extends { review: Review }>(items: readonly Item[], todayKey: DayKey): Item[] {
  const getRank = ({ review }: Item): number => Number(review.grade === 'poor' && isReviewDue(review, todayKey));
  return [...items].sort(
    (first, second) =>
      getRank(second) - getRank(first) || getUrgency(second.review, todayKey) - getUrgency(first.review, todayKey),
  );
}
