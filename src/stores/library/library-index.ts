import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { getCompiledSchema } from '@/lib/compiled-schema';
import { getErrorMessage } from '@/lib/format-text';
import { createLibraryItem, type LibraryItem, storedItemSchema } from '@/lib/library/library-item';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { createTimeSlicer } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import type { PrivateDirectory } from '@/services/files/file-store';

// JSON Lines, so that it can be read and written in time slices: a header, then the items in title order.
const INDEX_PATH = 'library-index.jsonl';
const TEMPORARY_PATH = `${INDEX_PATH}.partial`;
const BACKUP_PATH = `${INDEX_PATH}.unreadable`;
const INDEX_VERSION = 1;
const ITEMS_PER_WRITE = 200;
const LINE_FEED = 0x0a;

const headerSchema = z.object({ version: z.literal(INDEX_VERSION), itemCount: z.int().min(0) });

async function parseIndex(bytes: Uint8Array): Promise<LibraryItem[]> {
  const yieldWhenDue = createTimeSlicer();
  let offset = 0;
  function readRecord(): unknown {
    const lineEnd = bytes.indexOf(LINE_FEED, offset);
    if (lineEnd === -1) throw new Error(`No line feed follows offset ${offset}`);
    const line = legacyHookDecode(bytes.subarray(offset, lineEnd), 'utf-8');
    offset = lineEnd + 1;
    return JSON.parse(line);
  }
  const { itemCount } = headerSchema.parse(readRecord());
  const itemSchema = getCompiledSchema(storedItemSchema);
  const items: LibraryItem[] = [];
  while (items.length < itemCount) {
    items.push(createLibraryItem(itemSchema.parse(readRecord())));
    await yieldWhenDue();
  }
  return items;
}

function encodeRecords(records: readonly object[]): Uint8Array {
  return new TextEncoder().encode(records.map((record) => `${JSON.stringify(record)}\n`).join(''));
}

/** Returns null when there is no readable index. An invalid one is kept under a backup name. */
export async function readLibraryIndex(directory: PrivateDirectory): Promise<LibraryItem[] | null> {
  if (!(await directory.getEntryInfo(INDEX_PATH))) return null;
  const bytes = await directory.readFile(INDEX_PATH);
  try {
    return await parseIndex(bytes);
  } catch (error) {
    writeLog('error', 'library', `${INDEX_PATH} is invalid and is kept as ${BACKUP_PATH}: ${getErrorMessage(error)}`);
    await directory.moveEntry(INDEX_PATH, BACKUP_PATH);
    return null;
  }
}

/** Replaces the index only after the new one is completely written. */
export async function writeLibraryIndex(directory: PrivateDirectory, items: readonly LibraryItem[]): Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  await directory.writeFile(TEMPORARY_PATH, encodeRecords([{ version: INDEX_VERSION, itemCount: items.length }]));
  for (const chunk of splitIntoChunks(items, ITEMS_PER_WRITE)) {
    await yieldWhenDue();
    await directory.appendFile(TEMPORARY_PATH, encodeRecords(chunk.map((item) => ({ ...item, textKeys: undefined }))));
  }
  await directory.moveEntry(TEMPORARY_PATH, INDEX_PATH);
}
