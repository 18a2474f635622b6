import { useCallback } from 'react';

import { useTaskResult } from '@/hooks/use-task-result';
import { findPassages, type Passage } from '@/lib/passages/find-passages';
import type { NoteEvent, Score } from '@/lib/score/score';

/** Returns the passages of `notes`, or null until they are found. The search runs in time slices while `isEnabled`. */
export function usePassages(score: Score, notes: readonly NoteEvent[], isEnabled = true): Passage[] | null {
  const createTask = useCallback(() => findPassages(score, notes), [score, notes]);
  return useTaskResult(createTask, isEnabled);
}
