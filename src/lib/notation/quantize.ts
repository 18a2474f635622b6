import { getBarLength, getBeatSpans } from './beat-spans';
import { HALF, QUARTER } from './durations';
import { type FitContext, fitGrid, type GridSegment } from './fit-grid';
import { collectOnsets } from './onsets';
import type { Notehead, RhythmBar, RhythmEvent } from './rhythm-types';
import type { TimingFeel } from './timing-feel';
import { writeBeat } from './write-beat';
import { clamp } from '../math';
import type { Bar, NoteEvent, Score } from '../score/score';
import type { Task } from '../task';

/** The typical timing error of a drummer, and its limits in rhythm units at extreme tempos. */
const TIMING_TOLERANCE_MS = 30;
const MIN_TIMING_TOLERANCE = 0.05 * QUARTER;
const MAX_TIMING_TOLERANCE = 0.09 * QUARTER;

/** Writes `notes` as the simplest rhythm that explains their ticks. Returns one entry per bar of `score`. */
export function* quantizeNotes(score: Score, notes: readonly NoteEvent[], feel: TimingFeel): Task<RhythmBar[]> {
  const { bars, ticksPerQuarter } = score;
  const onsets = yield* collectOnsets(notes, ticksPerQuarter, feel);
  const tickLength = QUARTER / ticksPerQuarter;
  const rhythmBars: RhythmBar[] = [];
  const gridsBySpanLength: FitContext['gridsBySpanLength'] = new Map();
  let onsetIndex = 0;
  let lastChord: Notehead[] = [];
  for (const bar of bars) {
    const length = getBarLength(bar, ticksPerQuarter);
    const tolerance = (TIMING_TOLERANCE_MS * length) / (bar.endMs - bar.startMs);
    const context: FitContext = {
      onsets,
      feel,
      barPosition: bar.startTick * tickLength,
      scoreEnd: rhythmBars.length === bars.length - 1 ? length : Infinity,
      tickLength,
      timingTolerance: clamp(tolerance, MIN_TIMING_TOLERANCE, MAX_TIMING_TOLERANCE),
      gridsBySpanLength,
    };
    const beats: GridSegment[][] = [];
    for (const span of getBeatSpans(bar, length)) {
      const { segments, nextOnsetIndex } = fitGrid(context, span, onsetIndex);
      const longTuplet = beats.length > 0 ? joinTuplets(beats[beats.length - 1], segments, bar) : null;
      if (longTuplet) beats[beats.length - 1] = [longTuplet];
      else beats.push(segments);
      onsetIndex = nextOnsetIndex;
    }
    const events: RhythmEvent[] = [];
    for (const segments of beats) writeBeat(segments, onsets, events);
    const rhythmBar = { length, events };
    lastChord = continueRolls(bar, rhythmBar, lastChord);
    rhythmBars.push(rhythmBar);
    yield rhythmBars.length / bars.length;
  }
  return rhythmBars;
}

/** Returns the two-beat tuplet, such as a quarter-note triplet, that equals two one-beat tuplets, or null. */
function joinTuplets([first]: GridSegment[], [second]: GridSegment[], bar: Bar): GridSegment | null {
  const { tupletCount } = first;
  if (!tupletCount || tupletCount % 2 === 0 || tupletCount !== second.tupletCount) return null;
  const hidesMiddleOfBar = bar.numerator % 2 === 0 && first.start % HALF !== 0;
  if (first.length !== QUARTER || second.length !== QUARTER || hidesMiddleOfBar) return null;
  const slots = [...first.slots, ...second.slots.map((slot) => slot + tupletCount)].map((slot) => slot / 2);
  return slots.every(Number.isInteger) ? { ...first, length: HALF, slots } : null;
}

/** Replaces each rest during a sustained roll with a tied note. Returns the last chord, for the next bar. */
function continueRolls(bar: Bar, { length, events }: RhythmBar, previousChord: Notehead[]): Notehead[] {
  let chord = previousChord;
  for (const event of events) {
    if (event.noteheads.length === 0 && chord.length > 0) {
      const middleMs = bar.startMs + ((event.position + event.duration / 2) / length) * (bar.endMs - bar.startMs);
      event.noteheads = chord
        .filter(({ note }) => isRollSounding(note, middleMs))
        .map((notehead) => ({ ...notehead, noteIndices: [], extraStrokeCount: 0 }));
    }
    chord = event.noteheads;
  }
  return chord;
}

function isRollSounding({ ornament, rollStrokeMs, rollEndMs = -Infinity }: NoteEvent, timeMs: number): boolean {
  return (ornament === 'buzz' || rollStrokeMs !== undefined) && rollEndMs > timeMs;
}
