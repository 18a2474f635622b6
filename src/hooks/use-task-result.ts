import { useEffect, useState } from 'react';

import { runTaskInSlices, type Task } from '@/lib/task';

type Outcome<Result> = { createTask: () => Task<Result> } & ({ result: Result } | { error: unknown });

/**
 * Runs the task of `createTask` in time slices while `isEnabled`, and returns its result, or null until it has one.
 * `createTask` must be memoised, because a new identity aborts the task and starts another.
 */
export function useTaskResult<Result>(createTask: () => Task<Result>, isEnabled: boolean): Result | null {
  const [outcome, setOutcome] = useState<Outcome<Result> | null>(null);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    runTaskInSlices(createTask(), { signal }).then(
      (result) => setOutcome({ createTask, result }),
      (error: unknown) => {
        if (!signal.aborted) setOutcome({ createTask, error });
      },
    );
    return () => controller.abort();
  }, [createTask, isEnabled]);

  if (outcome?.createTask !== createTask) return null;
  // Rethrown during render, so that it reaches the error boundary.
  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}
