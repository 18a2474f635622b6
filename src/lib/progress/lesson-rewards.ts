import { COURSE_OUTLINE } from './course-outline';

/** The minimum accuracy for one, two and three stars. */
export const STAR_THRESHOLDS = [0.6, 0.8, 0.95] as const;
export const MAX_LESSON_STARS = STAR_THRESHOLDS.length;
export const MAX_COURSE_STARS = COURSE_OUTLINE.length * MAX_LESSON_STARS;

export const XP_PER_STAR = 10;
export const XP_PER_LEVEL = 100;
export const MAX_XP = MAX_COURSE_STARS * XP_PER_STAR;

export function getStars(accuracy: number): number {
  return STAR_THRESHOLDS.filter((threshold) => accuracy >= threshold).length;
}

export function getLevel(xp: number): number {
  return Math.floor(xp / XP_PER_LEVEL) + 1;
}
