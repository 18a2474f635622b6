import { z } from 'zod';

import { COURSE_OUTLINE, DRILL_LEVEL_LESSON_IDS, getLessonIndex, type LessonUnitId } from './course-outline';
import { drillProgressSchema, INITIAL_DRILL_PROGRESS } from './drill-progress';
import {
  getLevel,
  getStars,
  getTempoLevel,
  MAX_LESSON_STARS,
  MEDAL_ACCURACY,
  TEMPO_LEVELS,
  UNIT_TEST_ACCURACY,
  XP_PER_STAR,
} from './lesson-rewards';

export const lessonProgressSchema = z.object({
  lessonId: z.string(),
  stars: z.int().min(0).max(MAX_LESSON_STARS),
  /** At the written tempo. */
  bestAccuracy: z.number().min(0).max(1),
  /** When the lesson earned its first star. */
  completedAt: z.iso.datetime().optional(),
  /** The highest tempo level that earned its medal, or 0. It includes the medals below it. */
  medalCount: z.int().min(0).max(TEMPO_LEVELS.length),
});

/** One record holds everything that a lesson result awards, so an app kill cannot store only a part of it. */
export const profileSchema = z.object({
  xp: z.int().min(0),
  level: z.int().min(1),
  /** In the order in which they were earned. */
  achievementIds: z.array(z.string()),
  earnedAtByAchievementId: z.record(z.string(), z.iso.datetime()),
  /** Keyed by lesson id. A lesson without a scored run is absent. */
  lessons: z.record(z.string(), lessonProgressSchema),
  drills: drillProgressSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const INITIAL_PROFILE: Profile = {
  xp: 0,
  level: 1,
  achievementIds: [],
  earnedAtByAchievementId: {},
  lessons: {},
  drills: INITIAL_DRILL_PROGRESS,
};

/** `unitTest` is the last lesson of a unit that the student has not reached. */
export type LessonAccess = 'unlocked' | 'unitTest' | 'locked';

export function getLessonStars(profile: Profile, lessonId: string): number {
  return profile.lessons[lessonId]?.stars ?? 0;
}

export function getMedalCount(profile: Profile, lessonId: string): number {
  return profile.lessons[lessonId]?.medalCount ?? 0;
}

export function isLessonPassed(profile: Profile, lessonId: string): boolean {
  return getLessonStars(profile, lessonId) > 0;
}

/** Returns the outline index after the furthest passed lesson. Every lesson up to it is unlocked. */
export function getNextLessonIndex(profile: Profile): number {
  return COURSE_OUTLINE.findLastIndex(({ id }) => isLessonPassed(profile, id)) + 1;
}

/** Returns the lesson after the furthest passed one, or null when the last lesson is passed. */
export function getNextLessonId(profile: Profile): string | null {
  return COURSE_OUTLINE.at(getNextLessonIndex(profile))?.id ?? null;
}

/** A `lessonId` that is not in the course is locked. */
export function getLessonAccess(profile: Profile, lessonId: string): LessonAccess {
  const index = getLessonIndex(lessonId);
  if (index < 0) return 'locked';
  if (index <= getNextLessonIndex(profile)) return 'unlocked';
  return COURSE_OUTLINE[index].isLastInUnit ? 'unitTest' : 'locked';
}

function listLessonIds(unitIds: readonly LessonUnitId[] | undefined): string[] {
  return COURSE_OUTLINE.filter(({ unit }) => unitIds?.includes(unit) ?? true).map(({ id }) => id);
}

/** Counts the passed lessons of `unitIds`, or of the whole course. */
export function countPassedLessons(profile: Profile, unitIds?: readonly LessonUnitId[]): number {
  return listLessonIds(unitIds).filter((id) => isLessonPassed(profile, id)).length;
}

/** Counts the stars of `unitIds`, or of the whole course. */
export function countStars(profile: Profile, unitIds?: readonly LessonUnitId[]): number {
  return listLessonIds(unitIds).reduce((sum, id) => sum + getLessonStars(profile, id), 0);
}

/**
 * Keeps the lesson's best result at the written tempo and awards XP for the stars above its previous best. A failed
 * unit test is not kept, because its star would unlock the next unit.
 */
export function addLessonScore(profile: Profile, lessonId: string, accuracy: number, endedAt: Date): Profile {
  if (accuracy < UNIT_TEST_ACCURACY && getLessonAccess(profile, lessonId) === 'unitTest') return profile;
  const previousProgress = profile.lessons[lessonId] ?? { lessonId, stars: 0, bestAccuracy: 0, medalCount: 0 };
  const bestAccuracy = Math.max(previousProgress.bestAccuracy, accuracy);
  const stars = Math.max(previousProgress.stars, getStars(accuracy));
  const completedAt = previousProgress.completedAt ?? (stars > 0 ? endedAt.toISOString() : undefined);
  const xp = profile.xp + (stars - previousProgress.stars) * XP_PER_STAR;
  return {
    ...profile,
    xp,
    level: getLevel(xp),
    lessons: { ...profile.lessons, [lessonId]: { ...previousProgress, stars, bestAccuracy, completedAt } },
  };
}

/** Awards the medal of the tempo level that `rate` reaches, if the lesson is passed. */
export function addLessonMedal(profile: Profile, lessonId: string, accuracy: number, rate: number): Profile {
  const medalCount = getTempoLevel(rate);
  const isNewMedal = accuracy >= MEDAL_ACCURACY && medalCount > getMedalCount(profile, lessonId);
  if (!isNewMedal || !isLessonPassed(profile, lessonId)) return profile;
  return { ...profile, lessons: { ...profile.lessons, [lessonId]: { ...profile.lessons[lessonId], medalCount } } };
}

/** Returns the adapted drill level, or before the first drill the highest level that the course has taught. */
export function getDueDrillLevel(profile: Profile): number {
  const nextLessonIndex = getNextLessonIndex(profile);
  const coveredLevelCount = DRILL_LEVEL_LESSON_IDS.filter((id) => getLessonIndex(id) < nextLessonIndex).length;
  return profile.drills.level ?? Math.max(1, coveredLevelCount);
}
