import { createNanoEvents } from 'nanoevents';

import type { AudioOutput, SoundPack } from './audio-output';

/**
 * Calls `createOutput` when an operation first needs the audio graph. The volumes, the sound pack and the warning
 * listeners, which the app sets at start-up, do not need it.
 */
export function createLazyAudioOutput(createOutput: () => AudioOutput): AudioOutput {
  const events = createNanoEvents<{ warning: (message: string) => void }>();
  let masterVolume = 1;
  let metronomeVolume = 1;
  let soundPack: SoundPack | null = null;
  let output: AudioOutput | null = null;

  function getOutput(): AudioOutput {
    if (output) return output;
    output = createOutput();
    output.subscribeToWarnings((message) => events.emit('warning', message));
    output.setMasterVolume(masterVolume);
    output.setMetronomeVolume(metronomeVolume);
    // A new output has no samples to reload, so this cannot reject.
    void output.setSoundPack(soundPack);
    return output;
  }

  return {
    setMasterVolume(volume) {
      masterVolume = volume;
      output?.setMasterVolume(volume);
    },
    setMetronomeVolume(volume) {
      metronomeVolume = volume;
      output?.setMetronomeVolume(volume);
    },
    async setSoundPack(newSoundPack) {
      soundPack = newSoundPack;
      await output?.setSoundPack(newSoundPack);
    },
    subscribeToWarnings: (listener) => events.on('warning', listener),
    preparePlayback: async (backingTracks) => getOutput().preparePlayback(backingTracks),
    loadRecording: async (files, options) => getOutput().loadRecording(files, options),
    getCurrentTimeMs: () => getOutput().getCurrentTimeMs(),
    playDrum: (voice, velocity) => getOutput().playDrum(voice, velocity),
    chokeCymbal: (lane) => getOutput().chokeCymbal(lane),
    stopLiveDrums: () => getOutput().stopLiveDrums(),
    scheduleDrum: (voice, velocity, timeMs) => getOutput().scheduleDrum(voice, velocity, timeMs),
    scheduleClick: (kind, timeMs) => getOutput().scheduleClick(kind, timeMs),
    scheduleBackingNote: (note) => getOutput().scheduleBackingNote(note),
    scheduleRecording: (span) => getOutput().scheduleRecording(span),
    cancelScheduledSounds: (fromTimeMs) => getOutput().cancelScheduledSounds(fromTimeMs),
    stopScheduledSounds: () => getOutput().stopScheduledSounds(),
    setBackingVolumes: (volumes) => getOutput().setBackingVolumes(volumes),
    setMixingWithOthers: (isEnabled) => getOutput().setMixingWithOthers(isEnabled),
    subscribeToInterruptions: (listener) => getOutput().subscribeToInterruptions(listener),
  };
}
