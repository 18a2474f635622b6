import { MAX_LEAD_QUARTERS } from '../engine/aligned-notes';
import { quantizeNotes } from '../notation/quantize';
import { analyzeTimingFeel } from '../notation/timing-feel';
import { LANE_IDS, type LaneId, TIMEKEEPING_LANES } from '../score/lanes';
import type { NoteEvent, Score } from '../score/score';
import { runTask } from '../task';

/** The bars with notes that are searched for a groove. */
const MAX_SEARCHED_BAR_COUNT = 32;
const MAX_CHORD_COUNT = 16;
const MIN_TIMEKEEPING_NOTE_COUNT = 3;
const FULL_GROOVE_RANK = 3;

export type GrooveChord = {
  /** Chords of one beat are beamed together. */
  beatIndex: number;
  /** 0 to 1 across the excerpt. */
  position: number;
  flagCount: number;
  lanes: LaneId[];
};

/** Groups the notes of the first bars. A stroke that is played just before a bar line belongs to the next bar. */
function groupFirstBars({ bars, drumParts, ticksPerQuarter }: Score): Map<number, NoteEvent[]> {
  const notesByBar = new Map<number, NoteEvent[]>();
  for (const note of drumParts[0].notes) {
    const isEarly =
      note.bar + 1 < bars.length && bars[note.bar].endTick - note.tick < MAX_LEAD_QUARTERS * ticksPerQuarter;
    const barIndex = isEarly ? note.bar + 1 : note.bar;
    const notes = notesByBar.get(barIndex);
    if (notes) notes.push(note);
    else if (notesByBar.size < MAX_SEARCHED_BAR_COUNT) notesByBar.set(barIndex, [note]);
    else break;
  }
  return notesByBar;
}

/** Counts the parts of a groove that `notes` have: a kick, a snare and a hi-hat or ride that keeps time. */
function rankGroove(notes: readonly NoteEvent[]): number {
  const timekeepingNotes = notes.filter(({ lane }) => TIMEKEEPING_LANES.includes(lane));
  const drumCount = ['kick', 'snare'].filter((drum) => notes.some(({ lane }) => lane === drum)).length;
  return drumCount + Number(timekeepingNotes.length >= MIN_TIMEKEEPING_NOTE_COUNT);
}

function findGrooveBar(score: Score): { barIndex: number; notes: NoteEvent[] } {
  let best = { barIndex: 0, notes: [] as NoteEvent[], rank: -1 };
  for (const [barIndex, notes] of groupFirstBars(score)) {
    const rank = rankGroove(notes);
    if (rank > best.rank) best = { barIndex, notes, rank };
    if (rank === FULL_GROOVE_RANK) break;
  }
  return best;
}

/**
 * Returns the first groove of the default drum part, past any count-in or opening fill: one bar, or as many of its
 * beats as fit a cover. The text is compact, because the library index holds one per score.
 */
export function encodeFirstGroove(score: Score): string {
  const { barIndex, notes } = findGrooveBar(score);
  const feel = analyzeTimingFeel(notes, score.ticksPerQuarter);
  const [{ events, length }] = runTask(quantizeNotes({ ...score, bars: [score.bars[barIndex]] }, { notes }, feel));
  const chords = events.filter((event) => event.noteheads.length > 0);
  const endPosition = chords.at(MAX_CHORD_COUNT)?.beatPosition || length;
  const beatPositions = [...new Set(chords.map((chord) => chord.beatPosition))];
  return chords
    .filter((chord) => chord.position < endPosition)
    .map(({ beatPosition, position, value, noteheads }) => {
      const lanes = noteheads.flatMap(({ symbol }) => symbol.lane ?? []);
      const laneMask = lanes.reduce((mask, lane) => mask | (1 << LANE_IDS.indexOf(lane)), 0);
      const percentage = Math.round((100 * position) / endPosition);
      return [beatPositions.indexOf(beatPosition), percentage, value.flagCount, laneMask].join();
    })
    .join(' ');
}

export function decodeGroove(text: string): GrooveChord[] {
  return text
    .split(' ')
    .filter(Boolean)
    .map((chordText) => {
      const [beatIndex, percentage, flagCount, laneMask] = chordText.split(',').map(Number);
      const lanes = LANE_IDS.filter((_, index) => laneMask & (1 << index));
      return { beatIndex, position: percentage / 100, flagCount, lanes };
    });
}
