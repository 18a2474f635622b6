import { getOmittedBeatCount, getPulseTimesMs } from './bars';
import type { BarRange, Score } from './score';

/**
 * Repeated bars. Beats are zero-based: the first bar plays from `startBeat`, and the last up to but excluding
 * `endBeat`. Each is absent at a bar line.
 */
export type Loop = BarRange & { startBeat?: number; endBeat?: number };

/** The start of a beat. `barIndex` equals the bar count at the end of the piece. */
export type BeatPosition = { barIndex: number; beatIndex: number };

export function createLoop(start: BeatPosition, end: BeatPosition): Loop {
  return {
    startBar: start.barIndex,
    endBar: end.beatIndex === 0 ? end.barIndex : end.barIndex + 1,
    ...(start.beatIndex > 0 && { startBeat: start.beatIndex }),
    ...(end.beatIndex > 0 && { endBeat: end.beatIndex }),
  };
}

export function getLoopStart({ startBar, startBeat = 0 }: Loop): BeatPosition {
  return { barIndex: startBar, beatIndex: startBeat };
}

export function getLoopEnd({ endBar, endBeat = 0 }: Loop): BeatPosition {
  return { barIndex: endBeat === 0 ? endBar : endBar - 1, beatIndex: endBeat };
}

/** Returns the score time at which each beat of a bar starts. In a pickup bar the first can be incomplete. */
export function getBeatStartsMs(score: Score, barIndex: number): number[] {
  const bar = score.bars[barIndex];
  return [bar.startMs, ...getPulseTimesMs(score, bar).filter((timeMs) => timeMs > bar.startMs)];
}

/** A `beatIndex` that the bar lacks gives the end of the bar. */
export function getBeatTimeMs(score: Score, { barIndex, beatIndex }: BeatPosition): number {
  const { bars } = score;
  if (beatIndex === 0) return barIndex < bars.length ? bars[barIndex].startMs : bars[barIndex - 1].endMs;
  return getBeatStartsMs(score, barIndex).at(beatIndex) ?? bars[barIndex].endMs;
}

/** Returns the one-based number by which the beat is counted. */
export function getBeatNumber({ bars, ticksPerQuarter }: Score, { barIndex, beatIndex }: BeatPosition): number {
  return Math.floor(getOmittedBeatCount(bars[barIndex], ticksPerQuarter)) + beatIndex + 1;
}

export function getLastBeat(score: Score, { endBar, endBeat }: Loop): BeatPosition {
  return { barIndex: endBar - 1, beatIndex: (endBeat ?? getBeatStartsMs(score, endBar - 1).length) - 1 };
}

/** Returns the position at which the beat ends. */
export function getNextBeat(score: Score, { barIndex, beatIndex }: BeatPosition): BeatPosition {
  const isLastInBar = beatIndex + 1 >= getBeatStartsMs(score, barIndex).length;
  return isLastInBar ? { barIndex: barIndex + 1, beatIndex: 0 } : { barIndex, beatIndex: beatIndex + 1 };
}

/** Formats "Beat 3 to beat 1", which both play. A loop of whole bars gives undefined. */
export function formatLoopBeats(score: Score, loop: Loop): string | undefined {
  if (!loop.startBeat && !loop.endBeat) return undefined;
  const firstNumber = getBeatNumber(score, getLoopStart(loop));
  const lastNumber = getBeatNumber(score, getLastBeat(score, loop));
  const isOneBeat = loop.endBar - loop.startBar === 1 && firstNumber === lastNumber;
  return isOneBeat ? `Beat ${firstNumber}` : `Beat ${firstNumber} to beat ${lastNumber}`;
}
