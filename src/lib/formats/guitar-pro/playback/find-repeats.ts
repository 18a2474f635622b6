import type { RepeatMarks } from '../written-score';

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
  let previousRepeat: Repeat | undefined;

  bars.forEach(({ isRepeatStart, passCount }, index) => {
    if (isRepeatStart) openIndices.push(index);
    if (passCount <= 0) return;

    const indexAfterRepeat = previousRepeat ? previousRepeat.endIndex + 1 : 0;
    const lastOpenIndex = openIndices.at(-1) ?? -1;
    const isFurtherEnding = lastOpenIndex < indexAfterRepeat && bars[indexAfterRepeat].endingMask !== 0;
    const repeat =
      previousRepeat && isFurtherEnding
        ? previousRepeat
        : { startIndex: openIndices.pop() ?? indexAfterRepeat, endIndex: index, passCount };

    // An ending extends over unmarked bars up to the next ending or the close.
    let mask = 0;
    for (let barIndex = Math.max(repeat.startIndex, indexAfterRepeat); barIndex <= index; barIndex++) {
      mask = bars[barIndex].endingMask || mask;
      if (mask !== 0) roles[barIndex].ending = { repeat, mask };
    }
    if (repeat === previousRepeat) {
      const highestEndingNumber = 32 - Math.clz32(mask);
      repeat.endIndex = index;
      repeat.passCount = Math.max(repeat.passCount, highestEndingNumber + 1);
    }
    roles[index].closedRepeat = repeat;
    previousRepeat = repeat;
  });
  return roles;
}
