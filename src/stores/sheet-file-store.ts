import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistent-store';

/** Keeps the record far below Android's size limit; the least recently used files are dropped. */
const MAX_FILE_COUNT = 2000;

const trackMixSchema = z.object({ volume: z.int().min(0).max(100), isMuted: z.boolean() });

const sheetFileSchema = z.object({
  storageKey: z.string(),
  barIndex: z.int().min(0),
  rate: z.number().positive(),
  loop: z.object({ startBar: z.int(), endBar: z.int() }).nullable(),
  partIndex: z.int().min(0),
  /** Indexed like `Score.backingTracks`. */
  trackMixes: z.array(trackMixSchema),
  /** The speed trainer's record, in percent of the written tempo. */
  bestCleanTempo: z.number().nullable(),
});

export type TrackMix = z.infer<typeof trackMixSchema>;
type SheetFile = z.infer<typeof sheetFileSchema>;

export const DEFAULT_TRACK_MIX: TrackMix = { volume: 100, isMuted: false };

const DEFAULT_SHEET_FILE: SheetFile = {
  storageKey: '',
  barIndex: 0,
  rate: 1,
  loop: null,
  partIndex: 0,
  trackMixes: [],
  bestCleanTempo: null,
};

const useSheetFileStore = createPersistentStore({
  name: 'sheet-files',
  version: 1,
  schema: z.object({ files: z.array(sheetFileSchema) }),
  initialState: { files: [] },
});

function findSheetFile(files: readonly SheetFile[], storageKey: string): SheetFile {
  return files.find((file) => file.storageKey === storageKey) ?? DEFAULT_SHEET_FILE;
}

/** Returns what the sheet player remembers about one file. */
export function getSheetFile(storageKey: string): SheetFile {
  return findSheetFile(useSheetFileStore.getState().files, storageKey);
}

export function useSheetFile<Selection>(storageKey: string, select: (file: SheetFile) => Selection): Selection {
  return useSheetFileStore(({ files }) => select(findSheetFile(files, storageKey)));
}

export function updateSheetFile(storageKey: string, changes: Partial<SheetFile>): void {
  useSheetFileStore.setState(({ files }) => {
    const otherFiles = files.filter((file) => file.storageKey !== storageKey).slice(0, MAX_FILE_COUNT - 1);
    return { files: [{ ...findSheetFile(files, storageKey), ...changes, storageKey }, ...otherFiles] };
  });
}
