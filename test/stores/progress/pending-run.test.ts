import { extendPracticeTime, NO_PRACTICE_TIME } from '@/lib/progress/practice-time';
import { loadPersistentStores, waitForWrites } from '@/storage/persistent-store';
import { useHistoryStore, useRudimentProgressStore } from '@/stores/progress/progress-stores';
import { commitPendingRun, recordRun, savePendingRun } from '@/stores/progress/record-run';
import { getFileProgress } from '@/stores/progress/song-progress-store';

import { createRudimentActivity, createSongActivity } from '../../support/activities';
import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';
import { createRunResult } from '../../support/progress-state';

const RUDIMENT = createRudimentActivity();
const SONG = createSongActivity();
const PAUSED_RESULT = createRunResult({ isComplete: false });

let keyValueStore;

/** Starts again from what is stored now. */
async function reloadStores() {
  await waitForWrites();
  keyValueStore = createMemoryKeyValueStore(Object.fromEntries(keyValueStore.entries));
  await loadPersistentStores(keyValueStore);
}

async function relaunchApp() {
  await reloadStores();
  commitPendingRun();
}

function rejectWrites(storeName) {
  const { writeValue } = keyValueStore;
  keyValueStore.writeValue = (key, value) =>
    key.startsWith(`store/${storeName}`) ? Promise.reject(new Error('disk is full')) : writeValue(key, value);
}

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore();
  await loadPersistentStores(keyValueStore);
});

test('a pending run changes no progress', () => {
  savePendingRun(RUDIMENT, PAUSED_RESULT, {});
  expect(useHistoryStore.getState().days).toEqual({});
  expect(useRudimentProgressStore.getState().sessions).toEqual([]);
});

test('two launches record a pending run once', async () => {
  savePendingRun(RUDIMENT, PAUSED_RESULT, {});
  await relaunchApp();
  await relaunchApp();
  expect(useHistoryStore.getState().practiceMsByKind).toEqual({ rudiment: 60_000 });
});

test('a pending run counts on the day on which it was played', async () => {
  const practiceTime = extendPracticeTime(NO_PRACTICE_TIME, 60_000, new Date('2026-03-04T12:00'));
  savePendingRun(RUDIMENT, PAUSED_RESULT, { practiceTime });
  await relaunchApp();
  expect(Object.keys(useHistoryStore.getState().days)).toEqual(['2026-03-04']);
});

test('recordRun replaces the pending run', async () => {
  savePendingRun(SONG, PAUSED_RESULT, {});
  recordRun(SONG, createRunResult({ durationMs: 90_000 }));
  await relaunchApp();
  expect(useHistoryStore.getState().practiceMsByKind).toEqual({ song: 90_000 });
});

test('a whole song that was paused in its outro sets its best at the next launch', async () => {
  savePendingRun(SONG, createRunResult({ score: 4200 }), {});
  await relaunchApp();
  expect(getFileProgress(SONG.storageKey)).toMatchObject([{ bestScore: 4200 }]);
});

test('a pending run that was never cleared is not added after later runs', async () => {
  savePendingRun(RUDIMENT, PAUSED_RESULT, {});
  await waitForWrites();
  rejectWrites('pending-run');
  recordRun(RUDIMENT, PAUSED_RESULT);
  recordRun(RUDIMENT, PAUSED_RESULT);
  await relaunchApp();
  expect(useRudimentProgressStore.getState().sessions).toHaveLength(2);
});

describe.each([0, 1, 2, 3])('after an app kill that follows %d writes of the commit', (writeCount) => {
  async function interruptCommit(activity) {
    savePendingRun(activity, PAUSED_RESULT, {});
    await reloadStores();
    const storedEntries = Object.fromEntries(keyValueStore.entries);
    const writeValue = jest.spyOn(keyValueStore, 'writeValue');
    commitPendingRun();
    await waitForWrites();
    const completedWrites = Object.fromEntries(writeValue.mock.calls.slice(0, writeCount));
    keyValueStore = createMemoryKeyValueStore({ ...storedEntries, ...completedWrites });
    await relaunchApp();
  }

  test('a rudiment is in each record once', async () => {
    await interruptCommit(RUDIMENT);
    expect(useRudimentProgressStore.getState().totalHitCount).toBe(40);
    expect(useHistoryStore.getState().practiceMsByKind).toEqual({ rudiment: 60_000 });
  });

  test('a song is in each record once', async () => {
    await interruptCommit(SONG);
    expect(getFileProgress(SONG.storageKey)).toMatchObject([{ playCount: 1 }]);
    expect(useHistoryStore.getState().practiceMsByKind).toEqual({ song: 60_000 });
  });
});
