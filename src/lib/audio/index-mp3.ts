import type { Task } from '../task';
import { type AudioBlock, type AudioFile, type AudioIndex } from './audio-index';
import { hasSignature } from '../formats/signature';

const ID3_HEADER_LENGTH = 10;
const ID3_SIZE_OFFSET = 6;
const FRAME_HEADER_LENGTH = 4;
/** Selects the sync word and the layer of a frame header. */
const LAYER_3_MASK = 0xffe6;
const LAYER_3_SYNC = 0xffe2;
const MONO_CHANNEL_MODE = 3;
/** Bounds the search across padding after an ID3 tag, or across damaged bytes. */
const MAX_SYNC_SEARCH_LENGTH = 16_384;
const FRAMES_PER_BLOCK = 16;
/** The latency of the Layer III synthesis filter bank. */
const DECODER_DELAY_SAMPLE_COUNT = 529;
/** Byte lengths of the optional Xing fields, by flag bit: frame count, byte count, seek table, quality. */
const XING_FIELD_LENGTHS = [4, 4, 100, 4];
const XING_HEADER_LENGTH = 8;
const LAME_DELAY_OFFSET = 21;

const MPEG_1_LAYOUT = {
  sampleCount: 1152,
  bitratesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  sideInfoLengths: { mono: 17, stereo: 32 },
};
const MPEG_2_LAYOUT = {
  sampleCount: 576,
  bitratesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  sideInfoLengths: { mono: 9, stereo: 17 },
};
/** Indexed by the header's version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const VERSIONS = [
  { ...MPEG_2_LAYOUT, sampleRates: [11_025, 12_000, 8000] },
  null,
  { ...MPEG_2_LAYOUT, sampleRates: [22_050, 24_000, 16_000] },
  { ...MPEG_1_LAYOUT, sampleRates: [44_100, 48_000, 32_000] },
];

type Mp3Frame = {
  sampleRate: number;
  sampleCount: number;
  channelCount: number;
  startOffset: number;
  dataOffset: number;
  endOffset: number;
};

/** Counts the frames, which is exact for any bitrate mode, and reads the delay from the Xing/LAME header. */
export function* indexMp3(file: AudioFile): Task<AudioIndex | null> {
  const { view } = file;
  const firstFrame = findFrame(file, 0);
  if (!firstFrame) return null;
  const delaySampleCount = readDelaySampleCount(file, firstFrame);
  // Decoders disagree on whether they trim the delay, so they never receive the frame that declares it.
  let frame = delaySampleCount === null ? firstFrame : readFrame(view, firstFrame.endOffset);
  let sampleCount = delaySampleCount === null ? 0 : -delaySampleCount;
  const blocks: AudioBlock[] = [];
  while (frame) {
    const { startOffset, sampleRate } = frame;
    const startMs = (sampleCount * 1000) / sampleRate;
    let endOffset = startOffset;
    for (let index = 0; frame && index < FRAMES_PER_BLOCK; index++) {
      sampleCount += frame.sampleCount;
      endOffset = frame.endOffset;
      frame = readFrame(view, endOffset) ?? findFrame(file, endOffset);
    }
    blocks.push({ startOffset, endOffset, startMs, endMs: (sampleCount * 1000) / sampleRate });
    yield endOffset / view.byteLength;
  }
  return { channelCount: firstFrame.channelCount, blocks, buildHeader: () => new Uint8Array(0) };
}

/**
 * Estimates the duration of `audioLength` bytes of frames from their start, `head`: by the Xing header's frame count,
 * or else by the average bitrate of those frames.
 */
