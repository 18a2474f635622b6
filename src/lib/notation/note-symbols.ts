import type { GlyphName } from './glyphs';
import { COWBELL_PITCH } from '../score/general-midi';
import type { LaneId } from '../score/lanes';
import type { Articulation, NoteEvent } from '../score/score';

/** How one sound of the kit is printed. */
export type NoteSymbol = {
  /** A unique power of 3, so that a sum of keys, each taken once or twice, identifies a chord. */
  key: number;
  glyph: GlyphName;
  scale: number;
  /** Staff spaces below the top line. */
  y: number;
  /** Null for an instrument that has no lane. */
  lane: LaneId | null;
  isFoot: boolean;
  /** One bit per instrument. Simultaneous notes of one instrument share a notehead. */
  instrumentMask: number;
};

let symbolCount = 0;

function defineSymbol(lane: LaneId | null, y: number, glyph: GlyphName, scale = 1): NoteSymbol {
  const index = symbolCount++;
  return { key: 3 ** index, glyph, scale, y, lane, isFoot: y > 3, instrumentMask: 1 << index };
}

/** Defines another zone of the instrument of `symbol`. */
function defineZone(symbol: NoteSymbol, glyph: GlyphName): NoteSymbol {
  return { ...symbol, key: 3 ** symbolCount++, glyph };
}

const LANE_SYMBOLS: Record<LaneId, NoteSymbol> = {
  crash: defineSymbol('crash', -1, 'noteheadXBlack'),
  hihat: defineSymbol('hihat', -0.5, 'noteheadXBlack'),
  ride: defineSymbol('ride', 0, 'noteheadXBlack'),
  tom1: defineSymbol('tom1', 0.5, 'noteheadBlack'),
  tom2: defineSymbol('tom2', 1, 'noteheadBlack'),
  snare: defineSymbol('snare', 1.5, 'noteheadBlack'),
  tom3: defineSymbol('tom3', 2.5, 'noteheadBlack'),
  kick: defineSymbol('kick', 3.5, 'noteheadBlack'),
};

const ARTICULATION_SYMBOLS: Record<Articulation, NoteSymbol> = {
  open: LANE_SYMBOLS.hihat,
  pedal: defineSymbol('hihat', 4.5, 'noteheadXBlack'),
  sideStick: defineZone(LANE_SYMBOLS.snare, 'noteheadXBlack'),
  bell: defineZone(LANE_SYMBOLS.ride, 'noteheadDiamondBlack'),
  doubleKick: defineSymbol('kick', 4, 'noteheadBlack'),
  secondCrash: defineSymbol('crash', -1.5, 'noteheadHeavyX', 0.8),
  china: defineSymbol('crash', -1.5, 'noteheadCircleX', 1.1),
  splash: defineSymbol('crash', -1.5, 'noteheadDiamondWhite'),
};

const COWBELL_SYMBOL = defineSymbol(null, 0.5, 'noteheadTriangleUpBlack');
const OTHER_PERCUSSION_SYMBOL = defineSymbol(null, 2, 'noteheadSquareBlack', 0.75);

export function getNoteSymbol({ lane, articulation }: Pick<NoteEvent, 'lane' | 'articulation'>): NoteSymbol {
  return articulation ? ARTICULATION_SYMBOLS[articulation] : LANE_SYMBOLS[lane];
}

/** `pitch` is a General MIDI percussion note that has no lane. */
export function getPercussionSymbol(pitch: number): NoteSymbol {
  return pitch === COWBELL_PITCH ? COWBELL_SYMBOL : OTHER_PERCUSSION_SYMBOL;
}
