import { getBeatSpans, type Grid, type GrooveMeter, QUARTER_TICKS, STEP_TICKS } from './groove';
import { splitIntoChunks } from '../split-into-chunks';

/** Spoken counts by tick within a quarter note. */
const SYLLABLES: Partial<Record<number, string>> = { 6: 'e', 8: 'trip', 12: '&', 16: 'let', 18: 'a' };

/** One step of a bar. `tick` counts from the start of its beat, and `barTick` from the start of the bar. */
export type GridColumn = {
  beatIndex: number;
  grid: Grid;
  tick: number;
  barTick: number;
  tickCount: number;
  countLabel: string;
};

/**
 * Splits the steps of a bar whose beats have `grids` into pages of at most `capacity` columns. A beat is split only
 * when it exceeds a page.
 */
export function getGridPages(grids: readonly Grid[], meter: GrooveMeter, capacity: number): GridColumn[][] {
  const pages: GridColumn[][] = [];
  getBeatSpans(meter).forEach((span, beatIndex) => {
    const grid = grids[beatIndex];
    const tickCount = STEP_TICKS[grid];
    const columns = Array.from({ length: span.tickCount / tickCount }, (_, stepIndex): GridColumn => {
      const tick = stepIndex * tickCount;
      const barTick = span.startTick + tick;
      const isUnspoken = grid === 'sextuplets' && tick % STEP_TICKS.eighths !== 0;
      return { beatIndex, grid, tick, barTick, tickCount, countLabel: isUnspoken ? '' : getCountLabel(barTick, meter) };
    });
    const chunkLength = Math.ceil(columns.length / Math.ceil(columns.length / capacity));
    for (const chunk of splitIntoChunks(columns, chunkLength)) {
      const page = pages.at(-1);
      if (page && page.length + chunk.length <= capacity) page.push(...chunk);
      else pages.push(chunk);
    }
  });
  return pages;
}

function getCountLabel(barTick: number, { denominator }: GrooveMeter): string {
  const countTick = (barTick * denominator) / 4;
  const offsetTicks = countTick % QUARTER_TICKS;
  return offsetTicks === 0 ? String(countTick / QUARTER_TICKS + 1) : (SYLLABLES[offsetTicks] ?? '');
}
