import { isWithinPath, joinPath } from '@/lib/file-path';
import { type FileStore, type LibraryLocation, STAGING_PATH } from '@/services/files/file-store';

import { type DirectoryMirror, MemoryDirectory } from './memory-directory';

/** File contents by path. Text is stored as UTF-8. */
export type FileContents = Record<string, Uint8Array | string>;

export type MemoryFileStore = FileStore & {
  /** Its `deleteEntry`, `moveEntry` and `failPath` act as the user's file manager and as failing storage. */
  libraryDirectory: MemoryDirectory;
  privateDirectory: MemoryDirectory;
  /** Creates or replaces files in `libraryDirectory`. */
  addFiles(files: FileContents): Promise<void>;
  /** Any status but `builtIn` acts as Android. `libraryDirectory` fails until a directory is chosen. */
  setLibraryLocation(location: LibraryLocation): void;
  /** Sets what the next picker or opened URI yields. Without a selection the picker is cancelled. */
  setPickerSelection(files: FileContents): void;
  setAsset(moduleId: number, bytes: Uint8Array): void;
};

export const CHOSEN_DIRECTORY_NAME = 'Drums';
const SELECTION_PATH = `${STAGING_PATH}/0`;

function encodeContent(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createMemoryFileStore(createMirror?: (directoryName: string) => DirectoryMirror): MemoryFileStore {
  const libraryDirectory = new MemoryDirectory('library', createMirror?.('library'));
  const privateDirectory = new MemoryDirectory('private', createMirror?.('private'));
  const assets = new Map<number, Uint8Array>();
  let libraryLocation: LibraryLocation = { status: 'builtIn' };
  let pickerSelection: FileContents = {};

  function setLibraryLocation(location: LibraryLocation): void {
    libraryLocation = location;
    if (location.status === 'notChosen' || location.status === 'inaccessible') libraryDirectory.failPath('');
    else libraryDirectory.restorePath('');
  }

  /** Returns one path per top-level name in the selection. */
  async function stageSelection(): Promise<string[]> {
    const files = Object.entries(pickerSelection);
    pickerSelection = {};
    await privateDirectory.deleteEntry(STAGING_PATH);
    for (const [path, content] of files) {
      await privateDirectory.writeFile(joinPath(SELECTION_PATH, path), encodeContent(content));
    }
    return [...new Set(files.map(([path]) => joinPath(SELECTION_PATH, path.split('/')[0])))];
  }

  return {
    libraryDirectory,
    privateDirectory,
    getLibraryLocation: async () => libraryLocation,
    async chooseLibraryDirectory() {
      setLibraryLocation({ status: 'chosen', directoryName: CHOSEN_DIRECTORY_NAME });
      return 'chosen';
    },
    pickFiles: stageSelection,
    stageOpenedFiles: stageSelection,
    async pickDirectory() {
      const [stagedPath] = await stageSelection();
      return stagedPath ? { stagedPath } : 'cancelled';
    },
    async moveToLibrary(stagedPath, path) {
      if (await libraryDirectory.getEntryInfo(path)) throw new Error(`path "${path}" already exists`);
      for (const filePath of privateDirectory.listFilePaths()) {
        if (!isWithinPath(filePath, stagedPath)) continue;
        await libraryDirectory.writeFile(
          path + filePath.slice(stagedPath.length),
          await privateDirectory.readFile(filePath),
        );
      }
      await privateDirectory.deleteEntry(stagedPath);
    },
    readAsset: async (moduleId) => assets.get(moduleId)?.slice() ?? new Uint8Array(),
    async addFiles(files) {
      await Promise.all(
        Object.entries(files).map(([path, content]) => libraryDirectory.writeFile(path, encodeContent(content))),
      );
    },
    setLibraryLocation,
    setPickerSelection(files) {
      pickerSelection = files;
    },
    setAsset(moduleId, bytes) {
      assets.set(moduleId, bytes);
    },
  };
}
