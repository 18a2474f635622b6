// Lengths are in staff spaces. Within a system, y is 0 on the top staff line and increases downwards.
import type { GlyphName } from './glyphs';
import type { RhythmEvent, TupletCount } from './rhythm-types';
import type { LaneId } from '../score/lanes';
import type { Bar, BarRange, Score, TimeSpan } from '../score/score';

export type NoteLabels = 'counts' | 'sticking';

export type NotationOptions = {
  labels?: NoteLabels;
  /** Prints each written bar once, with repeat signs, endings, jumps and bar-repeat marks. */
  isChart?: boolean;
  /** Gives the feet their own rhythm with stems down. Ignored with `labels`, which take that space. */
  hasTwoVoices?: boolean;
  /** Without a clef the staff is an excerpt, so its outer bar lines are omitted too. */
  hasClef: boolean;
  hasMeter: boolean;
  hasRests: boolean;
  /** Bar numbers, tempo marks, section names, double bar lines and multi-bar rests. */
  hasPageMarks: boolean;
  /** Widens the least gap between the notes of a bar, to leave room for annotations. */
  columnGap?: number;
};

export type Box = { x: number; y: number; width: number; height: number };

export type Rule = Box & { kind: 'staffLine' | 'barLine' | 'ledgerLine' | 'stem' | 'beam' | 'bracket' | 'restBar' };

export type PlacedGlyph = { name: GlyphName; x: number; y: number; scale: number };

/** A notehead or accent, which takes the colour of its notes' grade. */
export type GradedGlyph = PlacedGlyph & {
  lane: LaneId | null;
  noteIndices: number[];
  /** In a chart, the notes of each later playing, in time order. They replace `noteIndices` from `startMs`. */
  repeats?: { startMs: number; noteIndices: number[] }[];
};

/** `y` is the baseline. `x` is the centre of a label, and the left edge of any other text. */
export type PlacedText = { kind: 'label' | 'barNumber' | 'heading'; text: string; x: number; y: number; size: number };

export type Layer = { glyphs: PlacedGlyph[]; rules: Rule[]; texts: PlacedText[]; ties: Box[] };

/** The sign of y along a stem: -1 is up and 1 is down. */
export type StemDirection = -1 | 1;

/**
 * The parts of a chord or rest that do not depend on its neighbours. x is 0 at the left of the noteheads. Equal
 * chords share one shape, so it must not change once it is built.
 */
export type EventShape = Layer & {
  /** In the order of `RhythmEvent.noteheads`. */
  noteheads: PlacedGlyph[];
  left: number;
  right: number;
  /** What a flag or beam must clear, without the grace notes. */
  top: number;
  bottom: number;
  /** Top of the grace stems; Infinity without grace notes. */
  graceTop: number;
};

/** The rhythm of one stem direction in one bar. */
export type Voice = { direction: StemDirection; events: RhythmEvent[] };

/** A bar of the score in playback order. A silent bar has one voice of rests; no other voice is all rests. */
export type PlayedBar = { bar: Bar; length: number; voices: Voice[]; isSilent: boolean };

/** An event with its vertical layout. */
export type MeasuredEvent = {
  event: RhythmEvent;
  shape: EventShape;
  columnIndex: number;
  /** y of the end of the stem; meaningful for a chord only. */
  stemEnd: number;
  /** y of the farthest point in the stem direction, marks included. */
  edge: number;
  flag: PlacedGlyph | null;
  openMark: PlacedGlyph | null;
  accent: (PlacedGlyph & { noteheadIndex: number }) | null;
};

/** `y` is the baseline of the number, and the indices refer to `MeasuredVoice.events`. */
export type TupletMark = { count: TupletCount; firstIndex: number; lastIndex: number; y: number; hasBracket: boolean };

export type MeasuredVoice = {
  direction: StemDirection;
  events: MeasuredEvent[];
  /** The chords under each beam. */
  beamGroups: MeasuredEvent[][];
  tuplets: TupletMark[];
};

/** The events of all voices that start at one position. */
export type Column = {
  /** In rhythm units from the start of the bar. */
  position: number;
  label: string;
  left: number;
  right: number;
  /** Distances to the next column or the bar line: the least that avoids a collision, and the preferred one. */
  minAdvance: number;
  idealAdvance: number;
};

