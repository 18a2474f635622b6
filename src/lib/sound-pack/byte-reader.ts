/** Resolves to the next `length` bytes, or to fewer at the end of the input. */
export type ReadBytes = (length: number) => Promise<Uint8Array>;

export function createByteReader(chunks: AsyncIterator<Uint8Array>): ReadBytes {
  let unreadBytes: Uint8Array = new Uint8Array();
  return async function readBytes(length) {
    const bytes = new Uint8Array(length);
    let byteCount = 0;
    while (byteCount < length) {
      if (unreadBytes.length === 0) {
        const chunk = await chunks.next();
        if (chunk.done) break;
        unreadBytes = chunk.value;
      }
      const part = unreadBytes.subarray(0, length - byteCount);
      bytes.set(part, byteCount);
      byteCount += part.length;
      unreadBytes = unreadBytes.subarray(part.length);
    }
    return bytes.subarray(0, byteCount);
  };
}
