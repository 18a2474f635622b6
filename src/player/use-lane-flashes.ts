import type { SharedValue } from 'react-native-reanimated';

import { useHits } from '@/input/use-hits';

import type { PracticeSession } from './session/practice-session';
import { useFeedback } from './session/use-feedback';
import { type FlashLevels, useFlashLevels } from './use-flash-levels';

const ERROR_DECAY_MS = 450;

type LaneFlashes = { hitLevels: SharedValue<FlashLevels>; errorLevels: SharedValue<FlashLevels> };

/** Returns the brightness of a hit: a ghost note is dimmer than an accent, but always visible. */
export function getHitBrightness(velocity: number): number {
  return 0.55 + (0.45 * velocity) / 127;
}

/** Returns flash levels by lane for every touch or kit hit, and for wrong lanes in step mode. */
export function useLaneFlashes(session?: PracticeSession): LaneFlashes {
  const hits = useFlashLevels();
  const errors = useFlashLevels(ERROR_DECAY_MS);
  useHits(({ lane, velocity }) => hits.startFlash(lane, getHitBrightness(velocity)), session?.hitSource);
  useFeedback(session, ({ lane, grade }) => {
    if (grade === 'wrongLane') errors.startFlash(lane);
  });
  return { hitLevels: hits.levels, errorLevels: errors.levels };
}
