import type { AudioBuffer, AudioNode } from 'react-native-audio-api';

import { getVelocityGain, selectVelocityLayer } from '@/lib/audio/velocity';
import { type DrumVoice, VOICE_LANES } from '@/lib/score/voices';

import type { SampleBank } from './sample-bank';
import type { VoiceNodes, VoicePool } from './voice-pool';

export type DrumStroke = { voice: DrumVoice; velocity: number; startSeconds: number; destination: AudioNode };

/** Starts `stroke` in `pool`. A closed or pedal hi-hat chokes the pool's open one. */
export function startDrumStroke(
  pool: VoicePool,
  sampleBank: SampleBank,
  { voice, velocity, startSeconds, destination }: DrumStroke,
  getNodes: (sample: AudioBuffer) => VoiceNodes,
): void {
  const sample = selectVelocityLayer(sampleBank.getSamples(voice), velocity);
  if (!sample) return;
  const closesHihat = voice === 'hihatClosed' || voice === 'hihatPedal';
  if (closesHihat) pool.chokeGroup('hihat', startSeconds);
  pool.startVoice(() => getNodes(sample), {
    destination,
    gain: getVelocityGain(velocity),
    startSeconds,
    durationSeconds: sample.duration,
    chokeGroup: closesHihat ? undefined : VOICE_LANES[voice],
  });
}
