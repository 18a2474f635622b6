import { concatBytes } from '@noble/hashes/utils.js';
import { parseTar } from 'nanotar';

import { ArchiveError } from '../archive-error';
import type { ReadBytes } from './byte-reader';

const BLOCK_SIZE = 512;
const MAX_HEADER_COUNT = 1000;
/** Start and end offsets in a ustar header. */
const HEADER_FIELDS = { name: [0, 100], size: [124, 136], type: [156, 157], prefix: [345, 500] } as const;
/** The pax and GNU headers that describe the entry after them. */
const EXTENDED_HEADER_TYPES = ['x', 'K', 'L', 'N'];

export type ArchiveFile = { path: string; bytes: Uint8Array };

function readHeaderField(header: Uint8Array, fieldName: keyof typeof HEADER_FIELDS): string {
  return new TextDecoder().decode(header.subarray(...HEADER_FIELDS[fieldName])).split('\0')[0];
}

function assertInsideDirectory(path: string): void {
  const isAbsolute = /^([a-z]:)?[/\\]/i.test(path);
  if (isAbsolute || path.split(/[/\\]/).includes('..')) {
    throw new ArchiveError('unsafePath', `Entry path "${path}" escapes the output directory`);
  }
}

/** nanotar checks no size and silently strips `../` and `/` from names, so the raw header is validated first. */
async function readBody(header: Uint8Array, readBytes: ReadBytes, maxSize: number): Promise<Uint8Array> {
  assertInsideDirectory(readHeaderField(header, 'prefix'));
  assertInsideDirectory(readHeaderField(header, 'name'));
  const size = parseInt(readHeaderField(header, 'size'), 8);
  const body = size >= 0 && size <= maxSize ? await readBytes(BLOCK_SIZE * Math.ceil(size / BLOCK_SIZE)) : null;
  if (!body || body.length < size) throw new ArchiveError('corrupt', `A tar entry has invalid size ${size}`);
  return body;
}

/** `blocks` holds one entry, after its extended headers if it has any. */
function parseEntry(blocks: Uint8Array[]): ArchiveFile[] {
  const endBlock = new Uint8Array(BLOCK_SIZE);
  return parseTar(concatBytes(...blocks, endBlock)).flatMap(({ name, type, data, attrs }) => {
    // `path` is the unsanitised name from a pax or GNU extended header.
    if (attrs && 'path' in attrs) assertInsideDirectory(String(attrs.path));
    if (type === 'directory') return [];
    if (type !== 'file') throw new ArchiveError('unsafePath', `Entry "${name}" has unsupported type ${type}`);
    return { path: name.replace(/^\.\//, ''), bytes: data ?? new Uint8Array() };
  });
}

/**
 * Yields the regular files of a tar stream, holding one in memory at a time.
 * Throws an `ArchiveError` for a truncated entry, a link or device, and a path outside the output directory.
 */
export async function* readTarFiles(readBytes: ReadBytes, maxEntrySize: number): AsyncGenerator<ArchiveFile> {
  const blocks: Uint8Array[] = [];
  for (let headerCount = 1; ; headerCount++) {
    const header = await readBytes(BLOCK_SIZE);
    if (header.length < BLOCK_SIZE || header[0] === 0) return;
    if (headerCount > MAX_HEADER_COUNT)
      throw new ArchiveError('tooManyEntries', `headerCount exceeds limit ${MAX_HEADER_COUNT}`);
    blocks.push(header, await readBody(header, readBytes, maxEntrySize));
    if (!EXTENDED_HEADER_TYPES.includes(readHeaderField(header, 'type'))) yield* parseEntry(blocks.splice(0));
  }
}
