import { getHighestEndingNumber, type RepeatMarks } from './written-score';

/** `endIndex` is the last of the repeat's closing bars; each alternate ending can have its own. */
export type Repeat = { startIndex: number; endIndex: number; passCount: number };

export type RepeatRole = {
  /** The repeat that this bar closes. */
  closedRepeat?: Repeat;
  /** Set when the bar is played only in the passes of `repeat` whose bits are in `mask`. */
  ending?: { repeat: Repeat; mask: number };
};

/** Pairs repeat signs and returns each bar's role. An ending after a repeat's last close is an ordinary bar. */
export function findRepeatRoles(bars: readonly RepeatMarks[]): RepeatRole[] {
  const roles = bars.map((): RepeatRole => ({}));
  const openIndices: number[] = [];
  let repeat: Repeat | undefined;
  /** The passes that the endings of `repeat` cover. */
  let coveredMask = 0;

  for (const [index, { isRepeatStart, passCount }] of bars.entries()) {
    if (isRepeatStart) openIndices.push(index);
    if (passCount <= 0) continue;

    const firstIndex: number = repeat ? repeat.endIndex + 1 : 0;
    if (!repeat || getFurtherEndingMask(bars.slice(firstIndex, index + 1), coveredMask) === 0) {
      repeat = { startIndex: openIndices.pop() ?? firstIndex, endIndex: index, passCount };
      coveredMask = 0;
    }
    roles[index].closedRepeat = repeat;
    repeat.endIndex = index;

    // An ending extends over unmarked bars up to the next ending or the close.
    let mask = 0;
    for (let barIndex = Math.max(repeat.startIndex, firstIndex); barIndex <= index; barIndex++) {
      mask = bars[barIndex].endingMask || mask;
      if (mask !== 0) roles[barIndex].ending = { repeat, mask };
      coveredMask |= mask;
    }
    // Files keep the default count of 2 under endings that number more passes.
    const hasFinalEnding = getFurtherEndingMask(bars.slice(index + 1, index + 2), coveredMask) > coveredMask;
    repeat.passCount = Math.max(repeat.passCount, getHighestEndingNumber(coveredMask) + (hasFinalEnding ? 1 : 0));
  }
  return roles;
}

/** Returns the mask of the first ending in `bars` if it continues the endings in `coveredMask`, otherwise 0. */
function getFurtherEndingMask(bars: readonly RepeatMarks[], coveredMask: number): number {
  if (coveredMask === 0 || bars.some((bar) => bar.isRepeatStart)) return 0;
  const mask = bars.find((bar) => bar.endingMask !== 0)?.endingMask ?? 0;
  return (mask & coveredMask) === 0 ? mask : 0;
}
