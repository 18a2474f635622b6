import { ParseError } from '../parse-error';
import { hasSignature } from '../signature';

export const CHUNK_HEADER_BYTES = 8;

const TRACK_ID = 'MTrk';
const MAXIMUM_TRACK_COUNT = 0xffff;
const END_OF_TRACK = '\xff\x2f\0';
/** The end-of-track event with a delta time of 0. */
const LAST_EVENT_BYTES = [0x00, 0xff, 0x2f, 0x00];

type TrackChunk = { events: Uint8Array; endOffset: number };

/**
 * Returns the events of each track from `startOffset` on, including tracks beyond the header's `trackCount`. Other
 * chunks and padding are skipped. Damage that loses no note is repaired, and any other is a `truncated` ParseError.
 */
export function readTrackChunks(bytes: Uint8Array, startOffset: number, trackCount: number): Uint8Array[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const tracks: Uint8Array[] = [];
  let offset = startOffset;
  while (tracks.length < trackCount || (tracks.length < MAXIMUM_TRACK_COUNT && hasSignature(bytes, TRACK_ID, offset))) {
    const headerOffset = findNextTrack(bytes, offset);
    const eventsOffset = headerOffset + CHUNK_HEADER_BYTES;
    if (eventsOffset > bytes.length)
      throw new ParseError('truncated', `found ${tracks.length} of ${trackCount} tracks`);
    const chunk = readTrackChunk(bytes, eventsOffset, eventsOffset + view.getUint32(headerOffset + TRACK_ID.length));
    tracks.push(chunk.events);
    offset = chunk.endOffset;
  }
  return tracks;
}

function readTrackChunk(bytes: Uint8Array, startOffset: number, declaredEndOffset: number): TrackChunk {
  const sliceChunk = (endOffset: number): TrackChunk => ({ events: bytes.subarray(startOffset, endOffset), endOffset });
  const endsTrack = (offset: number): boolean => hasSignature(bytes, END_OF_TRACK, offset - END_OF_TRACK.length);
  if (endsTrack(declaredEndOffset) || hasSignature(bytes, TRACK_ID, declaredEndOffset))
    return sliceChunk(declaredEndOffset);

  // Some programs write a wrong length, so the last end-of-track event before the next track decides.
  const limitOffset = findNextTrack(bytes, startOffset);
  for (let offset = limitOffset; offset > startOffset; offset--)
    if (bytes[offset - 2] === 0x2f && endsTrack(offset)) return sliceChunk(offset);
  if (declaredEndOffset <= limitOffset) return sliceChunk(declaredEndOffset);

  const missingByteCount = declaredEndOffset - limitOffset;
  if (missingByteCount > LAST_EVENT_BYTES.length) {
    throw new ParseError('truncated', `track at offset ${startOffset} lacks ${missingByteCount} bytes`);
  }
  const events = new Uint8Array(declaredEndOffset - startOffset);
  events.set(bytes.subarray(startOffset, limitOffset));
  events.set(LAST_EVENT_BYTES.slice(-missingByteCount), limitOffset - startOffset);
  return { events, endOffset: limitOffset };
}

/** Returns the offset of the next track header, or the length of `bytes`. */
function findNextTrack(bytes: Uint8Array, startOffset: number): number {
  const firstByte = TRACK_ID.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset >= 0 && !hasSignature(bytes, TRACK_ID, offset)) offset = bytes.indexOf(firstByte, offset + 1);
  return offset < 0 ? bytes.length : offset;
}
