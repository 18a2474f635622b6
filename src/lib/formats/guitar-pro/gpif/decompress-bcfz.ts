import type { Task } from '../../../task';
import { ByteReader } from '../../byte-reader';
import { assertWithinLimit, ParseError } from '../../parse-error';

const TOKENS_PER_STEP = 2048;

const REVERSED_BYTES = Uint8Array.from({ length: 256 }, (_, byte) => {
  let reversed = 0;
  for (let bit = 0; bit < 8; bit++) reversed = (reversed << 1) | ((byte >> bit) & 1);
  return reversed;
});

/** Reads fields of up to 16 bits, starting at each byte's high bit. Bits past the end read as 0. */
class BitReader {
  bitOffset = 0;

  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  readHighBitFirst(bitCount: number): number {
    const { bytes, bitOffset } = this;
    const index = bitOffset >> 3;
    const threeBytes = (bytes[index] << 16) | (bytes[index + 1] << 8) | bytes[index + 2];
    this.bitOffset = bitOffset + bitCount;
    return (threeBytes >> (24 - (bitOffset & 7) - bitCount)) & ((1 << bitCount) - 1);
  }

  readLowBitFirst(bitCount: number): number {
    const value = this.readHighBitFirst(bitCount);
    return ((REVERSED_BYTES[value & 0xff] << 8) | REVERSED_BYTES[value >> 8]) >> (16 - bitCount);
  }
}

/** Decompresses the bytes after the `BCFZ` signature. Valid streams can end before their declared length. */
export function* decompressBcfz(bytes: Uint8Array): Task<Uint8Array> {
  const headerReader = new ByteReader(bytes);
  const declaredLength = headerReader.readUint32();
  assertWithinLimit('inflatedScoreBytes', declaredLength);
  const stream = bytes.subarray(headerReader.offset);
  const bitCount = stream.length * 8;
  const reader = new BitReader(stream);
  const output = new Uint8Array(declaredLength);

  let length = 0;
  for (let tokenIndex = 0; length < declaredLength && reader.bitOffset < bitCount; tokenIndex++) {
    if (tokenIndex % TOKENS_PER_STEP === 0) yield length / declaredLength;
    const isBackReference = reader.readHighBitFirst(1) === 1;
    if (isBackReference) {
      const fieldWidth = reader.readHighBitFirst(4);
      const distance = reader.readLowBitFirst(fieldWidth);
      const copyLength = Math.min(distance, reader.readLowBitFirst(fieldWidth));
      if (distance > length) throw new ParseError('corrupt', `distance ${distance} exceeds output length ${length}`);
      output.copyWithin(length, length - distance, length - distance + copyLength);
      length += copyLength;
    } else {
      for (let count = reader.readLowBitFirst(2); count > 0; count--) output[length++] = reader.readHighBitFirst(8);
    }
  }
  return output.subarray(0, length);
}
