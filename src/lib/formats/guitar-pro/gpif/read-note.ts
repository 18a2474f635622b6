import type { TNode } from 'txml/txml';

import type { WrittenNote } from '../../written/written-score';
import { getHarmonicInterval, OCTAVE_FRET } from '../harmonics';
import { getKitElementKey, getPercussionKey, NO_KEY } from '../percussion';
import type { GpifTrack } from './read-track';
import { findChild, getChildNumber, getChildText, getProperties } from '../../xml/xml-elements';

const ACCENT_FLAGS = { staccato: 0x01, heavyAccent: 0x04, accent: 0x08 };
const SEMITONES_PER_OCTAVE = 12;

/** Tracks share notes, so the key is known only once a staff refers to the note. */
export type GpifNote = Omit<WrittenNote, 'key' | 'dynamicLevel'> & {
  fret: number | undefined;
  /** A MIDI pitch, or an input id in a percussion track. */
  pitch: number | undefined;
  /** Semitones that a harmonic adds to the fretted pitch. */
  harmonicOffset: number;
  articulationIndex: number | undefined;
  /** The key of the version 6 element and variation, if the instrument is a drum kit. */
  kitElementKey: number | undefined;
};

type Properties = ReturnType<typeof getProperties>;

export function readNote(element: TNode): GpifNote {
  const properties = getProperties(element);
  const accentFlags = getChildNumber(element, 'Accent') ?? 0;
  const fret = getChildNumber(properties.get('Fret'), 'Fret');
  const kitElement = getChildNumber(properties.get('Element'), 'Element');
  const variation = getChildNumber(properties.get('Variation'), 'Variation') ?? 0;
  return {
    fret,
    pitch: readPitch(properties),
    harmonicOffset: readHarmonicOffset(properties, fret ?? 0),
    articulationIndex: getChildNumber(element, 'InstrumentArticulation'),
    kitElementKey: kitElement === undefined ? undefined : getKitElementKey(kitElement, variation),
    stringIndex: getChildNumber(properties.get('String'), 'String'),
    isTied: findChild(element, 'Tie')?.attributes.destination?.toLowerCase() === 'true',
    isGhost: getChildText(element, 'AntiAccent').toLowerCase() === 'normal',
    isAccented: (accentFlags & (ACCENT_FLAGS.accent | ACCENT_FLAGS.heavyAccent)) !== 0,
    isStaccato: (accentFlags & ACCENT_FLAGS.staccato) !== 0,
    isDead: findChild(properties.get('Muted'), 'Enable') !== undefined,
    isPalmMuted: findChild(properties.get('PalmMuted'), 'Enable') !== undefined,
    isLetRing: findChild(element, 'LetRing') !== undefined,
  };
}

/** Version 6 writes the notes of instruments without strings as an octave and a step. */
function readPitch(properties: Properties): number | undefined {
  const midiPitch = getChildNumber(properties.get('Midi'), 'Number');
  const octave = getChildNumber(properties.get('Octave'), 'Number');
  if (midiPitch !== undefined || octave === undefined) return midiPitch;
  return octave * SEMITONES_PER_OCTAVE + (getChildNumber(properties.get('Tone'), 'Step') ?? 0);
}

/** A natural harmonic vibrates the open string; every other type vibrates the fretted one. */
function readHarmonicOffset(properties: Properties, fret: number): number {
  const type = getChildText(properties.get('HarmonicType'), 'HType').toLowerCase();
  if (type === '' || type === 'noharmonic') return 0;
  const nodeFret = getChildNumber(properties.get('HarmonicFret'), 'HFret');
  return type === 'natural'
    ? getHarmonicInterval(nodeFret || fret) - fret
    : getHarmonicInterval(nodeFret ?? OCTAVE_FRET);
}

export function getDrumKey(note: GpifNote, { articulationKeys, hasKitElements }: GpifTrack): number {
  const { articulationIndex, kitElementKey } = note;
  if (articulationIndex !== undefined && articulationIndex < articulationKeys.length) {
    return articulationKeys[articulationIndex] ?? NO_KEY;
  }
  if (kitElementKey !== undefined) return hasKitElements ? kitElementKey : NO_KEY;
  return getPercussionKey(note.pitch ?? note.fret ?? NO_KEY);
}

export function getPitchedKey({ pitch, stringIndex, fret, harmonicOffset }: GpifNote, tuning: number[]): number {
  if (pitch !== undefined) return pitch + harmonicOffset;
  const openPitch = stringIndex === undefined ? undefined : tuning[stringIndex];
  return openPitch === undefined || fret === undefined ? NO_KEY : openPitch + fret + harmonicOffset;
}