export type TempoMark = { beatsPerMinute: number; isDotted: boolean };

/** What is printed at and above the left bar line. Empty text is not printed. */
export type OpeningMarks = {
  hasMeter: boolean;
  section: string;
  tempoMark: TempoMark | null;
  swingText: string;
  opensRepeat: boolean;
  signs: GlyphName[];
  /** The passes of an ending bracket that starts here. */
  endingText: string;
};

export type ClosingMarks = {
  barLine: 'single' | 'double' | 'final' | 'repeat';
  /** A repeat count or a jump. */
  text: string;
};

/** One bar on the page, before it is measured. A multi-bar rest or bar-repeat mark can represent several. */
export type PlannedBar = {
  content: 'notes' | 'multiBarRest' | 'barRepeat';
  /** The number of played bars in one playing. */
  barCount: number;
  /** The index of the first played bar of each playing, ascending. Only a chart has more than one. */
  playings: number[];
  opening: OpeningMarks;
  closing: ClosingMarks;
  isInEnding: boolean;
};

export type PrintedBar = PlannedBar & {
  /** Empty unless `content` is `notes`. */
  voices: MeasuredVoice[];
  columns: Column[];
  /** 0 when the bar shows no time signature. */
  meterWidth: number;
  /** From the bar line or time signature to the first column. */
  padding: number;
  minWidth: number;
  idealWidth: number;
  top: number;
  bottom: number;
};

/** Everything about a part that does not depend on the page width. */
export type MeasuredScore = {
  score: Score;
  playedBars: PlayedBar[];
  printedBars: PrintedBar[];
  /** By played bar: the index in `printedBars` that shows it. */
  printedIndices: number[];
  options: NotationOptions;
};

/** One line of music on the page, with the printed bars from `startIndex` up to `endIndex`. */
export type SystemFrame = {
  startIndex: number;
  endIndex: number;
  top: number;
  bottom: number;
  /** Page y of the top staff line. */
  staffY: number;
  /** Below 1 when a single bar is too dense for the page width. */
  scale: number;
  /** Staff length before `scale` applies. */
  width: number;
};

/** Consecutive played bars that are all on one line. Only in a chart can a line have more than one visit. */
export type SystemVisit = BarRange & TimeSpan & { systemIndex: number };

/** The playhead passes `x` at `timeMs`. */
export type Anchor = { timeMs: number; x: number; label: string };

/** Where a played bar is on its line, and from `startMs` to `endMs` the playhead is in it. */
export type BarBounds = TimeSpan & {
  barIndex: number;
  printedIndex: number;
  left: number;
  /** Follows the clef and time signature. */
  musicLeft: number;
  right: number;
  /** In sight-reading the bar is shown from this time. */
  revealMs: number;
  /** The bars left in the playing of its printed bar, itself included. */
  remainingCount: number;
  /** In a chart, the pass to show while the playhead is in the bar. */
  passText: PlacedText | null;
};

/** The number over a multi-bar rest. */
export type RestCount = { printedIndex: number; centerX: number; barCount: number };

/** A chord that a bar-repeat mark represents. `x` is the centre of its grade, which is shown below the staff. */
export type RepeatedStroke = { x: number; noteIndices: number[] };

/** The strokes of one playing of a bar-repeat mark, which replace those of the previous one from `startMs`. */
export type BarRepeatPlaying = { startMs: number; strokes: RepeatedStroke[] };

export type EngravedSystem = {
  /** What stays visible in sight-reading. */
  staff: Layer;
  music: Layer;
  /** Ordered by column. */
  gradedGlyphs: GradedGlyph[];
  restCounts: RestCount[];
  /** The playings of each bar-repeat mark, in time order. */
  barRepeats: BarRepeatPlaying[][];
  /** Strictly increasing in time. */
  anchors: Anchor[];
  /** Ascending by `barIndex`. */
  bars: BarBounds[];
  /** Extent of the music, without headings and labels. */
  musicTop: number;
  musicBottom: number;
};
