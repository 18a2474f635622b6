import { getMedian } from '../math';
import { constrainPad, getPadGap, MIN_PAD_DIAMETER, type PlacedPad, type StageSize } from './pad-geometry';
import type { DrumVoice } from '../score/voices';

const GRID_STEP_COUNT = 24;
const SHRINK_FACTOR = 0.85;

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
