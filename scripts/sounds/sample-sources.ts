import type { InstrumentName } from '@/lib/audio/instruments';
import { DRUM_CHANNEL } from '@/lib/formats/midi/midi-codes';
import type { DrumVoice } from '@/lib/score/voices';

import { FLUID_SOUNDFONT_FILE } from '../lib/render-midi';

type DrumSoundfont = {
  soundfontFile: string;
  /** The drum channel selects the percussion bank; any other channel selects bank 0. */
  channel: number;
  /** Gain of the treble in each velocity layer. It softens quiet layers that share one recording with loud ones. */
  layerTrebleGains: number[];
};

export type DrumKit = Record<DrumVoice, DrumSoundfont & { pitch: number; tuningSemitones?: number }>;

const FLUID_STANDARD: DrumSoundfont = {
  soundfontFile: FLUID_SOUNDFONT_FILE,
  channel: DRUM_CHANNEL,
  layerTrebleGains: [0.35, 0.7, 1],
};

/** From Debian's avldrums.lv2-soundfont. */
const AVL_BLACK_PEARL: DrumSoundfont = {
  soundfontFile: '/usr/share/sounds/sf2/Black_Pearl_4_LV2.sf2',
  channel: 0,
  layerTrebleGains: [1, 1, 1],
};

export const BUNDLED_DRUM_KIT: DrumKit = {
  kick: { ...FLUID_STANDARD, pitch: 36 },
  snare: { ...FLUID_STANDARD, pitch: 38 },
  sideStick: { ...FLUID_STANDARD, pitch: 37 },
  hihatClosed: { ...FLUID_STANDARD, pitch: 42 },
  hihatOpen: { ...FLUID_STANDARD, pitch: 46 },
  hihatPedal: { ...FLUID_STANDARD, pitch: 44 },
  tom1: { ...FLUID_STANDARD, pitch: 50 },
  tom2: { ...FLUID_STANDARD, pitch: 47 },
  tom3: { ...FLUID_STANDARD, pitch: 45 },
  crash: { ...FLUID_STANDARD, pitch: 49 },
  secondCrash: { ...FLUID_STANDARD, pitch: 57 },
  china: { ...FLUID_STANDARD, pitch: 52 },
  splash: { ...FLUID_STANDARD, pitch: 55 },
  ride: { ...FLUID_STANDARD, pitch: 51 },
  rideBell: { ...FLUID_STANDARD, pitch: 53 },
};

/** The AVL kit has no fully open hi-hat, so the hi-hat stays Fluid's. Its one rack tom is tuned to give two. */
export const SOUND_PACK_DRUM_KIT: DrumKit = {
  ...BUNDLED_DRUM_KIT,
  kick: { ...AVL_BLACK_PEARL, pitch: 36 },
  snare: { ...AVL_BLACK_PEARL, pitch: 38 },
  sideStick: { ...AVL_BLACK_PEARL, pitch: 37 },
  tom1: { ...AVL_BLACK_PEARL, pitch: 45, tuningSemitones: 2 },
  tom2: { ...AVL_BLACK_PEARL, pitch: 45, tuningSemitones: -3 },
  tom3: { ...AVL_BLACK_PEARL, pitch: 41 },
  crash: { ...AVL_BLACK_PEARL, pitch: 49 },
  ride: { ...AVL_BLACK_PEARL, pitch: 51 },
  rideBell: { ...AVL_BLACK_PEARL, pitch: 53 },
};

/** `rmsDb` is the level of the attack in dBFS, which balances the kit. */
export const DRUM_LEVELS: Record<DrumVoice, { rmsDb: number; durationSeconds: number }> = {
  kick: { rmsDb: -11, durationSeconds: 0.5 },
  snare: { rmsDb: -15, durationSeconds: 0.6 },
  sideStick: { rmsDb: -23, durationSeconds: 0.3 },
  hihatClosed: { rmsDb: -25, durationSeconds: 0.3 },
  hihatOpen: { rmsDb: -22, durationSeconds: 1.6 },
  hihatPedal: { rmsDb: -28, durationSeconds: 0.3 },
  tom1: { rmsDb: -16, durationSeconds: 1 },
  tom2: { rmsDb: -15, durationSeconds: 1.1 },
  tom3: { rmsDb: -14, durationSeconds: 1.3 },
  crash: { rmsDb: -18, durationSeconds: 3.2 },
  secondCrash: { rmsDb: -18, durationSeconds: 2.6 },
  china: { rmsDb: -18, durationSeconds: 2 },
  splash: { rmsDb: -20, durationSeconds: 1.3 },
  ride: { rmsDb: -24, durationSeconds: 2.8 },
  rideBell: { rmsDb: -21, durationSeconds: 2.4 },
};

/** The zero-based General MIDI program that each instrument is recorded from, and the level of one note. */
export const INSTRUMENT_SOURCES: Record<InstrumentName, { program: number; rmsDb: number }> = {
  piano: { program: 0, rmsDb: -24 },
  electricPiano: { program: 4, rmsDb: -24 },
  organ: { program: 16, rmsDb: -27 },
  acousticGuitar: { program: 25, rmsDb: -26 },
  cleanGuitar: { program: 27, rmsDb: -25 },
  distortionGuitar: { program: 30, rmsDb: -26 },
  bass: { program: 33, rmsDb: -17 },
  strings: { program: 48, rmsDb: -27 },
  brass: { program: 61, rmsDb: -25 },
  saxophone: { program: 65, rmsDb: -23 },
  flute: { program: 73, rmsDb: -23 },
  synthLead: { program: 81, rmsDb: -26 },
};
