import { strToU8, zipSync, type Zippable } from 'fflate';

import { flattenFields, writeCharacters, writeInt32, writeZeros } from './byte-fields';

const SECTOR_BYTES = 4096;
const FIRST_DATA_SECTOR = 2;
const MATCH_FIELD_BITS = 12;
const MIN_MATCH_LENGTH = 4;
const MAX_LITERAL_COUNT = 3;
/** A constant keeps the archive's bytes reproducible. */
const MODIFICATION_TIME = new Date(2020, 0, 1);

/** Wraps `gpif` in the archive of versions 7 and 8, after `otherEntries`. */
export function writeZip(gpif: string, otherEntries: Zippable = {}): Uint8Array {
  const entries = { VERSION: strToU8('7.0'), ...otherEntries, 'Content/score.gpif': strToU8(gpif) };
  return zipSync(entries, { mtime: MODIFICATION_TIME });
}

/** Wraps `gpif` in the uncompressed sector file system of version 6. */
export function writeBcfs(gpif: string): Uint8Array {
  const file = strToU8(gpif);
  const sectorIndices = Array.from(
    { length: Math.ceil(file.length / SECTOR_BYTES) },
    (_, index) => FIRST_DATA_SECTOR + index,
  );
  const entry = [writeInt32(2), writeCharacters('score.gpif', 136), [file.length, 0, ...sectorIndices].map(writeInt32)];
  const image = new Uint8Array(4 + (FIRST_DATA_SECTOR + sectorIndices.length) * SECTOR_BYTES);
  image.set(flattenFields([writeCharacters('BCFS'), writeZeros(SECTOR_BYTES), entry]));
  image.set(file, 4 + FIRST_DATA_SECTOR * SECTOR_BYTES);
  return image;
}

function writeHighBitFirst(value: number, bitCount: number): string {
  return value.toString(2).padStart(bitCount, '0');
}

function writeLowBitFirst(value: number, bitCount: number): string {
  return [...writeHighBitFirst(value, bitCount)].reverse().join('');
}

/** Wraps `gpif` in the compressed file system of version 6, using both literals and back-references. */
export function writeBcfz(gpif: string): Uint8Array {
  const image = writeBcfs(gpif);
  const lastOffsets = new Map<string, number>();
  let bits = '';
  let offset = 0;
  while (offset < image.length) {
    const prefix = image.subarray(offset, offset + MIN_MATCH_LENGTH).join();
    const distance = (offset - (lastOffsets.get(prefix) ?? offset)) % 2 ** MATCH_FIELD_BITS;
    lastOffsets.set(prefix, offset);
    let length = 0;
    while (length < distance && image[offset + length] === image[offset + length - distance]) length++;
    if (length >= MIN_MATCH_LENGTH) {
      bits += `1${writeHighBitFirst(MATCH_FIELD_BITS, 4)}`;
      bits += writeLowBitFirst(distance, MATCH_FIELD_BITS) + writeLowBitFirst(length, MATCH_FIELD_BITS);
      offset += length;
    } else {
      const literals = [...image.subarray(offset, offset + MAX_LITERAL_COUNT)];
      bits += `0${writeLowBitFirst(literals.length, 2)}${literals.map((byte) => writeHighBitFirst(byte, 8)).join('')}`;
      offset += literals.length;
    }
  }
  const stream = (bits.match(/.{1,8}/g) ?? []).map((byteBits) => parseInt(byteBits.padEnd(8, '0'), 2));
  return Uint8Array.from(flattenFields([writeCharacters('BCFZ'), writeInt32(image.length), stream]));
}
