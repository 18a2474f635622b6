import type { Feedback } from '../engine/playback';

export const STROKE_LEVEL_COUNT = 24;

export type StrokeLevel = { noteIndex: number; velocity: number };

/** Returns the latest kit strokes, oldest first. A regrade replaces its note's stroke, such as a flam's grace stroke. */
export function addStrokeLevel(
  levels: readonly StrokeLevel[],
  { hit, noteIndices, isRegrade }: Feedback,
): readonly StrokeLevel[] {
  if (hit?.source !== 'kit') return levels;
  const [noteIndex] = noteIndices;
  const replacedIndex = isRegrade ? levels.findLastIndex((level) => level.noteIndex === noteIndex) : -1;
  const keptLevels = levels.filter((_, index) => index !== replacedIndex);
  return [...keptLevels, { noteIndex, velocity: hit.velocity }].slice(-STROKE_LEVEL_COUNT);
}
