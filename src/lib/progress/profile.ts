import { z } from 'zod';

import { COURSE_OUTLINE, type LessonUnitId } from './course-outline';
import { getLevel, getStars, MAX_LESSON_STARS, XP_PER_STAR } from './lesson-rewards';

const lessonProgressSchema = z.object({
  lessonId: z.string(),
  stars: z.int().min(0).max(MAX_LESSON_STARS),
  bestAccuracy: z.number().min(0).max(1),
  /** When the lesson earned its first star. */
  completedAt: z.iso.datetime().optional(),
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
});

export type Profile = z.infer<typeof profileSchema>;

export const INITIAL_PROFILE: Profile = {
  xp: 0,
  level: 1,
  achievementIds: [],
  earnedAtByAchievementId: {},
  lessons: {},
};

export function getLessonStars(profile: Profile, lessonId: string): number {
  return profile.lessons[lessonId]?.stars ?? 0;
}

function isLessonPassed(profile: Profile, lessonId: string): boolean {
  return getLessonStars(profile, lessonId) > 0;
}

/** Returns false for a `lessonId` that is not in the course. */
export function isLessonUnlocked(profile: Profile, lessonId: string): boolean {
  const index = COURSE_OUTLINE.findIndex(({ id }) => id === lessonId);
  return index === 0 || (index > 0 && isLessonPassed(profile, COURSE_OUTLINE[index - 1].id));
}

/** Returns the first lesson without a star, or null when every lesson is passed. */
export function getNextLessonId(profile: Profile): string | null {
  return COURSE_OUTLINE.find(({ id }) => !isLessonPassed(profile, id))?.id ?? null;
}

/** Counts the passed lessons of `unitId`, or of the whole course. */
export function countPassedLessons(profile: Profile, unitId?: LessonUnitId): number {
  const lessons = unitId ? COURSE_OUTLINE.filter(({ unit }) => unit === unitId) : COURSE_OUTLINE;
  return lessons.filter(({ id }) => isLessonPassed(profile, id)).length;
}

export function countStars(profile: Profile): number {
  return COURSE_OUTLINE.reduce((sum, { id }) => sum + getLessonStars(profile, id), 0);
}

/** Keeps the lesson's best result and awards XP for the stars above its previous best. */
export function addLessonScore(profile: Profile, lessonId: string, accuracy: number, endedAt: Date): Profile {
  const previousProgress = profile.lessons[lessonId] ?? { lessonId, stars: 0, bestAccuracy: 0 };
  const bestAccuracy = Math.max(previousProgress.bestAccuracy, accuracy);
  const stars = Math.max(previousProgress.stars, getStars(accuracy));
  const completedAt = previousProgress.completedAt ?? (stars > 0 ? endedAt.toISOString() : undefined);
  const xp = profile.xp + (stars - previousProgress.stars) * XP_PER_STAR;
  return {
    ...profile,
    xp,
    level: getLevel(xp),
    lessons: { ...profile.lessons, [lessonId]: { lessonId, stars, bestAccuracy, completedAt } },
  };
}
