import {
  type BeatSpan,
  getAvailableGrids,
  getBarTicks,
  getBeatSpans,
  type Grid,
  type Groove,
  type GrooveBeat,
  type GrooveNote,
  sortNotes,
  STEP_TICKS,
} from './groove';
import { findFloorIndex } from '../binary-search';

/** The notes of one beat. Their ticks count from `startTick`, which counts from the start of the groove. */
export type BeatNotes = { beatNumber: number; startTick: number; span: BeatSpan; notes: GrooveNote[] };

/** Groups notes whose ticks count from the start of the groove. `beatNumber` is zero-based and runs across bars. */
export function groupNotesByBeat(meter: Groove['meter'], notes: readonly GrooveNote[]): BeatNotes[] {
  const barTicks = getBarTicks(meter);
  const spans = getBeatSpans(meter);
  const groups = new Map<number, BeatNotes>();
  for (const note of notes) {
    const barIndex = Math.floor(note.tick / barTicks);
    const beatIndex = findFloorIndex(spans, note.tick - barIndex * barTicks, (span) => span.startTick);
    const span = spans[beatIndex];
    const beatNumber = barIndex * spans.length + beatIndex;
    const startTick = barIndex * barTicks + span.startTick;
    const group = groups.get(beatNumber) ?? { beatNumber, startTick, span, notes: [] };
    group.notes.push({ ...note, tick: note.tick - startTick });
    groups.set(beatNumber, group);
  }
  return [...groups.values()].sort((first, second) => first.beatNumber - second.beatNumber);
}

/**
 * Writes `notes`, whose ticks count from the start of the groove and wrap at its end. In each beat, they replace the
 * earlier notes of the rows that they use, those of an earlier pass included.
 */
export function overdubNotes(groove: Groove, notes: readonly GrooveNote[]): Groove {
  const bars = groove.bars.map((bar) => [...bar]);
  const beatCount = bars[0].length;
  for (const { beatNumber, span, notes: newNotes } of groupNotesByBeat(groove.meter, notes)) {
    const bar = bars[Math.floor(beatNumber / beatCount) % bars.length];
    const beat = bar[beatNumber % beatCount];
    const keptNotes = beat.notes.filter(({ row }) => !newNotes.some((note) => note.row === row));
    bar[beatNumber % beatCount] = fitBeat([...keptNotes, ...newNotes], span, beat.grid);
  }
  return { ...groove, bars };
}

export function roundToGrid(tick: number, grid: Grid): number {
  return Math.round(tick / STEP_TICKS[grid]) * STEP_TICKS[grid];
}

/** Selects the grid that moves `notes` least, preferring `currentGrid` and then the coarsest. */
function fitBeat(notes: readonly GrooveNote[], span: BeatSpan, currentGrid: Grid): GrooveBeat {
  const getError = (grid: Grid): number =>
    notes.reduce((sum, { tick }) => sum + Math.abs(tick - roundToGrid(tick, grid)), 0);
  const grid = getAvailableGrids(span).reduce(
    (best, candidate) => (getError(candidate) < getError(best) ? candidate : best),
    currentGrid,
  );
  const notesByCell = new Map<string, GrooveNote>();
  for (const note of notes) {
    const tick = Math.min(roundToGrid(note.tick, grid), span.tickCount - STEP_TICKS[grid]);
    notesByCell.set(`${note.row} ${tick}`, { ...note, tick });
  }
  return { grid, notes: sortNotes([...notesByCell.values()]) };
}
