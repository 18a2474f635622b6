import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { type StemVolumes } from '@/storage/definitions/song-preferences';
import { useSongPreferences } from '@/stores/song-preferences-store';

import { listStemFiles } from './list-stem-files';
import type { SongDocument } from './song-document';
import { type SharedAudio, useSharedAudio } from './use-shared-audio';

export type SongAudio = SharedAudio & {
  /** Loading has ended, with or without a recording. */
  isReady: boolean;
  recordingSettings: RecordingSettings;
};

/** Loads the song's stems. The `volumes` of the focused screen apply; they need a stable identity. */
export function useSongAudio({ item, storageKey, content }: SongDocument, volumes: StemVolumes): SongAudio {
  const files = useMemo(() => listStemFiles(content, volumes), [content, volumes]);
  const { state, reloadAudio } = useSharedAudio(item, files);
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
