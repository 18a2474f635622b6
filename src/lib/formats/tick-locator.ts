import { findFloorIndex } from '../binary-search';
import { getBarIndexAtTick } from '../score/bars';
import type { Bar, TempoMap } from '../score/score';

/**
 * Returns the equivalent of `convertTickToMs` for ticks that mostly ascend. It searches only when a tick
 * leaves the previous tempo segment, which matters when every note of a file is converted without a JIT.
 */
export function createTickConverter({ tempoChanges, ticksPerQuarter }: TempoMap): (tick: number) => number {
  let startTick = 0;
  let endTick = 0;
  let startMs = 0;
  let ticksPerMinute = 0;
  return (tick) => {
    if (tick < startTick || tick >= endTick) {
      const index = findFloorIndex(tempoChanges, tick, (change) => change.tick);
      startTick = tempoChanges[index].tick;
      endTick = tempoChanges[index + 1]?.tick ?? Infinity;
      startMs = tempoChanges[index].timeMs;
      ticksPerMinute = tempoChanges[index].bpm * ticksPerQuarter;
    }
    return startMs + ((tick - startTick) * 60000) / ticksPerMinute;
  };
}

/** Returns the equivalent of `getBarIndexAtTick` that searches only when a tick skips a bar or moves back. */
export function createBarLocator(bars: readonly Bar[]): (tick: number) => number {
  let index = 0;
  let { startTick, endTick } = bars[0];
  return (tick) => {
    if (tick < startTick || tick >= endTick) {
      const isInNextBar = tick >= endTick && tick < bars[index + 1]?.endTick;
      index = isInNextBar ? index + 1 : getBarIndexAtTick(bars, tick);
      ({ startTick, endTick } = bars[index]);
    }
    return index;
  };
}
