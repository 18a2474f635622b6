import type { Task } from '../task';

/** The number of events or notes that an interpreter processes in a few milliseconds. */
export const ITEMS_PER_STEP = 2048;

/** Runs `task` as one stage of a larger task, mapping its progress onto `start` to `end`. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Runs one task per item in sequence, each with an equal share of the progress. */
export function* mapTasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item, index: number) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    const end = (index + 1) / items.length;
    results.push(yield* scaleProgress(createTask(items[index], index), index / items.length, end));
    yield end;
  }
  return results;
}
