import { clamp } from '../math';

export const MAX_VELOCITY = 127;
/** Puts a ghost note (velocity 40) 15 dB below a full stroke. */
const VELOCITY_EXPONENT = 1.5;

/** The highest velocity of each drum layer, which is also the velocity at which it is recorded. */
export const LAYER_VELOCITIES = [55, 100, MAX_VELOCITY];

/** Returns the entry of `layers` for `velocity`. A voice with one layer uses it at every velocity. */
export function selectVelocityLayer<Layer>(layers: readonly Layer[], velocity: number): Layer | undefined {
  const index = LAYER_VELOCITIES.findIndex((layerVelocity) => Math.min(velocity, MAX_VELOCITY) <= layerVelocity);
  return layers.at(Math.min(index, layers.length - 1));
}

/** All layers of a voice have the same loudness, so this gain alone sets the level. */
export function getVelocityGain(velocity: number): number {
  return clamp(velocity / MAX_VELOCITY, 0, 1) ** VELOCITY_EXPONENT;
}
