import type { BaseAudioContext, OfflineAudioContext } from 'react-native-audio-api';

import type { SampleSetName } from '@/lib/audio/sample-sets';

import type { AudioOutput } from './audio-output';

/** Three five-minute stereo tracks at 48 kHz. Mixdown chunks and samples fit in the remainder of 400 MB. */
export const MAX_RECORDING_BYTE_COUNT = 346_000_000;

/** The operating system's side of playback. */
export type AudioSession = Pick<AudioOutput, 'setMixingWithOthers' | 'subscribeToInterruptions'> & {
  /** Takes the output and starts the audio clock. */
  activateSession(): Promise<void>;
  isRunning(): boolean;
};

/** Everything that the audio graph needs from its platform. */
export type AudioHost = {
  context: BaseAudioContext;
  session: AudioSession;
  /** Memory budget for the full-length PCM of a recording. */
  maxRecordingByteCount: number;
  /** Returns a stereo context at the sample rate of `context`. */
  createOfflineContext(frameCount: number): OfflineAudioContext;
  readBundledSamples(name: SampleSetName): Promise<Uint8Array>;
};

export type ReportWarning = (operation: string, error: unknown) => void;
