import type { PadZone } from './pad-zones';
import type { LaneId } from '../score/lanes';

/** Note numbers by lane and zone. */
type NoteTable = Record<LaneId, Partial<Record<PadZone, readonly number[]>>>;

export type DrumModule = {
  id: string;
  name: string;
  /** Parts of the device name that identify the module. */
  nameHints: readonly string[];
  notes: NoteTable;
  hihatClosedThreshold?: number;
};

/** Some Roland modules report 90, not 127, for a fully closed pedal. */
const ROLAND_CLOSED_THRESHOLD = 75;

const ROLAND_NOTES: NoteTable = {
  kick: { head: [36] },
  snare: { head: [38], rim: [40], crossStick: [37] },
  tom1: { head: [48], rim: [50] },
  tom2: { head: [45], rim: [47] },
  tom3: { head: [43], rim: [58] },
  hihat: { closed: [42], closedEdge: [22], open: [46], openEdge: [26], pedal: [44] },
  crash: { bow: [49, 57], edge: [52, 55] },
  ride: { bow: [51], edge: [59], bell: [53] },
};

const YAMAHA_NOTES: NoteTable = {
  kick: { head: [35, 36] },
  snare: { head: [38], rim: [40], crossStick: [37] },
  tom1: { head: [48] },
  tom2: { head: [47] },
  tom3: { head: [43] },
  hihat: {
    closed: [42],
    closedEdge: [79],
    closedBell: [86],
    open: [46],
    openEdge: [78],
    openBell: [85],
    pedal: [44, 83],
  },
  crash: { bow: [59], edge: [49, 57], bell: [55] },
  ride: { bow: [51], edge: [52], bell: [53] },
};

const ALESIS_NOTES: NoteTable = {
  kick: { head: [36] },
  snare: { head: [38], rim: [40] },
  tom1: { head: [48], rim: [50] },
  tom2: { head: [45], rim: [47] },
  tom3: { head: [41, 43], rim: [39, 58] },
  hihat: { closed: [42], halfOpen: [23], open: [46], pedal: [21, 44] },
  crash: { bow: [49, 57] },
  ride: { bow: [51] },
};

