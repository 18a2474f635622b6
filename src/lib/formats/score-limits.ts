import type { Bar, NoteEvent, Score } from '../score/score';
import type { Task } from '../task';
import { assertWithinLimit, INPUT_LIMITS } from './parse-error';
import { mapTasks } from './task-steps';

const NOTES_PER_STEP = 32_768;

type ScoreContent = Pick<Score, 'bars' | 'drumParts' | 'backingTracks'>;

/** Rejects a score that is too long or too dense to be laid out, drawn and scheduled without blocking. */
export function* assertPlayableSize({ bars, drumParts, backingTracks }: ScoreContent): Task<void> {
  assertWithinLimit('trackCount', drumParts.length + backingTracks.length);
  assertWithinLimit('beatCount', countBeats(bars));
  for (const { notes } of drumParts) {
    assertWithinLimit('drumNoteCount', notes.length);
    assertBarDensity(notes);
  }
  const noteCountsBySecond = new Map<number, number>();
  yield* mapTasks([...drumParts, ...backingTracks], ({ notes }) => countNotesBySecond(notes, noteCountsBySecond));
}

/** The highway works per beat of the meter and the quantiser per quarter note, so the larger count applies. */
function countBeats(bars: readonly Bar[]): number {
  return bars.reduce((sum, { numerator, denominator }) => sum + numerator * Math.max(1, 4 / denominator), 0);
}

function assertBarDensity(notes: readonly NoteEvent[]): void {
  const span = INPUT_LIMITS.notesPerBar;
  for (let index = span; index < notes.length; index++) {
    if (notes[index].bar === notes[index - span].bar) assertWithinLimit('notesPerBar', span + 1);
  }
}

function* countNotesBySecond(notes: readonly { timeMs: number }[], counts: Map<number, number>): Task<void> {
  let index = 0;
  let nextYieldIndex = NOTES_PER_STEP;
  while (index < notes.length) {
    const second = Math.floor(notes[index].timeMs / 1000);
    const endMs = (second + 1) * 1000;
    const startIndex = index++;
    while (index < notes.length && notes[index].timeMs < endMs) index++;
    const noteCount = (counts.get(second) ?? 0) + index - startIndex;
    assertWithinLimit('notesPerSecond', noteCount);
    counts.set(second, noteCount);
    if (index < nextYieldIndex) continue;
    yield index / notes.length;
    nextYieldIndex = index + NOTES_PER_STEP;
  }
}
