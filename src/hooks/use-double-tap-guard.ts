import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that runs `action` unless it ran one within `DOUBLE_TAP_INTERVAL_MS`.
 * For a list in which removing an item moves the next one under the finger, or for buttons that replace each other.
 * Consecutive actions with the same `repeatableName` all run.
 */
export function useDoubleTapGuard(): (action: () => void, repeatableName?: string) => void {
  const lastTapMsRef = useRef(-Infinity);
  const lastNameRef = useRef<string>(undefined);
  return (action, repeatableName) => {
    const isRepeat = repeatableName !== undefined && repeatableName === lastNameRef.current;
    if (!isRepeat && performance.now() - lastTapMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastNameRef.current = repeatableName;
    lastTapMsRef.current = performance.now();
    action();
  };
}
