import { useMemo } from 'react';

import { useActiveKitStore } from '@/input/active-kit-store';
import type { NoteEvent } from '@/lib/score/score';
import { substituteLanes } from '@/lib/score/substitute-lanes';

import type { PracticeSession } from './practice-session';
import { useSessionState } from './use-practice-session';

/** Returns the session's notes, in the same order, with those of a missing pad moved to the pad that plays them. */
export function useDisplayedNotes(session: PracticeSession): readonly NoteEvent[] {
  const notes = useSessionState(session, (state) => state.notes);
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  return useMemo(() => substituteLanes(notes, laneSubstitutions), [notes, laneSubstitutions]);
}
