import { BLUE, DOUBLE_KICK, FIFTH_PAD, FOURTH_PAD, KICK, RED, YELLOW, type Chart, type Chord } from './chart';
import { getBoolean, type Metadata } from './metadata';
import type { NoteEvent } from '../../score/score';

type PadLanes = Pick<NoteEvent, 'lane' | 'alternativeLane'>;

/** Returns the lanes of one `pad` of `chord`. `isFlipped` is true inside a disco flip passage. */
export type LaneMapper = (pad: number, chord: Chord, isFlipped: boolean) => PadLanes;

type DrumType = 'fourLanePro' | 'fiveLane' | 'fourLane';
type LaneTable = Record<number, PadLanes>;

const COMMON_LANES: LaneTable = { [KICK]: { lane: 'kick' }, [DOUBLE_KICK]: { lane: 'kick' }, [RED]: { lane: 'snare' } };

const PRO_TOM_LANES: LaneTable = {
  ...COMMON_LANES,
  [YELLOW]: { lane: 'tom1' },
  [BLUE]: { lane: 'tom2' },
  [FOURTH_PAD]: { lane: 'tom3' },
  [FIFTH_PAD]: { lane: 'tom3' },
};

const PRO_CYMBAL_LANES: LaneTable = {
  ...PRO_TOM_LANES,
  [YELLOW]: { lane: 'hihat' },
  [BLUE]: { lane: 'ride' },
  [FOURTH_PAD]: { lane: 'crash' },
};

const FIVE_LANES: LaneTable = {
  ...COMMON_LANES,
  [YELLOW]: { lane: 'hihat' },
  [BLUE]: { lane: 'tom1', alternativeLane: 'tom2' },
  [FOURTH_PAD]: { lane: 'crash', alternativeLane: 'ride' },
  [FIFTH_PAD]: { lane: 'tom3', alternativeLane: 'tom2' },
};

/** Plain four-lane charts do not tell cymbals from toms, so each note accepts both. */
const FOUR_LANES: LaneTable = {
  ...FIVE_LANES,
  [YELLOW]: { lane: 'hihat', alternativeLane: 'tom1' },
  [BLUE]: { lane: 'ride', alternativeLane: 'tom2' },
  [FOURTH_PAD]: { lane: 'tom3', alternativeLane: 'crash' },
};
const FOUR_LANE_CRASH: PadLanes = { lane: 'crash', alternativeLane: 'tom3' };

/** Selects the mapping from game pads to lanes, which applies to all difficulties of a chart. */
export function createLaneMapper(drumType: DrumType, format: Chart['format']): LaneMapper {
  switch (drumType) {
    case 'fiveLane':
      return (pad, _chord, isFlipped) => FIVE_LANES[isFlipped ? flipPad(pad) : pad];
    case 'fourLane':
      return mapFourLanePad;
    case 'fourLanePro':
      return createProMapper(format);
  }
}

export function getDrumType({ format, tracks }: Chart, ini: Metadata): DrumType {
  const hasMarkers = tracks.some(({ chords }) => chords.some((chord) => chord.markers !== 0));
  // Without a cymbal marker, a .chart that claims pro drums would put every groove on the toms.
  if (getBoolean(ini, 'pro_drums')) return hasMarkers || format === 'mid' ? 'fourLanePro' : 'fourLane';
  if (getBoolean(ini, 'five_lane_drums')) return 'fiveLane';
  if (hasMarkers) return 'fourLanePro';
  return tracks.some(({ chords }) => chords.some((chord) => chord.pads & FIFTH_PAD)) ? 'fiveLane' : 'fourLane';
}

function flipPad(pad: number): number {
  if (pad === RED) return YELLOW;
  return pad === YELLOW ? RED : pad;
}

function mapFourLanePad(pad: number, { pads }: Chord, isFlipped: boolean): PadLanes {
  // Green with a kick or snare is usually a crash; alone it is usually the floor tom.
  if (pad === FOURTH_PAD && pads & (KICK | DOUBLE_KICK | (isFlipped ? YELLOW : RED))) return FOUR_LANE_CRASH;
  return FOUR_LANES[isFlipped ? flipPad(pad) : pad];
}

function createProMapper(format: Chart['format']): LaneMapper {
  const markedLanes = format === 'chart' ? PRO_CYMBAL_LANES : PRO_TOM_LANES;
  const unmarkedLanes = format === 'chart' ? PRO_TOM_LANES : PRO_CYMBAL_LANES;
  return (pad, { pads, markers }, isFlipped) => {
    if (isFlipped && pad & (RED | YELLOW)) return PRO_CYMBAL_LANES[flipPad(pad)];
    // Four pads have one green, so a five-lane green beside it moves to the next tom.
    if (pad === FIFTH_PAD && pads & FOURTH_PAD) return PRO_TOM_LANES[BLUE];
    return (markers & pad ? markedLanes : unmarkedLanes)[pad];
  };
}
