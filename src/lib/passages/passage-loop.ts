import type { Passage } from './find-passages';
import { MAX_LEAD_QUARTERS } from '../engine/aligned-notes';
import type { RunResult } from '../engine/run-result';
import { clamp } from '../math';
import type { BarRange, NoteEvent, Score } from '../score/score';

/** Returns the passage's example with its lead-in bar. */
export function getPassageLoop({ example }: Passage): BarRange {
  return { startBar: Math.max(0, example.startBar - 1), endBar: example.endBar };
}

/** Returns whether `result` reached the passage's last bar and stayed within its loop. */
export function isPassageResult(passage: Passage, { barCounts }: Pick<RunResult, 'barCounts'>): boolean {
  const { startBar, endBar } = getPassageLoop(passage);
  // An early first stroke is counted in the bar before the loop.
  return barCounts.has(endBar - 1) && [...barCounts.keys()].every((bar) => bar >= startBar - 1 && bar < endBar);
}

/** Returns a score of the bars in `range` for printing. Ticks and times keep their values in `score`. */
export function buildExcerpt(score: Score, notes: readonly NoteEvent[], { startBar, endBar }: BarRange): Score {
  const bars = score.bars.slice(startBar, endBar).map((bar) => ({ ...bar, written: undefined, pass: undefined }));
  const toleranceTicks = MAX_LEAD_QUARTERS * score.ticksPerQuarter;
  const startTick = bars[0].startTick - toleranceTicks;
  const endTick = bars[bars.length - 1].endTick - toleranceTicks;
  const excerptNotes = notes
    .filter(({ tick }) => tick > startTick && tick <= endTick)
    .map((note) => ({ ...note, bar: clamp(note.bar - startBar, 0, bars.length - 1) }));
  return { ...score, bars, drumParts: [{ name: '', notes: excerptNotes }] };
}
