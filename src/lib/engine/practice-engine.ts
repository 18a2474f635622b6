import { createNanoEvents } from 'nanoevents';

import { clamp } from '../math';
import { ActivePlayback } from './active-playback';
import type { AlignedNote } from './aligned-notes';
import { AudioClock } from './audio-clock';
import { findAdjacentChord } from './chords';
import { createPlan } from './create-plan';
import { DEFAULT_ENGINE_SETTINGS, type EngineSettings, JUDGING_SETTING_KEYS } from './engine-settings';
import type { EngineEvents, EngineOptions, EngineState, PlayOptions } from './engine-types';
import type { NoteGrades } from './grades';
import { type HitInterceptor, type HitSource, subscribeToStrokes } from './hit-source';
import type { LaneHit } from './lane-hit';
import { createRecordedHit, type RecordedHit } from './performance';
import { getPlayableSpan, isPlayableLoop, limitToPlayableSpan } from './playable-span';
import type { PlaybackHost } from './playback';
import { type PreparedPart, preparePart } from './prepared-part';
import { Run } from './run';
import { type RunResult, type RunStats } from './run-result';
import type { ScheduleContext } from './schedule-sounds';
import { convertLoop, convertPositionMs } from './score-edit';
import { Scorer } from './scorer';
import { StepPlayback } from './step-playback';
import { TimedPlayback } from './timed-playback';
import { getPlaybackPosition, type PlaybackPosition, type Timeline } from './timeline';
import { Transport } from './transport';
import { getBarIndexAtMs } from '../score/bars';
import type { Loop } from '../score/loop';
import type { NoteEvent, Score } from '../score/score';

/** Time from `startPlayback` to the first sound. */
export const START_DELAY_MS = 100;
/** A beat that is nearer than this is already committed to the audio thread. */
const RATE_CHANGE_DELAY_MS = 10;
/** A shorter wait after the last note is not worth skipping. */
const MIN_OUTRO_MS = 5000;

/** The one transport and judge behind every player. Call `updatePlayback` at least ten times a second. */
export class PracticeEngine {
  readonly events = createNanoEvents<EngineEvents>();
  score: Score;

  private readonly options: EngineOptions;
  private readonly clock = new AudioClock();
  private transport: Transport;
  private part: PreparedPart;
  private settings: EngineSettings;
  private run: Run;
  private active: ActivePlayback | null = null;
  private stoppedStatus: 'ready' | 'paused' | 'finished' = 'ready';
  private stoppedPosition: PlaybackPosition = { timeMs: 0, scrollTimeMs: 0, passIndex: 0 };
  private rate: number;
  private loop: Loop | null = null;
  private isStepMode: boolean;
  private lastHitLatencyMs = -Infinity;

  constructor(options: EngineOptions) {
    this.options = options;
    this.score = options.score;
    this.settings = { ...DEFAULT_ENGINE_SETTINGS, ...options.settings };
    this.transport = new Transport(options.score);
    this.part = preparePart(options.score, options.notes, null);
    this.run = new Run(new Scorer(this.notes.length));
    const { rate = 1, loop = null, barIndex = 0, isStepMode = false } = options.initialPlayback ?? {};
    this.rate = rate;
    this.isStepMode = isStepMode;
    this.setLoop(loop);
    this.seekToBar(barIndex);
    this.readAudioTimeMs();
  }

  get notes(): readonly AlignedNote[] {
    return this.part.notes;
  }

  /** Starts or resumes. Timed playback counts in to the start of the current bar, except in the outro. */
  startPlayback(playOptions: PlayOptions = {}): void {
    if (this.active) return;
    if (this.stoppedStatus === 'finished') this.resetRun(0);
    this.clock.resetEstimate();
    const nowMs = this.readAudioTimeMs();
    const plan = createPlan(this.getContext(), {
      ...playOptions,
      audioStartMs: nowMs + START_DELAY_MS,
      rate: this.rate,
      position: this.stoppedPosition,
      hasLeadIn: !this.isStepMode && !this.isWhole(),
    });
    const host = this.createHost();
    this.run.recordTransportEvent({ kind: 'start', plan });
    const playback = this.isStepMode ? new StepPlayback(host, plan, this.part.chords) : new TimedPlayback(host, plan);
    this.active = new ActivePlayback(playback, this.transport, nowMs);
    this.updatePlayback();
  }

