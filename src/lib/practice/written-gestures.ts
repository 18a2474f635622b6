import { findLowerBound } from '../binary-search';
import { getAcceptedLanes } from '../engine/accepted-lanes';
import type { EngineSettings } from '../engine/engine-settings';
import { isRoll } from '../engine/exempt-spans';
import type { PlaybackPosition } from '../engine/timeline';
import type { LaneId } from '../score/lanes';
import type { NoteEvent, TimeSpan } from '../score/score';

/** A drummer who reads the part can be this far, in score time, behind or ahead of it. */
const TIMING_MARGIN_MS = 1000;

type Position = Pick<PlaybackPosition, 'timeMs' | 'passIndex'>;

export type PlayedPassage = {
  notes: readonly NoteEvent[];
  loopSpan: TimeSpan | null;
  /** The playhead at the first stroke, and after the last. */
  start: Position;
  end: Position;
};

function selectNotes(notes: readonly NoteEvent[], startMs: number, endMs: number): NoteEvent[] {
  const getIndex = (timeMs: number): number => findLowerBound(notes, timeMs, (note) => note.timeMs);
  return notes.slice(getIndex(startMs), getIndex(endMs));
}

/** Returns the notes that were due during `passage`, in playing order across loop passes. */
function getDueNotes({ notes, loopSpan, start, end }: PlayedPassage): NoteEvent[] {
  if (!loopSpan) return selectNotes(notes, start.timeMs - TIMING_MARGIN_MS, end.timeMs + TIMING_MARGIN_MS);
  const loopDurationMs = loopSpan.endMs - loopSpan.startMs;
  const dueNotes: NoteEvent[] = [];
  for (let passIndex = start.passIndex - 1; passIndex <= end.passIndex + 1; passIndex++) {
    const startMs = start.timeMs - TIMING_MARGIN_MS + (start.passIndex - passIndex) * loopDurationMs;
    const endMs = end.timeMs + TIMING_MARGIN_MS + (end.passIndex - passIndex) * loopDurationMs;
    dueNotes.push(...selectNotes(notes, Math.max(startMs, loopSpan.startMs), Math.min(endMs, loopSpan.endMs)));
  }
  return dueNotes;
}

/**
 * Returns whether strokes on `lanes` could have been read from `passage`. Any written note may have been omitted,
 * and a roll accounts for any number of strokes.
 */
export function isWrittenSequence(lanes: readonly LaneId[], passage: PlayedPassage, settings: EngineSettings): boolean {
  let matchCount = 0;
  for (const note of getDueNotes(passage)) {
    const acceptedLanes = getAcceptedLanes(note, settings);
    while (acceptedLanes.includes(lanes[matchCount])) {
      matchCount++;
      if (!isRoll(note)) break;
    }
  }
  return matchCount === lanes.length;
}
