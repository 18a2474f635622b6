import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { createDeviceFileStore } from '@/services/files/device-file-store';
import type { FileStore } from '@/services/files/file-store';

import { chooseBrowserFiles, createIndexedDbMirror } from './browser-files';
import { createMemoryFileStore, type MemoryFileStore } from './memory-file-store';

/** `controls` is null in a native development build, which uses the device's own files. */
type DevFileStore = FileStore & { controls: MemoryFileStore | null };

export function createDevFileStore(): DevFileStore {
  if (Platform.OS !== 'web') return { ...createDeviceFileStore(), controls: null };
  const store = createMemoryFileStore(createIndexedDbMirror);
  return {
    ...store,
    controls: store,
    async getLibraryLocation() {
      // The library shows no row before this resolves, so cover URIs are available by then.
      await store.libraryDirectory.mirrorLoaded;
      return store.getLibraryLocation();
    },
    async pickFiles() {
      store.setPickerSelection(await chooseBrowserFiles('files'));
      return store.pickFiles();
    },
    async pickDirectory() {
      store.setPickerSelection(await chooseBrowserFiles('directory'));
      return store.pickDirectory();
    },
    async readAsset(moduleId) {
      const response = await fetch(Asset.fromModule(moduleId).uri);
      if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
