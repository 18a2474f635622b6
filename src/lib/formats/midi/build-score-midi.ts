import { buildMidiFile, type MidiFileEvent, type MidiFileTrack } from './build-midi-file';
import { DRUM_CHANNEL } from './midi-codes';
import { GENERAL_MIDI_NOTES } from '../../score/general-midi';
import type { BackingTrack, DrumPart, Score } from '../../score/score';
import { convertMsToTick } from '../../score/tempo-map';
import { getDrumVoice } from '../../score/voices';

/** Writes `score`, with at most 15 backing tracks, as a type 1 MIDI file. Ornaments become plain strokes. */
export function buildScoreMidi(score: Score): Uint8Array {
  const backingTracks = score.backingTracks.map((track, index) =>
    buildBackingTrack(score, track, index < DRUM_CHANNEL ? index : index + 1),
  );
  const tracks = [buildConductorTrack(score), ...score.drumParts.map(buildDrumTrack), ...backingTracks];
  return buildMidiFile(tracks, { division: score.ticksPerQuarter });
}

function buildConductorTrack({ title, tempoChanges, bars }: Score): MidiFileTrack {
  const events = tempoChanges.map(({ tick, bpm }): MidiFileEvent => ({ type: 'tempo', tick, bpm }));
  bars.forEach(({ startTick: tick, numerator, denominator, section }, index) => {
    if (numerator !== bars[index - 1]?.numerator || denominator !== bars[index - 1]?.denominator) {
      events.push({ type: 'meter', tick, numerator, denominator });
    }
    if (section) events.push({ type: 'marker', tick, text: section });
  });
  return { name: title, events };
}

function buildDrumTrack({ name, notes }: DrumPart): MidiFileTrack {
  const events = notes.map(({ tick, lane, articulation, velocity }): MidiFileEvent => {
    return { type: 'note', tick, pitch: GENERAL_MIDI_NOTES[getDrumVoice(lane, articulation)], velocity };
  });
  return { name, events };
}

function buildBackingTrack(score: Score, { name, program, notes }: BackingTrack, channel: number): MidiFileTrack {
  const events = notes.map(({ timeMs, durationMs, pitch, velocity }): MidiFileEvent => {
    const tick = Math.round(convertMsToTick(score, timeMs));
    return {
      type: 'note',
      tick,
      durationTicks: Math.round(convertMsToTick(score, timeMs + durationMs)) - tick,
      pitch,
      velocity,
      channel,
    };
  });
  return { name, events: [{ type: 'program', tick: 0, channel, program }, ...events] };
}
