import type { RunResult } from '@/lib/engine/run-result';
import {
  applyJamSession,
  applyLessonRun,
  applyRudimentRun,
  applySheetRun,
  applySongRun,
  createRudimentSession,
  isScoredRun,
  type JamSession,
  type LessonActivity,
  type RudimentActivity,
  type SheetActivity,
  type SongActivity,
} from '@/lib/progress/apply-runs';
import { type Achievement, listNewAchievements } from '@/lib/progress/evaluate-achievements';
import { getStars } from '@/lib/progress/lesson-rewards';
import type { ProgressState } from '@/lib/progress/progress-state';
import { getBestBpm, raiseTempo, type RudimentReference, type RudimentSession } from '@/lib/progress/rudiment-progress';

import { useHistoryStore, useProfileStore, useRudimentProgressStore } from './progress-stores';

export type RunOutcome = { newAchievements: Achievement[] };

export type LessonOutcome = RunOutcome & {
  /** False for a slowed, step-mode or abandoned run, which earns no stars. */
  isScored: boolean;
  /** The stars of this run, which can be fewer than the lesson's best. */
  stars: number;
  xpGained: number;
  /** The level that this run reached, or null without a level-up. */
  newLevel: number | null;
};

export type RudimentOutcome = RunOutcome & { session: RudimentSession; isNewBestTempo: boolean };

type ProgressUpdate = RunOutcome & { previousState: ProgressState; state: ProgressState };

/** A store whose state `applyChange` returns unchanged is not written. */
function updateProgress(applyChange: (state: ProgressState) => ProgressState): ProgressUpdate {
  const previousState = {
    profile: useProfileStore.getState(),
    history: useHistoryStore.getState(),
    rudiments: useRudimentProgressStore.getState(),
  };
  const state = applyChange(previousState);
  // Writes are ordered, so the profile is the first to be safe from an app kill.
  useProfileStore.setState(state.profile);
  useRudimentProgressStore.setState(state.rudiments);
  useHistoryStore.setState(state.history);
  return { previousState, state, newAchievements: listNewAchievements(previousState.profile, state.profile) };
}

export function recordLessonRun(lesson: LessonActivity, result: RunResult): LessonOutcome {
  const { previousState, state, newAchievements } = updateProgress((current) =>
    applyLessonRun(current, lesson, result, new Date()),
  );
  const isScored = isScoredRun(result);
  return {
    isScored,
    stars: isScored ? getStars(result.accuracy) : 0,
    xpGained: state.profile.xp - previousState.profile.xp,
    newLevel: state.profile.level > previousState.profile.level ? state.profile.level : null,
    newAchievements,
  };
}

export function recordRudimentRun(rudiment: RudimentActivity, result: RunResult): RudimentOutcome {
  const endedAt = new Date();
  const { previousState, state, newAchievements } = updateProgress((current) =>
    applyRudimentRun(current, rudiment, result, endedAt),
  );
  return {
    session: createRudimentSession(rudiment, result, endedAt),
    isNewBestTempo: getBestBpm(state.rudiments, rudiment.id) !== getBestBpm(previousState.rudiments, rudiment.id),
    newAchievements,
  };
}

/** Stores a clean speed-trainer pass. The `recordRudimentRun` that ends the run awards its achievements. */
export function recordCleanTempo(rudiment: RudimentReference, bpm: number): void {
  useRudimentProgressStore.setState((progress) => raiseTempo(progress, rudiment, 'bestCleanBpm', Math.round(bpm)));
}

export function recordSheetRun(sheet: SheetActivity, result: RunResult): RunOutcome {
  const { newAchievements } = updateProgress((current) => applySheetRun(current, sheet, result, new Date()));
  return { newAchievements };
}

export function recordSongRun(song: SongActivity, result: RunResult): RunOutcome {
  const { newAchievements } = updateProgress((current) => applySongRun(current, song, result, new Date()));
  return { newAchievements };
}

export function recordJamSession(session: JamSession): RunOutcome {
  const { newAchievements } = updateProgress((current) => applyJamSession(current, session, new Date()));
  return { newAchievements };
}
