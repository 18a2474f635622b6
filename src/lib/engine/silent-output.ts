import type { PlaybackOutput } from './playback-output';

/** Returns an output for judging without sound. */
export function createSilentOutput(getCurrentTimeMs: () => number): PlaybackOutput {
  const ignoreSound = (): void => undefined;
  return {
    getCurrentTimeMs,
    scheduleDrum: ignoreSound,
    scheduleClick: ignoreSound,
    scheduleBackingNote: ignoreSound,
    scheduleRecording: ignoreSound,
    cancelScheduledSounds: ignoreSound,
    stopScheduledSounds: ignoreSound,
  };
}
