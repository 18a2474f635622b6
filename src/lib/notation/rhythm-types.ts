import type { NoteValue } from './durations';
import type { NoteSymbol } from './note-symbols';
import type { DrumPart, NoteEvent } from '../score/score';

/** A range in rhythm units. */
export type Span = { start: number; length: number };

/** What is printed of a part. */
export type PrintedPart = Pick<DrumPart, 'percussionNotes' | 'barRepeatDistances'> & { notes: readonly NoteEvent[] };

export type Notehead = {
  /** The main stroke, which selects the marks. */
  note: Omit<NoteEvent, 'lane'>;
  symbol: NoteSymbol;
  /** Every note that this notehead represents, played grace strokes included. Empty when it is tied or has no lane. */
  noteIndices: number[];
  /** Continues a roll or a sustained note, and is not struck. */
  isTied: boolean;
  /** Played strokes besides the main one that are too close to it for a notehead of their own. */
  extraStrokeCount: number;
};

export type TupletCount = 3 | 5 | 6 | 7 | 9;

/** The events of one tuplet share one object. */
export type Tuplet = { count: TupletCount };

/** A chord, or a rest when it has no noteheads. */
export type RhythmEvent = {
  /** Rhythm units from the start of the bar. */
  position: number;
  /** Sounding length in rhythm units; shorter than `value.duration` in a tuplet. */
  duration: number;
  value: NoteValue;
  /** Lowest first, one per instrument. */
  noteheads: Notehead[];
  /** Position of the beat that contains the event. Beams stay within a beat. */
  beatPosition: number;
  tuplet: Tuplet | null;
};

export type RhythmBar = {
  /** Rhythm units; equals the sum of the event durations. */
  length: number;
  events: RhythmEvent[];
};
