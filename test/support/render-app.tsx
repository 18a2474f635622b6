import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { useToastStore } from '@/components/ui/toast-store';
import { AppProviders } from '@/features/shell/app-providers';
import { loadPersistentStores, waitForWrites } from '@/storage/persistent-store';

import { createTestServices } from './create-test-services';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import { findUnmeasuredViews, reportLayout } from './mock-view-layout';

export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };
export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const FRAME_INTERVAL_MS = 50;
/** Back is ignored for this long after the previous Back. */
export const SCREEN_TRANSITION_MS = 300;

let storedEntries = new Map();

export function mockAnimationFrames() {
  // React Native's mock runs frames with no delay and stamps them with the date.
  global.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
  global.cancelAnimationFrame = (timeout) => clearTimeout(timeout);
}

/**
 * Returns the modules of src/app by route, and `extraRoutes`. As on a device, a module loads when its route opens.
 * With its `appDir` option, expo-router takes +native-intent for a screen.
 */
function createAppRoutes(extraRoutes) {
  const context = getMockContext('src/app');
  const routes = { ...extraRoutes };
  for (const key of context.keys()) {
    const route = key.replace(/^\.\/|\.tsx?$/g, '');
    if (!(route in routes)) Object.defineProperty(routes, route, { enumerable: true, get: () => context(key) });
  }
  return routes;
}

/**
 * Starts the app at `url` with fake services and fake timers, and returns the services.
 * `routes` adds or replaces routes, to host a component inside the real providers.
 */
export async function renderApp(
  url = '/',
  { services = createTestServices(), window = TABLET_WINDOW, routes = {} } = {},
) {
  storedEntries = services.keyValueStore.entries;
  Dimensions.set({ window, screen: window });
  useToastStore.setState({ message: null });
  renderRouter(createAppRoutes(routes), {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  mockAnimationFrames();
  await advanceTime(0);
  return services;
}

/** Unmounts and runs the pending timers and frames, which Reanimated needs to leave its frame loop restartable. */
async function stopApp() {
  cleanup();
  await jest.advanceTimersByTimeAsync(SCREEN_TRANSITION_MS);
}

/** A record that fails its own schema would be set aside at the next start. */
async function expectReadableRecords() {
  const records = [...storedEntries].filter(([key]) => key.startsWith('store/'));
  const keyValueStore = createMemoryKeyValueStore(Object.fromEntries(records));
  await loadPersistentStores(keyValueStore);
  await waitForWrites();
  expect([...keyValueStore.entries].filter(([key]) => key.startsWith('set-aside/'))).toEqual([]);
}

afterEach(async () => {
  if (!('clock' in setTimeout)) return;
  await stopApp();
  await expectReadableRecords();
});

/** Stops the app and starts it again on the same storage. */
export async function restartApp(services, url = '/') {
  await advanceTime(0);
  await stopApp();
  return renderApp(url, { services });
}

/** Advances the fake clock, settles promises and reports a layout to each new view that measures itself. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  const views = findUnmeasuredViews();
  if (views.length === 0) return;
  act(() => views.forEach(reportLayout));
  await advanceTime(0);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Shows a player's controls if they have receded. */
export async function revealControls() {
  if (screen.queryByRole('button', { name: 'Show controls' })) await pressButton('Show controls');
}

/** Moves a slider by `stepCount` steps, as a screen reader does. */
export async function adjustSlider(name, stepCount) {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(stepCount); step++) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent });
  }
  await advanceTime(0);
}
