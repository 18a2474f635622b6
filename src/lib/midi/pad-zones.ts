import { LANE_LABELS, type LaneId } from '../score/lanes';
import type { Articulation } from '../score/score';
import { type DrumVoice, getDrumVoice } from '../score/voices';

/** Separate pads that play in the crash lane with their own voices. */
export const EXTRA_CYMBAL_ZONES = ['secondCrash', 'china', 'splash'] as const;

export const PAD_ZONES = [
  'head',
  'rim',
  'crossStick',
  'bow',
  'edge',
  'bell',
  'closed',
  'closedEdge',
  'closedBell',
  'halfOpen',
  'open',
  'openEdge',
  'openBell',
  'pedal',
  ...EXTRA_CYMBAL_ZONES,
] as const;

/** The part of a pad, or the hi-hat position, that has its own note number. */
export type PadZone = (typeof PAD_ZONES)[number];

export type PadTarget = { lane: LaneId; zone: PadZone };

export const ZONE_LABELS: Record<PadZone, string> = {
  head: 'Head',
  rim: 'Rim',
  crossStick: 'Cross-stick',
  bow: 'Bow',
  edge: 'Edge',
  bell: 'Bell',
  closed: 'Closed',
  closedEdge: 'Closed edge',
  closedBell: 'Closed bell',
  halfOpen: 'Half open',
  open: 'Open',
  openEdge: 'Open edge',
  openBell: 'Open bell',
  pedal: 'Pedal',
  secondCrash: 'Second',
  china: 'China',
  splash: 'Splash',
};

/** The zones to which a user can assign a note. The first is the lane's main zone. */
export const LANE_ZONES: Record<LaneId, readonly PadZone[]> = {
  crash: ['bow', 'edge', 'bell'],
  hihat: ['closed', 'open', 'pedal'],
  snare: ['head', 'rim', 'crossStick'],
  kick: ['head'],
  tom1: ['head', 'rim'],
  tom2: ['head', 'rim'],
  tom3: ['head', 'rim'],
  ride: ['bow', 'edge', 'bell'],
};

const ZONE_ARTICULATIONS: Partial<Record<PadZone, Articulation>> = {
  crossStick: 'sideStick',
  bell: 'bell',
  halfOpen: 'open',
  open: 'open',
  openEdge: 'open',
  openBell: 'open',
  pedal: 'pedal',
  secondCrash: 'secondCrash',
  china: 'china',
  splash: 'splash',
};

export function getTargetVoice({ lane, zone }: PadTarget): DrumVoice {
  return getDrumVoice(lane, ZONE_ARTICULATIONS[zone]);
}

/** Names `target` for the user: "Kick", "Snare rim", "Hi-hat open". */
export function formatPadTarget({ lane, zone }: PadTarget): string {
  return zone === 'head' ? LANE_LABELS[lane] : `${LANE_LABELS[lane]} ${ZONE_LABELS[zone].toLowerCase()}`;
}
