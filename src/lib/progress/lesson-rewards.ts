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

/** The minimum accuracy for a medal. */
export const MEDAL_ACCURACY = 0.8;
/** The minimum accuracy in a unit's last lesson for testing out of the unit. */
export const UNIT_TEST_ACCURACY = 0.8;

/** A lesson's tempo levels. Level 1 is the written tempo, the only one that earns stars. */
export const TEMPO_LEVELS = [
  { tempoLevel: 1, medal: 'bronze', rate: 1 },
  { tempoLevel: 2, medal: 'silver', rate: 1.15 },
  { tempoLevel: 3, medal: 'gold', rate: 1.3 },
] as const;

export type Medal = (typeof TEMPO_LEVELS)[number]['medal'];

/** Returns the highest tempo level that the playback `rate` reaches, or 0 below the written tempo. */
export function getTempoLevel(rate: number): number {
  return TEMPO_LEVELS.filter((level) => rate >= level.rate).length;
}
