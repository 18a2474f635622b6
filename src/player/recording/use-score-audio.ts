import { useMemo } from 'react';

import { useServices } from '@/hooks/use-services';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { getBaseName } from '@/lib/file-path';
import { openZipArchive } from '@/lib/formats/zip-archive';
import type { LibraryItem } from '@/lib/library/library-item';
import type { Score, SyncPoint } from '@/lib/score/score';
import { runTaskInSlices } from '@/lib/task';
import type { StemFile } from '@/services/audio/audio-output';
import type { ReadableDirectory } from '@/services/files/file-store';
import type { RecordingChoice } from '@/storage/definitions/score-recordings';
import { requireEntryInfo } from '@/stores/library/item-files';
import { useLibraryItems } from '@/stores/library/library-store';
import { getStorageKey, useStorageKeysStore } from '@/stores/library/storage-keys-store';

import { describeAudioProblem } from './describe-audio-problem';
import { type SharedAudio, useSharedAudio } from './use-shared-audio';

const NO_SYNC_POINTS: readonly SyncPoint[] = [];

export type ScoreFile = { item: LibraryItem; storageKey: string; score: Score };

export type ScoreAudio = SharedAudio & {
  /** The attached audio file, or the score's own item for an embedded recording. Null when it is not in the library. */
  sourceItem: LibraryItem | null;
  /** Why the recording cannot play, in the user's words. */
  problem: string | null;
  recordingSettings: RecordingSettings;
};

/** Returns the storage key of the file that holds the score's recording, or null when it has none. */
export function getRecordingKey({ storageKey, score }: ScoreFile, { audioKey }: RecordingChoice): string | null {
  return audioKey ?? (score.embeddedRecording ? storageKey : null);
}

export function getSyncPoints(score: Score, { audioKey, syncPoints }: RecordingChoice): readonly SyncPoint[] {
  return syncPoints ?? (audioKey === null ? score.embeddedRecording?.syncPoints : undefined) ?? NO_SYNC_POINTS;
}

export function getSyncPath({ id }: LibraryItem): `/play/sync/${string}` {
  return `/play/sync/${id}`;
}

/** Returns the library's audio file with `audioKey`, under its current name. */
export function useAudioItem(audioKey: string | null): LibraryItem | null {
  const audioItems = useLibraryItems('backing');
  const keys = useStorageKeysStore();
  return useMemo(
    () => (audioKey === null ? null : (audioItems.find((item) => getStorageKey(item, keys) === audioKey) ?? null)),
    [audioItems, keys, audioKey],
  );
}

function createStemFile(directory: ReadableDirectory, { kind, path }: LibraryItem, score: Score): StemFile {
  const isEmbedded = kind === 'sheet';
  return {
    name: isEmbedded ? `the recording in ${getBaseName(path)}` : getBaseName(path),
    gain: 1,
    getByteCount: async () => (await requireEntryInfo(directory, path)).size,
    async readBytes() {
      const bytes = await directory.readFile(path);
      if (!isEmbedded) return bytes;
      const archive = await runTaskInSlices(openZipArchive(bytes));
      return runTaskInSlices(archive.inflateEntry(score.embeddedRecording?.entryName ?? ''));
    },
  };
}

/** Loads the recording of `file` that `recordingKey` identifies. A null key loads nothing. */
export function useScoreAudio({ item, storageKey, score }: ScoreFile, recordingKey: string | null): ScoreAudio {
  const { libraryDirectory } = useServices().fileStore;
  const audioItem = useAudioItem(recordingKey);
  const sourceItem = recordingKey === storageKey ? item : audioItem;
  const files = useMemo(
    () => (sourceItem ? [createStemFile(libraryDirectory, sourceItem, score)] : []),
    [libraryDirectory, sourceItem, score],
  );
  const audio = useSharedAudio(sourceItem, files);
  const { state } = audio;
  const recordingDurationMs = state.status === 'loaded' ? state.recording.durationMs : 0;
  const recordingSettings = useMemo(() => ({ recordingDurationMs, recordingOffsetMs: 0 }), [recordingDurationMs]);

  function describeProblem(): string | null {
    if (recordingKey === null) return null;
    if (!sourceItem) return 'The attached recording is no longer in your library.';
    const problem = describeAudioProblem(state, false);
    return state.status === 'undecodable' ? `${problem} It’s missing, damaged or not MP3, WAV, Ogg or Opus.` : problem;
  }

  return { ...audio, sourceItem, problem: describeProblem(), recordingSettings };
}
