import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { LaneHit } from '@/lib/engine/lane-hit';

import { inputEvents } from './input-events';

/** Calls `onHit` for each touch or kit hit while the screen is focused. */
export function useHits(onHit: (hit: LaneHit) => void): void {
  const isFocused = useIsFocused();
  const handleHit = useEffectEvent(onHit);
  useEffect(() => (isFocused ? inputEvents.on('hit', (hit) => handleHit(hit)) : undefined), [isFocused]);
}
