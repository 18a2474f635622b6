import { ArchiveError } from './archive-error';
import { inflateGzip } from './inflate-gzip';
import { type ArchiveFile, readTarFiles } from './read-tar-files';
import { INSTRUMENTS } from '../audio/instruments';
import { getSampleFileName, isInstrumentName } from '../audio/sample-sets';
import { DRUM_VOICES } from '../score/voices';
import type { Task } from '../task';

export const MAX_SOUND_PACK_BYTE_COUNT = 200 * 1024 * 1024;

const SAMPLE_FILE_NAMES = [...DRUM_VOICES, ...Object.keys(INSTRUMENTS).filter(isInstrumentName)].map(getSampleFileName);

/** Returns the files of a .tar.gz sound pack. Throws an `ArchiveError` when `archive` is not a valid, safe pack. */
export function* unpackSoundPack(archive: Uint8Array): Task<ArchiveFile[]> {
  const files = readTarFiles(yield* inflateGzip(archive, MAX_SOUND_PACK_BYTE_COUNT));
  if (!files.some(({ path, bytes }) => SAMPLE_FILE_NAMES.includes(path) && bytes.length > 0)) {
    throw new ArchiveError(`None of the archive's ${files.length} files is a known sample`);
  }
  return files;
}
