import type { Target } from './judge';
import type { Scorer } from './scorer';
import type { LaneId } from '../score/lanes';

/** Counts the notes that have passed since the player last played their lane, such as while reaching for Pause. */
export class TrailingMisses {
  private readonly countsByBar = new Map<number, number>();
  private readonly lanes = new Set<LaneId>();

  get isEmpty(): boolean {
    return this.countsByBar.size === 0;
  }

  addMiss({ bar, acceptedLanes, isScored }: Target): void {
    if (!isScored) return;
    this.countsByBar.set(bar, (this.countsByBar.get(bar) ?? 0) + 1);
    for (const lane of acceptedLanes) this.lanes.add(lane);
  }

  /** A hit in another lane, such as a kit gesture, is not an attempt at the missed notes. */
  handleHit(lane: LaneId): void {
    if (this.lanes.has(lane)) this.clearMisses();
  }

  subtractFrom(scorer: Scorer): void {
    for (const [bar, missCount] of this.countsByBar) scorer.subtractMisses(bar, missCount);
    this.clearMisses();
  }

  private clearMisses(): void {
    this.countsByBar.clear();
    this.lanes.clear();
  }
}
