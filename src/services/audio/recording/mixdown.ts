import type { AudioBuffer, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { assertNotAborted } from '@/lib/task';

import type { AudioHost } from '../audio-host';
import { type Clip, convertMsToFrames, copyFrames, createClip, renderContext } from '../pcm';

/** Each chunk costs one offline context, which is expensive on a device, and four times its PCM while it renders. */
const CHUNK_DURATION_MS = 20_000;

/** The native destination rescales blocks above 1.0, also offline, so the sum is stored divided by this gain. */
export const MIXDOWN_PLAYBACK_GAIN = 16;

function startBuffer(context: BaseAudioContext, buffer: AudioBuffer, destination: AudioNode): void {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(destination);
  source.start(0);
}

/** The stereo sum of any number of stems, rendered natively and stored as consecutive chunks. */
export class Mixdown {
  readonly chunks: Clip[] = [];

  private readonly host: AudioHost;

  constructor(host: AudioHost) {
    this.host = host;
  }

  /** Adds `clip` to the sum. A negative `gain` subtracts what an earlier call added. */
  async addClip(clip: Clip, gain: number, signal: AbortSignal): Promise<void> {
    const frameCount = convertMsToFrames(this.host.context, CHUNK_DURATION_MS);
    for (let index = 0; index * frameCount < clip.endFrame; index++) {
      assertNotAborted(signal);
      const startFrame = index * frameCount;
      const context = this.host.createOfflineContext(frameCount);
      const gainNode = context.createGain();
      gainNode.gain.value = gain / MIXDOWN_PLAYBACK_GAIN;
      gainNode.connect(context.destination);
      startBuffer(context, copyFrames(context, [clip], startFrame, startFrame + frameCount), gainNode);
      if (index < this.chunks.length) startBuffer(context, this.chunks[index].buffer, context.destination);
      this.chunks[index] = createClip(await renderContext(context), startFrame);
    }
  }
}
