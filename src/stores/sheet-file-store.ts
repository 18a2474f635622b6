import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { PracticeLoop } from '@/lib/practice/weak-bars';
import type { Loop } from '@/lib/score/loop';
import {
  MAX_SAVED_LOOP_COUNT,
  type SavedLoop,
  type SheetFile,
  sheetFilesDefinition,
  type TrackMix,
} from '@/storage/definitions/sheet-files';
import { getKeyedStore } from '@/storage/persistent-store';

export const DEFAULT_TRACK_MIX: TrackMix = { volume: 100, isMuted: false };

const DEFAULT_SHEET_FILE: SheetFile = {
  barIndex: 0,
  rate: 1,
  loop: null,
  isLoopSuggested: false,
  savedLoops: [],
  automaticLanes: [],
  partIndex: 0,
  trackMixes: [],
  bestCleanTempo: null,
};

const sheetFileStore = getKeyedStore(sheetFilesDefinition);

/** Returns the sheet player's stored state for one file. */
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

function getOtherSavedLoops(storageKey: string, loop: Loop): SavedLoop[] {
  return getSheetFile(storageKey).savedLoops.filter((savedLoop) => !shallow(savedLoop.loop, loop));
}

/** Adds `savedLoop`, or renames the entry with the same loop. Returns false at `MAX_SAVED_LOOP_COUNT`. */
export function saveLoop(storageKey: string, savedLoop: SavedLoop): boolean {
  const savedLoops = [...getOtherSavedLoops(storageKey, savedLoop.loop), savedLoop];
  if (savedLoops.length > MAX_SAVED_LOOP_COUNT) return false;
  savedLoops.sort((first, second) => first.loop.startBar - second.loop.startBar);
  updateSheetFile(storageKey, { savedLoops });
  return true;
}

export function deleteSavedLoop(storageKey: string, loop: Loop): void {
  updateSheetFile(storageKey, { savedLoops: getOtherSavedLoops(storageKey, loop) });
}
