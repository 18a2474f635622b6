import type { LaneHit } from '@/lib/engine/lane-hit';
import { VOICE_LANES } from '@/lib/score/voices';
import { writeLog } from '@/logging/logger';
import { useSettingsStore } from '@/stores/settings-store';

import { inputEvents } from './input-events';

const DEFAULT_TOUCH_VELOCITY = 100;

/** `lane` defaults to the lane of `voice`. */
type TouchHit = Pick<LaneHit, 'voice' | 'timestampMs' | 'hand'> & Partial<Pick<LaneHit, 'velocity' | 'lane'>>;

export function emitTouchHit({ velocity = DEFAULT_TOUCH_VELOCITY, ...hit }: TouchHit): void {
  const latencyMs = useSettingsStore.getState().touchLatencyMs;
  const lane = hit.lane ?? VOICE_LANES[hit.voice];
  const clockAgeMs = Math.round(performance.now() - hit.timestampMs);
  inputEvents.emit('hit', { ...hit, velocity, latencyMs, lane, source: 'touch' });
  writeLog('info', 'touch', `hit lane=${lane} voice=${hit.voice} velocity=${velocity} clockAgeMs=${clockAgeMs}`);
}
