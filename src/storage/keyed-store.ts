import { createStore, useStore } from 'zustand';

import type { RecordStorage } from './record-storage';
import type { KeyedDefinition, KeyedEntry } from './store-definition';

type Entry<Value> = Required<KeyedEntry<Value>>;
type Shard<Value> = { name: string; entries: Set<Entry<Value>> };

export type EntryLookup<Value> = (key: string) => Value | undefined;

type KeyedState<Value> = {
  /** It gets a new identity at each change, so it can be a dependency of a memo. */
  getValue: EntryLookup<Value>;
  /** The key of the latest change, or null when all entries were loaded. */
  changedKey: string | null;
};

/** A bounded map that is saved in shards, so that a change serialises one shard and no stored value grows large. */
export class KeyedStore<Value = unknown> {
  readonly definition: KeyedDefinition<Value>;
  readonly zustandStore = createStore<KeyedState<Value>>(() => ({ getValue: () => undefined, changedKey: null }));
  /** In the order of `sequence`: the least recently changed first. */
  private readonly locationsByKey = new Map<string, { entry: Entry<Value>; shard: Shard<Value> }>();
  private shards: Shard<Value>[] = [];
  private nextShardIndex = 0;
  private nextSequence = 0;
  private storage: RecordStorage | null = null;

  constructor(definition: KeyedDefinition<Value>) {
    this.definition = definition;
  }

  getValue(key: string): Value | undefined {
    return this.locationsByKey.get(key)?.entry.value;
  }

  /** Returns the entries, the least recently changed first. */
  listEntries(): KeyedEntry<Value>[] {
    return Array.from(this.locationsByKey.values(), ({ entry: { key, value } }) => ({ key, value }));
  }

  setValue(key: string, value: Value): void {
    this.insertEntry(key, value);
    this.notifySubscribers(key);
  }

  removeValue(key: string): void {
    const shard = this.detachEntry(key);
    if (!shard) return;
    this.saveShard(shard);
    this.notifySubscribers(key);
  }

  hydrateStore(storage: RecordStorage): void {
    const { name } = this.definition;
    this.storage = storage;
    this.loadShards(storage);
    // An unsharded record remains until all of its entries are in shards, so an interrupted split is repeated.
    for (const { key, value } of storage.loadRecord(name, this.definition)) {
      if (!this.locationsByKey.has(key)) this.insertEntry(key, value);
    }
    const shardNames = this.shards.map((shard) => shard.name);
    storage.removeRecord(name, shardNames);
    this.notifySubscribers(null);
  }

  exportState(): KeyedEntry<Value>[] {
    return this.listEntries();
  }

  private loadShards(storage: RecordStorage): void {
    const prefix = `${this.definition.name}/`;
    const names = storage.listRecordNames().filter((name) => name.startsWith(prefix));
    this.nextShardIndex = Math.max(-1, ...names.map((name) => Number(name.slice(prefix.length)))) + 1;
    this.shards = names
      .filter((name) => !storage.unreadableNames.has(name))
      .map((name) => ({ name, entries: new Set() }));
    const locations = this.shards.flatMap((shard) =>
      storage.loadRecord(shard.name, this.definition).map((entry) => ({ entry: { sequence: 0, ...entry }, shard })),
    );
    locations.sort((first, second) => first.entry.sequence - second.entry.sequence);
    this.nextSequence = (locations.at(-1)?.entry.sequence ?? -1) + 1;
    this.locationsByKey.clear();
    for (const location of locations) {
      const { entry, shard } = location;
      shard.entries.add(entry);
      // A key is in two shards if it was set while the first was unreadable. The older entry stays stored.
      const olderValue = this.getValue(entry.key);
      if (olderValue !== undefined) entry.value = this.definition.mergeValues?.(olderValue, entry.value) ?? entry.value;
      this.locationsByKey.delete(entry.key);
      this.locationsByKey.set(entry.key, location);
    }
  }

  private insertEntry(key: string, value: Value): void {
    const previousShard = this.detachEntry(key);
    if (this.locationsByKey.size >= this.definition.maxEntryCount) {
      const [oldestKey] = this.locationsByKey.keys();
      const oldestShard = this.detachEntry(oldestKey);
      if (oldestShard) this.saveShard(oldestShard);
    }
    const shard = previousShard ?? this.findOrCreateShard();
    const entry = { key, value, sequence: this.nextSequence++ };
    shard.entries.add(entry);
    this.locationsByKey.set(key, { entry, shard });
    this.saveShard(shard);
  }

  /** Removes the entry from memory and returns the shard that held it. */
  private detachEntry(key: string): Shard<Value> | undefined {
    const location = this.locationsByKey.get(key);
    this.locationsByKey.delete(key);
    location?.shard.entries.delete(location.entry);
    return location?.shard;
  }

  private findOrCreateShard(): Shard<Value> {
    const openShard = this.shards.findLast(({ entries }) => entries.size < this.definition.entriesPerShard);
    if (openShard) return openShard;
    const shard: Shard<Value> = { name: `${this.definition.name}/${this.nextShardIndex++}`, entries: new Set() };
    this.shards.push(shard);
    return shard;
  }

  private saveShard({ name, entries }: Shard<Value>): void {
    this.storage?.saveRecord(name, this.definition.version, () => [...entries]);
  }

  private notifySubscribers(changedKey: string | null): void {
    this.zustandStore.setState({ getValue: (key) => this.getValue(key), changedKey });
  }
}

/** Returns the value of `key` and renders again when it changes. */
export function useKeyedValue<Value>(store: KeyedStore<Value>, key: string): Value | undefined {
  return useStore(store.zustandStore, ({ getValue }) => getValue(key));
}

/** Returns a look-up of every key. Its identity changes when any value does. */
export function useKeyedLookup<Value>(store: KeyedStore<Value>): EntryLookup<Value> {
  return useStore(store.zustandStore, ({ getValue }) => getValue);
}
