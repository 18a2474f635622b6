import { getErrorMessage } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import { assertNotAborted } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import { listStemFiles } from '@/player/recording/list-stem-files';
import { MAX_RECORDING_DURATION_MS, type Recording, type StemFile } from '@/services/audio/audio-output';
import type { FileStore } from '@/services/files/file-store';
import type { Services } from '@/services/services';
import { MAX_STEM_VOLUME } from '@/storage/definitions/song-preferences';
import { describeLoadError } from '@/stores/library/describe-load-error';
import { requireEntryInfo } from '@/stores/library/item-files';
import { loadItemSong } from '@/stores/library/load-item';

const FAILURE_MESSAGES = {
  undecodable: 'This track can’t be played. The file may be damaged.',
  tooLarge: 'This track is too large to fit in memory. Convert it to MP3, Ogg or Opus.',
  tooLong: `This track is over the limit of ${MAX_RECORDING_DURATION_MS / 60_000} minutes.`,
};

type TrackResult = { recording: Recording; errorMessage: null } | { recording: null; errorMessage: string };

const DRUMLESS_VOLUMES = {
  vocals: MAX_STEM_VOLUME,
  guitar: MAX_STEM_VOLUME,
  bass: MAX_STEM_VOLUME,
  song: MAX_STEM_VOLUME,
};

async function listTrackFiles(fileStore: FileStore, item: LibraryItem, signal: AbortSignal): Promise<StemFile[]> {
  if (item.kind === 'chart') return listStemFiles(await loadItemSong(fileStore, item, { signal }), DRUMLESS_VOLUMES);
  const { size } = await requireEntryInfo(fileStore.libraryDirectory, item.path);
  const readBytes = (): Promise<Uint8Array> => fileStore.libraryDirectory.readFile(item.path);
  return [{ name: item.path, gain: 1, getByteCount: async () => size, readBytes }];
}

/** Loads an audio file, or a song without its drum stem. It never rejects; `errorMessage` is in the user's words. */
export async function loadTrack(
  { audioOutput, fileStore }: Services,
  item: LibraryItem,
  signal: AbortSignal,
): Promise<TrackResult> {
  // `loadRecording` reports an unreadable file as undecodable, so the read error is kept here.
  let readError: unknown;
  function captureReadError(error: unknown): never {
    readError = error;
    throw error;
  }

  try {
    const files = await listTrackFiles(fileStore, item, signal);
    // A load that starts after its screen has moved on would replace the newer recording.
    assertNotAborted(signal);
    const result = await audioOutput.loadRecording(
      files.map((file) => ({ ...file, readBytes: () => file.readBytes().catch(captureReadError) })),
      { signal },
    );
    if (result.status === 'loaded') return { recording: result.recording, errorMessage: null };
    if (readError) throw readError;
    writeLog('warn', 'jam', `Loading "${item.path}" ended with status ${result.status}`);
    return { recording: null, errorMessage: FAILURE_MESSAGES[result.status] };
  } catch (error) {
    if (!signal.aborted) writeLog('error', 'jam', `Loading "${item.path}" failed: ${getErrorMessage(error)}`);
    return { recording: null, errorMessage: describeLoadError(error) };
  }
}
