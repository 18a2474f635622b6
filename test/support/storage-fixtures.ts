import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getKeyedStore, getPersistentStore } from '@/storage/persistent-store';
import { STORE_DEFINITIONS } from '@/storage/store-list';

/** Returns the records of `test/fixtures/storage-v<release>` by store name. */
export function readFixtures(release) {
  const directory = `test/fixtures/storage-v${release}`;
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return Object.fromEntries(
    fileNames.map((name) => [path.basename(name, '.json'), JSON.parse(readFileSync(`${directory}/${name}`, 'utf8'))]),
  );
}

/** The newest fixture of each store. */
export function readCurrentFixtures() {
  return { ...readFixtures(1), ...readFixtures(2) };
}

export function toStoredEntries(recordsByName) {
  return Object.fromEntries(
    Object.entries(recordsByName).map(([name, record]) => [`store/${name}`, JSON.stringify(record)]),
  );
}

export function getStoreState(name) {
  const definition = STORE_DEFINITIONS.find((candidate) => candidate.name === name);
  return definition.kind === 'keyed'
    ? getKeyedStore(definition).listEntries()
    : getPersistentStore(definition).getState();
}
