import type { PcmReader } from '@/lib/audio/pcm-source';
import type { RecordingSpan } from '@/lib/audio/recording-span';
import type { PlaybackOutput } from '@/lib/engine/playback-output';
import type { LaneId } from '@/lib/score/lanes';
import type { BackingTrack } from '@/lib/score/score';
import type { DrumVoice } from '@/lib/score/voices';
import type { TaskOptions } from '@/lib/task';

export const MAX_RECORDING_DURATION_MS = 20 * 60_000;

/** One .opus, .ogg, .mp3 or .wav file of a recording. */
export type StemFile = {
  name: string;
  gain: number;
  getByteCount(): Promise<number>;
  readBytes(): Promise<Uint8Array>;
};

/** The stems that `scheduleRecording` plays. Its methods have no effect once it is released or replaced. */
export type Recording = {
  /** Length of the longest stem. */
  durationMs: number;
  /** Sets the gains at once, indexed like the loaded files. */
  setGains(gains: readonly number[]): void;
  /** Scales all stems at once; initially 1. */
  setVolume(volume: number): void;
  /** Like `scheduleRecording`, but `cancelScheduledSounds` and `stopScheduledSounds` do not affect the span. */
  scheduleSpan(span: RecordingSpan): void;
  /** Ends the spans of `scheduleSpan` at `timeMs` on the audio clock, and no other sound. */
  endSpans(timeMs: number): void;
  /** Returns access to the first stem that does not disturb playback. Each reader serves one caller at a time. */
  createReader(): PcmReader;
  /** Stops the recording and frees its memory. */
  releaseBuffers(): void;
};

/** `tooLarge` is decided from the file sizes, before any file is read. */
export type RecordingLimit = 'tooLong' | 'tooLarge';

/** `undecodable` means that no file could be read and decoded, which includes an empty list of files. */
export type RecordingResult =
  | { status: 'loaded'; recording: Recording; undecodableNames: string[] }
  | { status: 'undecodable'; undecodableNames: string[] }
  | { status: RecordingLimit };

/** An installed sound pack. `fileName` is the name of an archive entry, such as `snare.flac`. */
export type SoundPack = { readSample(fileName: string): Promise<Uint8Array> };

/** Volumes and gains are 0 to 1. */
export type AudioOutput = PlaybackOutput & {
  /** Starts the audio clock and loads the drum voices and the instruments of `backingTracks`. Idempotent. */
  preparePlayback(backingTracks: readonly BackingTrack[]): Promise<void>;
  /** Sounds a live hit at once. `stopScheduledSounds` does not affect it. */
  playDrum(voice: DrumVoice, velocity: number): void;
  /** Silences the live hits of `lane`. */
  chokeCymbal(lane: LaneId): void;
  /** Fades out every live hit that is still sounding. */
  stopLiveDrums(): void;
  setMasterVolume(volume: number): void;
  setMetronomeVolume(volume: number): void;
  /** Indexed like `Score.backingTracks`; a track without an entry has volume 1. */
  setBackingVolumes(volumes: readonly number[]): void;
  /**
   * Releases the current recording, then reads `files` one at a time. They are decoded as they play.
   * Rejects with an `AbortError` when `signal` aborts or a later call replaces this one.
   */
  loadRecording(files: readonly StemFile[], options?: TaskOptions): Promise<RecordingResult>;
  /** Replaces the voices; null restores the bundled ones. A pack file that fails falls back to the bundled file. */
  setSoundPack(soundPack: SoundPack | null): Promise<void>;
  /** While enabled, other audio such as an embedded video plays alongside and causes no interruption. */
  setMixingWithOthers(isEnabled: boolean): void;
  /** Reports a call, an alarm, a lost output device or leaving the app. Returns the function that unsubscribes. */
  subscribeToInterruptions(listener: () => void): () => void;
  /** Reports the technical reason of each failure that playback survives. Returns the function that unsubscribes. */
  subscribeToWarnings(listener: (message: string) => void): () => void;
};
