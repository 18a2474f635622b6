import { useToastStore } from '@/components/ui/toast-store';
import { jamOptionsDefinition } from '@/storage/definitions/jam-options';
import { getPersistentStore, loadPersistentStores } from '@/storage/persistent-store';

import { createMemoryKeyValueStore } from '../support/memory-key-value-store';

jest.useFakeTimers();

const store = getPersistentStore(jamOptionsDefinition);
const { version, initialState } = jamOptionsDefinition;
const serializeBpm = (bpm) => JSON.stringify({ version, state: { ...initialState, bpm } });

async function loadStores(entries = {}, keyValueStore = createMemoryKeyValueStore(entries)) {
  useToastStore.setState({ message: null });
  await loadPersistentStores(keyValueStore);
  await jest.advanceTimersByTimeAsync(0);
  return keyValueStore;
}

test('the last of several rapid changes is stored', async () => {
  const { entries } = await loadStores();
  for (const bpm of [81, 82, 83]) store.setState({ bpm });
  await jest.advanceTimersByTimeAsync(0);
  expect(entries.get('store/jam-options')).toBe(serializeBpm(83));
});

describe.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['an invalid state', serializeBpm('many')],
  ['a newer version', '{"version":99,"state":{}}'],
])('a record with %s', (_, record) => {
  test('is set aside', async () => {
    const { entries } = await loadStores({ 'store/jam-options': record });
    expect([...entries]).toContainEqual([expect.stringMatching(/^set-aside\/\d+\/jam-options/), record]);
  });

  test('is reported to the user', async () => {
    await loadStores({ 'store/jam-options': record });
    expect(useToastStore.getState().message).toMatch(/couldn’t be read/);
  });
});

test('an unreadable record is not overwritten while its copy fails', async () => {
  const keyValueStore = createMemoryKeyValueStore({ 'store/jam-options': 'corrupt' });
  const { writeValue } = keyValueStore;
  keyValueStore.writeValue = (key, value) =>
    key.startsWith('set-aside/') ? Promise.reject(new Error('disk is full')) : writeValue(key, value);
  await loadStores({}, keyValueStore);
  store.setState({ bpm: 81 });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(keyValueStore.entries.get('store/jam-options')).toBe('corrupt');
});

describe('a failed write', () => {
  async function failOneWrite() {
    const keyValueStore = await loadStores();
    jest.spyOn(keyValueStore, 'writeValue').mockRejectedValueOnce(new Error('disk is full'));
    store.setState({ bpm: 84 });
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
    expect(entries.get('store/jam-options')).toBe(serializeBpm(84));
  });
});
