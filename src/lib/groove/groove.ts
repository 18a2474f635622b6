import { z } from 'zod';

import { getBeatCount, getMeterTicks } from '../score/bars';
import type { LaneId } from '../score/lanes';
import type { Meter } from '../score/score';
import { type DrumVoice, getDrumVoice } from '../score/voices';

/** The smallest resolution at which every grid is a whole number of ticks. */
export const QUARTER_TICKS = 24;
const EIGHTH_TICKS = QUARTER_TICKS / 2;
const DOTTED_QUARTER_TICKS = 3 * EIGHTH_TICKS;

export const MAX_BAR_COUNT = 32;
export const MAX_TITLE_LENGTH = 80;
export const MAX_INSTRUCTIONS_LENGTH = 240;
export const GROOVE_BPM_RANGE = { minimum: 30, maximum: 320 } as const;
export const MIN_NUMERATOR = 2;
export const MAX_NUMERATORS = { 4: 7, 8: 15 } as const;

/** From the top of the staff to the bottom. The hi-hat pedal has its own row, because it can sound with a stick. */
export const GROOVE_ROWS = ['crash', 'hihat', 'ride', 'tom1', 'tom2', 'snare', 'tom3', 'kick', 'pedal'] as const;

/** From coarse to fine. */
export const GRIDS = ['eighths', 'triplets', 'sixteenths', 'sextuplets', 'thirtySeconds'] as const;

export type GrooveRow = (typeof GROOVE_ROWS)[number];
export type Grid = (typeof GRIDS)[number];

export const STEP_TICKS: Record<Grid, number> = {
  eighths: 12,
  triplets: 8,
  sixteenths: 6,
  sextuplets: 4,
  thirtySeconds: 3,
};

const noteSchema = z.object({
  row: z.enum(GROOVE_ROWS),
  /** From the start of the beat; a multiple of the beat's `STEP_TICKS`. */
  tick: z.int().min(0).max(DOTTED_QUARTER_TICKS),
  articulation: z.enum(['open', 'bell', 'sideStick', 'china', 'splash', 'secondCrash']).optional(),
  dynamic: z.enum(['accent', 'ghost']).optional(),
  ornament: z.enum(['flam', 'drag', 'buzz']).optional(),
  hand: z.enum(['R', 'L']).optional(),
});

/** `notes` is sorted by tick, then by row, and has at most one note per cell. */
const beatSchema = z.object({ grid: z.enum(GRIDS), notes: z.array(noteSchema) });
const bpmSchema = z.int().min(GROOVE_BPM_RANGE.minimum).max(GROOVE_BPM_RANGE.maximum);

export const grooveSchema = z
  .object({
    title: z.string().max(MAX_TITLE_LENGTH),
    /** The note for the student. */
    instructions: z.string().max(MAX_INSTRUCTIONS_LENGTH),
    /** Metronome beats per minute: dotted quarters in 6/8, eighths in 7/8. */
    bpm: bpmSchema,
    goalBpm: bpmSchema.nullable(),
    meter: z.object({ numerator: z.int().min(MIN_NUMERATOR).max(MAX_NUMERATORS[8]), denominator: z.literal([4, 8]) }),
    /** The note value that is swung. Always null when `meter.denominator` is 8. */
    swing: z.enum(['eighths', 'sixteenths']).nullable(),
    bars: z.array(z.array(beatSchema)).min(1).max(MAX_BAR_COUNT),
  })
  .refine(({ meter, bars }) => bars.every((bar) => bar.length === getBeatSpans(meter).length));

export type Groove = z.infer<typeof grooveSchema>;
export type GrooveMeter = Groove['meter'];
export type GrooveBeat = z.infer<typeof beatSchema>;
export type GrooveBar = GrooveBeat[];
export type GrooveNote = z.infer<typeof noteSchema>;
export type NoteMarks = Omit<GrooveNote, 'row' | 'tick'>;

/** `startTick` counts from the start of the bar. */
export type BeatSpan = { startTick: number; tickCount: number };

export const ROW_ARTICULATIONS: Partial<Record<GrooveRow, NonNullable<GrooveNote['articulation']>[]>> = {
  crash: ['secondCrash', 'china', 'splash'],
  hihat: ['open'],
  ride: ['bell'],
  snare: ['sideStick'],
};

/** Returns the beamed groups of a bar: quarters, dotted quarters in 6/8, and 2+2+3 eighths in 7/8. */
export function getBeatSpans(meter: Meter): BeatSpan[] {
  const barTicks = getBarTicks(meter);
  const isTernary = meter.denominator === 8 && meter.numerator % 3 === 0;
  const spans: BeatSpan[] = [];
  for (let startTick = 0; startTick < barTicks;) {
    const isDotted = isTernary || barTicks - startTick === DOTTED_QUARTER_TICKS;
    const tickCount = isDotted ? DOTTED_QUARTER_TICKS : QUARTER_TICKS;
    spans.push({ startTick, tickCount });
    startTick += tickCount;
  }
  return spans;
}

export function getBarTicks(meter: Meter): number {
  return getMeterTicks(meter, QUARTER_TICKS);
}

/** A dotted beat already divides into three, so it has no tuplet grid. */
export function getAvailableGrids({ tickCount }: BeatSpan): readonly Grid[] {
  return tickCount === QUARTER_TICKS ? GRIDS : GRIDS.filter((grid) => STEP_TICKS[grid] % 3 === 0);
}

export function getQuarterBpm({ bpm, meter }: Pick<Groove, 'bpm' | 'meter'>): number {
  return (bpm * getMeterTicks(meter, 1)) / getBeatCount(meter);
}

export function getMsPerTick(groove: Pick<Groove, 'bpm' | 'meter'>): number {
  return 60_000 / (getQuarterBpm(groove) * QUARTER_TICKS);
}

export function isFootRow(row: GrooveRow): boolean {
  return row === 'kick' || row === 'pedal';
}

export function getRowLane(row: GrooveRow): LaneId {
  return row === 'pedal' ? 'hihat' : row;
}

export function getNoteVoice({ row, articulation }: Pick<GrooveNote, 'row' | 'articulation'>): DrumVoice {
  return row === 'pedal' ? 'hihatPedal' : getDrumVoice(row, articulation);
}

export function sortNotes(notes: GrooveNote[]): GrooveNote[] {
  return notes.sort(
    (first, second) => first.tick - second.tick || GROOVE_ROWS.indexOf(first.row) - GROOVE_ROWS.indexOf(second.row),
  );
}

export function hasNotes(bars: readonly GrooveBar[]): boolean {
  return bars.some((bar) => bar.some((beat) => beat.notes.length > 0));
}

export function createEmptyBars(meter: Meter, barCount: number): GrooveBar[] {
  return Array.from({ length: barCount }, () => getBeatSpans(meter).map(() => ({ grid: 'eighths', notes: [] })));
}

export function createBlankGroove(): Groove {
  const meter = { numerator: 4, denominator: 4 } as const;
  return { title: '', instructions: '', bpm: 90, goalBpm: null, meter, swing: null, bars: createEmptyBars(meter, 1) };
}
