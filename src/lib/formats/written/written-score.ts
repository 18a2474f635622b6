import type { Hand, Meter, Swing } from '../../score/score';
import { ParseError } from '../parse-error';

/** 2⁶ × 3² × 5 × 7: note values down to a 256th and tuplets of 3, 5, 7 and 9 are integers. */
export const TICKS_PER_QUARTER = 20_160;
const TICKS_PER_WHOLE = 4 * TICKS_PER_QUARTER;

const DENOMINATORS = [1, 2, 4, 8, 16, 32, 64, 128];
const MAX_NUMERATOR = 128;
const MAX_BEATS_PER_VOICE = 1024;

/** GPIF shares notes and beats between bars, so neither holds a position. */
export type WrittenNote = {
  /** Sounding MIDI pitch, or the General MIDI percussion note in a drum track. */
  key: number;
  /** Absent on instruments without strings. */
  stringIndex: number | undefined;
  /** 1 (ppp) to 8 (fff). */
  dynamicLevel: number;
  /** Continues the previous note of the same `key` and is not struck. */
  isTied: boolean;
  isGhost: boolean;
  isAccented: boolean;
  isStaccato: boolean;
  isDead: boolean;
  isPalmMuted: boolean;
  isLetRing: boolean;
  isBuzz?: boolean;
  hand?: Hand;
};

/** From level 1 to level 8. */
export const DYNAMIC_NAMES = ['ppp', 'pp', 'p', 'mp', 'mf', 'f', 'ff', 'fff'];
export const DEFAULT_DYNAMIC_LEVEL = 6;

export type WrittenBeat = {
  /** 0 for a grace beat. Fractional in tuplets that do not divide `TICKS_PER_QUARTER`. */
  durationTicks: number;
  /** 1, 2 or 3 repeats the notes in eighths, sixteenths or thirty-seconds; 0 is no tremolo. */
  tremoloSlashCount: number;
  /** Empty for a rest. */
  notes: WrittenNote[];
};

export type WrittenVoice = WrittenBeat[];
export type StaffBar = WrittenVoice[];
/** One bar for each master bar. */
export type WrittenStaff = StaffBar[];

export type Automation = {
  /** Written bar index plus the fraction of that bar. */
  barPosition: number;
  value: number;
  /** The value moves linearly towards the next automation. */
  isRamp?: boolean;
};

export type WrittenTrack = {
  name: string;
  isPercussion: boolean;
  /** General MIDI programs, sorted by position. The first is at position 0. */
  programs: Automation[];
  /** Fader levels from 0 to 1, sorted by position. The first is at position 0. */
  volumes: Automation[];
  staves: WrittenStaff[];
  /** See `DrumPart.barRepeatDistances`. The marked bars of `staves` already hold their notes. */
  barRepeatDistances?: number[];
};

/** The fader level of a new track. */
export const DEFAULT_VOLUME = 0.8;

export const SWING_BY_FEEL = new Map<string, Swing>([
  ['Triplet8th', { unitTicks: TICKS_PER_WHOLE / 8, firstFraction: 2 / 3 }],
  ['Triplet16th', { unitTicks: TICKS_PER_WHOLE / 16, firstFraction: 2 / 3 }],
  ['Dotted8th', { unitTicks: TICKS_PER_WHOLE / 8, firstFraction: 3 / 4 }],
  ['Dotted16th', { unitTicks: TICKS_PER_WHOLE / 16, firstFraction: 3 / 4 }],
  ['Scottish8th', { unitTicks: TICKS_PER_WHOLE / 8, firstFraction: 1 / 4 }],
  ['Scottish16th', { unitTicks: TICKS_PER_WHOLE / 16, firstFraction: 1 / 4 }],
]);

export const DEFAULT_PASS_COUNT = 2;

export type RepeatMarks = {
  isRepeatStart: boolean;
  /** Total passes of the repeat that this bar closes, or 0. */
  passCount: number;
  /** Bit n is set when the alternate ending that starts here is played in zero-based pass n. */
  endingMask: number;
  /** Targets and jumps by their GPIF names, such as `Segno` and `DaSegnoAlCoda`. */
  directions: string[];
};

/** What all tracks share in one bar. */
export type MasterBar = Meter &
  RepeatMarks & {
    section: string;
    swing: Swing | undefined;
    endsWithDoubleBar: boolean;
    /** Defaults to the one-based index. */
    number?: number;
    /** Defaults to the length of the meter. */
    durationTicks?: number;
  };

/**
 * Guitar Pro plays every ending after a jump and swings only pairs of equal notes. By the standard, a jump takes
 * the last ending and every off-beat note swings.
 */
export type Conventions = 'guitarPro' | 'standard';

/** `pass` is the one-based playing of the bar at `writtenIndex`. */
export type WrittenSyncPoint = { writtenIndex: number; pass: number; barFraction: number; recordingMs: number };

/** The score begins at `startMs` of the recording, unless a sync point lies at its start. */
export type WrittenRecording = { entryName: string; startMs: number; syncPoints: WrittenSyncPoint[] };

/** A Guitar Pro or MusicXML file as it is printed, before repeats are expanded. */
export type WrittenScore = {
  title: string;
  artist: string;
  hasPickupBar: boolean;
  conventions: Conventions;
  /** Quarter notes per minute, in any order. The last at a position wins. */
  tempos: Automation[];
  masterBars: MasterBar[];
  tracks: WrittenTrack[];
  recording?: WrittenRecording;
};

/** Returns the one-based number of the last pass in `endingMask`, or 0. */
export function getHighestEndingNumber(endingMask: number): number {
  return 32 - Math.clz32(endingMask);
}

export function sortAutomations(automations: Automation[]): Automation[] {
  return automations.sort((first, second) => first.barPosition - second.barPosition);
}

export function isValidMeter({ numerator, denominator }: Meter): boolean {
  return (
    Number.isInteger(numerator) && numerator >= 1 && numerator <= MAX_NUMERATOR && DENOMINATORS.includes(denominator)
  );
}

export function assertValidMeter(meter: Meter): void {
  if (!isValidMeter(meter)) throw new ParseError('corrupt', `meter ${meter.numerator}/${meter.denominator} is invalid`);
}

export function assertValidBeatCount(beatCount: number): void {
  if (beatCount < 0 || beatCount > MAX_BEATS_PER_VOICE) {
    throw new ParseError('corrupt', `beatCount ${beatCount} is outside 0 to ${MAX_BEATS_PER_VOICE}`);
  }
}

/** Lets a reader reject a drumless file before it decodes any beat. */
export function assertHasPercussion(tracks: readonly Pick<WrittenTrack, 'isPercussion'>[]): void {
  if (!tracks.some((track) => track.isPercussion)) {
    throw new ParseError('noDrums', `none of ${tracks.length} tracks is a percussion track`);
  }
}
