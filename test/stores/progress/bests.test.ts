import { removeDoubleKicks } from '@/lib/formats/song/remove-double-kicks';
import { formatBestScoreAccuracy } from '@/lib/progress/format-best';
import { getPartReference } from '@/lib/progress/part-reference';
import { findPartProgress } from '@/lib/progress/song-progress';
import { loadPersistentStores, waitForWrites } from '@/storage/persistent-store';
import { recordRun } from '@/stores/progress/record-run';
import { getFileProgress } from '@/stores/progress/song-progress-store';
import { getSheetFile } from '@/stores/sheet-file-store';

import { createSheetActivity, createSongActivity } from '../../support/activities';
import { createMemoryKeyValueStore, failKeys } from '../../support/memory-key-value-store';
import { createRunResult, createStepRunResult } from '../../support/progress-state';

const SONG = createSongActivity();
const SHEET = createSheetActivity();

const recordSongRun = (fields, song = SONG) => recordRun(song, createRunResult(fields));
const getSongProgress = () => getFileProgress(SONG.storageKey);

beforeEach(() => loadPersistentStores(createMemoryKeyValueStore()));

test('a song reports a new best only for a higher score', () => {
  expect([500, 500, 400, 600].map((score) => recordSongRun({ score }))).toMatchObject([
    { isNewBest: true, previousBest: 0 },
    { isNewBest: false, previousBest: 500 },
    { isNewBest: false, previousBest: 500 },
    { isNewBest: true, previousBest: 500 },
  ]);
});

test('sheet music, whose results show no score, reports a new best only for a higher accuracy', () => {
  recordRun(SHEET, createRunResult({ score: 800, accuracy: 0.9 }));
  expect(recordRun(SHEET, createRunResult({ score: 900, accuracy: 0.7 })).isNewBest).toBe(false);
});

test('a best is kept after a worse run that was played while its shard was unreadable', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await loadPersistentStores(keyValueStore);
  recordSongRun({ score: 900, accuracy: 0.9 });
  await waitForWrites();
  failKeys(keyValueStore, 'readValue', /song-progress/);
  await loadPersistentStores(keyValueStore);
  recordSongRun({ score: 400, accuracy: 0.5 });
  await waitForWrites();
  await loadPersistentStores(createMemoryKeyValueStore(Object.fromEntries(keyValueStore.entries)));
  expect(getSongProgress()).toMatchObject([{ bestScore: 900, bestScoreAccuracy: 0.9, bestAccuracy: 0.9 }]);
});

test('the best score, accuracy and combo are kept separately', () => {
  recordSongRun({ score: 900, accuracy: 0.7, maxCombo: 10 });
  recordSongRun({ score: 800, accuracy: 0.9, maxCombo: 30 });
  expect(getSongProgress()).toMatchObject([{ bestScore: 900, bestAccuracy: 0.9, maxCombo: 30, playCount: 2 }]);
});

test('the accuracy beside the best score is that of the same run', () => {
  recordSongRun({ score: 900, accuracy: 0.7 });
  recordSongRun({ score: 800, accuracy: 0.9 });
  expect(formatBestScoreAccuracy(getSongProgress()[0])).toBe('70 %');
});

test('an accuracy that may come from another run is labelled', () => {
  recordSongRun({ accuracy: 0.9 });
  expect(formatBestScoreAccuracy({ ...getSongProgress()[0], bestScoreAccuracy: null })).toBe('Peak 90 %');
});

test('a file keeps one entry per difficulty, the latest first', () => {
  recordSongRun({ score: 900 });
  recordSongRun({ score: 100 }, createSongActivity('easy'));
  expect(getSongProgress()).toMatchObject([
    { difficulty: 'easy', bestScore: 100 },
    { difficulty: 'expert', bestScore: 900 },
  ]);
});

test.each([{ isComplete: false }, { minRate: 0.9 }, { isStepMode: true }])(
  'a run with %j counts a play but no best',
  (fields) => {
    expect(recordSongRun(fields).isNewBest).toBe(false);
    expect(getSongProgress()).toMatchObject([{ bestScore: 0, playCount: 1 }]);
  },
);

test('a chart in the sheet player counts a play but no best', () => {
  recordRun({ ...SHEET, isChart: true }, createRunResult());
  expect(getFileProgress(SHEET.storageKey)).toMatchObject([{ bestScore: 0, playCount: 1 }]);
});

test('a completed step-mode run is stored', () => {
  recordRun(SONG, createStepRunResult());
  recordSongRun({ isComplete: false });
  expect(getSongProgress()).toMatchObject([{ isStepModeCompleted: true }]);
});

test('a piece keeps its fastest clean tempo', () => {
  for (const cleanTempo of [80, 90, 85, null]) recordRun(SHEET, createRunResult({ isComplete: false }), { cleanTempo });
  expect(getSheetFile(SHEET.storageKey).bestCleanTempo).toBe(90);
});

describe('parts', () => {
  const KICK = { lane: 'kick' };
  const DOUBLE_KICK = { lane: 'kick', articulation: 'doubleKick' };

  function createScore(...drumParts) {
    return { drumParts } as Parameters<typeof getPartReference>[0];
  }

  function recordPartScore(score, partIndex, points) {
    recordSongRun({ score: points }, { ...SONG, part: getPartReference(score, score.drumParts[partIndex]) });
  }

  function getBestScore(score, partIndex) {
    return findPartProgress(getSongProgress(), getPartReference(score, score.drumParts[partIndex]))?.bestScore;
  }

  test('two tracks named "Drums" keep a best each', () => {
    const score = createScore({ name: 'Drums', notes: [KICK] }, { name: 'Drums', notes: [KICK] });
    recordPartScore(score, 0, 900);
    recordPartScore(score, 1, 300);
    expect([getBestScore(score, 0), getBestScore(score, 1)]).toEqual([900, 300]);
  });

  test('a best stays with its track when another is inserted before it', () => {
    const drums = { name: 'Drums', notes: [KICK] };
    recordPartScore(createScore(drums), 0, 900);
    expect(getBestScore(createScore({ name: 'Percussion', notes: [KICK] }, drums), 1)).toBe(900);
  });

  test('double kick on and off keep a best each', () => {
    const score = createScore({ name: 'expert', notes: [KICK, DOUBLE_KICK] });
    recordPartScore(score, 0, 900);
    recordPartScore(removeDoubleKicks(score), 0, 300);
    expect([getBestScore(score, 0), getBestScore(removeDoubleKicks(score), 0)]).toEqual([900, 300]);
  });

  test('a chart without double kicks has one best with the option on or off', () => {
    const score = createScore({ name: 'expert', notes: [KICK] });
    recordPartScore(score, 0, 900);
    expect(getBestScore(removeDoubleKicks(score), 0)).toBe(900);
  });
});
