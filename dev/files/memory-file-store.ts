import type { FileStore, LibraryLocation, PickedEntry } from '@/services/files/file-store';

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
  /** Sets what the next picker returns. Without a selection the picker is cancelled. */
  setPickerSelection(files: FileContents): void;
  setAsset(moduleId: number, bytes: Uint8Array): void;
};

export const CHOSEN_DIRECTORY_NAME = 'Drums';

function encodeContent(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createMemoryFileStore(createMirror?: (directoryName: string) => DirectoryMirror): MemoryFileStore {
  const libraryDirectory = new MemoryDirectory('library', createMirror?.('library'));
  const assets = new Map<number, Uint8Array>();
  let libraryLocation: LibraryLocation = { status: 'builtIn' };
  let pickerSelection: FileContents = {};

  function setLibraryLocation(location: LibraryLocation): void {
    libraryLocation = location;
    if (location.status === 'notChosen' || location.status === 'inaccessible') libraryDirectory.failPath('');
    else libraryDirectory.restorePath('');
  }

  /** Returns one entry per top-level name in the selection. */
  function takePickedEntries(): PickedEntry[] {
    const files = Object.entries(pickerSelection).map(([path, content]) => ({
      name: path.split('/')[0],
      path,
      content,
    }));
    pickerSelection = {};
    return [...new Set(files.map((file) => file.name))].map((name) => ({
      name,
      async copyToLibrary(targetPath) {
        if (await libraryDirectory.getEntryInfo(targetPath)) throw new Error(`path "${targetPath}" already exists`);
        for (const { path, content } of files.filter((file) => file.name === name)) {
          await libraryDirectory.createFile(targetPath + path.slice(name.length), encodeContent(content));
        }
      },
    }));
  }

  return {
    libraryDirectory,
    privateDirectory: new MemoryDirectory('private', createMirror?.('private')),
    getLibraryLocation: async () => libraryLocation,
    async chooseLibraryDirectory() {
      setLibraryLocation({ status: 'chosen', directoryName: CHOSEN_DIRECTORY_NAME });
      return 'chosen';
    },
    pickFiles: async () => takePickedEntries(),
    pickDirectory: async () => takePickedEntries().at(0) ?? 'cancelled',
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
