import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { ByteReader } from '../../byte-reader';
import { ParseError } from '../../parse-error';

const VERSION_FIELD_BYTES = 30;
const SUPPORTED_VERSION = /^FICHIER GUITAR PRO [vL]([345])\.(\d\d)/;

/** A ByteReader with the string layouts of versions 3 to 5. Construction consumes the version field. */
export class BinaryReader extends ByteReader {
  /** The format version times 100, such as 406 or 510. */
  readonly version: number;

  constructor(bytes: Uint8Array) {
    super(bytes);
    const versionText = this.readFixedString(VERSION_FIELD_BYTES);
    const match = SUPPORTED_VERSION.exec(versionText);
    if (!match) throw new ParseError('unsupported', `version "${versionText}" is not 3, 4 or 5`);
    this.version = Number(match[1] + match[2]);
  }

  /** Reads a length byte and a field of `fieldByteCount` bytes. */
  readFixedString(fieldByteCount: number): string {
    const length = this.readUint8();
    return decodeText(this.readBytes(fieldByteCount).subarray(0, length));
  }

  readSizedString(): string {
    return decodeText(this.readSizedBytes());
  }

  skipSizedStrings(count: number): void {
    for (let index = 0; index < count; index++) this.readSizedBytes();
  }

  /** Reads a 32-bit count and throws a `corrupt` ParseError unless it is 0 to `maximum`. */
  readCount(name: string, maximum: number): number {
    const count = this.readInt32();
    if (count < 0 || count > maximum) throw new ParseError('corrupt', `${name} ${count} is outside 0 to ${maximum}`);
    return count;
  }

  /** The 32-bit size includes the length byte that follows it. Some writers leave the size 0. */
  private readSizedBytes(): Uint8Array {
    const size = this.readInt32();
    const length = this.readUint8();
    return this.readBytes(size === 0 ? length : size - 1).subarray(0, length);
  }
}

function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'windows-1252');
}
