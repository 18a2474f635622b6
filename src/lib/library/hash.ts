import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// These hashes identify files and protect nothing, so the fastest algorithm and 64 bits are enough.
const DIGEST_BYTE_COUNT = 8;

export const SAMPLE_BYTE_COUNT = 4096;

export function hashText(text: string): string {
  return bytesToHex(md5(utf8ToBytes(text)).subarray(0, DIGEST_BYTE_COUNT));
}

/** Hashing a whole file without a JIT takes longer than parsing it, so a long file is sampled. */
function getSamples(bytes: Uint8Array): Uint8Array[] {
  if (bytes.length <= 3 * SAMPLE_BYTE_COUNT) return [bytes];
  const lastOffset = bytes.length - SAMPLE_BYTE_COUNT;
  return [0, Math.floor(lastOffset / 2), lastOffset].map((offset) =>
    bytes.subarray(offset, offset + SAMPLE_BYTE_COUNT),
  );
}

/** Identifies `contents` by the length, start, middle and end of each. */
export function getFingerprint(contents: readonly Uint8Array[]): string {
  const hash = md5.create();
  for (const bytes of contents) {
    hash.update(utf8ToBytes(`${bytes.length}:`));
    for (const sample of getSamples(bytes)) hash.update(sample);
  }
  return bytesToHex(hash.digest().subarray(0, DIGEST_BYTE_COUNT));
}
