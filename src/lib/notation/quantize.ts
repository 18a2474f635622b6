import { getBarLength, getBeatSpans } from './beat-spans';
import { EIGHTH, HALF, QUARTER } from './durations';
import { type FitContext, fitGrid, type GridSegment } from './fit-grid';
import { BARS_PER_STEP } from './noteheads';
import { collectOnsets, type Onset, splitOnsets } from './onsets';
import type { Notehead, PrintedPart, RhythmBar } from './rhythm-types';
import { continueSustainedNotes, hasSustainedNote } from './sustained-notes';
import { EXACT_FEEL, type TimingFeel } from './timing-feel';
import { writeBeat } from './write-beat';
import { clamp } from '../math';
import type { Bar, Score } from '../score/score';
import type { Task } from '../task';

/** The typical timing error of a drummer, and its limits in rhythm units at extreme tempos. */
const TIMING_TOLERANCE_MS = 30;
const MIN_TIMING_TOLERANCE = 0.05 * QUARTER;
const MAX_TIMING_TOLERANCE = 0.09 * QUARTER;

/** The grids of one bar, by beat. `position` and `length` are in rhythm units. */
type FittedBar = { position: number; length: number; beats: GridSegment[][] };

/** Writes `part` in one voice, as the simplest rhythm that explains its ticks. Returns one entry per bar of `score`. */
export function* quantizeNotes(score: Score, part: PrintedPart, feel: TimingFeel): Task<RhythmBar[]> {
  return yield* quantizeOnsets(score, yield* collectOnsets(part, score.ticksPerQuarter, feel), feel);
}

/**
 * Writes the hands and the feet of `part` as separate rhythms. A played part is first moved to one grid, so that
 * strokes of both voices that are struck together stay together.
 */
export function* quantizeVoices(
  score: Score,
  part: PrintedPart,
  feel: TimingFeel,
): Task<{ hands: RhythmBar[]; feet: RhythmBar[] }> {
  const onsets = yield* collectOnsets(part, score.ticksPerQuarter, feel);
  if (!feel.isExact) snapOnsets(onsets, yield* fitBars(score, onsets, feel));
  const { hands, feet } = splitOnsets(onsets);
  return {
    hands: yield* quantizeOnsets(score, hands, EXACT_FEEL),
    feet: yield* quantizeOnsets(score, feet, EXACT_FEEL),
  };
}

/** Moves each of `onsets` to its slot. */
function snapOnsets(onsets: readonly Onset[], fittedBars: readonly FittedBar[]): void {
  for (const { position, beats } of fittedBars) {
    for (const { start, length, division, onsetIndex, slots } of beats.flat()) {
      for (let index = 0; index < slots.length; index++) {
        onsets[onsetIndex + index].position = position + start + (slots[index] * length) / division;
      }
    }
  }
}

function* quantizeOnsets(score: Score, onsets: readonly Onset[], feel: TimingFeel): Task<RhythmBar[]> {
  const fittedBars = yield* fitBars(score, onsets, feel);
  const hasSustain = onsets.some(hasSustainedNote);
  const rhythmBars: RhythmBar[] = [];
  let lastChord: Notehead[] = [];
  for (let barIndex = 0; barIndex < fittedBars.length; barIndex++) {
    if (barIndex % BARS_PER_STEP === 0) yield 1;
    const { length, beats } = fittedBars[barIndex];
    const rhythmBar: RhythmBar = { length, events: [] };
    for (let index = 0; index < beats.length; index++) writeBeat(beats[index], onsets, rhythmBar.events);
    if (hasSustain) lastChord = continueSustainedNotes(score.bars[barIndex], rhythmBar, lastChord);
    rhythmBars.push(rhythmBar);
  }
  return rhythmBars;
}

function* fitBars({ bars, ticksPerQuarter }: Score, onsets: readonly Onset[], feel: TimingFeel): Task<FittedBar[]> {
  const tickLength = QUARTER / ticksPerQuarter;
  const fittedBars: FittedBar[] = [];
  const gridsBySpanLength: FitContext['gridsBySpanLength'] = new Map();
  let onsetIndex = 0;
  for (const bar of bars) {
    if (fittedBars.length % BARS_PER_STEP === 0) yield fittedBars.length / bars.length;
    const length = getBarLength(bar, ticksPerQuarter);
    const tolerance = (TIMING_TOLERANCE_MS * length) / (bar.endMs - bar.startMs);
    const context: FitContext = {
      onsets,
      feel,
      barPosition: bar.startTick * tickLength,
      scoreEnd: fittedBars.length === bars.length - 1 ? length : Infinity,
      tickLength,
      timingTolerance: clamp(tolerance, MIN_TIMING_TOLERANCE, MAX_TIMING_TOLERANCE),
      gridsBySpanLength,
    };
    const spans = getBeatSpans(bar, length);
    const beats: GridSegment[][] = [];
    for (let index = 0; index < spans.length; index++) {
      const { segments, nextOnsetIndex } = fitGrid(context, spans[index], onsetIndex);
      const longTuplet = index > 0 ? joinTuplets(beats[beats.length - 1][0], segments[0], bar) : null;
      if (longTuplet) beats[beats.length - 1] = [longTuplet];
      else beats.push(segments);
      onsetIndex = nextOnsetIndex;
    }
    const writtenBeats = feel.subdivision === 'swungEighths' ? beats.map(straightenSwing) : beats;
    fittedBars.push({ position: context.barPosition, length, beats: writtenBeats });
  }
  return fittedBars;
}

/** Returns the two-beat tuplet, such as a quarter-note triplet, that equals two one-beat tuplets, or null. */
function joinTuplets(first: GridSegment, second: GridSegment, bar: Bar): GridSegment | null {
  const { tupletCount } = first;
  if (!tupletCount || tupletCount % 2 === 0 || tupletCount !== second.tupletCount) return null;
  const hidesMiddleOfBar = bar.numerator % 2 === 0 && first.start % HALF !== 0;
  if (first.length !== QUARTER || second.length !== QUARTER || hidesMiddleOfBar) return null;
  const slots = [...first.slots, ...second.slots.map((slot) => slot + tupletCount)].map((slot) => slot / 2);
  return slots.every(Number.isInteger) ? { ...first, length: HALF, slots } : null;
}

/**
 * Returns a beat with one note in its second half as two straight eighths, however late the player swings that
 * note. Any other beat is returned as it is.
 */
function straightenSwing(segments: GridSegment[]): GridSegment[] {
  const [first] = segments;
  if (segments.reduce((sum, { length }) => sum + length, 0) !== QUARTER) return segments;
  const offsets = segments.flatMap(({ start, length, division, slots }) =>
    slots.map((slot) => start - first.start + (slot * length) / division),
  );
  const offbeat = offsets.find((offset) => offset > 0);
  if (offbeat === undefined || offbeat < EIGHTH || offbeat !== offsets[offsets.length - 1]) return segments;
  const slots = offsets.map((offset) => (offset > 0 ? 1 : 0));
  return [{ ...first, length: QUARTER, division: 2, tupletCount: null, slots }];
}
