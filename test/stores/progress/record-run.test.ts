import { getBestBpm, getBestCleanBpm, getOverallBestBpm } from '@/lib/progress/rudiment-progress';
import { loadPersistentStores, waitForWrites } from '@/storage/persistent-store';
import { useHistoryStore, useProfileStore, useRudimentProgressStore } from '@/stores/progress/progress-stores';
import { recordRun } from '@/stores/progress/record-run';
import { getFileProgress } from '@/stores/progress/song-progress-store';

import {
  createLessonActivity,
  createRudimentActivity,
  createSheetActivity,
  createSongActivity,
  JAM_ACTIVITY,
} from '../../support/activities';
import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';
import { createRunResult, createStepRunResult } from '../../support/progress-state';

const LESSON = createLessonActivity();
const RUDIMENT = createRudimentActivity();
const SHEET = createSheetActivity();
const SONG = createSongActivity('hard');
const TWO_STAR_RESULT = createRunResult({ perfect: 34, miss: 6 });

let keyValueStore;

function getStates() {
  const states = [useProfileStore, useHistoryStore, useRudimentProgressStore].map((store) => store.getState());
  return [...states, getFileProgress(SHEET.storageKey), getFileProgress(SONG.storageKey)];
}

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore();
  await loadPersistentStores(keyValueStore);
});

describe('a lesson', () => {
  test('a perfect first run earns 3 stars, 30 XP and two achievements', () => {
    expect(recordRun(LESSON, createRunResult())).toMatchObject({
      stars: 3,
      xpGained: 30,
      newLevel: null,
      newAchievements: [{ id: 'first-lesson' }, { id: 'three-stars' }],
    });
  });

  test('a worse replay reports its own stars and awards nothing', () => {
    recordRun(LESSON, createRunResult());
    expect(recordRun(LESSON, TWO_STAR_RESULT)).toMatchObject({ stars: 2, xpGained: 0, newAchievements: [] });
    expect(useProfileStore.getState()).toMatchObject({ xp: 30, lessons: { 'hihat-1': { stars: 3, bestAccuracy: 1 } } });
  });

  test('a better replay earns XP only for the added star', () => {
    recordRun(LESSON, TWO_STAR_RESULT);
    expect(recordRun(LESSON, createRunResult()).xpGained).toBe(10);
  });

  test('only the run that passes 100 XP reports a level-up', () => {
    const outcomes = [1, 2, 3, 4, 5].map((order) =>
      recordRun(createLessonActivity(`hihat-${order}`), createRunResult()),
    );
    expect(outcomes.map(({ newLevel }) => newLevel)).toEqual([null, null, null, 2, null]);
  });

  test('the first write holds the stars, XP and achievements', async () => {
    const writeValue = jest.spyOn(keyValueStore, 'writeValue');
    recordRun(LESSON, createRunResult());
    await waitForWrites();
    expect(writeValue.mock.calls.map(([key]) => key)).toEqual([
      'store/profile',
      'store/piece-history/0',
      'store/practice-reviews',
      'store/practice-history',
    ]);
    expect(JSON.parse(writeValue.mock.calls[0][1]).state).toMatchObject({
      xp: 30,
      lessons: { 'hihat-1': { stars: 3 } },
      achievementIds: ['first-lesson', 'three-stars'],
    });
  });

  test.each([
    ['a slowed', createRunResult({ minRate: 0.75 })],
    ['an abandoned', createRunResult({ isComplete: false })],
    ['a step-mode', createStepRunResult()],
    ['an abandoned step-mode', createStepRunResult({ isComplete: false })],
  ])('%s run adds practice time and no score', (_, result) => {
    expect(recordRun(LESSON, result)).toMatchObject({ stars: 0, xpGained: 0 });
    expect(useProfileStore.getState().lessons).toEqual({});
    expect(useHistoryStore.getState().practiceMsByKind.lesson).toBe(60_000);
  });
});

describe('a rudiment', () => {
  test('stores a session at the slowest tempo of the run', () => {
    recordRun(RUDIMENT, createRunResult({ perfect: 45, good: 3, miss: 2, maxCombo: 30, minRate: 1.12 }));
    expect(useRudimentProgressStore.getState().sessions).toEqual([
      { rudimentId: 16, bpm: 112, hits: 48, onTimePct: 90, bestStreak: 30, date: expect.any(String) },
    ]);
  });

  test.each([
    { perfect: 32, good: 0, expectedBpm: 100 },
    { perfect: 31, good: 0, expectedBpm: null },
    { perfect: 80, good: 20, expectedBpm: 100 },
    { perfect: 79, good: 21, expectedBpm: null },
  ])('$perfect Perfect and $good Good hits give a best tempo of $expectedBpm', ({ perfect, good, expectedBpm }) => {
    recordRun(RUDIMENT, createRunResult({ perfect, good }));
    expect(getBestBpm(useRudimentProgressStore.getState(), RUDIMENT.rudimentId)).toBe(expectedBpm);
  });

  test('only a faster session is a new best tempo', () => {
    const outcomes = [1, 1, 0.9, 1.1].map((minRate) => recordRun(RUDIMENT, createRunResult({ minRate })));
    expect(outcomes.map(({ isNewBest }) => isNewBest)).toEqual([true, false, false, true]);
  });

  test('the overall best tempo is that of the fastest rudiment', () => {
    recordRun(createRudimentActivity(20, 140), createRunResult());
    recordRun(RUDIMENT, createRunResult());
    expect(getOverallBestBpm(useRudimentProgressStore.getState())).toBe(140);
  });

  test('reports the achievement of a clean pass during the run', () => {
    expect(recordRun(RUDIMENT, createRunResult(), { cleanTempo: 140 }).newAchievements.map(({ id }) => id)).toContain(
      'speed-trainer',
    );
  });
});

test('a rudiment keeps its fastest clean tempo', () => {
  for (const cleanTempo of [100, 110, 105]) recordRun(RUDIMENT, createRunResult(), { cleanTempo });
  expect(getBestCleanBpm(useRudimentProgressStore.getState(), RUDIMENT.rudimentId)).toBe(110);
});

test.each([
  ['a lesson', LESSON, createRunResult({ perfect: 0, miss: 40 })],
  ['a rudiment', RUDIMENT, createRunResult({ perfect: 0 })],
  ['a step-mode piece', SHEET, createStepRunResult({ stepHitCount: 0, isComplete: false })],
  ['a song', SONG, createRunResult({ perfect: 0, miss: 400 })],
  ['a jam', JAM_ACTIVITY, { durationMs: 600_000, hitCount: 0 }],
])('%s without a hit stores nothing', async (_, activity, result) => {
  recordRun(activity, result);
  await waitForWrites();
  expect(keyValueStore.entries.size).toBe(0);
});

test('runs of every kind persist after a restart', async () => {
  const result = createRunResult({ perfect: 35, good: 3, miss: 1, durationMs: 61_234.567 });
  recordRun(LESSON, result);
  recordRun(RUDIMENT, { ...result, minRate: 4 / 3 }, { cleanTempo: 400 / 3 });
  recordRun(SHEET, result);
  recordRun(SONG, result);
  recordRun(JAM_ACTIVITY, { durationMs: 1234.5, hitCount: 3 });
  const expectedStates = getStates();
  await waitForWrites();
  await loadPersistentStores(keyValueStore);
  expect(getStates()).toEqual(expectedStates);
});
