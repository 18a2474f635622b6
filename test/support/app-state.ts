import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './render-app';

export const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function emitAppStates(...appStates: AppStateStatus[]) {
  for (const appState of appStates) {
    AppState.currentState = appState;
    await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
  }
  await advanceTime(0);
}

export function sendAppToBackground() {
  return emitAppStates('inactive', 'background');
}

export function bringAppToForeground() {
  return emitAppStates('active');
}
