import type { TimeSpan } from '../score/score';

/** Bounds the number of passes that are scheduled at once. */
export const MIN_LOOP_MS = 500;

/** The A/B marks on a backing track: none, only A, or both. */
export type LoopMarks = { startMs: number; endMs: number | null } | null;

export function getMarkedLoop(marks: LoopMarks): TimeSpan | null {
  return marks && marks.endMs !== null ? { startMs: marks.startMs, endMs: marks.endMs } : null;
}

/** Returns the marks after one press of the A/B control. A second mark too close to the first cancels it. */
export function advanceLoopMarks(marks: LoopMarks, positionMs: number): LoopMarks {
  if (!marks) return { startMs: positionMs, endMs: null };
  if (marks.endMs !== null || Math.abs(positionMs - marks.startMs) < MIN_LOOP_MS) return null;
  return { startMs: Math.min(marks.startMs, positionMs), endMs: Math.max(marks.startMs, positionMs) };
}
