/** Records what the engine schedules. Cancelled sounds leave `sounds`, so it lists what would be heard. */
export function createFakePlaybackOutput(getCurrentTimeMs) {
  const sounds = [];

  function cancelScheduledSounds(fromTimeMs) {
    const remaining = sounds.filter((sound) => sound.timeMs < fromTimeMs);
    sounds.splice(0, sounds.length, ...remaining);
    for (const sound of sounds) {
      if (sound.type === 'recording') sound.durationMs = Math.min(sound.durationMs, fromTimeMs - sound.timeMs);
    }
  }

  return {
    sounds,
    getSounds: (type) => sounds.filter((sound) => sound.type === type),
    getCurrentTimeMs,
    scheduleDrum: (voice, velocity, timeMs) => void sounds.push({ type: 'drum', voice, velocity, timeMs }),
    scheduleClick: (kind, timeMs) => void sounds.push({ type: 'click', kind, timeMs }),
    scheduleBackingNote: (note) => void sounds.push({ type: 'backing', ...note }),
    scheduleRecording: (recording) => void sounds.push({ type: 'recording', ...recording }),
    cancelScheduledSounds,
    stopScheduledSounds: () => cancelScheduledSounds(getCurrentTimeMs()),
  };
}
