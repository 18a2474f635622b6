import type { InstrumentName } from '@/lib/audio/instruments';
import type { DrumVoice } from '@/lib/score/voices';

import { FLUID_SOUNDFONT_FILE } from '../lib/render-midi';

export type DrumKit = {
  soundfontFile: string;
  /** False when the kit is an ordinary preset in bank 0. */
  usesPercussionBank: boolean;
  /** Gain of the treble in each velocity layer. It softens quiet layers that share one recording with loud ones. */
  layerTrebleGains: number[];
  keys: Record<DrumVoice, { pitch: number; tuningSemitones?: number }>;
};

export const FLUID_DRUM_KIT: DrumKit = {
  soundfontFile: FLUID_SOUNDFONT_FILE,
  usesPercussionBank: true,
  layerTrebleGains: [0.35, 0.7, 1],
  keys: {
    kick: { pitch: 36 },
    snare: { pitch: 38 },
    sideStick: { pitch: 37 },
    hihatClosed: { pitch: 42 },
    hihatOpen: { pitch: 46 },
    hihatPedal: { pitch: 44 },
    tom1: { pitch: 50 },
    tom2: { pitch: 47 },
    tom3: { pitch: 43 },
    crash: { pitch: 49 },
    ride: { pitch: 51 },
    rideBell: { pitch: 53 },
  },
};

/** From Debian's avldrums.lv2-soundfont. The kit has two toms, so the middle one is the rack tom tuned down. */
export const AVL_DRUM_KIT: DrumKit = {
  soundfontFile: '/usr/share/sounds/sf2/Black_Pearl_4_LV2.sf2',
  usesPercussionBank: false,
  layerTrebleGains: [1, 1, 1],
  keys: {
    ...FLUID_DRUM_KIT.keys,
    hihatOpen: { pitch: 48 },
    tom1: { pitch: 45, tuningSemitones: 2 },
    tom2: { pitch: 45, tuningSemitones: -3 },
    tom3: { pitch: 41 },
  },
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
