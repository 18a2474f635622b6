import { act } from '@testing-library/react-native';

import { refreshLibrary } from '@/stores/library/refresh-library';

import { createTestServices } from './create-test-services';
import { advanceTime, renderApp } from './render-app';

/** Starts the app with `files`, bytes or text by path, in the library. The first start scans them. */
export async function renderAppWithFiles(url, files, { services = createTestServices(), ...options } = {}) {
  await services.fileStore.addFiles(files);
  await renderApp(url, { services, ...options });
  await advanceTime(0);
  return services;
}

/** Adds `files` to the library of a running app and refreshes it. */
export async function addLibraryFiles(services, files) {
  await services.fileStore.addFiles(files);
  act(() => void refreshLibrary(services.fileStore));
  await advanceTime(0);
}
