import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { KeyValueStore } from '@/services/key-value-store';

import { decodeRecord, type FindState, type RecordFormat, recordSchema, type StoredRecord } from './decode-record';
import { encodeRecord } from './encode-record';
import { COMMIT_KEY, RECORD_PREFIX, STAGED_PREFIX, TOMBSTONE } from './staged-records';
import { WriteQueue } from './write-queue';

/** The original of a record that was damaged. */
const SET_ASIDE_PREFIX = 'set-aside/';
const MAX_SET_ASIDE_COUNT = 40;
/** The original of a record that was migrated, which the migrations of other stores can still need. */
const SUPERSEDED_PREFIX = 'superseded/';

function parseRecord(text: string): StoredRecord {
  return recordSchema.parse(JSON.parse(text));
}

/** Loads and saves records by name, and keeps the original of each one that it migrates or repairs. */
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
    const listKeys = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));
    const stagedKeys = listKeys(STAGED_PREFIX);
    await storage.readKeys(keyValueStore, [...listKeys(RECORD_PREFIX), ...listKeys(SUPERSEDED_PREFIX), ...stagedKeys]);
    if (keys.includes(COMMIT_KEY)) storage.applyStagedRecords(stagedKeys);
    else storage.removeKeys(stagedKeys);
    // The time precedes the name in these keys, so they sort oldest first.
    storage.removeKeys(listKeys(SET_ASIDE_PREFIX).sort().slice(0, -MAX_SET_ASIDE_COUNT));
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
    let copyKey = `${SET_ASIDE_PREFIX}${Date.now()}/${name}`;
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
    this.writeQueue.queueWrite(RECORD_PREFIX + name, () => encodeRecord(format.version, state), [copyKey]);
    return state;
  }

  saveRecord(name: string, version: number, getState: () => unknown): void {
    if (this.unreadableNames.has(name)) return;
    this.writeQueue.queueWrite(RECORD_PREFIX + name, () => encodeRecord(version, getState()));
  }

  /** Removes the record after the records in `replacementNames` are saved. */
  removeRecord(name: string, replacementNames: readonly string[]): void {
    if (!this.textsByKey.has(RECORD_PREFIX + name)) return;
    const replacementKeys = replacementNames.map((replacementName) => RECORD_PREFIX + replacementName);
    this.removeKeys([RECORD_PREFIX + name], replacementKeys);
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

  private async readKeys(keyValueStore: KeyValueStore, keys: readonly string[]): Promise<void> {
    const readKey = async (key: string): Promise<void> => {
      try {
        const text = await keyValueStore.readValue(key);
        if (text !== null) this.textsByKey.set(key, text);
      } catch (error) {
        if (key.startsWith(RECORD_PREFIX)) this.unreadableNames.add(key.slice(RECORD_PREFIX.length));
        writeLog('error', 'storage', `readValue failed for key ${key}: ${getErrorMessage(error)}`);
      }
    };
    await Promise.all(keys.map(readKey));
  }

  /** A staged key is removed after its record is written, so a restart repeats only what is unfinished. */
  private applyStagedRecords(stagedKeys: readonly string[]): void {
    for (const stagedKey of stagedKeys) {
      const name = stagedKey.slice(STAGED_PREFIX.length);
      const key = RECORD_PREFIX + name;
      const text = this.textsByKey.get(stagedKey);
      this.textsByKey.delete(key);
      if (text === undefined) {
        this.unreadableNames.add(name);
        continue;
      }
      this.unreadableNames.delete(name);
      if (text !== TOMBSTONE) this.textsByKey.set(key, text);
      this.writeQueue.queueWrite(key, () => (text === TOMBSTONE ? null : text));
      this.removeKeys([stagedKey], [key]);
    }
    if (stagedKeys.every((key) => this.textsByKey.has(key))) this.removeKeys([COMMIT_KEY], stagedKeys);
  }

  private removeKeys(keys: readonly string[], prerequisiteKeys: readonly string[] = []): void {
    for (const key of keys) this.writeQueue.queueWrite(key, () => null, prerequisiteKeys);
  }

  private reportDamage(name: string, detail: string): void {
    this.damagedNames.add(name);
    writeLog('error', 'storage', `Record ${name} is invalid. ${detail}`);
  }
}
