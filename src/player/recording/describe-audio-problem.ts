import { millisecondsInMinute } from 'date-fns/constants';

import { MAX_RECORDING_DURATION_MS } from '@/services/audio/audio-output';

import type { SongAudioState } from './song-audio-store';

/**
 * Returns why the user will not hear the whole recording, or null when nothing is wrong.
 * `hasMetronomeFallback` means that the player replaces a missing recording with the metronome.
 */
export function describeAudioProblem(state: SongAudioState, hasMetronomeFallback: boolean): string | null {
  const formatReason = (reason: string, subject = 'this song'): string =>
    hasMetronomeFallback ? `${reason}, so ${subject} plays with the metronome.` : `${reason}.`;
  switch (state.status) {
    case 'loading':
      return null;
    case 'cancelled':
      return formatReason('The audio isn’t loaded');
    case 'tooLong':
      return formatReason(`The audio is over ${MAX_RECORDING_DURATION_MS / millisecondsInMinute} minutes long`);
    case 'tooLarge':
      return `${formatReason('The audio is too large to fit in memory')} MP3, Ogg and Opus files are smaller than WAV.`;
    case 'undecodable':
      if (state.undecodableNames.length === 0) return formatReason('This song has no audio', 'it');
      return formatReason(`Can’t play ${state.undecodableNames.join(', ')}`);
    case 'loaded':
      if (state.undecodableNames.length === 0) return null;
      return `Can’t play ${state.undecodableNames.join(', ')}. You’ll hear the other tracks.`;
  }
}
