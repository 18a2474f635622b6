import type { PlaybackOutput } from '@/lib/engine/playback-output';
import type { LaneId } from '@/lib/score/lanes';
import type { BackingTrack } from '@/lib/score/score';
import type { DrumVoice } from '@/lib/score/voices';

/** Volumes are 0 to 1. */
export type AudioOutput = PlaybackOutput & {
  /** Starts the audio clock and loads the drum voices and the instruments of `backingTracks`. Idempotent. */
  preparePlayback(backingTracks: readonly BackingTrack[]): Promise<void>;
  /** Sounds a live hit at once. `stopScheduledSounds` does not affect it. */
  playDrum(voice: DrumVoice, velocity: number): void;
  chokeCymbal(lane: LaneId): void;
  setMasterVolume(volume: number): void;
  setMetronomeVolume(volume: number): void;
  /** Indexed like `Score.backingTracks`; a track without an entry has volume 1. */
  setBackingVolumes(volumes: readonly number[]): void;
  /** Reports a call, an alarm or a lost output device. Returns the function that unsubscribes. */
  subscribeToInterruptions(listener: () => void): () => void;
};
