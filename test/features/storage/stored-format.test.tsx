import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as persistence from '@/features/storage/persistent-store';

import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';

const FIXTURE_DIRECTORY = 'test/fixtures/storage-v1';
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).map((fileName) => path.basename(fileName, '.json'));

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
  const record = readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8');
  await persistence.loadPersistentStores(createMemoryKeyValueStore({ [`store/${name}`]: record }));
  expect(stores.get(name).getState()).toEqual(JSON.parse(record).state);
});
