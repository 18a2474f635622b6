import { isPercussionPitch } from '../../score/general-midi';
import type { Ornament } from '../../score/score';

export const NOTE_MAP_IDS = ['generalMidi', 'roland', 'toontrack', 'addictiveDrums', 'stevenSlate'] as const;

export type NoteMapId = (typeof NOTE_MAP_IDS)[number];

/** The General MIDI note of each sound. */
const SOUND_KEYS = {
  kick: 36,
  sideStick: 37,
  snare: 38,
  clap: 39,
  closedHihat: 42,
  tom3: 43,
  pedalHihat: 44,
  tom2: 45,
  openHihat: 46,
  tom1: 48,
  crash: 49,
  ride: 51,
  china: 52,
  rideBell: 53,
  tambourine: 54,
  splash: 55,
  cowbell: 56,
  secondCrash: 57,
  sticks: 31,
  shaker: 82,
};

type SoundPitches = Partial<Record<keyof typeof SOUND_KEYS, number[]>>;

/** How a drum module or sample library numbers its sounds. */
export type NoteMap = {
  name: string;
  /** Matches a track that is named after the plug-in. */
  trackNamePattern?: RegExp;
  /** The General MIDI note of each pitch. A cymbal choke is no stroke and has none. */
  keys: Partial<number[]>;
  /** The pitches that most grooves in this map are made of. */
  usualPitches: readonly number[];
  /** The hi-hat pitches whose openness comes from controller 4. */
  variableHihatPitches?: readonly number[];
  ornaments?: Partial<Record<number, Ornament>>;
};

function buildKeys(sounds: SoundPitches, baseKeys: Partial<number[]> = []): Partial<number[]> {
  const keys = Array.from({ length: 128 }, (_, pitch) => baseKeys[pitch]);
  for (const [sound, pitches] of Object.entries(sounds)) {
    for (const pitch of pitches) keys[pitch] = SOUND_KEYS[sound as keyof SoundPitches];
  }
  return keys;
}

/** Notes above 102 are those of GrooveScribe, which otherwise writes General MIDI. */
const GENERAL_MIDI_KEYS = buildKeys(
  { closedHihat: [22, 108], openHihat: [26], snare: [103, 104, 107], cowbell: [105] },
  Array.from({ length: 128 }, (_, pitch) => (isPercussionPitch(pitch) ? pitch : undefined)),
);

export const NOTE_MAPS: Record<NoteMapId, NoteMap> = {
  generalMidi: {
    name: 'General MIDI',
    keys: GENERAL_MIDI_KEYS,
    usualPitches: [
      35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 50, 51, 52, 53, 54, 55, 56, 57, 59, 69, 70,
    ],
    ornaments: { 103: 'drag', 104: 'buzz', 107: 'flam' },
  },
  roland: {
    name: 'Roland V-Drums',
    keys: buildKeys({ tom3: [58], crash: [55], secondCrash: [52] }, GENERAL_MIDI_KEYS),
    usualPitches: [22, 26, 36, 37, 38, 40, 42, 43, 44, 45, 46, 47, 48, 49, 50, 51, 52, 53, 55, 57, 58, 59],
  },
  toontrack: {
    name: 'EZdrummer and Superior Drummer',
    trackNamePattern: /\bez ?d|\bezx|superior|toontrack/i,
    keys: buildKeys({
      kick: [34, 35, 36],
      snare: [6, 33, 38, 39, 40, 66, 68, 69, 70, 125, 126],
      sideStick: [37, 67, 71, 76, 127],
      closedHihat: [7, 8, 9, 11, 18, 19, 20, 22, 42, 61, 62, 63, 65, 119, 122],
      openHihat: [12, 13, 14, 15, 16, 17, 24, 25, 26, 46, 60, 64, 120, 121, 123, 124],
      pedalHihat: [10, 21, 23, 44],
      tom1: [48, 81, 82],
      tom2: [45, 47, 77, 78, 79, 80],
      tom3: [41, 43, 72, 73, 74, 75],
      crash: [27, 28, 49, 55, 84, 86, 87, 89, 91],
      secondCrash: [31, 32, 57, 96, 98, 101, 103],
      china: [52],
      ride: [29, 51, 59, 104, 108, 110, 111, 113, 115, 116],
      rideBell: [30, 53, 85, 88, 90, 92, 93, 97, 100, 102, 105, 109, 112, 114, 117],
      clap: [1],
      shaker: [2],
      tambourine: [3],
    }),
    usualPitches: [
      21, 22, 24, 25, 26, 36, 37, 38, 40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 51, 52, 53, 55, 57, 59, 60, 61, 62, 63,
    ],
    variableHihatPitches: [7, 8, 9, 18, 19, 20],
    ornaments: { 69: 'flam' },
  },
  addictiveDrums: {
    name: 'Addictive Drums',
    trackNamePattern: /addictive ?drums|\bad ?2\b/i,
    keys: buildKeys({
      kick: [36],
      snare: [37, 38, 39, 40, 41, 43, 101],
      sideStick: [42, 44],
      closedHihat: [49, 50, 51, 52, 53],
      openHihat: [54, 55, 56, 57, 58],
      pedalHihat: [48, 59],
      tom1: [71, 72],
      tom2: [69, 70],
      tom3: [65, 66, 67, 68],
      crash: [46, 77, 81, 93],
      secondCrash: [79, 89],
      china: [91],
      ride: [45, 60, 62, 84, 86],
      rideBell: [61, 85],
      cowbell: [47],
      sticks: [75],
    }),
    usualPitches: [36, 37, 38, 42, 48, 49, 50, 51, 52, 54, 55, 56, 57, 60, 61, 65, 67, 69, 71, 77, 79, 81],
  },
  stevenSlate: {
    name: 'Steven Slate Drums',
    trackNamePattern: /\bssd|steven ?slate/i,
    keys: buildKeys({
      kick: [35, 36],
      snare: [21, 33, 34, 38, 40],
      sideStick: [37, 39],
      closedHihat: [22, 42, 60, 61, 66, 67],
      openHihat: [26, 46, 62, 63, 64, 65, 68, 69, 70, 71],
      pedalHihat: [44, 72, 73],
      tom1: [19, 48],
      tom2: [16, 17, 45, 47],
      tom3: [12, 14, 41, 43],
      crash: [55, 91],
      secondCrash: [28, 29, 57, 92, 94, 95],
      china: [31, 93],
      splash: [50, 90],
      ride: [51, 52, 59],
      rideBell: [53, 83, 84],
      cowbell: [74, 75],
      clap: [76],
      tambourine: [77, 78, 79],
      shaker: [80, 81, 82],
    }),
    usualPitches: [
      31, 36, 37, 38, 40, 41, 42, 43, 44, 45, 47, 48, 51, 52, 53, 55, 57, 60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70,
      71, 72,
    ],
    variableHihatPitches: [26, 46],
  },
};
