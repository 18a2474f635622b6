import { useStore } from 'zustand';

import type { PracticeLoop } from '@/lib/practice/weak-bars';
import { type SheetFile, sheetFilesDefinition, type TrackMix } from '@/storage/definitions/sheet-files';
import { getKeyedStore } from '@/storage/persistent-store';

export const DEFAULT_TRACK_MIX: TrackMix = { volume: 100, isMuted: false };

const DEFAULT_SHEET_FILE: SheetFile = {
  barIndex: 0,
  rate: 1,
  loop: null,
  isLoopSuggested: false,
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

export function saveSuggestedLoop(storageKey: string, { range, rate }: PracticeLoop): void {
  updateSheetFile(storageKey, { loop: range, barIndex: range.startBar, rate, isLoopSuggested: true });
}

/** Returns to the whole piece at its written tempo, unless the stored loop is one that the user set. */
export function discardSuggestedLoop(storageKey: string): void {
  if (!getSheetFile(storageKey).isLoopSuggested) return;
  updateSheetFile(storageKey, { loop: null, barIndex: 0, rate: 1, isLoopSuggested: false });
}
