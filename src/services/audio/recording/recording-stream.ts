import type { BaseAudioContext } from 'react-native-audio-api';

import { convertMsToFrames } from '@/lib/audio/pcm-source';
import { type RecordingSpan, splitFirstPass } from '@/lib/audio/recording-span';
import { yieldToEventLoop } from '@/lib/event-loop';

import type { Stem } from './stem';
import { LOOKAHEAD_MS, StemStream } from './stem-stream';
import type { TrackBuses } from '../bus';

const UPDATE_INTERVAL_MS = 100;
/** An update starts no further window after this time, so that it does not delay a hit. */
const UPDATE_BUDGET_MS = 1;

/** Plays the recording at any position and rate, each stem into the bus of its index. It renders about a second ahead. */
export class RecordingStream {
  private readonly context: BaseAudioContext;
  private readonly stemBuses: TrackBuses;
  private readonly getStems: () => readonly (Stem | null)[];
  /** The spans that start beyond the lookahead. */
  private pendingSpans: RecordingSpan[] = [];
  private streams: StemStream[] = [];
  private updateTimeout: ReturnType<typeof setTimeout> | undefined;
  private isUpdateQueued = false;

  constructor(context: BaseAudioContext, stemBuses: TrackBuses, getStems: () => readonly (Stem | null)[]) {
    this.context = context;
    this.stemBuses = stemBuses;
    this.getStems = getStems;
  }

  scheduleSpan(span: RecordingSpan): void {
    this.pendingSpans.push(span);
    this.updateStreams();
  }

  /** Ends every span at `timeMs`, or now when that time has passed. */
  endSpans(timeMs: number): void {
    this.pendingSpans = this.pendingSpans
      .filter((span) => span.timeMs < timeMs)
      .map((span) => ({ ...span, durationMs: Math.min(span.durationMs, timeMs - span.timeMs) }));
    for (const stream of this.streams) stream.endStream(convertMsToFrames(this.context, timeMs));
  }

  stopSpans(): void {
    this.endSpans(this.context.currentTime * 1000);
  }

  private updateStreams(): void {
    clearTimeout(this.updateTimeout);
    this.startDueSpans();
    const isComplete = this.scheduleDueWindows();
    for (const stream of this.streams) stream.freeFinishedNodes();
    this.streams = this.streams.filter((stream) => !stream.isFinished());
    if (this.streams.length === 0 && this.pendingSpans.length === 0) return;
    this.updateTimeout = setTimeout(() => this.updateStreams(), UPDATE_INTERVAL_MS);
    if (!isComplete) void this.continueUpdate();
  }

  /** Several waiting updates would run in one task, so there is at most one. */
  private async continueUpdate(): Promise<void> {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    await yieldToEventLoop();
    this.isUpdateQueued = false;
    this.updateStreams();
  }

  private startDueSpans(): void {
    const nowMs = this.context.currentTime * 1000;
    const laterSpans: RecordingSpan[] = [];
    for (const pendingSpan of this.pendingSpans) {
      let span: RecordingSpan | null = pendingSpan;
      while (span && span.timeMs < nowMs + LOOKAHEAD_MS) {
        const { pass, rest } = splitFirstPass(span);
        if (pass.timeMs + pass.durationMs > nowMs) this.startStreams(pass);
        span = rest;
      }
      if (span) laterSpans.push(span);
    }
    this.pendingSpans = laterSpans;
  }

  private startStreams(span: RecordingSpan): void {
    const { context, stemBuses } = this;
    this.getStems().forEach((stem, index) => {
      if (!stem) return;
      this.streams.push(new StemStream(context, stemBuses.getInput(index), stem, span, () => this.updateStreams()));
    });
  }

  /** Schedules the earliest windows first. Returns false when the budget ran out. */
  private scheduleDueWindows(): boolean {
    const deadlineMs = performance.now() + UPDATE_BUDGET_MS;
    for (;;) {
      const readyStreams = this.streams.filter((stream) => stream.prepareWindow());
      if (readyStreams.length === 0) return true;
      const stream = readyStreams.reduce((first, other) => (other.nextFrame < first.nextFrame ? other : first));
      if (performance.now() > deadlineMs && !stream.isWindowUrgent()) return false;
      if (!stream.analyzeWindow()) stream.scheduleWindow();
    }
  }
}
