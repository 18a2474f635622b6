import type { WrittenNote } from './written-score';
import { clamp } from '../../math';

const VELOCITY_PER_DYNAMIC_LEVEL = 16;
const GHOST_RATIO = 0.5;
const ACCENT_RATIO = 1.3;

/** Returns the MIDI velocity of `note` from its dynamic, its ghost or accent mark and `gain`. */
export function getVelocity({ dynamicLevel, isGhost, isAccented }: WrittenNote, gain = 1): number {
  let velocity = (dynamicLevel * VELOCITY_PER_DYNAMIC_LEVEL - 1) * gain;
  if (isGhost) velocity *= GHOST_RATIO;
  else if (isAccented) velocity *= ACCENT_RATIO;
  return clamp(Math.round(velocity), 1, 127);
}
