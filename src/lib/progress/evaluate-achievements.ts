import { ACHIEVEMENT_DEFINITIONS, type AchievementDefinition, type AchievementId } from './achievement-definitions';
import { ACHIEVEMENT_METRICS } from './achievement-metrics';
import type { Profile } from './profile';
import type { OverallProgress } from './progress-state';

/** `earnedAt` is absent while the achievement is locked. */
export type Achievement = AchievementDefinition & { id: AchievementId; earnedAt?: string };

/** `value` is the metric rounded down, at most `target`. */
export type EvaluatedAchievement = Achievement & { value: number };

/** Keeps a percentage such as 0.58 × 100 from flooring to 57. */
const ROUNDING_EPSILON = 1e-9;

function listAchievements(profile: Profile): Achievement[] {
  return ACHIEVEMENT_DEFINITIONS.map((definition) => ({
    ...definition,
    earnedAt: profile.earnedAtByAchievementId[definition.id],
  }));
}

export function evaluateAchievements(state: OverallProgress): EvaluatedAchievement[] {
  return listAchievements(state.profile).map((achievement) => {
    const { earnedAt, metric, target } = achievement;
    const value = earnedAt ? target : Math.floor(ACHIEVEMENT_METRICS[metric](state) + ROUNDING_EPSILON);
    return { ...achievement, value: Math.min(value, target) };
  });
}

/** Returns the profile with each locked achievement that has reached its target added. */
export function awardAchievements(state: OverallProgress, earnedAt: Date): Profile {
  const newIds = evaluateAchievements(state)
    .filter((achievement) => !achievement.earnedAt && achievement.value === achievement.target)
    .map(({ id }) => id);
  if (newIds.length === 0) return state.profile;
  const newDates = Object.fromEntries(newIds.map((id) => [id, earnedAt.toISOString()]));
  return {
    ...state.profile,
    achievementIds: [...state.profile.achievementIds, ...newIds],
    earnedAtByAchievementId: { ...state.profile.earnedAtByAchievementId, ...newDates },
  };
}

export function listNewAchievements(previousProfile: Profile, profile: Profile): Achievement[] {
  return listAchievements(profile).filter(
    ({ id, earnedAt }) => earnedAt && !previousProfile.achievementIds.includes(id),
  );
}

/** Returns `count` achievements: up to half are the latest earned, the rest the locked ones nearest their targets. */
export function selectFeaturedAchievements(
  achievements: readonly EvaluatedAchievement[],
  count: number,
): EvaluatedAchievement[] {
  const earned = achievements
    .filter(({ earnedAt }) => earnedAt)
    .sort((first, second) => Date.parse(second.earnedAt ?? '') - Date.parse(first.earnedAt ?? ''));
  const locked = achievements
    .filter(({ earnedAt }) => !earnedAt)
    .sort((first, second) => second.value / second.target - first.value / first.target || first.target - second.target);
  const earnedCount = Math.max(Math.ceil(count / 2), count - locked.length);
  return [...earned.slice(0, earnedCount), ...locked].slice(0, count);
}
