import { useEffect, useEffectEvent, useState } from 'react';

import type { DecodedNote } from '@/lib/midi/kit-decoder';
import { selectStruckNote } from '@/lib/midi/pad-check';
import type { PadTarget } from '@/lib/midi/pad-zones';

import { useKitNotes } from './use-kit-notes';

/** The crosstalk and double triggers of a stroke arrive within this time. */
export const STROKE_DURATION_MS = 60;

/** Calls `onStrike` once per stroke on `kitName`, with the note that the user meant for `expected`. */
export function useStruckNote(kitName: string, expected: PadTarget, onStrike: (note: DecodedNote) => void): void {
  const [notes, setNotes] = useState<DecodedNote[]>([]);
  useKitNotes((note, sourceName) => {
    if (sourceName === kitName) setNotes((previous) => [...previous, note]);
  });

  const finishStroke = useEffectEvent(() => {
    setNotes([]);
    const note = selectStruckNote(notes, expected);
    if (note) onStrike(note);
  });
  const isCollecting = notes.length > 0;
  useEffect(() => {
    if (!isCollecting) return undefined;
    const timeout = setTimeout(() => finishStroke(), STROKE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isCollecting]);
}
