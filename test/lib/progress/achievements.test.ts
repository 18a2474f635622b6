import { addDays } from 'date-fns/addDays';

import { ACHIEVEMENT_DEFINITIONS } from '@/lib/progress/achievement-definitions';
import {
  applyJamSession,
  applyLessonRun,
  applyRudimentRun,
  applySheetRun,
  applySongRun,
} from '@/lib/progress/apply-runs';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { evaluateAchievements, selectFeaturedAchievements } from '@/lib/progress/evaluate-achievements';
import { raiseTempo } from '@/lib/progress/rudiment-progress';

import { createRunResult, createStepRunResult, INITIAL_PROGRESS } from '../../support/progress-state';

const NOON = new Date('2027-01-10T12:00');
const SHEET = { title: 'Slow Burn', path: '/play/sheet/a', isSightReading: true };
const SONG = { title: 'Night Drive', path: '/song/b', difficulty: 'expert' } as const;

/** Passes one lesson a day with three stars. */
function passLessons(lessonCount: number) {
  return COURSE_OUTLINE.slice(0, lessonCount).reduce(
    (state, { id }, index) => applyLessonRun(state, { id, title: id }, createRunResult(), addDays(NOON, index)),
    INITIAL_PROGRESS,
  );
}

function getSheetAchievementIds(result, sheet = SHEET) {
  return applySheetRun(INITIAL_PROGRESS, sheet, result, NOON).profile.achievementIds;
}

function getSongAchievementIds(result, difficulty = 'expert') {
  return applySongRun(INITIAL_PROGRESS, { ...SONG, difficulty }, result, NOON).profile.achievementIds;
}

test('achievement ids are unique', () => {
  expect(new Set(ACHIEVEMENT_DEFINITIONS.map(({ id }) => id)).size).toBe(ACHIEVEMENT_DEFINITIONS.length);
});

test('every achievement starts at 0', () => {
  expect(evaluateAchievements(INITIAL_PROGRESS).filter(({ value }) => value !== 0)).toEqual([]);
});

test('100 days of perfect play earn every achievement exactly once', () => {
  const result = createRunResult({ perfect: 100, durationMs: 600_000 });
  let state = passLessons(40);
  for (let dayIndex = 0; dayIndex < 100; dayIndex++) {
    const date = addDays(NOON, dayIndex);
    const rudiment = { id: 1 + (dayIndex % 40), name: 'Rudiment', scoreBpm: 180 };
    state = { ...state, rudiments: raiseTempo(state.rudiments, rudiment, 'bestCleanBpm', 180) };
    state = applyRudimentRun(state, rudiment, result, date);
    state = applySheetRun(state, SHEET, result, date);
    state = applySongRun(state, SONG, result, date);
    state = applyJamSession(state, { durationMs: 60_000, hitCount: 100 }, date);
  }
  expect([...state.profile.achievementIds].sort()).toEqual(ACHIEVEMENT_DEFINITIONS.map(({ id }) => id).sort());
});

test.each([
  ['hihat-unit', 8],
  ['snare-unit', 16],
  ['kick-unit', 24],
  ['first-groove', 25],
  ['all-lessons', 40],
])('%s is dated by the pass of lesson %d', (id, lessonNumber) => {
  expect(passLessons(40).profile.earnedAtByAchievementId[id]).toBe(addDays(NOON, lessonNumber - 1).toISOString());
});

test('a locked achievement reports its progress', () => {
  expect(evaluateAchievements(passLessons(3)).find(({ id }) => id === 'hihat-unit')).toMatchObject({
    value: 3,
    target: 8,
    earnedAt: undefined,
  });
});

test('94.9 % does not round up to a 95 % achievement', () => {
  expect(getSheetAchievementIds(createRunResult({ perfect: 949, miss: 51 }))).not.toContain('sheet-accuracy');
});

test('a slowed piece earns completion but no accuracy achievement', () => {
  expect(getSheetAchievementIds(createRunResult({ minRate: 0.9 }))).toEqual(['first-sheet']);
});

test('the sight-reading achievement needs sight-reading mode', () => {
  expect(getSheetAchievementIds(createRunResult(), { ...SHEET, isSightReading: false })).not.toContain('sight-reading');
});

test('a note-by-note song earns only completion', () => {
  expect(getSongAchievementIds(createStepRunResult())).toEqual(['first-song']);
});

test('an abandoned song earns only its combo', () => {
  expect(getSongAchievementIds(createRunResult({ perfect: 100, isComplete: false }))).toEqual(['song-combo']);
});

test('a combo broken by a stray hit is not a full combo', () => {
  expect(getSongAchievementIds(createRunResult({ strayCount: 1, maxCombo: 25 }))).not.toContain('full-combo');
});

test('a perfect Hard song does not earn the Expert achievement', () => {
  expect(getSongAchievementIds(createRunResult(), 'hard')).toEqual(['first-song', 'full-combo']);
});

test('the featured achievements are the two latest and the two nearest', () => {
  const featuredAchievements = selectFeaturedAchievements(evaluateAchievements(passLessons(15)), 4);
  expect(featuredAchievements.map(({ id }) => id)).toEqual(['hihat-unit', 'streak-7', 'snare-unit', 'first-groove']);
});
