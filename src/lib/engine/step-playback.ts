import { getAcceptedLanes, isSoftNote } from './accepted-lanes';
import { type Chord, findChordIndex } from './chords';
import type { RecordedHit } from './performance';
import { getBarSpan } from './playable-span';
import type { Playback, PlaybackHost } from './playback';
import { Scheduler } from './scheduler';
import { getGraceCount, getStrokes } from './strokes';
import { convertToScoreTimeMs, type PlaybackPosition } from './timeline';
import type { TransportPlan } from './transport';
import type { LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';

/** Further strokes of a flam or drag within this time belong to the note that was just played. */
const ORNAMENT_SPAN_MS = 100;
/** Leaves the audio thread time to start the sounds that follow a hit. */
const RESTART_DELAY_MS = 10;

/** Returns how long after its first hit further hits in the same lane still belong to `note`. */
function getOrnamentDurationMs(note: NoteEvent, rate: number): number {
  const lastStrokeMs = getStrokes(note, rate).at(-1)?.offsetMs ?? 0;
  if (lastStrokeMs === 0) return getGraceCount(note) > 0 ? ORNAMENT_SPAN_MS : 0;
  // Halfway between the last stroke of the roll and its end, where the next note can be.
  return (lastStrokeMs + ((note.rollEndMs ?? note.timeMs) - note.timeMs) / rate) / 2;
}

/** Plays up to each chord and holds there until all of its lanes are hit. It keeps no score. */
export class StepPlayback implements Playback {
  private readonly host: PlaybackHost;
  private readonly chords: readonly Chord[];
  private readonly plan: TransportPlan;
  private readonly scheduler: Scheduler;
  private rate: number;
  private passIndex: number;
  private chordIndex = 0;
  private pendingNoteIndices: number[] = [];
  private readonly ornamentEndTimesMs: Partial<Record<LaneId, number>> = {};

  constructor(host: PlaybackHost, plan: TransportPlan, chords: readonly Chord[]) {
    this.host = host;
    this.chords = chords;
    this.plan = plan;
    this.rate = plan.rate;
    this.passIndex = plan.passIndex;
    // The player's own hits sound the drums, and there is no pulse to click.
    this.scheduler = new Scheduler({
      ...host,
      getContext: () => {
        const context = host.getContext();
        return { ...context, settings: { ...context.settings, isDrumless: true, isMetronomeEnabled: false } };
      },
    });
    this.playToChord(findChordIndex(chords, plan.startMs), plan.startMs, plan.audioStartMs);
  }

  advanceTime(nowMs: number): void {
    this.scheduler.scheduleAhead(nowMs);
  }

  handleHit(hit: RecordedHit, nowMs: number): void {
    if (hit.kind === 'pedal' || this.pendingNoteIndices.length === 0 || !this.isChordNear(hit)) return;
    if (hit.audioTimeMs < (this.ornamentEndTimesMs[hit.lane] ?? -Infinity)) return;
    const noteIndices = this.findPlayedNotes(hit);
    if (noteIndices.length === 0) {
      if (!hit.isPenaltyExempt)
        this.host.reportFeedback({ lane: hit.lane, grade: 'wrongLane', errorMs: null, noteIndices });
      return;
    }
    const { notes } = this.host.getContext();
    const ornamentDurationMs = Math.max(...noteIndices.map((index) => getOrnamentDurationMs(notes[index], this.rate)));
    if (ornamentDurationMs > 0) this.ornamentEndTimesMs[hit.lane] = hit.audioTimeMs + ornamentDurationMs;
    this.host.getScorer().scoreStepHit(noteIndices, this.passIndex);
    this.pendingNoteIndices = this.pendingNoteIndices.filter((index) => !noteIndices.includes(index));
    if (this.pendingNoteIndices.length === 0) {
      const audioStartMs = nowMs + RESTART_DELAY_MS;
      this.scheduler.cancelFrom(audioStartMs);
      this.playToChord(this.chordIndex + 1, this.chords[this.chordIndex].timeMs, audioStartMs);
      this.scheduler.scheduleAhead(nowMs);
    }
    this.host.reportFeedback({ lane: hit.lane, grade: 'perfect', errorMs: null, noteIndices });
  }

  /** The new rate applies from the next chord. */
  changeRate(rate: number): void {
    this.rate = rate;
  }

  applySettings(nowMs: number): void {
    this.scheduler.cancelFrom(nowMs + RESTART_DELAY_MS);
  }

  isFinished(): boolean {
    return this.pendingNoteIndices.length === 0 && !this.plan.loop;
  }

  stopPlayback(): PlaybackPosition {
    const hasChord = this.pendingNoteIndices.length > 0;
    const restMs = this.plan.loop ? this.plan.startMs : this.plan.endMs;
    const timeMs = hasChord ? this.chords[this.chordIndex].timeMs : restMs;
    return { timeMs, scrollTimeMs: timeMs, passIndex: this.passIndex };
  }

  /** Returns the pending notes of the one lane that `hit` satisfies, preferring the hit's own lane. */
  private findPlayedNotes(hit: RecordedHit): number[] {
    const { notes, settings } = this.host.getContext();
    const candidates = this.pendingNoteIndices
      .filter((index) => hit.kind === 'hit' || isSoftNote(notes[index]))
      .map((index) => ({ index, lanes: getAcceptedLanes(notes[index], settings) }))
      .filter(({ lanes }) => lanes.includes(hit.lane));
    const match = candidates.find(({ lanes }) => lanes[0] === hit.lane) ?? candidates[0];
    return candidates.filter(({ lanes }) => lanes[0] === match.lanes[0]).map(({ index }) => index);
  }

  /** A player may run ahead of the tempo, but a hit more than one bar before the chord is not meant for it. */
  private isChordNear(hit: RecordedHit): boolean {
    const { score, notes } = this.host.getContext();
    const { timeMs, bar } = notes[this.pendingNoteIndices[0]];
    const positionMs = convertToScoreTimeMs(this.host.transport.getSegment(hit.audioTimeMs), hit.audioTimeMs);
    return timeMs - positionMs <= score.bars[bar].endMs - score.bars[bar].startMs;
  }

  private isPlayableChord(chordIndex: number): boolean {
    return chordIndex < findChordIndex(this.chords, this.plan.endMs);
  }

  private playToChord(chordIndex: number, fromMs: number, audioStartMs: number): void {
    let startMs = fromMs;
    this.chordIndex = chordIndex;
    if (this.plan.loop && !this.isPlayableChord(chordIndex)) {
      startMs = getBarSpan(this.host.getContext().score, this.plan.loop).startMs;
      this.chordIndex = findChordIndex(this.chords, startMs);
      this.passIndex++;
    }
    const chord = this.isPlayableChord(this.chordIndex) ? this.chords[this.chordIndex] : null;
    this.pendingNoteIndices = chord?.noteIndices ?? [];
    const { rate, passIndex } = this;
    const plan = { audioStartMs, startMs, endMs: chord?.timeMs ?? startMs, rate, passIndex };
    // A loop of rests has no chord to wait for, so it repeats in tempo.
    const { loop, endMs } = this.plan;
    this.host.transport.startPlan(loop && !chord ? { ...plan, loop, endMs } : plan);
  }
}
