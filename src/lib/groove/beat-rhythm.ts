import { type BeatSpan, type GrooveBeat, type GrooveNote, STEP_TICKS } from './groove';

/** Longest first. */
const NOTE_VALUES = [
  { ticks: 36, type: 'quarter', isDotted: true },
  { ticks: 24, type: 'quarter', isDotted: false },
  { ticks: 18, type: 'eighth', isDotted: true },
  { ticks: 12, type: 'eighth', isDotted: false },
  { ticks: 9, type: '16th', isDotted: true },
  { ticks: 6, type: '16th', isDotted: false },
  { ticks: 3, type: '32nd', isDotted: false },
] as const;
const TUPLET_RATIO = 3 / 2;

/** A chord, or a rest without `notes`. `tick` counts from the start of the beat. */
export type BeatEvent = {
  tick: number;
  durationTicks: number;
  value: (typeof NOTE_VALUES)[number];
  notes: GrooveNote[];
};

export type BeatRhythm = { tupletCount: 3 | 6 | null; events: BeatEvent[] };

/** Fills the beat with chords and rests. A chord lasts until the next one, or as long as one note value can. */
export function getBeatRhythm({ notes }: GrooveBeat, { tickCount }: BeatSpan): BeatRhythm {
  const tupletCount = getTupletCount(notes);
  const ratio = tupletCount ? TUPLET_RATIO : 1;
  const events: BeatEvent[] = [];
  for (let tick = 0; tick < tickCount;) {
    const gapTicks = (notes.find((note) => note.tick > tick)?.tick ?? tickCount) - tick;
    const value = NOTE_VALUES.find(({ ticks }) => ticks <= gapTicks * ratio) ?? NOTE_VALUES[NOTE_VALUES.length - 1];
    const durationTicks = value.ticks / ratio;
    events.push({ tick, durationTicks, value, notes: notes.filter((note) => note.tick === tick) });
    tick += durationTicks;
  }
  return { tupletCount, events };
}

function getTupletCount(notes: readonly GrooveNote[]): BeatRhythm['tupletCount'] {
  if (notes.every(({ tick }) => tick % STEP_TICKS.thirtySeconds === 0)) return null;
  return notes.every(({ tick }) => tick % STEP_TICKS.triplets === 0) ? 3 : 6;
}

/** Returns the grace chords that precede `notes`: none, one for flams, or two when there is a drag. */
export function getGraceChords(notes: readonly GrooveNote[]): GrooveNote[][] {
  const dragNotes = notes.filter(({ ornament }) => ornament === 'drag');
  const ornamentedNotes = notes.filter(({ ornament }) => ornament === 'flam' || ornament === 'drag');
  return [dragNotes, ornamentedNotes].filter((chord) => chord.length > 0);
}