  pausePlayback(): void {
    if (!this.active) return;
    this.stopPlayback('paused');
    this.options.output.stopScheduledSounds();
    this.events.emit('update');
  }

  /** Ends the run where it is, which finishes a loop or skips an outro. */
  finishRun(): void {
    this.pausePlayback();
    if (this.stoppedStatus !== 'paused') return;
    this.stoppedStatus = 'finished';
    this.events.emit('finish', this.getResult());
    this.events.emit('update');
  }

  /** Ends the run in progress, if any, and starts a new one at the same position without interrupting playback. */
  splitRun(): void {
    if (!this.active && this.stoppedStatus !== 'paused') return;
    const scorer = this.active?.playback.splitScorer?.() ?? this.run.scorer.splitScorer([]);
    if (this.loop) this.run.scorer.discardTrailingMisses();
    const result = this.getResult();
    this.run = new Run(scorer, { startsDuringPlayback: true });
    this.events.emit('reset', result);
  }

  /** Starts a new run at score time `timeMs`, limited to the loop. Running playback counts in again. */
  seekToTime(timeMs: number): void {
    this.restartRun(() => this.resetRun(timeMs));
  }

  seekToBar(barIndex: number): void {
    const { bars } = this.score;
    this.seekToTime(bars[clamp(barIndex, 0, bars.length - 1)].startMs);
  }

  /** Moves the playhead to the next or previous chord. Timed playback pauses first; step mode keeps its run. */
  stepToNote(direction: 1 | -1): void {
    if (!this.isStepMode) this.pausePlayback();
    this.restartRun(() => {
      const chord = findAdjacentChord(this.part.chords, this.stoppedPosition.timeMs, direction);
      const timeMs = limitToPlayableSpan(this.getContext(), chord?.timeMs ?? this.stoppedPosition.timeMs);
      if (!this.isStepMode || this.stoppedStatus !== 'paused') return this.resetRun(timeMs);
      this.stoppedPosition = { ...this.stoppedPosition, timeMs, scrollTimeMs: timeMs };
      this.run.scorer.clearGrades(chord?.noteIndices ?? []);
      this.events.emit('gradesClear');
    });
  }

  /** Sets or clears the loop and starts a new run. An invalid range clears it. */
  setLoop(loop: Loop | null): void {
    this.restartRun(() => {
      const nextLoop = loop && isPlayableLoop(this.score, loop) ? loop : null;
      if ([this.loop, nextLoop].some((range) => range?.startBeat || range?.endBeat))
        this.part = preparePart(this.score, this.part.writtenNotes, nextLoop);
      this.loop = nextLoop;
      this.resetRun(this.loop ? 0 : this.stoppedPosition.timeMs);
    });
  }

  setStepMode(isStepMode: boolean): void {
    if (isStepMode === this.isStepMode) return;
    this.restartRun(() => {
      this.resetRun(this.stoppedPosition.timeMs);
      this.isStepMode = isStepMode;
    });
  }

  /** Applies `rate` from the next beat, or from the start of `fromPassIndex` when that is later. */
  setRate(rate: number, fromPassIndex = 0): void {
    this.rate = rate;
    const passStartMs = this.transport.segments.find((segment) => segment.passIndex === fromPassIndex)?.audioStartMs;
    // With a negative latency, the display and the player are ahead of the audio clock.
    const earliestMs = this.readAudioTimeMs() + RATE_CHANGE_DELAY_MS - Math.min(0, this.settings.displayLatencyMs);
    if (this.active) {
      const afterMs = Math.max(earliestMs, (passStartMs ?? -Infinity) - 1);
      this.run.recordTransportEvent({ kind: 'rateChange', rate, afterMs });
      this.active.playback.changeRate(rate, afterMs);
    }
    this.updatePlayback();
  }

