import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { getErrorMessage } from '@/lib/format-text';
import type { StemName } from '@/lib/formats/song/song';
import { writeLog } from '@/logging/logger';
import type { Recording, StemFile } from '@/services/audio/audio-output';
import { MAX_STEM_VOLUME, type StemVolumes } from '@/storage/definitions/song-preferences';
import type { LoadedSong } from '@/stores/library/load-item';
import { useSongPreferences } from '@/stores/song-preferences-store';

import {
  INITIAL_AUDIO_STATE,
  loadSongAudio,
  retainSongAudio,
  type SongAudioState,
  useSongAudioStore,
} from './song-audio-store';
import type { SongDocument } from './song-document';

/** The last files stay resident in a long song, and the drums' gain changes most often. */
const STEM_LOAD_ORDER: readonly StemName[] = ['song', 'vocals', 'guitar', 'bass', 'drums'];

export type SongAudio = {
  state: SongAudioState;
  /** Loading has ended, with or without a recording, and the volumes are applied. */
  isReady: boolean;
  recordingSettings: RecordingSettings;
  reloadAudio: () => void;
};

function listStemFiles({ song, source }: LoadedSong, volumes: StemVolumes): StemFile[] {
  return STEM_LOAD_ORDER.flatMap((stemName) =>
    (song.stemFileNames[stemName] ?? []).map((name) => ({
      name,
      gain: volumes[stemName] / MAX_STEM_VOLUME,
      readBytes: () => source.readFile(name),
    })),
  );
}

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
  const isMixing = useStemGains(recording, files);
  const recordingDurationMs = recording?.durationMs ?? 0;
  const { recordingOffsetMs } = useSongPreferences(storageKey);
  const recordingSettings = useMemo(
    () => ({ recordingDurationMs, recordingOffsetMs }),
    [recordingDurationMs, recordingOffsetMs],
  );
  return { state, isReady: state.status !== 'loading' && !isMixing, recordingSettings, reloadAudio };
}

/** Applies the gains of `files` while the screen is focused. Returns true until they have taken effect. */
function useStemGains(recording: Recording | null, files: readonly StemFile[]): boolean {
  const [appliedFiles, setAppliedFiles] = useState<readonly StemFile[] | null>(null);
  useFocusEffect(
    useCallback(() => {
      void recording
        ?.setGains(files.map((file) => file.gain))
        .catch((error: unknown) => writeLog('error', 'game', `setGains failed: ${getErrorMessage(error)}`))
        .then(() => setAppliedFiles(files));
    }, [recording, files]),
  );
  return recording !== null && appliedFiles !== files;
}
