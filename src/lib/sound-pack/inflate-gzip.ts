import { Inflate } from 'pako/browser/inflate';

import { ArchiveError } from '../archive-error';

/** Throws an `ArchiveError` for invalid or truncated input, and as soon as the output exceeds `maxByteCount`. */
export async function* inflateGzip(input: AsyncIterable<Uint8Array>, maxByteCount: number): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate();
  inflater.onData = (chunk) => {
    byteCount += chunk.length;
    if (byteCount > maxByteCount)
      throw new ArchiveError('tooLarge', `Inflated size exceeds maxByteCount ${maxByteCount}`);
    outputChunks.push(chunk);
  };
  for await (const chunk of input) {
    if (!inflater.push(chunk, false)) throw new ArchiveError('corrupt', `Invalid gzip data: ${inflater.msg}`);
    yield* outputChunks.splice(0);
    if (inflater.ended) return;
  }
  throw new ArchiveError('corrupt', `The gzip data ends after ${byteCount} inflated bytes, before its trailer`);
}
