import { createStore } from 'zustand';

import { TrackPlayback } from '@/lib/jam/track-playback';
import type { LibraryItem } from '@/lib/library/library-item';
import { prepareAudio } from '@/player/session/prepare-audio';
import type { Recording } from '@/services/audio/audio-output';
import type { Services } from '@/services/services';

import { loadTrack } from './load-track';

/** Leaves the audio thread time to receive the first span. */
const START_DELAY_MS = 30;
const UPDATE_INTERVAL_MS = 200;

type TrackState = {
  isLoading: boolean;
  /** The user has asked for playback. It starts when the track and the output are ready. */
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  /** In the user's words. */
  errorMessage: string | null;
};

/** Loads and plays one backing track on the audio clock, independently of the metronome. */
export class TrackPlayer {
  readonly store = createStore<TrackState>(() => ({
    isLoading: true,
    isPlaying: false,
    positionMs: 0,
    durationMs: 0,
    errorMessage: null,
  }));

  private readonly services: Services;
  private readonly item: LibraryItem;
  private loadController = new AbortController();
  private recording: Recording | null = null;
  private playback: TrackPlayback | null = null;
  private updateInterval: ReturnType<typeof setInterval> | undefined;
  private volume = 1;
  private isLooping = false;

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

  /** Pauses and frees the decoded audio. The position stays, and `startPlayback` loads the track again. */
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
    if (isReady && this.store.getState().isPlaying) this.scheduleFromPosition();
    else this.pausePlayback();
  }

  pausePlayback(): void {
    const positionMs = this.playback?.getPositionMs(this.getCurrentTimeMs()) ?? this.store.getState().positionMs;
    this.stopSound();
    this.store.setState({ isPlaying: false, positionMs });
  }

  seekToTime(positionMs: number): void {
    this.store.setState({ positionMs: Math.min(positionMs, this.store.getState().durationMs) });
    if (this.playback) this.scheduleFromPosition();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.recording?.setVolume(volume);
  }

  setLooping(isLooping: boolean): void {
    this.isLooping = isLooping;
    this.updatePlayback();
  }

  private scheduleFromPosition(): void {
    this.stopSound();
    if (!this.recording) return;
    const startTimeMs = this.getCurrentTimeMs() + START_DELAY_MS;
    this.playback = new TrackPlayback(this.recording, startTimeMs, this.store.getState().positionMs);
    this.updateInterval = setInterval(() => this.updatePlayback(), UPDATE_INTERVAL_MS);
    this.updatePlayback();
  }

  private updatePlayback(): void {
    if (!this.playback) return;
    const nowMs = this.getCurrentTimeMs();
    this.playback.updateSchedule(nowMs, this.isLooping);
    if (this.playback.isFinished(nowMs)) this.pausePlayback();
    else this.store.setState({ positionMs: this.playback.getPositionMs(nowMs) });
  }

  private stopSound(): void {
    clearInterval(this.updateInterval);
    this.playback?.stopPlayback(this.getCurrentTimeMs());
    this.playback = null;
  }

  private getCurrentTimeMs(): number {
    return this.services.audioOutput.getCurrentTimeMs();
  }
}
