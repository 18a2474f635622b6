import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { Conductor } from '../conductor';
import { META_TYPES, MICROSECONDS_PER_MINUTE } from './midi-codes';
import type { MidiEventHandlers } from './midi-event-reader';

const MAXIMUM_TEXT_BYTES = 256;

export function decodeMetaText(payload: Uint8Array): string {
  return legacyHookDecode(payload.subarray(0, MAXIMUM_TEXT_BYTES), 'utf-8').split('\0', 1)[0].trim();
}

/** Adds a tempo or meter event to `conductor` and ignores every other meta event. */
export function addTimingEvent(conductor: Conductor, tick: number, type: number, payload: Uint8Array): void {
  if (type === META_TYPES.tempo && payload.length >= 3) {
    conductor.addTempo(tick, MICROSECONDS_PER_MINUTE / ((payload[0] << 16) | (payload[1] << 8) | payload[2]));
  } else if (type === META_TYPES.meter && payload.length >= 2) {
    conductor.addMeter(tick, payload[0], payload[1]);
  }
}

/** Returns an `onMeta` handler that passes on every kind of text event. */
export function createTextHandler(onText: (tick: number, text: string) => void): MidiEventHandlers['onMeta'] {
  return (tick, type, payload) => {
    if (type >= META_TYPES.text && type <= META_TYPES.lastText) onText(tick, decodeMetaText(payload));
  };
}
