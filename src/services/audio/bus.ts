import type { AudioBufferSourceNode, AudioNode, BaseAudioContext, GainNode } from 'react-native-audio-api';

import { Fader } from './fader';

const VOLUME_TIME_CONSTANT_SECONDS = 0.01;

/** A summing node whose gain changes without clicks. */
export class Bus {
  readonly input: GainNode;

  private readonly context: BaseAudioContext;
  private readonly fader: Fader;
  /**
   * Never started. The native graph skips a node whose sources have all finished; its 64-event parameter queue
   * would then fill during a slider drag and drop the final value.
   */
  private readonly keepAliveSource: AudioBufferSourceNode;
  private gain: number;

  constructor(context: BaseAudioContext, destination: AudioNode, gain: number) {
    this.context = context;
    this.gain = gain;
    this.fader = new Fader(context);
    this.fader.setInitialGain(gain);
    this.input = this.fader.node;
    this.input.connect(destination);
    this.keepAliveSource = context.createBufferSource();
    this.keepAliveSource.connect(this.input);
  }

  setGain(gain: number): void {
    if (gain === this.gain) return;
    this.gain = gain;
    this.fader.scheduleFade(gain, this.context.currentTime, VOLUME_TIME_CONSTANT_SECONDS);
  }
}

/** One bus per track index, created on first use. A track without a gain has gain 1. */
export class TrackBuses {
  private readonly context: BaseAudioContext;
  private readonly destination: AudioNode;
  private readonly buses = new Map<number, Bus>();
  private gains: readonly number[] = [];

  constructor(context: BaseAudioContext, destination: AudioNode) {
    this.context = context;
    this.destination = destination;
  }

  getInput(trackIndex: number): AudioNode {
    const bus = this.buses.get(trackIndex) ?? new Bus(this.context, this.destination, this.gains[trackIndex] ?? 1);
    this.buses.set(trackIndex, bus);
    return bus.input;
  }

  setGains(gains: readonly number[]): void {
    this.gains = gains;
    this.buses.forEach((bus, trackIndex) => bus.setGain(gains[trackIndex] ?? 1));
  }
}
