import { useToastStore } from '@/components/ui/toast-store';
import { jamOptionsDefinition } from '@/storage/definitions/jam-options';
import { profileDefinition } from '@/storage/definitions/profile';
import { getPersistentStore, loadPersistentStores } from '@/storage/persistent-store';

import { createMemoryKeyValueStore, failKeys } from '../support/memory-key-value-store';
import { getStoreState, readCurrentFixtures, toStoredEntries } from '../support/storage-fixtures';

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
  failKeys(keyValueStore, 'writeValue', /^set-aside/);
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

test('records are written in the order of their latest changes', async () => {
  const writeValue = jest.spyOn(await loadStores(), 'writeValue');
  store.setState({ bpm: 81 });
  getPersistentStore(profileDefinition).setState({ xp: 30 });
  store.setState({ bpm: 82 });
  await jest.advanceTimersByTimeAsync(0);
  expect(writeValue.mock.calls.map(([key]) => key)).toEqual(['store/profile', 'store/jam-options']);
});

test('a key that keeps failing does not delay the other records', async () => {
  const keyValueStore = await loadStores();
  failKeys(keyValueStore, 'writeValue', /jam-options/);
  store.setState({ bpm: 84 });
  getPersistentStore(profileDefinition).setState({ xp: 30 });
  await jest.advanceTimersByTimeAsync(0);
  expect(JSON.parse(keyValueStore.entries.get('store/profile')).state.xp).toBe(30);
});

test('a state that Android could not read back does not replace the stored one', async () => {
  const { entries } = await loadStores({ 'store/jam-options': serializeBpm(81) });
  store.setState({ backingSource: '€'.repeat(700_000) });
  await jest.advanceTimersByTimeAsync(0);
  expect(entries.get('store/jam-options')).toBe(serializeBpm(81));
});

test('only the newest 40 set-aside records are kept', async () => {
  const keys = Array.from({ length: 42 }, (_, index) => `set-aside/${1_800_000_000_000 + index}/resume`);
  const { entries } = await loadStores(Object.fromEntries(keys.map((key) => [key, 'corrupt'])));
  expect([...entries.keys()]).toEqual(keys.slice(2));
});

describe('a key that cannot be read', () => {
  const fixtures = readCurrentFixtures();

  function loadWithUnreadableKey() {
    const keyValueStore = createMemoryKeyValueStore(toStoredEntries(fixtures));
    failKeys(keyValueStore, 'readValue', /jam-options/);
    return loadStores({}, keyValueStore);
  }

  test('does not prevent the other stores from loading', async () => {
    await loadWithUnreadableKey();
    expect(getStoreState('profile')).toEqual(fixtures.profile.state);
  });

  test('is named to the user', async () => {
    await loadWithUnreadableKey();
    expect(useToastStore.getState().message).toMatch(/^Your Jam settings couldn’t be read/);
  });

  test('is not overwritten', async () => {
    const { entries } = await loadWithUnreadableKey();
    store.setState({ bpm: 84 });
    await jest.advanceTimersByTimeAsync(20_000);
    expect(JSON.parse(entries.get('store/jam-options'))).toEqual(fixtures['jam-options']);
  });
});
