export const OCTAVE_FRET = 12;

/** Semitones above the vibrating string's pitch, by the fret distance of the touched node. */
const INTERVAL_BY_NODE_FRET: Partial<Record<number, number>> = {
  2: 36,
  3: 31,
  4: 28,
  5: 24,
  6: 34,
  7: 19,
  8: 36,
  9: 28,
  10: 34,
  12: 12,
  15: 34,
  16: 28,
  17: 36,
  19: 19,
  22: 36,
  24: 24,
};

/** A fret without a node sounds like the fretted note. */
export function getHarmonicInterval(nodeFret: number): number {
  const fret = Math.round(nodeFret);
  return INTERVAL_BY_NODE_FRET[fret] ?? fret;
}
