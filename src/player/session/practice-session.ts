import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { EngineSettings } from '@/lib/engine/engine-settings';
import {
  type EngineEvents,
  type EngineOptions,
  type EngineState,
  isRunningStatus,
  type PlayOptions,
} from '@/lib/engine/engine-types';
import type { NoteGrades } from '@/lib/engine/grades';
import type { HitInterceptor, HitSource } from '@/lib/engine/hit-source';
import type { Feedback } from '@/lib/engine/playback';
import { PracticeEngine } from '@/lib/engine/practice-engine';
import type { PassResult, RunResult, RunStats } from '@/lib/engine/run-result';
import type { PlaybackPosition, Timeline } from '@/lib/engine/timeline';
import type { Loop } from '@/lib/score/loop';
import type { NoteEvent, Score } from '@/lib/score/score';
import type { Subscribable } from '@/lib/subscribable';
import type { AudioOutput } from '@/services/audio/audio-output';

import { prepareAudio } from './prepare-audio';

/** A smaller change of the clock offset is not sent to the UI thread. */
const OFFSET_TOLERANCE_MS = 1;
const UPDATE_INTERVAL_MS = 25;

export type SessionOptions = Pick<EngineOptions, 'score' | 'notes' | 'initialPlayback'> & {
  audioOutput: AudioOutput;
  hitSource: HitSource;
};

export type SessionState = EngineState & {
  /** `replaceNotes` changes these two. */
  score: Score;
  notes: readonly NoteEvent[];
  stats: RunStats;
  feedback: Feedback | null;
  lastPass: PassResult | null;
  /** Set when the piece ends; cleared by the next run. */
  result: RunResult | null;
  /** Sounds are loading after a request to play. */
  isStarting: boolean;
  /** The kit was lost during playback and the user has not answered yet. */
  isKitLost: boolean;
};

/** Connects one `PracticeEngine` to React, through `store`, and to the UI thread, through shared values. */
export class PracticeSession {
  readonly events: Subscribable<EngineEvents>;
  readonly hitSource: HitSource;
  readonly store: StoreApi<SessionState>;
  /** Updated on the UI thread in each frame in which it changes. */
  readonly position: SharedValue<PlaybackPosition>;
  /** Read an entry with `getNoteGrade` and `position.passIndex`. */
  readonly noteGrades: SharedValue<NoteGrades>;
  readonly timeline: SharedValue<Timeline & { offsetMs: number }>;

  private readonly engine: PracticeEngine;
  private readonly audioOutput: AudioOutput;
  private publishedTimeline: Timeline;
  private publishedOffsetMs = 0;
  private latestStartId = 0;
  private interceptHit: HitInterceptor | null = null;

  constructor({ audioOutput, hitSource, ...options }: SessionOptions) {
    const { score, notes } = options;
    const engine = new PracticeEngine({ ...options, output: audioOutput, getSystemTimeMs: () => performance.now() });
    this.events = engine.events;
    this.hitSource = hitSource;
    this.engine = engine;
    this.audioOutput = audioOutput;
    this.publishedTimeline = engine.getTimeline();
    this.timeline = makeMutable({ ...this.publishedTimeline, offsetMs: 0 });
    this.position = makeMutable(engine.getPosition());
    this.noteGrades = makeMutable<NoteGrades>(new Uint32Array(notes.length));
    this.store = createStore<SessionState>(() => ({
      ...engine.getState(),
      ...this.getEmptyRunState(),
      score,
      notes,
      isStarting: false,
      isKitLost: false,
    }));

    engine.events.on('edit', (piece) => this.store.setState({ ...piece, ...engine.getState() }));
    engine.events.on('update', () => this.publishState());
    engine.events.on('feedback', (feedback) => this.publishFeedback(feedback));
    engine.events.on('gradesClear', () => {
      this.noteGrades.set(engine.getNoteGrades().slice());
      this.store.setState({ stats: engine.getStats() });
    });
    engine.events.on('pass', (lastPass) => this.store.setState({ lastPass }));
    engine.events.on('finish', (result) => this.store.setState({ result }));
    engine.events.on('reset', () => {
      this.noteGrades.set(new Uint32Array(engine.notes.length));
      this.store.setState(this.getEmptyRunState());
    });
  }

  get score(): Score {
    return this.store.getState().score;
  }

  get notes(): readonly NoteEvent[] {
    return this.store.getState().notes;
  }

  /** Drives the engine and judges the hits of `hitSource`. Returns the function that pauses and disconnects. */
  connectInput(): () => void {
    const { engine, hitSource } = this;
    const interval = setInterval(() => engine.updatePlayback(), UPDATE_INTERVAL_MS);
    const subscriptions = [
      engine.connectHitSource(hitSource, (hit) => this.interceptHit?.(hit) ?? hit),
      hitSource.on('kitDisconnect', () => this.handleKitDisconnect()),
    ];
    return () => {
      clearInterval(interval);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.pausePlayback();
    };
  }

