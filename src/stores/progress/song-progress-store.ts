import { useCallback } from 'react';

import type { RunResult } from '@/lib/engine/run-result';
import type { LibraryItem } from '@/lib/library/library-item';
import { songProgressDefinition, type SongProgress } from '@/storage/definitions/song-progress';
import { getPersistentStore } from '@/storage/persistent-store';

import { getStorageKey, registerStorageKey, useStorageKeysStore } from '../library/storage-keys-store';

const NO_PROGRESS: readonly SongProgress[] = [];
const UNPLAYED = { bestScore: 0, bestAccuracy: 0, maxCombo: 0, playCount: 0, isStepModeCompleted: false };

const useSongProgressStore = getPersistentStore(songProgressDefinition);

/** Counts a play. Only a complete, timed run at full tempo or faster can set a best. */
export function recordSongProgress(
  item: LibraryItem,
  difficulty: string,
  result: RunResult,
): { isNewBest: boolean; previousBestScore: number } {
  const storageKey = registerStorageKey(item);
  const { progressByStorageKey } = useSongProgressStore.getState();
  const entries = progressByStorageKey[storageKey] ?? NO_PROGRESS;
  const previous = entries.find((entry) => entry.difficulty === difficulty) ?? UNPLAYED;
  const isScored = result.isComplete && !result.isStepMode && result.minRate >= 1;
  const { score, accuracy, maxCombo } = isScored ? result : { score: 0, accuracy: 0, maxCombo: 0 };
  const progress: SongProgress = {
    itemId: item.id,
    difficulty,
    bestScore: Math.max(previous.bestScore, score),
    bestAccuracy: Math.max(previous.bestAccuracy, accuracy),
    maxCombo: Math.max(previous.maxCombo, maxCombo),
    playCount: previous.playCount + 1,
    lastPlayedAt: new Date().toISOString(),
    isStepModeCompleted: previous.isStepModeCompleted || (result.isStepMode && result.isComplete),
  };
  const otherEntries = entries.filter((entry) => entry !== previous);
  useSongProgressStore.setState({
    progressByStorageKey: { ...progressByStorageKey, [storageKey]: [progress, ...otherEntries] },
  });
  return { isNewBest: score > previous.bestScore, previousBestScore: previous.bestScore };
}

/** Returns a look-up of any item's progress. Its identity changes when the progress does. */
export function useSongProgressLookup(): (item: LibraryItem) => readonly SongProgress[] {
  const keys = useStorageKeysStore();
  const progressByStorageKey = useSongProgressStore((state) => state.progressByStorageKey);
  return useCallback(
    (item) => progressByStorageKey[getStorageKey(item, keys)] ?? NO_PROGRESS,
    [keys, progressByStorageKey],
  );
}

/** Returns one entry per played difficulty, the most recently played first. */
export function useSongProgress(item: LibraryItem | null): readonly SongProgress[] {
  const getProgress = useSongProgressLookup();
  return item ? getProgress(item) : NO_PROGRESS;
}
