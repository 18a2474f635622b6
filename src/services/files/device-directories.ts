import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';

import { encodePath, getBaseName, getParentPath, joinPath } from '@/lib/file-path';

import { getDocumentName } from './document-tree';
import type { ChunkProducer, LibraryDirectory, PrivateDirectory, ReadableDirectory } from './file-store';

/** With any other type, Android's storage provider can append that type's extension to the name. */
const BINARY_MIME_TYPE = 'application/octet-stream';

type GetUri = ReadableDirectory['getUri'];

/** Encodes `path` fully. `new File(root, path)` leaves brackets unencoded, and iOS then encodes the URI twice. */
export function getFileUri(root: Directory, path: string): string {
  return `${root.uri.replace(/\/$/, '')}/${encodePath(path)}`;
}

function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export function findEntry(uri: string): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

/** Returns the directory at `path`, after creating it and its ancestors when they are missing. */
export function ensureDirectory(getUri: GetUri, path: string): Directory {
  const directory = new Directory(getUri(path));
  if (directory.exists) return directory;
  if (!isContentUri(directory.uri)) {
    directory.create({ intermediates: true });
    return directory;
  }
  if (path === '') throw new Error(`Root directory ${directory.uri} is inaccessible`);
  // A content URI can only be created through its parent.
  return ensureDirectory(getUri, getParentPath(path)).createDirectory(getBaseName(path));
}

function createReadableDirectory(getUri: GetUri): ReadableDirectory {
  return {
    getUri,
    // `Directory.list` blocks the JavaScript thread, on Android with one provider query per entry.
    async listDirectory(path) {
      const uri = getUri(path);
      if (!isContentUri(uri)) return readDirectoryAsync(uri);
      return (await StorageAccessFramework.readDirectoryAsync(uri)).map(getDocumentName);
    },
    async listEntries(path) {
      const names = await this.listDirectory(path);
      const infos = await Promise.all(names.map((name) => this.getEntryInfo(joinPath(path, name))));
      return infos.flatMap((info, index) => (info ? [{ name: names[index], ...info }] : []));
    },
    async getEntryInfo(path) {
      const entry = findEntry(getUri(path));
      if (entry instanceof File) return { isDirectory: false, size: entry.size, modifiedAtMs: entry.lastModified ?? 0 };
      return entry && { isDirectory: true, size: 0, modifiedAtMs: 0 };
    },
    async readFile(path) {
      return new File(getUri(path)).bytes();
    },
    async readFileRange(path, offset, length) {
      const handle = new File(getUri(path)).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function createLibraryDirectory(getUri: GetUri): LibraryDirectory {
  let writeCount = 0;

  /** Writes the content to the cache and moves it to `path` when it is complete. */
  async function writeThroughCache(path: string, produceChunks: ChunkProducer, overwrite: boolean): Promise<void> {
    const container = new Directory(Paths.cache, 'write', String(writeCount++));
    if (container.exists) container.delete();
    container.create({ intermediates: true });
    try {
      const file = new File(getFileUri(container, getBaseName(path)));
      file.create();
      await produceChunks(async (bytes) => file.write(bytes, { append: true }));
      await file.move(ensureDirectory(getUri, getParentPath(path)), { overwrite });
    } finally {
      container.delete();
    }
  }

  return {
    ...createReadableDirectory(getUri),
    createFileFromChunks: (path, produceChunks) => writeThroughCache(path, produceChunks, false),
    replaceFile: (path, bytes) => writeThroughCache(path, (appendChunk) => appendChunk(bytes), true),
    async deleteFile(path) {
      const file = new File(getUri(path));
      if (file.exists) file.delete();
    },
    async createFile(path, bytes) {
      const uri = getUri(path);
      if (findEntry(uri)) throw new Error(`path "${path}" already exists`);
      const parent = ensureDirectory(getUri, getParentPath(path));
      const file = isContentUri(uri) ? parent.createFile(getBaseName(path), BINARY_MIME_TYPE) : new File(uri);
      try {
        file.write(bytes);
      } catch (error) {
        // A partial file would block the next attempt.
        if (file.exists) file.delete();
        throw error;
      }
    },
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
    ...createReadableDirectory(getUri),
    async createDirectory(path) {
      ensureDirectory(getUri, path);
    },
    async writeFile(path, bytes) {
      prepareFile(path).write(bytes);
    },
    async appendFile(path, bytes) {
      prepareFile(path).write(bytes, { append: true });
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
