export type AudioTiming = {
  /** Length of the encoded audio, including `delayMs`. */
  durationMs: number;
  /** Leading silence that the encoder declares and that a decoder may leave in. */
  delayMs: number;
};
