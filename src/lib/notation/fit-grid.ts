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
const MAX_SPLIT_DEPTH = 2;
const SWING_DELAY = SIXTEENTH / 3;

type Grid = { division: number; tupletCount: TupletCount | null };

const PLAIN_GRIDS: Grid[] = [
  ...[1, 2, 4, 8, 16].map((division) => ({ division, tupletCount: null })),
  ...([3, 6, 5, 7, 9] as const).map((division) => ({ division, tupletCount: division })),
];
const DOTTED_GRIDS: Grid[] = [1, 3, 6, 12, 24].map((division) => ({ division, tupletCount: null }));

/** A span divided into equal slots. `slots[n]` is the slot of onset `onsetIndex + n`. */
export type GridSegment = Span & Grid & { onsetIndex: number; slots: number[] };

type GridFit = { cost: number; segments: GridSegment[]; nextOnsetIndex: number };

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
};

/**
 * Returns the cheapest grid for the onsets of `span`, starting at `onsetIndex`. An onset that rounds to the
 * end of `span` is left for the next span, so an early downbeat belongs to the next beat or bar.
 */
export function fitGrid(context: FitContext, span: Span, onsetIndex: number, depth = 0): GridFit {
  const sixteenths = context.feel.isExact && depth === 0 ? fitExactSixteenths(context, span, onsetIndex) : null;
  if (sixteenths) return sixteenths;
  const { isDotted } = findNoteValue(span.length);
  const grids = isDotted ? DOTTED_GRIDS : PLAIN_GRIDS;
  let best = assignSlots(context, span, onsetIndex, grids[0], 0);
  for (let index = 1; index < grids.length; index++) {
    const gridCost = getGridCost(grids[index], span.length, context.feel);
    if (gridCost >= best.cost) continue;
    const fit = assignSlots(context, span, onsetIndex, grids[index], gridCost);
    if (fit.cost < best.cost) best = fit;
  }
  const partCount = isDotted ? 3 : 2;
  if (best.cost <= SPLIT_COST || depth === MAX_SPLIT_DEPTH || span.length / partCount < THIRTY_SECOND) return best;
  const split = fitParts(context, span, onsetIndex, partCount, depth + 1);
  return split.cost < best.cost ? split : best;
}

/** Returns the fit of a beat whose onsets are all exactly on sixteenths, which needs no search, or else null. */
function fitExactSixteenths(context: FitContext, { start, length }: Span, onsetIndex: number): GridFit | null {
  if (length % SIXTEENTH !== 0 || start + length >= context.scoreEnd) return null;
  const { onsets, barPosition } = context;
  const division = length / SIXTEENTH;
  const slots: number[] = [];
  for (let index = onsetIndex; index < onsets.length; index++) {
    const slot = (onsets[index].position - barPosition - start) / SIXTEENTH;
    if (slot >= division) break;
    if (slot < 0 || slot % 1 !== 0) return null;
    slots.push(slot);
  }
  const segment = { start, length, division, tupletCount: null, onsetIndex, slots };
  return { cost: 0, segments: [segment], nextOnsetIndex: onsetIndex + slots.length };
}

function fitParts(context: FitContext, span: Span, onsetIndex: number, partCount: number, depth: number): GridFit {
  const length = span.length / partCount;
  const result: GridFit = { cost: SPLIT_COST, segments: [], nextOnsetIndex: onsetIndex };
  for (let part = 0; part < partCount; part++) {
    const fit = fitGrid(context, { start: span.start + part * length, length }, result.nextOnsetIndex, depth);
    result.cost += fit.cost;
    result.segments.push(...fit.segments);
    result.nextOnsetIndex = fit.nextOnsetIndex;
  }
  return result;
}

function getGridCost({ division, tupletCount }: Grid, spanLength: number, feel: TimingFeel): number {
  const writtenDuration = spanLength / (tupletCount ? getNormalCount(tupletCount) : division);
  if (writtenDuration < (feel.isExact ? SIXTY_FOURTH : THIRTY_SECOND)) return Infinity;
  const valueCost = COSTS_BY_FLAG_COUNT[findNoteValue(writtenDuration).flagCount];
  // In a triplet feel it is the straight subdivisions that are unexpected.
  if (!tupletCount) return valueCost + (feel.subdivision === 'triplet' ? TUPLET_COSTS[3] : 0);
  const feelDuration = feel.subdivision === 'triplet' ? EIGHTH : SIXTEENTH;
  const matchesFeel = feel.subdivision !== 'straight' && tupletCount === 3 && writtenDuration === feelDuration;
  return valueCost + (matchesFeel ? FEEL_TRIPLET_COST : TUPLET_COSTS[tupletCount]);
}

function assignSlots(context: FitContext, span: Span, onsetIndex: number, grid: Grid, gridCost: number): GridFit {
  const { onsets, barPosition, feel } = context;
  const { start, length } = span;
  const { division, tupletCount } = grid;
  const isFinalSpan = start + length >= context.scoreEnd;
  const lastSlot = isFinalSpan ? division - 1 : division;
  const slotLength = length / division;
  const oddSlotDelay = feel.subdivision === 'swungSixteenths' && slotLength === SIXTEENTH ? SWING_DELAY : 0;
  const slots: number[] = [];
  let cost = gridCost;
  let slot = 0;
  let slotMask = 0;
  for (let index = onsetIndex; index < onsets.length; index++) {
    const { position, positionMask, weight } = onsets[index];
    // The previous span has already paid for the error of an onset that it left to this one.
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
    slotMask = slot === previousSlot ? slotMask | positionMask : positionMask;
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
  if ((slotMask & onsets[index].positionMask) === 0) return MERGE_COST;
  return SAME_DRUM_MERGE_COST * Math.max(onsets[index - 1].weight, onsets[index].weight) ** 2;
}
