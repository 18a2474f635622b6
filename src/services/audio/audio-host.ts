import type { BaseAudioContext } from 'react-native-audio-api';

import type { SampleSetName } from '@/lib/audio/sample-sets';

import type { AudioOutput } from './audio-output';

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
  readBundledSamples(name: SampleSetName): Promise<Uint8Array>;
};

export type ReportWarning = (operation: string, error: unknown) => void;
