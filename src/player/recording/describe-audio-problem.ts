import { millisecondsInMinute } from 'date-fns/constants';

import { MAX_RECORDING_DURATION_MS } from '@/services/audio/audio-output';

import type { SongAudioState } from './song-audio-store';

/** Returns why the user will not hear the whole recording, or null when nothing is wrong. */
export function describeAudioProblem(state: SongAudioState): string | null {
  switch (state.status) {
    case 'loading':
      return null;
    case 'cancelled':
      return 'The audio isn’t loaded, so this song plays with the metronome.';
    case 'tooLong':
      return `The audio is over ${MAX_RECORDING_DURATION_MS / millisecondsInMinute} minutes long, so this song plays with the metronome.`;
    case 'tooLarge':
      return 'The audio is too large to fit in memory, so this song plays with the metronome. MP3, Ogg and Opus files are smaller than WAV.';
    case 'undecodable':
      if (state.undecodableNames.length === 0) return 'This song has no audio, so it plays with the metronome.';
      return `Can’t play ${state.undecodableNames.join(', ')}, so this song plays with the metronome.`;
    case 'loaded':
      if (state.undecodableNames.length === 0) return null;
      return `Can’t play ${state.undecodableNames.join(', ')}. You’ll hear the other tracks.`;
  }
}
