// Lengths are in staff spaces. Within a system, y is 0 on the top staff line and increases downwards.
import type { GlyphName } from './glyphs';
import type { RhythmEvent, TupletCount } from './rhythm-types';
import type { Bar, BarRange } from '../score/score';

export type NoteLabels = 'counts' | 'sticking';

export type NotationOptions = {
  labels?: NoteLabels;
  /** Without a clef the staff is an excerpt, so its outer bar lines are omitted too. */
  hasClef: boolean;
  hasMeter: boolean;
  hasRests: boolean;
  /** Bar numbers, tempo marks, section names and the final bar line. */
  hasPageMarks: boolean;
};

export type Box = { x: number; y: number; width: number; height: number };

export type Rule = Box & { kind: 'staffLine' | 'barLine' | 'ledgerLine' | 'stem' | 'beam' | 'bracket' };

export type PlacedGlyph = { name: GlyphName; x: number; y: number; scale: number };

/** A notehead or accent, which takes the colour of its notes' grade. */
export type GradedGlyph = PlacedGlyph & { noteIndices: number[] };

/** `y` is the baseline. `x` is the centre of a label, and the left edge of any other text. */
export type PlacedText = { kind: 'label' | 'barNumber' | 'heading'; text: string; x: number; y: number; size: number };

export type Layer = { glyphs: PlacedGlyph[]; rules: Rule[]; texts: PlacedText[]; ties: Box[] };

/** The parts of a chord or rest that do not depend on its neighbours. x is 0 at the left of the noteheads. */
export type EventShape = Layer & {
  noteheads: GradedGlyph[];
  left: number;
  right: number;
  /** Highest point that a flag or beam must clear, without the grace notes. */
  top: number;
  /** Top of the grace stems; Infinity without grace notes. */
  graceTop: number;
};

/** An event with its vertical layout and its horizontal needs. */
export type Column = {
  event: RhythmEvent;
  shape: EventShape;
  label: string;
  /** Meaningful for a chord only. */
  stemTop: number;
  /** Highest point, including the marks above the stem. */
  top: number;
  /** Distances to the next column or the bar line: the least that avoids a collision, and the preferred one. */
  minAdvance: number;
  idealAdvance: number;
};

export type TupletMark = {
  count: TupletCount;
  firstColumn: number;
  lastColumn: number;
  y: number;
  hasBracket: boolean;
};

export type TempoMark = { beatsPerMinute: number; isDotted: boolean; isSwung: boolean };

export type MeasuredBar = {
  bar: Bar;
  /** In rhythm units. */
  length: number;
  columns: Column[];
  /** Column indices of the chords under each beam. */
  beamGroups: number[][];
  tuplets: TupletMark[];
  tempoMark: TempoMark | null;
  /** 0 when the bar shows no time signature. */
  meterWidth: number;
  /** From the bar line or time signature to the first column. */
  padding: number;
  minWidth: number;
  idealWidth: number;
  top: number;
};

/** Everything about a part that does not depend on the page width. */
export type MeasuredScore = { bars: MeasuredBar[]; options: NotationOptions };

/** One line of music on the page. */
export type SystemFrame = BarRange & {
  startMs: number;
  endMs: number;
  top: number;
  bottom: number;
  /** Page y of the top staff line. */
  staffY: number;
  /** Below 1 when a single bar is too dense for the page width. */
  scale: number;
  /** Staff length before `scale` applies. */
  width: number;
};

/** The playhead passes `x` at `timeMs`. */
export type Anchor = { timeMs: number; x: number; label: string };

/** `musicLeft` follows the clef and time signature. In sight-reading the bar is shown from `revealMs`. */
export type BarBounds = { left: number; musicLeft: number; right: number; revealMs: number };

export type EngravedSystem = {
  /** What stays visible in sight-reading. */
  staff: Layer;
  music: Layer;
  gradedGlyphs: GradedGlyph[];
  /** Strictly increasing in time. */
  anchors: Anchor[];
  bars: BarBounds[];
  /** Highest point of the music, below any heading. */
  musicTop: number;
};
