import { findLaneBias } from './find-lane-bias';
import type { AssignmentOfKind } from './plan';
import { gradeLessonAccuracy } from './practice-reviews';
import { isReviewDue, type Review, scheduleReview, sortByUrgency } from './review';
import type { Student } from './student';
import { countDaysBetween, getDayKey } from '../progress/calendar-days';
import { COURSE_OUTLINE, type LessonUnitId } from '../progress/course-outline';
import { getTempoLevel, TEMPO_LEVELS } from '../progress/lesson-rewards';
import { getMedalCount, getNextLessonIndex, isLessonPassed } from '../progress/profile';
import type { LaneId } from '../score/lanes';

/** A new lesson is read and heard before it is played. */
const NEXT_LESSON_MINUTES = 2;
const MAX_NEXT_LESSON_COUNT = 4;
/** The course moves on this long after a pass, however the lesson goes. */
const MAX_CONSOLIDATION_DAYS = 3;

/** The units that train each lane. */
const LANE_UNIT_IDS: Partial<Record<LaneId, readonly LessonUnitId[]>> = {
  kick: ['kick', 'sixteenths', 'independence'],
  snare: ['snare', 'dynamics'],
  hihat: ['hihat'],
};

type LessonAssignment = AssignmentOfKind<'lesson'>;
type PassedLesson = { id: string; unit: LessonUnitId; review: Review };

/** A lesson from format version 1 has no review, so its best run substitutes for the latest one. */
function getLessonReview({ profile, reviews }: Student, lessonId: string): Review {
  const { completedAt = new Date(0).toISOString(), bestAccuracy } = profile.lessons[lessonId];
  return reviews.lessons[lessonId] ?? scheduleReview(null, completedAt, gradeLessonAccuracy(bestAccuracy), 100);
}

function listPassedLessons(student: Student): PassedLesson[] {
  return COURSE_OUTLINE.filter(({ id }) => isLessonPassed(student.profile, id)).map(({ id, unit }) => ({
    id,
    unit,
    review: getLessonReview(student, id),
  }));
}

function assignPassedLesson({ profile }: Student, { id, review }: PassedLesson): LessonAssignment {
  const base = { kind: 'lesson', lessonId: id, minutes: 1 } as const;
  const previousLevel = Math.max(1, getTempoLevel(review.tempo / 100));
  if (review.grade === 'poor') return { ...base, tempoLevel: Math.max(1, previousLevel - 1), reason: 'retry' };
  if (review.grade === 'fair') return { ...base, tempoLevel: previousLevel, reason: 'polish' };
  const medalCount = getMedalCount(profile, id);
  return medalCount < TEMPO_LEVELS.length
    ? { ...base, tempoLevel: Math.max(1, medalCount) + 1, reason: 'faster' }
    : { ...base, tempoLevel: medalCount, reason: 'review' };
}

/** Returns whether `lesson` was passed recently, but is still poor at its written tempo. */
function needsConsolidation({ profile, todayKey }: Student, { id, review }: PassedLesson): boolean {
  const passedDayKey = getDayKey(new Date(profile.lessons[id].completedAt ?? 0));
  const isRecent = countDaysBetween(passedDayKey, todayKey) <= MAX_CONSOLIDATION_DAYS;
  return isRecent && review.grade === 'poor' && getMedalCount(profile, id) === 0;
}

/**
 * Returns the next lessons of the course: several after a clean lesson, and otherwise one. A lesson that was barely
 * passed is repeated first.
 */
export function listNextLessons(student: Student): LessonAssignment[] {
  const furthest = listPassedLessons(student).at(-1);
  if (furthest && needsConsolidation(student, furthest)) {
    return [{ ...assignPassedLesson(student, furthest), minutes: NEXT_LESSON_MINUTES }];
  }
  const nextIndex = getNextLessonIndex(student.profile);
  const lessons = COURSE_OUTLINE.slice(nextIndex, nextIndex + MAX_NEXT_LESSON_COUNT);
  const isRetry = lessons.length > 0 && lessons[0].id in student.reviews.lessons;
  const isAdvancing = !isRetry && furthest?.review.grade === 'clean';
  return (isAdvancing ? lessons : lessons.slice(0, 1)).map(({ id }) => ({
    kind: 'lesson',
    lessonId: id,
    tempoLevel: 1,
    reason: isRetry ? 'retry' : 'new',
    minutes: NEXT_LESSON_MINUTES,
  }));
}

/** Returns the passed lessons by urgency, split into those that are due and the rest. */
export function listLessonReviews(student: Student): { due: LessonAssignment[]; early: LessonAssignment[] } {
  const lessons = sortByUrgency(listPassedLessons(student), student.todayKey);
  const dueCount = lessons.filter(({ review }) => isReviewDue(review, student.todayKey)).length;
  const assignments = lessons.map((lesson) => assignPassedLesson(student, lesson));
  return { due: assignments.slice(0, dueCount), early: assignments.slice(dueCount) };
}

/** Returns the furthest passed lesson at its written tempo, or nothing without one. */
export function listLessonsAfterBreak(student: Student): LessonAssignment[] {
  return listPassedLessons(student)
    .slice(-1)
    .map(({ id }) => ({ kind: 'lesson', lessonId: id, tempoLevel: 1, reason: 'comeback', minutes: 1 }));
}

/** Returns the least recently played lesson for a lane that is early or late, or nothing without such a lane. */
export function listLaneLessons(student: Student): LessonAssignment[] {
  const laneBias = findLaneBias(student.history.timingWeeks, student.todayKey);
  if (!laneBias) return [];
  return listPassedLessons(student)
    .filter(({ unit }) => LANE_UNIT_IDS[laneBias.lane]?.includes(unit))
    .sort((first, second) => Date.parse(first.review.dayKey) - Date.parse(second.review.dayKey))
    .slice(0, 1)
    .map(({ id }) => ({ kind: 'lesson', lessonId: id, tempoLevel: 1, reason: 'polish', laneBias, minutes: 1 }));
}
