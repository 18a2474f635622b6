import { findFloorIndex } from '../binary-search';
import type { TempoChange, TempoMap } from './score';

const DEFAULT_BPM = 120;

export type TempoEvent = { tick: number; bpm: number };

/** Builds a tempo map from events in any order. The last event at a tick wins; invalid tempos are skipped. */
export function buildTempoMap(events: readonly TempoEvent[], ticksPerQuarter: number): TempoMap {
  const tempoChanges: TempoChange[] = [{ tick: 0, timeMs: 0, bpm: DEFAULT_BPM }];
  const validEvents = events
    .filter(({ tick, bpm }) => tick >= 0 && bpm > 0 && Number.isFinite(bpm))
    .sort((first, second) => first.tick - second.tick);
  for (const { tick, bpm } of validEvents) {
    const previous = tempoChanges[tempoChanges.length - 1];
    if (tick === previous.tick) {
      previous.bpm = bpm;
    } else if (bpm !== previous.bpm) {
      const elapsedMs = ((tick - previous.tick) * 60000) / (previous.bpm * ticksPerQuarter);
      tempoChanges.push({ tick, bpm, timeMs: previous.timeMs + elapsedMs });
    }
  }
  return { ticksPerQuarter, tempoChanges };
}

export function getTempoAtTick({ tempoChanges }: TempoMap, tick: number): TempoChange {
  return tempoChanges[findFloorIndex(tempoChanges, tick, (change) => change.tick)];
}

/** The result is fractional between ticks. */
export function convertMsToTick({ tempoChanges, ticksPerQuarter }: TempoMap, timeMs: number): number {
  const tempo = tempoChanges[findFloorIndex(tempoChanges, timeMs, (change) => change.timeMs)];
  return tempo.tick + ((timeMs - tempo.timeMs) * tempo.bpm * ticksPerQuarter) / 60000;
}

export function convertTickToMs(tempoMap: TempoMap, tick: number): number {
  const tempo = getTempoAtTick(tempoMap, tick);
  return tempo.timeMs + ((tick - tempo.tick) * 60000) / (tempo.bpm * tempoMap.ticksPerQuarter);
}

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
