import { type DrumModuleProfile, getLaneNotes } from './drum-module-profile';
import type { DecodedNote } from './kit-decoder';
import { EXTRA_CYMBAL_ZONES, getTargetVoice, PAD_ZONES, type PadTarget, type PadZone } from './pad-zones';
import { DEFAULT_TRIGGER_FILTER } from './trigger-filters';
import { GENERAL_MIDI_KIT } from '../score/general-midi';
import type { LaneId } from '../score/lanes';

/** The zones that every kit has. The pedal comes first, because closing the hi-hat also sends its note. */
const BASIC_ZONES: readonly { lane: LaneId; zones: readonly PadZone[] }[] = [
  { lane: 'kick', zones: ['head'] },
  { lane: 'snare', zones: ['head'] },
  { lane: 'hihat', zones: ['pedal', 'closed', 'open'] },
  { lane: 'tom1', zones: ['head'] },
  { lane: 'tom2', zones: ['head'] },
  { lane: 'tom3', zones: ['head'] },
  { lane: 'crash', zones: ['bow'] },
  { lane: 'ride', zones: ['bow'] },
];

/** Few kits have the extra cymbals that a profile maps, so the check does not ask for them. */
const CHECKED_ZONES = PAD_ZONES.filter((zone) => !EXTRA_CYMBAL_ZONES.some((extraZone) => extraZone === zone));

/** Returns the steps of the guided check: each pad's basic zones, then the other zones that `profile` maps. */
export function getPadCheckSteps(profile: DrumModuleProfile): PadTarget[] {
  return BASIC_ZONES.flatMap(({ lane, zones }) => {
    const laneNotes = getLaneNotes(profile, lane);
    const mappedZones = CHECKED_ZONES.filter((zone) => laneNotes.some((note) => note.zone === zone));
    return [...new Set([...zones, ...mappedZones])].map((zone) => ({ lane, zone }));
  });
}

/** A note that General MIDI gives to a stick is not trusted as the pedal, so a wrong assignment can be replaced. */
export function isPedalClosing({ kind, note }: DecodedNote): boolean {
  const standardNote = GENERAL_MIDI_KIT[note];
  return kind === 'pedal' && (!standardNote || standardNote.articulation === 'pedal');
}

/** Returns the note that the user meant for `expected` among the simultaneous `notes` of one stroke, if any. */
export function selectStruckNote(notes: readonly DecodedNote[], expected: PadTarget): DecodedNote | undefined {
  if (expected.zone === 'pedal') return notes.find(({ kind }) => kind === 'pedal') ?? notes[0];
  // The user is closing the hi-hat before the stroke.
  if (expected.lane === 'hihat' && notes.some(isPedalClosing)) return undefined;
  return notes
    .filter(({ kind, velocity }) => kind === 'hit' || velocity >= DEFAULT_TRIGGER_FILTER.minVelocity)
    .sort((first, second) => second.velocity - first.velocity)[0];
}

/** `otherZone` scores like the expected zone; `otherPad` does not, so the note may need a new assignment. */
type PadMatch = 'match' | 'otherZone' | 'otherPad';

export function matchStruckNote(note: DecodedNote, expected: PadTarget): PadMatch {
  const { target } = note;
  if (target?.lane !== expected.lane || (target.zone === 'pedal') !== (expected.zone === 'pedal')) return 'otherPad';
  // A single-zone cymbal can send the note of any zone.
  if (target.zone === expected.zone || expected.zone === 'bow') return 'match';
  // Some hi-hats send one note and report the pedal only through controller 4.
  const isPedalPosition = expected.zone === 'closed' || expected.zone === 'open';
  return isPedalPosition && note.kind === 'hit' && note.voice === getTargetVoice(expected) ? 'match' : 'otherZone';
}
