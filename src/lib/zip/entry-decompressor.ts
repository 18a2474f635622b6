import { Inflate } from 'pako/browser/inflate';

import { ArchiveError } from '../archive-error';
import type { ZipEntry } from './zip-records';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands up to 1,032 times, and one step is not interrupted. */
const DEFLATED_BYTES_PER_STEP = 1024;
const STORED_BYTES_PER_STEP = 64 * 1024;

export function assertReadableEntry({ name, isEncrypted, method }: ZipEntry): void {
  if (isEncrypted) throw new ArchiveError('encrypted', `entry "${name}" is encrypted`);
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupportedMethod', `entry "${name}" has method ${method}; expected 0 or 8`);
  }
}

/** Decompresses the data of one entry, which can arrive in several blocks. */
export class EntryDecompressor {
  private readonly entry: ZipEntry;
  private readonly inflater: Inflate | undefined;
  private readonly inflatedChunks: Uint8Array[] = [];
  private byteCount = 0;

  constructor(entry: ZipEntry) {
    assertReadableEntry(entry);
    this.entry = entry;
    if (entry.method === STORED_METHOD) return;
    this.inflater = new Inflate({ raw: true });
    this.inflater.onData = (chunk) => void this.inflatedChunks.push(chunk);
  }

  /** Yields the output chunks of each step through `block`. Throws as soon as the output exceeds the entry's `size`. */
  *decompressBlock(block: Uint8Array): Generator<Uint8Array[]> {
    const { name, size } = this.entry;
    const stepByteCount = this.inflater ? DEFLATED_BYTES_PER_STEP : STORED_BYTES_PER_STEP;
    for (let offset = 0; offset < block.length; offset += stepByteCount) {
      const chunks = this.decompressStep(block.subarray(offset, offset + stepByteCount));
      for (const chunk of chunks) this.byteCount += chunk.length;
      if (this.byteCount > size) throw new ArchiveError('corrupt', `entry "${name}" exceeds its size ${size}`);
      yield chunks;
    }
  }

  assertComplete(): void {
    const { name, size } = this.entry;
    if (this.byteCount < size) {
      throw new ArchiveError('corrupt', `entry "${name}" ends at byteCount ${this.byteCount} of its size ${size}`);
    }
  }

  private decompressStep(input: Uint8Array): Uint8Array[] {
    const { inflater, entry } = this;
    if (!inflater) return [input];
    inflater.push(input);
    if (inflater.err) throw new ArchiveError('corrupt', `entry "${entry.name}" does not inflate: ${inflater.msg}`);
    return this.inflatedChunks.splice(0);
  }
}
