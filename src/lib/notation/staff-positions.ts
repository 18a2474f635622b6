import type { GlyphName } from './glyphs';
import { CYMBAL_LANES, type LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';

type Instrument = Pick<NoteEvent, 'lane' | 'articulation'>;

const LANE_POSITIONS: Record<LaneId, number> = {
  crash: -1,
  hihat: -0.5,
  ride: 0,
  tom1: 0.5,
  tom2: 1,
  snare: 1.5,
  tom3: 2.5,
  kick: 3.5,
};
const SECOND_KICK_POSITION = 4;
const PEDAL_POSITION = 4.5;

/** Returns the notehead's distance below the top staff line, in staff spaces. */
export function getStaffPosition({ lane, articulation }: Instrument): number {
  if (articulation === 'pedal') return PEDAL_POSITION;
  return articulation === 'doubleKick' ? SECOND_KICK_POSITION : LANE_POSITIONS[lane];
}

export function getNoteheadGlyph({ lane, articulation }: Instrument): GlyphName {
  if (articulation === 'bell') return 'noteheadDiamondBlack';
  return articulation === 'sideStick' || CYMBAL_LANES.includes(lane) ? 'noteheadXBlack' : 'noteheadBlack';
}
