import { useEffect, useMemo, useState } from 'react';

import type { MeasuredScore, NoteLabels } from '@/lib/notation/layout-types';
import { measureScore, PAGE_OPTIONS } from '@/lib/notation/measure-score';
import type { NoteEvent, Score } from '@/lib/score/score';
import { runTask, runTaskInSlices } from '@/lib/task';

/** A part with at most this many notes and bars is measured during render, within a few frames. */
const MAX_SYNCHRONOUS_ITEM_COUNT = 2000;

type Outcome = { score: Score; notes: readonly NoteEvent[] } & ({ measured: MeasuredScore } | { error: unknown });

/** Returns the measured part, or null while a long one is measured in time slices. */
export function useMeasuredScore(score: Score, notes: readonly NoteEvent[], labels?: NoteLabels): MeasuredScore | null {
  const options = useMemo(() => ({ ...PAGE_OPTIONS, labels }), [labels]);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const immediate = useMemo(() => {
    const isShort = notes.length + score.bars.length <= MAX_SYNCHRONOUS_ITEM_COUNT;
    return isShort ? runTask(measureScore(score, notes, options)) : null;
  }, [score, notes, options]);

  useEffect(() => {
    if (immediate) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    runTaskInSlices(measureScore(score, notes, options), { signal }).then(
      (measured) => setOutcome({ score, notes, measured }),
      (error: unknown) => {
        if (!signal.aborted) setOutcome({ score, notes, error });
      },
    );
    return () => controller.abort();
  }, [score, notes, options, immediate]);

  if (outcome?.score !== score || outcome.notes !== notes) return immediate;
  // Rethrown during render, so that it reaches the error boundary.
  if ('error' in outcome) throw outcome.error;
  return outcome.measured;
}
