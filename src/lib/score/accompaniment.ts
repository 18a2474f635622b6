import type { BackingNote, Bar } from './score';

const PITCH_CLASSES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS: Record<string, number> = { '': 0, '#': 1, b: -1 };
const CHORD_PATTERN = /^([A-G])([#b]?)(m?)(7?)$/;
/** A short gap between notes keeps repeated pitches distinct. */
const GATE_RATIO = 0.92;

export type Accompaniment = {
  /** One chord per bar, separated by spaces, such as "Am F C G7". A short list repeats. */
  chords: string;
  /**
   * `|` separates bars, spaces are ignored, and a bar's characters divide it equally: `1` to `8` a degree of
   * the bar's chord, `C` the chord, `P` its power chord, `=` hold, `-` rest. A short figure repeats.
   */
  figure: string;
  /** Each chord's root is the lowest one at or above this MIDI pitch. */
  lowestPitch: number;
  velocity: number;
};

function getPitches(chord: string, symbol: string, lowestPitch: number): number[] {
  const match = CHORD_PATTERN.exec(chord);
  if (!match) throw new Error(`Unknown chord "${chord}"`);
  const [, letter, accidental, minor, seventh] = match;
  const root = lowestPitch + ((PITCH_CLASSES[letter] + ACCIDENTALS[accidental] - (lowestPitch % 12) + 12) % 12);
  const third = minor ? 3 : 4;
  if (symbol === 'P') return [root, root + 7, root + 12];
  if (symbol === 'C') {
    // Inversions within one octave keep the voices close from chord to chord.
    const intervals = seventh ? [0, third, 7, 10] : [0, third, 7];
    return intervals.map((interval) => lowestPitch + ((root + interval - lowestPitch) % 12));
  }
  const interval: number | undefined = [0, 2, third, 5, 7, 9, 10, 12][Number(symbol) - 1];
  if (interval === undefined) throw new Error(`Unknown figure symbol "${symbol}"`);
  return [root + interval];
}

/** Returns the notes of `accompaniment` over `bars`, sorted by time. */
export function buildBackingNotes(bars: readonly Bar[], accompaniment: Accompaniment): BackingNote[] {
  const { lowestPitch, velocity } = accompaniment;
  const chords = accompaniment.chords.trim().split(/\s+/);
  const figures = accompaniment.figure.replace(/\s/g, '').split('|');
  return bars.flatMap((bar, barIndex) => {
    const figure = figures[barIndex % figures.length];
    const stepMs = (bar.endMs - bar.startMs) / figure.length;
    return [...figure.matchAll(/([^-=])=*/g)].flatMap(({ 0: steps, 1: symbol, index }) =>
      getPitches(chords[barIndex % chords.length], symbol, lowestPitch).map((pitch) => ({
        timeMs: bar.startMs + index * stepMs,
        durationMs: (steps.length - 1 + GATE_RATIO) * stepMs,
        pitch,
        velocity,
      })),
    );
  });
}
