import type { LaneId } from './lanes';
import type { MidiReading } from '../formats/midi/midi-reading';

/** Selects a zone or technique within a lane. */
export type Articulation = 'open' | 'pedal' | 'sideStick' | 'bell' | 'doubleKick' | 'china' | 'splash' | 'secondCrash';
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
  /** The note is printed up to this tick, as a long or a tied note. It does not change the sound. */
  tieEndTick?: number;
  /** A second lane that also satisfies this note. */
  alternativeLane?: LaneId;
  hand?: Hand;
  /** The note lies in one of `Score.freePlaySpans`, so it is drawn and sounded but not judged. */
  isFreePlay?: boolean;
  /** The app plays the note, also when drumless. Neither the note nor a hit in its lane is judged. */
  isAutomatic?: boolean;
};

/** A stroke on an instrument that has no lane, such as a cowbell. It is never judged. */
export type PercussionNote = Pick<NoteEvent, 'timeMs' | 'tick' | 'velocity' | 'bar'> & {
  /** General MIDI percussion note. */
  pitch: number;
};

export type DrumPart = {
  name: string;
  /** Sorted by `timeMs`. */
  notes: NoteEvent[];
  /** The other percussion that is written in this part, sorted by `timeMs`. A backing track sounds it. */
  percussionNotes?: PercussionNote[];
  /** By `WrittenBar.index`: how many bars back the bar is that a bar-repeat mark represents, or 0 without a mark. */
  barRepeatDistances?: number[];
  /** True for a part that holds the notes of all the others. */
  isUnion?: boolean;
};

export type BackingNote = { timeMs: number; durationMs: number; pitch: number; velocity: number };

export type BackingTrack = {
  name: string;
  /** General MIDI program, 0 to 127, or `PERCUSSION_PROGRAM`. */
  program: number;
  /** Sorted by `timeMs`. */
  notes: BackingNote[];
};

/** `bpm` counts quarter notes in every meter. */
export type TempoChange = {
  tick: number;
  timeMs: number;
  bpm: number;
  /** The printed tempo, when `bpm` is a recording's. */
  writtenBpm?: number;
};

export type Meter = { numerator: number; denominator: number };

/** Of two adjacent notes of `unitTicks`, the first is played for `firstFraction` of the pair. */
export type Swing = { unitTicks: number; firstFraction: number };

/** A bar as its source prints it. Every playing of the bar refers to the same object. */
export type WrittenBar = {
  /** Zero-based position in the printed order. */
  index: number;
  /** The printed bar number. */
  number: number;
  isRepeatStart: boolean;
  /** Total passes of the repeat that this bar closes, or 0. */
  passCount: number;
  /** The one-based passes of the ending bracket over this bar; empty without one. */
  endings: number[];
  /** Targets and jumps by their Guitar Pro names, such as `Segno`, `DaCoda` (to coda) and `DaSegnoAlCoda`. */
  directions: string[];
  endsWithDoubleBar: boolean;
  swing: Swing | undefined;
};

/** A pickup bar, or one cut off by a meter change, spans fewer ticks than its meter. */
export type Bar = Meter & {
  startTick: number;
  endTick: number;
  startMs: number;
  endMs: number;
  /** Name of the section that starts in this bar. */
  section?: string;
  /** Absent when the source is written out, as MIDI and charts are. */
  written?: WrittenBar;
  /** One-based count of the playings of `written` up to this one. */
  pass?: number;
};

/** Zero-based bar indices; `endBar` is exclusive, so a valid range has `startBar < endBar`. */
export type BarRange = { startBar: number; endBar: number };

export type TimeSpan = { startMs: number; endMs: number };

export type TempoMap = {
  ticksPerQuarter: number;
  /** Sorted by tick; the first entry is at tick 0. */
  tempoChanges: TempoChange[];
};

/** `barPosition` is an index into `Score.bars` plus the fraction of that bar. */
export type SyncPoint = { barPosition: number; recordingMs: number };

/** A piece in playback order, with repeats expanded. */
export type Score = TempoMap & {
  /** Empty when the source has no title. */
  title: string;
  /** The sequence name of a MIDI file, whose title is its file name. */
  embeddedName?: string;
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
  /** The notes of drum tracks that represent no known instrument. They are neither drawn nor sounded. */
  omittedNoteCount?: number;
  midiReading?: MidiReading;
  /** The audio track of a Guitar Pro 8 file. `entryName` is in the file's archive; `syncPoints` are sorted. */
  embeddedRecording?: { entryName: string; syncPoints: SyncPoint[] };
  /** Set by `retimeScore`: the storage key of the file that holds the recording whose timing this score has. */
  recordingKey?: string;
};
