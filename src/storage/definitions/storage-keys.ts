import { z } from 'zod';

import { LIBRARY_LIMITS } from '@/lib/library/library-item';

import { defineKeyedStore, defineMigration, type KeyedEntry } from '../store-definition';

const trackedFileSchema = z.object({
  /** The one item whose edits inherit the storage key. Null while the file is missing. */
  itemId: z.string().nullable(),
  /** The ids before a move or a deletion, newest first. They redirect stored links and pass nothing to a new file. */
  formerItemIds: z.array(z.string()),
  /** The contents that the file has had, newest first. */
  fingerprints: z.array(z.string()),
  /** With `durationMs`, it distinguishes an edit from another song that replaced the file between two scans. */
  title: z.string().optional(),
  durationMs: z.number().optional(),
});

export type TrackedFile = z.infer<typeof trackedFileSchema>;

const keysSchema = z.record(z.string(), z.string());
const version1Schema = z.object({
  keysByFingerprint: keysSchema,
  keysByItemId: keysSchema,
  keysByFormerItemId: keysSchema,
});

function groupByStorageKey(state: z.infer<typeof version1Schema>): KeyedEntry<TrackedFile>[] {
  const filesByKey = new Map<string, TrackedFile>();
  function getFile(key: string): TrackedFile {
    const file = filesByKey.get(key) ?? { itemId: null, formerItemIds: [], fingerprints: [] };
    filesByKey.set(key, file);
    return file;
  }
  for (const [fingerprint, key] of Object.entries(state.keysByFingerprint)) {
    getFile(key).fingerprints.unshift(fingerprint);
  }
  for (const [itemId, key] of Object.entries(state.keysByFormerItemId)) getFile(key).formerItemIds.unshift(itemId);
  for (const [itemId, key] of Object.entries(state.keysByItemId)) {
    const file = getFile(key);
    if (file.itemId === null) file.itemId = itemId;
    else file.formerItemIds.unshift(itemId);
  }
  return Array.from(filesByKey, ([key, value]) => ({ key, value }));
}

/** Keyed by storage key: the fingerprint that a file had when it was first opened. Only opened files have entries. */
export const storageKeysDefinition = defineKeyedStore({
  name: 'storage-keys',
  label: 'song records',
  version: 2,
  valueSchema: trackedFileSchema,
  maxEntryCount: LIBRARY_LIMITS.itemCount,
  migrations: [defineMigration({ fromVersion: 1, schema: version1Schema, migrateState: groupByStorageKey })],
});
