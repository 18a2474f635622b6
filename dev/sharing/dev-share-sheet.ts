import { Platform } from 'react-native';

import type { ReadableDirectory } from '@/services/files/file-store';
import { createDeviceShareSheet } from '@/services/sharing/device-share-sheet';
import type { ShareSheet } from '@/services/sharing/share-sheet';

import { createFakeShareSheet, type SharedFile } from './fake-share-sheet';

function saveBrowserFile({ name, text }: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser preview saves a shared file as a download. A native development build opens the real sheet. */
export function createDevShareSheet(directory: ReadableDirectory): ShareSheet {
  return Platform.OS === 'web' ? createFakeShareSheet(directory, saveBrowserFile) : createDeviceShareSheet();
}
