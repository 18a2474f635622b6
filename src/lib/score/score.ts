import type { LaneId } from './lanes';

/** Selects a zone or technique within a lane. */
export type Articulation = 'open' | 'pedal' | 'sideStick' | 'bell' | 'doubleKick';
export type Dynamic = 'ghost' | 'accent';
export type Ornament = 'flam' | 'drag' | 'roll' | 'buzz';
export type Hand = 'L' | 'R';

export type NoteEvent = {
  /** Sounding and judging time at rate 1. Includes swing and human timing; excludes `Score.offsetMs`. */
  timeMs: number;
  /** Written position. Swung notes keep their straight tick. */
  tick: number;
  lane: LaneId;
  /** MIDI velocity, 1 to 127. */
  velocity: number;
  /** Zero-based index into `Score.bars`. */
  bar: number;
  articulation?: Articulation;
  dynamic?: Dynamic;
  /** A flam or drag is one note; its grace strokes are not separate events. */
  ornament?: Ornament;
  /** Lane of the grace strokes when it differs from `lane`. */
  graceLane?: LaneId;
  /** End of a roll or buzz. Extra hits in `lane` from `timeMs` to this time are not penalised. */
  rollEndMs?: number;
  /** Interval between the sounded strokes of a roll. Absent when each stroke is its own note. */
  rollStrokeMs?: number;
  /** A second lane that also satisfies this note. */
  alternativeLane?: LaneId;
  hand?: Hand;
  /** The note lies in one of `Score.freePlaySpans`, so it is drawn and sounded but not judged. */
  isFreePlay?: boolean;
};

export type DrumPart = {
  name: string;
  /** Sorted by `timeMs`. */
  notes: NoteEvent[];
};

export type BackingNote = { timeMs: number; durationMs: number; pitch: number; velocity: number };

export type BackingTrack = {
  name: string;
  /** General MIDI program, 0 to 127. */
  program: number;
  /** Sorted by `timeMs`. */
  notes: BackingNote[];
};

/** `bpm` counts quarter notes in every meter. */
export type TempoChange = { tick: number; timeMs: number; bpm: number };

export type Meter = { numerator: number; denominator: number };

/** A pickup bar, or one cut off by a meter change, spans fewer ticks than its meter. */
export type Bar = Meter & {
  startTick: number;
  endTick: number;
  startMs: number;
  endMs: number;
  /** Name of the section that starts in this bar. */
  section?: string;
};

/** Zero-based bar indices; `endBar` is exclusive, so a valid range has `startBar < endBar`. */
export type BarRange = { startBar: number; endBar: number };

export type TimeSpan = { startMs: number; endMs: number };

export type TempoMap = {
  ticksPerQuarter: number;
  /** Sorted by tick; the first entry is at tick 0. */
  tempoChanges: TempoChange[];
};

/** A piece in playback order, with repeats expanded. */
export type Score = TempoMap & {
  /** Empty when the source has no title. */
  title: string;
  artist?: string;
  /** Recording position minus note time. */
  offsetMs: number;
  /** Contiguous from tick 0 and never empty. */
  bars: Bar[];
  /** Never empty. Sheet formats put the default part first; charts have one part per difficulty. */
  drumParts: DrumPart[];
  backingTracks: BackingTrack[];
  /** Passages in which the player may play anything, such as a big rock ending. */
  freePlaySpans?: TimeSpan[];
};
