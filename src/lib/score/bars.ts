import { findFloorIndex } from '../binary-search';
import type { Bar, BarRange, Meter, Score, TempoMap } from './score';
import { convertTickToMs, createTickConverter, getTempoAtTick } from './tempo-map';
import { assertWithinLimit } from '../formats/parse-error';

export type MeterEvent = Meter & { tick: number };

/**
 * Builds contiguous bars from tick 0 through the bar that contains `lastTick`. The default meter is 4/4.
 * A meter change inside a bar ends that bar early.
 */
export function buildBars(tempoMap: TempoMap, meterEvents: readonly MeterEvent[], lastTick: number): Bar[] {
  const events = meterEvents
    .filter(({ numerator, denominator }) => numerator > 0 && denominator > 0)
    .sort((first, second) => first.tick - second.tick);
  const getTimeMs = createTickConverter(tempoMap);
  const bars: Bar[] = [];
  let meter: Meter = { numerator: 4, denominator: 4 };
  let eventIndex = 0;
  let startTick = 0;
  let startMs = 0;
  while (startTick <= lastTick) {
    while (eventIndex < events.length && events[eventIndex].tick <= startTick) meter = events[eventIndex++];
    const fullEndTick = startTick + Math.max(1, Math.round(getMeterTicks(meter, tempoMap.ticksPerQuarter)));
    const endTick = Math.min(fullEndTick, events[eventIndex]?.tick ?? Infinity);
    const endMs = getTimeMs(endTick);
    bars.push({ numerator: meter.numerator, denominator: meter.denominator, startTick, endTick, startMs, endMs });
    assertWithinLimit('barCount', bars.length);
    startTick = endTick;
    startMs = endMs;
  }
  return bars;
}

export function getMeterTicks({ numerator, denominator }: Meter, ticksPerQuarter: number): number {
  return (numerator * 4 * ticksPerQuarter) / denominator;
}

/** Returns true for 6/8, 9/8, 12/8 and their sixteenth-note equivalents. */
export function isCompoundMeter({ numerator, denominator }: Meter): boolean {
  return denominator >= 8 && numerator > 3 && numerator % 3 === 0;
}

/** Returns the metronome beats per bar. Compound meters count dotted beats. */
export function getBeatCount(meter: Meter): number {
  return isCompoundMeter(meter) ? meter.numerator / 3 : meter.numerator;
}

/** Returns the metronome beats per minute at the start of `bar`: dotted quarters in 6/8, eighths in 7/8. */
export function getBeatBpm(tempoMap: TempoMap, bar: Bar): number {
  return (getTempoAtTick(tempoMap, bar.startTick).bpm * getBeatCount(bar)) / getMeterTicks(bar, 1);
}

/** Returns how many beats, possibly fractional, a pickup bar lacks at its start; 0 for any other bar. */
export function getOmittedBeatCount(bar: Bar, ticksPerQuarter: number): number {
  if (bar.startTick > 0) return 0;
  const meterTicks = getMeterTicks(bar, ticksPerQuarter);
  return (Math.max(0, Math.round(meterTicks) - bar.endTick) * getBeatCount(bar)) / meterTicks;
}

/** Returns the position in its meter of the first pulse of `bar`; 0 is the downbeat. */
export function getFirstPulseIndex({ ticksPerQuarter }: TempoMap, bar: Bar, subdivision: number): number {
  return Math.ceil(getOmittedBeatCount(bar, ticksPerQuarter) * subdivision);
}

/** Returns the score time of each beat of `bar`, with every beat divided into `subdivision` pulses. */
export function getPulseTimesMs(tempoMap: TempoMap, bar: Bar, subdivision = 1): number[] {
  const meterPulseCount = getBeatCount(bar) * subdivision;
  const pulseTicks = getMeterTicks(bar, tempoMap.ticksPerQuarter) / meterPulseCount;
  const downbeatTick = bar.startTick - getOmittedBeatCount(bar, tempoMap.ticksPerQuarter) * subdivision * pulseTicks;
  return Array.from({ length: meterPulseCount }, (_, index) => Math.max(0, downbeatTick + index * pulseTicks))
    .slice(getFirstPulseIndex(tempoMap, bar, subdivision))
    .filter((tick) => tick < bar.endTick)
    .map((tick) => convertTickToMs(tempoMap, tick));
}

export function getBarIndexAtTick(bars: readonly Bar[], tick: number): number {
  return findFloorIndex(bars, tick, (bar) => bar.startTick);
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

export function getBarIndexAtMs(bars: readonly Bar[], timeMs: number): number {
  return findFloorIndex(bars, timeMs, (bar) => bar.startMs);
}

export function getScoreDurationMs({ bars }: Score): number {
  return bars[bars.length - 1].endMs;
}

export function isValidBarRange({ startBar, endBar }: BarRange, barCount: number): boolean {
  return startBar >= 0 && startBar < endBar && endBar <= barCount;
}
