import { decompressBcfz } from './decompress-bcfz';
import type { Task } from '../../../task';
import { ByteReader } from '../../byte-reader';
import { assertWithinLimit, ParseError } from '../../parse-error';
import { hasSignature } from '../../signature';

const SIGNATURE_BYTES = 4;
const SECTOR_BYTES = 4096;
/** Entry type 2 (file) as a 32-bit integer, then the zero-terminated name. */
const SCORE_ENTRY_PREFIX = '\x02\0\0\0score.gpif\0';
const FILE_SIZE_OFFSET = 140;
const SECTOR_LIST_OFFSET = 148;

export function isGpxContainer(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'BCFZ') || hasSignature(bytes, 'BCFS');
}

/** Returns the GPIF document from the sector file system of a version 6 file. */
export function* extractGpxScore(bytes: Uint8Array): Task<Uint8Array> {
  const image = hasSignature(bytes, 'BCFZ') ? yield* decompressBcfz(bytes.subarray(SIGNATURE_BYTES)) : bytes;
  const sectors = image.subarray(SIGNATURE_BYTES);
  for (let offset = SECTOR_BYTES; offset < sectors.length; offset += SECTOR_BYTES) {
    if (hasSignature(sectors, SCORE_ENTRY_PREFIX, offset)) return readFile(sectors, offset);
  }
  const isComplete = sectors.length > SECTOR_BYTES && sectors.length % SECTOR_BYTES === 0;
  throw new ParseError(isComplete ? 'corrupt' : 'truncated', `${sectors.length} sector bytes hold no score.gpif entry`);
}

function readFile(sectors: Uint8Array, entryOffset: number): Uint8Array {
  const entryReader = new ByteReader(sectors);
  entryReader.offset = entryOffset + FILE_SIZE_OFFSET;
  const fileSize = entryReader.readInt32();
  if (fileSize < 0) throw new ParseError('corrupt', `fileSize ${fileSize} is negative`);
  assertWithinLimit('inflatedScoreBytes', fileSize);

  const file = new Uint8Array(fileSize);
  const dataReader = new ByteReader(sectors);
  entryReader.offset = entryOffset + SECTOR_LIST_OFFSET;
  for (let offset = 0; offset < fileSize; offset += SECTOR_BYTES) {
    const sectorIndex = entryReader.readInt32();
    if (sectorIndex <= 0)
      throw new ParseError('corrupt', `sector list ends at offset ${offset} of fileSize ${fileSize}`);
    dataReader.offset = sectorIndex * SECTOR_BYTES;
    file.set(dataReader.readBytes(Math.min(SECTOR_BYTES, fileSize - offset)), offset);
  }
  return file;
}
