import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';
import { type AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioSession } from './audio-host';

/** Takes the output only on activation, so that opening or returning to the app leaves other audio playing. */
export function createDeviceAudioSession(context: AudioContext): AudioSession {
  const events = createNanoEvents<{ interruption: () => void }>();
  let isActive = false;
  let isMixingWithOthers = false;
  let pendingSuspension: Promise<unknown> = Promise.resolve();

  /** On Android, observing interruptions takes the audio focus, which would pause an embedded video. */
  function updateAudioFocus(): void {
    AudioManager.observeAudioInterruptions(isActive && !isMixingWithOthers);
  }

  function suspendSession(): void {
    if (!isActive) return;
    isActive = false;
    events.emit('interruption');
    // A context that fails to suspend stays silent, and the next activation handles either state.
    pendingSuspension = Promise.allSettled([context.suspend()]);
  }

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') suspendSession();
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') events.emit('interruption');
  });
  AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    suspendSession();
    updateAudioFocus();
  });

  return {
    async activateSession() {
      await pendingSuspension;
      // A connected kit still sends hits while the app is in the background.
      if (AppState.currentState === 'background') return;
      if (!isActive) {
        isActive = true;
        updateAudioFocus();
      }
      await context.resume();
    },
    isRunning: () => isActive && context.state === 'running',
    setMixingWithOthers(isEnabled) {
      if (isEnabled === isMixingWithOthers) return;
      isMixingWithOthers = isEnabled;
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: isEnabled ? ['mixWithOthers'] : [],
      });
      updateAudioFocus();
    },
    subscribeToInterruptions: (listener) => events.on('interruption', listener),
  };
}
