import { buildBars, getMeterTicks } from './bars';
import { LANE_IDS, type LaneId } from './lanes';
import type { Meter, NoteEvent, Score, TempoMap } from './score';
import { buildTempoMap, convertTickToMs } from './tempo-map';

const TICKS_PER_QUARTER = 480;
const ROLL_STROKES_PER_QUARTER = 8;

type Stroke = Pick<NoteEvent, 'velocity' | 'articulation' | 'dynamic' | 'ornament'>;

const STROKES: Record<string, Stroke | undefined> = {
  x: { velocity: 92 },
  X: { velocity: 122, dynamic: 'accent' },
  g: { velocity: 40, dynamic: 'ghost' },
  o: { velocity: 96, articulation: 'open' },
  p: { velocity: 80, articulation: 'pedal' },
  s: { velocity: 92, articulation: 'sideStick' },
  b: { velocity: 100, articulation: 'bell' },
  f: { velocity: 104, ornament: 'flam' },
  d: { velocity: 104, ornament: 'drag' },
  r: { velocity: 80, ornament: 'roll' },
  z: { velocity: 92, ornament: 'buzz' },
};

/**
 * Drum tablature with one row per lane. `|` separates bars, spaces are ignored, and a bar's characters
 * divide it equally: `-` rest, `x` stroke, `X` accent, `g` ghost, `o` open, `p` pedal, `s` side stick,
 * `b` bell, `f` flam, `d` drag, `r` roll, `z` buzz, `=` lengthens the written note before it.
 * A row with fewer bars than the pattern repeats.
 */
export type PatternRows = Partial<Record<LaneId, string>>;

export type Pattern = {
  rows: PatternRows;
  bpm: number;
  title?: string;
  /** Defaults to 4/4. */
  meter?: Meter;
  /** Defaults to the bar count of the longest row. */
  barCount?: number;
};

/** Returns the bar count of the longest row. */
export function countRowBars(rows: PatternRows): number {
  return Math.max(1, ...Object.values(rows).map((row) => row.split('|').length));
}

function splitRow(row: string): string[] {
  return row.replace(/\s/g, '').split('|');
}

/** Returns rows that hold the bars of `rows` at `barIndices`, in that order. */
export function selectRowBars(rows: PatternRows, barIndices: readonly number[]): PatternRows {
  return Object.fromEntries(
    Object.entries(rows).map(([lane, row]) => {
      const bars = splitRow(row);
      return [lane, barIndices.map((index) => bars[index % bars.length]).join('|')];
    }),
  );
}

type BarGrid = { tempoMap: TempoMap; barCount: number; barTicks: number };

function buildLaneNotes(lane: LaneId, row: string, { tempoMap, barCount, barTicks }: BarGrid): NoteEvent[] {
  const bars = splitRow(row);
  const notes: NoteEvent[] = [];
  for (let bar = 0; bar < barCount; bar++) {
    [...bars[bar % bars.length]].forEach((symbol, index, symbols) => {
      if (symbol === '-') return;
      const tick = Math.round((bar + index / symbols.length) * barTicks);
      const endTick = tick + barTicks / symbols.length;
      if (symbol === '=' && notes.length > 0) {
        notes[notes.length - 1].tieEndTick = Math.round(endTick);
        return;
      }
      const stroke = STROKES[symbol];
      if (!stroke) throw new Error(`Unknown pattern symbol "${symbol}" in lane ${lane}, bar ${bar + 1}`);
      const note: NoteEvent = { ...stroke, lane, bar, tick, timeMs: convertTickToMs(tempoMap, tick) };
      if (note.ornament === 'roll' || note.ornament === 'buzz') {
        note.rollEndMs = convertTickToMs(tempoMap, endTick);
        note.rollStrokeMs = convertTickToMs(tempoMap, TICKS_PER_QUARTER / ROLL_STROKES_PER_QUARTER);
      }
      notes.push(note);
    });
  }
  return notes;
}

export function buildPatternScore(pattern: Pattern): Score {
  const { rows, bpm, title = '', meter = { numerator: 4, denominator: 4 } } = pattern;
  const barCount = pattern.barCount ?? countRowBars(rows);
  const barTicks = getMeterTicks(meter, TICKS_PER_QUARTER);
  const tempoMap = buildTempoMap([{ tick: 0, bpm }], TICKS_PER_QUARTER);
  const notes = LANE_IDS.flatMap((lane) => buildLaneNotes(lane, rows[lane] ?? '', { tempoMap, barCount, barTicks }));
  notes.sort((first, second) => first.tick - second.tick);
  return {
    ...tempoMap,
    title,
    offsetMs: 0,
    bars: buildBars(tempoMap, [{ tick: 0, ...meter }], barCount * barTicks - 1),
    drumParts: [{ name: 'Drums', notes }],
    backingTracks: [],
  };
}
