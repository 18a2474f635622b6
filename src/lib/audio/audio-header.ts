export type AudioTiming = {
  /** Length of the encoded audio, including `delayMs`. */
  durationMs: number;
  /** Leading silence that the encoder declares and that a decoder may leave in. */
  delayMs: number;
};

/** Tests for the ASCII `signature` at `offset`; false when it would extend past the end. */
export function hasSignature(view: DataView, offset: number, signature: string): boolean {
  if (offset + signature.length > view.byteLength) return false;
  for (let index = 0; index < signature.length; index++) {
    if (view.getUint8(offset + index) !== signature.charCodeAt(index)) return false;
  }
  return true;
}
