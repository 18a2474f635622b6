import { ParseError } from './parse-error';

/** Resolves with up to `length` bytes of a file, starting at `offset`. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

/** Reads little-endian values in sequence. A read past the end throws a `truncated` ParseError. */
export class ByteReader {
  offset = 0;

  private readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  /** Advances by `byteCount` and returns the offset of the first skipped byte. */
  skipBytes(byteCount: number): number {
    const { offset } = this;
    if (byteCount < 0) throw new ParseError('corrupt', `byteCount ${byteCount} at offset ${offset} is negative`);
    if (offset + byteCount > this.bytes.length) {
      throw new ParseError(
        'truncated',
        `byteCount ${byteCount} at offset ${offset} exceeds length ${this.bytes.length}`,
      );
    }
    this.offset += byteCount;
    return offset;
  }

  readBytes(byteCount: number): Uint8Array {
    return this.bytes.subarray(this.skipBytes(byteCount), this.offset);
  }

  readUint8(): number {
    return this.bytes[this.skipBytes(1)];
  }

  readInt8(): number {
    return this.view.getInt8(this.skipBytes(1));
  }

  readInt16(): number {
    return this.view.getInt16(this.skipBytes(2), true);
  }

  readUint16(): number {
    return this.view.getUint16(this.skipBytes(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.skipBytes(4), true);
  }

  readInt32(): number {
    return this.view.getInt32(this.skipBytes(4), true);
  }

  /** Exact up to `Number.MAX_SAFE_INTEGER`. */
  readUint64(): number {
    const offset = this.skipBytes(8);
    return this.view.getUint32(offset, true) + this.view.getUint32(offset + 4, true) * 2 ** 32;
  }
}
