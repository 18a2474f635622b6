import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useActiveKitStore, useIsKitConnected } from '@/input/active-kit-store';
import { inputEvents } from '@/input/input-events';
import { type KitGesture, KitGestureDetector } from '@/lib/practice/kit-gestures';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

export function useIsKitControlActive(): boolean {
  const isKitConnected = useIsKitConnected();
  const isEnabled = usePlayerOptionsStore((options) => options.isKitControlEnabled);
  return isKitConnected && isEnabled;
}

/** Calls `onGesture` for each confirmed kit gesture while the screen is focused. */
export function useKitGestures(onGesture: (gesture: KitGesture) => void): void {
  const isFocused = useIsFocused();
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  const handleGesture = useEffectEvent(onGesture);
  useEffect(() => {
    if (!isFocused) return undefined;
    const detector = new KitGestureDetector(performance.now(), laneSubstitutions);
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = inputEvents.on('hit', ({ source, lane, timestampMs }) => {
      if (source !== 'kit') return;
      clearTimeout(timeout);
      const candidate = detector.addHit(lane, timestampMs);
      if (candidate) timeout = setTimeout(() => handleGesture(candidate.gesture), candidate.confirmationDelayMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [isFocused, laneSubstitutions]);
}
