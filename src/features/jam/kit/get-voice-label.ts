import { LANE_LABELS } from '@/lib/score/lanes';
import { type DrumVoice, VOICE_LANES } from '@/lib/score/voices';

const ARTICULATION_LABELS: Partial<Record<DrumVoice, string>> = {
  sideStick: 'Side stick',
  hihatOpen: 'Open hat',
  hihatPedal: 'Pedal hat',
  secondCrash: 'Crash 2',
  china: 'China',
  splash: 'Splash',
  rideBell: 'Ride bell',
};

export function getVoiceLabel(voice: DrumVoice): string {
  return ARTICULATION_LABELS[voice] ?? LANE_LABELS[VOICE_LANES[voice]];
}
