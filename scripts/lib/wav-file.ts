import { createAudioFile } from '@/lib/audio/audio-index';
import { findWavChunk } from '@/lib/audio/index-wav';
import { hasSignature } from '@/lib/formats/signature';
import { clamp } from '@/lib/math';

import type { PcmAudio } from './pcm-audio';

const HEADER_LENGTH = 44;
const PCM_FORMAT = 1;
const EXTENSIBLE_FORMAT = 0xfffe;
const SAMPLE_LENGTH = Int16Array.BYTES_PER_ELEMENT;
const FULL_SCALE = 32_768;

/** Reads a 16-bit PCM file, and throws for any other. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  const file = createAudioFile(bytes);
  const { view } = file;
  const format = hasSignature(bytes, 'RIFF') && findWavChunk(file, 'fmt ');
  const data = format && findWavChunk(file, 'data');
  if (!format || !data) throw new Error('The input is not a WAV file with fmt and data chunks');
  const formatTag = view.getUint16(format.bodyOffset, true);
  const channelCount = view.getUint16(format.bodyOffset + 2, true);
  const sampleRate = view.getUint32(format.bodyOffset + 4, true);
  const bitCount = view.getUint16(format.bodyOffset + 14, true);
  if (![PCM_FORMAT, EXTENSIBLE_FORMAT].includes(formatTag) || bitCount !== 8 * SAMPLE_LENGTH) {
    throw new Error(`The input has formatTag ${formatTag} and bitCount ${bitCount}; expected 16-bit PCM`);
  }
  if (channelCount === 0 || sampleRate < 8000) {
    throw new Error(
      `The input has channelCount ${channelCount} and sampleRate ${sampleRate}; expected at least 1 and 8000`,
    );
  }
  const frameCount = Math.floor(data.bodyLength / (channelCount * SAMPLE_LENGTH));
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(frameCount).map(
      (_, frame) =>
        view.getInt16(data.bodyOffset + (frame * channelCount + channelIndex) * SAMPLE_LENGTH, true) / FULL_SCALE,
    ),
  );
  return { sampleRate, channels };
}

/** Returns a silent 16-bit PCM file. */
export function createWav(sampleRate: number, channelCount: number, frameCount: number): Buffer {
  const frameLength = channelCount * SAMPLE_LENGTH;
  const bytes = Buffer.alloc(HEADER_LENGTH + frameCount * frameLength);
  bytes.write('RIFF', 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write('WAVEfmt ', 8);
  bytes.writeUInt32LE(16, 16); // Format chunk size
  bytes.writeUInt16LE(PCM_FORMAT, 20);
  bytes.writeUInt16LE(channelCount, 22);
  bytes.writeUInt32LE(sampleRate, 24);
  bytes.writeUInt32LE(sampleRate * frameLength, 28);
  bytes.writeUInt16LE(frameLength, 32);
  bytes.writeUInt16LE(8 * SAMPLE_LENGTH, 34);
  bytes.write('data', 36);
  bytes.writeUInt32LE(frameCount * frameLength, 40);
  return bytes;
}

export function encodeWav({ sampleRate, channels }: PcmAudio): Buffer {
  const bytes = createWav(sampleRate, channels.length, channels[0].length);
  channels.forEach((channel, channelIndex) =>
    channel.forEach((sample, frame) => {
      const offset = HEADER_LENGTH + (frame * channels.length + channelIndex) * SAMPLE_LENGTH;
      bytes.writeInt16LE(clamp(Math.round(sample * FULL_SCALE), -FULL_SCALE, FULL_SCALE - 1), offset);
    }),
  );
  return bytes;
}
