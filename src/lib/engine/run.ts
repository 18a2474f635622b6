import { getAccuracy, type RunResult } from './run-result';
import type { Scorer } from './scorer';
import type { Segment } from './timeline';

/** Playback that continues for longer than this without a hit is not practice time. */
const MAX_COUNTED_IDLE_MS = 10_000;

/** One attempt at a piece or a loop, across its pauses. */
export class Run {
  readonly scorer: Scorer;
  hasPlayedFirstNote = false;
  hasReachedEnd = false;

  private durationMs = 0;
  private idleMs = 0;
  private minRate = Infinity;
  private maxRate = 0;

  constructor(scorer: Scorer) {
    this.scorer = scorer;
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

  /** `currentRate` stands for both rates of a run that has not played yet. */
  getResult(currentRate: number, isStepMode: boolean): RunResult {
    const { scorer, durationMs } = this;
    const stats = scorer.getStats();
    const hasPlayed = this.maxRate > 0;
    return {
      ...stats,
      durationMs,
      isStepMode,
      accuracy: getAccuracy(stats.counts),
      hitErrors: [...scorer.hitErrors],
      barCounts: new Map([...scorer.barCounts].map(([bar, counts]) => [bar, { ...counts }])),
      minRate: hasPlayed ? this.minRate : currentRate,
      maxRate: hasPlayed ? this.maxRate : currentRate,
      stepHitCount: scorer.stepHitCount,
      isComplete: this.hasPlayedFirstNote && this.hasReachedEnd,
    };
  }
}
