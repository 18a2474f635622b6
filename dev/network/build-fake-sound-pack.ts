import { createTar, type TarFileInput } from 'nanotar';
import { gzip } from 'pako';

import { getSampleCount, getSampleFileName } from '@/lib/audio/sample-sets';
import { DRUM_VOICES } from '@/lib/score/voices';

import { buildWavFile } from '../build-wav-file';

const SAMPLE_RATE = 8000;
const BEEP_DURATION_MS = 250;
const LOWEST_FREQUENCY_HZ = 220;

function buildBeepFile(frequencyHz: number, beepCount: number): Uint8Array {
  function getValue(timeMs: number): number {
    const ageMs = timeMs % BEEP_DURATION_MS;
    return 0.8 * (1 - ageMs / BEEP_DURATION_MS) ** 2 * Math.sin((2 * Math.PI * frequencyHz * ageMs) / 1000);
  }
  return buildWavFile(beepCount * BEEP_DURATION_MS, getValue, SAMPLE_RATE);
}

/**
 * Builds an archive in which every drum is a beep, so that an installed pack is unmistakable.
 * The `.flac` entries hold WAV data; the decoders detect the format by content.
 */
export function buildFakeSoundPack(extraEntries: readonly TarFileInput[] = []): Uint8Array {
  const sampleEntries = DRUM_VOICES.map((voice, index) => ({
    name: getSampleFileName(voice),
    data: buildBeepFile(LOWEST_FREQUENCY_HZ * 2 ** (index / 4), getSampleCount(voice)),
  }));
  return gzip(createTar([...sampleEntries, ...extraEntries]));
}
