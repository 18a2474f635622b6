import { getBarLength, getBeatSpans } from './beat-spans';
import { EIGHTH, HALF, QUARTER } from './durations';
import { type FitContext, fitGrid, type GridSegment } from './fit-grid';
import { collectOnsets, type Onset } from './onsets';
import type { Notehead, PrintedPart, RhythmBar, RhythmEvent } from './rhythm-types';
import { continueSustainedNotes } from './sustained-notes';
import { EXACT_FEEL, type TimingFeel } from './timing-feel';
import { writeBeat } from './write-beat';
import { clamp } from '../math';
import type { Bar, Score } from '../score/score';
import type { Task } from '../task';

/** The typical timing error of a drummer, and its limits in rhythm units at extreme tempos. */
const TIMING_TOLERANCE_MS = 30;
const MIN_TIMING_TOLERANCE = 0.05 * QUARTER;
const MAX_TIMING_TOLERANCE = 0.09 * QUARTER;

type VoiceOnset = Pick<Onset, 'position' | 'noteheads'>;

/** Writes `part` in one voice, as the simplest rhythm that explains its ticks. Returns one entry per bar of `score`. */
export function* quantizeNotes(score: Score, part: PrintedPart, feel: TimingFeel): Task<RhythmBar[]> {
  return yield* quantizeOnsets(score, yield* collectOnsets(part, score.ticksPerQuarter, feel), feel);
}

/**
 * Writes the hands and the feet of `part` as separate rhythms. A played part is first quantised as a whole, so
 * that strokes of both voices that are struck together stay together.
 */
export function* quantizeVoices(
  score: Score,
  part: PrintedPart,
  feel: TimingFeel,
): Task<{ hands: RhythmBar[]; feet: RhythmBar[] }> {
  const onsets = feel.isExact
    ? yield* collectOnsets(part, score.ticksPerQuarter, feel)
    : getQuantizedOnsets(score, yield* quantizeNotes(score, part, feel));
  const hands = yield* quantizeOnsets(score, selectVoice(onsets, false), EXACT_FEEL);
  const feet = yield* quantizeOnsets(score, selectVoice(onsets, true), EXACT_FEEL);
  return { hands, feet };
}

function getQuantizedOnsets({ bars, ticksPerQuarter }: Score, rhythmBars: readonly RhythmBar[]): VoiceOnset[] {
  return rhythmBars.flatMap(({ events }, barIndex) => {
    const barPosition = bars[barIndex].startTick * (QUARTER / ticksPerQuarter);
    return events.map(({ position, noteheads }) => ({ position: barPosition + position, noteheads }));
  });
}

function selectVoice(onsets: readonly VoiceOnset[], isFoot: boolean): Onset[] {
  const selected: Onset[] = [];
  for (const onset of onsets) {
    const noteheads = onset.noteheads.filter(({ symbol, isTied }) => symbol.isFoot === isFoot && !isTied);
    if (noteheads.length === 0) continue;
    const instrumentMask = noteheads.reduce((mask, { symbol }) => mask | symbol.instrumentMask, 0);
    selected.push({ position: onset.position, noteheads, instrumentMask, weight: 1 });
  }
  return selected;
}

function* quantizeOnsets(score: Score, onsets: readonly Onset[], feel: TimingFeel): Task<RhythmBar[]> {
  const { bars, ticksPerQuarter } = score;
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
      const longTuplet = beats.length > 0 ? joinTuplets(beats[beats.length - 1][0], segments[0], bar) : null;
      if (longTuplet) beats[beats.length - 1] = [longTuplet];
      else beats.push(segments);
      onsetIndex = nextOnsetIndex;
    }
    const events: RhythmEvent[] = [];
    for (const segments of beats) {
      writeBeat(feel.subdivision === 'swungEighths' ? straightenSwing(segments) : segments, onsets, events);
    }
    const rhythmBar = { length, events };
    lastChord = continueSustainedNotes(bar, rhythmBar, lastChord);
    rhythmBars.push(rhythmBar);
    yield rhythmBars.length / bars.length;
  }
  return rhythmBars;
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
