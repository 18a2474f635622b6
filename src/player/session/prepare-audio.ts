import { presentToast } from '@/components/ui/toast-store';
import { getErrorMessage } from '@/lib/format-text';
import type { BackingTrack } from '@/lib/score/score';
import { writeLog } from '@/logging/logger';
import type { AudioOutput } from '@/services/audio/audio-output';

/** Prepares `audioOutput` for playback. On failure it tells the user and resolves to false. */
export async function prepareAudio(audioOutput: AudioOutput, backingTracks: readonly BackingTrack[]): Promise<boolean> {
  try {
    await audioOutput.preparePlayback(backingTracks);
    return true;
  } catch (error) {
    writeLog('error', 'audio', `preparePlayback failed: ${getErrorMessage(error)}`);
    presentToast('Sound isn’t available right now. End any call, then try again.');
    return false;
  }
}
