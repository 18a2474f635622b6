import { getBarSpan } from './playable-span';
import { convertPositionMs } from './score-edit';
import { convertToAudioTimeMs, convertToScoreTimeMs, findSegment, type Segment } from './timeline';
import { getBarIndexAtMs, getBeatBpm, getOmittedBeatCount, getPulseTimesMs } from '../score/bars';
import { getBeatStartsMs, type Loop } from '../score/loop';
import type { BarRange, Score, TimeSpan } from '../score/score';

/** A span of score time that waits for its audio time and rate. */
type Span = Pick<Segment, 'kind' | 'countIn'> & TimeSpan;

/** What plays after the lead-in: `score` up to `endMs`, then `loop`, if any. */
export type PlayedRange = { score: Score; endMs: number; loop: Loop | null };

export type TransportPlan = {
  audioStartMs: number;
  startMs: number;
  endMs: number;
  rate: number;
  passIndex: number;
  /** After `endMs`, repeats these bars indefinitely. */
  loop?: Loop | null;
  countInBeatCount?: number;
  /** Played once before the count-in. */
  demo?: BarRange;
};

/** Lays score time out on the audio clock as contiguous segments, generated on demand. */
export class Transport {
  /** Replaced, never mutated, so reference equality detects a change. */
  segments: readonly Segment[] = [];
  /** The score time at which playback starts after the lead-in. */
  entryMs = 0;

  private score: Score;
  private queuedSpans: Span[] = [];
  private loopSpan: Span | null = null;
  private rate = 1;

  constructor(score: Score) {
    this.score = score;
  }

  startPlan(plan: TransportPlan): void {
    const [first, ...rest] = [
      ...(plan.demo ? [{ kind: 'demo' as const, ...getBarSpan(this.score, plan.demo) }] : []),
      ...this.createCountInSpans(plan.startMs, plan.countInBeatCount ?? 0),
      { kind: 'play' as const, startMs: plan.startMs, endMs: plan.endMs },
    ];
    this.rate = plan.rate;
    this.entryMs = plan.startMs;
    this.queuedSpans = rest;
    this.loopSpan = plan.loop ? { kind: 'play', ...getBarSpan(this.score, plan.loop) } : null;
    this.segments = [this.createSegment(first, plan.audioStartMs, plan.passIndex)];
  }

  clearPlan(): void {
    this.segments = [];
  }

  /** Returns the audio time at which playback ends; Infinity while it loops or has queued spans. */
  getEndTimeMs(): number {
    return this.loopSpan || this.queuedSpans.length > 0 ? Infinity : this.getLastSegment().audioEndMs;
  }

  extendSegments(audioTimeMs: number): void {
    while (this.getLastSegment().audioEndMs <= audioTimeMs) {
      const { audioEndMs, passIndex } = this.getLastSegment();
      const queuedSpan = this.queuedSpans.shift();
      const span = queuedSpan ?? this.loopSpan;
      if (!span) return;
      const segment = this.createSegment(span, audioEndMs, queuedSpan ? passIndex : passIndex + 1);
      this.segments = [...this.segments, segment];
    }
  }

  discardSegmentsBefore(audioTimeMs: number): void {
    while (this.segments.length > 1 && this.segments[0].audioEndMs < audioTimeMs) {
      this.segments = this.segments.slice(1);
    }
  }

  getSegment(audioTimeMs: number): Segment {
    this.extendSegments(audioTimeMs);
    return findSegment(this.segments, audioTimeMs);
  }

  /** Applies `rate` from the first beat after `audioTimeMs` and returns that beat's audio time. */
  changeRate(rate: number, audioTimeMs: number): number {
    const segment = this.getSegment(audioTimeMs);
    this.rate = rate;
    return this.splitSegment(segment, this.getNextBeatMs(segment, convertToScoreTimeMs(segment, audioTimeMs)));
  }

