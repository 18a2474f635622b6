import { concatBytes } from '@noble/hashes/utils.js';

import { MAX_OGG_PAGE_LENGTH, readAudioTiming } from './audio-timing';
import { estimateMp3DurationMs, skipId3Tags } from './mp3-timing';
import type { ReadRange } from '../formats/byte-reader';
import { hasSignature } from '../formats/signature';

/** Holds the chunks before a WAV file's samples, or the first frames of an MP3 file. */
const HEAD_LENGTH = 16 * 1024;

/** Reads the duration of a WAV, Ogg, Opus or MP3 file of `size` bytes from its ends. Returns null for other bytes. */
export async function readAudioDurationMs(size: number, readRange: ReadRange): Promise<number | null> {
  const head = await readRange(0, HEAD_LENGTH);
  if (size <= HEAD_LENGTH || hasSignature(head, 'RIFF')) return readAudioTiming(head, size)?.durationMs ?? null;
  if (hasSignature(head, 'OggS')) {
    const tail = await readRange(Math.max(HEAD_LENGTH, size - MAX_OGG_PAGE_LENGTH), MAX_OGG_PAGE_LENGTH);
    return readAudioTiming(concatBytes(head, tail))?.durationMs ?? null;
  }
  const tagLength = skipId3Tags(head);
  if (tagLength >= size) return null;
  return estimateMp3DurationMs(tagLength === 0 ? head : await readRange(tagLength, HEAD_LENGTH), size - tagLength);
}
