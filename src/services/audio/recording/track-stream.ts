import type { AudioBufferSourceNode, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { FADE_TIME_CONSTANT_COUNT, Fader } from '../fader';
import { type Clip, convertFramesToSeconds, convertMsToFrames, copyFrames } from '../pcm';
import { DISCONNECT_DELAY_SECONDS } from '../voice-pool';

const WINDOW_DURATION_MS = 1000;
const LOOKAHEAD_MS = 1000;
/** Leaves the audio thread time to receive a start command. A start in the past would shift the audio. */
const START_MARGIN_MS = 5;
/** The fades are complementary, so a span that continues where another ends has no audible seam. */
const FADE_TIME_CONSTANT_MS = 1;

/** `[startFrame, endFrame)` on the audio clock. The track position is the clock frame plus `positionOffset`. */
export type Span = { startFrame: number; endFrame: number; positionOffset: number };

type SourceWindow = { source: AudioBufferSourceNode; endFrame: number };

/** Plays one span of one track as consecutive frame-aligned windows, so that no source copies the whole track. */
export class TrackStream {
  private readonly context: BaseAudioContext;
  private readonly getClips: () => readonly Clip[];
  private readonly envelope: Fader;
  private readonly startFrame: number;
  private readonly positionOffset: number;
  private readonly windows = new Set<SourceWindow>();
  private nextFrame: number;
  /** The end of the fade-out. */
  private stopFrame = Infinity;

  constructor(context: BaseAudioContext, destination: AudioNode, getClips: () => readonly Clip[], span: Span) {
    this.context = context;
    this.getClips = getClips;
    this.positionOffset = span.positionOffset;
    this.envelope = new Fader(context);
    this.envelope.setInitialGain(0);
    this.envelope.node.connect(destination);
    this.startFrame = Math.max(span.startFrame, this.getClockFrame(START_MARGIN_MS));
    this.nextFrame = this.startFrame;
    this.fadeEnvelope(1, this.startFrame);
    this.endStream(span.endFrame);
  }

  isFinished(): boolean {
    return this.nextFrame >= this.stopFrame && this.windows.size === 0;
  }

  /** Fades out from `endFrame`, unless the stream ends earlier. */
  endStream(endFrame: number): void {
    const fadeFrame = Math.max(endFrame, this.startFrame, this.getClockFrame(0));
    const fadeFrameCount = convertMsToFrames(this.context, FADE_TIME_CONSTANT_MS * FADE_TIME_CONSTANT_COUNT);
    const stopFrame = fadeFrame === this.startFrame ? fadeFrame : fadeFrame + fadeFrameCount;
    if (stopFrame >= this.stopFrame) return;
    this.stopFrame = stopFrame;
    this.fadeEnvelope(0, fadeFrame);
  }

  /** Schedules the windows within the lookahead and frees the finished ones. */
  updateWindows(): void {
    // After a stall longer than the lookahead, the overdue audio is skipped.
    if (this.nextFrame < this.getClockFrame(0)) this.nextFrame = this.getClockFrame(START_MARGIN_MS);
    const untilFrame = Math.min(this.stopFrame, this.getClockFrame(LOOKAHEAD_MS));
    while (this.nextFrame < untilFrame) this.scheduleNextWindow();
    for (const window of this.windows) {
      if (window.endFrame > this.getClockFrame(-DISCONNECT_DELAY_SECONDS * 1000)) break;
      window.source.disconnect();
      window.source.buffer = null;
      this.windows.delete(window);
    }
    if (this.isFinished()) this.envelope.node.disconnect();
  }

  private scheduleNextWindow(): void {
    const { context, positionOffset, nextFrame: startFrame } = this;
    const endFrame = Math.min(this.stopFrame, startFrame + convertMsToFrames(context, WINDOW_DURATION_MS));
    this.nextFrame = endFrame;
    const clips = this.getClips();
    if (clips.length === 0) return;
    const source = context.createBufferSource();
    source.buffer = copyFrames(context, clips, startFrame + positionOffset, endFrame + positionOffset);
    source.connect(this.envelope.node);
    // The clock is read after the copies. A late window starts at an offset and so keeps its alignment.
    const lateFrameCount = Math.max(0, this.getClockFrame(START_MARGIN_MS) - startFrame);
    source.start(
      convertFramesToSeconds(context, startFrame + lateFrameCount),
      convertFramesToSeconds(context, lateFrameCount),
    );
    this.windows.add({ source, endFrame: Math.max(endFrame, startFrame + lateFrameCount) });
  }

  private fadeEnvelope(targetGain: number, frame: number): void {
    this.envelope.scheduleFade(targetGain, convertFramesToSeconds(this.context, frame), FADE_TIME_CONSTANT_MS / 1000);
  }

  private getClockFrame(offsetMs: number): number {
    return convertMsToFrames(this.context, this.context.currentTime * 1000 + offsetMs);
  }
}
