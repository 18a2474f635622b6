import type { Size } from '@/hooks/use-measured-size';
import { LANE_IDS, LANE_LABELS, type LaneId } from '@/lib/score/lanes';

import type { Pad } from './pad';

/** Room around the outermost pads for their hit glow. */
const MARGIN = 8;
const MAX_PAD_RADIUS = 190;
/** Spare width or height spreads the pads apart by at most this factor. */
const MAX_SPREAD = 1.3;

/** A pad centre and radius in the arbitrary units of one arrangement. */
type Placement = { lane: LaneId; x: number; y: number; radius: number };

/** The kit as the drummer sees it. */
const WIDE_KIT: Placement[] = [
  { lane: 'crash', x: 240, y: 86, radius: 86 },
  { lane: 'tom1', x: 440, y: 88, radius: 80 },
  { lane: 'tom2', x: 620, y: 88, radius: 80 },
  { lane: 'ride', x: 850, y: 98, radius: 98 },
  { lane: 'hihat', x: 100, y: 270, radius: 100 },
  { lane: 'snare', x: 325, y: 288, radius: 104 },
  { lane: 'kick', x: 560, y: 288, radius: 108 },
  { lane: 'tom3', x: 790, y: 302, radius: 92 },
];

const TALL_KIT: Placement[] = [
  { lane: 'crash', x: 100, y: 100, radius: 100 },
  { lane: 'tom1', x: 310, y: 112, radius: 94 },
  { lane: 'ride', x: 520, y: 100, radius: 100 },
  { lane: 'hihat', x: 102, y: 316, radius: 102 },
  { lane: 'tom2', x: 312, y: 314, radius: 94 },
  { lane: 'tom3', x: 520, y: 316, radius: 100 },
  { lane: 'snare', x: 182, y: 540, radius: 120 },
  { lane: 'kick', x: 438, y: 540, radius: 120 },
];

/** Returns `lanes` in centred rows of at most `columnCount`. */
function arrangeInRows(lanes: readonly LaneId[], columnCount: number): Placement[] {
  // A second row that is one pad shorter nests between the pads of the first.
  const rowHeight = lanes.length === 2 * columnCount - 1 ? 0.88 : 1;
  return lanes.map((lane, index) => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, lanes.length - row * columnCount);
    return { lane, x: (index % columnCount) - (rowLength - 1) / 2, y: row * rowHeight, radius: 0.47 };
  });
}

function fitPlacements(placements: readonly Placement[], { width, height }: Size): Pad[] {
  const left = Math.min(...placements.map(({ x, radius }) => x - radius));
  const right = Math.max(...placements.map(({ x, radius }) => x + radius));
  const top = Math.min(...placements.map(({ y, radius }) => y - radius));
  const bottom = Math.max(...placements.map(({ y, radius }) => y + radius));
  const widthScale = (width - 2 * MARGIN) / (right - left);
  const heightScale = (height - 2 * MARGIN) / (bottom - top);
  const scale = Math.max(0, Math.min(widthScale, heightScale, MAX_PAD_RADIUS / placements[0].radius));
  return placements.map(({ lane, x, y, radius }) => {
    const centerX = width / 2 + (x - (left + right) / 2) * Math.min(widthScale, scale * MAX_SPREAD);
    const centerY = height / 2 + (y - (top + bottom) / 2) * scale;
    const diameter = 2 * radius * scale;
    const frame = { x: centerX - diameter / 2, y: centerY - diameter / 2, width: diameter, height: diameter };
    return { id: lane, lane, label: LANE_LABELS[lane], frame };
  });
}

/** A kit-shaped arrangement wins over plain rows unless the rows' pads are this much larger. */
const KIT_SHAPE_PREFERENCE = 1.2;

/** Arranges the pads of `lanes`, which must not be empty, as large as `size` allows. */
export function layoutKitPads(lanes: readonly LaneId[], size: Size, isLeftHanded: boolean): Pad[] {
  const orderedLanes = WIDE_KIT.map(({ lane }) => lane).filter((lane) => lanes.includes(lane));
  const kitShapes = orderedLanes.length === LANE_IDS.length ? [WIDE_KIT, TALL_KIT] : [];
  const singleRow = arrangeInRows(
    LANE_IDS.filter((lane) => lanes.includes(lane)),
    orderedLanes.length,
  );
  const grids = [2, 3].map((rowCount) =>
    arrangeInRows(orderedLanes, Math.max(2, Math.ceil(orderedLanes.length / rowCount))),
  );
  const candidates = [...kitShapes, singleRow, ...grids].map((placements) => {
    const pads = fitPlacements(placements, size);
    const totalWidth = pads.reduce((sum, pad) => sum + pad.frame.width, 0);
    return { pads, rank: totalWidth * (kitShapes.includes(placements) ? KIT_SHAPE_PREFERENCE : 1) };
  });
  const { pads } = candidates.reduce((best, candidate) => (candidate.rank > best.rank ? candidate : best));
  if (!isLeftHanded) return pads;
  return pads.map((pad) => ({ ...pad, frame: { ...pad.frame, x: size.width - pad.frame.x - pad.frame.width } }));
}
