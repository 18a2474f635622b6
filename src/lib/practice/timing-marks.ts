import type { Feedback } from '../engine/playback';

const MARK_COUNT = 8;

export type TimingMark = { noteIndex: number; errorMs: number };

/** Returns the latest marks, newest first. A regrade replaces its note's mark, such as that of a flam's grace stroke. */
export function addTimingMark(marks: readonly TimingMark[], feedback: Feedback): readonly TimingMark[] {
  const { errorMs, noteIndices, isRegrade } = feedback;
  if (errorMs === null) return marks;
  const [noteIndex] = noteIndices;
  const replacedIndex = isRegrade ? marks.findIndex((mark) => mark.noteIndex === noteIndex) : -1;
  return [{ noteIndex, errorMs }, ...marks.filter((_, index) => index !== replacedIndex)].slice(0, MARK_COUNT);
}
