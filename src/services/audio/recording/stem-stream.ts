import type { AudioBufferSourceNode, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { convertMsToFrames } from '@/lib/audio/pcm-source';
import type { RecordingSpan } from '@/lib/audio/recording-span';
import { STRETCH_MARGINS_MS, TimeStretcher } from '@/lib/stretch/time-stretcher';

import type { Stem } from './stem';
import { FADE_TIME_CONSTANT_COUNT, Fader } from '../fader';
import { convertFramesToSeconds, getChannels } from '../pcm';
import { DISCONNECT_DELAY_SECONDS } from '../voice-pool';

const WINDOW_DURATION_MS = 250;
export const LOOKAHEAD_MS = 1000;
/** A window that starts within this time cannot wait for a later update. */
const URGENT_MS = 40;
/** This much more audio than a window needs is decoded early, for a span that continues it without notice. */
const PREFETCH_MS = 600;
/** Leaves the audio thread time to receive a start command. A start in the past would shift the audio. */
const START_MARGIN_MS = 5;
/** The fades are complementary, so a span that continues where another ends has no audible seam. */
const FADE_TIME_CONSTANT_MS = 1;

type SourceWindow = { source: AudioBufferSourceNode; endFrame: number };

/**
 * Plays one span without a loop, of one stem, as consecutive frame-aligned windows, because starting a source node
 * copies its buffer. Frames are on the audio clock unless they are named `source`.
 */
export class StemStream {
  /** The start of the next window. */
  nextFrame: number;

  private readonly context: BaseAudioContext;
  private readonly stem: Stem;
  private readonly span: RecordingSpan;
  private readonly onFramesLoaded: () => void;
  private readonly envelope: Fader;
  private readonly startFrame: number;
  private readonly windows = new Set<SourceWindow>();
  /** The end of the fade-out. */
  private stopFrame = Infinity;
  /** Continues at `nextFrame`; null before the first window and after a skip. */
  private stretcher: TimeStretcher | null = null;
  private isLoading = false;

  constructor(
    context: BaseAudioContext,
    destination: AudioNode,
    stem: Stem,
    span: RecordingSpan,
    onFramesLoaded: () => void,
  ) {
    this.context = context;
    this.stem = stem;
    this.span = span;
    this.onFramesLoaded = onFramesLoaded;
    this.envelope = new Fader(context);
    this.envelope.setInitialGain(0);
    this.envelope.node.connect(destination);
    this.startFrame = Math.max(convertMsToFrames(context, span.timeMs), this.getClockFrame(START_MARGIN_MS));
    this.nextFrame = this.startFrame;
    this.fadeEnvelope(1, this.startFrame);
    const stemEndFrame =
      this.startFrame + Math.ceil((stem.frameCount - this.getSourceFrame(this.startFrame)) / span.rate);
    this.endStream(Math.min(convertMsToFrames(context, span.timeMs + span.durationMs), stemEndFrame));
  }

  isFinished(): boolean {
    return this.nextFrame >= this.stopFrame && this.windows.size === 0;
  }

  isWindowUrgent(): boolean {
    return this.nextFrame < this.getClockFrame(URGENT_MS);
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

  /** Returns true when a window is due and its audio is decoded. Otherwise it starts any decoding that is needed. */
  prepareWindow(): boolean {
    // After a stall longer than the lookahead, the overdue audio is skipped.
    if (this.nextFrame < this.getClockFrame(0)) {
      this.nextFrame = this.getClockFrame(START_MARGIN_MS);
      this.stretcher = null;
    }
    if (this.isLoading || this.nextFrame >= Math.min(this.stopFrame, this.getClockFrame(LOOKAHEAD_MS))) return false;
    const [sourceStartFrame, sourceEndFrame] = this.getWindowSourceRange();
    if (this.stem.hasFrames(sourceStartFrame, sourceEndFrame)) return true;
    this.isLoading = true;
    void this.stem.loadFrames(sourceStartFrame, sourceEndFrame).then(() => {
      this.isLoading = false;
      this.onFramesLoaded();
    });
    return false;
  }

  /** Does one part of the window's analysis, and returns false when none is left. Requires `prepareWindow` to be true. */
  analyzeWindow(): boolean {
    return this.getStretcher().analyzeNextBlock(this.getWindowEndFrame() - this.nextFrame);
  }

  /** Requires that `prepareWindow` has just returned true. */
  scheduleWindow(): void {
    const { context, stem, nextFrame: startFrame } = this;
    const endFrame = this.getWindowEndFrame();
    const [sourceStartFrame, sourceEndFrame] = this.getWindowSourceRange();
    const buffer = context.createBuffer(stem.channelCount, endFrame - startFrame, context.sampleRate);
    this.getStretcher().renderFrames(getChannels(buffer));
    this.nextFrame = endFrame;
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(this.envelope.node);
    // The clock is read after the copies. A late window starts at an offset and so keeps its alignment.
    const lateFrameCount = Math.max(0, this.getClockFrame(START_MARGIN_MS) - startFrame);
    source.start(
      convertFramesToSeconds(context, startFrame + lateFrameCount),
      convertFramesToSeconds(context, lateFrameCount),
    );
    this.windows.add({ source, endFrame: Math.max(endFrame, startFrame + lateFrameCount) });
    void stem.loadFrames(sourceStartFrame, sourceEndFrame + convertMsToFrames(context, PREFETCH_MS));
  }

  freeFinishedNodes(): void {
    for (const window of this.windows) {
      if (window.endFrame > this.getClockFrame(-DISCONNECT_DELAY_SECONDS * 1000)) break;
      window.source.disconnect();
      window.source.buffer = null;
      this.windows.delete(window);
    }
    if (this.isFinished()) this.envelope.node.disconnect();
  }

  private getStretcher(): TimeStretcher {
    this.stretcher ??= new TimeStretcher(this.stem, this.getSourceFrame(this.nextFrame), this.span.rate);
    return this.stretcher;
  }

  private getWindowEndFrame(): number {
    // The work for a window grows with both its output and its source.
    const durationMs = WINDOW_DURATION_MS / Math.max(1, this.span.rate);
    return Math.min(this.stopFrame, this.nextFrame + convertMsToFrames(this.context, durationMs));
  }

  private getWindowSourceRange(): [startFrame: number, endFrame: number] {
    const { before, after } = this.span.rate === 1 ? { before: 0, after: 0 } : STRETCH_MARGINS_MS;
    return [
      this.getSourceFrame(this.nextFrame) - convertMsToFrames(this.context, before),
      this.getSourceFrame(this.getWindowEndFrame()) + convertMsToFrames(this.context, after),
    ];
  }

  private getSourceFrame(frame: number): number {
    const { timeMs, positionMs, rate } = this.span;
    // Rounding the intercept gives the same offset to every span of one continuous playback.
    return Math.round(frame * rate) + convertMsToFrames(this.context, positionMs - timeMs * rate);
  }

  private fadeEnvelope(targetGain: number, frame: number): void {
    this.envelope.scheduleFade(targetGain, convertFramesToSeconds(this.context, frame), FADE_TIME_CONSTANT_MS / 1000);
  }

  private getClockFrame(offsetMs: number): number {
    return convertMsToFrames(this.context, this.context.currentTime * 1000 + offsetMs);
  }
}
