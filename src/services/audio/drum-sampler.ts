import type { AudioBuffer, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import type { LaneId } from '@/lib/score/lanes';
import { DRUM_VOICES, type DrumVoice } from '@/lib/score/voices';

import type { SampleBank } from './sample-bank';
import { startDrumStroke } from './start-drum-stroke';
import { createVoiceNodes, type VoiceNodes, VoicePool } from './voice-pool';

const MAX_POLYPHONY = 32;

/** Plays the written drums and the player's hits as two independent kits. */
export class DrumSampler {
  readonly scheduledVoices: VoicePool;
  readonly liveVoices: VoicePool;

  private readonly context: BaseAudioContext;
  private readonly destination: AudioNode;
  private readonly sampleBank: SampleBank;
  /** One unstarted voice per sample, so that a live hit creates no node and copies no PCM. */
  private preparedNodes = new Map<AudioBuffer, VoiceNodes>();

  constructor(context: BaseAudioContext, destination: AudioNode, sampleBank: SampleBank) {
    this.context = context;
    this.destination = destination;
    this.sampleBank = sampleBank;
    this.scheduledVoices = new VoicePool(context, MAX_POLYPHONY);
    this.liveVoices = new VoicePool(context, MAX_POLYPHONY);
  }

  /** Creates the missing prepared voices and drops those of replaced samples. */
  prepareLiveVoices(): void {
    const samples = DRUM_VOICES.flatMap((voice) => this.sampleBank.getSamples(voice));
    this.preparedNodes = new Map(samples.map((sample) => [sample, this.getPreparedNodes(sample)]));
  }

  playDrum(voice: DrumVoice, velocity: number): void {
    const stroke = { voice, velocity, startSeconds: this.context.currentTime, destination: this.destination };
    startDrumStroke(this.liveVoices, this.sampleBank, stroke, (sample) => this.acquireVoiceNodes(sample));
  }

  scheduleDrum(voice: DrumVoice, velocity: number, timeMs: number): void {
    const stroke = { voice, velocity, startSeconds: Math.max(0, timeMs / 1000), destination: this.destination };
    startDrumStroke(this.scheduledVoices, this.sampleBank, stroke, (sample) => createVoiceNodes(this.context, sample));
  }

  chokeCymbal(lane: LaneId): void {
    this.liveVoices.chokeGroup(lane, this.context.currentTime);
  }

  private getPreparedNodes(sample: AudioBuffer): VoiceNodes {
    return this.preparedNodes.get(sample) ?? createVoiceNodes(this.context, sample);
  }

  private acquireVoiceNodes(sample: AudioBuffer): VoiceNodes {
    const nodes = this.getPreparedNodes(sample);
    if (this.preparedNodes.delete(sample)) setTimeout(() => this.prepareLiveVoices(), 0);
    return nodes;
  }
}
