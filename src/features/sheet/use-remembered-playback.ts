import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';

import type { LibraryItem } from '@/lib/library/library-item';
import { getBarRangeLabel } from '@/lib/score/written-bars';
import type { PracticeSession } from '@/player/session/practice-session';
import { setResumeActivity } from '@/stores/resume-store';
import { getSheetFile, updateSheetFile } from '@/stores/sheet-file-store';

import type { SheetDocument } from './sheet-document';

/** Dragging the tempo slider changes the rate many times a second. */
const SAVE_DELAY_MS = 500;

function savePlayback(session: PracticeSession, storageKey: string, item: LibraryItem): void {
  const state = session.getState();
  const { rate, loop } = state;
  const barIndex = state.status === 'finished' ? 0 : state.barIndex;
  const file = getSheetFile(storageKey);
  const isLoopSuggested = file.isLoopSuggested && shallow(file.loop, loop);
  updateSheetFile(storageKey, { rate, loop, barIndex, isLoopSuggested });
  const bars = getBarRangeLabel(session.score.bars, loop ?? { startBar: barIndex, endBar: barIndex + 1 });
  setResumeActivity({ kind: 'sheet', itemId: item.id, storageKey, bars, rate });
}

/** Saves the position, tempo and loop of `session` for its file as they change. */
export function useRememberedPlayback(session: PracticeSession, { item, storageKey }: SheetDocument): void {
  // A rescan can replace `item`, which must not move the playhead.
  const getItem = useEffectEvent(() => item);
  useEffect(() => {
    const saveState = (): void => savePlayback(session, storageKey, getItem());
    let saveTimeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = session.store.subscribe((state, previous) => {
      // Backgrounding pauses playback, and timers may not run after that.
      if (state.status !== previous.status) saveState();
      const hasSeeked = state.status === 'ready' && state.barIndex !== previous.barIndex;
      if (!hasSeeked && state.rate === previous.rate && state.loop === previous.loop) return;
      clearTimeout(saveTimeout);
      saveTimeout = setTimeout(saveState, SAVE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(saveTimeout);
      saveState();
    };
  }, [session, storageKey]);
}
