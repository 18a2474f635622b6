import type { BaseAudioContext, GainNode } from 'react-native-audio-api';

/** A fade is 70 dB down after this many time constants. */
export const FADE_TIME_CONSTANT_COUNT = 8;

type Fade = { startSeconds: number; startGain: number; targetGain: number; timeConstantSeconds: number };

/**
 * A gain node with exponential fades. Implementations disagree on the start value of a `setTargetAtTime` event,
 * so it computes the gain at each fade's start and sets that value explicitly.
 */
export class Fader {
  readonly node: GainNode;

  private readonly context: BaseAudioContext;
  private initialGain = 1;
  private fades: Fade[] = [];

  constructor(context: BaseAudioContext) {
    this.context = context;
    this.node = context.createGain();
  }

  /** Sets the gain before the first fade. */
  setInitialGain(gain: number): void {
    this.initialGain = gain;
    this.node.gain.value = gain;
  }

  /** Replaces the fades from `startSeconds` on. */
  scheduleFade(targetGain: number, startSeconds: number, timeConstantSeconds: number): void {
    const startGain = this.getGain(startSeconds);
    this.cancelFades(startSeconds);
    this.fades.push({ startSeconds, startGain, targetGain, timeConstantSeconds });
    this.node.gain.setValueAtTime(startGain, startSeconds);
    this.node.gain.setTargetAtTime(targetGain, startSeconds, timeConstantSeconds);
    while (this.fades.length > 1 && this.fades[1].startSeconds < this.context.currentTime) this.fades.shift();
  }

  cancelFades(fromSeconds: number): void {
    this.fades = this.fades.filter((fade) => fade.startSeconds < fromSeconds);
    this.node.gain.cancelScheduledValues(fromSeconds);
  }

  private getGain(timeSeconds: number): number {
    const fade = this.fades.findLast(({ startSeconds }) => startSeconds <= timeSeconds);
    if (!fade) return this.initialGain;
    const { startSeconds, startGain, targetGain, timeConstantSeconds } = fade;
    return targetGain + (startGain - targetGain) * Math.exp((startSeconds - timeSeconds) / timeConstantSeconds);
  }
}
