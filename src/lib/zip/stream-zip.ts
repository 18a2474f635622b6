/** Reads an archive by byte range, so that only a small part of it is in memory. */
import { buf as updateChecksum } from 'crc-32';

import { ArchiveError } from '../archive-error';
import { EntryDecompressor } from './entry-decompressor';
import {
  getDataOffset,
  LOCAL_HEADER_BYTES,
  locateDirectory,
  readDirectory,
  TAIL_BYTES,
  type ZipEntry,
} from './zip-records';
import type { ReadRange } from '../formats/byte-reader';
import { ParseError } from '../formats/parse-error';
import { runTaskInSlices } from '../task';

const READ_BYTES = 1024 * 1024;

/** Lists the entries of a ZIP or ZIP64 archive without reading their data. */
export async function listZipEntries(archiveSize: number, readRange: ReadRange): Promise<ZipEntry[]> {
  const tailLength = Math.min(archiveSize, TAIL_BYTES);
  try {
    const location = locateDirectory(await readRange(archiveSize - tailLength, tailLength), archiveSize);
    return await runTaskInSlices(readDirectory(await readRange(location.offset, location.length), location));
  } catch (error) {
    throw error instanceof ParseError ? new ArchiveError('corrupt', error.message) : error;
  }
}

/** Yields the content of `entry` in chunks. Throws as soon as it exceeds `size`, and at its end for a bad checksum. */
export async function* streamZipEntry(entry: ZipEntry, readRange: ReadRange): AsyncGenerator<Uint8Array> {
  const { name, compressedSize, headerOffset } = entry;
  const dataOffset = getDataOffset(entry, await readRange(headerOffset, LOCAL_HEADER_BYTES));
  const decompressor = new EntryDecompressor(entry);
  let checksum = 0;
  for (let offset = 0; offset < compressedSize; offset += READ_BYTES) {
    const block = await readRange(dataOffset + offset, Math.min(READ_BYTES, compressedSize - offset));
    for (const chunks of decompressor.decompressBlock(block)) {
      for (const chunk of chunks) {
        checksum = updateChecksum(chunk, checksum);
        yield chunk;
      }
    }
  }
  decompressor.assertComplete();
  if (checksum !== entry.checksum) {
    throw new ArchiveError('corrupt', `entry "${name}" has checksum ${checksum}; expected ${entry.checksum}`);
  }
}
