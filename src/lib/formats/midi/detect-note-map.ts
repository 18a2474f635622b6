import { isCrashGroove } from './detect-crash-groove';
import { NOTE_MAP_IDS, NOTE_MAPS, type NoteMap, type NoteMapId } from './note-maps';
import {
  findKitNote,
  getPitchShares,
  getUnplayableShare,
  groupChords,
  KICK_AND_SNARE_PITCHES,
  type PitchShare,
  SAMPLE_NOTE_COUNT,
} from './note-statistics';
import type { MidiNote } from './read-sequence';
import { isPercussionPitch } from '../../score/general-midi';
import { getDrumVoice, type DrumVoice } from '../../score/voices';

/* A file does not declare its map, so each map gets a cost: the less likely the reading, the higher. */

const PRIOR_COSTS: Record<NoteMapId, number> = {
  generalMidi: 0,
  roland: 1,
  toontrack: 3,
  addictiveDrums: 3.5,
  stevenSlate: 4.5,
};
/** Of any map but General MIDI, in a file that selects General MIDI programs. */
const PROGRAM_CONTEXT_COST = 12;
/** Replaces the prior cost of a map whose plug-in names the track. */
const NAMED_MAP_COST = -1;
const PEDAL_CONTROLLER_BONUS = 2;
const UNPLAYABLE_COST = 40;
const MINIMUM_TIMEKEEPER_SHARE = 0.3;
const MAXIMUM_OCCASIONAL_SHARE = 0.25;
const BONGO_PITCHES = [60, 61];

/** Of each distinct pitch, however often it occurs. */
const PITCH_COSTS = { usual: 0, percussion: 1.5, rare: 2.5, unmapped: 7 };

/** Of a sound that makes up all notes. Kick, snare and hi-hat cost nothing, because grooves consist of them. */
const SHARE_COSTS = {
  cymbal: 12,
  tom: 7,
  sideStick: 10,
  ride: 2,
  timekeepingPercussion: 4,
  rare: 12,
  percussion: 16,
  unmapped: 32,
};
const VOICE_SHARE_COSTS: Partial<Record<DrumVoice, number>> = {
  sideStick: SHARE_COSTS.sideStick,
  hihatPedal: SHARE_COSTS.ride,
  ride: SHARE_COSTS.ride,
  rideBell: SHARE_COSTS.ride,
};
/** Clap, tambourine, cowbell, cabasa, maracas and shaker. */
const TIMEKEEPING_KEYS = [39, 54, 56, 69, 70, 82];

export type NoteMapContext = {
  ticksPerQuarter: number;
  /** The names of the drum tracks, joined. */
  trackNames: string;
  selectsPrograms: boolean;
  hasPedalController: boolean;
};

/** Returns the map under which `noteLists` are most like drumming. */
export function detectNoteMap(noteLists: readonly (readonly MidiNote[])[], context: NoteMapContext): NoteMapId {
  const { ticksPerQuarter } = context;
  const shares = getPitchShares(noteLists);
  if (!shares.some(({ pitch }) => KICK_AND_SNARE_PITCHES.includes(pitch))) return 'generalMidi';
  const contextCost = context.selectsPrograms ? PROGRAM_CONTEXT_COST : 0;
  let bestId: NoteMapId = 'generalMidi';
  let bestCost = getGeneralMidiCost(shares);
  for (const id of NOTE_MAP_IDS.slice(1)) {
    const isNamed = NOTE_MAPS[id].trackNamePattern?.test(context.trackNames);
    let cost = (isNamed ? NAMED_MAP_COST : PRIOR_COSTS[id] + contextCost) + getPitchCost(NOTE_MAPS[id], shares);
    if (id === 'roland' && context.hasPedalController) cost -= PEDAL_CONTROLLER_BONUS;
    if (cost < bestCost && id !== 'roland') {
      const chords = sampleChords(noteLists, ticksPerQuarter);
      // Notes that are all on the General MIDI kit need a plug-in's map only for a hi-hat or ride pattern.
      const needsTimekeeper = !isNamed && shares.every(({ pitch }) => findKitNote(NOTE_MAPS.generalMidi, pitch));
      if (
        needsTimekeeper &&
        (!hasTimekeeper(chords, NOTE_MAPS[id]) || isCrashGroove(noteLists, shares, ticksPerQuarter))
      )
        continue;
      // Congas and bongos have the numbers of other maps' hi-hats, but sound together with the hi-hat.
      cost += UNPLAYABLE_COST * getUnplayableShare(chords, NOTE_MAPS[id]);
    }
    if (cost < bestCost) [bestId, bestCost] = [id, cost];
  }
  return bestId;
}

