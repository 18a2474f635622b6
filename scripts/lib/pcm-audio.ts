import { type PcmSource, readSpans } from '@/lib/audio/pcm-source';
import { TimeStretcher } from '@/lib/stretch/time-stretcher';

/** Audio that is decoded whole. The channels have equal lengths. */
export type PcmAudio = { sampleRate: number; channels: Float32Array[] };

const WINDOWS_PER_SECOND = 4;

export function createPcmSource({ sampleRate, channels }: PcmAudio): PcmSource {
  return {
    sampleRate,
    channelCount: channels.length,
    readFrames: (channelIndex, startFrame, frameCount) =>
      readSpans([{ samples: channels[channelIndex], startFrame: 0 }], startFrame, frameCount, 0),
  };
}

/** Returns all of `audio` at `rate`, rendered in short windows as in playback. */
export function stretchAudio(audio: PcmAudio, rate: number): PcmAudio {
  const stretcher = new TimeStretcher(createPcmSource(audio), 0, rate);
  const frameCount = Math.round(audio.channels[0].length / rate);
  const channels = audio.channels.map(() => new Float32Array(frameCount));
  const windowFrameCount = Math.ceil(audio.sampleRate / WINDOWS_PER_SECOND);
  for (let frame = 0; frame < frameCount; frame += windowFrameCount) {
    stretcher.renderFrames(channels.map((channel) => channel.subarray(frame, frame + windowFrameCount)));
  }
  return { sampleRate: audio.sampleRate, channels };
}