  /** Starts a new run in an edited piece, on the same bar and beat. Timed playback continues without a break. */
  replaceNotes(score: Score, notes: readonly NoteEvent[]): void {
    const playback = this.active?.playback;
    if (playback?.replaceNotes) {
      const abandonedResult = this.getResult();
      this.loadNotes(score, notes);
      this.run = new Run(new Scorer(notes.length), { startsDuringPlayback: true });
      playback.replaceNotes(this.readAudioTimeMs());
      this.events.emit('reset', abandonedResult);
      this.events.emit('edit', { score, notes });
      this.updatePlayback();
      return;
    }
    this.restartRun(() => {
      const previousScore = this.score;
      this.loadNotes(score, notes);
      this.transport = new Transport(score);
      this.resetRun(convertPositionMs(this.stoppedPosition.timeMs, previousScore, score, this.loop));
      this.events.emit('edit', { score, notes });
    });
  }

  updateSettings(changes: Partial<EngineSettings>): void {
    const keys = (Object.keys(changes) as (keyof EngineSettings)[]).filter(
      (key) => changes[key] !== this.settings[key],
    );
    if (keys.length === 0) return;
    if (JUDGING_SETTING_KEYS.some((key) => keys.includes(key))) this.run.recordJudgingChange();
    this.settings = { ...this.settings, ...changes };
    this.active?.playback.applySettings(this.readAudioTimeMs());
    this.updatePlayback();
  }

  /** Records and judges the strokes of `hitSource` during playback. Returns the function that stops it. */
  connectHitSource(hitSource: HitSource, interceptHit: HitInterceptor = (hit) => hit): () => void {
    return subscribeToStrokes(hitSource, (hit, kind) => this.handleHit(kind === 'hit' ? interceptHit(hit) : hit, kind));
  }

  handleHit({ timestampMs, latencyMs, ...stroke }: LaneHit, kind: RecordedHit['kind'] = 'hit'): void {
    if (!this.active) return;
    const nowMs = this.readAudioTimeMs();
    const audioTimeMs = this.clock.convertToAudioTimeMs(timestampMs) - latencyMs;
    this.lastHitLatencyMs = latencyMs;
    this.active.handleHit(this.run, createRecordedHit(stroke, kind, audioTimeMs, this.transport), nowMs);
    if (this.isStepMode) this.updatePlayback();
  }

  /** Samples the clock, schedules sounds, finalises misses and detects the end of the piece. */
  updatePlayback(): void {
    const nowMs = this.readAudioTimeMs();
    const { active } = this;
    if (active) {
      const latencyMs = Math.max(this.settings.displayLatencyMs, this.lastHitLatencyMs);
      const settledMs = active.advanceTime(this.run, nowMs, latencyMs);
      // A listener may have paused or restarted playback during `advanceTime`.
      if (this.active === active && active.playback.isFinished(settledMs)) {
        this.stopPlayback('finished');
        this.events.emit('finish', this.getResult());
      }
    }
    this.events.emit('update');
  }

  getState(): EngineState {
    const segment = this.active ? this.transport.getSegment(this.getDisplayTimeMs()) : null;
    const segmentStatus = segment?.kind === 'play' ? 'playing' : segment?.kind;
    return {
      status: segmentStatus ?? this.stoppedStatus,
      countInBeat: segment?.countIn?.beat ?? 0,
      barIndex: getBarIndexAtMs(this.score.bars, this.getPosition().timeMs),
      rate: this.rate,
      loop: this.loop,
      isStepMode: this.isStepMode,
      isOutro: (this.active !== null || this.stoppedStatus === 'paused') && this.isWhole() && this.hasOutro(),
    };
  }

