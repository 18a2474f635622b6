import { addDays } from 'date-fns/addDays';

import type { Difficulty } from '@/lib/formats/song/song';
import { ACHIEVEMENT_DEFINITIONS } from '@/lib/progress/achievement-definitions';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { evaluateAchievements, selectFeaturedAchievements } from '@/lib/progress/evaluate-achievements';

import {
  createLessonActivity,
  createRudimentActivity,
  createSheetActivity,
  createSongActivity,
  JAM_ACTIVITY,
} from '../../support/activities';
import { applyResult, createRunResult, createStepRunResult, INITIAL_PROGRESS } from '../../support/progress-state';

const NOON = new Date('2027-01-10T12:00');
const SHEET = createSheetActivity({ isSightReading: true });
const SONG = createSongActivity();

/** Passes one lesson a day with three stars. */
function passLessons(lessonCount: number) {
  return COURSE_OUTLINE.slice(0, lessonCount).reduce(
    (state, { id }, index) => applyResult(state, createLessonActivity(id), createRunResult(), addDays(NOON, index)),
    INITIAL_PROGRESS,
  );
}

function getSheetAchievementIds(result, sheet = SHEET) {
  return applyResult(INITIAL_PROGRESS, sheet, result, NOON).profile.achievementIds;
}

function getSongAchievementIds(result, difficulty: Difficulty = 'expert') {
  return applyResult(INITIAL_PROGRESS, createSongActivity(difficulty), result, NOON).profile.achievementIds;
}

test('achievement ids are unique', () => {
  expect(new Set(ACHIEVEMENT_DEFINITIONS.map(({ id }) => id)).size).toBe(ACHIEVEMENT_DEFINITIONS.length);
});

test('every achievement starts at 0', () => {
  expect(evaluateAchievements(INITIAL_PROGRESS).filter(({ value }) => value !== 0)).toEqual([]);
});

test('100 days of perfect play earn every achievement exactly once', () => {
  const result = createRunResult({ perfect: 100, durationMs: 600_000 });
  let state = passLessons(COURSE_OUTLINE.length);
  const goldResult = createRunResult({ minRate: 1.3 });
  for (let dayIndex = 0; dayIndex < 100; dayIndex++) {
    const date = addDays(NOON, dayIndex);
    state = applyResult(state, createRudimentActivity(1 + (dayIndex % 40), 180), result, date, { cleanTempo: 180 });
    state = applyResult(state, createLessonActivity(COURSE_OUTLINE[dayIndex % 40].id), goldResult, date);
    state = applyResult(state, SHEET, result, date);
    state = applyResult(state, SONG, result, date);
    state = applyResult(state, JAM_ACTIVITY, { durationMs: 60_000, hitCount: 100 }, date);
  }
  expect([...state.profile.achievementIds].sort()).toEqual(ACHIEVEMENT_DEFINITIONS.map(({ id }) => id).sort());
});

test.each([
  ['hihat-unit', 8],
  ['snare-unit', 16],
  ['kick-unit', 24],
  ['first-groove', 25],
  ['all-lessons', 40],
  ['all-stars', 40],
  ['course-lessons', 98],
  ['course-stars', 98],
])('%s is dated by the pass of lesson %d', (id, lessonNumber) => {
  expect(passLessons(98).profile.earnedAtByAchievementId[id]).toBe(addDays(NOON, lessonNumber - 1).toISOString());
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

test('a slowed song is not a full combo', () => {
  expect(getSongAchievementIds(createRunResult({ minRate: 0.9 }))).toEqual(['first-song']);
});

test('a perfect Hard song does not earn the Expert achievement', () => {
  expect(getSongAchievementIds(createRunResult(), 'hard')).toEqual(['first-song', 'full-combo']);
});

test('the featured achievements are the two latest and the two nearest', () => {
  const featuredAchievements = selectFeaturedAchievements(evaluateAchievements(passLessons(15)), 4);
  expect(featuredAchievements.map(({ id }) => id)).toEqual(['hihat-unit', 'streak-7', 'snare-unit', 'first-groove']);
});
