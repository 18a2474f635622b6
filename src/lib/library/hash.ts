import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { buf as updateChecksum } from 'crc-32';

// These hashes identify files and protect nothing, so weak algorithms and few bits are enough.
const DIGEST_BYTE_COUNT = 8;
const MD5_FINGERPRINT_PATTERN = /^[0-9a-f]{16}$/;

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
  const checksum = contents.flatMap(getSamples).reduce((previous, sample) => updateChecksum(sample, previous), 0);
  return [checksum >>> 0, ...contents.map((bytes) => bytes.length)].map((value) => value.toString(16)).join('-');
}

export function isMd5Fingerprint(fingerprint: string): boolean {
  return MD5_FINGERPRINT_PATTERN.test(fingerprint);
}

/** Backing tracks use this, as every file did in format version 1. It takes four times as long without a JIT. */
export function getMd5Fingerprint(contents: readonly Uint8Array[]): string {
  const hash = md5.create();
  for (const bytes of contents) {
    hash.update(utf8ToBytes(`${bytes.length}:`));
    for (const sample of getSamples(bytes)) hash.update(sample);
  }
  return bytesToHex(hash.digest().subarray(0, DIGEST_BYTE_COUNT));
}