  getTimeline(): Timeline {
    return { segments: this.transport.segments, stoppedPosition: this.stoppedPosition };
  }

  /** Returns what to add to a `performance.now()` time to get audio time. */
  getClockOffsetMs(): number {
    return this.clock.offsetMs;
  }

  /** Returns what to add to a `performance.now()` time to get the timeline time that is heard and shown. */
  getDisplayOffsetMs(): number {
    return this.clock.offsetMs - (this.isStepMode ? 0 : this.settings.displayLatencyMs);
  }

  getPosition(): PlaybackPosition {
    return getPlaybackPosition(this.getTimeline(), this.getDisplayTimeMs());
  }

  getNoteGrades(): NoteGrades {
    return this.run.scorer.noteGrades;
  }

  getStats(): RunStats {
    return this.run.getStats(this.settings);
  }

  /** Returns a snapshot of the current run, finished or not. */
  getResult(): RunResult {
    const { rate, isStepMode, notes, settings } = this;
    return this.run.getResult({ rate, isStepMode, notes, settings, isComplete: this.isWhole() });
  }

  private isWhole(): boolean {
    return !this.loop && this.part.judgedNoteCount > 0 && this.run.scorer.gradedNoteCount === this.part.judgedNoteCount;
  }

  private hasOutro(): boolean {
    const { endMs } = getPlayableSpan(this.getContext());
    return (endMs - this.part.chords[this.part.chords.length - 1].timeMs) / this.rate >= MIN_OUTRO_MS;
  }

  private loadNotes(score: Score, notes: readonly NoteEvent[]): void {
    this.loop = this.loop && convertLoop(this.loop, this.score, score);
    this.score = score;
    this.part = preparePart(score, notes, this.loop);
  }

  private readAudioTimeMs(): number {
    const audioTimeMs = this.options.output.getCurrentTimeMs();
    const systemTimeMs = this.options.getSystemTimeMs();
    this.clock.addSample(audioTimeMs, systemTimeMs);
    return this.clock.convertToAudioTimeMs(systemTimeMs);
  }

  private getDisplayTimeMs(): number {
    return this.options.getSystemTimeMs() + this.getDisplayOffsetMs();
  }

  private getContext(): ScheduleContext {
    const { output } = this.options;
    return { score: this.score, output, notes: this.notes, settings: this.settings, loop: this.loop };
  }

  private createHost(): PlaybackHost {
    return {
      transport: this.transport,
      getScorer: () => this.run.scorer,
      getContext: () => this.getContext(),
      reportFeedback: (feedback) => this.events.emit('feedback', feedback),
      reportPass: (result) => this.events.emit('pass', result),
    };
  }

  private stopPlayback(status: 'paused' | 'finished'): void {
    const { active } = this;
    if (!active) return;
    this.active = null;
    this.stoppedStatus = status;
    this.stoppedPosition = active.stopPlayback(this.run, this.readAudioTimeMs() - this.settings.displayLatencyMs);
    if (!this.loop) return;
    const { timeMs, passIndex } = this.stoppedPosition;
    this.run.scorer.discardTrailingMisses({ passIndex, bar: getBarIndexAtMs(this.score.bars, timeMs) });
    this.events.emit('gradesClear');
  }

  /** Runs `applyChange` while paused, then continues when playback was running. */
  private restartRun(applyChange: () => void): void {
    const wasRunning = this.active !== null;
    this.pausePlayback();
    applyChange();
    if (wasRunning) this.startPlayback();
    else this.events.emit('update');
  }

  private resetRun(requestedMs: number): void {
    const timeMs = limitToPlayableSpan(this.getContext(), requestedMs);
    const abandonedResult = this.stoppedStatus === 'paused' ? this.getResult() : null;
    this.run = new Run(new Scorer(this.notes.length));
    this.stoppedPosition = { timeMs, scrollTimeMs: timeMs, passIndex: 0 };
    this.stoppedStatus = 'ready';
    this.events.emit('reset', abandonedResult);
  }
}
