import type { Emitter } from 'nanoevents';

import type { KitEvent } from './kit-decoder';
import type { HitEvents } from '../engine/hit-source';

/** Emits `event` as the `HitSource` event that it represents. Double triggers and unmapped notes have none. */
export function emitKitEvent(emitter: Emitter<HitEvents>, event: KitEvent, latencyMs: number): void {
  if (event.kind === 'hit' || event.kind === 'belowMinVelocity') {
    const { target, voice, velocity, timestampMs, isPenaltyExempt } = event;
    const hit = { lane: target.lane, voice, velocity, timestampMs, latencyMs, isPenaltyExempt, source: 'kit' } as const;
    emitter.emit(event.kind === 'hit' ? 'hit' : 'softHit', hit);
  } else if (event.kind === 'pedal') {
    emitter.emit('pedal', { velocity: event.velocity, timestampMs: event.timestampMs, latencyMs });
  } else if (event.kind === 'choke') {
    emitter.emit('choke', event.lane);
  }
}
