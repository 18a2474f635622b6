import type { TimedHit } from './judge';
import { PEDAL_CROSSTALK_MS } from './lane-hit';

/** Holds the stray hi-hat hits that a pedal note, arriving just after them, can still excuse as crosstalk. */
export class PendingStrays {
  private hits: TimedHit[] = [];

  addHit(hit: TimedHit): void {
    this.hits.push(hit);
  }

  exemptCrosstalk(pedalTimeMs: number): void {
    this.hits = this.hits.filter((hit) => Math.abs(pedalTimeMs - hit.timeMs) > PEDAL_CROSSTALK_MS);
  }

  /** Removes and returns the hits that no pedal note at `timeMs` or later can excuse. */
  takeSettledHits(timeMs: number): TimedHit[] {
    const settledHits = this.hits.filter((hit) => timeMs - hit.timeMs > PEDAL_CROSSTALK_MS);
    this.hits = this.hits.filter((hit) => !settledHits.includes(hit));
    return settledHits;
  }
}
