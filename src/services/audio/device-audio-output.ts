import type { AudioOutput } from './audio-output';

export function createDeviceAudioOutput(): AudioOutput {
  const ignoreCall = (): void => undefined;
  return {
    getCurrentTimeMs: () => performance.now(),
    preparePlayback: async () => undefined,
    subscribeToInterruptions: () => ignoreCall,
    scheduleDrum: ignoreCall,
    scheduleClick: ignoreCall,
    scheduleBackingNote: ignoreCall,
    scheduleRecording: ignoreCall,
    cancelScheduledSounds: ignoreCall,
    stopScheduledSounds: ignoreCall,
    playDrum: ignoreCall,
    chokeCymbal: ignoreCall,
    setMasterVolume: ignoreCall,
    setMetronomeVolume: ignoreCall,
    setBackingVolumes: ignoreCall,
  };
}
