import { z } from 'zod';

import { NOTE_MAP_IDS } from '@/lib/formats/midi/note-maps';
import { LIBRARY_LIMITS } from '@/lib/library/library-item';

import { defineKeyedStore } from '../store-definition';

/** Keyed by `file:<fingerprint>` or `directory:<path>`. A directory has only a note map. */
export const midiChoicesDefinition = defineKeyedStore({
  name: 'midi-choices',
  label: 'note maps',
  version: 1,
  valueSchema: z.object({ noteMapId: z.enum(NOTE_MAP_IDS).optional(), drumTrackId: z.int().min(0).optional() }),
  maxEntryCount: LIBRARY_LIMITS.itemCount,
});
