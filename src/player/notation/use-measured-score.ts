import { useEffect, useMemo, useState } from 'react';

import type { MeasuredScore, NotationOptions } from '@/lib/notation/layout-types';
import { measureScore } from '@/lib/notation/measure-score';
import type { PrintedPart } from '@/lib/notation/rhythm-types';
import type { Score } from '@/lib/score/score';
import { runTask, runTaskInSlices } from '@/lib/task';

/** A part with at most this many notes and bars is measured during render, within a few frames. */
const MAX_SYNCHRONOUS_ITEM_COUNT = 2000;

type MeasureInput = { score: Score; part: PrintedPart; options: NotationOptions };

type Outcome = { input: MeasureInput } & ({ measured: MeasuredScore } | { error: unknown });

/** Returns the measured part, or null while a long one is measured in time slices. `input` must be memoised. */
export function useMeasuredScore(input: MeasureInput): MeasuredScore | null {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const immediate = useMemo(() => {
    const { score, part, options } = input;
    const itemCount = part.notes.length + (part.percussionNotes?.length ?? 0) + score.bars.length;
    return itemCount <= MAX_SYNCHRONOUS_ITEM_COUNT ? runTask(measureScore(score, part, options)) : null;
  }, [input]);

  useEffect(() => {
    if (immediate) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    runTaskInSlices(measureScore(input.score, input.part, input.options), { signal }).then(
      (measured) => setOutcome({ input, measured }),
      (error: unknown) => {
        if (!signal.aborted) setOutcome({ input, error });
      },
    );
    return () => controller.abort();
  }, [input, immediate]);

  if (outcome?.input !== input) return immediate;
  // Rethrown during render, so that it reaches the error boundary.
  if ('error' in outcome) throw outcome.error;
  return outcome.measured;
}
