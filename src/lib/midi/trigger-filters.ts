import type { LaneId } from '../score/lanes';

export type TriggerFilter = {
  /** A softer note is crosstalk, unless it matches a written soft note. */
  minVelocity: number;
  /** A note that follows the lane's previous hit sooner than this is a double trigger. */
  retriggerMs: number;
};

/** A lane without an entry uses `DEFAULT_TRIGGER_FILTER`. */
export type TriggerFilters = Partial<Record<LaneId, TriggerFilter>>;

/** Keeps ghost notes, from about velocity 20, and flams, from about 20 ms. */
export const DEFAULT_TRIGGER_FILTER: TriggerFilter = { minVelocity: 15, retriggerMs: 15 };

export const MAX_RETRIGGER_MS = 100;

export function getTriggerFilter(filters: TriggerFilters, lane: LaneId): TriggerFilter {
  return filters[lane] ?? DEFAULT_TRIGGER_FILTER;
}
