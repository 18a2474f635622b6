/** Input can reach JavaScript this long after its native timestamp without a stall. */
const DELIVERY_DELAY_MS = 40;
/** A longer gap between updates is a stall, after which queued input needs time to drain. */
const STALL_THRESHOLD_MS = 100;
const STALL_GRACE_MS = 100;

/** Tracks the audio time up to which every hit has been delivered, so that misses are never premature. */
export class InputWatermark {
  private previousUpdateMs: number;
  private watermarkMs = -Infinity;
  private graceEndMs = -Infinity;

  constructor(nowMs: number) {
    this.previousUpdateMs = nowMs;
  }

  /** Records an update at `nowMs` and returns the watermark. */
  advanceWatermark(nowMs: number): number {
    if (nowMs >= this.graceEndMs) this.watermarkMs = this.previousUpdateMs - DELIVERY_DELAY_MS;
    if (nowMs - this.previousUpdateMs > STALL_THRESHOLD_MS) this.graceEndMs = nowMs + STALL_GRACE_MS;
    this.previousUpdateMs = nowMs;
    return this.watermarkMs;
  }
}
