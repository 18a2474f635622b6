import { findLowerBound } from '../../binary-search';
import { createBarLocator } from '../../score/bars';
import { GENERAL_MIDI_KIT } from '../../score/general-midi';
import type { NoteEvent, Ornament, PercussionNote } from '../../score/score';
import { createTickConverter } from '../../score/tempo-map';
import type { Task } from '../../task';
import type { ScoreGrid } from '../conductor';
import { ITEMS_PER_STEP } from '../task-steps';
import type { NoteMap } from './note-maps';
import { findKitNote, getPitchShares } from './note-statistics';
import type { NoteStream, PedalChange } from './read-sequence';

const MINIMUM_CLOSED_SHARE = 0.05;

export type MidiDrumPart = { name: string; notes: NoteEvent[]; percussionNotes: PercussionNote[] };

/** Reads `stream` with `noteMap`. A note without a key in the map is left out. */
export function* buildDrumPart(stream: NoteStream, noteMap: NoteMap, grid: ScoreGrid): Task<MidiDrumPart> {
  const { keys, ornaments } = noteMap;
  const getTimeMs = createTickConverter(grid);
  const getBarIndex = createBarLocator(grid.bars);
  const pedalPitches = findPedalPitches(stream, noteMap);
  const part: MidiDrumPart = { name: stream.trackName, notes: [], percussionNotes: [] };
  const { notes } = stream;
  for (let startIndex = 0; startIndex < notes.length; startIndex += ITEMS_PER_STEP) {
    yield startIndex / notes.length;
    const endIndex = Math.min(notes.length, startIndex + ITEMS_PER_STEP);
    for (let index = startIndex; index < endIndex; index++) {
      const { tick, pitch, velocity } = notes[index];
      const key = keys[pitch];
      if (key === undefined) continue;
      const timeMs = getTimeMs(tick);
      const bar = getBarIndex(tick);
      const kitNote = GENERAL_MIDI_KIT[key];
      if (!kitNote) {
        part.percussionNotes.push({ timeMs, tick, pitch: key, velocity, bar });
        continue;
      }
      const note: NoteEvent = { timeMs, tick, lane: kitNote.lane, velocity, bar };
      let { articulation } = kitNote;
      if (pedalPitches?.has(pitch) && tick >= stream.pedalChanges[0].tick) {
        articulation = isPedalClosed(stream.pedalChanges, tick) ? undefined : 'open';
      }
      if (articulation) note.articulation = articulation;
      const ornament = ornaments?.[pitch];
      if (ornament) addOrnament(note, ornament, getTimeMs(tick + grid.ticksPerQuarter / 4));
      part.notes.push(note);
    }
  }
  return part;
}

/**
 * Returns the hi-hat pitches whose openness comes from controller 4. When the notes tell open from closed, the module
 * has already applied its own threshold; when the pedal is closed for hardly any stroke, the controller was only
 * reset, or lags behind a moving pedal.
 */
function findPedalPitches({ notes, pedalChanges }: NoteStream, noteMap: NoteMap): Set<number> | undefined {
  if (pedalChanges.length === 0) return undefined;
  const stickPitches = getPitchShares([notes])
    .map(({ pitch }) => pitch)
    .filter((pitch) => {
      const kitNote = findKitNote(noteMap, pitch);
      return kitNote?.lane === 'hihat' && kitNote.articulation !== 'pedal';
    });
  const hasOneOpenness = new Set(stickPitches.map((pitch) => findKitNote(noteMap, pitch)?.articulation)).size === 1;
  const strokes = hasOneOpenness
    ? notes.filter(({ pitch, tick }) => stickPitches.includes(pitch) && tick >= pedalChanges[0].tick)
    : [];
  const closedCount = strokes.filter(({ tick }) => isPedalClosed(pedalChanges, tick)).length;
  const pitches = closedCount > MINIMUM_CLOSED_SHARE * strokes.length ? stickPitches : noteMap.variableHihatPitches;
  return pitches && new Set(pitches);
}

function isPedalClosed(changes: readonly PedalChange[], tick: number): boolean {
  return changes[findLowerBound(changes, tick + 1, (change) => change.tick) - 1].isClosed;
}

/** A trigger note has no length, so a buzz lasts a sixteenth note. */
function addOrnament(note: NoteEvent, ornament: Ornament, sixteenthEndMs: number): void {
  note.ornament = ornament;
  if (ornament !== 'buzz') return;
  note.rollEndMs = sixteenthEndMs;
  note.rollStrokeMs = (sixteenthEndMs - note.timeMs) / 2;
}
