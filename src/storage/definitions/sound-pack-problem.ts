import { z } from 'zod';

import { defineStore } from '../store-definition';

const problemSchema = z.enum(['transfer', 'tooLarge', 'archive', 'storage', 'interrupted', 'purged']);

/** Why the sound pack is not installed. */
export type SoundPackProblem = z.infer<typeof problemSchema>;

export const soundPackProblemDefinition = defineStore({
  name: 'sound-pack-problem',
  label: 'sound pack status',
  version: 1,
  schema: z.object({ problem: problemSchema.nullable() }),
  initialState: { problem: null },
  isLocal: true,
});
