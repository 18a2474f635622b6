import { z } from 'zod';

import type { KeyValueStore } from '@/services/key-value-store';

export const MAX_LOG_ENTRY_COUNT = 5000;
const LOG_LEVELS = ['info', 'warn', 'error'] as const;

/** Android limits the size of one stored value, so entries are stored in rows. */
const ENTRIES_PER_ROW = 100;
/** One more row than the cap needs, because the newest row is partly filled. */
const MAX_ROW_COUNT = MAX_LOG_ENTRY_COUNT / ENTRIES_PER_ROW + 1;
const ROW_PREFIX = 'log/';

const entrySchema = z.object({
  ts: z.iso.datetime(),
  level: z.enum(LOG_LEVELS),
  source: z.string(),
  message: z.string(),
});
const rowSchema = z.object({ version: z.literal(1), entries: z.array(entrySchema) });

export type LogEntry = z.infer<typeof entrySchema>;
export type LogLevel = LogEntry['level'];

async function listRowNumbers(keyValueStore: KeyValueStore): Promise<number[]> {
  return (await keyValueStore.listKeys())
    .filter((key) => key.startsWith(ROW_PREFIX))
    .map((key) => Number(key.slice(ROW_PREFIX.length)))
    .sort((first, second) => first - second);
}

async function readRow(keyValueStore: KeyValueStore, rowNumber: number): Promise<LogEntry[]> {
  const text = await keyValueStore.readValue(ROW_PREFIX + rowNumber);
  if (text === null) return [];
  try {
    return rowSchema.parse(JSON.parse(text)).entries;
  } catch {
    return [
      { ts: new Date().toISOString(), level: 'error', source: 'log', message: `Log row ${rowNumber} is unreadable` },
    ];
  }
}

async function removeRows(keyValueStore: KeyValueStore, rowNumbers: readonly number[]): Promise<void> {
  await Promise.all(rowNumbers.map((rowNumber) => keyValueStore.removeValue(ROW_PREFIX + rowNumber)));
}

/** Appends to the stored ring buffer and removes the rows that fall out of it. */
export async function appendStoredEntries(
  keyValueStore: KeyValueStore,
  newEntries: readonly LogEntry[],
): Promise<void> {
  let rowNumber = (await listRowNumbers(keyValueStore)).at(-1) ?? 0;
  const entries = [...(await readRow(keyValueStore, rowNumber)), ...newEntries];
  for (let index = 0; index < entries.length; index += ENTRIES_PER_ROW) {
    const row = { version: 1, entries: entries.slice(index, index + ENTRIES_PER_ROW) };
    await keyValueStore.writeValue(ROW_PREFIX + rowNumber++, JSON.stringify(row));
  }
  await removeRows(keyValueStore, (await listRowNumbers(keyValueStore)).slice(0, -MAX_ROW_COUNT));
}

/** Returns at most `MAX_LOG_ENTRY_COUNT` entries, oldest first. */
export async function readStoredEntries(keyValueStore: KeyValueStore): Promise<LogEntry[]> {
  const rowNumbers = await listRowNumbers(keyValueStore);
  const rows = await Promise.all(rowNumbers.map((rowNumber) => readRow(keyValueStore, rowNumber)));
  return rows.flat().slice(-MAX_LOG_ENTRY_COUNT);
}

export async function clearStoredEntries(keyValueStore: KeyValueStore): Promise<void> {
  await removeRows(keyValueStore, await listRowNumbers(keyValueStore));
}
