import { clamp } from '../../math';
import { GENERAL_MIDI_KIT } from '../../score/general-midi';
import type { NamedDrum } from '../drum-names';

/** Staff positions count diatonic steps from C0 under a treble or percussion clef. */
const POSITION_D4 = 29;

/** The usual drum key as General MIDI notes, from D4 to C6: D4 E4 F4 G4 A4 B4 C5 D5 E5 F5 G5 A5 B5 C6. */
const PLAIN_HEAD_KEYS = [35, 35, 36, 41, 43, 45, 38, 47, 48, 50, 42, 81, 57, 55];
const CROSS_HEAD_KEYS = [44, 44, 44, 37, 37, 37, 37, 51, 42, 51, 42, 49, 57, 55];

const KEYS = { sideStick: 37, snare: 38, closedHihat: 42, openHihat: 46, ride: 51, rideBell: 53, cowbell: 56 };
const CROSS_HEADS = ['x', 'cross', 'circle-x', 'diamond', 'circled'];

export type DrumNotation = {
  /** Undefined on a one-line staff, and for a note without a display position. */
  position: number | undefined;
  notehead: string;
};

/** Returns the General MIDI note of a drum note. Its position counts only where `drum` leaves the sound open. */
export function getDrumKey(drum: NamedDrum | undefined, notation: DrumNotation): number {
  return applyNotehead(drum ? refineKey(drum, notation) : getPositionKey(notation), notation.notehead);
}

/** Returns `key` after an open or closed mark, which applies only to the hi-hat. */
export function applyHihatMark(key: number, isOpen: boolean): number {
  if (key !== KEYS.closedHihat && key !== KEYS.openHihat) return key;
  return isOpen ? KEYS.openHihat : KEYS.closedHihat;
}

function refineKey({ key, isGeneric }: NamedDrum, notation: DrumNotation): number {
  if (!isGeneric) return key;
  const positionKey = getPositionKey(notation);
  return getLaneFamily(positionKey) === getLaneFamily(key) ? positionKey : key;
}

/** The three toms are one family. */
export function getLaneFamily(key: number): string | undefined {
  return GENERAL_MIDI_KIT[key]?.lane.replace(/\d$/, '');
}

function getPositionKey({ position, notehead }: DrumNotation): number {
  if (notehead === 'triangle' || notehead === 'inverted triangle') return KEYS.cowbell;
  if (position === undefined) return KEYS.snare;
  const keys = CROSS_HEADS.includes(notehead) ? CROSS_HEAD_KEYS : PLAIN_HEAD_KEYS;
  return keys[clamp(Math.round(position) - POSITION_D4, 0, keys.length - 1)];
}

function applyNotehead(key: number, notehead: string): number {
  if (key === KEYS.closedHihat && notehead === 'circle-x') return KEYS.openHihat;
  if (key === KEYS.ride && notehead === 'diamond') return KEYS.rideBell;
  return key === KEYS.snare && notehead === 'x' ? KEYS.sideStick : key;
}
