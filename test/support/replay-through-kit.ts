import { getStrokes } from '@/lib/engine/strokes';
import { GENERAL_MIDI_NOTES } from '@/lib/score/general-midi';

import { playPackets } from '../../scripts/lib/play-packets';

const NOTE_ON_CHANNEL_10 = 0x99;

/** Plays every stroke of `notes` on time as General MIDI bytes through the default filters. Returns the engine. */
export function replayThroughKit(score, notes, rate = 1) {
  const packets = notes.flatMap((note) =>
    getStrokes(note, rate).map(({ voice, velocity, offsetMs }) => ({
      timeMs: note.timeMs / rate + offsetMs,
      bytes: [NOTE_ON_CHANNEL_10, GENERAL_MIDI_NOTES[voice], velocity],
    })),
  );
  return playPackets({ score, notes, packets, rate });
}
