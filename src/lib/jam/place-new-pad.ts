import { getMedian } from '../math';
import { constrainPad, getPadGap, MIN_PAD_DIAMETER, type PlacedPad, type StageSize } from './pad-geometry';
import type { DrumVoice } from '../score/voices';

const GRID_STEP_COUNT = 24;
const SHRINK_FACTOR = 0.85;
/** Losing one point of diameter costs as much as moving this many points. */
const SHRINK_COST = 5;

/** Returns the distance from the rim of `pad` to the nearest other rim; negative means an overlap. */
function getClearance(pad: PlacedPad, others: readonly PlacedPad[]): number {
  return Math.min(...others.map((other) => getPadGap(pad, other)));
}

function createCandidates(voice: DrumVoice, diameter: number, stage: StageSize): PlacedPad[] {
  const fractions = Array.from({ length: GRID_STEP_COUNT + 1 }, (_, step) => step / GRID_STEP_COUNT);
  return fractions.flatMap((y) =>
    fractions.map((x) => constrainPad({ voice, diameter, x: x * stage.width, y: y * stage.height }, stage)),
  );
}

/** Returns a pad in the largest free area. It has the median size of `pads`, or less when that does not fit. */
export function placeNewPad(voice: DrumVoice, pads: readonly PlacedPad[], stage: StageSize): PlacedPad {
  for (let diameter = getMedian(pads.map((pad) => pad.diameter)); ; diameter *= SHRINK_FACTOR) {
    const pad = createCandidates(voice, diameter, stage).reduce((best, candidate) =>
      getClearance(candidate, pads) > getClearance(best, pads) ? candidate : best,
    );
    if (getClearance(pad, pads) > 0 || diameter <= MIN_PAD_DIAMETER) return pad;
  }
}

/**
 * Returns the pad most like `pad` that overlaps none of `others`, or `pad` when the stage is full.
 * `slots` are further positions to try, for gaps that fit a pad too tightly for the grid to find.
 */
export function placePadNear(
  pad: PlacedPad,
  others: readonly PlacedPad[],
  slots: readonly PlacedPad[],
  stage: StageSize,
): PlacedPad {
  const { voice } = pad;
  const candidates = slots.map((slot) => ({ ...slot, voice, diameter: Math.min(slot.diameter, pad.diameter) }));
  for (let diameter = pad.diameter; diameter >= MIN_PAD_DIAMETER * SHRINK_FACTOR; diameter *= SHRINK_FACTOR) {
    candidates.push(constrainPad({ ...pad, diameter }, stage), ...createCandidates(voice, diameter, stage));
  }
  const getCost = ({ x, y, diameter }: PlacedPad): number =>
    Math.hypot(x - pad.x, y - pad.y) + SHRINK_COST * (pad.diameter - diameter);
  candidates.sort((first, second) => getCost(first) - getCost(second));
  return candidates.find((candidate) => others.every((other) => getPadGap(candidate, other) >= 0)) ?? pad;
}
