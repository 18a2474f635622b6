import { useCallback, useEffect, useRef } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { inputEvents } from '@/features/player/input/input-events';
import { useHits } from '@/features/player/input/use-hits';
import { KIT_DISCONNECT_MESSAGE } from '@/features/player/kit-disconnect-sheet';
import { announceAchievements } from '@/features/progress/achievements/announce-achievements';
import { recordJamSession } from '@/features/progress/record-runs';
import { setResumeActivity } from '@/features/shell/resume-store';
import { useServices } from '@/hooks/use-services';
import { addJamHit, NO_JAM_ACTIVITY } from '@/lib/jam/jam-activity';

import { useSuspension } from './use-suspension';

/** Counts hits and playing time. A suspension also ends the session, because the app may be killed afterwards. */
export function useJamSession(subtitle: string): void {
  const { audioOutput } = useServices();
  const activityRef = useRef(NO_JAM_ACTIVITY);
  useHits(({ timestampMs }) => {
    activityRef.current = addJamHit(activityRef.current, timestampMs);
  });

  const endSession = useCallback(() => {
    audioOutput.stopLiveDrums();
    const { durationMs, hitCount } = activityRef.current;
    activityRef.current = NO_JAM_ACTIVITY;
    announceAchievements(recordJamSession({ durationMs, hitCount }).newAchievements);
  }, [audioOutput]);
  useSuspension(endSession);
  useEffect(() => endSession, [endSession]);

  useEffect(() => setResumeActivity({ title: 'Jam', subtitle, path: '/play/jam' }), [subtitle]);
  useEffect(() => inputEvents.on('kitDisconnect', () => presentToast(KIT_DISCONNECT_MESSAGE)), []);
}
