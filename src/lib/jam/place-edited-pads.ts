import type { JamPad } from './jam-layout';
import {
  arePadsOverlapping,
  constrainPad,
  convertToRelativePad,
  getPadGap,
  type PlacedPad,
  placePads,
  type StageSize,
} from './pad-geometry';

const GROWTH_STEP = 1.04;
const MAX_ITERATION_COUNT = 60;
/** Pads that are closer than this many points are pushed to twice this gap. */
const MIN_GAP = 2;

type IndexPair = [number, number];

/** Pushes the pads of each of `pairs` apart. Returns null when they do not fit on `stage`. */
function separatePads(
  initialPads: readonly PlacedPad[],
  pairs: readonly IndexPair[],
  stage: StageSize,
): PlacedPad[] | null {
  const pads = [...initialPads];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    let hasMoved = false;
    for (const [firstIndex, secondIndex] of pairs) {
      const first = pads[firstIndex];
      const second = pads[secondIndex];
      const gap = getPadGap(first, second);
      if (gap >= MIN_GAP) continue;
      const angle = Math.atan2(second.y - first.y, second.x - first.x);
      const offsetX = (MIN_GAP - gap / 2) * Math.cos(angle);
      const offsetY = (MIN_GAP - gap / 2) * Math.sin(angle);
      pads[firstIndex] = constrainPad({ ...first, x: first.x - offsetX, y: first.y - offsetY }, stage);
      pads[secondIndex] = constrainPad({ ...second, x: second.x + offsetX, y: second.y + offsetY }, stage);
      hasMoved = true;
    }
    if (!hasMoved) return pads;
  }
  return null;
}

function getRelativeArea(pads: readonly JamPad[]): number {
  return pads.reduce((sum, { w, h }) => sum + w * h, 0);
}

/**
 * Places the user's layout. On a stage of another shape `placePads` alone leaves the pads small, so they
 * grow and move apart until they cover the same fraction of the stage as when they were edited, or fill it.
 */
export function placeEditedPads(storedPads: readonly JamPad[], stage: StageSize): PlacedPad[] {
  const pairs = storedPads
    .flatMap((_, index) => Array.from({ length: index }, (_, otherIndex): IndexPair => [otherIndex, index]))
    .filter(([first, second]) => !arePadsOverlapping(storedPads[first], storedPads[second]));
  let pads = placePads(storedPads, stage);
  const relativePads = pads.map((pad) => convertToRelativePad(pad, stage));
  const maxGrowth = Math.sqrt(getRelativeArea(storedPads) / getRelativeArea(relativePads));
  for (let growth = GROWTH_STEP; growth <= maxGrowth; growth *= GROWTH_STEP) {
    const grownPads = pads.map((pad) => constrainPad({ ...pad, diameter: pad.diameter * GROWTH_STEP }, stage));
    const separatedPads = separatePads(grownPads, pairs, stage);
    if (!separatedPads) break;
    pads = separatedPads;
  }
  return pads;
}
