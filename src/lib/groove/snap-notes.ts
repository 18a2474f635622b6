import { getAvailableGrids, getMsPerTick, type Grid, type Groove, type GrooveNote, STEP_TICKS } from './groove';
import { type BeatNotes, groupNotesByBeat, roundToGrid } from './overdub-notes';

// A grid costs its reading difficulty plus its squared timing errors. An error of one tolerance costs 1.
const STRAIGHT_COSTS: GridCosts = { eighths: 0, sixteenths: 0.3, triplets: 2, sextuplets: 4, thirtySeconds: 4.2 };
const TRIPLET_COSTS: GridCosts = { triplets: 0, eighths: 1, sextuplets: 2, sixteenths: 2.6, thirtySeconds: 6 };
/** Two strokes of one row in one step. */
const COLLISION_COST = 8;
const TIMING_TOLERANCE_MS = 20;
/** Timing errors grow at slow tempos. */
const MIN_TOLERANCE_TICKS = 1;
const EXACT_TOLERANCE_TICKS = 0.1;

type GridCosts = Record<Grid, number>;
type GridFit = { cost: number; grid: Grid };
type Timing = Pick<Groove, 'bpm' | 'meter' | 'swing'>;

/**
 * Moves each fractional tick, counted from the start of the groove, to a step of the simplest grid that explains its
 * beat. Whether the notes as a whole are straight or in triplets decides the ambiguous beats.
 */
export function snapNotes(notes: readonly GrooveNote[], timing: Timing): GrooveNote[] {
  const isExact = notes.every(({ tick }) => Number.isInteger(tick));
  const playedToleranceTicks = TIMING_TOLERANCE_MS / getMsPerTick(timing);
  const toleranceTicks = isExact ? EXACT_TOLERANCE_TICKS : Math.max(MIN_TOLERANCE_TICKS, playedToleranceTicks);
  const beats = groupNotesByBeat(timing.meter, notes);
  const [straightFits, tripletFits] = [STRAIGHT_COSTS, TRIPLET_COSTS].map((gridCosts) =>
    beats.map((beat) => findBestGrid(beat, gridCosts, toleranceTicks)),
  );
  const fits = getTotalCost(tripletFits) < getTotalCost(straightFits) ? tripletFits : straightFits;
  return beats.flatMap((beat, index) => {
    const ticks = beat.notes.map(({ tick }) => roundToGrid(tick, fits[index].grid));
    const writtenTicks = timing.swing ? removeSwing(ticks, STEP_TICKS[timing.swing]) : ticks;
    return beat.notes.map((note, noteIndex) => ({ ...note, tick: beat.startTick + writtenTicks[noteIndex] }));
  });
}

function getTotalCost(fits: readonly GridFit[]): number {
  return fits.reduce((sum, { cost }) => sum + cost, 0);
}

function findBestGrid({ notes, span }: BeatNotes, gridCosts: GridCosts, toleranceTicks: number): GridFit {
  const fits = getAvailableGrids(span).map((grid) => {
    const cells = new Set<string>();
    let cost = gridCosts[grid];
    for (const { row, tick } of notes) {
      const stepTick = roundToGrid(tick, grid);
      cells.add(`${row} ${stepTick}`);
      cost += ((tick - stepTick) / toleranceTicks) ** 2;
    }
    return { grid, cost: cost + COLLISION_COST * (notes.length - cells.size) };
  });
  return fits.reduce((best, fit) => (fit.cost < best.cost ? fit : best));
}

/** Returns the straight ticks of a beat that has only swung pairs of `unitTicks`; any other beat is unchanged. */
function removeSwing(ticks: number[], unitTicks: number): number[] {
  const pairTicks = 2 * unitTicks;
  const delayTicks = unitTicks / 3;
  const isSwung = ticks.every((tick) => [0, unitTicks + delayTicks].includes(tick % pairTicks));
  return isSwung ? ticks.map((tick) => (tick % pairTicks === 0 ? tick : tick - delayTicks)) : ticks;
}
