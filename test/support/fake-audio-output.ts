import { createNanoEvents } from 'nanoevents';

import { createFakePlaybackOutput } from './fake-playback-output';

/** A silent `AudioOutput` whose clock is `performance.now()`. */
export function createFakeAudioOutput() {
  const events = createNanoEvents();
  return {
    ...createFakePlaybackOutput(() => performance.now()),
    preparePlayback: jest.fn(async () => undefined),
    playDrum: jest.fn(),
    chokeCymbal: jest.fn(),
    setMasterVolume: jest.fn(),
    setMetronomeVolume: jest.fn(),
    setBackingVolumes: jest.fn(),
    subscribeToInterruptions: (listener) => events.on('interruption', listener),
    emitInterruption: () => events.emit('interruption'),
  };
}
