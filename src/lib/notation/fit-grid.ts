import { EIGHTH, findNoteValue, getNormalCount, SIXTEENTH, SIXTY_FOURTH, THIRTY_SECOND } from './durations';
import type { Onset } from './onsets';
import type { Span, TupletCount } from './rhythm-types';
import type { TimingFeel } from './timing-feel';

// A grid costs its reading difficulty plus its timing errors. An error of one `timingTolerance` costs 1.
const COSTS_BY_FLAG_COUNT = [0, 0.3, 1, 4.2, 10];
const TUPLET_COSTS: Record<TupletCount, number> = { 3: 2.6, 5: 7, 6: 4, 7: 8, 9: 7 };
/** Replaces the cost of the triplet that the player's feel is built on. */
const FEEL_TRIPLET_COST = 0.3;
/** Played notes fit some fine grid by chance, so each slot that they leave empty counts against it. */
const EMPTY_FINE_SLOT_COST = 0.7;
const SPLIT_COST = 1;
/** Two onsets in one slot; far worse on the same drum, where they share a notehead. */
const MERGE_COST = 0.5;
const SAME_DRUM_MERGE_COST = 14;
/** Moving a note of an exact part by more than tick rounding explains. */
const INEXACT_COST = 6;
/** A lighter onset on an off-beat sixteenth can be cheaper on an eighth. */
const MIN_OFFBEAT_WEIGHT = 0.4;
const MAX_SPLIT_DEPTH = 2;
const SWING_DELAY = SIXTEENTH / 3;

type Grid = { division: number; tupletCount: TupletCount | null };
type CandidateGrid = Grid & { cost: number };

const PLAIN_GRIDS: Grid[] = [
  ...[1, 2, 4, 8, 16].map((division) => ({ division, tupletCount: null })),
  ...([3, 6, 5, 7, 9] as const).map((division) => ({ division, tupletCount: division })),
];
const DOTTED_GRIDS: Grid[] = [1, 3, 6, 12, 24].map((division) => ({ division, tupletCount: null }));

/** A span divided into equal slots. `slots[n]` is the slot of onset `onsetIndex + n`. */
export type GridSegment = Span & Grid & { onsetIndex: number; slots: number[] };

type GridFit = { cost: number; segments: GridSegment[]; nextOnsetIndex: number };

const NO_FIT: GridFit = { cost: Infinity, segments: [], nextOnsetIndex: 0 };

/** Lengths and positions are in rhythm units. */
export type FitContext = {
  onsets: readonly Onset[];
  feel: TimingFeel;
  /** Position of the bar in the score. Spans are relative to it. */
  barPosition: number;
  /** End of the score relative to the bar. No onset moves to or past it. */
  scoreEnd: number;
  tickLength: number;
  timingTolerance: number;
  /** A cache that every context with the same `feel` can share. */
  gridsBySpanLength: Map<number, CandidateGrid[]>;
};

/**
 * Returns the cheapest grid for the onsets of `span`, starting at `onsetIndex`. An onset that rounds to the
 * end of `span` is left for the next span, so an early downbeat belongs to the next beat or bar.
 */
export function fitGrid(context: FitContext, span: Span, onsetIndex: number): GridFit {
  const sixteenths = context.feel.subdivision === 'straight' ? fitSixteenths(context, span, onsetIndex) : null;
  return sixteenths ?? searchGrids(context, span, onsetIndex, 0, Infinity);
}

/** A branch-and-bound search. Returns `NO_FIT` when no grid costs less than `costLimit`. */
function searchGrids(context: FitContext, span: Span, onsetIndex: number, depth: number, costLimit: number): GridFit {
  let best = NO_FIT;
  let bestCost = costLimit;
  for (const grid of getCandidateGrids(context, span.length)) {
    if (grid.cost >= bestCost) continue;
    const fit = assignSlots(context, span, onsetIndex, grid, bestCost);
    if (fit.cost >= bestCost) continue;
    best = fit;
    bestCost = fit.cost;
  }
  if (bestCost <= SPLIT_COST || depth === MAX_SPLIT_DEPTH) return best;
  const split = fitParts(context, span, onsetIndex, depth + 1, bestCost);
  return split.cost < bestCost ? split : best;
}

/**
 * Returns the fit of a beat whose onsets are so near to separate sixteenths that no other grid can cost less, which
 * needs no search, or else null. The onsets of an exact part must be on them.
 */
function fitSixteenths(context: FitContext, { start, length }: Span, onsetIndex: number): GridFit | null {
  if (length % SIXTEENTH !== 0 || start + length >= context.scoreEnd) return null;
  const { onsets, feel, timingTolerance } = context;
  const startPosition = context.barPosition + start;
  const maxSquaredError = feel.isExact ? 0 : timingTolerance * timingTolerance;
  const division = length / SIXTEENTH;
  const slots: number[] = [];
  let squaredError = 0;
  let previousSlot = -1;
  for (let index = onsetIndex; index < onsets.length; index++) {
    const { position, weight } = onsets[index];
    const offset = position > startPosition ? position - startPosition : 0;
    if (offset >= length) break;
    const slot = Math.round(offset / SIXTEENTH);
    squaredError += (offset - slot * SIXTEENTH) ** 2;
    if (squaredError > maxSquaredError || slot === previousSlot) return null;
    if (slot % 2 === 1 && weight < MIN_OFFBEAT_WEIGHT) return null;
    if (slot < division) slots.push(slot);
    previousSlot = slot;
  }
  const segment = { start, length, division, tupletCount: null, onsetIndex, slots };
  return { cost: 0, segments: [segment], nextOnsetIndex: onsetIndex + slots.length };
}

