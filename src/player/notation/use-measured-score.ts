import { useCallback, useMemo } from 'react';

import { useTaskResult } from '@/hooks/use-task-result';
import type { MeasuredScore, NotationOptions } from '@/lib/notation/layout-types';
import { measureScore } from '@/lib/notation/measure-score';
import type { PrintedPart } from '@/lib/notation/rhythm-types';
import type { Score } from '@/lib/score/score';
import { runTask } from '@/lib/task';

/** A part with at most this many notes and bars is measured during render, within a few frames. */
const MAX_SYNCHRONOUS_ITEM_COUNT = 2000;

type MeasureInput = { score: Score; part: PrintedPart; options: NotationOptions };

/** Returns the measured part, or null while a long one is measured in time slices. `input` must be memoised. */
export function useMeasuredScore(input: MeasureInput): MeasuredScore | null {
  const createTask = useCallback(() => measureScore(input.score, input.part, input.options), [input]);
  const { score, part } = input;
  const itemCount = part.notes.length + (part.percussionNotes?.length ?? 0) + score.bars.length;
  const isShort = itemCount <= MAX_SYNCHRONOUS_ITEM_COUNT;
  const immediate = useMemo(() => (isShort ? runTask(createTask()) : null), [isShort, createTask]);
  return useTaskResult(createTask, !isShort) ?? immediate;
}
