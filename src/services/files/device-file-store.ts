import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getBaseName, getParentPath } from '@/lib/file-path';

import { createLibraryDirectory, createPrivateDirectory, ensureDirectory } from './device-directories';
import type { FileStore, PickedEntry } from './file-store';
import { createChosenRoot, createDocumentsRoot, type LibraryRoot } from './library-root';

/** The codes with which iOS and Android reject a dismissed directory picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function openDirectoryPicker(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

/**
 * Copies `sources` to the cache. The copy reveals the display name that an Android content URI hides,
 * and can be renamed and moved without touching the user's original.
 */
async function stageEntries(sources: readonly (File | Directory)[], root: LibraryRoot): Promise<PickedEntry[]> {
  const stagingDirectory = new Directory(Paths.cache, 'import');
  if (stagingDirectory.exists) stagingDirectory.delete();
  const entries: PickedEntry[] = [];
  for (const [index, source] of sources.entries()) {
    const container = new Directory(stagingDirectory, String(index));
    container.create({ intermediates: true });
    await source.copy(container);
    const [stagedEntry] = container.list();
    entries.push({
      name: stagedEntry.name,
      async copyToLibrary(path) {
        if (getBaseName(path) !== stagedEntry.name) stagedEntry.rename(getBaseName(path));
        await stagedEntry.move(ensureDirectory(root.getUri, getParentPath(path)));
      },
    });
  }
  return entries;
}

export function createDeviceFileStore(): FileStore {
  const isAndroid = Platform.OS === 'android';
  const root = isAndroid ? createChosenRoot() : createDocumentsRoot();
  // On iOS the cache is the only directory that is both hidden from the Files app and excluded from cloud backups.
  const privateRoot = new Directory(isAndroid ? Paths.document : Paths.cache, 'private');
  return {
    libraryDirectory: createLibraryDirectory(root.getUri),
    privateDirectory: createPrivateDirectory(privateRoot),
    async getLibraryLocation() {
      return root.getLocation();
    },
    async chooseLibraryDirectory() {
      const directory = await openDirectoryPicker();
      if (!directory) return 'cancelled';
      return root.setDirectory(directory) ? 'chosen' : 'unsupported';
    },
    async pickFiles() {
      // Guitar Pro and chart files have no registered MIME type to filter by.
      const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ['*/*'] });
      return stageEntries(result ?? [], root);
    },
    async pickDirectory() {
      const directory = await openDirectoryPicker();
      if (!directory) return 'cancelled';
      if (root.containsDirectory(directory)) return 'alreadyInLibrary';
      const [entry] = await stageEntries([directory], root);
      return entry;
    },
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
