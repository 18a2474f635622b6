import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ActivityKind } from './activity';
import { getLongestStreak } from './calendar-days';
import { FOUNDATION_UNIT_IDS } from './course-outline';
import { getPracticeMs, getTotalPracticeMs } from './history';
import { TEMPO_LEVELS } from './lesson-rewards';
import { countPassedLessons, countStars, getNextLessonIndex } from './profile';
import type { OverallProgress } from './progress-state';
import { getOverallBestBpm } from './rudiment-progress';

/** The kinds that the rule of the `all-activities` achievement names. */
const ALL_ROUNDER_KINDS: readonly ActivityKind[] = ['lesson', 'rudiment', 'sheet', 'song', 'jam'];

function getMaximum<Item>(record: Record<string, Item>, getValue: (item: Item) => number | null): number {
  return Object.values(record).reduce((maximum, item) => Math.max(maximum, getValue(item) ?? 0), 0);
}

/** The values that achievements compare with their targets. None of them ever decreases. */
export const ACHIEVEMENT_METRICS = {
  passedLessonCount: ({ profile }) => countPassedLessons(profile),
  passedHihatLessonCount: ({ profile }) => countPassedLessons(profile, ['hihat']),
  passedSnareLessonCount: ({ profile }) => countPassedLessons(profile, ['snare']),
  passedKickLessonCount: ({ profile }) => countPassedLessons(profile, ['kick']),
  furthestLessonNumber: ({ profile }) => getNextLessonIndex(profile),
  passedFoundationLessonCount: ({ profile }) => countPassedLessons(profile, FOUNDATION_UNIT_IDS),
  bestLessonStars: ({ profile }) => getMaximum(profile.lessons, ({ stars }) => stars),
  foundationStarCount: ({ profile }) => countStars(profile, FOUNDATION_UNIT_IDS),
  starCount: ({ profile }) => countStars(profile),
  goldMedalCount: ({ profile }) =>
    Object.values(profile.lessons).filter(({ medalCount }) => medalCount === TEMPO_LEVELS.length).length,

  rudimentTempoCount: ({ rudiments }) =>
    Object.values(rudiments.tempos).filter(({ bestBpm }) => bestBpm !== null).length,
  bestRudimentBpm: ({ rudiments }) => getOverallBestBpm(rudiments) ?? 0,
  bestCleanBpm: ({ rudiments }) => getMaximum(rudiments.tempos, ({ bestCleanBpm }) => bestCleanBpm),
  bestRudimentStreak: ({ rudiments }) => rudiments.bestStreak,
  rudimentHitCount: ({ rudiments }) => rudiments.totalHitCount,

  completedSheetCount: ({ history }) => history.lifetimeStats.completedSheetCount,
  bestSheetPercent: ({ history }) => history.lifetimeStats.bestSheetAccuracy * 100,
  bestSightReadingPercent: ({ history }) => history.lifetimeStats.bestSightReadingAccuracy * 100,
  sheetMinutes: ({ history }) => getPracticeMs(history, 'sheet') / millisecondsInMinute,

  completedSongCount: ({ history }) => history.lifetimeStats.completedSongCount,
  bestSongCombo: ({ history }) => history.lifetimeStats.bestSongCombo,
  fullComboCount: ({ history }) => history.lifetimeStats.fullComboCount,
  bestExpertPercent: ({ history }) => history.lifetimeStats.bestExpertAccuracy * 100,

  longestStreak: ({ history }) => getLongestStreak(Object.keys(history.days)),
  practiceDayCount: ({ history }) => Object.keys(history.days).length,
  bestDayMinutes: ({ history }) => getMaximum(history.days, ({ practiceMs }) => practiceMs) / millisecondsInMinute,
  practiceHours: ({ history }) => getTotalPracticeMs(history) / millisecondsInHour,
  jamMinutes: ({ history }) => getPracticeMs(history, 'jam') / millisecondsInMinute,
  activityKindCount: ({ history }) => ALL_ROUNDER_KINDS.filter((kind) => getPracticeMs(history, kind) > 0).length,
} satisfies Record<string, (state: OverallProgress) => number>;

export type AchievementMetric = keyof typeof ACHIEVEMENT_METRICS;
