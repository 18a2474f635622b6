import { assertWithinLimit } from '../parse-error';
import { findRepeatRoles, type Repeat, type RepeatRole } from './find-repeats';
import type { Conventions, RepeatMarks } from './written-score';

const JUMP_PATTERN = /^Da(Capo|Segno|SegnoSegno)(?:Al(Coda|DoubleCoda|Fine))?$/;

/** A D.C. or D.S. `exit` is `Coda`, `DoubleCoda` or `Fine`, and absent in a plain jump. */
type Jump = { sourceIndex: number; targetIndex: number; exit: string | undefined };

/**
 * Returns the written bar indices in playback order. A jump acts once, at the end of its bar and after that bar's
 * repeat. Until its exit, repeat signs are ignored.
 */
export function expandRepeats(bars: readonly RepeatMarks[], conventions: Conventions): number[] {
  const roles = findRepeatRoles(bars);
  const passIndices = new Map<Repeat, number>();
  const takenJumpIndices = new Set<number>();
  const order: number[] = [];
  const appendAfterJump = (barIndex: number): void => {
    if (conventions === 'guitarPro' || isInLastPass(roles[barIndex])) order.push(barIndex);
  };
  let returnCount = 0;
  let index = 0;

  while (index < bars.length) {
    const { ending, closedRepeat } = roles[index];
    const isPlayed = !ending || (ending.mask & (2 ** (passIndices.get(ending.repeat) ?? 0))) !== 0;
    if (isPlayed) order.push(index);
    // A pass can skip all of its bars, so the passes are limited too.
    assertWithinLimit('barCount', Math.max(order.length, returnCount));

    if (closedRepeat && (isPlayed || index === closedRepeat.endIndex)) {
      const nextPassIndex = (passIndices.get(closedRepeat) ?? 0) + 1;
      if (nextPassIndex < closedRepeat.passCount) {
        passIndices.set(closedRepeat, nextPassIndex);
        index = closedRepeat.startIndex;
        returnCount++;
        continue;
      }
      if (index === closedRepeat.endIndex) passIndices.delete(closedRepeat);
    }

    const jump = isPlayed && !takenJumpIndices.has(index) ? findJump(bars, index) : undefined;
    if (jump) {
      takenJumpIndices.add(index);
      passIndices.clear();
      index = appendJumpPassage(bars, jump, appendAfterJump);
      assertWithinLimit('barCount', order.length);
    } else {
      index++;
    }
  }
  return order;
}

function isInLastPass({ ending }: RepeatRole): boolean {
  return !ending || (ending.mask & (2 ** (ending.repeat.passCount - 1))) !== 0;
}

/** A D.S. without its sign is ignored. */
function findJump(bars: readonly RepeatMarks[], sourceIndex: number): Jump | undefined {
  for (const direction of bars[sourceIndex].directions) {
    const [, target, exit] = JUMP_PATTERN.exec(direction) ?? [];
    if (!target) continue;
    const targetIndices = target === 'Capo' ? [0] : findMarkedIndices(bars, target);
    const targetIndex = targetIndices.findLast((index) => index <= sourceIndex) ?? targetIndices.at(0);
    if (targetIndex !== undefined) return { sourceIndex, targetIndex, exit };
  }
  return undefined;
}

/** Appends the bars from the jump's target to its exit, and returns the index at which normal playback resumes. */
function appendJumpPassage(
  bars: readonly RepeatMarks[],
  { sourceIndex, targetIndex, exit }: Jump,
  appendBar: (index: number) => void,
): number {
  for (let index = targetIndex; index < bars.length; index++) {
    if (!exit && index > sourceIndex) return index;
    appendBar(index);
    const { directions } = bars[index];
    if (exit === 'Fine' && directions.includes(exit)) break;
    if (exit && directions.includes(`Da${exit}`)) {
      const codaIndices = findMarkedIndices(bars, exit);
      const codaIndex = codaIndices.find((candidate) => candidate > index) ?? codaIndices.at(-1);
      if (codaIndex !== undefined) return codaIndex;
    }
  }
  return bars.length;
}

function findMarkedIndices(bars: readonly RepeatMarks[], target: string): number[] {
  return bars.flatMap(({ directions }, index) => (directions.includes(target) ? index : []));
}
