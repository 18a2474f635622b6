import type { Task } from '../../task';
import { ITEMS_PER_STEP, mapTasks, scaleProgress } from '../task-steps';

/** Merges lists that are sorted by tick. It is stable and, unlike `Array.sort`, does not block on long input. */
export function* mergeByTick<Item extends { tick: number }>(lists: readonly Item[][]): Task<Item[]> {
  if (lists.length <= 1) return lists[0] ?? [];
  const middle = lists.length >>> 1;
  const halves = [lists.slice(0, middle), lists.slice(middle)];
  const [left, right] = yield* scaleProgress(mapTasks(halves, mergeByTick<Item>), 0, 0.5);

  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    merged.push(left[leftIndex].tick <= right[rightIndex].tick ? left[leftIndex++] : right[rightIndex++]);
    if (merged.length % ITEMS_PER_STEP === 0) yield 0.5 + (0.5 * merged.length) / (left.length + right.length);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
