import { z } from 'zod';

import { defineStore } from '../store-definition';

const keysSchema = z.record(z.string(), z.string());

/**
 * Scores and per-file preferences are stored under a storage key: the fingerprint that the file had when it was
 * first opened. A renamed file finds its key by content, and an edited file by path. Only opened files have entries.
 */
const storageKeysSchema = z.object({
  keysByFingerprint: keysSchema,
  keysByItemId: keysSchema,
  /** The ids that moved files had. They redirect stored links, and a new file at such a path inherits nothing. */
  keysByFormerItemId: keysSchema,
});

export type StorageKeys = z.infer<typeof storageKeysSchema>;

export const storageKeysDefinition = defineStore({
  name: 'storage-keys',
  label: 'song records',
  version: 1,
  schema: storageKeysSchema,
  initialState: { keysByFingerprint: {}, keysByItemId: {}, keysByFormerItemId: {} },
});
