import { loadPersistentStores } from '@/storage/persistent-store';

import { createMemoryKeyValueStore } from '../support/memory-key-value-store';
import { getStoreState, readFixtures, toStoredEntries } from '../support/storage-fixtures';

const FIXTURES = readFixtures(1);
/** The `storage-keys` fixture gives this key to both ids. */
const STORAGE_KEY = '9c1185a5c5e9fc54';
const ITEM_ID = '4f8a02d7be6c1e35';
const FORMER_ITEM_ID = 'd03b7a91c2f45e68';

async function migrateState(name, changes) {
  const record = { version: 1, state: { ...FIXTURES[name].state, ...changes } };
  await loadPersistentStores(createMemoryKeyValueStore(toStoredEntries({ ...FIXTURES, [name]: record })));
  return getStoreState(name);
}

async function migrateRuns(...runs) {
  const [baseRun] = FIXTURES['practice-history'].state.recentRuns;
  const history = await migrateState('practice-history', { recentRuns: runs.map((run) => ({ ...baseRun, ...run })) });
  return history.recentRuns;
}

test('the runs of a renamed file become one with its storage key', async () => {
  expect(await migrateRuns({ path: `/song/${ITEM_ID}` }, { path: `/song/${FORMER_ITEM_ID}` })).toMatchObject([
    { activity: { itemId: ITEM_ID, storageKey: STORAGE_KEY } },
  ]);
});

test.each([
  [{ path: '/play/sheet/a', detail: 'Step mode', accuracy: null }, { isStepMode: true }],
  [
    { path: '/song/a', detail: 'Note-by-note', accuracy: null },
    { isStepMode: true, isPartial: false },
  ],
  [
    { path: '/song/a', detail: 'Expert', accuracy: null },
    { isPartial: true, activity: { difficulty: 'expert' } },
  ],
])('the recent run %j keeps %j', async (run, expectedFields) => {
  expect(await migrateRuns(run)).toMatchObject([expectedFields]);
});

test('a run with an unknown route costs only that run', async () => {
  expect(await migrateRuns({ path: '/settings' }, { path: '/play/jam' })).toMatchObject([
    { activity: { kind: 'jam' } },
  ]);
});

test.each([
  ['/play/lesson/kick-2', 'Kick · Lesson 2', { kind: 'lesson', lessonId: 'kick-2' }],
  [
    `/play/sheet/${ITEM_ID}`,
    'Sheet music · bars 3–4 · 80 %',
    { bars: { first: { number: 3, pass: 1 }, last: { number: 4, pass: 1 } }, rate: 0.8 },
  ],
  [
    `/play/sheet/${ITEM_ID}`,
    'Sheet music · bar 12 · 100 %',
    { bars: { first: { number: 12, pass: 1 }, last: { number: 12, pass: 1 } }, rate: 1 },
  ],
  [`/song/${ITEM_ID}`, 'Rhythm Game · Hard', { kind: 'song', storageKey: STORAGE_KEY, difficulty: 'hard' }],
  ['/play/jam', 'Playing along to a video', { kind: 'jam', backingSource: 'video' }],
])('the resume bar keeps %s with "%s"', async (path, subtitle, expectedActivity) => {
  const { activity } = await migrateState('resume', { activity: { title: 'Title', subtitle, path } });
  expect(activity).toMatchObject(expectedActivity);
});

test('the accuracy of a song that was played once belongs to its best score', async () => {
  const [progress] = FIXTURES['song-progress'].state.progressByStorageKey[STORAGE_KEY];
  const progressByStorageKey = { [STORAGE_KEY]: [{ ...progress, playCount: 1 }] };
  expect(await migrateState('song-progress', { progressByStorageKey })).toMatchObject([
    { value: [{ bestScoreAccuracy: 0.9375 }] },
  ]);
});
