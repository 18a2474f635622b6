import { z } from 'zod';

import { createBlankGroove, grooveSchema } from '@/lib/groove/groove';

import { defineStore } from '../store-definition';

const grooveDraftSchema = z.object({
  groove: grooveSchema,
  /** The file that the next save replaces, provided that it still has `checksum`. */
  file: z.object({ path: z.string(), checksum: z.string() }).nullable(),
  hasUnsavedChanges: z.boolean(),
});

export type GrooveDraft = z.infer<typeof grooveDraftSchema>;
export type SavedFile = NonNullable<GrooveDraft['file']>;

export const grooveDraftDefinition = defineStore({
  name: 'groove-draft',
  label: 'unsaved groove',
  version: 1,
  schema: grooveDraftSchema,
  initialState: { groove: createBlankGroove(), file: null, hasUnsavedChanges: false },
});
