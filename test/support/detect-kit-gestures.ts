import { KitGestureDetector } from '@/lib/practice/kit-gestures';

/** Returns the gestures that the time-sorted `hits` trigger. By default silence precedes and follows them. */
export function detectKitGestures(hits, { startTimeMs = -Infinity, laneSubstitutions = {} } = {}) {
  const detector = new KitGestureDetector(startTimeMs, laneSubstitutions);
  return hits.flatMap(({ lane, timeMs }, index) => {
    const candidate = detector.addHit(lane, timeMs);
    const silenceMs = (hits[index + 1]?.timeMs ?? Infinity) - timeMs;
    return candidate && silenceMs >= candidate.confirmationDelayMs ? [candidate.gesture] : [];
  });
}
