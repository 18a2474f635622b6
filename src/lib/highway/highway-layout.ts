import { clamp } from '../math';
import type { HighwayLanes } from './highway-lanes';
import type { LaneId } from '../score/lanes';

/** Size of the far end relative to the strike line. */
export const FAR_SCALE = 0.46;

/** Room for the rails and their glow. */
const SIDE_MARGIN = 3;
const MAX_ASPECT_RATIO = 1.5;
/** A short view may exceed `MAX_ASPECT_RATIO` up to this width, which keeps its pads wide enough for thumbs. */
const SHORT_VIEW_WIDTH = 660;
/** Keeps the notes of a highway with few lanes in proportion on a tablet. */
const MAX_PAD_WIDTH = 190;
const LEGEND_HEIGHT = 26;
const PAD_MARGIN = 4;
/** A passed note stops at this fraction of the way from the strike line to the pads. */
const RUN_OUT_TRAVEL_RATIO = 0.7;

/**
 * A one-point perspective in view coordinates. A point at `scale` lies at `scale` times its strike-line
 * offset from the vanishing point (`centerX`, `horizonY`); the far end is at y = 0.
 */
export type HighwayLayout = {
  /** Left to right. */
  lanes: readonly LaneId[];
  hasKickBar: boolean;
  centerX: number;
  horizonY: number;
  strikeY: number;
  /** At the strike line. */
  laneWidth: number;
  /** Scale of the near end, between the strike line and the pads. */
  nearScale: number;
  padY: number;
  padHeight: number;
};

type LayoutOptions = HighwayLanes & { width: number; height: number; isLeftHanded: boolean; arePadsCollapsed: boolean };

export function layoutHighway(options: LayoutOptions): HighwayLayout {
  const { width, height, lanes, hasKickBar, isLeftHanded, arePadsCollapsed } = options;
  const padHeight = arePadsCollapsed ? LEGEND_HEIGHT : clamp(0.16 * height, 56, 132);
  const padY = height - padHeight;
  const runOutHeight = clamp(0.075 * height, 26, 56);
  const strikeY = Math.max(1, padY - PAD_MARGIN - runOutHeight);
  const horizonDistance = strikeY / (1 - FAR_SCALE);
  const nearScale = 1 + runOutHeight / horizonDistance;
  const nearWidth = Math.min(
    width - 2 * SIDE_MARGIN,
    Math.max(SHORT_VIEW_WIDTH, MAX_ASPECT_RATIO * height),
    lanes.length * MAX_PAD_WIDTH,
  );
  return {
    lanes: isLeftHanded ? [...lanes].reverse() : lanes,
    hasKickBar,
    centerX: width / 2,
    horizonY: strikeY - horizonDistance,
    strikeY,
    laneWidth: nearWidth / nearScale / lanes.length,
    nearScale,
    padY,
    padHeight,
  };
}

/** Returns the scale at `depth`, which is 0 at the strike line, 1 at the far end and negative past the line. */
export function getDepthScale({ nearScale }: HighwayLayout, depth: number): number {
  'worklet';
  const distance = depth * (1 / FAR_SCALE - 1);
  if (depth >= 0) return 1 / (1 + distance);
  // Notes decelerate past the line; at full speed they would leave the view before they are judged as missed.
  const maxTravel = RUN_OUT_TRAVEL_RATIO * (nearScale - 1);
  return 1 + maxTravel * Math.tanh(-distance / maxTravel);
}

/** Returns the signed distance, in lanes, from the centre of the highway to the centre of `lane`. */
export function getLaneOffset({ lanes }: HighwayLayout, lane: LaneId): number {
  'worklet';
  return lanes.indexOf(lane) - (lanes.length - 1) / 2;
}

export function projectPoint(layout: HighwayLayout, laneOffset: number, scale: number): { x: number; y: number } {
  'worklet';
  const { centerX, laneWidth, horizonY, strikeY } = layout;
  return { x: centerX + laneOffset * laneWidth * scale, y: horizonY + (strikeY - horizonY) * scale };
}

/** Adjacent frames touch, so the pad row has no gaps that ignore a finger. */
export function getPadFrame(
  layout: HighwayLayout,
  lane: LaneId,
): { x: number; y: number; width: number; height: number } {
  const { x } = projectPoint(layout, getLaneOffset(layout, lane) - 0.5, layout.nearScale);
  return { x, y: layout.padY, width: layout.laneWidth * layout.nearScale, height: layout.padHeight };
}

/** Returns the lane whose pad or surface contains the point. The outer lanes extend half a lane outwards. */
export function findLaneAtPoint(layout: HighwayLayout, x: number, y: number): LaneId | null {
  const { lanes, centerX, laneWidth, horizonY, strikeY, nearScale } = layout;
  const scale = Math.min(nearScale, (y - horizonY) / (strikeY - horizonY));
  const laneOffset = (x - centerX) / (laneWidth * scale);
  if (Math.abs(laneOffset) > (lanes.length + 1) / 2) return null;
  return lanes[clamp(Math.floor(laneOffset + lanes.length / 2), 0, lanes.length - 1)];
}
