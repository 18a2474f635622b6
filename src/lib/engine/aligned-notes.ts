import { findLowerBound } from '../binary-search';
import type { Bar, NoteEvent, Score } from '../score/score';
import { convertMsToTick } from '../score/tempo-map';

/** A human-played note that precedes a bar line by less than this, just under a 32nd note, is that downbeat. */
export const MAX_LEAD_QUARTERS = 0.1;
const MAX_LEAD_MS = 70;
/** A note exactly one 64th or one 32nd triplet before a bar line is written there. */
const WRITTEN_NOTES_PER_QUARTER = [12, 16];

/** `timeMs` and `bar` select the loops and entry points that include the note. It is due `leadMs` earlier. */
export type AlignedNote = NoteEvent & { leadMs?: number };

function isEarlyDownbeat(
  note: NoteEvent,
  nextBar: Pick<Bar, 'startTick' | 'startMs'>,
  ticksPerQuarter: number,
): boolean {
  const leadTicks = nextBar.startTick - note.tick;
  if (leadTicks >= MAX_LEAD_QUARTERS * ticksPerQuarter || nextBar.startMs - note.timeMs > MAX_LEAD_MS) return false;
  return !WRITTEN_NOTES_PER_QUARTER.includes(ticksPerQuarter / leadTicks);
}

/** Returns `notes`, in the same order, with each early downbeat moved into the bar that it starts. */
export function alignNotesToBars({ bars, ticksPerQuarter }: Score, notes: readonly NoteEvent[]): AlignedNote[] {
  const alignedNotes: AlignedNote[] = [...notes];
  let nextTimeMs = Infinity;
  for (let index = notes.length - 1; index >= 0; index--) {
    const note = notes[index];
    const bar = note.bar + 1;
    // A note never passes its successor, so the result stays sorted.
    if (bar < bars.length && bars[bar].startMs <= nextTimeMs && isEarlyDownbeat(note, bars[bar], ticksPerQuarter)) {
      alignedNotes[index] = { ...note, bar, timeMs: bars[bar].startMs, leadMs: bars[bar].startMs - note.timeMs };
    }
    nextTimeMs = alignedNotes[index].timeMs;
  }
  return alignedNotes;
}

/** Returns `notes`, in the same order, with those that are played just before the beat at `beatMs` moved onto it. */
export function alignNotesToBeat(score: Score, notes: readonly AlignedNote[], beatMs: number): AlignedNote[] {
  const alignedNotes = [...notes];
  const beat = { startMs: beatMs, startTick: Math.round(convertMsToTick(score, beatMs)) };
  let index = findLowerBound(notes, beatMs, (note) => note.timeMs) - 1;
  for (; index >= 0 && isEarlyDownbeat(notes[index], beat, score.ticksPerQuarter); index--) {
    alignedNotes[index] = { ...notes[index], timeMs: beatMs, leadMs: beatMs - getDueTimeMs(notes[index]) };
  }
  return alignedNotes;
}

/** Returns the score time at which `note` is sounded and judged. */
export function getDueTimeMs({ timeMs, leadMs = 0 }: AlignedNote): number {
  return timeMs - leadMs;
}
