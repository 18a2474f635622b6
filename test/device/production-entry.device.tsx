import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { clearLog, readLog } from '@/logging/logger';
import { createDeviceFileStore } from '@/services/files/device-file-store';
import { updateSettings } from '@/stores/settings-store';

import { findStretchedRows } from './support/find-stretched-rows';
import { launchApp, openRoute } from './support/production-app';
import { ROUTE_URLS, SONG_BYTES, SONG_PATH } from './support/routes';
import { mockDocumentCreation, mockTreePicker } from '../services/files/mock-document-tree';

const ANDROID_TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3AMusic';

async function addSongToLibrary() {
  const fileStore = createDeviceFileStore();
  if (Platform.OS === 'android') {
    mockDocumentCreation();
    mockTreePicker(ANDROID_TREE_URI);
    await fileStore.chooseLibraryDirectory();
  }
  await fileStore.libraryDirectory.createFile(SONG_PATH, SONG_BYTES);
}

beforeAll(async () => {
  await addSongToLibrary();
  jest.spyOn(console, 'error');
});

beforeEach(async () => {
  jest.mocked(console.error).mockClear();
  await launchApp();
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
  expect(findStretchedRows(screen.toJSON())).toEqual([]);
});
