import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import type { Task } from '../task';
import { assertWithinLimit, ParseError } from './parse-error';
import { hasSignature } from './signature';

const SCORE_ENTRY_NAME = 'Content/score.gpif';
const LOCK_ENTRY_NAMES = ['openLocked', 'editLocked'];
/** Repetitive GPIF inflates to over 100 times its compressed size. */
const COMPRESSED_BYTES_PER_STEP = 1024;

export function isZipContainer(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'PK');
}

/** Returns the GPIF document of a version 7 or 8 file without inflating any other entry. */
export function* extractZipScore(bytes: Uint8Array): Task<Uint8Array> {
  const entries = listEntries(bytes);
  const lockEntry = entries.find(({ name }) => LOCK_ENTRY_NAMES.includes(name));
  if (lockEntry) throw new ParseError('passwordProtected', `archive has entry ${lockEntry.name}`);
  const scoreIndex = entries.findIndex(isScoreEntry);
  if (scoreIndex < 0) throw new ParseError('corrupt', `archive has no entry ${SCORE_ENTRY_NAME}`);
  const { originalSize } = entries[scoreIndex];
  assertWithinLimit('inflatedScoreBytes', originalSize);

  // The streaming reader scans every byte for headers, and earlier entries can hold a whole recording.
  const precedingByteCount = entries.slice(0, scoreIndex).reduce((sum, { size }) => sum + size, 0);
  try {
    const streamedScore = yield* streamScoreEntry(bytes.subarray(precedingByteCount), originalSize);
    return streamedScore ?? unzipSync(bytes, { filter: isScoreEntry })[SCORE_ENTRY_NAME];
  } catch (error) {
    throw new ParseError('corrupt', `entry ${SCORE_ENTRY_NAME} does not inflate: ${String(error)}`);
  }
}

function isScoreEntry({ name }: { name: string }): boolean {
  return name === SCORE_ENTRY_NAME;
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
 * Inflates the score in steps. Returns undefined when the stream delivers less than `originalSize`, which also
 * happens in valid archives: entries can be out of directory order, and their data can contain a header signature.
 */
function* streamScoreEntry(bytes: Uint8Array, originalSize: number): Task<Uint8Array | undefined> {
  const output = new Uint8Array(originalSize);
  let outputLength = 0;
  const unzip = new Unzip((entry) => {
    if (!isScoreEntry(entry)) return;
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
