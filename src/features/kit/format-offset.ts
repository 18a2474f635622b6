/** Formats `offsetMs` with its sign: "+40 ms", "−12 ms", "0 ms". */
export function formatOffset(offsetMs: number): string {
  const roundedMs = Math.round(offsetMs);
  if (roundedMs === 0) return '0 ms';
  return `${roundedMs > 0 ? '+' : '−'}${Math.abs(roundedMs)} ms`;
}
