import { z } from 'zod';

import { MAX_SYNC_POINT_COUNT } from '@/lib/audio/sync-points';

import { defineKeyedStore } from '../store-definition';

const syncPointSchema = z.object({ barPosition: z.number().min(0), recordingMs: z.number() });

const recordingChoiceSchema = z.object({
  /** The storage key of the attached audio file. With null, a score has only the recording that its file embeds. */
  audioKey: z.string().nullable(),
  /** Null until the user edits them; an embedded recording then has its file's. */
  syncPoints: z.array(syncPointSchema).max(MAX_SYNC_POINT_COUNT).nullable(),
  /** False selects the instruments. */
  isEnabled: z.boolean(),
  isSuggestionDismissed: z.boolean(),
});

export type RecordingChoice = z.infer<typeof recordingChoiceSchema>;

/** Keyed by the score's storage key. */
export const scoreRecordingsDefinition = defineKeyedStore({
  name: 'score-recordings',
  label: 'recordings’ sync points',
  version: 1,
  valueSchema: recordingChoiceSchema,
  maxEntryCount: 1000,
  entriesPerShard: 20,
});
