/** Lanes in highway order, left to right. */
export const LANE_IDS = ['crash', 'hihat', 'snare', 'kick', 'tom1', 'tom2', 'tom3', 'ride'] as const;

export type LaneId = (typeof LANE_IDS)[number];

/** Maps a lane that the kit lacks to the lane that plays its notes. */
export type LaneSubstitutions = Partial<Record<LaneId, LaneId>>;

export const CYMBAL_LANES: readonly LaneId[] = ['crash', 'hihat', 'ride'];
export const TIMEKEEPING_LANES: readonly LaneId[] = ['hihat', 'ride'];
/** In the order of a descending fill. */
export const HAND_DRUM_LANES: readonly LaneId[] = ['snare', 'tom1', 'tom2', 'tom3'];

export const LANE_LABELS: Record<LaneId, string> = {
  crash: 'Crash',
  hihat: 'Hi-hat',
  snare: 'Snare',
  kick: 'Kick',
  tom1: 'Tom 1',
  tom2: 'Tom 2',
  tom3: 'Tom 3',
  ride: 'Ride',
};
