import { ACHIEVEMENT_DEFINITIONS, type AchievementDefinition, type AchievementId } from './achievement-definitions';
import { ACHIEVEMENT_METRICS } from './achievement-metrics';
import type { Profile } from './profile';
import type { ProgressState } from './progress-state';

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

export function evaluateAchievements(state: ProgressState): EvaluatedAchievement[] {
  return listAchievements(state.profile).map((achievement) => {
    const { earnedAt, metric, target } = achievement;
    const value = earnedAt ? target : Math.floor(ACHIEVEMENT_METRICS[metric](state) + ROUNDING_EPSILON);
    return { ...achievement, value: Math.min(value, target) };
  });
}

/** Adds each locked achievement that has reached its target to the profile. */
export function awardAchievements(state: ProgressState, earnedAt: Date): ProgressState {
  const newIds = evaluateAchievements(state)
    .filter((achievement) => !achievement.earnedAt && achievement.value === achievement.target)
    .map(({ id }) => id);
  if (newIds.length === 0) return state;
  const newDates = Object.fromEntries(newIds.map((id) => [id, earnedAt.toISOString()]));
  const profile = {
    ...state.profile,
    achievementIds: [...state.profile.achievementIds, ...newIds],
    earnedAtByAchievementId: { ...state.profile.earnedAtByAchievementId, ...newDates },
  };
  return { ...state, profile };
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
