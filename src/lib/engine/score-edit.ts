import { getBarIndexAtMs, isValidBarRange } from '../score/bars';
import type { BarRange, Score } from '../score/score';
import { convertMsToTick, convertTickToMs } from '../score/tempo-map';

/** Returns `loop` in the bars of `next`. A loop to the last bar keeps ending there; one without bars covers all. */
export function convertLoop(loop: BarRange, previous: Score, next: Score): BarRange {
  const barCount = next.bars.length;
  const endBar = loop.endBar === previous.bars.length ? barCount : Math.min(loop.endBar, barCount);
  const range = { startBar: loop.startBar, endBar };
  if (!isValidBarRange(range, barCount)) return { startBar: 0, endBar: barCount };
  return endBar === loop.endBar ? loop : range;
}

/**
 * Returns the time in `next` of the bar and beat that `timeMs` has in `previous`. A removed bar becomes the
 * first bar of `nextLoop`, and a removed beat wraps within its bar, so the pulse is kept.
 */
export function convertPositionMs(timeMs: number, previous: Score, next: Score, nextLoop: BarRange | null): number {
  const barIndex = getBarIndexAtMs(previous.bars, timeMs);
  const { startBar, endBar } = nextLoop ?? { startBar: 0, endBar: next.bars.length };
  const bar = next.bars[barIndex < endBar ? barIndex : startBar];
  const quarters = (convertMsToTick(previous, timeMs) - previous.bars[barIndex].startTick) / previous.ticksPerQuarter;
  return convertTickToMs(next, bar.startTick + ((quarters * next.ticksPerQuarter) % (bar.endTick - bar.startTick)));
}
