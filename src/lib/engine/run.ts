import { BoundedList } from './bounded-list';
import type { EngineSettings } from './engine-settings';
import {
  getRecordCapacity,
  type Performance,
  type RecordedHit,
  type RecordedTransportEvent,
  type TransportEvent,
} from './performance';
import { getRunAccuracy, type RunResult, type RunStats } from './run-result';
import type { Scorer } from './scorer';
import type { Segment } from './timeline';

/** Playback counts as practice time from a hit until this long after it, or until it stops. */
const MAX_COUNTED_IDLE_MS = 10_000;

/** The engine's state when a result is taken. `rate` is the `minRate` and `maxRate` of a run that has not played yet. */
type ResultContext = Pick<RunResult, 'isStepMode' | 'isComplete'> &
  Pick<Performance, 'notes' | 'settings'> & { rate: number };

/** One attempt at a piece or a loop, across its pauses. */
export class Run {
  readonly scorer: Scorer;

  private readonly hits: BoundedList<RecordedHit>;
  private readonly transportEvents: BoundedList<RecordedTransportEvent>;
  private isPartial: boolean;
  private hitCount = 0;
  private durationMs = 0;
  private idleMs = MAX_COUNTED_IDLE_MS;
  private minRate = Infinity;
  private maxRate = 0;

  constructor(scorer: Scorer, { startsDuringPlayback = false } = {}) {
    const capacity = getRecordCapacity(scorer.noteGrades.length);
    this.scorer = scorer;
    this.isPartial = startsDuringPlayback;
    this.hits = new BoundedList(capacity);
    this.transportEvents = new BoundedList(capacity);
  }

  recordHit(hit: RecordedHit): void {
    this.hits.addEntry(hit);
    this.hitCount++;
  }

  recordTransportEvent(event: TransportEvent): void {
    this.transportEvents.addEntry({ ...event, hitCount: this.hitCount });
    if (event.kind === 'stop') this.idleMs = MAX_COUNTED_IDLE_MS;
  }

  /** Call when a setting that affects judging changes. */
  recordJudgingChange(): void {
    this.isPartial ||= this.transportEvents.entries.length > 0;
  }

  resetIdleTime(): void {
    this.idleMs = 0;
  }

  /** Records the `elapsedMs` that ended in `segment`. */
  countPlayingTime(segment: Segment, elapsedMs: number): void {
    if (segment.kind !== 'play' || elapsedMs < 0) return;
    const countedMs = Math.min(elapsedMs, MAX_COUNTED_IDLE_MS - this.idleMs);
    this.durationMs += countedMs;
    this.idleMs += countedMs;
    this.minRate = Math.min(this.minRate, segment.rate);
    this.maxRate = Math.max(this.maxRate, segment.rate);
  }

  getStats(settings: EngineSettings): RunStats {
    const tally = this.scorer.getTally();
    return { ...tally, accuracy: getRunAccuracy(tally, settings) };
  }

  getResult({ rate, isStepMode, isComplete, notes, settings }: ResultContext): RunResult {
    const { scorer, durationMs } = this;
    const performance = this.getPerformance(notes, settings);
    const hasPlayed = this.maxRate > 0;
    return {
      ...this.getStats(settings),
      durationMs,
      isStepMode,
      isComplete,
      performance,
      hitErrors: performance.judgements.flatMap(({ lane, hand, grade, errorMs }) =>
        grade === 'miss' || errorMs === null ? [] : { lane, hand, errorMs },
      ),
      barCounts: new Map([...scorer.barCounts].map(([bar, counts]) => [bar, { ...counts }])),
      minRate: hasPlayed ? this.minRate : rate,
      maxRate: hasPlayed ? this.maxRate : rate,
      stepHitCount: scorer.stepHitCount,
    };
  }

  private getPerformance(notes: Performance['notes'], settings: EngineSettings): Performance {
    const { scorer, hits, transportEvents } = this;
    return {
      notes,
      hits: [...hits.entries],
      strayHits: [...scorer.strayHits.entries],
      judgements: scorer.getJudgements(),
      transportEvents: [...transportEvents.entries],
      settings,
      isPartial: this.isPartial || [scorer, hits, transportEvents].some((list) => list.isTruncated),
    };
  }
}
