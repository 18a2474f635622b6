import { create } from 'zustand';

import { getErrorMessage } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import { writeLog } from '@/logging/logger';
import type { AudioOutput, RecordingResult, StemFile } from '@/services/audio/audio-output';

/** `cancelled` also covers a load that failed, because both can be retried. */
export type SongAudioState = { status: 'loading'; progress: number } | { status: 'cancelled' } | RecordingResult;

export const INITIAL_AUDIO_STATE: SongAudioState = { status: 'loading', progress: 0 };

/** The one song whose stems are in memory. Song Setup and the players above it share it, so it is read once. */
export const useSongAudioStore = create<{ item: LibraryItem | null; state: SongAudioState }>(() => ({
  item: null,
  state: INITIAL_AUDIO_STATE,
}));

let loadController: AbortController | undefined;
let referenceCount = 0;

/** Replaces the current song with `item` and loads `files`. Never rejects. */
export async function loadSongAudio(
  audioOutput: AudioOutput,
  item: LibraryItem,
  files: readonly StemFile[],
): Promise<void> {
  loadController?.abort();
  loadController = new AbortController();
  const { signal } = loadController;
  const publishState = (state: SongAudioState): void => {
    if (!signal.aborted) useSongAudioStore.setState({ item, state });
  };
  const onProgress = (progress: number): void => publishState({ status: 'loading', progress });

  publishState(INITIAL_AUDIO_STATE);
  try {
    const result = await audioOutput.loadRecording(files, { signal, onProgress });
    if (signal.aborted && result.status === 'loaded') result.recording.releaseBuffers();
    publishState(result);
  } catch (error) {
    if (signal.aborted) return;
    writeLog('error', 'game', `Loading the stems of "${item.path}" failed: ${getErrorMessage(error)}`);
    publishState({ status: 'cancelled' });
  }
}

export function cancelSongAudio(): void {
  if (useSongAudioStore.getState().state.status !== 'loading') return;
  loadController?.abort();
  useSongAudioStore.setState({ state: { status: 'cancelled' } });
}

/** Adds a reference to the audio and returns the function that removes it. The last removal frees the buffers. */
export function retainSongAudio(): () => void {
  referenceCount++;
  return () => {
    referenceCount--;
    if (referenceCount === 0) releaseSongAudio();
  };
}

function releaseSongAudio(): void {
  const { state } = useSongAudioStore.getState();
  loadController?.abort();
  if (state.status === 'loaded') state.recording.releaseBuffers();
  useSongAudioStore.setState({ item: null, state: INITIAL_AUDIO_STATE });
}
