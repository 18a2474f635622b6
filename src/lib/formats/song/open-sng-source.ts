import { yieldToEventLoop } from '../../event-loop';
import { ByteReader, type ReadRange } from '../byte-reader';
import { ParseError } from '../parse-error';
import { hasSignature } from '../signature';
import { decodeText, type Metadata } from './metadata';
import type { SongSource } from './song';

const SIGNATURE = 'SNGPKG';
const SUPPORTED_VERSION = 1;
const MASK_BYTES = 16;
const HEADER_BYTES = SIGNATURE.length + 4 + MASK_BYTES;
const LENGTH_BYTES = 8;
const MAXIMUM_SECTION_BYTES = 256 * 1024;
/** The key repeats after this many bytes. */
const KEY_BYTES = 256;
const WORD_BYTES = Int32Array.BYTES_PER_ELEMENT;
/** A multiple of `KEY_BYTES` that an interpreter unmasks in about 10 ms. */
const BLOCK_BYTES = 512 * 1024;

export type SngSource = SongSource & {
  /** Returns fewer than `length` bytes at the end of the file. */
  readFileRange(fileName: string, offset: number, length: number): Promise<Uint8Array>;
};

type FileEntry = { offset: number; size: number };

/** Opens the .sng container `name` of `size` bytes. It reads the header now and each contained file on request. */
export async function openSngSource(name: string, size: number, readRange: ReadRange): Promise<SngSource> {
  if (size === 0) throw new ParseError('empty', 'size is 0');
  const readExactRange: ReadRange = async (offset, length) => {
    assertInsideContainer(offset + length, size);
    const bytes = await readRange(offset, length);
    assertInsideContainer(offset + length, offset + bytes.length);
    return bytes;
  };

  const key = parseKey(await readExactRange(0, Math.min(size, HEADER_BYTES)));
  const metadataSection = await readSection(readExactRange, HEADER_BYTES);
  const indexSection = await readSection(readExactRange, HEADER_BYTES + LENGTH_BYTES + metadataSection.length);
  const entries = parseIndex(indexSection, size);
  const getEntry = (fileName: string): FileEntry => {
    const entry = entries.get(fileName);
    if (!entry) throw new Error(`fileName "${fileName}" is not in container "${name}"`);
    return entry;
  };

  return {
    name: name.replace(/\.sng$/i, ''),
    fileNames: [...entries.keys()],
    metadata: parseMetadata(metadataSection),
    getFileSize: async (fileName) => getEntry(fileName).size,
    readFile: async (fileName) => readEntry(readExactRange, getEntry(fileName), key),
    async readFileRange(fileName, offset, length) {
      const entry = getEntry(fileName);
      // Unmasking starts where the key does.
      const start = offset - (offset % KEY_BYTES);
      const range = { offset: entry.offset + start, size: Math.max(0, Math.min(entry.size, offset + length) - start) };
      return (await readEntry(readExactRange, range, key)).subarray(offset - start);
    },
  };
}

function assertInsideContainer(endOffset: number, size: number): void {
  if (endOffset > size) throw new ParseError('truncated', `endOffset ${endOffset} exceeds container size ${size}`);
}

/** Validates the header and returns the XOR key, which combines the mask with each byte's index. */
function parseKey(header: Uint8Array): Uint8Array {
  if (!hasSignature(header, SIGNATURE)) throw new ParseError('unsupported', `signature ${SIGNATURE} is missing`);
  const reader = new ByteReader(header.subarray(SIGNATURE.length));
  const version = reader.readInt32();
  if (version !== SUPPORTED_VERSION)
    throw new ParseError('unsupported', `.sng version ${version} is not ${SUPPORTED_VERSION}`);
  const mask = reader.readBytes(MASK_BYTES);
  return Uint8Array.from({ length: KEY_BYTES }, (_, index) => mask[index % MASK_BYTES] ^ index);
}

async function readSection(readRange: ReadRange, offset: number): Promise<Uint8Array> {
  const sectionLength = new ByteReader(await readRange(offset, LENGTH_BYTES)).readUint64();
  if (sectionLength > MAXIMUM_SECTION_BYTES) {
    throw new ParseError('corrupt', `sectionLength ${sectionLength} exceeds ${MAXIMUM_SECTION_BYTES}`);
  }
  return readRange(offset + LENGTH_BYTES, sectionLength);
}

function parseMetadata(section: Uint8Array): Metadata {
  const reader = new ByteReader(section);
  const metadata = new Map<string, string>();
  for (let remainingCount = reader.readUint64(); remainingCount > 0; remainingCount--) {
    const key = decodeText(reader.readBytes(reader.readInt32()));
    const value = decodeText(reader.readBytes(reader.readInt32())).trim();
    if (value) metadata.set(key.trim().toLowerCase(), value);
  }
  return metadata;
}

function parseIndex(section: Uint8Array, containerSize: number): Map<string, FileEntry> {
  const reader = new ByteReader(section);
  const entries = new Map<string, FileEntry>();
  for (let remainingCount = reader.readUint64(); remainingCount > 0; remainingCount--) {
    const fileName = decodeText(reader.readBytes(reader.readUint8()));
    const size = reader.readUint64();
    const offset = reader.readUint64();
    assertInsideContainer(offset + size, containerSize);
    entries.set(fileName, { offset, size });
  }
  return entries;
}

async function readEntry(readRange: ReadRange, { offset, size }: FileEntry, key: Uint8Array): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += BLOCK_BYTES) {
    if (start > 0) await yieldToEventLoop();
    const block = bytes.subarray(start, start + BLOCK_BYTES);
    block.set(await readRange(offset + start, block.length));
    unmaskBlock(block, key);
  }
  return bytes;
}

/** XORs four bytes at a time. `block` must start at a multiple of `KEY_BYTES` in its buffer. */
function unmaskBlock(block: Uint8Array, key: Uint8Array): void {
  const wordCount = Math.floor(block.length / WORD_BYTES);
  const words = new Int32Array(block.buffer, block.byteOffset, wordCount);
  const keyWords = new Int32Array(key.buffer);
  const keyIndexMask = keyWords.length - 1;
  for (let index = 0; index < wordCount; index++) words[index] ^= keyWords[index & keyIndexMask];
  for (let index = wordCount * WORD_BYTES; index < block.length; index++) block[index] ^= key[index % KEY_BYTES];
}
