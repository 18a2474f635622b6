/** A longer interval between two hits is not practice time. */
const IDLE_TIMEOUT_MS = 10_000;

export type JamActivity = { durationMs: number; hitCount: number; lastHitTimeMs: number };

export const NO_JAM_ACTIVITY: JamActivity = { durationMs: 0, hitCount: 0, lastHitTimeMs: -Infinity };

export function addJamHit({ durationMs, hitCount, lastHitTimeMs }: JamActivity, timeMs: number): JamActivity {
  // Touch and kit hits can arrive out of timestamp order.
  const intervalMs = Math.max(0, timeMs - lastHitTimeMs);
  return {
    durationMs: intervalMs > IDLE_TIMEOUT_MS ? durationMs : durationMs + intervalMs,
    hitCount: hitCount + 1,
    lastHitTimeMs: Math.max(lastHitTimeMs, timeMs),
  };
}
