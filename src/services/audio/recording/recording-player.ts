import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';

import type { ScheduledRecording } from '@/lib/engine/playback-output';

import { TrackStream } from './track-stream';
import { TrackBuses } from '../bus';
import { type Clip, convertMsToFrames } from '../pcm';

const UPDATE_INTERVAL_MS = 200;

/** A stem or a mixdown. `clips` are consecutive; a track without any is silent. */
export type RecordingTrack = { clips: readonly Clip[]; gain: number };

/** Plays spans of the tracks that `getTracks` returns, all on the same frames. */
export class RecordingPlayer {
  private readonly context: BaseAudioContext;
  private readonly getTracks: () => readonly RecordingTrack[];
  private readonly trackBuses: TrackBuses;
  private streams: TrackStream[] = [];
  private updateTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(context: BaseAudioContext, destination: AudioNode, getTracks: () => readonly RecordingTrack[]) {
    this.context = context;
    this.getTracks = getTracks;
    this.trackBuses = new TrackBuses(context, destination);
  }

  /** Applies the current gain of each track, scaled by `volume`. */
  applyGains(volume: number): void {
    this.trackBuses.setGains(this.getTracks().map((track) => track.gain * volume));
  }

  scheduleSpan({ timeMs, positionMs, durationMs }: ScheduledRecording): void {
    const { context } = this;
    // Rounding the difference gives the same offset to every span of one continuous playback.
    const positionOffset = convertMsToFrames(context, positionMs - timeMs);
    const startFrame = convertMsToFrames(context, timeMs);
    this.getTracks().forEach(({ clips }, trackIndex) => {
      const trackEndFrame = (clips.at(-1)?.endFrame ?? -Infinity) - positionOffset;
      const endFrame = Math.min(convertMsToFrames(context, timeMs + durationMs), trackEndFrame);
      if (endFrame <= startFrame) return;
      const destination = this.trackBuses.getInput(trackIndex);
      const span = { startFrame, endFrame, positionOffset };
      this.streams.push(new TrackStream(context, destination, () => this.getClips(trackIndex), span));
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

  /** Streams look their clips up for each window, so that they never retain evicted or released PCM. */
  private getClips(trackIndex: number): readonly Clip[] {
    return this.getTracks().at(trackIndex)?.clips ?? [];
  }

  private updateStreams(): void {
    clearTimeout(this.updateTimeout);
    for (const stream of this.streams) stream.updateWindows();
    this.streams = this.streams.filter((stream) => !stream.isFinished());
    if (this.streams.length > 0) this.updateTimeout = setTimeout(() => this.updateStreams(), UPDATE_INTERVAL_MS);
  }
}
