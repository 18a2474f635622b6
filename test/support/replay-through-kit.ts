import { getStrokes } from '@/lib/engine/strokes';
import { BUILT_IN_PROFILES } from '@/lib/midi/built-in-profiles';
import { KitDecoder } from '@/lib/midi/kit-decoder';
import { DEFAULT_TRIGGER_FILTER } from '@/lib/midi/trigger-filters';
import { getScoreDurationMs } from '@/lib/score/bars';
import { GENERAL_MIDI_NOTES } from '@/lib/score/general-midi';

import { createSimulation } from './engine-simulation';

const NOTE_ON_CHANNEL_10 = 0x99;
const DECODER_SETTINGS = { profile: BUILT_IN_PROFILES[0], triggerFilters: {} };

/** Plays every stroke of `notes` on time as General MIDI bytes through the default filters. Returns the engine. */
export function replayThroughKit(score, notes, rate = 1) {
  const simulation = createSimulation({ ...score, drumParts: [{ notes }] }, { frameMs: 50 });
  const { engine } = simulation;
  const decoder = new KitDecoder();
  const strokes = notes
    .flatMap((note) =>
      getStrokes(note, rate).map((stroke) => ({ ...stroke, timeMs: note.timeMs / rate + stroke.offsetMs })),
    )
    .sort((first, second) => first.timeMs - second.timeMs);

  engine.setRate(rate);
  simulation.startWithoutCountIn();
  for (const { voice, velocity, timeMs } of strokes) {
    simulation.advanceTo(timeMs);
    // Recorded files have notes that are softer than the crosstalk filter allows.
    const playedVelocity = Math.max(Math.round(velocity), DEFAULT_TRIGGER_FILTER.minVelocity);
    const bytes = [NOTE_ON_CHANNEL_10, GENERAL_MIDI_NOTES[voice], playedVelocity];
    const [event] = decoder.decodePacket({ bytes, timestampMs: timeMs, receivedAtMs: timeMs }, DECODER_SETTINGS);
    const { kind, target, isPenaltyExempt } = event;
    if (kind === 'hit') simulation.sendHit({ lane: target.lane, timeMs, isPenaltyExempt });
    if (kind === 'pedal') simulation.sendPedal(timeMs);
  }
  simulation.advanceTo(getScoreDurationMs(score) / rate + 1000);
  return engine;
}
