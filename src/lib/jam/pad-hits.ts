import { clamp } from '../math';
import { type DrumVoice, VOICE_LANES } from '../score/voices';

const CENTER_VELOCITY = 127;
const RIM_VELOCITY = 45;

/** `distance` is 0 at the centre and 1 at the rim. The curve is quadratic, so that the loud area is easy to hit. */
export function getStrikeVelocity(distance: number): number {
  return Math.round(CENTER_VELOCITY - (CENTER_VELOCITY - RIM_VELOCITY) * clamp(distance, 0, 1) ** 2);
}

/** Returns the pads that a kit hit lights: those with its `voice`, or else those of its lane. */
export function findPadsForVoice<Pad extends { voice: DrumVoice }>(pads: readonly Pad[], voice: DrumVoice): Pad[] {
  const exactMatches = pads.filter((pad) => pad.voice === voice);
  return exactMatches.length > 0 ? exactMatches : pads.filter((pad) => VOICE_LANES[pad.voice] === VOICE_LANES[voice]);
}
