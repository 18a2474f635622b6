import type { BaseAudioContext } from 'react-native-audio-api';

import { splitAudioFile } from '@/lib/audio/audio-sections';
import { convertMsToFrames } from '@/lib/audio/pcm-source';
import { runTaskInSlices } from '@/lib/task';

import { Stem } from './stem';
import type { ReportWarning } from '../audio-host';
import { MAX_RECORDING_DURATION_MS, type RecordingLimit, type StemFile } from '../audio-output';

/** The drum samples take the rest of 400 MB. */
const MAX_MEMORY_BYTE_COUNT = 380_000_000;
/** The decoded sections of a playing stereo stem, its windows, and the decoder's copies of one section. */
const PLAYBACK_BYTE_COUNT_PER_STEM = 10_000_000;
/** Codec delay and padding do not put a file of exactly the maximum length over the limit. */
const DURATION_TOLERANCE_MS = 500;
/** Decoding the opening shows whether a file is playable, and lets playback from the start begin without a wait. */
const OPENING_DURATION_MS = 4000;

type LoadOptions = {
  context: BaseAudioContext;
  reportWarning: ReportWarning;
  /** Throws when the load is aborted. */
  assertActive(): void;
  onProgress?(progress: number): void;
};

/** Returns the stems, with null for each file that cannot be read or decoded, or the limit that `files` exceed. */
export async function loadStems(
  files: readonly StemFile[],
  { context, reportWarning, assertActive, onProgress }: LoadOptions,
): Promise<(Stem | null)[] | RecordingLimit> {
  if (await exceedsSizeLimit(files)) return 'tooLarge';
  const stems: (Stem | null)[] = [];
  for (const file of files) {
    assertActive();
    const stem = await readStem(context, file, (error) => reportWarning(`Decoding ${file.name}`, error));
    assertActive();
    if (stem === 'tooLong') return stem;
    stems.push(stem);
    onProgress?.(stems.length / files.length);
  }
  // Decoding waits for the reads, whose second copy of a file is the peak of the memory in use.
  return Promise.all(stems.map(decodeOpening));
}

async function exceedsSizeLimit(files: readonly StemFile[]): Promise<boolean> {
  // A missing file is reported when it is read.
  const byteCounts = await Promise.all(files.map((file) => file.getByteCount().catch(() => 0)));
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  // The files stay in memory, and one is held twice while it is read.
  const extraByteCount = Math.max(...byteCounts, files.length * PLAYBACK_BYTE_COUNT_PER_STEM);
  return totalByteCount + extraByteCount > MAX_MEMORY_BYTE_COUNT;
}

async function readStem(
  context: BaseAudioContext,
  file: StemFile,
  onError: (error: unknown) => void,
): Promise<Stem | 'tooLong' | null> {
  try {
    const sections = await runTaskInSlices(splitAudioFile(await file.readBytes()));
    const durationMs = sections.at(-1)?.endMs;
    if (durationMs === undefined) throw new Error('the file holds no WAV, Vorbis, Opus or MP3 audio');
    if (durationMs > MAX_RECORDING_DURATION_MS + DURATION_TOLERANCE_MS) return 'tooLong';
    return new Stem(context, sections, onError);
  } catch (error) {
    onError(error);
    return null;
  }
}

/** Returns null when the opening cannot be decoded. */
async function decodeOpening(stem: Stem | null): Promise<Stem | null> {
  await stem?.loadFrames(0, convertMsToFrames(stem, OPENING_DURATION_MS));
  return stem && stem.channelCount > 0 ? stem : null;
}
