import type { TNode } from 'txml/txml';

import { readAutomations } from './read-automations';
import { type Automation, DEFAULT_VOLUME, sortAutomations, type WrittenTrack } from '../../written/written-score';
import {
  findChild,
  getChildNumber,
  getChildren,
  getChildText,
  getChildTokens,
  getListItems,
  getProperties,
  parseNumber,
} from '../../xml/xml-elements';
import { getPercussionKey, NO_KEY } from '../percussion';

const PERCUSSION_CHANNEL = 9;
const VOLUME_PARAMETER_INDEX = 12;
const GRAND_STAFF_INSTRUMENT = /(-gs|GrandStaff)$/;

export type GpifTrack = Omit<WrittenTrack, 'staves'> & {
  /** For each staff, the pitches of its open strings with the capo applied. */
  tunings: number[][];
  /** General MIDI notes by articulation index. Empty in version 6. */
  articulationKeys: number[];
  /** False for version 6 congas, shakers and the like, which number their own elements from zero. */
  hasKitElements: boolean;
};

export function readTrack(element: TNode): GpifTrack {
  const instrumentSet = findChild(element, 'InstrumentSet');
  const instrumentId = findChild(element, 'Instrument')?.attributes.ref ?? '';
  const midiSettings =
    findChild(element, 'GeneralMidi') ?? findChild(element, 'MidiConnection') ?? findChild(element, 'MIDISettings');
  return {
    name: getChildText(element, 'Name'),
    isPercussion:
      getChildText(instrumentSet, 'Type') === 'drumKit' ||
      midiSettings?.attributes.table === 'Percussion' ||
      getChildNumber(midiSettings, 'PrimaryChannel') === PERCUSSION_CHANNEL,
    programs: readPrograms(element, getChildNumber(midiSettings, 'Program') ?? 0),
    volumes: readVolumes(element),
    tunings: readTunings(element, instrumentId),
    articulationKeys: getListItems(instrumentSet, 'Element')
      .flatMap((instrument) => getListItems(instrument, 'Articulation'))
      .map(readArticulationKey),
    hasKitElements: instrumentId === '' || instrumentId.startsWith('drmkt'),
  };
}

function readArticulationKey(articulation: TNode): number {
  const inputId = parseNumber(getChildTokens(articulation, 'InputMidiNumbers')[0]) ?? NO_KEY;
  return getPercussionKey(inputId, getChildNumber(articulation, 'OutputMidiNumber'));
}

/** Version 6 has no `Staves`: the track holds the tuning, and its instrument implies the staff count. */
function readTunings(track: TNode, instrumentId: string): number[][] {
  const staves = getChildren(findChild(track, 'Staves'), 'Staff');
  if (staves.length > 0) return staves.map(readTuning);
  const tuning = readTuning(track);
  return GRAND_STAFF_INSTRUMENT.test(instrumentId) ? [tuning, tuning] : [tuning];
}

function readTuning(element: TNode): number[] {
  const properties = getProperties(element);
  const capoFret = getChildNumber(properties.get('CapoFret'), 'Fret') ?? 0;
  return getChildTokens(properties.get('Tuning'), 'Pitches').map((pitch) => Number(pitch) + capoFret);
}

function readPrograms(track: TNode, defaultProgram: number): Automation[] {
  const sounds = getListItems(track, 'Sound').map((sound) => ({
    id: ['Path', 'Name', 'Role'].map((tagName) => getChildText(sound, tagName)).join(';'),
    program: getChildNumber(findChild(sound, 'MIDI'), 'Program'),
  }));
  const changes = readAutomations(track, 'Sound', (text) => {
    const soundId = text
      .split(';')
      .map((field) => field.trim())
      .join(';');
    return sounds.find(({ id }) => id === soundId)?.program;
  });
  return sortAutomations([
    { barPosition: 0, value: sounds.at(0)?.program ?? defaultProgram },
    ...changes.map(({ barPosition, value }) => ({ barPosition, value })),
  ]);
}

function readVolumes(track: TNode): Automation[] {
  const channelStrip = findChild(findChild(track, 'RSE'), 'ChannelStrip');
  const volume = parseNumber(getChildTokens(channelStrip, 'Parameters')[VOLUME_PARAMETER_INDEX]) ?? DEFAULT_VOLUME;
  const changes = readAutomations(channelStrip, `DSPParam_${VOLUME_PARAMETER_INDEX}`, parseNumber);
  return sortAutomations([{ barPosition: 0, value: volume }, ...changes]);
}
