import type { NoteValue } from './durations';
import type { NoteEvent } from '../score/score';

/** A range in rhythm units. */
export type Span = { start: number; length: number };

export type Notehead = {
  /** The main stroke, which selects the symbol and its marks. */
  note: NoteEvent;
  /** Every note that this notehead stands for, played grace strokes included. Empty when it continues a roll. */
  noteIndices: number[];
  /** Staff spaces below the top line. */
  y: number;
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
  /** Lowest first, one per staff position. */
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