  /** Passes each hit through `interceptHit` before it is judged. Null removes the interceptor. */
  setHitInterceptor(interceptHit: HitInterceptor | null): void {
    this.interceptHit = interceptHit;
  }

  /** Loads the sounds that the score needs, then starts or resumes with a count-in. */
  async startPlayback(options?: PlayOptions): Promise<void> {
    if (this.store.getState().isStarting) return;
    const startId = ++this.latestStartId;
    this.store.setState({ isStarting: true, isKitLost: false });
    const isAudioReady = await prepareAudio(this.audioOutput, this.score.backingTracks);
    if (startId !== this.latestStartId) return;
    // `pausePlayback` clears the flag to cancel a start that is still loading.
    if (isAudioReady && this.store.getState().isStarting) this.engine.startPlayback(options);
    this.store.setState({ isStarting: false });
  }

  pausePlayback(): void {
    this.store.setState({ isStarting: false });
    this.engine.pausePlayback();
  }

  /** Starts a new run from the beginning of the loop or the piece. */
  restartPlayback(options?: PlayOptions): Promise<void> {
    this.resetPlayback();
    return this.startPlayback(options);
  }

  /** Stops, clears the run and its result, and returns to the beginning of the loop or the piece. */
  resetPlayback(): void {
    this.pausePlayback();
    this.engine.seekToTime(0);
  }

  dismissKitLoss(): void {
    this.store.setState({ isKitLost: false });
  }

  // The methods from here to `getClockOffsetMs` are documented on `PracticeEngine`.

  finishRun(): void {
    this.engine.finishRun();
  }

  splitRun(): void {
    this.engine.splitRun();
  }

  seekToBar(barIndex: number): void {
    this.engine.seekToBar(barIndex);
  }

  stepToNote(direction: 1 | -1): void {
    this.engine.stepToNote(direction);
  }

  setLoop(loop: Loop | null): void {
    this.engine.setLoop(loop);
  }

  setStepMode(isStepMode: boolean): void {
    this.engine.setStepMode(isStepMode);
  }

  setRate(rate: number, fromPassIndex?: number): void {
    this.engine.setRate(rate, fromPassIndex);
  }

  replaceNotes(score: Score, notes: readonly NoteEvent[]): void {
    this.engine.replaceNotes(score, notes);
  }

  updateSettings(changes: Partial<EngineSettings>): void {
    this.engine.updateSettings(changes);
  }

  getState(): EngineState {
    return this.engine.getState();
  }

  getPosition(): PlaybackPosition {
    return this.engine.getPosition();
  }

  getResult(): RunResult {
    return this.engine.getResult();
  }

  getTimeline(): Timeline {
    return this.engine.getTimeline();
  }

  getClockOffsetMs(): number {
    return this.engine.getClockOffsetMs();
  }

  private handleKitDisconnect(): void {
    const { status, isStarting } = this.store.getState();
    if (!isRunningStatus(status) && !isStarting) return;
    this.store.setState({ isKitLost: true });
    this.pausePlayback();
  }

  private getEmptyRunState(): Pick<SessionState, 'stats' | 'feedback' | 'lastPass' | 'result'> {
    return { stats: this.engine.getStats(), feedback: null, lastPass: null, result: null };
  }

  private publishState(): void {
    const previous = this.store.getState();
    const next = { ...previous, ...this.engine.getState() };
    if (!shallow(previous, next)) this.store.setState(next);

    const timeline = this.engine.getTimeline();
    const offsetMs = this.engine.getDisplayOffsetMs();
    const hasOffsetChanged =
      timeline.segments.length > 0 && Math.abs(offsetMs - this.publishedOffsetMs) > OFFSET_TOLERANCE_MS;
    if (!hasOffsetChanged && shallow(timeline, this.publishedTimeline)) return;
    this.publishedTimeline = timeline;
    this.publishedOffsetMs = offsetMs;
    this.timeline.set({ ...timeline, offsetMs });
  }

  private publishFeedback(feedback: Feedback): void {
    this.store.setState({ feedback, stats: this.engine.getStats() });
    if (feedback.noteIndices.length === 0) return;
    writeSharedGrades(this.noteGrades, [...feedback.noteIndices], this.engine.getNoteGrades()[feedback.noteIndices[0]]);
  }
}

/** Sends only the changed entries to the UI thread, so the cost does not grow with the score. */
function writeSharedGrades(noteGrades: SharedValue<NoteGrades>, noteIndices: number[], encodedGrade: number): void {
  noteGrades.modify((grades) => {
    'worklet';
    for (const index of noteIndices) grades[index] = encodedGrade;
    return grades;
  });
}
