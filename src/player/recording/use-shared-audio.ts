import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import type { LibraryItem } from '@/lib/library/library-item';
import type { StemFile } from '@/services/audio/audio-output';

import {
  INITIAL_AUDIO_STATE,
  loadSongAudio,
  retainSongAudio,
  type SongAudioState,
  useSongAudioStore,
} from './song-audio-store';

export type SharedAudio = { state: SongAudioState; reloadAudio: () => void };

/**
 * Loads `files`, the audio of `item`, unless a screen below already has, and keeps them while any such screen is
 * mounted. `files` needs a stable identity. A null `item` loads nothing.
 */
export function useSharedAudio(item: LibraryItem | null, files: readonly StemFile[]): SharedAudio {
  const { audioOutput } = useServices();
  const reloadAudio = useCallback(() => {
    if (item) void loadSongAudio(audioOutput, item, files);
  }, [audioOutput, item, files]);
  const hasItem = item !== null;
  useEffect(() => (hasItem ? retainSongAudio() : undefined), [hasItem]);
  useFocusEffect(
    useCallback(() => {
      if (useSongAudioStore.getState().item !== item) reloadAudio();
    }, [item, reloadAudio]),
  );
  const state = useSongAudioStore((store) => (store.item === item ? store.state : INITIAL_AUDIO_STATE));
  return { state, reloadAudio };
}
