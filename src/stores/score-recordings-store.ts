import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { LibraryItem } from '@/lib/library/library-item';
import { type RecordingChoice, scoreRecordingsDefinition } from '@/storage/definitions/score-recordings';
import { getKeyedStore } from '@/storage/persistent-store';

import { registerStorageKey } from './library/storage-keys-store';

const DEFAULT_CHOICE: RecordingChoice = {
  audioKey: null,
  syncPoints: null,
  isEnabled: true,
  isSuggestionDismissed: false,
};

const scoreRecordingsStore = getKeyedStore(scoreRecordingsDefinition);

export function getRecordingChoice(storageKey: string): RecordingChoice {
  return scoreRecordingsStore.getValue(storageKey) ?? DEFAULT_CHOICE;
}

/** An unfocused screen keeps its last value, so that a player does not lay its score out again for each sync point. */
export function useRecordingChoice(storageKey: string): RecordingChoice {
  const isFocused = useIsFocused();
  const [lastChoice, setLastChoice] = useState(() => getRecordingChoice(storageKey));
  const choice = useStore(scoreRecordingsStore.zustandStore, ({ getValue }) =>
    isFocused ? (getValue(storageKey) ?? DEFAULT_CHOICE) : lastChoice,
  );
  if (choice !== lastChoice) setLastChoice(choice);
  return choice;
}

export function updateRecordingChoice(storageKey: string, changes: Partial<RecordingChoice>): void {
  scoreRecordingsStore.setValue(storageKey, { ...getRecordingChoice(storageKey), ...changes });
}

/** The sync points stay only when `audioItem` is already attached. */
export function attachRecording(storageKey: string, audioItem: LibraryItem): void {
  const audioKey = registerStorageKey(audioItem);
  const previous = getRecordingChoice(storageKey);
  const syncPoints = previous.audioKey === audioKey ? previous.syncPoints : null;
  updateRecordingChoice(storageKey, { audioKey, syncPoints, isEnabled: true });
}

export function detachRecording(storageKey: string): void {
  updateRecordingChoice(storageKey, { ...DEFAULT_CHOICE, isSuggestionDismissed: true });
}