export function estimateMp3DurationMs(head: AudioFile, audioLength: number): number | null {
  const { bytes, view } = head;
  const firstFrame = findFrame(head, 0);
  if (!firstFrame) return null;
  const { dataOffset, sampleCount, sampleRate } = firstFrame;
  const frameDurationMs = (sampleCount * 1000) / sampleRate;
  const countOffset = dataOffset + XING_HEADER_LENGTH;
  const hasFrameCount = hasXingHeader(bytes, dataOffset) && (bytes[countOffset - 1] & 1) === 1;
  if (hasFrameCount) return view.getUint32(countOffset) * frameDurationMs;
  let frameCount = 0;
  let endOffset = firstFrame.endOffset;
  for (let frame = readFrame(view, endOffset); frame; frame = readFrame(view, endOffset)) {
    frameCount++;
    endOffset = frame.endOffset;
  }
  return (audioLength / (endOffset - firstFrame.endOffset)) * frameCount * frameDurationMs;
}

function hasXingHeader(bytes: Uint8Array, dataOffset: number): boolean {
  return hasSignature(bytes, 'Xing', dataOffset) || hasSignature(bytes, 'Info', dataOffset);
}

/** Returns the offset after the ID3 tags at `fromOffset`. */
export function skipId3Tags(bytes: Uint8Array, fromOffset: number): number {
  let offset = fromOffset;
  while (hasSignature(bytes, 'ID3', offset)) {
    let tagLength = 0;
    for (let index = ID3_SIZE_OFFSET; index < ID3_HEADER_LENGTH; index++) {
      tagLength = (tagLength << 7) | (bytes[offset + index] & 0x7f);
    }
    offset += ID3_HEADER_LENGTH + tagLength;
  }
  return offset;
}

/** A sync word counts only when a second frame follows it. */
function findFrame({ bytes, view }: AudioFile, fromOffset: number): Mp3Frame | null {
  const startOffset = skipId3Tags(bytes, fromOffset);
  const endOffset = Math.min(bytes.length, startOffset + MAX_SYNC_SEARCH_LENGTH);
  for (let offset = startOffset; offset < endOffset; offset++) {
    const frame = readFrame(view, offset);
    if (frame && readFrame(view, frame.endOffset)) return frame;
  }
  return null;
}

function readFrame(view: DataView, offset: number): Mp3Frame | null {
  if (offset + FRAME_HEADER_LENGTH > view.byteLength) return null;
  const header = view.getUint32(offset);
  const version = VERSIONS[(header >>> 19) & 3];
  if (((header >>> 16) & LAYER_3_MASK) !== LAYER_3_SYNC || !version) return null;
  const { sampleCount, bitratesKbps, sampleRates, sideInfoLengths } = version;
  const bitrateKbps = bitratesKbps[(header >>> 12) & 15];
  const sampleRate = sampleRates[(header >>> 10) & 3];
  if (!bitrateKbps || !sampleRate) return null;
  const paddingLength = (header >>> 9) & 1;
  const isMono = ((header >>> 6) & 3) === MONO_CHANNEL_MODE;
  const endOffset = offset + Math.floor((sampleCount * bitrateKbps * 1000) / (8 * sampleRate)) + paddingLength;
  if (endOffset > view.byteLength) return null;
  return {
    sampleRate,
    sampleCount,
    channelCount: isMono ? 1 : 2,
    startOffset: offset,
    dataOffset: offset + FRAME_HEADER_LENGTH + (isMono ? sideInfoLengths.mono : sideInfoLengths.stereo),
    endOffset,
  };
}

/** Returns the delay of the frames that follow a Xing frame, or null when the frame is an audio frame. */
function readDelaySampleCount({ bytes, view }: AudioFile, { dataOffset }: Mp3Frame): number | null {
  if (!hasXingHeader(bytes, dataOffset)) return null;
  const flags = view.getUint32(dataOffset + 4);
  const fieldsLength = XING_FIELD_LENGTHS.reduce((sum, length, bit) => sum + ((flags >>> bit) & 1) * length, 0);
  const lameOffset = dataOffset + XING_HEADER_LENGTH + fieldsLength;
  const encoderDelaySampleCount = view.getUint16(lameOffset + LAME_DELAY_OFFSET) >>> 4;
  return encoderDelaySampleCount + DECODER_DELAY_SAMPLE_COUNT;
}
