import { act } from '@testing-library/react-native';

import { useLibraryStore } from '@/stores/library/library-store';
import { registerStorageKey } from '@/stores/library/storage-keys-store';
import { recordRun } from '@/stores/progress/record-run';

import { createSheetActivity, createSongActivity } from './activities';
import { createRunResult } from './progress-state';

/** Records a run of the library item at `path`: a chart on Expert, or the "Drums" part of a score. */
export function recordFileRun(path, result = createRunResult()) {
  const item = useLibraryStore.getState().items.find((candidate) => candidate.path === path);
  act(() => {
    const file = { itemId: item.id, storageKey: registerStorageKey(item) };
    recordRun(item.kind === 'chart' ? createSongActivity('expert', file) : createSheetActivity(file), result);
  });
}
