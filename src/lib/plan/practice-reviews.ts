import { z } from 'zod';

import { type ReviewGrade, reviewSchema, scheduleReview } from './review';
import { CLEAN_PASS_ACCURACY, POOR_PASS_ACCURACY } from '../practice/speed-trainer';
import { BEST_TEMPO_MIN_HITS, isQualifyingRun } from '../progress/rudiment-progress';
import { getOnTimeRatio, getRunTempo, isScoredRun, type RunRecord } from '../progress/run-record';

const POOR_ON_TIME_RATIO = 0.6;

/** Keyed by lesson id and by rudiment id. Passages keep their reviews with their file. */
export const practiceReviewsSchema = z.object({
  lessons: z.record(z.string(), reviewSchema),
  rudiments: z.record(z.string(), reviewSchema),
});

export type PracticeReviews = z.infer<typeof practiceReviewsSchema>;

export const INITIAL_REVIEWS: PracticeReviews = { lessons: {}, rudiments: {} };

export function gradeLessonAccuracy(accuracy: number): ReviewGrade {
  if (accuracy >= CLEAN_PASS_ACCURACY) return 'clean';
  return accuracy >= POOR_PASS_ACCURACY ? 'fair' : 'poor';
}

function gradeRudimentRun(run: RunRecord): ReviewGrade {
  if (isQualifyingRun(run)) return 'clean';
  return getOnTimeRatio(run) >= POOR_ON_TIME_RATIO ? 'fair' : 'poor';
}

/** Returns whether a rudiment run is long enough to grade. Missed strokes count, so a poor run is graded too. */
export function isGradedRudimentRun(run: RunRecord): boolean {
  return run.noteCount >= BEST_TEMPO_MIN_HITS;
}

/** Reschedules the lesson or rudiment of `run`. Returns `reviews` itself for any other run. */
export function addReviewRun(reviews: PracticeReviews, run: RunRecord): PracticeReviews {
  const { activity, endedAt } = run;
  const tempo = getRunTempo(run);
  if (activity.kind === 'lesson' && isScoredRun(run)) {
    const { lessonId } = activity;
    const review = scheduleReview(reviews.lessons[lessonId], endedAt, gradeLessonAccuracy(run.accuracy), tempo);
    return { ...reviews, lessons: { ...reviews.lessons, [lessonId]: review } };
  }
  if (activity.kind === 'rudiment' && isGradedRudimentRun(run)) {
    const { rudimentId } = activity;
    const review = scheduleReview(reviews.rudiments[rudimentId], endedAt, gradeRudimentRun(run), tempo);
    return { ...reviews, rudiments: { ...reviews.rudiments, [rudimentId]: review } };
  }
  return reviews;
}
