import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { type EngineState, isRunningStatus, type PlayOptions } from '@/lib/engine/engine-types';
import type { NoteGrades } from '@/lib/engine/grades';
import type { Feedback } from '@/lib/engine/playback';
import { PracticeEngine } from '@/lib/engine/practice-engine';
import type { PassResult, RunResult, RunStats } from '@/lib/engine/run-result';
import type { PlaybackPosition, Timeline } from '@/lib/engine/timeline';
import type { NoteEvent, Score } from '@/lib/score/score';
import type { AudioOutput } from '@/services/audio/audio-output';

import { prepareAudio } from './prepare-audio';

/** A smaller change of the clock offset is not worth a message to the UI thread. */
const OFFSET_TOLERANCE_MS = 1;

export type SessionState = EngineState & {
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
  readonly score: Score;
  readonly notes: readonly NoteEvent[];
  readonly engine: PracticeEngine;
  readonly store: StoreApi<SessionState>;
  /** Updated on the UI thread in each frame in which it changes. */
  readonly position: SharedValue<PlaybackPosition>;
  /** Read an entry with `getNoteGrade` and `position.passIndex`. */
  readonly noteGrades: SharedValue<NoteGrades>;
  readonly timeline: SharedValue<Timeline & { offsetMs: number }>;

  private readonly audioOutput: AudioOutput;
  private publishedTimeline: Timeline;
  private publishedOffsetMs = 0;
  private latestStartId = 0;

  constructor(score: Score, notes: readonly NoteEvent[], audioOutput: AudioOutput) {
    const engine = new PracticeEngine({ score, notes, output: audioOutput, getSystemTimeMs: () => performance.now() });
    this.score = score;
    this.notes = notes;
    this.engine = engine;
    this.audioOutput = audioOutput;
    this.publishedTimeline = engine.getTimeline();
    this.timeline = makeMutable({ ...this.publishedTimeline, offsetMs: 0 });
    this.position = makeMutable(engine.getPosition());
    this.noteGrades = makeMutable<NoteGrades>(new Uint32Array(notes.length));
    this.store = createStore<SessionState>(() => ({
      ...engine.getState(),
      ...this.getEmptyRunState(),
      isStarting: false,
      isKitLost: false,
    }));

    engine.events.on('update', () => this.publishState());
    engine.events.on('feedback', (feedback) => this.publishFeedback(feedback));
    engine.events.on('pass', (lastPass) => this.store.setState({ lastPass }));
    engine.events.on('finish', (result) => this.store.setState({ result }));
    engine.events.on('reset', () => {
      this.noteGrades.set(new Uint32Array(notes.length));
      this.store.setState(this.getEmptyRunState());
    });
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
    // A pause can remove the misses that followed the last hit.
    this.store.setState({ stats: this.engine.getStats() });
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

  handleKitDisconnect(): void {
    const { status, isStarting } = this.store.getState();
    if (!isRunningStatus(status) && !isStarting) return;
    this.store.setState({ isKitLost: true });
    this.pausePlayback();
  }

  dismissKitLoss(): void {
    this.store.setState({ isKitLost: false });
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
