import type { LaneHit } from '@/lib/engine/lane-hit';
import { VOICE_LANES } from '@/lib/score/voices';
import { useSettingsStore } from '@/stores/settings-store';

import { inputEvents } from './input-events';

const DEFAULT_TOUCH_VELOCITY = 100;

type TouchHit = Pick<LaneHit, 'voice' | 'timestampMs' | 'hand'> & { velocity?: number };

export function emitTouchHit({ velocity = DEFAULT_TOUCH_VELOCITY, ...hit }: TouchHit): void {
  const latencyMs = useSettingsStore.getState().touchLatencyMs;
  inputEvents.emit('hit', { ...hit, velocity, latencyMs, lane: VOICE_LANES[hit.voice], source: 'touch' });
}
