import { ArchiveError } from '../archive-error';
import { createByteReader } from './byte-reader';
import { inflateGzip } from './inflate-gzip';
import { type ArchiveFile, readTarFiles } from './read-tar-files';
import { getSampleFileName, SAMPLE_SET_NAMES } from '../audio/sample-sets';
import { hasSignature } from '../formats/signature';
import { createTimeSlicer, type TaskOptions } from '../task';

export const MAX_SOUND_PACK_BYTE_COUNT = 200 * 1024 * 1024;

const GZIP_SIGNATURE = '\x1f\x8b';
const READ_SIZE = 256 * 1024;
/** Deflate expands at most 1,032 times, so one chunk produces at most about 1 MB. */
const CHUNK_SIZE = 1024;
const SAMPLE_FILE_NAMES = SAMPLE_SET_NAMES.map(getSampleFileName);

export type ArchiveSource = { size: number; readRange(offset: number, length: number): Promise<Uint8Array> };

async function* readChunks({ size, readRange }: ArchiveSource, options?: TaskOptions): AsyncGenerator<Uint8Array> {
  const yieldWhenDue = createTimeSlicer(options);
  for (let offset = 0; offset < size; offset += READ_SIZE) {
    const bytes = await readRange(offset, READ_SIZE);
    for (let start = 0; start < bytes.length; start += CHUNK_SIZE) {
      yield bytes.subarray(start, start + CHUNK_SIZE);
      await yieldWhenDue((offset + start) / size);
    }
  }
}

/**
 * Yields the files of a .tar.gz sound pack. Throws an `ArchiveError` when `archive` is not a valid, safe pack,
 * which may show only after the last file.
 */
export async function* unpackSoundPack(archive: ArchiveSource, options?: TaskOptions): AsyncGenerator<ArchiveFile> {
  if (archive.size > MAX_SOUND_PACK_BYTE_COUNT) {
    throw new ArchiveError('tooLarge', `archive.size ${archive.size} exceeds limit ${MAX_SOUND_PACK_BYTE_COUNT}`);
  }
  // The HTTP client has already inflated a pack that the server labels `Content-Encoding: gzip`.
  const isCompressed = hasSignature(await archive.readRange(0, GZIP_SIGNATURE.length), GZIP_SIGNATURE);
  const chunks = readChunks(archive, options);
  const tarChunks = isCompressed ? inflateGzip(chunks, MAX_SOUND_PACK_BYTE_COUNT) : chunks;
  let hasSample = false;
  for await (const file of readTarFiles(createByteReader(tarChunks), MAX_SOUND_PACK_BYTE_COUNT)) {
    hasSample ||= SAMPLE_FILE_NAMES.includes(file.path) && file.bytes.length > 0;
    yield file;
  }
  // The gzip checksum follows the tar's padding.
  while (!(await tarChunks.next()).done);
  if (!hasSample) throw new ArchiveError('noMusic', "None of the archive's files is a known sample");
}
