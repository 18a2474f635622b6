export type EntryInfo = { isDirectory: boolean; size: number; modifiedAtMs: number };

export type DirectoryEntry = EntryInfo & { name: string };

/** Paths are relative to the directory, `/`-separated and not encoded. The empty string is the directory itself. */
export type ReadableDirectory = {
  /** Returns the entry names in no particular order. Rejects when `path` is missing or unreadable. */
  listDirectory(path: string): Promise<string[]>;
  /** Like `listDirectory`, with the `EntryInfo` of each name. Prefer it to calling `getEntryInfo` per entry. */
  listEntries(path: string): Promise<DirectoryEntry[]>;
  /** Returns null when `path` is missing or inaccessible. */
  getEntryInfo(path: string): Promise<EntryInfo | null>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readFileRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns a URI for native consumers: an image view, a download or the share sheet. */
  getUri(path: string): string;
};

/** Storage that file managers do not show. iOS can purge it when the device is nearly full. */
export type PrivateDirectory = ReadableDirectory & {
  createDirectory(path: string): Promise<void>;
  /** Creates or replaces the file, and creates its parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its parent directories when they are missing. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes `targetPath`, then renames a file or directory to it, so that it is never partly written. */
  moveEntry(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing `path` is not an error. */
  deleteEntry(path: string): Promise<void>;
};

/** Supplies a file's content by awaiting `appendChunk` for each chunk in order. */
export type ChunkProducer = (appendChunk: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

/** The user's files. Each write creates the parent directories, and a failed one leaves `path` as it was. */
export type LibraryDirectory = ReadableDirectory & {
  /** Rejects when `path` exists. */
  createFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `createFile`, without holding the content in memory. The file appears once `produceChunks` resolves. */
  createFileFromChunks(path: string, produceChunks: ChunkProducer): Promise<void>;
  /** Creates or replaces a file that the app itself wrote. `path` never holds partial content. */
  replaceFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file that the app itself wrote. A missing `path` is not an error. */
  deleteFile(path: string): Promise<void>;
};

/** `builtIn` is iOS's Documents directory. The other states are Android's, where the user chooses the directory. */
export type LibraryLocation =
  { status: 'builtIn' | 'notChosen' } | { status: 'chosen' | 'inaccessible'; directoryName: string };

/** `unsupported` means that the directory belongs to a provider other than local storage, such as a cloud drive. */
export type DirectoryChoice = 'chosen' | 'cancelled' | 'unsupported';

/** Where the pickers put copies of what the user selects, in `privateDirectory`. Opening a picker clears it. */
export const STAGING_PATH = 'import';

export type FileStore = {
  libraryDirectory: LibraryDirectory;
  privateDirectory: PrivateDirectory;
  getLibraryLocation(): Promise<LibraryLocation>;
  /** Opens the directory picker and makes the selection `libraryDirectory`, also after a restart. */
  chooseLibraryDirectory(): Promise<DirectoryChoice>;
  /** Resolves to the paths of the staged copies, which keep their names, or to none when the user cancels. */
  pickFiles(): Promise<string[]>;
  pickDirectory(): Promise<{ stagedPath: string } | 'cancelled' | 'alreadyInLibrary'>;
  /** Stages the files that the system asked the app to open, like `pickFiles`. */
  stageOpenedFiles(uris: readonly string[]): Promise<string[]>;
  /** Moves a staged file or directory to `path` in `libraryDirectory`. Rejects when `path` exists. */
  moveToLibrary(stagedPath: string, path: string): Promise<void>;
  /** Reads a bundled asset by the module id that importing it yields. */
  readAsset(moduleId: number): Promise<Uint8Array>;
};
