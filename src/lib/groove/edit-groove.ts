import {
  createEmptyBars,
  getAvailableGrids,
  getBarTicks,
  getBeatSpans,
  type Grid,
  type Groove,
  type GrooveBar,
  type GrooveBeat,
  type GrooveMeter,
  type GrooveRow,
  MAX_BAR_COUNT,
  type NoteMarks,
  sortNotes,
  STEP_TICKS,
} from './groove';
import { overdubNotes } from './overdub-notes';

/** `tick` counts from the start of the beat. */
export type Cell = { barIndex: number; beatIndex: number; tick: number; row: GrooveRow };

function updateBar(
  groove: Groove,
  barIndex: number,
  updateBeat: (beat: GrooveBeat, beatIndex: number) => GrooveBeat,
): Groove {
  return { ...groove, bars: groove.bars.map((bar, index) => (index === barIndex ? bar.map(updateBeat) : bar)) };
}

function setBeatNote(beat: GrooveBeat, { row, tick }: Cell, marks: NoteMarks | null): GrooveBeat {
  const otherNotes = beat.notes.filter((note) => note.row !== row || note.tick !== tick);
  return { ...beat, notes: marks ? sortNotes([...otherNotes, { ...marks, row, tick }]) : otherNotes };
}

export function findNote(groove: Groove, { barIndex, beatIndex, row, tick }: Cell): NoteMarks | undefined {
  return groove.bars[barIndex][beatIndex].notes.find((note) => note.row === row && note.tick === tick);
}

/** Writes a note with `marks` in `cell`. Null removes the note. */
export function setNote(groove: Groove, cell: Cell, marks: NoteMarks | null): Groove {
  return updateBar(groove, cell.barIndex, (beat, index) =>
    index === cell.beatIndex ? setBeatNote(beat, cell, marks) : beat,
  );
}

/** Writes the note in every beat of the bar whose grid has a step at `cell.tick`. */
export function repeatOnEveryBeat(groove: Groove, cell: Cell, marks: NoteMarks): Groove {
  const spans = getBeatSpans(groove.meter);
  return updateBar(groove, cell.barIndex, (beat, index) => {
    const hasStep = cell.tick % STEP_TICKS[beat.grid] === 0 && cell.tick < spans[index].tickCount;
    return hasStep ? setBeatNote(beat, cell, marks) : beat;
  });
}

/** Sets the grid of one beat, or of the whole bar without `beatIndex`. Notes between the new steps are removed. */
export function setGrid(groove: Groove, grid: Grid, barIndex: number, beatIndex?: number): Groove {
  const spans = getBeatSpans(groove.meter);
  return updateBar(groove, barIndex, (beat, index) => {
    if (index !== (beatIndex ?? index) || !getAvailableGrids(spans[index]).includes(grid)) return beat;
    return { grid, notes: beat.notes.filter(({ tick }) => tick % STEP_TICKS[grid] === 0) };
  });
}

/** Removes the notes of one beat, or of the whole bar without `beatIndex`. */
export function clearNotes(groove: Groove, barIndex: number, beatIndex?: number): Groove {
  return updateBar(groove, barIndex, (beat, index) => (index === (beatIndex ?? index) ? { ...beat, notes: [] } : beat));
}

/** Inserts a copy of the bar after it, unless the groove has `MAX_BAR_COUNT` bars. */
export function duplicateBar(groove: Groove, barIndex: number): Groove {
  const { bars } = groove;
  if (bars.length >= MAX_BAR_COUNT) return groove;
  return { ...groove, bars: [...bars.slice(0, barIndex + 1), ...bars.slice(barIndex)] };
}

/** Inserts an empty bar with the same grids after the bar, unless the groove has `MAX_BAR_COUNT` bars. */
export function addBar(groove: Groove, barIndex: number): Groove {
  return groove.bars.length < MAX_BAR_COUNT ? clearNotes(duplicateBar(groove, barIndex), barIndex + 1) : groove;
}

/** Clears the bar instead when it is the only one. */
export function deleteBar(groove: Groove, barIndex: number): Groove {
  if (groove.bars.length === 1) return clearNotes(groove, barIndex);
  return { ...groove, bars: groove.bars.filter((_, index) => index !== barIndex) };
}

export function moveBar(groove: Groove, fromIndex: number, toIndex: number): Groove {
  const bars: GrooveBar[] = [...groove.bars];
  bars.splice(toIndex, 0, ...bars.splice(fromIndex, 1));
  return { ...groove, bars };
}

/** Each note keeps its distance from the start of its bar. Notes past the end of the new bar are removed. */
export function setMeter(groove: Groove, meter: GrooveMeter): Groove {
  const barTicks = getBarTicks(meter);
  const spans = getBeatSpans(groove.meter);
  const notes = groove.bars.flatMap((bar, barIndex) =>
    bar
      .flatMap((beat, index) => beat.notes.map((note) => ({ ...note, tick: spans[index].startTick + note.tick })))
      .filter(({ tick }) => tick < barTicks)
      .map((note) => ({ ...note, tick: barIndex * barTicks + note.tick })),
  );
  const swing = meter.denominator === 4 ? groove.swing : null;
  return overdubNotes({ ...groove, meter, swing, bars: createEmptyBars(meter, groove.bars.length) }, notes);
}
