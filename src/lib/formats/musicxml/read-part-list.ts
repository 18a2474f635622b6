import type { TNode } from 'txml/txml';

import { getLaneFamily } from './drum-keys';
import { isPercussionPitch } from '../../score/general-midi';
import { findNamedDrum, isKitName, type NamedDrum } from '../drum-names';
import { DEFAULT_VOLUME } from '../written/written-score';
import { findChild, getChildNumber, getChildren, getChildText, parseNumber } from '../xml/xml-elements';

const DRUM_CHANNEL_NUMBER = 10;
/** The hi-hats and ride of the GS orchestra kit, which a percussionist plays beside the drummer. */
const ORCHESTRA_CYMBAL_KEYS = [27, 28, 29, 30];

export type PartInfo = {
  name: string;
  program: number;
  /** 0 to 1. */
  volume: number;
  isOnDrumChannel: boolean;
  /** By instrument id. An instrument that names no single drum has no entry. */
  drums: Map<string, NamedDrum>;
  /** The drum of the notes that select no entry of `drums`, when the whole part is one drum. */
  defaultDrum: NamedDrum | undefined;
};

/** `midiNumber` is the value of `midi-unpitched`. */
type Instrument = { id: string; name: string; namedDrum: NamedDrum | undefined; midiNumber: number | undefined };

/** Reads a `score-part` element. */
export function readPartInfo(element: TNode): PartInfo {
  const name = getChildText(element, 'part-name');
  const midiInstrument = findChild(element, 'midi-instrument');
  const instruments = readInstruments(element);
  const isSingleKit = instruments.length === 1 && isKitName(instruments[0].name);
  const numberOffset = isZeroBased(instruments) ? 0 : 1;
  const drums = new Map<string, NamedDrum>();
  for (const instrument of isSingleKit ? [] : instruments) {
    const drum = selectDrum(instrument, numberOffset);
    if (drum) drums.set(instrument.id, drum);
  }
  return {
    name,
    program: (getChildNumber(midiInstrument, 'midi-program') ?? 1) - 1,
    volume: (getChildNumber(midiInstrument, 'volume') ?? DEFAULT_VOLUME * 100) / 100,
    isOnDrumChannel: getChildNumber(midiInstrument, 'midi-channel') === DRUM_CHANNEL_NUMBER,
    drums,
    defaultDrum: (instruments.length === 1 ? drums.get(instruments[0].id) : undefined) ?? findNamedDrum(name),
  };
}

function readInstruments(part: TNode): Instrument[] {
  const midiNumbers = new Map(
    getChildren(part, 'midi-instrument').map((item) => [item.attributes.id, getChildNumber(item, 'midi-unpitched')]),
  );
  return getChildren(part, 'score-instrument').map((element) => {
    const name = getChildText(element, 'instrument-name');
    const namedDrum = findNamedDrum(name) ?? findNamedDrum(getChildText(element, 'instrument-sound'));
    return { id: element.attributes.id ?? '', name, namedDrum, midiNumber: midiNumbers.get(element.attributes.id) };
  });
}

/** The standard numbers notes from 1. Some programs number them from 0, which the instruments' names reveal. */
function isZeroBased(instruments: readonly Instrument[]): boolean {
  const countMatches = (numberOffset: number): number =>
    instruments.filter(({ name, namedDrum, midiNumber }) => {
      return midiNumber !== undefined && (namedDrum?.key ?? parseNumber(name)) === midiNumber - numberOffset;
    }).length;
  return countMatches(0) > countMatches(1);
}

function selectDrum({ namedDrum, midiNumber }: Instrument, numberOffset: number): NamedDrum | undefined {
  if (midiNumber === undefined) return namedDrum;
  const key = midiNumber - numberOffset;
  return namedDrum && isForeignKey(key, namedDrum) ? namedDrum : { key, isGeneric: false };
}

/** Marching percussion, sample libraries and Guitar Pro number their sounds outside General MIDI. */
function isForeignKey(key: number, namedDrum: NamedDrum): boolean {
  const namedFamily = getLaneFamily(namedDrum.key);
  if (ORCHESTRA_CYMBAL_KEYS.includes(key) && (namedFamily === 'hihat' || namedFamily === 'ride')) return false;
  return namedFamily ? namedFamily !== getLaneFamily(key) : !isPercussionPitch(key);
}
