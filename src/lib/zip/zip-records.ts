/** Parses the records of ZIP and ZIP64 archives. The caller supplies their bytes, from memory or from a file. */
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { ARCHIVE_LIMITS, ArchiveError } from '../archive-error';
import { ByteReader } from '../formats/byte-reader';
import { hasSignature } from '../formats/signature';
import type { Task } from '../task';

const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const ENCRYPTED_FLAG = 1;
const ENTRIES_PER_STEP = 64;

/** The records that locate the central directory are within this distance of the archive's end. */
export const TAIL_BYTES = ZIP64_END_RECORD_BYTES + ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES;
export const LOCAL_HEADER_BYTES = 30;

export type ZipEntry = {
  /** As stored, so it can point outside the archive's directory. */
  name: string;
  isEncrypted: boolean;
  method: number;
  /** CRC-32 as a signed integer. */
  checksum: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
};

type DirectoryLocation = { entryCount: number; length: number; offset: number };

/** Returns a reader that is positioned after `signature`, with which `bytes` must start. */
function openRecord(bytes: Uint8Array, signature: string): ByteReader {
  if (!hasSignature(bytes, signature)) throw new ArchiveError('corrupt', `signature ${signature} is missing`);
  return new ByteReader(bytes.subarray(signature.length));
}

function readEndRecord(tail: Uint8Array, archiveSize: number): DirectoryLocation {
  let endOffset = tail.length - END_RECORD_BYTES;
  while (endOffset > 0 && !hasSignature(tail, 'PK\x05\x06', endOffset)) endOffset--;
  const record = openRecord(tail.subarray(Math.max(0, endOffset)), 'PK\x05\x06');

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (!hasSignature(tail, 'PK\x06\x07', locatorOffset)) {
    record.skipBytes(6); // Disk numbers and this disk's entry count
    return { entryCount: record.readUint16(), length: record.readUint32(), offset: record.readUint32() };
  }
  const locator = openRecord(tail.subarray(locatorOffset), 'PK\x06\x07');
  locator.skipBytes(4); // Disk number
  const recordOffset = locator.readUint64() - (archiveSize - tail.length);
  const zip64Record = openRecord(tail.subarray(Math.max(0, recordOffset)), 'PK\x06\x06');
  zip64Record.skipBytes(28); // Record length, versions, disk numbers and this disk's entry count
  return { entryCount: zip64Record.readUint64(), length: zip64Record.readUint64(), offset: zip64Record.readUint64() };
}

function findZip64Field(extraFields: Uint8Array): ByteReader {
  const reader = new ByteReader(extraFields);
  while (reader.readUint16() !== ZIP64_FIELD_ID) reader.skipBytes(reader.readUint16());
  return new ByteReader(reader.readBytes(reader.readUint16()));
}

function readEntry(directory: ByteReader): ZipEntry {
  const header = openRecord(directory.readBytes(46), 'PK\x01\x02');
  header.skipBytes(4); // Versions
  const isEncrypted = (header.readUint16() & ENCRYPTED_FLAG) !== 0;
  const method = header.readUint16();
  header.skipBytes(4); // Modification time
  const checksum = header.readInt32();
  const [shortCompressedSize, shortSize] = [header.readUint32(), header.readUint32()];
  const [nameLength, extraLength, commentLength] = [header.readUint16(), header.readUint16(), header.readUint16()];
  header.skipBytes(8); // Disk number and attributes
  const shortValues = [shortSize, shortCompressedSize, header.readUint32()];

  const name = legacyHookDecode(directory.readBytes(nameLength), 'utf-8');
  const extraFields = directory.readBytes(extraLength);
  directory.skipBytes(commentLength);
  const zip64Field = shortValues.includes(ZIP64_MARKER) ? findZip64Field(extraFields) : null;
  const [size, compressedSize, headerOffset] = shortValues.map((value) =>
    zip64Field && value === ZIP64_MARKER ? zip64Field.readUint64() : value,
  );
  return { name, isEncrypted, method, checksum, compressedSize, size, headerOffset };
}

/** `tail` is the last `TAIL_BYTES` of the archive, or all of a shorter one. */
export function locateDirectory(tail: Uint8Array, archiveSize: number): DirectoryLocation {
  const { entryCount, length, offset } = readEndRecord(tail, archiveSize);
  if (offset + length > archiveSize) {
    throw new ArchiveError('corrupt', `directory end ${offset + length} exceeds archiveSize ${archiveSize}`);
  }
  if (entryCount > ARCHIVE_LIMITS.entryCount || length > MAX_DIRECTORY_BYTES) {
    throw new ArchiveError(
      'tooManyEntries',
      `entryCount ${entryCount} or directory length ${length} is over the limit`,
    );
  }
  return { entryCount, length, offset };
}

/** `bytes` is the central directory. */
export function* readDirectory(bytes: Uint8Array, { entryCount, offset }: DirectoryLocation): Task<ZipEntry[]> {
  const directory = new ByteReader(bytes);
  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    entries.push(readEntry(directory));
    if (entries.length % ENTRIES_PER_STEP === 0) yield entries.length / entryCount;
  }
  if (entries.some((entry) => entry.headerOffset + entry.compressedSize > offset)) {
    throw new ArchiveError('corrupt', `an entry extends past directory offset ${offset}`);
  }
  return entries;
}

/** `headerBytes` starts at the entry's `headerOffset`. */
export function getDataOffset({ name, headerOffset }: ZipEntry, headerBytes: Uint8Array): number {
  if (headerBytes.length < LOCAL_HEADER_BYTES)
    throw new ArchiveError('corrupt', `header of entry "${name}" is truncated`);
  const header = openRecord(headerBytes, 'PK\x03\x04');
  header.skipBytes(22); // The fields that the central directory repeats
  return headerOffset + LOCAL_HEADER_BYTES + header.readUint16() + header.readUint16();
}
