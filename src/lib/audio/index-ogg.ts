import type { Task } from '../task';
import { type AudioBlock, type AudioFile, type AudioIndex } from './audio-index';
import { hasSignature } from '../formats/signature';

const PAGE_SIGNATURE = 'OggS\0';
const PAGE_HEADER_LENGTH = 27;
const GRANULE_OFFSET = 6;
const SERIAL_OFFSET = 14;
export const MAX_OGG_PAGE_LENGTH = 65_307;
/** A segment of this length continues its packet. */
const MAX_SEGMENT_LENGTH = 255;

const OPUS = { channelCountOffset: 9, preSkipOffset: 10, granuleRate: 48_000, headerPacketCount: 2 };
const VORBIS = { channelCountOffset: 11, sampleRateOffset: 12, headerPacketCount: 3 };

type Codec = { channelCount: number; granuleRate: number; preSkipFrameCount: number; headerPacketCount: number };

/** `granule` is the number of frames up to the end of the last of the `packetCount` packets that end on the page. */
type Page = {
  startOffset: number;
  bodyOffset: number;
  endOffset: number;
  serial: number;
  packetCount: number;
  granule: number;
};

/** Indexes the first logical stream of a Vorbis or Opus file, with one block per page that ends a packet. */
export function* indexOgg(file: AudioFile): Task<AudioIndex | null> {
  const firstPage = findPage(file, 0);
  const codec = firstPage && readCodec(file, firstPage.bodyOffset);
  if (!firstPage || !codec) return null;

  const blocks: AudioBlock[] = [];
  let headerLength = 0;
  let headerPacketCount = 0;
  for (let page: Page | null = firstPage; page; page = findPage(file, page.endOffset)) {
    yield page.startOffset / file.bytes.length;
    if (page.serial !== firstPage.serial) continue;
    if (headerPacketCount < codec.headerPacketCount) {
      headerPacketCount += page.packetCount;
      headerLength = page.endOffset;
      continue;
    }
    const previous = blocks.at(-1) ?? { endOffset: headerLength, endMs: 0 };
    const endMs = getPageEndMs(codec, page);
    if (page.packetCount > 0 && endMs > previous.endMs) {
      blocks.push({ startOffset: previous.endOffset, endOffset: page.endOffset, startMs: previous.endMs, endMs });
    }
  }
  return { channelCount: codec.channelCount, blocks, buildHeader: () => file.bytes.subarray(0, headerLength) };
}

/** Reads the duration from the first page of `head` and the last page of `tail`, the two ends of a file. */
export function readOggDurationMs(head: AudioFile, tail: AudioFile): number | null {
  const firstPage = findPage(head, 0);
  const codec = firstPage && readCodec(head, firstPage.bodyOffset);
  if (!codec) return null;
  for (let offset = tail.bytes.length - PAGE_HEADER_LENGTH; offset >= 0; offset--) {
    const page = hasSignature(tail.bytes, PAGE_SIGNATURE, offset) ? readPage(tail.view, offset) : null;
    if (page && page.packetCount > 0) return getPageEndMs(codec, page);
  }
  return null;
}

function getPageEndMs({ preSkipFrameCount, granuleRate }: Codec, { granule }: Page): number {
  return ((granule - preSkipFrameCount) * 1000) / granuleRate;
}

function readCodec({ bytes, view }: AudioFile, offset: number): Codec | null {
  if (hasSignature(bytes, 'OpusHead', offset)) {
    return {
      channelCount: view.getUint8(offset + OPUS.channelCountOffset),
      granuleRate: OPUS.granuleRate,
      preSkipFrameCount: view.getUint16(offset + OPUS.preSkipOffset, true),
      headerPacketCount: OPUS.headerPacketCount,
    };
  }
  if (!hasSignature(bytes, '\x01vorbis', offset)) return null;
  const granuleRate = view.getUint32(offset + VORBIS.sampleRateOffset, true);
  if (granuleRate === 0) return null;
  return {
    channelCount: view.getUint8(offset + VORBIS.channelCountOffset),
    granuleRate,
    preSkipFrameCount: 0,
    headerPacketCount: VORBIS.headerPacketCount,
  };
}

/** Returns the first whole page at or after `fromOffset`, skipping at most one page length of damaged bytes. */
function findPage({ bytes, view }: AudioFile, fromOffset: number): Page | null {
  const maxOffset = Math.min(fromOffset + MAX_OGG_PAGE_LENGTH, view.byteLength - PAGE_HEADER_LENGTH);
  for (let offset = fromOffset; offset <= maxOffset; offset++) {
    if (hasSignature(bytes, PAGE_SIGNATURE, offset)) return readPage(view, offset);
  }
  return null;
}

function readPage(view: DataView, startOffset: number): Page | null {
  const tableOffset = startOffset + PAGE_HEADER_LENGTH;
  const bodyOffset = tableOffset + view.getUint8(tableOffset - 1);
  if (bodyOffset > view.byteLength) return null;
  let endOffset = bodyOffset;
  let packetCount = 0;
  for (let offset = tableOffset; offset < bodyOffset; offset++) {
    const segmentLength = view.getUint8(offset);
    endOffset += segmentLength;
    if (segmentLength < MAX_SEGMENT_LENGTH) packetCount++;
  }
  if (endOffset > view.byteLength) return null;
  const granuleOffset = startOffset + GRANULE_OFFSET;
  const granule = view.getInt32(granuleOffset + 4, true) * 2 ** 32 + view.getUint32(granuleOffset, true);
  return {
    startOffset,
    bodyOffset,
    endOffset,
    serial: view.getUint32(startOffset + SERIAL_OFFSET),
    packetCount,
    granule,
  };
}
