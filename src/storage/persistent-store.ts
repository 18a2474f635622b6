import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { getErrorMessage } from '@/lib/format-text';
import type { KeyValueStore } from '@/services/key-value-store';

import { RecordStorage } from './record-storage';

type PersistentStoreOptions<State> = {
  /** The record is stored under `store/<name>`. */
  name: string;
  /** The format version. A record with any other version is unreadable. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
};

const hydrators: (() => void)[] = [];
const stores: StoreApi<object>[] = [];
let storage: RecordStorage | null = null;

/**
 * Creates a store of JSON data that is saved, in one write, after each change.
 * Actions are plain functions beside the store that call `setState`.
 */
export function createPersistentStore<State extends object>(
  options: PersistentStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const { name, version, schema, initialState } = options;
  const recordSchema = z.object({ version: z.literal(version), state: z.unknown() });
  const store = create<State>(() => initialState);
  let hydratedState = initialState;

  function readState(): State {
    const text = storage?.getRecord(name);
    if (text === undefined) return initialState;
    try {
      return schema.parse(recordSchema.parse(JSON.parse(text)).state);
    } catch (error) {
      storage?.backUpRecord(name, getErrorMessage(error));
      saveState(initialState);
      return initialState;
    }
  }

  function saveState(state: State): void {
    storage?.saveRecord(name, () => JSON.stringify({ version, state }));
  }

  function hydrateStore(): void {
    hydratedState = { ...readState() };
    store.setState(hydratedState, true);
  }

  store.subscribe((state) => {
    if (state !== hydratedState) saveState(state);
  });
  hydrators.push(hydrateStore);
  stores.push(store);
  // Routes load lazily, so a store can be created after `loadPersistentStores`.
  hydrateStore();
  return store;
}

/** Reads every record and hydrates the stores. Rejects when storage cannot be read, and then saves nothing. */
export async function loadPersistentStores(keyValueStore: KeyValueStore): Promise<void> {
  storage?.closeStorage();
  storage = null;
  storage = await RecordStorage.openStorage(keyValueStore);
  for (const hydrateStore of hydrators) hydrateStore();
}

/** Runs `applyChange` and returns the function that restores the stores that it changed. */
export function applyReversibleChange(applyChange: () => void): () => void {
  const snapshots = stores.map((store) => ({ store, state: store.getState() }));
  applyChange();
  const changedSnapshots = snapshots.filter(({ store, state }) => store.getState() !== state);
  return () => changedSnapshots.forEach(({ store, state }) => store.setState(state));
}
