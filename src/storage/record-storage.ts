import { presentToast } from '@/components/ui/toast-store';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import { type KeyValueStore, readEntries } from '@/services/key-value-store';

const RECORD_PREFIX = 'store/';
const BACKUP_PREFIX = 'backup/';
const RETRY_DELAY_MS = 5000;

/** The stored records of all persistent stores, with an ordered, coalescing write queue that retries. */
export class RecordStorage {
  private readonly keyValueStore: KeyValueStore;
  private readonly records: Map<string, string>;
  /** Written in insertion order, so a backup is stored before the record that it protects is replaced. */
  private readonly pendingWrites = new Map<string, () => string>();
  private isWriting = false;
  private hasReportedFailure = false;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  private constructor(keyValueStore: KeyValueStore, records: Map<string, string>) {
    this.keyValueStore = keyValueStore;
    this.records = records;
  }

  static async openStorage(keyValueStore: KeyValueStore): Promise<RecordStorage> {
    return new RecordStorage(keyValueStore, await readEntries(keyValueStore, RECORD_PREFIX));
  }

  closeStorage(): void {
    clearTimeout(this.retryTimeout);
  }

  /** Returns the record as it was when the storage was opened. */
  getRecord(name: string): string | undefined {
    return this.records.get(RECORD_PREFIX + name);
  }

  saveRecord(name: string, serializeRecord: () => string): void {
    this.queueWrite(RECORD_PREFIX + name, serializeRecord);
  }

  /** Copies an unreadable record to a backup key and reports it. */
  backUpRecord(name: string, reason: string): void {
    const backupKey = `${BACKUP_PREFIX}${name}/${Date.now()}`;
    this.queueWrite(backupKey, () => this.getRecord(name) ?? '');
    writeLog('error', 'storage', `Record ${name} is unreadable and is kept as ${backupKey}: ${reason}`);
    // A store can hydrate during a render, which must not update the toast.
    queueMicrotask(() => presentToast('Some saved data couldn’t be read. A copy of it is kept on this device.'));
  }

  private queueWrite(key: string, serializeValue: () => string): void {
    this.pendingWrites.set(key, serializeValue);
    void this.flushWrites();
  }

  private async flushWrites(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    clearTimeout(this.retryTimeout);
    try {
      // A Map iterator also visits the entries that are added while it waits.
      for (const [key, serializeValue] of this.pendingWrites) {
        await this.keyValueStore.writeValue(key, serializeValue());
        const latest = this.pendingWrites.get(key);
        this.pendingWrites.delete(key);
        if (latest && latest !== serializeValue) this.pendingWrites.set(key, latest);
      }
      this.hasReportedFailure = false;
    } catch (error) {
      this.reportFailure(error);
      this.retryTimeout = setTimeout(() => void this.flushWrites(), RETRY_DELAY_MS);
    } finally {
      this.isWriting = false;
    }
  }

  private reportFailure(error: unknown): void {
    if (this.hasReportedFailure) return;
    this.hasReportedFailure = true;
    writeLog('error', 'storage', `writeValue failed: ${getErrorMessage(error)}`);
    presentToast('Couldn’t save. Free up some storage, and Stickwork will try again.');
  }
}
