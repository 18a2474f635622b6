import { z } from 'zod';

import { KeyedStore } from '@/storage/keyed-store';
import { RecordStorage } from '@/storage/record-storage';
import { defineKeyedStore } from '@/storage/store-definition';

import { createMemoryKeyValueStore, failKeys } from '../support/memory-key-value-store';

jest.useFakeTimers();

const definition = defineKeyedStore({
  name: 'counts',
  label: 'counts',
  version: 1,
  valueSchema: z.int(),
  maxEntryCount: 4,
  entriesPerShard: 2,
});

/** Opens the store on `keyValueStore`, sets `values` and waits for the writes. */
async function openStore(keyValueStore, values = {}) {
  const storage = await RecordStorage.openStorage(keyValueStore);
  const store = new KeyedStore(definition);
  store.hydrateStore(storage);
  for (const [key, value] of Object.entries(values)) store.setValue(key, value);
  await storage.writeQueue.waitForWrites();
  return store;
}

async function createFilledStorage() {
  const keyValueStore = createMemoryKeyValueStore();
  await openStore(keyValueStore, { a: 1, b: 2, c: 3, d: 4 });
  return keyValueStore;
}

async function listStoredKeys({ entries }) {
  const store = await openStore(createMemoryKeyValueStore(Object.fromEntries(entries)));
  return store.listEntries().map(({ key }) => key);
}

test('beyond maxEntryCount the least recently changed entry is removed, also across restarts', async () => {
  const keyValueStore = await createFilledStorage();
  await openStore(keyValueStore, { a: 10 });
  await openStore(keyValueStore, { e: 5 });
  expect(await listStoredKeys(keyValueStore)).toEqual(['c', 'd', 'a', 'e']);
});

test('a removed entry stays removed', async () => {
  const keyValueStore = await createFilledStorage();
  (await openStore(keyValueStore)).removeValue('b');
  await jest.advanceTimersByTimeAsync(0);
  expect(await listStoredKeys(keyValueStore)).toEqual(['a', 'c', 'd']);
});

test('an unreadable shard is not overwritten and returns when it is readable', async () => {
  const keyValueStore = await createFilledStorage();
  failKeys(keyValueStore, 'readValue', /counts\/1/);
  await openStore(keyValueStore, { e: 5 });
  expect((await listStoredKeys(keyValueStore)).sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('an unsharded record is kept until all of its shards are written', async () => {
  const state = ['a', 'b', 'c'].map((key) => ({ key, value: 1 }));
  const keyValueStore = createMemoryKeyValueStore({ 'store/counts': JSON.stringify({ version: 1, state }) });
  failKeys(keyValueStore, 'writeValue', /counts\/1/);
  await openStore(keyValueStore);
  expect(await listStoredKeys(keyValueStore)).toEqual(['a', 'b', 'c']);
});
