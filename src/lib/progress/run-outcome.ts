import type { Activity } from './activity';
import { type Achievement, listNewAchievements } from './evaluate-achievements';
import { getStars } from './lesson-rewards';
import type { ProgressState } from './progress-state';
import { getBestBpm } from './rudiment-progress';
import { isScoredRun, type RunRecord } from './run-record';
import { findPartProgress } from './song-progress';

/** What a recorded run changed, for its results. */
export type RunOutcome = {
  run: RunRecord;
  /** The stars of this lesson run, which can be fewer than the lesson's best. */
  stars: number;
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
    case 'jam':
      return 0;
  }
}

export function getRunOutcome(run: RunRecord, previousState: ProgressState, state: ProgressState): RunOutcome {
  const previousBest = getBest(previousState, run.activity);
  return {
    run,
    stars: run.activity.kind === 'lesson' && isScoredRun(run) ? getStars(run.accuracy) : 0,
    xpGained: state.profile.xp - previousState.profile.xp,
    newLevel: state.profile.level > previousState.profile.level ? state.profile.level : null,
    previousBest,
    isNewBest: getBest(state, run.activity) > previousBest,
    newAchievements: listNewAchievements(previousState.profile, state.profile),
  };
}
