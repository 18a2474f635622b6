import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { useServices } from '@/hooks/use-services';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { type StemVolumes } from '@/storage/definitions/song-preferences';
import { useSongPreferences } from '@/stores/song-preferences-store';

import { listStemFiles } from './list-stem-files';
import {
  INITIAL_AUDIO_STATE,
  loadSongAudio,
  retainSongAudio,
  type SongAudioState,
  useSongAudioStore,
} from './song-audio-store';
import type { SongDocument } from './song-document';

export type SongAudio = {
  state: SongAudioState;
  /** Loading has ended, with or without a recording. */
  isReady: boolean;
  recordingSettings: RecordingSettings;
  reloadAudio: () => void;
};

/**
 * Loads the song's stems unless a screen below already has, and keeps them while any such screen is mounted.
 * The `volumes` of the focused screen apply; they need a stable identity.
 */
export function useSongAudio({ item, storageKey, content }: SongDocument, volumes: StemVolumes): SongAudio {
  const { audioOutput } = useServices();
  const files = useMemo(() => listStemFiles(content, volumes), [content, volumes]);
  const reloadAudio = useCallback(() => void loadSongAudio(audioOutput, item, files), [audioOutput, item, files]);
  useEffect(() => retainSongAudio(), []);
  useFocusEffect(
    useCallback(() => {
      if (useSongAudioStore.getState().item !== item) reloadAudio();
    }, [item, reloadAudio]),
  );

  const state = useSongAudioStore((store) => (store.item === item ? store.state : INITIAL_AUDIO_STATE));
  const recording = state.status === 'loaded' ? state.recording : null;
  useFocusEffect(useCallback(() => recording?.setGains(files.map((file) => file.gain)), [recording, files]));
  const recordingDurationMs = recording?.durationMs ?? 0;
  const { recordingOffsetMs } = useSongPreferences(storageKey);
  const recordingSettings = useMemo(
    () => ({ recordingDurationMs, recordingOffsetMs }),
    [recordingDurationMs, recordingOffsetMs],
  );
  return { state, isReady: state.status !== 'loading', recordingSettings, reloadAudio };
}
