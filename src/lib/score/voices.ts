import type { LaneId } from './lanes';
import type { Articulation } from './score';

export const DRUM_VOICES = [
  'kick',
  'snare',
  'sideStick',
  'hihatClosed',
  'hihatOpen',
  'hihatPedal',
  'tom1',
  'tom2',
  'tom3',
  'crash',
  'secondCrash',
  'china',
  'splash',
  'ride',
  'rideBell',
] as const;

/** One sampled drum sound. */
export type DrumVoice = (typeof DRUM_VOICES)[number];

export const VOICE_LANES: Record<DrumVoice, LaneId> = {
  kick: 'kick',
  snare: 'snare',
  sideStick: 'snare',
  hihatClosed: 'hihat',
  hihatOpen: 'hihat',
  hihatPedal: 'hihat',
  tom1: 'tom1',
  tom2: 'tom2',
  tom3: 'tom3',
  crash: 'crash',
  secondCrash: 'crash',
  china: 'crash',
  splash: 'crash',
  ride: 'ride',
  rideBell: 'ride',
};

export function getDrumVoice(lane: LaneId, articulation?: Articulation): DrumVoice {
  if (lane === 'hihat') {
    if (articulation === 'open') return 'hihatOpen';
    return articulation === 'pedal' ? 'hihatPedal' : 'hihatClosed';
  }
  if (lane === 'snare' && articulation === 'sideStick') return 'sideStick';
  if (lane === 'ride' && articulation === 'bell') return 'rideBell';
  if (articulation === 'china' || articulation === 'splash' || articulation === 'secondCrash') return articulation;
  return lane;
}

const VOICE_ARTICULATIONS: Partial<Record<DrumVoice, Articulation>> = {
  sideStick: 'sideStick',
  hihatOpen: 'open',
  hihatPedal: 'pedal',
  secondCrash: 'secondCrash',
  china: 'china',
  splash: 'splash',
  rideBell: 'bell',
};

/** The inverse of `getDrumVoice` within the voice's lane. */
export function getVoiceArticulation(voice: DrumVoice): Articulation | undefined {
  return VOICE_ARTICULATIONS[voice];
}
