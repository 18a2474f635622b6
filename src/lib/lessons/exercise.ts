import type { DrumSymbol } from './drum-symbols';
import type { NoteEvent, Score } from '../score/score';

/** What the lesson player shows and plays: a lesson or a reading drill. */
export type Exercise = {
  title: string;
  text: string;
  /** Metronome beats per minute: dotted quarters in 6/8, eighths in 7/8. */
  bpm: number;
  score: Score;
  notation: NoteEvent[];
  newSymbols: DrumSymbol[];
  hasCounts: boolean;
  /** The music is shown with its repeat signs instead of written out. */
  isChart: boolean;
};
