import type { AudioTiming } from './audio-header';
import { readMp3Timing } from './mp3-timing';
import { hasSignature } from '../formats/signature';

const RIFF_HEADER_LENGTH = 12;
const RIFF_CHUNK_HEADER_LENGTH = 8;
const WAV_BYTE_RATE_OFFSET = 8;

const OGG_PAGE_HEADER_LENGTH = 27;
const OGG_GRANULE_OFFSET = 6;
export const MAX_OGG_PAGE_LENGTH = 65_307;
const VORBIS_SAMPLE_RATE_OFFSET = 12;
const OPUS_GRANULE_RATE = 48_000;

/** Resampling changes a decoded length by less than this. */
const LENGTH_TOLERANCE_MS = 2;

/**
 * Reads the timing of a WAV, Ogg Vorbis, Ogg Opus or MP3 file without decoding. Returns null for other bytes.
 * For a WAV file of `fileSize`, `bytes` can end after the header.
 */
export function readAudioTiming(bytes: Uint8Array, fileSize = bytes.length): AudioTiming | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    if (hasSignature(bytes, 'RIFF')) return readWavTiming(bytes, view, fileSize);
    if (hasSignature(bytes, 'OggS')) return readOggTiming(bytes, view);
    return readMp3Timing(bytes, view);
  } catch (error) {
    // A truncated header makes DataView read out of bounds.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns the encoder delay that is left in decoded audio. A decoder that removes it returns that much less. */
export function getRemainingDelayMs({ durationMs, delayMs }: AudioTiming, decodedDurationMs: number): number {
  const isTrimmed = decodedDurationMs <= durationMs - delayMs + LENGTH_TOLERANCE_MS;
  return isTrimmed ? 0 : delayMs;
}

function createTiming(unitCount: number, unitsPerSecond: number): AudioTiming | null {
  return unitsPerSecond > 0 ? { durationMs: (unitCount * 1000) / unitsPerSecond, delayMs: 0 } : null;
}

function readWavTiming(bytes: Uint8Array, view: DataView, fileSize: number): AudioTiming | null {
  let byteRate = 0;
  let offset = RIFF_HEADER_LENGTH;
  while (offset < view.byteLength) {
    const bodyOffset = offset + RIFF_CHUNK_HEADER_LENGTH;
    // A streamed or truncated file declares more bytes than it has.
    const bodyLength = Math.min(view.getUint32(offset + 4, true), fileSize - bodyOffset);
    if (hasSignature(bytes, 'data', offset)) return createTiming(bodyLength, byteRate);
    if (hasSignature(bytes, 'fmt ', offset)) byteRate = view.getUint32(bodyOffset + WAV_BYTE_RATE_OFFSET, true);
    offset = bodyOffset + bodyLength + (bodyLength % 2);
  }
  return null;
}

function readOggGranuleRate(bytes: Uint8Array, view: DataView): number {
  const packetOffset = OGG_PAGE_HEADER_LENGTH + view.getUint8(OGG_PAGE_HEADER_LENGTH - 1);
  if (hasSignature(bytes, 'OpusHead', packetOffset)) return OPUS_GRANULE_RATE;
  if (!hasSignature(bytes, '\x01vorbis', packetOffset)) return 0;
  return view.getUint32(packetOffset + VORBIS_SAMPLE_RATE_OFFSET, true);
}

/** The granule position of the last page is the stream's length in frames. */
function readOggTiming(bytes: Uint8Array, view: DataView): AudioTiming | null {
  const minOffset = Math.max(0, view.byteLength - MAX_OGG_PAGE_LENGTH);
  for (let offset = view.byteLength - OGG_PAGE_HEADER_LENGTH; offset >= minOffset; offset--) {
    // The high word is non-zero on a page that completes no packet.
    if (hasSignature(bytes, 'OggS\0', offset) && view.getUint32(offset + OGG_GRANULE_OFFSET + 4) === 0) {
      return createTiming(view.getUint32(offset + OGG_GRANULE_OFFSET, true), readOggGranuleRate(bytes, view));
    }
  }
  return null;
}
