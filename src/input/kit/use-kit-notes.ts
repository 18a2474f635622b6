import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { kitEvents, type KitNoteListener } from './kit-events';

/** Calls `onNote` for each note-on of every connected kit while the screen is focused. */
export function useKitNotes(onNote: KitNoteListener): void {
  const isFocused = useIsFocused();
  const handleNote = useEffectEvent(onNote);
  useEffect(
    () => (isFocused ? kitEvents.on('note', (note, kitName) => handleNote(note, kitName)) : undefined),
    [isFocused],
  );
}
