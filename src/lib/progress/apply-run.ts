import { addDrillReading } from './drill-progress';
import { awardAchievements } from './evaluate-achievements';
import { addHistoryRun } from './history';
import { addLessonMedal, addLessonScore, getDueDrillLevel, type Profile } from './profile';
import type { ProgressState } from './progress-state';
import { addRudimentRun } from './rudiment-progress';
import { isBaseTempoRun, isPracticeRun, isScoredRun, type RunRecord } from './run-record';
import { addSongRun } from './song-progress';

function addCourseRun(profile: Profile, run: RunRecord): Profile {
  const { activity, accuracy, minRate, runNumber } = run;
  if (!isScoredRun(run)) return profile;
  if (activity.kind === 'drill' && activity.isFirstReading) {
    const reading = { ...activity, runNumber, accuracy };
    return { ...profile, drills: addDrillReading(profile.drills, getDueDrillLevel(profile), reading) };
  }
  if (activity.kind !== 'lesson') return profile;
  const { lessonId } = activity;
  const scoredProfile = isBaseTempoRun(run)
    ? addLessonScore(profile, lessonId, accuracy, new Date(run.endedAt))
    : profile;
  return addLessonMedal(scoredProfile, lessonId, accuracy, minRate);
}

/** Returns `state` with `run` added. A part that already holds the run, or that the run does not affect, is kept. */
export function applyRun(state: ProgressState, run: RunRecord): ProgressState {
  if (!isPracticeRun(run)) return state;
  const { activity } = run;
  const endedAt = new Date(run.endedAt);
  const nextState = {
    profile: addCourseRun(state.profile, run),
    history: addHistoryRun(state.history, run),
    rudiments:
      activity.kind === 'rudiment' ? addRudimentRun(state.rudiments, activity.rudimentId, run) : state.rudiments,
    fileProgress: 'part' in activity ? addSongRun(state.fileProgress, activity, run) : state.fileProgress,
  };
  return { ...nextState, profile: awardAchievements(nextState, endedAt) };
}

/** Returns a `runNumber` that no part of `state` has seen. */
export function getNextRunNumber({ profile, history, rudiments, fileProgress }: ProgressState): number {
  return (
    1 + Math.max(...[profile.drills, history, rudiments, ...fileProgress].map(({ lastRunNumber }) => lastRunNumber))
  );
}
