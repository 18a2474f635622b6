import { useStore } from 'zustand';

import { type SheetFile, sheetFilesDefinition, type TrackMix } from '@/storage/definitions/sheet-files';
import { getKeyedStore } from '@/storage/persistent-store';

export const DEFAULT_TRACK_MIX: TrackMix = { volume: 100, isMuted: false };

const DEFAULT_SHEET_FILE: SheetFile = {
  barIndex: 0,
  rate: 1,
  loop: null,
  partIndex: 0,
  trackMixes: [],
  bestCleanTempo: null,
};

const sheetFileStore = getKeyedStore(sheetFilesDefinition);

/** Returns what the sheet player remembers about one file. */
export function getSheetFile(storageKey: string): SheetFile {
  return sheetFileStore.getValue(storageKey) ?? DEFAULT_SHEET_FILE;
}

export function useSheetFile<Selection>(storageKey: string, select: (file: SheetFile) => Selection): Selection {
  return useStore(sheetFileStore.zustandStore, ({ getValue }) => select(getValue(storageKey) ?? DEFAULT_SHEET_FILE));
}

export function updateSheetFile(storageKey: string, changes: Partial<SheetFile>): void {
  sheetFileStore.setValue(storageKey, { ...getSheetFile(storageKey), ...changes });
}
