import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createLibraryDirectory, createPrivateDirectory } from './device-directories';
import type { FileStore } from './file-store';
import { createChosenRoot, createDocumentsRoot } from './library-root';
import { openDirectoryPicker, openFilePicker } from './pickers';
import { moveStagedEntry, stageEntries, stageOpenedFiles } from './staging';

export function createDeviceFileStore(): FileStore {
  const isAndroid = Platform.OS === 'android';
  const root = isAndroid ? createChosenRoot() : createDocumentsRoot();
  // On iOS the cache is the only directory that is both hidden from the Files app and excluded from cloud backups.
  const privateRoot = new Directory(isAndroid ? Paths.document : Paths.cache, 'private');
  const privateDirectory = createPrivateDirectory(privateRoot);
  return {
    libraryDirectory: createLibraryDirectory(root.getUri, root.access),
    privateDirectory,
    async getLibraryLocation() {
      return root.getLocation();
    },
    async chooseLibraryDirectory() {
      const directory = await openDirectoryPicker(root);
      if (!directory) return 'cancelled';
      return root.setDirectory(directory) ? 'chosen' : 'unsupported';
    },
    async pickFiles() {
      return stageEntries(await openFilePicker(), privateDirectory);
    },
    async pickDirectory() {
      const directory = await openDirectoryPicker(root);
      if (!directory) return 'cancelled';
      if (root.containsDirectory(directory)) return 'alreadyInLibrary';
      const [stagedPath] = await stageEntries([directory], privateDirectory);
      return { stagedPath };
    },
    stageOpenedFiles: (uris) => stageOpenedFiles(uris, privateDirectory),
    moveToLibrary: (stagedPath, path) => moveStagedEntry(privateDirectory.getUri(stagedPath), root, path),
    async readAsset(moduleId) {
      const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
      if (!localUri) throw new Error(`Asset with moduleId ${moduleId} has no localUri`);
      if (localUri.includes(':')) return new File(localUri).bytes();
      // An Android release build reports an image by its resource name; loading that name extracts it to a file.
      const resource = await Asset.fromURI(localUri).downloadAsync();
      return new File(resource.localUri ?? localUri).bytes();
    },
  };
}
