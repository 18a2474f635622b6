import { PEDAL_CROSSTALK_MS } from './lane-hit';
import type { RecordedHit } from './performance';

/** Holds the stray hi-hat hits that a pedal note, arriving just after them, can still exempt as crosstalk. */
export class PendingStrays {
  private hits: RecordedHit[] = [];
  private pedalTimeMs = -Infinity;

  addHit(hit: RecordedHit): void {
    if (!this.isCrosstalk(hit)) this.hits.push(hit);
  }

  exemptCrosstalk(pedalTimeMs: number): void {
    this.pedalTimeMs = pedalTimeMs;
    this.hits = this.hits.filter((hit) => !this.isCrosstalk(hit));
  }

  /** Removes and returns the hits that no pedal note at `timeMs` or later can exempt. */
  removeFinalHits(timeMs: number): RecordedHit[] {
    const finalHits = this.hits.filter((hit) => timeMs - hit.audioTimeMs > PEDAL_CROSSTALK_MS);
    this.hits = this.hits.filter((hit) => !finalHits.includes(hit));
    return finalHits;
  }

  private isCrosstalk(hit: RecordedHit): boolean {
    return Math.abs(this.pedalTimeMs - hit.audioTimeMs) <= PEDAL_CROSSTALK_MS;
  }
}
