import { createTar, type TarFileInput } from 'nanotar';
import { gzip } from 'pako';

import { getSampleCount, getSampleFileName } from '@/lib/audio/sample-sets';
import { DRUM_VOICES } from '@/lib/score/voices';

const SAMPLE_RATE = 8000;
const BEEP_FRAME_COUNT = 1600;
const LOWEST_FREQUENCY_HZ = 220;
const WAV_HEADER_SIZE = 44;

/** Encodes mono, unsigned 8-bit PCM. */
function encodeWav(frames: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_SIZE + frames.length);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // Integer PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, frames.length, true);
  bytes.set(frames, WAV_HEADER_SIZE);
  return bytes;
}

function synthesiseBeeps(frequencyHz: number, beepCount: number): Uint8Array {
  return Uint8Array.from({ length: beepCount * BEEP_FRAME_COUNT }, (_, index) => {
    const frame = index % BEEP_FRAME_COUNT;
    const amplitude = 100 * (1 - frame / BEEP_FRAME_COUNT) ** 2;
    return Math.round(128 + amplitude * Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE));
  });
}

/**
 * Builds an archive in which every drum is a beep, so that an installed pack is unmistakable.
 * The `.flac` entries hold WAV data; the decoders detect the format by content.
 */
export function buildFakeSoundPack(extraEntries: readonly TarFileInput[] = []): Uint8Array {
  const sampleEntries = DRUM_VOICES.map((voice, index) => ({
    name: getSampleFileName(voice),
    data: encodeWav(synthesiseBeeps(LOWEST_FREQUENCY_HZ * 2 ** (index / 4), getSampleCount(voice))),
  }));
  return gzip(createTar([...sampleEntries, ...extraEntries]));
}
