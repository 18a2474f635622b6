import { findLowerBound } from '@/lib/binary-search';
import { isJudgedNote } from '@/lib/engine/accepted-lanes';
import type { LaneId, LaneSubstitutions } from '@/lib/score/lanes';
import type { NoteEvent } from '@/lib/score/score';
import { type DrumVoice, getDrumVoice } from '@/lib/score/voices';

import type { PracticeSession } from './practice-session';

const SEARCH_RADIUS_MS = 150;

/**
 * A touch pad has one zone, so it takes the voice of the nearest note that it plays: an open hi-hat sounds open, and
 * a crash that `substitutions` moves to `lane` sounds as a crash.
 */
export function getTouchVoice(
  session: PracticeSession,
  lane: LaneId,
  substitutions: LaneSubstitutions = {},
): DrumVoice {
  const { notes } = session;
  const { timeMs } = session.getPosition();
  const findNoteIndex = (searchMs: number): number => findLowerBound(notes, searchMs, (note) => note.timeMs);
  const nearest: NoteEvent | undefined = notes
    .slice(findNoteIndex(timeMs - SEARCH_RADIUS_MS), findNoteIndex(timeMs + SEARCH_RADIUS_MS))
    .filter((note) => (substitutions[note.lane] ?? note.lane) === lane && isJudgedNote(note))
    .sort((first, second) => Math.abs(first.timeMs - timeMs) - Math.abs(second.timeMs - timeMs))[0];
  return getDrumVoice(nearest?.lane ?? lane, nearest?.articulation);
}
