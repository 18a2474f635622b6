import { parseTar } from 'nanotar';

import { ArchiveError } from './archive-error';

const BLOCK_SIZE = 512;
/** Bounds the work of `parseTar`, which cannot be time-sliced. */
const MAX_HEADER_COUNT = 1000;
/** Start and end offsets in a ustar header. */
const HEADER_FIELDS = { name: [0, 100], size: [124, 136], prefix: [345, 500] } as const;

export type ArchiveFile = { path: string; bytes: Uint8Array };

function readHeaderField(header: Uint8Array, fieldName: keyof typeof HEADER_FIELDS): string {
  return new TextDecoder().decode(header.subarray(...HEADER_FIELDS[fieldName])).split('\0')[0];
}

function assertInsideDirectory(path: string): void {
  const isAbsolute = /^([a-z]:)?[/\\]/i.test(path);
  if (isAbsolute || path.split(/[/\\]/).includes('..')) {
    throw new ArchiveError(`Entry path "${path}" escapes the output directory`);
  }
}

/** nanotar checks no size and silently strips `../` and `/` from names, so the raw headers are validated first. */
function validateHeaders(tar: Uint8Array): void {
  let offset = 0;
  for (let headerCount = 1; offset + BLOCK_SIZE <= tar.length && tar[offset] !== 0; headerCount++) {
    if (headerCount > MAX_HEADER_COUNT) throw new ArchiveError(`headerCount exceeds limit ${MAX_HEADER_COUNT}`);
    const header = tar.subarray(offset, offset + BLOCK_SIZE);
    assertInsideDirectory(readHeaderField(header, 'prefix'));
    assertInsideDirectory(readHeaderField(header, 'name'));
    const size = parseInt(readHeaderField(header, 'size'), 8);
    const isSizeValid = size >= 0 && offset + BLOCK_SIZE + size <= tar.length;
    if (!isSizeValid) throw new ArchiveError(`Entry at offset ${offset} has invalid size ${size}`);
    offset += BLOCK_SIZE * (1 + Math.ceil(size / BLOCK_SIZE));
  }
}

/**
 * Returns the regular files of `tar`, which must span its whole buffer.
 * Throws an `ArchiveError` for a truncated entry, a link or device, and a path outside the output directory.
 */
export function readTarFiles(tar: Uint8Array): ArchiveFile[] {
  validateHeaders(tar);
  return parseTar(tar).flatMap(({ name, type, data, attrs }) => {
    // `path` is the unsanitised name from a pax or GNU extended header.
    if (attrs && 'path' in attrs) assertInsideDirectory(String(attrs.path));
    if (type === 'directory') return [];
    if (type !== 'file') throw new ArchiveError(`Entry "${name}" has unsupported type ${type}`);
    return { path: name.replace(/^\.\//, ''), bytes: data ?? new Uint8Array() };
  });
}
