import { type AudioFile, createAudioFile, ignoreTruncation } from './audio-index';
import { estimateMp3DurationMs, skipId3Tags } from './index-mp3';
import { MAX_OGG_PAGE_LENGTH, readOggDurationMs } from './index-ogg';
import { readWavDurationMs } from './index-wav';
import type { ReadRange } from '../formats/byte-reader';
import { hasSignature } from '../formats/signature';

/** Holds the chunks before a WAV file's samples, or the first frames of an MP3 file. */
const HEAD_LENGTH = 16 * 1024;

/** Reads the duration of a WAV, Ogg, Opus or MP3 file of `size` bytes from its ends. Returns null for other bytes. */
export async function readAudioDurationMs(size: number, readRange: ReadRange): Promise<number | null> {
  const readPart = async (offset: number, length: number): Promise<AudioFile> =>
    createAudioFile(await readRange(offset, length));
  try {
    const head = await readPart(0, HEAD_LENGTH);
    if (hasSignature(head.bytes, 'RIFF')) return readWavDurationMs(head, size);
    if (hasSignature(head.bytes, 'OggS')) {
      return readOggDurationMs(head, await readPart(Math.max(0, size - MAX_OGG_PAGE_LENGTH), MAX_OGG_PAGE_LENGTH));
    }
    const tagLength = skipId3Tags(head.bytes, 0);
    if (tagLength >= size) return null;
    return estimateMp3DurationMs(tagLength === 0 ? head : await readPart(tagLength, HEAD_LENGTH), size - tagLength);
  } catch (error) {
    return ignoreTruncation(error);
  }
}
