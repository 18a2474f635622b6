import type { BaseAudioContext } from 'react-native-audio-api';

import { convertMsToFrames } from '@/lib/audio/pcm-source';
import type { RecordingSpan } from '@/lib/audio/recording-span';

import type { Stem } from './stem';
import { StemStream } from './stem-stream';
import type { TrackBuses } from '../bus';

const UPDATE_INTERVAL_MS = 100;
/** An update starts no further window after this time, so that it does not delay a hit. */
const UPDATE_BUDGET_MS = 2;

/** Plays spans of the stems that `getStems` returns, each into the bus of its index. */
export class RecordingStream {
  private readonly context: BaseAudioContext;
  private readonly stemBuses: TrackBuses;
  private readonly getStems: () => readonly (Stem | null)[];
  private streams: StemStream[] = [];
  private updateTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(context: BaseAudioContext, stemBuses: TrackBuses, getStems: () => readonly (Stem | null)[]) {
    this.context = context;
    this.stemBuses = stemBuses;
    this.getStems = getStems;
  }

  scheduleSpan(span: RecordingSpan): void {
    const onFramesLoaded = (): void => this.updateStreams();
    this.getStems().forEach((stem, index) => {
      if (stem) this.streams.push(new StemStream(this.context, this.stemBuses.getInput(index), stem, span, onFramesLoaded));
    });
    this.updateStreams();
  }

  /** Ends every span at `timeMs`, or now when that time has passed. */
  endSpans(timeMs: number): void {
    for (const stream of this.streams) stream.endStream(convertMsToFrames(this.context, timeMs));
  }

  stopSpans(): void {
    this.endSpans(this.context.currentTime * 1000);
  }

  private updateStreams(): void {
    clearTimeout(this.updateTimeout);
    const isComplete = this.scheduleDueWindows();
    for (const stream of this.streams) stream.freeFinishedNodes();
    this.streams = this.streams.filter((stream) => !stream.isFinished());
    if (this.streams.length === 0) return;
    this.updateTimeout = setTimeout(() => this.updateStreams(), isComplete ? UPDATE_INTERVAL_MS : 0);
  }

  /** Schedules the earliest windows first. Returns false when the budget ran out. */
  private scheduleDueWindows(): boolean {
    const deadlineMs = performance.now() + UPDATE_BUDGET_MS;
    for (;;) {
      const readyStreams = this.streams.filter((stream) => stream.prepareWindow());
      if (readyStreams.length === 0) return true;
      const stream = readyStreams.reduce((first, other) => (other.nextFrame < first.nextFrame ? other : first));
      if (performance.now() > deadlineMs && !stream.isWindowUrgent()) return false;
      stream.scheduleWindow();
    }
  }
}
