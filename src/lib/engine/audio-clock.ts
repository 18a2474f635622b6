const BUCKET_DURATION_MS = 1000;

/** A larger drop than any hardware buffer explains means that the audio clock was suspended. */
const DISCONTINUITY_MS = 120;

/**
 * Maps `performance.now()` timestamps to the audio clock. The audio clock advances in bursts, so the
 * offset is the maximum of `audioTimeMs - systemTimeMs` over the current and previous one-second buckets.
 */
export class AudioClock {
  private bucketStartMs = -Infinity;
  private currentMaximumMs = -Infinity;
  private previousMaximumMs = -Infinity;
  /** The reading at which the audio clock stopped; null while it runs. */
  private suspendedTimeMs: number | null = null;

  get offsetMs(): number {
    return Math.max(this.currentMaximumMs, this.previousMaximumMs);
  }

  /** Read `audioTimeMs` before `systemTimeMs`, so that a delay between the reads cannot raise the offset. */
  addSample(audioTimeMs: number, systemTimeMs: number): void {
    const sampleMs = audioTimeMs - systemTimeMs;
    const hasDropped = sampleMs < this.offsetMs - DISCONTINUITY_MS;
    // A sample from before the clock restarts would keep the offset too high.
    if (hasDropped || this.suspendedTimeMs !== null) this.resetEstimate();
    this.suspendedTimeMs = hasDropped || audioTimeMs === this.suspendedTimeMs ? audioTimeMs : null;
    if (systemTimeMs - this.bucketStartMs >= BUCKET_DURATION_MS) {
      this.previousMaximumMs = this.currentMaximumMs;
      this.currentMaximumMs = -Infinity;
      this.bucketStartMs = systemTimeMs;
    }
    this.currentMaximumMs = Math.max(this.currentMaximumMs, sampleMs);
  }

  resetEstimate(): void {
    this.currentMaximumMs = -Infinity;
    this.previousMaximumMs = -Infinity;
  }

  convertToAudioTimeMs(systemTimeMs: number): number {
    return systemTimeMs + this.offsetMs;
  }
}
