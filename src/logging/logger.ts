import { createNanoEvents } from 'nanoevents';

import { createPromiseQueue } from '@/lib/promise-queue';
import type { KeyValueStore } from '@/services/key-value-store';

import {
  appendStoredEntries,
  clearStoredEntries,
  type LogEntry,
  type LogLevel,
  MAX_LOG_ENTRY_COUNT,
  readStoredEntries,
} from './log-buffer';

/** Keeps a full log near 1.4 MB of Android's 6 MB key-value storage. */
const MAX_MESSAGE_LENGTH = 200;
const FLUSH_DELAY_MS = 1000;

type LogDestination = { keyValueStore: KeyValueStore; isEnabled: () => boolean };

const logEvents = createNanoEvents<{ stored: (entries: readonly LogEntry[]) => void }>();

let destination: LogDestination | null = null;
let unsavedEntries: LogEntry[] = [];
let flushTimeout: ReturnType<typeof setTimeout> | undefined;
/** Serialises the operations on the stored rows. */
const enqueueOperation = createPromiseQueue();

/** Directs the log to `keyValueStore`. Returns the function that flushes and stops it. */
export function startLogger(keyValueStore: KeyValueStore, isEnabled: () => boolean): () => void {
  destination = { keyValueStore, isEnabled };
  return () => {
    flushLog();
    destination = null;
  };
}

/** Records a technical message while logging is enabled. Storage is written later, in a batch. */
export function writeLog(level: LogLevel, source: string, message: string): void {
  if (!destination?.isEnabled()) return;
  unsavedEntries.push({ ts: new Date().toISOString(), level, source, message: message.slice(0, MAX_MESSAGE_LENGTH) });
  flushTimeout ??= setTimeout(flushLog, FLUSH_DELAY_MS);
}

/** Returns the log, oldest entry first. */
export async function readLog(): Promise<LogEntry[]> {
  flushLog();
  return (await queueOperation(readStoredEntries)) ?? [];
}

/** Reports each stored batch, in order with the results of `readLog`. Returns the function that unsubscribes. */
export function subscribeToLog(listener: (entries: readonly LogEntry[]) => void): () => void {
  return logEvents.on('stored', listener);
}

export async function clearLog(): Promise<void> {
  unsavedEntries = [];
  await queueOperation(clearStoredEntries);
}

function flushLog(): void {
  clearTimeout(flushTimeout);
  flushTimeout = undefined;
  if (unsavedEntries.length === 0) return;
  const entries = unsavedEntries.slice(-MAX_LOG_ENTRY_COUNT);
  unsavedEntries = [];
  // A failed write drops this batch; reporting it would need the log itself.
  void queueOperation(async (keyValueStore) => {
    await appendStoredEntries(keyValueStore, entries);
    logEvents.emit('stored', entries);
  });
}

function queueOperation<Result>(operation: (keyValueStore: KeyValueStore) => Promise<Result>): Promise<Result> | null {
  if (!destination) return null;
  const { keyValueStore } = destination;
  return enqueueOperation(() => operation(keyValueStore));
}
