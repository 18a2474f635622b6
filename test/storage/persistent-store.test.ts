import { z } from 'zod';

import { useToastStore } from '@/components/ui/toast-store';
import { createPersistentStore, loadPersistentStores } from '@/storage/persistent-store';

import { createMemoryKeyValueStore } from '../support/memory-key-value-store';

jest.useFakeTimers();

const storeOptions = { version: 1, schema: z.object({ count: z.int() }), initialState: { count: 0 } };
const store = createPersistentStore({ name: 'counter', ...storeOptions });
const serializeCount = (count) => JSON.stringify({ version: 1, state: { count } });

async function loadStores(entries = {}, keyValueStore = createMemoryKeyValueStore(entries)) {
  useToastStore.setState({ message: null });
  await loadPersistentStores(keyValueStore);
  await jest.advanceTimersByTimeAsync(0);
  return keyValueStore;
}

test('the last of several rapid changes is stored', async () => {
  const { entries } = await loadStores();
  for (const count of [1, 2, 3]) store.setState({ count });
  await jest.advanceTimersByTimeAsync(0);
  expect(entries.get('store/counter')).toBe(serializeCount(3));
});

test('a store that is created after loading reads its record', async () => {
  await loadStores({ 'store/late': serializeCount(7) });
  expect(createPersistentStore({ name: 'late', ...storeOptions }).getState()).toEqual({ count: 7 });
});

describe.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['an invalid state', serializeCount('many')],
  ['a newer version', '{"version":2,"state":{"count":5}}'],
])('a record with %s', (_, record) => {
  test('is kept under a backup key', async () => {
    const { entries } = await loadStores({ 'store/counter': record });
    expect([...entries]).toContainEqual([expect.stringMatching(/^backup\/counter\//), record]);
  });

  test('is reported to the user', async () => {
    await loadStores({ 'store/counter': record });
    expect(useToastStore.getState().message).toMatch(/couldn’t be read/);
  });
});

test('an unreadable record is not overwritten while its backup fails', async () => {
  const keyValueStore = createMemoryKeyValueStore({ 'store/counter': 'corrupt' });
  const { writeValue } = keyValueStore;
  keyValueStore.writeValue = (key, value) =>
    key.startsWith('backup/') ? Promise.reject(new Error('disk is full')) : writeValue(key, value);
  await loadStores({}, keyValueStore);
  store.setState({ count: 1 });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(keyValueStore.entries.get('store/counter')).toBe('corrupt');
});

describe('a failed write', () => {
  async function failOneWrite() {
    const keyValueStore = await loadStores();
    jest.spyOn(keyValueStore, 'writeValue').mockRejectedValueOnce(new Error('disk is full'));
    store.setState({ count: 4 });
    await jest.advanceTimersByTimeAsync(0);
    return keyValueStore;
  }

  test('is reported to the user', async () => {
    await failOneWrite();
    expect(useToastStore.getState().message).toMatch(/Couldn’t save/);
  });

  test('is retried', async () => {
    const { entries } = await failOneWrite();
    await jest.advanceTimersByTimeAsync(5000);
    expect(entries.get('store/counter')).toBe(serializeCount(4));
  });
});
