import type { DrumSymbol } from './drum-symbols';
import type { Pattern } from '../score/pattern';

/** A lesson as a teacher writes it. `PatternRows` documents the rows, and `Accompaniment` the backing. */
export type LessonSource = Pattern & {
  title: string;
  /** Two or three sentences. Pad names are shown in their lane's colour. */
  text: string;
  /** The rows repeat to this length; "Listen first" plays them once. */
  barCount?: number;
  /** Replaces `barCount` in a lesson that is read as a chart. See `buildChartScore`. */
  form?: string;
  /** The bar that shows what the lesson teaches; defaults to 0. */
  coverBarIndex?: number;
  newSymbols?: DrumSymbol[];
  /** `bass` and `keys` are figures over `chords`, in playback order. */
  backing?: { chords: string; bass: string; keys: string };
  hidesCounts?: boolean;
};
