import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import * as persistence from '@/storage/persistent-store';

import { createMemoryKeyValueStore } from '../support/memory-key-value-store';

const FIXTURE_DIRECTORY = 'test/fixtures/storage-v1';
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).map((fileName) => path.basename(fileName, '.json'));

function readFixture(name: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8');
}

/** Imports every module that creates a persistent store and returns the stores by name. */
function importStores() {
  const { mock } = jest.spyOn(persistence, 'createPersistentStore');
  readdirSync('src/features', { recursive: true })
    .map((file) => path.resolve('src/features', file))
    .filter((file) => /\.tsx?$/.test(file) && readFileSync(file, 'utf8').includes('= createPersistentStore'))
    .forEach((file) => require(file));
  return new Map(mock.calls.map(([{ name }], index) => [name, mock.results[index].value]));
}

const stores = importStores();

test('every store has a version 1 fixture', () => {
  expect([...stores.keys()].sort()).toEqual([...fixtureNames].sort());
});

test.each(fixtureNames)('the version 1 record of %s opens whole', async (name) => {
  const record = readFixture(name);
  await persistence.loadPersistentStores(createMemoryKeyValueStore({ [`store/${name}`]: record }));
  expect(stores.get(name).getState()).toEqual(JSON.parse(record).state);
});

describe.each([
  ['missing', () => undefined],
  ['truncated', (record) => record.slice(0, -20)],
  ['mistyped', () => '{"version":1,"state":[]}'],
  ['newer-version', (record) => JSON.stringify({ ...JSON.parse(record), version: 2 })],
])('a %s record', (_, damageRecord) => {
  test.each(fixtureNames)('of %s resets only that store and keeps a copy', async (damagedName) => {
    const damagedRecord = damageRecord(readFixture(damagedName));
    const keyValueStore = createMemoryKeyValueStore({
      ...Object.fromEntries(fixtureNames.map((name) => [`store/${name}`, readFixture(name)])),
      [`store/${damagedName}`]: damagedRecord,
    });
    await persistence.loadPersistentStores(keyValueStore);
    await setImmediate();
    for (const [name, store] of stores) {
      const expectedState = name === damagedName ? store.getInitialState() : JSON.parse(readFixture(name)).state;
      expect(store.getState()).toEqual(expectedState);
    }
    const backup = [...keyValueStore.entries].find(([key]) => key.startsWith('backup/'));
    expect(backup?.[1]).toBe(damagedRecord);
  });
});
