import type { KeyValueStore } from '@/services/key-value-store';

export const RECORD_PREFIX = 'store/';
/** The next text of a record. It takes effect only while `COMMIT_KEY` exists. */
export const STAGED_PREFIX = 'staged/';
export const COMMIT_KEY = 'staged-commit';
/** The staged text that removes a record. */
export const TOMBSTONE = '';

/** Returns the name of the store that owns a record: a store's name, or `<name>/<index>` for a shard. */
export function getStoreName(recordName: string): string {
  return recordName.split('/')[0];
}

/**
 * Replaces all records of `storeNames` with `textsByName` atomically: the last write commits, and
 * `RecordStorage.openStorage` applies a committed change or discards an uncommitted one.
 */
export async function stageRecords(
  keyValueStore: KeyValueStore,
  storeNames: readonly string[],
  textsByName: ReadonlyMap<string, string>,
): Promise<void> {
  const keys = await keyValueStore.listKeys();
  for (const key of [COMMIT_KEY, ...keys.filter((candidate) => candidate.startsWith(STAGED_PREFIX))]) {
    await keyValueStore.removeValue(key);
  }
  const replacedNames = keys
    .filter((key) => key.startsWith(RECORD_PREFIX))
    .map((key) => key.slice(RECORD_PREFIX.length))
    .filter((name) => storeNames.includes(getStoreName(name)));
  for (const name of new Set([...replacedNames, ...textsByName.keys()])) {
    await keyValueStore.writeValue(STAGED_PREFIX + name, textsByName.get(name) ?? TOMBSTONE);
  }
  await keyValueStore.writeValue(COMMIT_KEY, 'true');
}
