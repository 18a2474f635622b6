import type { Task } from '../task';
import { type AudioIndex, createAudioFile, ignoreTruncation } from './audio-index';
import { indexMp3 } from './index-mp3';
import { indexOgg } from './index-ogg';
import { indexWav } from './index-wav';
import { hasSignature } from '../formats/signature';

const MIN_SECTION_DURATION_MS = 3000;
/** Covers the MP3 bit reservoir, the longest Vorbis block, the Opus pre-roll and a resampler's filter. */
const PRE_ROLL_MS = 500;
/** Bounds the PCM of a section. */
const MAX_CHANNEL_COUNT = 8;

/** The positions `[startMs, endMs)` of a file. */
export type AudioSection = {
  startMs: number;
  endMs: number;
  preRollStartMs: number;
  /** Returns a new file, in the original format, that holds the section and its pre-roll. */
  buildFile(): Uint8Array;
};

/** Splits a WAV, Ogg Vorbis, Ogg Opus or MP3 file into consecutive sections. Returns none for other bytes. */
export function* splitAudioFile(bytes: Uint8Array): Task<AudioSection[]> {
  const index = yield* indexAudioFile(bytes);
  if (!index || index.channelCount > MAX_CHANNEL_COUNT) return [];
  const { blocks } = index;
  const sections: AudioSection[] = [];
  let startMs = 0;
  let firstBlockIndex = 0;
  for (const { endOffset, endMs } of blocks) {
    const isLast = endOffset === blocks[blocks.length - 1].endOffset;
    if (endMs <= startMs || (endMs < startMs + MIN_SECTION_DURATION_MS && !isLast)) continue;
    while (startMs > 0 && blocks[firstBlockIndex].endMs <= startMs - PRE_ROLL_MS) firstBlockIndex++;
    const { startOffset, startMs: preRollStartMs } = blocks[firstBlockIndex];
    const blockBytes = bytes.subarray(startOffset, endOffset);
    sections.push({ startMs, endMs, preRollStartMs, buildFile: () => buildFile(index, blockBytes) });
    startMs = endMs;
  }
  return sections;
}

/**
 * Returns the position of the first decoded frame of `section`. Decoders differ in how much of the pre-roll they
 * omit, so the audio is aligned by its end, unless it is longer than its blocks because end padding was left in.
 */
export function getDecodedStartMs({ preRollStartMs, endMs }: AudioSection, decodedDurationMs: number): number {
  return Math.max(preRollStartMs, endMs - decodedDurationMs);
}

function* indexAudioFile(bytes: Uint8Array): Task<AudioIndex | null> {
  const file = createAudioFile(bytes);
  try {
    if (hasSignature(bytes, 'RIFF')) return indexWav(file);
    return yield* hasSignature(bytes, 'OggS') ? indexOgg(file) : indexMp3(file);
  } catch (error) {
    return ignoreTruncation(error);
  }
}

function buildFile(index: AudioIndex, blockBytes: Uint8Array): Uint8Array {
  const header = index.buildHeader(blockBytes.length);
  const file = new Uint8Array(header.length + blockBytes.length);
  file.set(header);
  file.set(blockBytes, header.length);
  return file;
}
