const HEADER_LENGTH = 44;
const FLOAT_FORMAT = 3;
const BYTES_PER_FRAME = Float32Array.BYTES_PER_ELEMENT;

/** Returns a mono 32-bit float WAV file whose value at each time is `getValue(timeMs)`. */
export function buildWavFile(
  durationMs: number,
  getValue: (timeMs: number) => number,
  sampleRate = 48_000,
): Uint8Array {
  const frameCount = Math.round((durationMs * sampleRate) / 1000);
  const samples = new Float32Array(frameCount).map((_, frame) => getValue((frame * 1000) / sampleRate));
  const bytes = new Uint8Array(HEADER_LENGTH + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, FLOAT_FORMAT, true);
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_FRAME, true);
  header.setUint16(32, BYTES_PER_FRAME, true);
  header.setUint16(34, 8 * BYTES_PER_FRAME, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer), HEADER_LENGTH);
  return bytes;
}
