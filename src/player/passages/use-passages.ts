import { useEffect, useState } from 'react';

import { findPassages, type Passage } from '@/lib/passages/find-passages';
import type { NoteEvent, Score } from '@/lib/score/score';
import { runTaskInSlices } from '@/lib/task';

type Outcome = { notes: readonly NoteEvent[] } & ({ passages: Passage[] } | { error: unknown });

/** Returns the passages of `notes`, or null until they are found. The search runs in time slices while `isEnabled`. */
export function usePassages(score: Score, notes: readonly NoteEvent[], isEnabled = true): Passage[] | null {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    runTaskInSlices(findPassages(score, notes), { signal }).then(
      (passages) => setOutcome({ notes, passages }),
      (error: unknown) => {
        if (!signal.aborted) setOutcome({ notes, error });
      },
    );
    return () => controller.abort();
  }, [score, notes, isEnabled]);

  if (outcome?.notes !== notes) return null;
  // Rethrown during render, so that it reaches the error boundary.
  if ('error' in outcome) throw outcome.error;
  return outcome.passages;
}
