import type { Activity } from './activity';
import { type Achievement, listNewAchievements } from './evaluate-achievements';
import { getStars } from './lesson-rewards';
import { getDueDrillLevel, getLessonAccess, getLessonStars, getMedalCount } from './profile';
import type { ProgressState } from './progress-state';
import { getBestBpm } from './rudiment-progress';
import { isBaseTempoRun, type RunRecord } from './run-record';
import { findPartProgress } from './song-progress';

/** What a recorded run changed, for its results. */
export type RunOutcome = {
  run: RunRecord;
  /** The stars of this lesson run, which can be fewer than the lesson's best. A failed unit test has none. */
  stars: number;
  /** This lesson run earned the medal of its tempo level for the first time. */
  isNewMedal: boolean;
  /** This lesson run passed a unit test. */
  isTestedOut: boolean;
  /** The due drill level after the run minus that before it. */
  drillLevelChange: number;
  xpGained: number;
  /** The level that this run reached, or null without a level-up. */
  newLevel: number | null;
  /** The value of `getBest` before the run. */
  previousBest: number;
  isNewBest: boolean;
  newAchievements: Achievement[];
};

/** Returns the best that the activity's results show, or 0: a score in the game, a rudiment's BPM, or an accuracy. */
function getBest(state: ProgressState, activity: Activity): number {
  switch (activity.kind) {
    case 'lesson':
      return state.profile.lessons[activity.lessonId]?.bestAccuracy ?? 0;
    case 'rudiment':
      return getBestBpm(state.rudiments, activity.rudimentId) ?? 0;
    case 'sheet':
      return findPartProgress(state.fileProgress, activity.part)?.bestAccuracy ?? 0;
    case 'song':
      return findPartProgress(state.fileProgress, activity.part)?.bestScore ?? 0;
    case 'drill':
    case 'jam':
      return 0;
  }
}

export function getRunOutcome(run: RunRecord, previousState: ProgressState, state: ProgressState): RunOutcome {
  const { activity } = run;
  const previousBest = getBest(previousState, activity);
  return {
    run,
    stars:
      activity.kind === 'lesson' && isBaseTempoRun(run)
        ? Math.min(getStars(run.accuracy), getLessonStars(state.profile, activity.lessonId))
        : 0,
    isNewMedal:
      activity.kind === 'lesson' &&
      getMedalCount(state.profile, activity.lessonId) > getMedalCount(previousState.profile, activity.lessonId),
    isTestedOut:
      activity.kind === 'lesson' &&
      getLessonAccess(previousState.profile, activity.lessonId) === 'unitTest' &&
      getLessonAccess(state.profile, activity.lessonId) === 'unlocked',
    drillLevelChange: getDueDrillLevel(state.profile) - getDueDrillLevel(previousState.profile),
    xpGained: state.profile.xp - previousState.profile.xp,
    newLevel: state.profile.level > previousState.profile.level ? state.profile.level : null,
    previousBest,
    isNewBest: getBest(state, activity) > previousBest,
    newAchievements: listNewAchievements(previousState.profile, state.profile),
  };
}
