import { clamp } from '../math';
import type { TimeSpan } from '../score/score';

/**
 * Plays the loaded recording from `positionMs`, at its own pitch. `timeMs` and `durationMs` are on the audio clock.
 * Positions outside the recording are silent.
 */
export type RecordingSpan = {
  timeMs: number;
  durationMs: number;
  positionMs: number;
  /** Recording milliseconds per audio millisecond. */
  rate: number;
  /** Returns to the loop's start each time that it reaches the loop's end, which must be after `positionMs`. */
  loop?: TimeSpan;
};

/** Returns the position of `span` at `timeMs`, or at its nearest end. */
export function getSpanPositionMs(span: RecordingSpan, timeMs: number): number {
  const { loop } = span;
  const positionMs = span.positionMs + clamp(timeMs - span.timeMs, 0, span.durationMs) * span.rate;
  if (!loop || positionMs < loop.endMs) return positionMs;
  return loop.startMs + ((positionMs - loop.startMs) % (loop.endMs - loop.startMs));
}

/** Splits `span` where it first reaches the end of its loop. `rest` is null when it does not. */
export function splitFirstPass(span: RecordingSpan): { pass: RecordingSpan; rest: RecordingSpan | null } {
  const { loop, ...pass } = span;
  const passDurationMs = loop ? (loop.endMs - span.positionMs) / span.rate : Infinity;
  if (!loop || passDurationMs >= span.durationMs) return { pass, rest: null };
  return {
    pass: { ...pass, durationMs: passDurationMs },
    rest: {
      ...span,
      timeMs: span.timeMs + passDurationMs,
      durationMs: span.durationMs - passDurationMs,
      positionMs: loop.startMs,
    },
  };
}
