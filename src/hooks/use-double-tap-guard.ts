import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that runs `action` unless it ran one within `DOUBLE_TAP_INTERVAL_MS`.
 * For a list in which removing an item moves the next one under the finger.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastTapMsRef = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastTapMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapMsRef.current = performance.now();
    action();
  };
}
