import type { AudioBuffer, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import type { ClickKind } from '@/lib/engine/playback-output';

import { createVoiceNodes, VoicePool } from './voice-pool';

const MAX_POLYPHONY = 32;
const CLICK_DURATION_SECONDS = 0.06;
const DECAY_TIME_CONSTANT_SECONDS = 0.008;

/** Lane pitches rise with the staff position and stay below the pulse, so that a demo is distinct from it. */
const CLICKS: Record<ClickKind, { frequencyHz: number; gain: number }> = {
  accent: { frequencyHz: 2349, gain: 1 },
  beat: { frequencyHz: 1760, gain: 0.7 },
  subdivision: { frequencyHz: 1568, gain: 0.35 },
  kick: { frequencyHz: 392, gain: 1 },
  tom3: { frequencyHz: 523, gain: 0.9 },
  snare: { frequencyHz: 587, gain: 0.9 },
  tom2: { frequencyHz: 659, gain: 0.9 },
  tom1: { frequencyHz: 784, gain: 0.9 },
  ride: { frequencyHz: 1047, gain: 0.6 },
  hihat: { frequencyHz: 1175, gain: 0.6 },
  crash: { frequencyHz: 1319, gain: 0.7 },
};

/** Plays synthesised clicks: decaying sine bursts. */
export class Metronome {
  readonly voices: VoicePool;

  private readonly context: BaseAudioContext;
  private readonly destination: AudioNode;
  private readonly buffers = new Map<ClickKind, AudioBuffer>();

  constructor(context: BaseAudioContext, destination: AudioNode) {
    this.context = context;
    this.destination = destination;
    this.voices = new VoicePool(context, MAX_POLYPHONY);
  }

  scheduleClick(kind: ClickKind, timeMs: number): void {
    const { frequencyHz, gain } = CLICKS[kind];
    const buffer = this.buffers.get(kind) ?? this.synthesizeClick(frequencyHz);
    this.buffers.set(kind, buffer);
    this.voices.startVoice(() => createVoiceNodes(this.context, buffer), {
      destination: this.destination,
      gain,
      startSeconds: Math.max(0, timeMs / 1000),
      durationSeconds: CLICK_DURATION_SECONDS,
    });
  }

  private synthesizeClick(frequencyHz: number): AudioBuffer {
    const { sampleRate } = this.context;
    const buffer = this.context.createBuffer(1, Math.round(CLICK_DURATION_SECONDS * sampleRate), sampleRate);
    const channel = buffer.getChannelData(0);
    for (let frame = 0; frame < channel.length; frame++) {
      const seconds = frame / sampleRate;
      channel[frame] = Math.sin(2 * Math.PI * frequencyHz * seconds) * Math.exp(-seconds / DECAY_TIME_CONSTANT_SECONDS);
    }
    return buffer;
  }
}
