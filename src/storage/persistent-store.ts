import type { StoreApi, UseBoundStore } from 'zustand';

import { presentToast } from '@/components/ui/toast-store';
import type { KeyValueStore } from '@/services/key-value-store';

import { KeyedStore } from './keyed-store';
import { RecordStorage } from './record-storage';
import { RecordStore } from './record-store';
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

function listLabels(recordNames: ReadonlySet<string>): string {
  const storeNames = new Set([...recordNames].map((recordName) => recordName.split('/')[0]));
  const labels = STORE_DEFINITIONS.filter(({ name }) => storeNames.has(name)).map(({ label }) => label);
  return [...new Set(labels)].join(', ');
}

function reportProblems({ unreadableNames, damagedNames }: RecordStorage): void {
  const unreadableLabels = listLabels(unreadableNames);
  const damagedLabels = listLabels(damagedNames);
  if (unreadableLabels) presentToast(`Your ${unreadableLabels} couldn’t be read. Reopen Stickwork to try again.`);
  else if (damagedLabels)
    presentToast(`Some of your ${damagedLabels} couldn’t be read. A copy is kept on this device.`);
}

/** Reads every record and hydrates the stores. Rejects when the keys cannot be listed, and then saves nothing. */
export async function loadPersistentStores(keyValueStore: KeyValueStore): Promise<void> {
  storage?.writeQueue.closeQueue();
  storage = await RecordStorage.openStorage(keyValueStore);
  for (const store of stores) store.hydrateStore(storage);
  reportProblems(storage);
}

/** Resolves after each change so far has been written or has failed, to true when all were written. */
export async function waitForWrites(): Promise<boolean> {
  return storage ? storage.writeQueue.waitForWrites() : false;
}

/** Runs `applyChange` and returns the function that restores the record stores that it changed. */
export function applyReversibleChange(applyChange: () => void): () => void {
  const recordStores = stores.flatMap((store) => (store instanceof RecordStore ? [store.useStore] : []));
  const snapshots = recordStores.map((store) => ({ store, state: store.getState() }));
  applyChange();
  const changedSnapshots = snapshots.filter(({ store, state }) => store.getState() !== state);
  return () => changedSnapshots.forEach(({ store, state }) => store.setState(state));
}
