import { presentToast } from '@/components/ui/toast-store';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { KeyValueStore } from '@/services/key-value-store';

const RETRY_DELAY_MS = 5000;

/** Returns the value to write, or null to remove the key. It runs when the write starts. */
type SerializeValue = () => string | null;

/** Writes the latest value of each key in order. A key that fails is retried and delays only its dependants. */
export class WriteQueue {
  private readonly keyValueStore: KeyValueStore;
  private readonly pendingWrites = new Map<string, SerializeValue>();
  private readonly prerequisitesByKey = new Map<string, readonly string[]>();
  /** The keys that have failed since the last retry. */
  private readonly failedKeys = new Set<string>();
  private activeFlush: Promise<void> | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private hasReportedFailure = false;
  private isClosed = false;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  /** Until this write succeeds, no write of `key` starts while one of `prerequisiteKeys` is pending. */
  queueWrite(key: string, serializeValue: SerializeValue, prerequisiteKeys: readonly string[] = []): void {
    // Deleting first moves the key to the end, so that writes follow the order of the latest changes.
    this.pendingWrites.delete(key);
    // The wrapper gives each write an identity, by which `writeKey` detects a newer one.
    this.pendingWrites.set(key, () => serializeValue());
    this.prerequisitesByKey.set(key, [...(this.prerequisitesByKey.get(key) ?? []), ...prerequisiteKeys]);
    this.startFlush();
  }

  /** Resolves after each pending write has been attempted, to true when all have succeeded. */
  async waitForWrites(): Promise<boolean> {
    while (this.activeFlush) await this.activeFlush;
    return this.pendingWrites.size === 0;
  }

  /** Discards the writes that have not started. */
  closeQueue(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimeout);
  }

  private startFlush(): void {
    // The microtask coalesces the changes of one event.
    this.activeFlush ??= Promise.resolve().then(() => this.flushWrites());
  }

  private findWritableEntry(): [string, SerializeValue] | undefined {
    if (this.isClosed) return undefined;
    for (const entry of this.pendingWrites) {
      const isBlocked = this.prerequisitesByKey.get(entry[0])?.some((key) => this.pendingWrites.has(key));
      if (!isBlocked && !this.failedKeys.has(entry[0])) return entry;
    }
    return undefined;
  }

  private async flushWrites(): Promise<void> {
    for (let entry = this.findWritableEntry(); entry; entry = this.findWritableEntry()) await this.writeKey(...entry);
    this.activeFlush = null;
    if (this.pendingWrites.size === 0) this.hasReportedFailure = false;
    else if (!this.isClosed) this.retryTimeout ??= setTimeout(() => this.retryWrites(), RETRY_DELAY_MS);
  }

  private retryWrites(): void {
    this.retryTimeout = undefined;
    this.failedKeys.clear();
    this.startFlush();
  }

  private async writeKey(key: string, serializeValue: SerializeValue): Promise<void> {
    try {
      const value = serializeValue();
      await (value === null ? this.keyValueStore.removeValue(key) : this.keyValueStore.writeValue(key, value));
    } catch (error) {
      this.failedKeys.add(key);
      this.reportFailure(key, error);
      return;
    }
    if (this.pendingWrites.get(key) !== serializeValue) return;
    this.pendingWrites.delete(key);
    this.prerequisitesByKey.delete(key);
  }

  private reportFailure(key: string, error: unknown): void {
    if (this.hasReportedFailure) return;
    this.hasReportedFailure = true;
    writeLog('error', 'storage', `The write of key ${key} failed: ${getErrorMessage(error)}`);
    presentToast('Couldn’t save. Free up some storage, and Stickwork will try again.');
  }
}
