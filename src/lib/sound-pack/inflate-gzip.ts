import { Inflate } from 'pako';

import { ArchiveError } from './archive-error';
import type { Task } from '../task';

/** Deflate expands at most 1,032 times, so one step produces at most about 1 MB. */
const INPUT_STEP_SIZE = 1024;

/** Throws an `ArchiveError` for invalid or truncated input, and as soon as the output exceeds `maxByteCount`. */
export function* inflateGzip(input: Uint8Array, maxByteCount: number): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate();
  inflater.onData = (chunk) => {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw new ArchiveError(`Inflated size exceeds maxByteCount ${maxByteCount}`);
    chunks.push(chunk);
  };
  for (let offset = 0; !inflater.ended; offset += INPUT_STEP_SIZE) {
    const endOffset = Math.min(offset + INPUT_STEP_SIZE, input.length);
    const isValid = inflater.push(input.subarray(offset, endOffset), endOffset === input.length);
    if (!isValid) throw new ArchiveError(`Invalid gzip data before offset ${endOffset}: ${inflater.msg}`);
    yield endOffset / input.length;
  }

  const output = new Uint8Array(byteCount);
  let outputOffset = 0;
  for (const chunk of chunks) {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
    yield 1;
  }
  return output;
}
