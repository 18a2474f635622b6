import { createStore } from 'zustand';

import { getSpanPositionMs, type RecordingSpan } from '@/lib/audio/recording-span';
import { START_DELAY_MS } from '@/lib/engine/practice-engine';
import { advanceLoopMarks, getMarkedLoop, type LoopMarks, MIN_LOOP_MS } from '@/lib/jam/loop-marks';
import type { LibraryItem } from '@/lib/library/library-item';
import type { TimeSpan } from '@/lib/score/score';
import { prepareAudio } from '@/player/session/prepare-audio';
import type { Recording } from '@/services/audio/audio-output';
import type { Services } from '@/services/services';

import { loadTrack } from './load-track';

const UPDATE_INTERVAL_MS = 200;

type TrackOptions = {
  rate: number;
  loopMarks: LoopMarks;
  /** Repeats the whole track while no A/B loop is marked. */
  isLooping: boolean;
};

type TrackState = TrackOptions & {
  isLoading: boolean;
  /** The user has asked for playback. It starts when the track and the output are ready. */
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  /** In the user's words. */
  errorMessage: string | null;
};

/** Loads one backing track and plays it as a single recording span, independently of the metronome. */
export class TrackPlayer {
  readonly store = createStore<TrackState>(() => ({
    isLoading: true,
    isPlaying: false,
    positionMs: 0,
    durationMs: 0,
    errorMessage: null,
    rate: 1,
    loopMarks: null,
    isLooping: false,
  }));

  private readonly services: Services;
  private readonly item: LibraryItem;
  private loadController = new AbortController();
  private recording: Recording | null = null;
  private span: RecordingSpan | null = null;
  private updateInterval: ReturnType<typeof setInterval> | undefined;
  private volume = 1;

  constructor(services: Services, item: LibraryItem) {
    this.services = services;
    this.item = item;
  }

  async loadBuffers(): Promise<void> {
    this.loadController.abort();
    this.loadController = new AbortController();
    const { signal } = this.loadController;
    this.store.setState({ isLoading: true, errorMessage: null });
    const { recording, errorMessage } = await loadTrack(this.services, this.item, signal);
    if (signal.aborted) {
      recording?.releaseBuffers();
      return;
    }
    this.recording = recording;
    if (recording) recording.setVolume(this.volume);
    else this.pausePlayback();
    this.store.setState({ isLoading: false, durationMs: recording?.durationMs ?? 0, errorMessage });
  }

  /** Pauses and frees the audio. The position stays, and `startPlayback` loads the track again. */
  releaseBuffers(): void {
    this.pausePlayback();
    this.loadController.abort();
    this.recording?.releaseBuffers();
    this.recording = null;
    this.store.setState({ isLoading: false });
  }

  async startPlayback(): Promise<void> {
    this.store.setState({ isPlaying: true });
    if (!this.recording) await this.loadBuffers();
    if (!this.recording) return;
    const isReady = await prepareAudio(this.services.audioOutput, []);
    // `pausePlayback` clears the flag to cancel a start that is still waiting.
    if (isReady && this.store.getState().isPlaying) this.replaceSpan();
    else this.pausePlayback();
  }

  pausePlayback(): void {
    const nowMs = this.getCurrentTimeMs();
    const positionMs = this.getPositionMs(nowMs);
    clearInterval(this.updateInterval);
    this.recording?.endSpans(nowMs);
    this.span = null;
    this.store.setState({ isPlaying: false, positionMs });
  }

  seekToTime(positionMs: number): void {
    if (this.span) this.replaceSpan(positionMs);
    else this.store.setState({ positionMs });
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.recording?.setVolume(volume);
  }

  /** Playback continues without a break. */
  updateOptions(changes: Partial<TrackOptions>): void {
    this.store.setState(changes);
    if (this.span) this.replaceSpan();
  }

  /** Marks A, then B, at the current position, and then clears both. */
  advanceLoopMarks(): void {
    const positionMs = this.getPositionMs(this.getCurrentTimeMs());
    this.updateOptions({ loopMarks: advanceLoopMarks(this.store.getState().loopMarks, positionMs) });
  }

  /** Plays from `requestedPositionMs`, or else from where playback would be, with the current options. */
  private replaceSpan(requestedPositionMs?: number): void {
    const { rate, durationMs } = this.store.getState();
    const loop = this.getLoop();
    const timeMs = this.getCurrentTimeMs() + START_DELAY_MS;
    let positionMs = requestedPositionMs ?? this.getPositionMs(timeMs);
    if (loop && positionMs >= loop.endMs) positionMs = loop.startMs;
    this.span = {
      timeMs,
      positionMs,
      rate,
      loop,
      durationMs: loop ? Infinity : Math.max(0, durationMs - positionMs) / rate,
    };
    this.recording?.endSpans(timeMs);
    this.recording?.scheduleSpan(this.span);
    this.store.setState({ positionMs });
    clearInterval(this.updateInterval);
    this.updateInterval = setInterval(() => this.updatePosition(), UPDATE_INTERVAL_MS);
  }

  private getLoop(): TimeSpan | undefined {
    const { loopMarks, isLooping, durationMs } = this.store.getState();
    return (
      getMarkedLoop(loopMarks) ?? (isLooping ? { startMs: 0, endMs: Math.max(durationMs, MIN_LOOP_MS) } : undefined)
    );
  }

  private updatePosition(): void {
    const nowMs = this.getCurrentTimeMs();
    if (this.span && nowMs >= this.span.timeMs + this.span.durationMs) {
      this.pausePlayback();
      this.seekToTime(0);
    } else {
      this.store.setState({ positionMs: this.getPositionMs(nowMs) });
    }
  }

  private getPositionMs(timeMs: number): number {
    return this.span ? getSpanPositionMs(this.span, timeMs) : this.store.getState().positionMs;
  }

  private getCurrentTimeMs(): number {
    return this.services.audioOutput.getCurrentTimeMs();
  }
}