/** One percussion instrument that plays now and then is no evidence of a plug-in, whose hi-hat has several notes. */
function getGeneralMidiCost(shares: readonly PitchShare[]): number {
  const { generalMidi } = NOTE_MAPS;
  const otherShares = shares.filter(({ pitch }) => !findKitNote(generalMidi, pitch));
  const isOneInstrument =
    otherShares.every(({ pitch }) => BONGO_PITCHES.includes(pitch)) ||
    (otherShares.length === 1 && isPercussionPitch(otherShares[0].pitch));
  const isOccasional = otherShares.reduce((sum, { share }) => sum + share, 0) <= MAXIMUM_OCCASIONAL_SHARE;
  const cost = getPitchCost(generalMidi, shares);
  if (!isOneInstrument || !isOccasional) return cost;
  return cost - Math.max(0, getPitchCost(generalMidi, otherShares) - PITCH_COSTS.percussion);
}

function getPitchCost(noteMap: NoteMap, shares: readonly PitchShare[]): number {
  return shares.reduce(
    (sum, { pitch, share }) => sum + PITCH_COSTS[getPitchClass(noteMap, pitch)] + share * getShareCost(noteMap, pitch),
    0,
  );
}

function getPitchClass(noteMap: NoteMap, pitch: number): keyof typeof PITCH_COSTS {
  if (noteMap.usualPitches.includes(pitch)) return 'usual';
  if (noteMap.keys[pitch] === undefined) return 'unmapped';
  return findKitNote(noteMap, pitch) ? 'rare' : 'percussion';
}

function getShareCost(noteMap: NoteMap, pitch: number): number {
  const key = noteMap.keys[pitch];
  if (key === undefined) return SHARE_COSTS.unmapped;
  const kitNote = findKitNote(noteMap, pitch);
  if (!kitNote) return TIMEKEEPING_KEYS.includes(key) ? SHARE_COSTS.timekeepingPercussion : SHARE_COSTS.percussion;
  if (!noteMap.usualPitches.includes(pitch)) return SHARE_COSTS.rare;
  if (kitNote.lane === 'crash') return SHARE_COSTS.cymbal;
  if (kitNote.lane.startsWith('tom')) return SHARE_COSTS.tom;
  return VOICE_SHARE_COSTS[getDrumVoice(kitNote.lane, kitNote.articulation)] ?? 0;
}

function sampleChords(noteLists: readonly (readonly MidiNote[])[], ticksPerQuarter: number): number[][] {
  const notes = noteLists
    .flatMap((list) => list.slice(0, SAMPLE_NOTE_COUNT))
    .sort((first, second) => first.tick - second.tick);
  return groupChords(notes.slice(0, SAMPLE_NOTE_COUNT), ticksPerQuarter);
}

/** Returns true when, in `noteMap`, a stick plays the hi-hat or ride together with many kick and snare strokes. */
function hasTimekeeper(chords: readonly number[][], noteMap: NoteMap): boolean {
  const isTimekeeper = (pitch: number): boolean => {
    const { lane, articulation } = findKitNote(noteMap, pitch) ?? {};
    return lane === 'ride' || (lane === 'hihat' && articulation !== 'pedal');
  };
  const drumChords = chords.filter((chord) => chord.some((pitch) => KICK_AND_SNARE_PITCHES.includes(pitch)));
  const chordCount = drumChords.filter((chord) => chord.some(isTimekeeper)).length;
  return chordCount > Math.max(1, MINIMUM_TIMEKEEPER_SHARE * drumChords.length);
}
