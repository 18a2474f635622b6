/** Two views of one file. */
export type AudioFile = { bytes: Uint8Array; view: DataView };

/** The bytes `[startOffset, endOffset)` of a file, which decode to the positions `[startMs, endMs)`. */
export type AudioBlock = { startOffset: number; endOffset: number; startMs: number; endMs: number };

/** The layout of an encoded file. Positions exclude the encoder delay that the file declares. */
export type AudioIndex = {
  channelCount: number;
  /** In file order. */
  blocks: AudioBlock[];
  /** Returns the bytes that turn `blockByteCount` bytes of consecutive blocks into a file. */
  buildHeader(blockByteCount: number): Uint8Array;
};

export function createAudioFile(bytes: Uint8Array): AudioFile {
  return { bytes, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength) };
}

/** A truncated header makes DataView read out of bounds. Returns null for that error and throws any other. */
export function ignoreTruncation(error: unknown): null {
  if (error instanceof RangeError) return null;
  throw error;
}
