import type { LaneId } from '../score/lanes';
import type { Hand } from '../score/score';
import type { DrumVoice } from '../score/voices';

/** Closing the pedal shakes the hi-hat pad, which can trigger stick notes this long before or after the pedal note. */
export const PEDAL_CROSSTALK_MS = 30;

export type InputTime = {
  /** Native event time on the `performance.now()` clock. */
  timestampMs: number;
  /** Calibrated offset of the input that produced the event. */
  latencyMs: number;
};

/** One stroke from a touch pad or a kit, after mapping and trigger filtering. */
export type LaneHit = InputTime & {
  lane: LaneId;
  voice: DrumVoice;
  velocity: number;
  source: 'touch' | 'kit';
  /** Set only by left/right touch input; a note with the other hand is then a Miss. */
  hand?: Hand;
  /** The hit can match a note but is not a Miss when it matches none. */
  isPenaltyExempt?: boolean;
};