/** Factory note maps. The first is the fallback for an unrecognised device. */
export const DRUM_MODULES: readonly DrumModule[] = [
  {
    id: 'general-midi',
    name: 'General MIDI',
    nameHints: [],
    notes: {
      kick: { head: [35, 36] },
      snare: { head: [38, 40], crossStick: [37] },
      tom1: { head: [48, 50] },
      tom2: { head: [45, 47] },
      tom3: { head: [41, 43] },
      hihat: { closed: [42], closedEdge: [22], open: [46], openEdge: [26], pedal: [44] },
      crash: { bow: [49], secondCrash: [57], china: [52], splash: [55] },
      ride: { bow: [51, 59], bell: [53] },
    },
  },
  {
    id: 'roland-td-07',
    name: 'Roland TD-07',
    nameHints: ['TD-07'],
    notes: { ...ROLAND_NOTES, tom1: { head: [48] }, tom2: { head: [45] }, tom3: { head: [43] } },
    hihatClosedThreshold: ROLAND_CLOSED_THRESHOLD,
  },
  {
    id: 'roland-td-17',
    name: 'Roland TD-17',
    nameHints: ['TD-17'],
    notes: ROLAND_NOTES,
    hihatClosedThreshold: ROLAND_CLOSED_THRESHOLD,
  },
  {
    id: 'roland-td-27',
    name: 'Roland TD-27',
    nameHints: ['TD-27'],
    notes: ROLAND_NOTES,
    hihatClosedThreshold: ROLAND_CLOSED_THRESHOLD,
  },
  {
    id: 'roland-td-50',
    name: 'Roland TD-50 / TD-50X',
    nameHints: ['TD-50'],
    notes: { ...ROLAND_NOTES, tom3: { head: [41, 43], rim: [39, 58] } },
    hihatClosedThreshold: ROLAND_CLOSED_THRESHOLD,
  },
  {
    id: 'yamaha-dtx400',
    name: 'Yamaha DTX400 series',
    nameHints: ['DTX400', 'DTX430', 'DTX450'],
    notes: {
      kick: { head: [36] },
      snare: { head: [38], rim: [40], crossStick: [37] },
      tom1: { head: [48] },
      tom2: { head: [47] },
      tom3: { head: [43] },
      hihat: { closed: [42], open: [46], pedal: [44, 83] },
      crash: { bow: [49, 57] },
      ride: { bow: [51] },
    },
  },
  {
    id: 'yamaha-dtx502',
    name: 'Yamaha DTX502',
    nameHints: ['DTX502', 'DTX drums'],
    notes: { ...YAMAHA_NOTES, snare: { head: [31, 38], rim: [34, 40], crossStick: [27, 37] } },
  },
  { id: 'yamaha-dtx-pro', name: 'Yamaha DTX-PRO', nameHints: ['DTX-PRO'], notes: YAMAHA_NOTES },
  {
    id: 'yamaha-dtxplorer',
    name: 'Yamaha DTXPLORER',
    nameHints: [],
    notes: {
      kick: { head: [33] },
      snare: { head: [31], rim: [34], crossStick: [37] },
      tom1: { head: [48] },
      tom2: { head: [47] },
      tom3: { head: [43] },
      hihat: { closed: [42], open: [46], pedal: [44, 85] },
      crash: { bow: [49], edge: [57] },
      ride: { bow: [51], edge: [52] },
    },
  },
  { id: 'alesis-nitro', name: 'Alesis Nitro', nameHints: ['Nitro'], notes: ALESIS_NOTES },
  { id: 'alesis-nitro-max', name: 'Alesis Nitro Max', nameHints: ['Nitro Max'], notes: ALESIS_NOTES },
  {
    id: 'alesis-surge',
    name: 'Alesis Surge',
    nameHints: ['Alesis Surge'],
    notes: { ...ALESIS_NOTES, tom3: { head: [41, 43], rim: [58] } },
  },
  {
    id: 'efnote-3-5-7',
    name: 'EFNOTE 3 / 5 / 7',
    nameHints: ['EFNOTE'],
    notes: {
      ...ROLAND_NOTES,
      tom3: { head: [41, 43], rim: [39, 58] },
      crash: { bow: [27, 49, 57], edge: [28, 52, 55], bell: [54, 56] },
    },
  },
  {
    id: 'millenium-mps-850',
    name: 'Millenium MPS-850',
    nameHints: ['MPS-850'],
    notes: {
      ...ROLAND_NOTES,
      kick: { head: [35, 36] },
      snare: { head: [38], rim: [40] },
      tom3: { head: [41, 43], rim: [39, 58] },
    },
  },
  {
    id: 'simmons-titan-50',
    name: 'Simmons Titan 50',
    nameHints: ['Titan 50'],
    notes: {
      kick: { head: [36] },
      snare: { head: [38], rim: [40] },
      tom1: { head: [48] },
      tom2: { head: [45] },
      tom3: { head: [41, 43] },
      hihat: { closed: [42], halfOpen: [86], open: [46], pedal: [44, 85] },
      crash: { bow: [49, 57] },
      ride: { bow: [51] },
    },
  },
];

/** A maker's usual map, for a model that `DRUM_MODULES` lacks. `namePattern` matches its device names. */
export type DrumMaker = Omit<DrumModule, 'nameHints'> & { namePattern: RegExp };

export const DRUM_MAKERS: readonly DrumMaker[] = [
  {
    id: 'roland',
    name: 'Roland (other models)',
    namePattern: /Roland|V-?Drums|\b(TD|VAD)[- ]?\d/i,
    notes: { ...ROLAND_NOTES, tom3: { head: [41, 43], rim: [39, 58] } },
    hihatClosedThreshold: ROLAND_CLOSED_THRESHOLD,
  },
  { id: 'yamaha', name: 'Yamaha (other models)', namePattern: /Yamaha|DTX/i, notes: YAMAHA_NOTES },
  { id: 'alesis', name: 'Alesis (other models)', namePattern: /Alesis/i, notes: ALESIS_NOTES },
];

/** The makers also sell MIDI adapters, whose names say nothing about the module behind them. */
export const ADAPTER_NAME_PATTERN = /\b(UM-|UX\d|[MU]D-BT|WM-1)|interface/i;
