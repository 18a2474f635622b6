import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import type { Score } from '@/lib/score/score';
import type { TaskOptions } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';

import { describeLoadError, LIBRARY_MESSAGES } from './describe-load-error';
import { useIsLibraryLoading, useLibraryItem } from './library-store';
import { type LoadedSong, loadItemScore, loadItemSong } from './load-item';
import { useMidiChoices } from './midi-choices-store';
import { refreshLibrary } from './refresh-library';
import { getStorageKey } from './storage-keys-store';

export type ItemContentState<Content> =
  | { status: 'loading'; item: LibraryItem | null; progress: number }
  /** `message` is in the user's words. `retry` rescans first, so it also finds a moved or restored file. */
  | { status: 'failed'; item: LibraryItem | null; message: string; error?: unknown; retry: () => void }
  /** Per-file preferences that are stored under `storageKey` follow the file when it is renamed. */
  | { status: 'ready'; item: LibraryItem; storageKey: string; content: Content };

type LoadContent<Content> = (fileStore: FileStore, item: LibraryItem, options: TaskOptions) => Promise<Content>;

function useItemContent<Content>(id: string | undefined, loadContent: LoadContent<Content>): ItemContentState<Content> {
  const { fileStore } = useServices();
  const item = useLibraryItem(id);
  const isLibraryLoading = useIsLibraryLoading();
  const [state, setState] = useState<ItemContentState<Content> | null>(null);
  // A new object per attempt, so that the effect runs again even when both updates share one render.
  const [attempt, setAttempt] = useState({ isRescanning: false });

  const retry = useCallback(() => {
    setState(null);
    setAttempt({ isRescanning: true });
    void refreshLibrary(fileStore).then(() => setAttempt({ isRescanning: false }));
  }, [fileStore]);

  useEffect(() => {
    if (!item || attempt.isRescanning) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (nextState: ItemContentState<Content>): void => {
      if (!signal.aborted) setState(nextState);
    };
    // When the same item is read again with other options, the previous result stays on screen until it is replaced.
    const onProgress = (progress: number): void => {
      if (signal.aborted) return;
      setState((previous) =>
        previous?.item === item && previous.status !== 'loading' ? previous : { status: 'loading', item, progress },
      );
    };
    loadContent(fileStore, item, { signal, onProgress }).then(
      (content) => updateState({ status: 'ready', item, storageKey: getStorageKey(item), content }),
      (error: unknown) => {
        if (signal.aborted) return;
        writeLog('error', 'library', `Loading "${item.path}" failed: ${getErrorMessage(error)}`);
        setState({ status: 'failed', item, message: describeLoadError(error), error, retry });
      },
    );
    return () => controller.abort();
  }, [fileStore, item, loadContent, retry, attempt]);

  if (item && state?.item === item) return state;
  if (item || isLibraryLoading) return { status: 'loading', item, progress: 0 };
  return { status: 'failed', item, message: LIBRARY_MESSAGES.missing, retry };
}

/** Loads the score of a sheet or chart item. It waits for the library after start-up, and unmounting cancels it. */
export function useItemScore(id: string | undefined): ItemContentState<Score> {
  const { noteMapId, drumTrackId } = useMidiChoices(useLibraryItem(id));
  const loadScore = useCallback<LoadContent<Score>>(
    (fileStore, item, options) => loadItemScore(fileStore, item, options, { noteMapId, drumTrackId }),
    [noteMapId, drumTrackId],
  );
  return useItemContent(id, loadScore);
}

/** Like `useItemScore`, for a chart with its metadata and stems. */
export function useItemSong(id: string | undefined): ItemContentState<LoadedSong> {
  return useItemContent(id, loadItemSong);
}
