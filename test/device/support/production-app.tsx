import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppRegistry, Dimensions } from 'react-native';

import { advanceTime, mockAnimationFrames, TABLET_WINDOW } from '../../support/render-app';

let RootComponent;

/** Runs index.tsx, as a device does at launch, and returns the component that it registers. */
function runEntry() {
  // Bundled samples are read from file:// URIs.
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ arrayBuffer: async () => new ArrayBuffer(8) });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

export async function launchApp() {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
  RootComponent ??= runEntry();
  jest.useFakeTimers();
  mockAnimationFrames();
  render(<RootComponent />);
  await advanceTime(100);
}

/** Launches the app on the key-value storage as it is now. A killed app runs no clean-up, so those writes are dropped. */
export async function killAndRelaunchApp() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  cleanup();
  await jest.advanceTimersByTimeAsync(1000);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
  await launchApp();
}

export async function openRoute(url) {
  act(() => router.navigate(url));
  await advanceTime(100);
  await advanceTime(100);
}