function fitParts(context: FitContext, span: Span, onsetIndex: number, depth: number, costLimit: number): GridFit {
  const partCount = findNoteValue(span.length).isDotted ? 3 : 2;
  const length = span.length / partCount;
  if (length < THIRTY_SECOND) return NO_FIT;
  const result: GridFit = { cost: SPLIT_COST, segments: [], nextOnsetIndex: onsetIndex };
  for (let part = 0; part < partCount; part++) {
    const partSpan = { start: span.start + part * length, length };
    const fit = searchGrids(context, partSpan, result.nextOnsetIndex, depth, costLimit - result.cost);
    if (fit === NO_FIT) return NO_FIT;
    result.cost += fit.cost;
    result.segments.push(...fit.segments);
    result.nextOnsetIndex = fit.nextOnsetIndex;
  }
  return result;
}

function getCandidateGrids({ feel, gridsBySpanLength }: FitContext, spanLength: number): CandidateGrid[] {
  const cachedGrids = gridsBySpanLength.get(spanLength);
  if (cachedGrids) return cachedGrids;
  const grids = (findNoteValue(spanLength).isDotted ? DOTTED_GRIDS : PLAIN_GRIDS)
    .map((grid) => ({ ...grid, cost: getGridCost(grid, spanLength, feel) }))
    .filter((grid) => grid.cost < Infinity);
  gridsBySpanLength.set(spanLength, grids);
  return grids;
}

function getGridCost({ division, tupletCount }: Grid, spanLength: number, feel: TimingFeel): number {
  if (division === 1) return 0;
  const writtenDuration = spanLength / (tupletCount ? getNormalCount(tupletCount) : division);
  if (writtenDuration < (feel.isExact ? SIXTY_FOURTH : THIRTY_SECOND)) return Infinity;
  const valueCost = COSTS_BY_FLAG_COUNT[findNoteValue(writtenDuration).flagCount];
  // Among swung eighths it is the straight subdivisions that are unexpected.
  if (!tupletCount) return valueCost + (feel.subdivision === 'swungEighths' ? TUPLET_COSTS[3] : 0);
  const feelDuration = feel.subdivision === 'swungEighths' ? EIGHTH : SIXTEENTH;
  const matchesFeel = feel.subdivision !== 'straight' && tupletCount === 3 && writtenDuration === feelDuration;
  return valueCost + (matchesFeel ? FEEL_TRIPLET_COST : TUPLET_COSTS[tupletCount]);
}

function assignSlots(
  context: FitContext,
  span: Span,
  onsetIndex: number,
  grid: CandidateGrid,
  costLimit: number,
): GridFit {
  const { onsets, barPosition, feel } = context;
  const { start, length } = span;
  const { division, tupletCount } = grid;
  const isFinalSpan = start + length >= context.scoreEnd;
  const lastSlot = isFinalSpan ? division - 1 : division;
  const slotLength = length / division;
  const oddSlotDelay = feel.subdivision === 'swungSixteenths' && slotLength === SIXTEENTH ? SWING_DELAY : 0;
  const slots: number[] = [];
  let { cost } = grid;
  let slot = 0;
  let slotMask = 0;
  for (let index = onsetIndex; index < onsets.length; index++) {
    const { position, instrumentMask, weight } = onsets[index];
    // The cost of the previous span already includes the error of an onset that it deferred to this span.
    const offset = Math.max(0, position - barPosition - start);
    if (offset >= length && !isFinalSpan) break;
    const previousSlot = slot;
    const earlySlot = Math.min(lastSlot, Math.max(previousSlot, Math.floor((offset - oddSlotDelay) / slotLength)));
    let slotCost = Infinity;
    for (let candidate = earlySlot; candidate <= earlySlot + 1 && candidate <= lastSlot && slotCost > 0; candidate++) {
      const error = Math.abs(offset - candidate * slotLength - (candidate % 2) * oddSlotDelay);
      const mergeCost = candidate === previousSlot && slotMask !== 0 ? getMergeCost(onsets, index, slotMask) : 0;
      const candidateCost = weight * getErrorCost(context, error) + mergeCost;
      if (candidateCost >= slotCost) continue;
      slotCost = candidateCost;
      slot = candidate;
    }
    cost += slotCost;
    if (cost >= costLimit) return NO_FIT;
    slotMask = slot === previousSlot ? slotMask | instrumentMask : instrumentMask;
    if (slot < division) slots.push(slot);
  }
  if (!feel.isExact && slotLength < SIXTEENTH) cost += EMPTY_FINE_SLOT_COST * Math.max(0, division - slots.length);
  const segment = { start, length, division, tupletCount, onsetIndex, slots };
  return { cost, segments: [segment], nextOnsetIndex: onsetIndex + slots.length };
}

function getErrorCost({ feel, tickLength, timingTolerance }: FitContext, error: number): number {
  return error <= tickLength ? 0 : (error / timingTolerance) ** 2 + (feel.isExact ? INEXACT_COST : 0);
}

/** Returns the cost of adding onset `index` to the slot of the previous onset. Two soft strokes merge cheaply. */
function getMergeCost(onsets: readonly Onset[], index: number, slotMask: number): number {
  if ((slotMask & onsets[index].instrumentMask) === 0) return MERGE_COST;
  return SAME_DRUM_MERGE_COST * Math.max(onsets[index - 1].weight, onsets[index].weight) ** 2;
}
