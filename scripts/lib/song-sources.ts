import { readdirSync, readFileSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { openSngSource } from '@/lib/formats/song/open-sng-source';
import type { SongSource } from '@/lib/formats/song/song';
import { findChartFileName } from '@/lib/formats/song/song-files';

/** File contents by file name. Text is stored as UTF-8. */
export type SongFiles = Record<string, Uint8Array | string>;

export function isSongDirectory(fileNames: readonly string[]): boolean {
  return findChartFileName(fileNames) !== undefined;
}

export function openDirectorySource(directory: string): SongSource {
  const entries = readdirSync(directory, { withFileTypes: true });
  return {
    name: path.basename(path.resolve(directory)),
    fileNames: entries.filter((entry) => !entry.isDirectory()).map((entry) => entry.name),
    getFileSize: async (fileName) => (await stat(path.join(directory, fileName))).size,
    readFile: (fileName) => readFile(path.join(directory, fileName)),
  };
}

export function createMemorySource(name: string, files: SongFiles): SongSource {
  return {
    name,
    fileNames: Object.keys(files),
    getFileSize: async (fileName) => encodeContents(files[fileName]).length,
    readFile: async (fileName) => encodeContents(files[fileName]),
  };
}

export function openMemorySngSource(name: string, bytes: Uint8Array): Promise<SongSource> {
  return openSngSource(name, bytes.length, async (offset, length) => bytes.subarray(offset, offset + length));
}

export function encodeContents(contents: Uint8Array | string): Uint8Array {
  return typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
}

/** Reads the files of a corpus directory, without their expected values, as the plain arrays that the app parses. */
export function readCorpusFiles(directory: string): Record<string, Uint8Array> {
  const fileNames = readdirSync(directory).filter((fileName) => !fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [fileName, new Uint8Array(readFileSync(path.join(directory, fileName)))]),
  );
}
