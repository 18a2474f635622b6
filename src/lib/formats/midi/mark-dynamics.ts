import type { LaneId } from '../../score/lanes';
import type { NoteEvent } from '../../score/score';
import type { Task } from '../../task';
import { ITEMS_PER_STEP } from '../task-steps';

/** Drum parts do not mark the dynamics of kicks and crashes. */
const MARKED_LANES: readonly LaneId[] = ['snare', 'hihat', 'ride', 'tom1', 'tom2', 'tom3'];
const VELOCITY_COUNT = 128;
/** The quantile that represents a full stroke, even in a groove that is mostly ghost notes. */
const FULL_STROKE_QUANTILE = 0.9;
const GHOST_RATIO = 0.65;
const MAXIMUM_GHOST_VELOCITY = 60;
const ACCENT_MARGIN = 24;
const MINIMUM_ACCENT_VELOCITY = 105;

type LaneDynamics = { histogram: number[]; ghostVelocity: number; accentVelocity: number };

/**
 * Marks the notes that stand out from the other plain strokes of their lane: much softer snare strokes as ghost
 * notes, much louder strokes as accents. The thresholds are relative, so a uniformly loud or soft part has no marks.
 */
export function* markDynamics(notes: readonly NoteEvent[]): Task<void> {
  const lanes: Partial<Record<LaneId, LaneDynamics>> = {};
  for (const lane of MARKED_LANES) {
    lanes[lane] = { histogram: new Array<number>(VELOCITY_COUNT).fill(0), ghostVelocity: 0, accentVelocity: 0 };
  }
  for (let startIndex = 0; startIndex < notes.length; startIndex += ITEMS_PER_STEP) {
    yield (0.5 * startIndex) / notes.length;
    const endIndex = Math.min(notes.length, startIndex + ITEMS_PER_STEP);
    for (let index = startIndex; index < endIndex; index++) {
      const note = notes[index];
      const dynamics = lanes[note.lane];
      if (dynamics && !note.articulation) dynamics.histogram[note.velocity]++;
    }
  }

  if (lanes.snare) {
    const fullVelocity = getQuantileVelocity(lanes.snare.histogram, FULL_STROKE_QUANTILE, 0);
    lanes.snare.ghostVelocity = Math.min(MAXIMUM_GHOST_VELOCITY, Math.floor(fullVelocity * GHOST_RATIO));
  }
  for (const dynamics of Object.values(lanes)) {
    const medianVelocity = getQuantileVelocity(dynamics.histogram, 0.5, dynamics.ghostVelocity + 1);
    dynamics.accentVelocity = Math.max(MINIMUM_ACCENT_VELOCITY, medianVelocity + ACCENT_MARGIN);
  }

  for (let startIndex = 0; startIndex < notes.length; startIndex += ITEMS_PER_STEP) {
    yield 0.5 + (0.5 * startIndex) / notes.length;
    const endIndex = Math.min(notes.length, startIndex + ITEMS_PER_STEP);
    for (let index = startIndex; index < endIndex; index++) {
      const note = notes[index];
      const { velocity } = note;
      if (velocity > MAXIMUM_GHOST_VELOCITY && velocity < MINIMUM_ACCENT_VELOCITY) continue;
      const dynamics = lanes[note.lane];
      if (!dynamics || note.articulation) continue;
      if (velocity <= dynamics.ghostVelocity) note.dynamic = 'ghost';
      else if (velocity >= dynamics.accentVelocity) note.dynamic = 'accent';
    }
  }
}

/** Returns the `quantile` of the velocities in `histogram` that are at least `minimumVelocity`. */
function getQuantileVelocity(histogram: number[], quantile: number, minimumVelocity: number): number {
  const rank = quantile * histogram.slice(minimumVelocity).reduce((sum, count) => sum + count, 0);
  let velocity = minimumVelocity;
  let noteCount = histogram[velocity];
  while (noteCount < rank) noteCount += histogram[++velocity];
  return velocity;
}
