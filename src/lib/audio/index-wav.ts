import { type AudioFile, type AudioIndex } from './audio-index';
import { hasSignature } from '../formats/signature';

const RIFF_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_SIZE_OFFSET = 4;
const CHANNEL_COUNT_OFFSET = 2;
const SAMPLE_RATE_OFFSET = 4;
const BYTE_RATE_OFFSET = 8;
const BLOCK_ALIGN_OFFSET = 12;
const BIT_COUNT_OFFSET = 14;
const BLOCKS_PER_SECOND = 2;
/** Bounds the index of a file with an implausibly low byte rate. */
const MAX_BLOCK_COUNT = 10_000;

type Chunk = { bodyOffset: number; bodyLength: number };

export function indexWav(file: AudioFile): AudioIndex | null {
  const { bytes, view } = file;
  const format = findWavChunk(file, 'fmt ');
  const data = findWavChunk(file, 'data');
  if (!format || !data) return null;
  const byteRate = readByteRate(view, format);
  const frameLength = view.getUint16(format.bodyOffset + BLOCK_ALIGN_OFFSET, true);
  if (byteRate === 0 || frameLength === 0) return null;

  const dataLength = data.bodyLength - (data.bodyLength % frameLength);
  const minBlockLength = Math.max(byteRate / BLOCKS_PER_SECOND, dataLength / MAX_BLOCK_COUNT);
  const blockLength = Math.ceil(minBlockLength / frameLength) * frameLength;
  return {
    channelCount: view.getUint16(format.bodyOffset + CHANNEL_COUNT_OFFSET, true),
    blocks: Array.from({ length: Math.ceil(dataLength / blockLength) }, (_, index) => {
      const byteCount = Math.min(dataLength, (index + 1) * blockLength);
      return {
        startOffset: data.bodyOffset + index * blockLength,
        endOffset: data.bodyOffset + byteCount,
        startMs: (index * blockLength * 1000) / byteRate,
        endMs: (byteCount * 1000) / byteRate,
      };
    }),
    buildHeader(blockByteCount) {
      const header = new Uint8Array(bytes.subarray(0, data.bodyOffset));
      const headerView = new DataView(header.buffer);
      headerView.setUint32(CHUNK_SIZE_OFFSET, header.length + blockByteCount - CHUNK_HEADER_LENGTH, true);
      headerView.setUint32(header.length - CHUNK_HEADER_LENGTH + CHUNK_SIZE_OFFSET, blockByteCount, true);
      return header;
    },
  };
}

/** `head` is the start of a file of `fileSize` bytes. */
export function readWavDurationMs(head: AudioFile, fileSize: number): number | null {
  const format = findWavChunk(head, 'fmt ');
  const data = findWavChunk(head, 'data', fileSize);
  const byteRate = format && readByteRate(head.view, format);
  return data && byteRate ? (data.bodyLength * 1000) / byteRate : null;
}

/** Decoders ignore the declared byte rate of uncompressed audio, so a wrong one is replaced. */
function readByteRate(view: DataView, { bodyOffset }: Chunk): number {
  const frameLength = view.getUint16(bodyOffset + BLOCK_ALIGN_OFFSET, true);
  const channelCount = view.getUint16(bodyOffset + CHANNEL_COUNT_OFFSET, true);
  const isUncompressed = 8 * frameLength === channelCount * view.getUint16(bodyOffset + BIT_COUNT_OFFSET, true);
  return isUncompressed
    ? frameLength * view.getUint32(bodyOffset + SAMPLE_RATE_OFFSET, true)
    : view.getUint32(bodyOffset + BYTE_RATE_OFFSET, true);
}

export function findWavChunk({ bytes, view }: AudioFile, id: string, fileSize = bytes.length): Chunk | null {
  let offset = RIFF_HEADER_LENGTH;
  while (offset < view.byteLength) {
    const bodyOffset = offset + CHUNK_HEADER_LENGTH;
    // A streamed or truncated file declares more bytes than it has.
    const bodyLength = Math.min(view.getUint32(offset + CHUNK_SIZE_OFFSET, true), fileSize - bodyOffset);
    if (hasSignature(bytes, id, offset)) return { bodyOffset, bodyLength };
    offset = bodyOffset + bodyLength + (bodyLength % 2);
  }
  return null;
}
