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
  const tracks = [...drumParts, ...backingTracks];
  const trackLimit = INPUT_LIMITS.notesPerSecond / tracks.length;
  if (!tracks.every(({ notes }) => isSparse(notes, trackLimit))) {
    const noteCountsBySecond = new Map<number, number>();
    yield* mapTasks(tracks, ({ notes }) => countNotesBySecond(notes, noteCountsBySecond));
  }
  yield 1;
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

/** Returns true when a sample of `notes`, which are sorted, proves that no second has more than `maximumCount`. */
function isSparse(notes: readonly { timeMs: number }[], maximumCount: number): boolean {
  // More than twice `stride` consecutive notes include two consecutive samples.
  const stride = Math.floor(maximumCount / 2);
  if (stride === 0) return false;
  for (let index = stride; index < notes.length; index += stride) {
    if (notes[index].timeMs - notes[index - stride].timeMs < 1000) return false;
  }
  return true;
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
