import { LANE_IDS, LANE_LABELS, type LaneId, type LaneSubstitutions } from '../score/lanes';

/** Leaves four lanes: the cymbals, the snare, the kick and the toms. */
export const WIDE_LANE_SUBSTITUTIONS: LaneSubstitutions = { crash: 'hihat', ride: 'hihat', tom1: 'tom2', tom3: 'tom2' };

const WIDE_LANE_LABELS: Record<LaneId, string> = { ...LANE_LABELS, hihat: 'Cymbals', tom2: 'Toms' };

export type HighwayLanes = {
  /** Left to right for a right-handed player. */
  lanes: readonly LaneId[];
  /** The kick has no lane, and its notes span the highway. */
  hasKickBar: boolean;
};

type LaneOptions = {
  laneSubstitutions: LaneSubstitutions;
  automaticLanes: readonly LaneId[];
  prefersKickBar: boolean;
};

/** Omits each lane whose notes another lane or the app plays. */
export function selectHighwayLanes({ laneSubstitutions, automaticLanes, prefersKickBar }: LaneOptions): HighwayLanes {
  const playedLanes = LANE_IDS.filter((lane) => !laneSubstitutions[lane] && !automaticLanes.includes(lane));
  const hasKickBar = prefersKickBar && playedLanes.includes('kick') && playedLanes.length > 1;
  return { lanes: hasKickBar ? playedLanes.filter((lane) => lane !== 'kick') : playedLanes, hasKickBar };
}

export function getLaneLabel(lane: LaneId, hasWideLanes: boolean): string {
  return (hasWideLanes ? WIDE_LANE_LABELS : LANE_LABELS)[lane];
}
