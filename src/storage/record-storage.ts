import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { KeyValueStore } from '@/services/key-value-store';

import { decodeRecord, type FindState, type RecordFormat, recordSchema, type StoredRecord } from './decode-record';
import { WriteQueue } from './write-queue';

const RECORD_PREFIX = 'store/';
/** The original of a record that was damaged. */
const SET_ASIDE_PREFIX = 'set-aside/';
/** The original of a record that was migrated, which the migrations of other stores can still need. */
const SUPERSEDED_PREFIX = 'superseded/';

function parseRecord(text: string): StoredRecord {
  return recordSchema.parse(JSON.parse(text));
}

/** The stored records by name: a store's name, or `<name>/<index>` for a shard. */
export class RecordStorage {
  /** The records that could not be read. They are never written. */
  readonly unreadableNames = new Set<string>();
  /** The records that were set aside in whole or in part. */
  readonly damagedNames = new Set<string>();
  readonly writeQueue: WriteQueue;
  private readonly textsByKey = new Map<string, string>();

  private constructor(keyValueStore: KeyValueStore) {
    this.writeQueue = new WriteQueue(keyValueStore);
  }

  /** Rejects only when the keys cannot be listed. */
  static async openStorage(keyValueStore: KeyValueStore): Promise<RecordStorage> {
    const storage = new RecordStorage(keyValueStore);
    const keys = await keyValueStore.listKeys();
    await storage.readKeys(keyValueStore, keys, RECORD_PREFIX);
    await storage.readKeys(keyValueStore, keys, SUPERSEDED_PREFIX);
    return storage;
  }

  /** Returns the names of the records that existed when the storage was opened. */
  listRecordNames(): string[] {
    const keys = [...this.textsByKey.keys()].filter((key) => key.startsWith(RECORD_PREFIX));
    return [...keys.map((key) => key.slice(RECORD_PREFIX.length)), ...this.unreadableNames];
  }

  /** Returns the state that the record had when the storage was opened, and saves it if it was migrated or repaired. */
  loadRecord<State>(name: string, format: RecordFormat<State>): State {
    const text = this.textsByKey.get(RECORD_PREFIX + name);
    if (text === undefined) return format.initialState;
    let state = format.initialState;
    let copyKey = `${SET_ASIDE_PREFIX}${name}/${Date.now()}`;
    try {
      const record = parseRecord(text);
      const decoded = decodeRecord(format, record, this.findState);
      state = decoded.state;
      if (decoded.isWhole && record.version === format.version) return state;
      if (decoded.isWhole) copyKey = `${SUPERSEDED_PREFIX}${name}/${record.version}`;
      else this.reportDamage(name, `Invalid entries are kept in ${copyKey}`);
    } catch (error) {
      this.reportDamage(name, `It is kept as ${copyKey}: ${getErrorMessage(error)}`);
    }
    this.writeQueue.queueWrite(copyKey, () => text);
    this.writeQueue.queueWrite(RECORD_PREFIX + name, () => JSON.stringify({ version: format.version, state }), [
      copyKey,
    ]);
    return state;
  }

  saveRecord(name: string, getRecord: () => StoredRecord): void {
    if (this.unreadableNames.has(name)) return;
    this.writeQueue.queueWrite(RECORD_PREFIX + name, () => JSON.stringify(getRecord()));
  }

  /** Removes the record after the records in `replacementNames` are saved. */
  removeRecord(name: string, replacementNames: readonly string[]): void {
    if (!this.textsByKey.has(RECORD_PREFIX + name)) return;
    const replacementKeys = replacementNames.map((replacementName) => RECORD_PREFIX + replacementName);
    this.writeQueue.queueWrite(RECORD_PREFIX + name, () => null, replacementKeys);
  }

  private readonly findState: FindState = (name, version) => {
    const text =
      this.textsByKey.get(`${SUPERSEDED_PREFIX}${name}/${version}`) ?? this.textsByKey.get(RECORD_PREFIX + name);
    try {
      const record = parseRecord(text ?? '');
      return record.version === version ? record.state : undefined;
    } catch {
      // The store that owns an invalid record reports it.
      return undefined;
    }
  };

  private async readKeys(keyValueStore: KeyValueStore, keys: readonly string[], prefix: string): Promise<void> {
    const readKey = async (key: string): Promise<void> => {
      try {
        const text = await keyValueStore.readValue(key);
        if (text !== null) this.textsByKey.set(key, text);
      } catch (error) {
        if (prefix === RECORD_PREFIX) this.unreadableNames.add(key.slice(prefix.length));
        writeLog('error', 'storage', `readValue failed for key ${key}: ${getErrorMessage(error)}`);
      }
    };
    await Promise.all(keys.filter((key) => key.startsWith(prefix)).map(readKey));
  }

  private reportDamage(name: string, detail: string): void {
    this.damagedNames.add(name);
    writeLog('error', 'storage', `Record ${name} is invalid. ${detail}`);
  }
}
