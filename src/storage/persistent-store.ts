import type { StoreApi, UseBoundStore } from 'zustand';

import { presentToast } from '@/components/ui/toast-store';
import type { KeyValueStore } from '@/services/key-value-store';

import { encodeStore } from './encode-record';
import { KeyedStore } from './keyed-store';
import { RecordStorage } from './record-storage';
import { RecordStore } from './record-store';
import { getStoreName, stageRecords } from './staged-records';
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

function findDefinitions(recordNames: ReadonlySet<string> = new Set()): StoreDefinition[] {
  const storeNames = [...recordNames].map(getStoreName);
  return STORE_DEFINITIONS.filter(({ name }) => storeNames.includes(name));
}

/** Returns the stores with a record that the latest load could not read, and those with one that it set aside. */
export function getAffectedStores(): { unreadable: StoreDefinition[]; damaged: StoreDefinition[] } {
  return { unreadable: findDefinitions(storage?.unreadableNames), damaged: findDefinitions(storage?.damagedNames) };
}

export function formatStoreLabels(definitions: readonly StoreDefinition[]): string {
  return definitions.map(({ label }) => label).join(', ');
}

function reportAffectedStores(): void {
  const { unreadable, damaged } = getAffectedStores();
  const messages = [
    unreadable.length > 0 &&
      `Your ${formatStoreLabels(unreadable)} couldn’t be read, so changes there may not be saved. Reopen Stickwork to try again.`,
    damaged.length > 0 && `Some of your ${formatStoreLabels(damaged)} couldn’t be read. A copy is kept on this device.`,
  ].filter(Boolean);
  if (messages.length > 0) presentToast(messages.join(' '));
}

/** Reads every record and hydrates the stores. Rejects when the keys cannot be listed, and then saves nothing. */
export async function loadPersistentStores(keyValueStore: KeyValueStore): Promise<void> {
  storage?.writeQueue.closeQueue();
  storage = await RecordStorage.openStorage(keyValueStore);
  for (const store of stores) store.hydrateStore(storage);
  reportAffectedStores();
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
