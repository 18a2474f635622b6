import type { Size } from '@/hooks/use-measured-size';
import { LANE_IDS, LANE_LABELS, type LaneId } from '@/lib/score/lanes';
import { splitIntoChunks } from '@/lib/split-into-chunks';

import type { Pad } from './pad';

/** Room around the outermost pads for their hit glow. */
const MARGIN = 8;
const MAX_PAD_RADIUS = 190;
/** Spare width spreads the pads of several rows apart by at most this factor. */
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

/** With more pads than this, `GROOVE_LANES` get the bottom row, so that they stay under the thumbs in every piece. */
const MAX_SQUARE_GRID_COUNT = 4;
const GROOVE_LANES: readonly LaneId[] = ['hihat', 'snare', 'kick'];
const UPPER_LANES: readonly LaneId[] = ['crash', 'tom1', 'tom2', 'tom3', 'ride'];
/** The distance between two rows whose pads nest, in pad spacings. */
const NESTED_ROW_DISTANCE = 0.88;

/** Centres each of `rows`, from top to bottom. */
function arrangeInRows(rows: readonly LaneId[][]): Placement[] {
  let y = 0;
  return rows.flatMap((lanes, rowIndex) => {
    if (rowIndex > 0) y += (lanes.length + rows[rowIndex - 1].length) % 2 === 1 ? NESTED_ROW_DISTANCE : 1;
    return lanes.map((lane, index) => ({ lane, x: index - (lanes.length - 1) / 2, y, radius: 0.47 }));
  });
}

/** Returns the ways to divide `lanes` into rows. */
function listRowDivisions(lanes: readonly LaneId[]): LaneId[][][] {
  const selectLanes = (order: readonly LaneId[]): LaneId[] => order.filter((lane) => lanes.includes(lane));
  const singleRow = [selectLanes(LANE_IDS)];
  const [upperLanes, grooveLanes] = [UPPER_LANES, GROOVE_LANES].map(selectLanes);
  if (lanes.length <= MAX_SQUARE_GRID_COUNT) return [singleRow, splitIntoChunks([...upperLanes, ...grooveLanes], 2)];
  const upperRows = splitIntoChunks(upperLanes, Math.ceil(upperLanes.length / 2));
  return [singleRow, [upperLanes, grooveLanes], [...upperRows, grooveLanes]];
}

function fitPlacements(placements: readonly Placement[], { width, height }: Size): Pad[] {
  const left = Math.min(...placements.map(({ x, radius }) => x - radius));
  const right = Math.max(...placements.map(({ x, radius }) => x + radius));
  const top = Math.min(...placements.map(({ y, radius }) => y - radius));
  const bottom = Math.max(...placements.map(({ y, radius }) => y + radius));
  const widthScale = (width - 2 * MARGIN) / (right - left);
  const heightScale = (height - 2 * MARGIN) / (bottom - top);
  const scale = Math.max(0, Math.min(widthScale, heightScale, MAX_PAD_RADIUS / placements[0].radius));
  // A single row spans the whole width, which brings its outer pads under the thumbs of a phone in landscape.
  const isSingleRow = placements.every(({ y }) => y === placements[0].y);
  const spacingScale = isSingleRow ? widthScale : Math.min(widthScale, scale * MAX_SPREAD);
  return placements.map(({ lane, x, y, radius }) => {
    const centerX = width / 2 + (x - (left + right) / 2) * spacingScale;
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
  const kitShapes = lanes.length === LANE_IDS.length ? [WIDE_KIT, TALL_KIT] : [];
  const candidates = [...kitShapes, ...listRowDivisions(lanes).map(arrangeInRows)].map((placements) => {
    const pads = fitPlacements(placements, size);
    const totalWidth = pads.reduce((sum, pad) => sum + pad.frame.width, 0);
    return { pads, rank: totalWidth * (kitShapes.includes(placements) ? KIT_SHAPE_PREFERENCE : 1) };
  });
  const { pads } = candidates.reduce((best, candidate) => (candidate.rank > best.rank ? candidate : best));
  if (!isLeftHanded) return pads;
  return pads.map((pad) => ({ ...pad, frame: { ...pad.frame, x: size.width - pad.frame.x - pad.frame.width } }));
}
