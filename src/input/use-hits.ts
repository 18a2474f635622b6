import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { HitSource } from '@/lib/engine/hit-source';
import type { LaneHit } from '@/lib/engine/lane-hit';

import { inputEvents } from './input-events';

/** Calls `onHit` for each hit of `hitSource` while the screen is focused. */
export function useHits(onHit: (hit: LaneHit) => void, hitSource: HitSource = inputEvents): void {
  const isFocused = useIsFocused();
  const handleHit = useEffectEvent(onHit);
  useEffect(() => (isFocused ? hitSource.on('hit', (hit) => handleHit(hit)) : undefined), [isFocused, hitSource]);
}
