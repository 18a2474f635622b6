import { ArchiveError, type ArchiveErrorCode } from '../archive-error';
import type { Task } from '../task';
import { assertWithinLimit, ParseError, type ParseErrorCode } from './parse-error';
import { hasSignature } from './signature';
import { EntryDecompressor } from '../zip/entry-decompressor';
import { getDataOffset, locateDirectory, readDirectory, TAIL_BYTES, type ZipEntry } from '../zip/zip-records';

const PARSE_CODES: Partial<Record<ArchiveErrorCode, ParseErrorCode>> = {
  encrypted: 'passwordProtected',
  unsupportedMethod: 'unsupported',
};

/** The container of a score, in memory. Its functions throw a `ParseError`. */
export type ZipArchive = { entryNames: string[]; inflateEntry(name: string): Task<Uint8Array> };

export function isZipArchive(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'PK');
}

export function* openZipArchive(bytes: Uint8Array): Task<ZipArchive> {
  const entries = yield* convertErrors(listEntries(bytes), 'truncated');
  return {
    entryNames: entries.map(({ name }) => name),
    inflateEntry: (name) => convertErrors(inflateEntry(bytes, entries, name), 'corrupt'),
  };
}

function* listEntries(bytes: Uint8Array): Task<ZipEntry[]> {
  const location = locateDirectory(bytes.subarray(-TAIL_BYTES), bytes.length);
  return yield* readDirectory(bytes.subarray(location.offset, location.offset + location.length), location);
}

/** It does not verify the checksum, which without a JIT would slow down the opening of every score. */
function* inflateEntry(bytes: Uint8Array, entries: readonly ZipEntry[], entryName: string): Task<Uint8Array> {
  const entry = entries.find(({ name }) => name === entryName);
  if (!entry) throw new ParseError('corrupt', `archive has no entry ${entryName}`);
  assertWithinLimit('inflatedScoreBytes', entry.size);
  const dataOffset = getDataOffset(entry, bytes.subarray(entry.headerOffset));
  const decompressor = new EntryDecompressor(entry);
  const output = new Uint8Array(entry.size);
  let outputLength = 0;
  for (const chunks of decompressor.decompressBlock(bytes.subarray(dataOffset, dataOffset + entry.compressedSize))) {
    yield outputLength / Math.max(1, entry.size);
    for (const chunk of chunks) {
      output.set(chunk, outputLength);
      outputLength += chunk.length;
    }
  }
  decompressor.assertComplete();
  return output;
}

/** Rethrows an `ArchiveError` of `task` as a `ParseError`. `defaultCode` is the code of any kind of damage. */
function* convertErrors<Result>(task: Task<Result>, defaultCode: ParseErrorCode): Task<Result> {
  try {
    return yield* task;
  } catch (error) {
    throw error instanceof ArchiveError ? new ParseError(PARSE_CODES[error.code] ?? defaultCode, error.message) : error;
  }
}
