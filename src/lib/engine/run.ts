import { getAccuracy, type RunResult } from './run-result';
import { Scorer } from './scorer';
import type { Segment } from './timeline';

/** In step mode, waiting longer than this at one chord is not practice time. */
const MAX_COUNTED_WAIT_MS = 10_000;

/** One attempt at a piece or a loop, across its pauses. */
export class Run {
  readonly scorer: Scorer;
  hasPlayedFirstNote = false;
  hasReachedEnd = false;

  private durationMs = 0;
  private minRate = Infinity;
  private maxRate = 0;

  constructor(noteCount: number) {
    this.scorer = new Scorer(noteCount);
  }

  /** Records the `elapsedMs` that ended at audio time `nowMs` in `segment`. */
  countPlayingTime(segment: Segment, nowMs: number, elapsedMs: number): void {
    if (segment.kind !== 'play' || nowMs > segment.audioEndMs + MAX_COUNTED_WAIT_MS) return;
    this.durationMs += Math.max(0, elapsedMs);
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
