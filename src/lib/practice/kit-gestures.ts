import type { LaneId, LaneSubstitutions } from '../score/lanes';

export const KIT_GESTURES = ['continue', 'retry', 'slower', 'faster'] as const;
export type KitGesture = (typeof KIT_GESTURES)[number];

/**
 * No sequence has a kick or snare or ends on a cymbal, unlike grooves, fills and endings. Each has its own order of
 * cymbals and toms, so they stay distinct on a kit with one of each.
 */
const GESTURE_LANES: Record<KitGesture, readonly LaneId[]> = {
  continue: ['crash', 'tom1', 'crash', 'tom1'],
  retry: ['tom1', 'hihat', 'hihat', 'tom1'],
  slower: ['crash', 'tom1', 'tom1', 'tom1'],
  faster: ['crash', 'crash', 'crash', 'tom1'],
};
export const GESTURE_HIT_COUNT = 4;

const LEADING_SILENCE_MS = 1000;
/** Closer hits are a chord, a flam or a fast fill. */
const MIN_INTERVAL_MS = 120;
const MAX_INTERVAL_MS = 800;
const MIN_TRAILING_SILENCE_MS = 600;
/** The trailing silence outlasts the gesture's own pulse, so a pattern that continues cancels it at any tempo. */
const TRAILING_INTERVAL_RATIO = 1.5;

/** The gesture takes effect only when no hit follows within `confirmationDelayMs`. */
export type GestureCandidate = { gesture: KitGesture; confirmationDelayMs: number };

export function getGestureLanes(gesture: KitGesture, laneSubstitutions: LaneSubstitutions): LaneId[] {
  return GESTURE_LANES[gesture].map((lane) => laneSubstitutions[lane] ?? lane);
}

/** Recognises four separate strokes with silence before and after them. */
export class KitGestureDetector {
  private readonly laneSubstitutions: LaneSubstitutions;
  private lastHitMs: number;
  /** The lanes hit since the last silence; null when they cannot be a gesture. */
  private lanes: LaneId[] | null = null;
  private maxIntervalMs = 0;

  /** The leading silence counts from `startTimeMs`, because the drummer may have been playing until then. */
  constructor(startTimeMs: number, laneSubstitutions: LaneSubstitutions) {
    this.lastHitMs = startTimeMs;
    this.laneSubstitutions = laneSubstitutions;
  }

  /** Returns the candidate that this hit completes. Every hit cancels the previous candidate. */
  addHit(lane: LaneId, timeMs: number): GestureCandidate | null {
    const intervalMs = timeMs - this.lastHitMs;
    this.lastHitMs = timeMs;
    const isSeparateStroke = intervalMs >= MIN_INTERVAL_MS && intervalMs <= MAX_INTERVAL_MS;
    if (intervalMs >= LEADING_SILENCE_MS) {
      this.lanes = [lane];
      this.maxIntervalMs = 0;
    } else if (this.lanes && this.lanes.length < GESTURE_HIT_COUNT && isSeparateStroke) {
      this.lanes.push(lane);
      this.maxIntervalMs = Math.max(this.maxIntervalMs, intervalMs);
    } else {
      this.lanes = null;
    }
    return this.findCandidate();
  }

  /** Returns the gestures that the hits since the last silence begin or complete. */
  getPossibleGestures(): KitGesture[] {
    const { lanes, laneSubstitutions } = this;
    if (!lanes) return [];
    return KIT_GESTURES.filter((gesture) => {
      const gestureLanes = getGestureLanes(gesture, laneSubstitutions);
      return lanes.every((lane, index) => lane === gestureLanes[index]);
    });
  }

  private findCandidate(): GestureCandidate | null {
    const gesture = this.lanes?.length === GESTURE_HIT_COUNT ? this.getPossibleGestures().at(0) : undefined;
    const confirmationDelayMs = Math.max(MIN_TRAILING_SILENCE_MS, TRAILING_INTERVAL_RATIO * this.maxIntervalMs);
    return gesture ? { gesture, confirmationDelayMs } : null;
  }
}
