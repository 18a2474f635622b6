import { subDays } from 'date-fns/subDays';

import { getItemId } from '@/lib/library/library-item';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import type { ProgressState } from '@/lib/progress/progress-state';

import {
  createLessonActivity,
  createRudimentActivity,
  createSheetActivity,
  createSongActivity,
  JAM_ACTIVITY,
} from './activities';
import { applyResult, createRunResult, INITIAL_PROGRESS } from './progress-state';

/** Minutes of practice per day, oldest first. The last entry is today. */
const DAILY_MINUTES = [
  6, 9, 0, 12, 8, 0, 0, 14, 11, 16, 0, 9, 18, 13, 7, 0, 15, 21, 12, 17, 10, 0, 0, 11, 19, 0, 15, 26, 21, 13,
];
const LESSON_PERFECT_COUNTS = [40, 38, 30, 39, 28, 37, 40, 18, 38];
const RUDIMENTS = [
  { id: 1, startBpm: 115 },
  { id: 6, startBpm: 84 },
  { id: 20, startBpm: 63 },
  { id: 7, startBpm: 48 },
  { id: 16, startBpm: 75 },
];
const CLEAN_TEMPOS_BY_RUDIMENT_ID = { 16: 116 };

/** Two starter songs. Their runs are listed once the library has them. */
const SHEET = createSheetActivity({ itemId: getItemId('Starter songs/Slow Tide (Easy ballad).mid') });
const SONG = createSongActivity('hard', { itemId: getItemId('Starter songs/Night Drive.sng') });

function simulateDay(previousState: ProgressState, dayIndex: number, date: Date) {
  const durationMs = (DAILY_MINUTES[dayIndex] * 60_000) / 3;
  const spreadMs = 29 - 0.4 * dayIndex + 2 * Math.sin(dayIndex * 1.7);
  const biasesMs = { hihat: -4, snare: -14 + 0.3 * dayIndex, kick: 32 - 0.85 * dayIndex };
  const run = {
    durationMs,
    spreadMs,
    biasesMs,
    perfect: 150 + 2 * dayIndex,
    good: 22,
    miss: 8,
    maxCombo: 30 + 2 * dayIndex,
  };
  const { id, startBpm } = RUDIMENTS[dayIndex % RUDIMENTS.length];
  let state =
    dayIndex % 26 === 0
      ? applyResult(previousState, JAM_ACTIVITY, { durationMs, hitCount: 500 }, date)
      : applyResult(previousState, SHEET, createRunResult({ ...run, miss: 52, minRate: 0.8 }), date);
  state = applyResult(state, SONG, createRunResult({ ...run, miss: 19 }), date);
  const context = { cleanTempo: CLEAN_TEMPOS_BY_RUDIMENT_ID[id] };
  return applyResult(state, createRudimentActivity(id, startBpm + dayIndex), createRunResult(run), date, context);
}

/** Without its storage key, a reference finds its file by path, whatever the content. */
function removeStorageKeys(state: ProgressState): ProgressState {
  const recentRuns = state.history.recentRuns.map((run) =>
    'storageKey' in run.activity ? { ...run, activity: { ...run.activity, storageKey: null } } : run,
  );
  return { ...state, history: { ...state.history, recentRuns } };
}

/** Returns a learner's state after 30 days that end at `now` with a four-day streak. */
export function simulatePracticeMonth(now: Date, passedLessonCount = 9) {
  let state = INITIAL_PROGRESS;
  let lessonIndex = 0;
  for (const [dayIndex, minutes] of DAILY_MINUTES.entries()) {
    if (minutes === 0) continue;
    const date = subDays(now, DAILY_MINUTES.length - 1 - dayIndex);
    state = simulateDay(state, dayIndex, date);
    const dueLessonCount = Math.floor((passedLessonCount * (dayIndex + 1)) / DAILY_MINUTES.length);
    for (; lessonIndex < dueLessonCount; lessonIndex++) {
      const perfect = LESSON_PERFECT_COUNTS[lessonIndex % LESSON_PERFECT_COUNTS.length];
      const lesson = createLessonActivity(COURSE_OUTLINE[lessonIndex].id);
      state = applyResult(state, lesson, createRunResult({ perfect, good: 40 - perfect, spreadMs: 20 }), date);
    }
  }
  const partialResult = createRunResult({ perfect: 6, durationMs: 4000, isComplete: false });
  return removeStorageKeys(applyResult(state, SHEET, partialResult, now));
}
