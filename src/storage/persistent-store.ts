import type { StoreApi, UseBoundStore } from 'zustand';

import type { KeyValueStore } from '@/services/key-value-store';

import { reportAffectedStores } from './affected-stores';
import { encodeStore } from './encode-record';
import { KeyedStore } from './keyed-store';
import { RecordStorage } from './record-storage';
import { RecordStore } from './record-store';
import { stageRecords } from './staged-records';
import type { KeyedDefinition, RecordDefinition, StoreDefinition } from './store-definition';
import { STORE_DEFINITIONS } from './store-list';

const stores = STORE_DEFINITIONS.map((definition) =>
  definition.kind === 'keyed' ? new KeyedStore(definition) : new RecordStore(definition),
);
let storage: RecordStorage | null = null;

function findStore(definition: StoreDefinition): KeyedStore | RecordStore {
  const store = stores.find((candidate) => candidate.definition === definition);
  if (!store) throw new Error(`STORE_DEFINITIONS does not list ${definition.name}`);
  return store;
}

/** Returns the zustand store of `definition`. Actions are plain functions beside it that call `setState`. */
export function getPersistentStore<State extends object>(
  definition: RecordDefinition<State>,
): UseBoundStore<StoreApi<State>> {
  return (findStore(definition) as unknown as RecordStore<State>).useStore;
}

export function getKeyedStore<Value>(definition: KeyedDefinition<Value>): KeyedStore<Value> {
  return findStore(definition) as KeyedStore<Value>;
}

/** Reads every record and hydrates the stores. Rejects when the keys cannot be listed, and then saves nothing. */
export async function loadPersistentStores(keyValueStore: KeyValueStore): Promise<void> {
  storage?.writeQueue.closeQueue();
  storage = await RecordStorage.openStorage(keyValueStore);
  for (const store of stores) store.hydrateStore(storage);
  reportAffectedStores(storage);
}

/** Returns the present state of a store. That of a keyed store is its list of entries. */
export function exportState(definition: StoreDefinition): object {
  return findStore(definition).exportState();
}

/** Replaces the stored and the present state of each store in `states`: of all, or of none when it rejects. */
export async function replaceStates(
  keyValueStore: KeyValueStore,
  states: ReadonlyMap<StoreDefinition, object>,
): Promise<void> {
  const textsByName = new Map([...states].flatMap(([definition, state]) => encodeStore(definition, state)));
  const storeNames = Array.from(states.keys(), ({ name }) => name);
  if (!(await waitForWrites())) throw new Error('The write queue holds failed writes');
  storage?.writeQueue.closeQueue();
  try {
    await stageRecords(keyValueStore, storeNames, textsByName);
  } finally {
    await loadPersistentStores(keyValueStore);
  }
}

/** Resolves after each change so far has been written or has failed, to true when all were written. */
export async function waitForWrites(): Promise<boolean> {
  return storage ? storage.writeQueue.waitForWrites() : false;
}
