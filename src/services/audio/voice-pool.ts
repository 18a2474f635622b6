import type { AudioBuffer, AudioBufferSourceNode, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import type { LaneId } from '@/lib/score/lanes';

import { FADE_TIME_CONSTANT_COUNT, Fader } from './fader';

const CHOKE_TIME_CONSTANT_SECONDS = 0.006;
const CHOKE_DURATION_SECONDS = CHOKE_TIME_CONSTANT_SECONDS * FADE_TIME_CONSTANT_COUNT;
/** Sounding, pending and finished voices together are limited to this multiple of the polyphony. */
const CAPACITY_FACTOR = 4;
const CLEANUP_INTERVAL_MS = 250;

/** The native graph frees a source only after rendering its end, so a node stays connected this much longer. */
export const DISCONNECT_DELAY_SECONDS = 0.05;

export type VoiceNodes = { source: AudioBufferSourceNode; envelope: Fader };

export type VoiceOptions = {
  destination: AudioNode;
  gain: number;
  startSeconds: number;
  durationSeconds: number;
  /** Fades the voice out after `durationSeconds`. */
  releaseTimeConstantSeconds?: number;
  chokeGroup?: LaneId;
};

type Voice = VoiceNodes & { options: VoiceOptions; chokeSeconds: number; endSeconds: number; isStopped: boolean };

/** On a device this copies `buffer`, which is most of the cost of a voice. */
export function createVoiceNodes(context: BaseAudioContext, buffer: AudioBuffer): VoiceNodes {
  const source = context.createBufferSource();
  source.buffer = buffer;
  const envelope = new Fader(context);
  source.connect(envelope.node);
  return { source, envelope };
}

/** Starts, chokes and frees sample voices. Beyond `maxPolyphony`, a new voice chokes the oldest one. */
export class VoicePool {
  private readonly context: BaseAudioContext;
  private readonly maxPolyphony: number;
  private readonly voices = new Set<Voice>();
  private isCleanupScheduled = false;

  constructor(context: BaseAudioContext, maxPolyphony: number) {
    this.context = context;
    this.maxPolyphony = maxPolyphony;
  }

  /** Drops the voice without calling `getNodes` when the pool is full. */
  startVoice(getNodes: () => VoiceNodes, options: VoiceOptions): void {
    if (this.voices.size >= this.maxPolyphony && !this.reserveVoice(options.startSeconds)) return;
    const { destination, gain, startSeconds, durationSeconds, releaseTimeConstantSeconds = 0 } = options;
    const { source, envelope } = getNodes();
    envelope.setInitialGain(gain);
    envelope.node.connect(destination);
    source.start(startSeconds);
    const endSeconds = startSeconds + durationSeconds + releaseTimeConstantSeconds * FADE_TIME_CONSTANT_COUNT;
    if (releaseTimeConstantSeconds) source.stop(endSeconds);
    const voice = { source, envelope, options, chokeSeconds: Infinity, endSeconds, isStopped: false };
    scheduleRelease(voice);
    this.voices.add(voice);
    this.scheduleCleanup();
  }

  chokeGroup(group: LaneId, timeSeconds: number): void {
    for (const voice of this.voices) {
      if (voice.options.chokeGroup === group && isSounding(voice, timeSeconds)) chokeVoice(voice, timeSeconds);
    }
  }

  /** Cancels the voices that start at or after `fromSeconds`, and the chokes that they would have caused. */
  cancelVoices(fromSeconds: number): void {
    for (const voice of this.getActiveVoices()) {
      if (voice.options.startSeconds >= fromSeconds) this.stopVoice(voice);
      else if (voice.chokeSeconds >= fromSeconds) cancelChoke(voice);
    }
  }

  stopVoices(): void {
    for (const voice of this.getActiveVoices()) this.stopVoice(voice);
  }

  private getActiveVoices(): Voice[] {
    return [...this.voices].filter((voice) => !voice.isStopped);
  }

  /** Keeps the polyphony within its limit at `startSeconds`. Returns false when the new voice must be dropped. */
  private reserveVoice(startSeconds: number): boolean {
    const activeVoices = this.getActiveVoices();
    if (activeVoices.length >= this.maxPolyphony * CAPACITY_FACTOR) return false;
    const soundingVoices = activeVoices.filter((voice) => isSounding(voice, startSeconds));
    if (soundingVoices.length < this.maxPolyphony) return true;
    const [oldestVoice] = soundingVoices;
    if (oldestVoice.options.startSeconds === startSeconds) return false;
    chokeVoice(oldestVoice, startSeconds);
    return true;
  }

  private stopVoice(voice: Voice): void {
    const nowSeconds = this.context.currentTime;
    const { startSeconds } = voice.options;
    if (isSounding(voice, nowSeconds)) chokeVoice(voice, nowSeconds);
    const stopSeconds = startSeconds > nowSeconds ? 0 : Math.min(voice.endSeconds, nowSeconds + CHOKE_DURATION_SECONDS);
    voice.source.stop(stopSeconds);
    // A native source that is stopped before its start still finishes only at its start time.
    voice.endSeconds = Math.max(startSeconds, stopSeconds);
    voice.isStopped = true;
  }

  private scheduleCleanup(): void {
    if (this.isCleanupScheduled || this.voices.size === 0) return;
    this.isCleanupScheduled = true;
    setTimeout(() => {
      this.isCleanupScheduled = false;
      this.freeFinishedVoices();
      this.scheduleCleanup();
    }, CLEANUP_INTERVAL_MS);
  }

  private freeFinishedVoices(): void {
    const nowSeconds = this.context.currentTime;
    for (const voice of this.voices) {
      if (voice.endSeconds + DISCONNECT_DELAY_SECONDS < nowSeconds) {
        voice.source.disconnect();
        voice.envelope.node.disconnect();
        // Frees the native copy without waiting for garbage collection.
        voice.source.buffer = null;
        this.voices.delete(voice);
      } else if (!voice.isStopped && voice.chokeSeconds < nowSeconds) {
        this.stopVoice(voice);
      }
    }
  }
}

function isSounding({ options, chokeSeconds, endSeconds, isStopped }: Voice, timeSeconds: number): boolean {
  return !isStopped && options.startSeconds <= timeSeconds && timeSeconds < Math.min(chokeSeconds, endSeconds);
}

function scheduleRelease({ envelope, options }: Voice): void {
  const { startSeconds, durationSeconds, releaseTimeConstantSeconds } = options;
  if (releaseTimeConstantSeconds) envelope.scheduleFade(0, startSeconds + durationSeconds, releaseTimeConstantSeconds);
}

function chokeVoice(voice: Voice, timeSeconds: number): void {
  voice.chokeSeconds = timeSeconds;
  voice.envelope.scheduleFade(0, timeSeconds, CHOKE_TIME_CONSTANT_SECONDS);
}

function cancelChoke(voice: Voice): void {
  const { envelope, options, chokeSeconds } = voice;
  if (chokeSeconds === Infinity) return;
  voice.chokeSeconds = Infinity;
  envelope.cancelFades(chokeSeconds);
  if (chokeSeconds <= options.startSeconds + options.durationSeconds) scheduleRelease(voice);
}
