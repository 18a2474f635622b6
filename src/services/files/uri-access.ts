import { Directory, File, FileMode } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { createTimeSlicer } from '@/lib/task';

import type { DirectoryEntry, EntryInfo } from './file-store';
import { requireDocumentTree } from '../../../modules/document-tree';

/** With any other type, Android's storage provider can append that type's extension to the name. */
const BINARY_MIME_TYPE = 'application/octet-stream';

/** The operations that differ between a file: URI and a content: URI of Android's storage provider. */
export type UriAccess = {
  listNames(uri: string): Promise<string[]>;
  listEntries(uri: string): Promise<DirectoryEntry[]>;
  getEntryInfo(uri: string): Promise<EntryInfo | null>;
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  createEmptyFile(parent: Directory, name: string): File;
  appendBytes(file: File, bytes: Uint8Array): void;
  renameFile(file: File, name: string): Promise<void>;
};

/** `new File(directory, name)` leaves brackets unencoded, and iOS then encodes the URI twice. */
export function appendToUri(directoryUri: string, encodedPath: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${encodedPath}`;
}

export function findEntry(uri: string): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

function readLocalEntryInfo(uri: string): EntryInfo | null {
  const entry = findEntry(uri);
  if (entry instanceof File) return { isDirectory: false, size: entry.size, modifiedAtMs: entry.lastModified ?? 0 };
  return entry && { isDirectory: true, size: 0, modifiedAtMs: 0 };
}

export const LOCAL_ACCESS: UriAccess = {
  // `Directory.list` blocks the JavaScript thread.
  listNames: (uri) => readDirectoryAsync(uri),
  async listEntries(uri) {
    const entries: DirectoryEntry[] = [];
    const names = await readDirectoryAsync(uri);
    const yieldWhenDue = createTimeSlicer();
    for (const name of names) {
      const info = readLocalEntryInfo(appendToUri(uri, encodeURIComponent(name)));
      if (info) entries.push({ name, ...info });
      await yieldWhenDue();
    }
    return entries;
  },
  getEntryInfo: async (uri) => readLocalEntryInfo(uri),
  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  createEmptyFile(parent, name) {
    const file = new File(appendToUri(parent.uri, encodeURIComponent(name)));
    file.create();
    return file;
  },
  appendBytes(file, bytes) {
    // On iOS, `write` with `append` raises an Objective-C exception when the disk is full.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  renameFile: (file, name) => file.move(new File(file.uri.replace(/[^/]*$/, encodeURIComponent(name)))),
};

/** expo-file-system makes one or two blocking provider queries for each property of each file. */
export const PROVIDER_ACCESS: UriAccess = {
  listNames: async (uri) => (await requireDocumentTree().listChildren(uri)).map(({ name }) => name),
  listEntries: (uri) => requireDocumentTree().listChildren(uri),
  getEntryInfo: (uri) => requireDocumentTree().findDocument(uri),
  readRange: (uri, offset, length) => requireDocumentTree().readRange(uri, offset, length),
  createEmptyFile: (parent, name) => parent.createFile(name, BINARY_MIME_TYPE),
  appendBytes: (file, bytes) => file.write(bytes, { append: true }),
  renameFile: (file, name) => requireDocumentTree().renameDocument(file.uri, name),
};
