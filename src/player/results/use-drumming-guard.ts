import { useEffect, useState } from 'react';

/** Longer than a beat at 60 BPM. */
const DRUMMING_TIMEOUT_MS = 1200;

type DrummingGuard = { isDrumming: boolean; reportTouch: () => void };

/** `isDrumming` is true from the mount until `DRUMMING_TIMEOUT_MS` pass without a call of `reportTouch`. */
export function useDrummingGuard(): DrummingGuard {
  const [touchCount, setTouchCount] = useState(0);
  const [isDrumming, setIsDrumming] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDrumming(false), DRUMMING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [touchCount]);
  return { isDrumming, reportTouch: () => setTouchCount((count) => count + 1) };
}
