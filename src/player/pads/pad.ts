import type { Frame } from '@/components/ui/drawing';
import type { LaneId } from '@/lib/score/lanes';

/** An elliptical drum or cymbal, in points within its parent. */
export type Pad = {
  /** Unique among its siblings; the key of its flash level. */
  id: string;
  lane: LaneId;
  label: string;
  frame: Frame;
  /** The pad has no notes in the current piece. */
  isDimmed?: boolean;
};

/** A touch this far outside the rim, in radii, still strikes the pad. */
const MAX_STRIKE_DISTANCE = 1.25;

/** `distance` is 0 at the pad's centre and 1 at its rim. */
export type PadStrike<PadType extends Pad> = { pad: PadType; distance: number };

/** Returns the pad with the smallest relative distance to the point, or null when none is near. */
export function findStruckPad<PadType extends Pad>(
  pads: readonly PadType[],
  x: number,
  y: number,
): PadStrike<PadType> | null {
  let strike: PadStrike<PadType> | null = null;
  for (const pad of pads) {
    const { frame } = pad;
    const distance = Math.hypot((2 * (x - frame.x)) / frame.width - 1, (2 * (y - frame.y)) / frame.height - 1);
    if (distance <= (strike?.distance ?? MAX_STRIKE_DISTANCE)) strike = { pad, distance };
  }
  return strike;
}
