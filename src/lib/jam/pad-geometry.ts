import { clamp } from '../math';
import type { JamPad, PadFrame } from './jam-layout';
import { type DrumVoice, VOICE_LANES } from '../score/voices';

export const MIN_PAD_DIAMETER = 44;
/** Points between the pads and the edge of the stage. */
const STAGE_MARGIN = 10;
/** The relative difference below which two aspect ratios are one stage shape. */
const SHAPE_TOLERANCE = 0.01;

export type StageSize = { width: number; height: number };

/** A pad on a stage of known size. `x` and `y` are its centre; all values are in points. */
export type PlacedPad = { voice: DrumVoice; x: number; y: number; diameter: number };

function getInnerSize({ width, height }: StageSize): StageSize {
  return {
    width: Math.max(MIN_PAD_DIAMETER, width - 2 * STAGE_MARGIN),
    height: Math.max(MIN_PAD_DIAMETER, height - 2 * STAGE_MARGIN),
  };
}

/** Returns the nearest pad that is wholly on the stage and at least `MIN_PAD_DIAMETER` wide. */
export function constrainPad(pad: PlacedPad, stage: StageSize): PlacedPad {
  const { width, height } = getInnerSize(stage);
  const diameter = clamp(pad.diameter, MIN_PAD_DIAMETER, Math.min(width, height));
  const radius = diameter / 2;
  return {
    voice: pad.voice,
    x: clamp(pad.x, STAGE_MARGIN + radius, STAGE_MARGIN + width - radius),
    y: clamp(pad.y, STAGE_MARGIN + radius, STAGE_MARGIN + height - radius),
    diameter,
  };
}

export function convertToPadFrame(pad: PlacedPad, stage: StageSize): PadFrame {
  const { width, height } = getInnerSize(stage);
  const { x, y, diameter } = constrainPad(pad, stage);
  return { x: (x - STAGE_MARGIN) / width, y: (y - STAGE_MARGIN) / height, w: diameter / width, h: diameter / height };
}

export function convertToRelativePad(pad: PlacedPad, stage: StageSize): JamPad {
  return { lane: VOICE_LANES[pad.voice], voice: pad.voice, ...convertToPadFrame(pad, stage) };
}

/** Returns whether `frame` is round on `stage`, as it was on the stage where it was stored. */
export function hasStageShape({ w, h }: PadFrame, stage: StageSize): boolean {
  const { width, height } = getInnerSize(stage);
  return Math.abs((w * width) / (h * height) - 1) < SHAPE_TOLERANCE;
}

/** Returns a round pad with the relative position and the relative area of `frame`. */
export function placePadFrame(voice: DrumVoice, { x, y, w, h }: PadFrame, stage: StageSize): PlacedPad {
  const { width, height } = getInnerSize(stage);
  const diameter = Math.sqrt(w * width * h * height);
  return constrainPad({ voice, x: STAGE_MARGIN + x * width, y: STAGE_MARGIN + y * height, diameter }, stage);
}

/** Scales `pad` towards the centre of the top edge of `stage`. */
export function scalePad(pad: PlacedPad, stage: StageSize, scale: number): PlacedPad {
  const centerX = stage.width / 2;
  return { ...pad, x: centerX + scale * (pad.x - centerX), y: scale * pad.y, diameter: scale * pad.diameter };
}

/** Returns the distance between two rims; negative means an overlap. */
export function getPadGap(first: PlacedPad, second: PlacedPad): number {
  return Math.hypot(first.x - second.x, first.y - second.y) - (first.diameter + second.diameter) / 2;
}

export function arePadsOverlapping(first: JamPad, second: JamPad): boolean {
  return Math.hypot((first.x - second.x) / (first.w + second.w), (first.y - second.y) / (first.h + second.h)) < 0.5;
}

/**
 * Returns the largest diameter per unit of `w` at which no pad crosses an edge or another pad.
 * Pairs that the user has overlapped are ignored.
 */
function getMaxScale(pads: readonly JamPad[], { width, height }: StageSize): number {
  const limits = pads.flatMap((pad, index) => {
    const edgeDistance = Math.min(pad.x * width, (1 - pad.x) * width, pad.y * height, (1 - pad.y) * height);
    const pairLimits = pads
      .slice(index + 1)
      .filter((other) => !arePadsOverlapping(pad, other))
      .map((other) => (2 * Math.hypot((pad.x - other.x) * width, (pad.y - other.y) * height)) / (pad.w + other.w));
    return [(2 * edgeDistance) / pad.w, ...pairLimits];
  });
  return Math.min(...limits);
}

/**
 * Places a non-empty layout on a stage of any shape. Centres keep their relative positions. All diameters
 * scale by one factor, which keeps the pads round and as tightly packed as on the stage of the last edit.
 */
export function placePads(pads: readonly JamPad[], stage: StageSize): PlacedPad[] {
  const size = getInnerSize(stage);
  // Pads are round when they are stored, so `w / h` gives the shape of that stage.
  const editedSize = { width: 1, height: pads[0].w / pads[0].h };
  const scale = getMaxScale(pads, size) / getMaxScale(pads, editedSize);
  return pads.map(({ voice, x, y, w }) =>
    constrainPad(
      { voice, x: STAGE_MARGIN + x * size.width, y: STAGE_MARGIN + y * size.height, diameter: w * scale },
      stage,
    ),
  );
}

/** Converts between a stored, right-handed position and the one on screen, in either direction. */
export function applyHandedness(pad: PlacedPad, stage: StageSize, isLeftHanded: boolean): PlacedPad {
  return isLeftHanded ? { ...pad, x: stage.width - pad.x } : pad;
}
