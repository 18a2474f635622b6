import { buf as updateChecksum } from 'crc-32';
import { Inflate } from 'pako';

import { ArchiveError } from './archive-error';
import { openRecord, type ZipEntry } from './list-zip-entries';
import type { ReadRange } from '../formats/byte-reader';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;
const READ_BYTES = 1024 * 1024;
/** Deflate expands up to 1,032 times, and one step is not interrupted. */
const STEP_BYTES = 2048;

export function assertReadableEntry({ name, isEncrypted, method }: ZipEntry): void {
  if (isEncrypted) throw new ArchiveError('encrypted', `entry "${name}" is encrypted`);
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupportedMethod', `entry "${name}" has method ${method}; expected 0 or 8`);
  }
}

async function readDataOffset({ name, headerOffset }: ZipEntry, readRange: ReadRange): Promise<number> {
  const bytes = await readRange(headerOffset, LOCAL_HEADER_BYTES);
  if (bytes.length < LOCAL_HEADER_BYTES) throw new ArchiveError('corrupt', `header of entry "${name}" is truncated`);
  const header = openRecord(bytes, 'PK\x03\x04');
  header.skipBytes(22); // The fields that the central directory repeats
  return headerOffset + LOCAL_HEADER_BYTES + header.readUint16() + header.readUint16();
}

function createDecompressor({ name, method }: ZipEntry): (input: Uint8Array) => Uint8Array[] {
  if (method === STORED_METHOD) return (input) => [input];
  const inflate = new Inflate({ raw: true });
  const chunks: Uint8Array[] = [];
  inflate.onData = (chunk) => void chunks.push(chunk);
  return (input) => {
    inflate.push(input);
    if (inflate.err) throw new ArchiveError('corrupt', `entry "${name}" does not inflate: ${inflate.msg}`);
    return chunks.splice(0);
  };
}

/** Yields the content of `entry` in chunks. Throws as soon as it exceeds `size`, and at its end for a bad checksum. */
export async function* streamZipEntry(entry: ZipEntry, readRange: ReadRange): AsyncGenerator<Uint8Array> {
  const { name, compressedSize, size } = entry;
  const dataOffset = await readDataOffset(entry, readRange);
  const decompress = createDecompressor(entry);
  let byteCount = 0;
  let checksum = 0;
  for (let offset = 0; offset < compressedSize; offset += READ_BYTES) {
    const block = await readRange(dataOffset + offset, Math.min(READ_BYTES, compressedSize - offset));
    for (let start = 0; start < block.length; start += STEP_BYTES) {
      for (const chunk of decompress(block.subarray(start, start + STEP_BYTES))) {
        byteCount += chunk.length;
        if (byteCount > size) throw new ArchiveError('corrupt', `entry "${name}" exceeds its size ${size}`);
        checksum = updateChecksum(chunk, checksum);
        yield chunk;
      }
    }
  }
  if (byteCount !== size || checksum !== entry.checksum) {
    throw new ArchiveError('corrupt', `entry "${name}" does not match its size ${size} and checksum ${entry.checksum}`);
  }
}
