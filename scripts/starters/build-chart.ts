import { DIFFICULTIES } from '@/lib/formats/song/song';
import type { LaneId } from '@/lib/score/lanes';
import type { NoteEvent, Score } from '@/lib/score/score';

import { reduceNotes } from './reduce-notes';

/** The .chart note type of each lane, then its cymbal marker. */
const NOTE_TYPES: Record<LaneId, number[]> = {
  kick: [0],
  snare: [1],
  hihat: [2, 66],
  tom1: [2],
  ride: [3, 67],
  tom2: [3],
  crash: [4, 68],
  tom3: [4],
};

/** Added to a pad's note type to get its modifier. */
const DYNAMIC_OFFSETS = { accent: 33, ghost: 39 };

function formatNote({ tick, lane, dynamic }: NoteEvent): string[] {
  const modifiers = dynamic ? [NOTE_TYPES[lane][0] + DYNAMIC_OFFSETS[dynamic]] : [];
  return [...NOTE_TYPES[lane], ...modifiers].map((type) => `${tick} = N ${type} 0`);
}

function formatSection(name: string, lines: string[]): string {
  return [`[${name}]`, '{', ...lines.map((line) => `  ${line}`), '}', ''].join('\n');
}

/** Returns the notes.chart text of a 4/4 `score`, with four difficulties reduced from its drum part. */
export function buildChart({ ticksPerQuarter, tempoChanges, bars, drumParts }: Score): string {
  const notesByDifficulty = reduceNotes(drumParts[0].notes, ticksPerQuarter);
  const difficultySections = DIFFICULTIES.map((difficulty, index) =>
    formatSection(
      `${difficulty[0].toUpperCase()}${difficulty.slice(1)}Drums`,
      notesByDifficulty[index].flatMap(formatNote),
    ),
  );
  return [
    formatSection('Song', [`Resolution = ${ticksPerQuarter}`]),
    formatSection('SyncTrack', ['0 = TS 4', ...tempoChanges.map(({ tick, bpm }) => `${tick} = B ${bpm * 1000}`)]),
    formatSection(
      'Events',
      bars.filter((bar) => bar.section).map((bar) => `${bar.startTick} = E "section ${bar.section}"`),
    ),
    ...difficultySections,
  ].join('');
}
