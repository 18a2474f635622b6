import { encodeContents, type SongFiles } from './song-sources';

const VERSION = 1;
const MASK = Uint8Array.from({ length: 16 }, (_, index) => 0xa5 ^ (index * 13));
const UINT64_BYTES = 8;

/** Writes a .sng container that holds `metadata` instead of song.ini. */
export function buildSngFile(metadata: Record<string, string>, files: SongFiles): Uint8Array {
  const header = Buffer.concat([Buffer.from('SNGPKG'), encodeInteger(VERSION, 4), MASK]);
  const metadataSection = encodeSection(
    Object.entries(metadata).map((pair) => Buffer.concat(pair.map((text) => encodeString(text, 4)))),
  );
  const contents = Object.values(files).map((file) =>
    encodeContents(file).map((byte, index) => byte ^ MASK[index % MASK.length] ^ index),
  );
  const encodeIndex = (dataOffset: number): Buffer =>
    encodeSection(
      Object.keys(files).map((fileName, index) => {
        const offset = contents.slice(0, index).reduce((sum, { length }) => sum + length, dataOffset);
        const location = [contents[index].length, offset].map((value) => encodeInteger(value, UINT64_BYTES));
        return Buffer.concat([encodeString(fileName, 1), ...location]);
      }),
    );
  const dataOffset = header.length + metadataSection.length + encodeIndex(0).length + UINT64_BYTES;
  const dataSection = prependByteLength(Buffer.concat(contents), UINT64_BYTES);
  return new Uint8Array(Buffer.concat([header, metadataSection, encodeIndex(dataOffset), dataSection]));
}

function encodeSection(records: readonly Buffer[]): Buffer {
  return prependByteLength(Buffer.concat([encodeInteger(records.length, UINT64_BYTES), ...records]), UINT64_BYTES);
}

function encodeString(text: string, lengthBytes: number): Buffer {
  return prependByteLength(Buffer.from(text), lengthBytes);
}

function prependByteLength(body: Buffer, lengthBytes: number): Buffer {
  return Buffer.concat([encodeInteger(body.length, lengthBytes), body]);
}

function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(UINT64_BYTES);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes.subarray(0, byteCount);
}
