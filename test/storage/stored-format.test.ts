import { loadPersistentStores, waitForWrites } from '@/storage/persistent-store';
import { STORE_DEFINITIONS } from '@/storage/store-list';

import { createMemoryKeyValueStore, failKeys } from '../support/memory-key-value-store';
import { getStoreState, readCurrentFixtures, readFixtures, toStoredEntries } from '../support/storage-fixtures';

jest.useFakeTimers();

const version1Fixtures = readFixtures(1);
const currentFixtures = readCurrentFixtures();
const storeNames = STORE_DEFINITIONS.map(({ name }) => name);

async function loadEntries(entries) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  await loadPersistentStores(keyValueStore);
  await waitForWrites();
  return keyValueStore;
}

function listSetAsideValues({ entries }) {
  return [...entries].filter(([key]) => key.startsWith('set-aside/')).map(([, value]) => value);
}

test('store names are unique', () => {
  expect(new Set(storeNames).size).toBe(storeNames.length);
});

test.each(STORE_DEFINITIONS)('the fixture of $name at its current version opens whole', async ({ name, version }) => {
  await loadEntries(toStoredEntries(currentFixtures));
  expect({ version, state: getStoreState(name) }).toEqual(currentFixtures[name]);
});

describe('the version 1 fixtures', () => {
  test('open with nothing set aside', async () => {
    expect(listSetAsideValues(await loadEntries(toStoredEntries(version1Fixtures)))).toEqual([]);
  });

  test.each(Object.keys(version1Fixtures))('migrate to the current fixture of %s', async (name) => {
    await loadEntries(toStoredEntries(version1Fixtures));
    expect(getStoreState(name)).toEqual(currentFixtures[name].state);
  });

  test.each(Object.keys(version1Fixtures))('migrate the same after the first write of %s is lost', async (name) => {
    const keyValueStore = createMemoryKeyValueStore(toStoredEntries(version1Fixtures));
    failKeys(keyValueStore, 'writeValue', new RegExp(`^store/${name}`));
    await loadPersistentStores(keyValueStore);
    await waitForWrites();
    await loadEntries(Object.fromEntries(keyValueStore.entries));
    expect(getStoreState(name)).toEqual(currentFixtures[name].state);
  });
});

describe.each([
  ['truncated', (record) => JSON.stringify(record).slice(0, -20)],
  ['mistyped', (record) => JSON.stringify({ ...record, state: 7 })],
  ['newer-version', (record) => JSON.stringify({ ...record, version: record.version + 1 })],
])('a %s record', (_, damageRecord) => {
  test.each(storeNames)('of %s resets only that store and is set aside', async (damagedName) => {
    const damagedRecord = damageRecord(currentFixtures[damagedName]);
    const keyValueStore = await loadEntries({
      ...toStoredEntries(currentFixtures),
      [`store/${damagedName}`]: damagedRecord,
    });
    for (const { name, initialState } of STORE_DEFINITIONS) {
      expect(getStoreState(name)).toEqual(name === damagedName ? initialState : currentFixtures[name].state);
    }
    expect(listSetAsideValues(keyValueStore)).toEqual([damagedRecord]);
  });
});
