import { awardAchievements } from './evaluate-achievements';
import { addHistoryRun } from './history';
import { addLessonScore } from './profile';
import type { ProgressState } from './progress-state';
import { addRudimentRun } from './rudiment-progress';
import { isPracticeRun, isScoredRun, type RunRecord } from './run-record';
import { addSongRun } from './song-progress';

/** Returns `state` with `run` added. A part that already holds the run, or that the run does not affect, is kept. */
export function applyRun(state: ProgressState, run: RunRecord): ProgressState {
  if (!isPracticeRun(run)) return state;
  const { activity } = run;
  const endedAt = new Date(run.endedAt);
  const isScoredLesson = activity.kind === 'lesson' && isScoredRun(run);
  const nextState = {
    profile: isScoredLesson ? addLessonScore(state.profile, activity.lessonId, run.accuracy, endedAt) : state.profile,
    history: addHistoryRun(state.history, run),
    rudiments:
      activity.kind === 'rudiment' ? addRudimentRun(state.rudiments, activity.rudimentId, run) : state.rudiments,
    fileProgress: 'part' in activity ? addSongRun(state.fileProgress, activity, run) : state.fileProgress,
  };
  return { ...nextState, profile: awardAchievements(nextState, endedAt) };
}

/** Returns a `runNumber` that no part of `state` has seen. */
export function getNextRunNumber({ history, rudiments, fileProgress }: ProgressState): number {
  return 1 + Math.max(...[history, rudiments, ...fileProgress].map(({ lastRunNumber }) => lastRunNumber));
}
