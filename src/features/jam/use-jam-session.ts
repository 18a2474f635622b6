import { useCallback, useEffect, useRef } from 'react';

import { announceAchievements } from '@/components/progress/announce-achievements';
import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { inputEvents } from '@/input/input-events';
import { useHits } from '@/input/use-hits';
import { addJamHit, NO_JAM_ACTIVITY } from '@/lib/jam/jam-activity';
import { KIT_DISCONNECT_MESSAGE } from '@/player/kit-disconnect-sheet';
import { useSuspension } from '@/player/session/use-suspension';
import { recordRun } from '@/stores/progress/record-run';
import { setResumeActivity } from '@/stores/resume-store';

/** Counts hits and playing time. A suspension also ends the session, because the app may be killed afterwards. */
export function useJamSession(backingSource: 'none' | 'audio' | 'video'): void {
  const { audioOutput } = useServices();
  const activityRef = useRef(NO_JAM_ACTIVITY);
  useHits(({ timestampMs }) => {
    activityRef.current = addJamHit(activityRef.current, timestampMs);
  });

  const endSession = useCallback(() => {
    audioOutput.stopLiveDrums();
    const { durationMs, hitCount } = activityRef.current;
    activityRef.current = NO_JAM_ACTIVITY;
    announceAchievements(recordRun({ kind: 'jam' }, { durationMs, hitCount }).newAchievements);
  }, [audioOutput]);
  useSuspension(endSession);
  useEffect(() => endSession, [endSession]);

  useEffect(() => setResumeActivity({ kind: 'jam', backingSource }), [backingSource]);
  useEffect(() => inputEvents.on('kitDisconnect', () => presentToast(KIT_DISCONNECT_MESSAGE)), []);
}
