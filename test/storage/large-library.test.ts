import { encodeStore } from '@/storage/encode-record';
import { getKeyedStore, loadPersistentStores, waitForWrites } from '@/storage/persistent-store';
import { STORE_DEFINITIONS } from '@/storage/store-list';

import appConfig from '../../app.json';
import { createMemoryKeyValueStore } from '../support/memory-key-value-store';
import { getStoreState, readCurrentFixtures, readFixtures, toStoredEntries } from '../support/storage-fixtures';

jest.useFakeTimers();

const ANDROID_MAX_VALUE_BYTE_COUNT = 2_000_000;
const keyedDefinitions = STORE_DEFINITIONS.filter(({ kind }) => kind === 'keyed');
const createKey = (index) => index.toString(16).padStart(16, '0');

/** Fills a keyed store with its fixture's value. A list, such as a song's bests, gets one element per difficulty. */
function createFullRecords(definition) {
  const [{ value: fixtureValue }] = readCurrentFixtures()[definition.name].state;
  const value = Array.isArray(fixtureValue) ? Array(4).fill(fixtureValue[0]) : fixtureValue;
  const entries = Array.from({ length: definition.maxEntryCount }, (_, index) => ({ key: createKey(index), value }));
  return encodeStore(definition, entries).map(([name, text]) => [`store/${name}`, text]);
}

describe('with every keyed store full', () => {
  const records = keyedDefinitions.flatMap(createFullRecords);
  const byteCounts = records.map(([, text]) => Buffer.byteLength(text));

  test('no value reaches a quarter of the limit of Android', () => {
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT / 4);
  });

  test('the records and a staged restore of them fit the configured database size', () => {
    const [, { megabytes }] = appConfig.expo.plugins.find(([name]) => name === './plugins/with-database-size.js');
    expect(2 * byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(megabytes * 1e6);
  });

  test('a change to one of 50,000 songs writes at most 200 of them', async () => {
    const definition = keyedDefinitions.find(({ name }) => name === 'song-progress');
    const keyValueStore = createMemoryKeyValueStore(Object.fromEntries(createFullRecords(definition)));
    await loadPersistentStores(keyValueStore);
    const writeValue = jest.spyOn(keyValueStore, 'writeValue');
    getKeyedStore(definition).setValue(createKey(25_000), []);
    await waitForWrites();
    expect(writeValue.mock.calls.map(([, text]) => JSON.parse(text).state.length)).toEqual([200]);
  });
});

test('one invalid field among 5,000 version 1 song records removes only that entry', async () => {
  const [[progress]] = Object.values(readFixtures(1)['song-progress'].state.progressByStorageKey);
  const progressByStorageKey = Object.fromEntries(
    Array.from({ length: 5000 }, (_, index) => [
      createKey(index),
      [index === 7 ? { ...progress, bestScore: -1 } : progress],
    ]),
  );
  const record = { version: 1, state: { progressByStorageKey } };
  await loadPersistentStores(createMemoryKeyValueStore(toStoredEntries({ 'song-progress': record })));
  const playedKeys = getStoreState('song-progress').flatMap(({ key, value }) => (value.length > 0 ? [key] : []));
  expect(playedKeys.sort()).toEqual(
    Object.keys(progressByStorageKey)
      .filter((key) => key !== createKey(7))
      .sort(),
  );
});
