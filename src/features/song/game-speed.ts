import { clamp } from '@/lib/math';
import { PERCENT_TEMPO_SCALE } from '@/player/tools/use-speed-trainer';

export const GAME_SPEED_HINT = 'Bests need 100\u00A0%';

/** Returns the rate for the game route's `speed` parameter, a percentage. It is 1 when that is absent or invalid. */
export function parseSpeedParameter(speed: string | undefined): number {
  const { writtenTempo, minimum, maximum } = PERCENT_TEMPO_SCALE;
  return clamp(Number(speed) || writtenTempo, minimum, maximum) / writtenTempo;
}
