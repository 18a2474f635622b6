import type { PadTarget, PadZone } from '@/lib/midi/pad-zones';
import type { LaneId } from '@/lib/score/lanes';

const PAD_NAMES: Record<LaneId, string> = {
  crash: 'the crash',
  hihat: 'the hi-hat',
  snare: 'the snare',
  kick: 'the kick',
  tom1: 'tom 1',
  tom2: 'tom 2',
  tom3: 'tom 3',
  ride: 'the ride',
};

export function getStrikeInstruction({ lane, zone }: PadTarget): string {
  const pad = PAD_NAMES[lane];
  const instructions: Record<PadZone, string> = {
    head: lane === 'kick' ? 'Play the kick' : `Hit ${pad}`,
    rim: `Hit the rim of ${pad}`,
    crossStick: `Play a cross-stick on ${pad}`,
    bow: `Hit the top of ${pad}`,
    edge: `Hit the edge of ${pad}`,
    bell: `Hit the bell of ${pad}`,
    closed: 'Hit the closed hi-hat',
    closedEdge: 'Hit the edge of the closed hi-hat',
    closedBell: 'Hit the bell of the closed hi-hat',
    halfOpen: 'Hit the half-open hi-hat',
    open: 'Hit the open hi-hat',
    openEdge: 'Hit the edge of the open hi-hat',
    openBell: 'Hit the bell of the open hi-hat',
    pedal: 'Press the hi-hat pedal',
    secondCrash: 'Hit the second crash',
    china: 'Hit the china',
    splash: 'Hit the splash',
  };
  return instructions[zone];
}
