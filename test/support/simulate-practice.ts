import { subDays } from 'date-fns/subDays';

import {
  applyJamSession,
  applyLessonRun,
  applyRudimentRun,
  applySheetRun,
  applySongRun,
} from '@/lib/progress/apply-runs';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import type { ProgressState } from '@/lib/progress/progress-state';
import { raiseTempo } from '@/lib/progress/rudiment-progress';

import { createRunResult, INITIAL_PROGRESS } from './progress-state';

/** Minutes of practice per day, oldest first. The last entry is today. */
const DAILY_MINUTES = [
  6, 9, 0, 12, 8, 0, 0, 14, 11, 16, 0, 9, 18, 13, 7, 0, 15, 21, 12, 17, 10, 0, 0, 11, 19, 0, 15, 26, 21, 13,
];
const LESSON_PERFECT_COUNTS = [40, 38, 30, 39, 28, 37, 40, 18, 38];
const RUDIMENTS = [
  { id: 1, name: 'Single Stroke Roll', startBpm: 115 },
  { id: 6, name: 'Double Stroke Open Roll', startBpm: 84 },
  { id: 20, name: 'Flam', startBpm: 63 },
  { id: 7, name: 'Five Stroke Roll', startBpm: 48 },
  { id: 16, name: 'Single Paradiddle', startBpm: 75 },
];
const SHEET = { title: 'Slow Burn', path: '/play/sheet/5f2c9a1e', isSightReading: false };
const SONG = { title: 'Night Drive', path: '/song/b81d07c4', difficulty: 'hard' } as const;

function simulateDay(previousState: ProgressState, dayIndex: number, date: Date) {
  const durationMs = (DAILY_MINUTES[dayIndex] * 60_000) / 3;
  const spreadMs = 29 - 0.4 * dayIndex + 2 * Math.sin(dayIndex * 1.7);
  const run = { durationMs, spreadMs, perfect: 150 + 2 * dayIndex, good: 22, miss: 8, maxCombo: 30 + 2 * dayIndex };
  const { startBpm, ...rudiment } = RUDIMENTS[dayIndex % RUDIMENTS.length];
  let state =
    dayIndex % 26 === 0
      ? applyJamSession(previousState, { durationMs, hitCount: 500 }, date)
      : applySheetRun(previousState, SHEET, createRunResult({ ...run, miss: 52, minRate: 0.8 }), date);
  state = applySongRun(state, SONG, createRunResult({ ...run, miss: 19 }), date);
  return applyRudimentRun(state, { ...rudiment, scoreBpm: startBpm + dayIndex }, createRunResult(run), date);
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
      const lesson = { id: COURSE_OUTLINE[lessonIndex].id, title: `Lesson ${lessonIndex + 1}` };
      state = applyLessonRun(state, lesson, createRunResult({ perfect, good: 40 - perfect, spreadMs: 20 }), date);
    }
  }
  return { ...state, rudiments: raiseTempo(state.rudiments, RUDIMENTS[4], 'bestCleanBpm', 116) };
}
