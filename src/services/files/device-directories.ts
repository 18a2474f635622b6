import { Directory, File } from 'expo-file-system';

import { encodePath, getBaseName, getParentPath, joinPath } from '@/lib/file-path';

import type { ChunkProducer, LibraryDirectory, PrivateDirectory, ReadableDirectory } from './file-store';
import { appendToUri, findEntry, LOCAL_ACCESS, type UriAccess } from './uri-access';

/** Scans and file managers skip a name with this prefix, should an app kill leave such a file. */
const PARTIAL_FILE_PREFIX = '._';

type GetUri = ReadableDirectory['getUri'];

export function getFileUri(root: Directory, path: string): string {
  return appendToUri(root.uri, encodePath(path));
}

/** Returns the directory at `path`, after creating it and its ancestors when they are missing. */
export function ensureDirectory(getUri: GetUri, path: string): Directory {
  const directory = new Directory(getUri(path));
  if (directory.exists) return directory;
  if (!directory.uri.startsWith('content://')) {
    directory.create({ intermediates: true });
    return directory;
  }
  if (path === '') throw new Error(`Root directory ${directory.uri} is inaccessible`);
  // A content URI can only be created through its parent.
  return ensureDirectory(getUri, getParentPath(path)).createDirectory(getBaseName(path));
}

function createReadableDirectory(getUri: GetUri, access: UriAccess): ReadableDirectory {
  return {
    getUri,
    listDirectory: async (path) => access.listNames(getUri(path)),
    listEntries: async (path) => access.listEntries(getUri(path)),
    getEntryInfo: async (path) => access.getEntryInfo(getUri(path)),
    readFile: async (path) => new File(getUri(path)).bytes(),
    readFileRange: async (path, offset, length) => access.readRange(getUri(path), offset, length),
  };
}

export function createLibraryDirectory(getUri: GetUri, access: UriAccess): LibraryDirectory {
  async function deleteFile(path: string): Promise<void> {
    const file = new File(getUri(path));
    if (file.exists) file.delete();
  }

  /** Writes a sibling of `path` and renames it when it is complete. Neither platform renames over a file. */
  async function writeWholeFile(path: string, produceChunks: ChunkProducer): Promise<void> {
    const parentPath = getParentPath(path);
    const partialName = PARTIAL_FILE_PREFIX + getBaseName(path);
    await deleteFile(joinPath(parentPath, partialName));
    const partialFile = access.createEmptyFile(ensureDirectory(getUri, parentPath), partialName);
    try {
      await produceChunks(async (bytes) => access.appendBytes(partialFile, bytes));
    } catch (error) {
      partialFile.delete();
      throw error;
    }
    await deleteFile(path);
    await access.renameFile(partialFile, getBaseName(path));
  }

  async function createFileFromChunks(path: string, produceChunks: ChunkProducer): Promise<void> {
    if (await access.getEntryInfo(getUri(path))) throw new Error(`path "${path}" already exists`);
    await writeWholeFile(path, produceChunks);
  }

  return {
    ...createReadableDirectory(getUri, access),
    createFile: (path, bytes) => createFileFromChunks(path, (appendChunk) => appendChunk(bytes)),
    createFileFromChunks,
    replaceFile: (path, bytes) => writeWholeFile(path, (appendChunk) => appendChunk(bytes)),
    deleteFile,
  };
}

export function createPrivateDirectory(root: Directory): PrivateDirectory {
  const getUri: GetUri = (path) => getFileUri(root, path);
  ensureDirectory(getUri, '');

  function prepareFile(path: string): File {
    ensureDirectory(getUri, getParentPath(path));
    return new File(getUri(path));
  }

  return {
    ...createReadableDirectory(getUri, LOCAL_ACCESS),
    async createDirectory(path) {
      ensureDirectory(getUri, path);
    },
    async writeFile(path, bytes) {
      prepareFile(path).write(bytes);
    },
    async appendFile(path, bytes) {
      const file = prepareFile(path);
      if (!file.exists) file.create();
      LOCAL_ACCESS.appendBytes(file, bytes);
    },
    async moveEntry(sourcePath, targetPath) {
      const source = findEntry(getUri(sourcePath));
      if (!source) throw new Error(`sourcePath "${sourcePath}" does not exist`);
      const targetUri = getUri(targetPath);
      // Moving onto an existing directory would nest the source inside it, even with `overwrite`.
      findEntry(targetUri)?.delete();
      ensureDirectory(getUri, getParentPath(targetPath));
      await source.move(source instanceof File ? new File(targetUri) : new Directory(targetUri));
    },
    async deleteEntry(path) {
      findEntry(getUri(path))?.delete();
    },
  };
}