  /** Plays `range` from `audioTimeMs`, or from the end of the lead-in, on the same bar and beat. */
  changeRange({ score, endMs, loop }: PlayedRange, audioTimeMs: number): void {
    const previousScore = this.score;
    this.score = score;
    const segment = this.getSegment(audioTimeMs);
    const splitMs = segment.kind === 'play' ? convertToScoreTimeMs(segment, audioTimeMs) : segment.scoreEndMs;
    this.splitSegment(segment, splitMs);
    const previousStartMs = this.queuedSpans.find(({ kind }) => kind === 'play')?.startMs ?? splitMs;
    const startMs =
      score === previousScore ? previousStartMs : convertPositionMs(previousStartMs, previousScore, score, loop);
    const leadInSpans = this.queuedSpans.filter(({ kind }) => kind !== 'play');
    this.queuedSpans = startMs < endMs ? [...leadInSpans, { kind: 'play', startMs, endMs }] : leadInSpans;
    if (segment.kind !== 'play') this.entryMs = startMs;
    this.loopSpan = loop ? { kind: 'play', ...getBarSpan(score, loop) } : null;
  }

  /** Ends `segment` at `scoreTimeMs`, requeues the rest of its pass and returns the audio time of the split. */
  private splitSegment(segment: Segment, scoreTimeMs: number): number {
    const segmentIndex = this.segments.indexOf(segment);
    const audioTimeMs = convertToAudioTimeMs(segment, scoreTimeMs);
    // Later passes are not requeued, because the loop generates them again.
    const remainingSpans = [{ ...segment, scoreStartMs: scoreTimeMs }, ...this.segments.slice(segmentIndex + 1)]
      .filter((later) => later.passIndex === segment.passIndex && later.scoreStartMs < later.scoreEndMs)
      .map(({ kind, scoreStartMs, scoreEndMs, countIn }) => ({
        kind,
        countIn,
        startMs: scoreStartMs,
        endMs: scoreEndMs,
      }));
    this.queuedSpans = [...remainingSpans, ...this.queuedSpans];
    this.segments = [
      ...this.segments.slice(0, segmentIndex),
      { ...segment, scoreEndMs: scoreTimeMs, audioEndMs: audioTimeMs },
    ];
    return audioTimeMs;
  }

  private getNextBeatMs(segment: Segment, scoreTimeMs: number): number {
    if (segment.kind === 'countIn') return segment.scoreEndMs;
    const bar = this.score.bars[getBarIndexAtMs(this.score.bars, scoreTimeMs)];
    const beatMs = [...getPulseTimesMs(this.score, bar), bar.endMs].find((timeMs) => timeMs > scoreTimeMs);
    // A recording's tail has no beats.
    return Math.min(beatMs ?? scoreTimeMs, segment.scoreEndMs);
  }

  private getLastSegment(): Segment {
    return this.segments[this.segments.length - 1];
  }

  /** The count continues through the beats that a pickup bar or a loop omits, so that the entry falls on its own beat. */
  private createCountInSpans(entryMs: number, beatCount: number): Span[] {
    if (beatCount === 0) return [];
    const barIndex = getBarIndexAtMs(this.score.bars, entryMs);
    const bar = this.score.bars[barIndex];
    const beatMs = 60000 / getBeatBpm(this.score, bar);
    const pickupBeatCount = getOmittedBeatCount(bar, this.score.ticksPerQuarter);
    const entryBeatIndex = getBeatStartsMs(this.score, barIndex).indexOf(entryMs);
    const omittedBeatCount = entryBeatIndex > 0 ? Math.floor(pickupBeatCount) + entryBeatIndex : pickupBeatCount;
    const totalBeatCount = beatCount + omittedBeatCount;
    return Array.from({ length: Math.ceil(totalBeatCount) }, (_, index) => ({
      kind: 'countIn',
      countIn: { beat: (index % beatCount) + 1, entryMs },
      startMs: entryMs - (totalBeatCount - index) * beatMs,
      endMs: entryMs - Math.max(0, totalBeatCount - index - 1) * beatMs,
    }));
  }

  private createSegment(span: Span, audioStartMs: number, passIndex: number): Segment {
    return {
      kind: span.kind,
      countIn: span.countIn,
      audioStartMs,
      audioEndMs: audioStartMs + (span.endMs - span.startMs) / this.rate,
      scoreStartMs: span.startMs,
      scoreEndMs: span.endMs,
      rate: this.rate,
      passIndex,
    };
  }
}
