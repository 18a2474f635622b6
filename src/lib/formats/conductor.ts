import { assertWithinLimit } from './parse-error';
import { buildBars, getBarIndexAtTick, type MeterEvent } from '../score/bars';
import type { Bar, TempoMap } from '../score/score';
import { buildTempoMap, type TempoEvent } from '../score/tempo-map';

const MAXIMUM_NUMERATOR = 255;
const MAXIMUM_DENOMINATOR_EXPONENT = 7;

export type ScoreGrid = TempoMap & { bars: Bar[] };

/** Collects the tempos, meters and section names of a MIDI file or chart. */
export class Conductor {
  private readonly tempoEvents: TempoEvent[] = [];
  private readonly meterEvents: MeterEvent[] = [];
  private readonly sections: { tick: number; name: string }[] = [];

  addTempo(tick: number, bpm: number): void {
    appendEvent(this.tempoEvents, { tick, bpm });
  }

  /** The denominator is 2 to the power of `exponent`. A meter that cannot be written is ignored. */
  addMeter(tick: number, numerator: number, exponent: number): void {
    if (numerator > MAXIMUM_NUMERATOR || exponent > MAXIMUM_DENOMINATOR_EXPONENT) return;
    appendEvent(this.meterEvents, { tick, numerator, denominator: 2 ** exponent });
  }

  addSection(tick: number, name: string): void {
    if (name) appendEvent(this.sections, { tick, name });
  }

  /** Builds the tempo map and the bars through `lastTick`. `fixedBpm` replaces the collected tempos. */
  buildGrid(ticksPerQuarter: number, lastTick: number, fixedBpm?: number): ScoreGrid {
    const tempoMap = buildTempoMap(fixedBpm ? [{ tick: 0, bpm: fixedBpm }] : this.tempoEvents, ticksPerQuarter);
    const bars = buildBars(tempoMap, this.meterEvents, lastTick);
    for (const { tick, name } of this.sections) {
      const bar = bars[getBarIndexAtTick(bars, tick)];
      if (tick < bar.endTick) bar.section = name;
    }
    return { ...tempoMap, bars };
  }
}

/** Every event list shares the note limit, which bounds the memory that a file can claim. */
export function appendEvent<Event>(events: Event[], event: Event): void {
  assertWithinLimit('noteCount', events.push(event));
}
