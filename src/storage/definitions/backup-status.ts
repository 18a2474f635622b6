import { z } from 'zod';

import { defineStore } from '../store-definition';

export const backupStatusDefinition = defineStore({
  name: 'backup-status',
  label: 'backup settings',
  version: 1,
  isLocal: true,
  schema: z.object({
    /** Written into each backup. Null until the first one. */
    installationId: z.string().nullable(),
    /** The backup that the next one replaces. Null keeps every existing file. */
    filePath: z.string().nullable(),
    lastBackup: z.object({ createdAt: z.iso.datetime(), practiceMs: z.int().min(0) }).nullable(),
    /** The stores that were unreadable or damaged at the last start. */
    affectedStoreNames: z.array(z.string()),
    isOfferDismissed: z.boolean(),
  }),
  initialState: {
    installationId: null,
    filePath: null,
    lastBackup: null,
    affectedStoreNames: [],
    isOfferDismissed: false,
  },
});
