import { act, render, screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { router } from 'expo-router';
import { AppRegistry, Dimensions, Platform } from 'react-native';

import { clearLog, readLog } from '@/logging/logger';
import { createDeviceFileStore } from '@/services/files/device-file-store';
import { updateSettings } from '@/stores/settings-store';

import { findOvergrownRows } from './support/find-overgrown-rows';
import { ROUTE_URLS, SONG_BYTES, SONG_PATH } from './support/routes';
import { advanceTime, mockAnimationFrames, TABLET_WINDOW } from '../support/render-app';

const ANDROID_TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3AMusic';

let RootComponent;

async function addSongToLibrary() {
  const fileStore = createDeviceFileStore();
  const { getUri } = fileStore.libraryDirectory;
  if (Platform.OS === 'android') {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(ANDROID_TREE_URI));
    await fileStore.chooseLibraryDirectory();
    new Directory(getUri('')).create({ intermediates: true });
    jest.mocked(StorageAccessFramework.readDirectoryAsync).mockResolvedValue([getUri(SONG_PATH)]);
  }
  new File(getUri(SONG_PATH)).write(SONG_BYTES);
}

async function openRoute(url) {
  act(() => router.navigate(url));
  await advanceTime(100);
  await advanceTime(100);
}

beforeAll(async () => {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
  await addSongToLibrary();
  // Bundled samples are read from file:// URIs.
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ arrayBuffer: async () => new ArrayBuffer(8) });
  jest.spyOn(console, 'error');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  jest.mocked(console.error).mockClear();
  jest.useFakeTimers();
  mockAnimationFrames();
  render(<RootComponent />);
  await advanceTime(100);
});

test('the production entry starts on Home', () => {
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});

test('the library lists a song from the device’s storage', async () => {
  await openRoute('/library?kind=chart');
  expect(screen.getByRole('button', { name: 'Night Drive' })).toBeOnTheScreen();
});

test.each(ROUTE_URLS)('%s opens without a fault', async (url) => {
  act(() => updateSettings({ loggingEnabled: true }));
  await clearLog();
  await openRoute(url);
  expect((await readLog()).filter(({ level }) => level !== 'info')).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
  expect(screen.queryAllByText('Page not found')).toHaveLength(0);
  expect(findOvergrownRows(screen.toJSON())).toEqual([]);
});
