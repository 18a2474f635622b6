import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import type { Task } from '../task';
import { assertWithinLimit, ParseError } from './parse-error';
import { hasSignature } from './signature';

/** Repetitive XML inflates to over 100 times its compressed size. */
const COMPRESSED_BYTES_PER_STEP = 1024;

export function isZipArchive(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'PK');
}

/** A ZIP archive in memory whose entries are inflated one at a time. */
export class ZipArchive {
  readonly entryNames: string[];

  private readonly bytes: Uint8Array;
  private readonly entries: UnzipFileInfo[];

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.entries = listEntries(bytes);
    this.entryNames = this.entries.map(({ name }) => name);
  }

  *inflateEntry(name: string): Task<Uint8Array> {
    const { bytes, entries } = this;
    const entryIndex = this.entryNames.indexOf(name);
    if (entryIndex === -1) throw new ParseError('corrupt', `archive has no entry ${name}`);
    const { originalSize } = entries[entryIndex];
    assertWithinLimit('inflatedScoreBytes', originalSize);

    // The streaming reader scans every byte for headers, and earlier entries can hold a whole recording.
    const precedingByteCount = entries.slice(0, entryIndex).reduce((sum, { size }) => sum + size, 0);
    const isEntry = (entry: UnzipFileInfo): boolean => entry.name === name && entry.originalSize === originalSize;
    try {
      const streamedBytes = yield* streamEntry(bytes.subarray(precedingByteCount), name, originalSize);
      return streamedBytes ?? unzipSync(bytes, { filter: isEntry })[name];
    } catch (error) {
      throw new ParseError('corrupt', `entry ${name} does not inflate: ${String(error)}`);
    }
  }
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter: (entry) => {
        entries.push(entry);
        return false;
      },
    });
  } catch (error) {
    throw new ParseError('truncated', `central directory is missing or exceeds the archive: ${String(error)}`);
  }
  return entries;
}

/**
 * Inflates an entry in steps. Returns undefined when the stream delivers less than `originalSize`, which also
 * happens in valid archives: entries can be out of directory order, and their data can contain a header signature.
 */
function* streamEntry(bytes: Uint8Array, name: string, originalSize: number): Task<Uint8Array | undefined> {
  const output = new Uint8Array(originalSize);
  let outputLength = 0;
  const unzip = new Unzip((entry) => {
    if (entry.name !== name) return;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      outputLength += chunk.length;
      if (outputLength <= originalSize) output.set(chunk, outputLength - chunk.length);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length && outputLength < originalSize; offset += COMPRESSED_BYTES_PER_STEP) {
    yield offset / bytes.length;
    try {
      unzip.push(bytes.subarray(offset, offset + COMPRESSED_BYTES_PER_STEP));
    } catch {
      break;
    }
  }
  if (outputLength > originalSize) throw new Error(`outputLength ${outputLength} exceeds originalSize ${originalSize}`);
  return outputLength === originalSize ? output : undefined;
}
