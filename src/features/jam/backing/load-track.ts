import { getErrorMessage } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import { writeLog } from '@/logging/logger';
import { MAX_RECORDING_DURATION_MS, type Recording } from '@/services/audio/audio-output';
import type { Services } from '@/services/services';
import { describeLoadError } from '@/stores/library/describe-load-error';
import { requireEntryInfo } from '@/stores/library/item-files';
import { readBackingTrack } from '@/stores/library/load-item';

const FAILURE_MESSAGES = {
  undecodable: 'This track can’t be played. The file may be damaged.',
  tooLarge: 'This track is too large to fit in memory. Convert it to MP3, Ogg or Opus.',
  tooLong: `This track is over the limit of ${MAX_RECORDING_DURATION_MS / 60_000} minutes.`,
};

type TrackResult = { recording: Recording; errorMessage: null } | { recording: null; errorMessage: string };

/** Reads and decodes `item`. It never rejects; `errorMessage` is in the user's words. */
export async function loadTrack(
  { audioOutput, fileStore }: Services,
  item: LibraryItem,
  signal: AbortSignal,
): Promise<TrackResult> {
  // `loadRecording` reports a missing or unreadable file as undecodable, so the read error is kept here.
  let readError: unknown;
  function readBytes(): Promise<Uint8Array> {
    return readBackingTrack(fileStore, item).catch((error: unknown) => {
      readError = error;
      throw error;
    });
  }

  try {
    const { size } = await requireEntryInfo(fileStore.libraryDirectory, item.path);
    const file = { name: item.path, gain: 1, getByteCount: async () => size, readBytes };
    const result = await audioOutput.loadRecording([file], { signal });
    if (readError) throw readError;
    if (result.status === 'loaded') return { recording: result.recording, errorMessage: null };
    writeLog('warn', 'jam', `Loading "${item.path}" ended with status ${result.status}`);
    return { recording: null, errorMessage: FAILURE_MESSAGES[result.status] };
  } catch (error) {
    if (!signal.aborted) writeLog('error', 'jam', `Loading "${item.path}" failed: ${getErrorMessage(error)}`);
    return { recording: null, errorMessage: describeLoadError(error) };
  }
}
