import { useEffect, useState } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { buildGrooveScore } from '@/lib/groove/build-groove-score';
import { KIT_DISCONNECT_MESSAGE } from '@/player/kit-disconnect-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';

import { getGroove } from './editor-store';

/** Loops the whole draft, and hands each edit to the session without stopping it. */
export function useEditorSession(): PracticeSession {
  const [initialScore] = useState(() => buildGrooveScore(getGroove()));
  const session = usePracticeSession({
    score: initialScore,
    notes: initialScore.drumParts[0].notes,
    initialPlayback: { loop: { startBar: 0, endBar: initialScore.bars.length } },
  });
  useEffect(
    () =>
      useGrooveDraftStore.subscribe(({ groove }, previous) => {
        if (groove === previous.groove) return;
        const score = buildGrooveScore(groove);
        session.replaceNotes(score, score.drumParts[0].notes);
      }),
    [session],
  );
  useEffect(() => session.hitSource.on('kitDisconnect', () => presentToast(KIT_DISCONNECT_MESSAGE)), [session]);
  return session;
}
