import { createNanoEvents } from 'nanoevents';

import type { HitEvents } from '@/lib/engine/hit-source';
import { PracticeEngine, START_DELAY_MS } from '@/lib/engine/practice-engine';
import { createSilentOutput } from '@/lib/engine/silent-output';
import { suggestProfile } from '@/lib/midi/built-in-profiles';
import { emitKitEvent } from '@/lib/midi/emit-kit-event';
import { KitDecoder } from '@/lib/midi/kit-decoder';
import type { NoteEvent, Score } from '@/lib/score/score';

const UPDATE_INTERVAL_MS = 50;

/** `timeMs` counts from the start of the score. */
export type TimedPacket = { timeMs: number; bytes: number[] };

type PacketRun = {
  score: Score;
  notes: readonly NoteEvent[];
  packets: TimedPacket[];
  deviceName?: string;
  rate?: number;
};

/**
 * Plays `notes` to the end on a simulated clock, with `packets` going through the profile of `deviceName` and the
 * default trigger filters. Returns the finished engine.
 */
export function playPackets({ score, notes, packets, deviceName = '', rate = 1 }: PacketRun): PracticeEngine {
  let nowMs = -START_DELAY_MS;
  const getTimeMs = (): number => nowMs;
  const output = createSilentOutput(getTimeMs);
  const engine = new PracticeEngine({ score, notes, output, getSystemTimeMs: getTimeMs, initialPlayback: { rate } });
  const hitSource = createNanoEvents<HitEvents>();
  const decoder = new KitDecoder();
  const decoderSettings = { profile: suggestProfile(deviceName), triggerFilters: {} };

  function advanceTo(timeMs: number): void {
    while (nowMs < timeMs && engine.getState().status !== 'finished') {
      nowMs = Math.min(timeMs, nowMs + UPDATE_INTERVAL_MS);
      engine.updatePlayback();
    }
  }

  engine.connectHitSource(hitSource);
  engine.startPlayback({ countInBeatCount: 0 });
  for (const { timeMs, bytes } of [...packets].sort((first, second) => first.timeMs - second.timeMs)) {
    advanceTo(timeMs);
    const packet = { deviceId: deviceName, bytes, timestampMs: timeMs, receivedAtMs: timeMs };
    for (const event of decoder.decodePacket(packet, decoderSettings)) emitKitEvent(hitSource, event, 0);
  }
  advanceTo(Infinity);
  return engine;
}
