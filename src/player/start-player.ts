import { AppState } from 'react-native';

import { inputEvents } from '@/input/input-events';
import type { StartFeature } from '@/services/start-feature';

import { useActiveSessionStore } from './session/active-session';
import type { PracticeSession } from './session/practice-session';

function getActiveSession(): PracticeSession | null {
  return useActiveSessionStore.getState().session;
}

/** Routes hits to the active session, and pauses it when the app, the audio or the kit goes away. */
export const startPlayer: StartFeature = async ({ audioOutput }) => {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') getActiveSession()?.pausePlayback();
  });
  const subscriptions = [
    () => appStateSubscription.remove(),
    inputEvents.on('hit', (hit) => getActiveSession()?.engine.handleHit(hit)),
    inputEvents.on('pedal', (_, timestampMs) => getActiveSession()?.engine.handlePedal(timestampMs)),
    inputEvents.on('kitDisconnect', () => getActiveSession()?.handleKitDisconnect()),
    audioOutput.subscribeToInterruptions(() => getActiveSession()?.pausePlayback()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
};
