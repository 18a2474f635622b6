import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { clamp } from '@/lib/math';
import { buildRudimentScore, convertRateToBpm, RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import type { Rudiment } from '@/lib/rudiments/rudiments';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { type RunRecorder, useRunRecorder } from '@/player/session/use-run-recorder';
import { useMetronomeOptionsStore } from '@/player/tools/metronome-options-store';
import { MAX_BPM, MIN_BPM } from '@/storage/definitions/rudiment-options';
import { usePlayerOptionsStore } from '@/stores/player-options-store';
import { setResumeActivity } from '@/stores/resume-store';

import { getLastBpm, setLastBpm, useRudimentOptionsStore } from './rudiment-options-store';

function saveTempo({ id }: Rudiment, session: PracticeSession): void {
  const bpm = convertRateToBpm(session.getState().rate);
  setLastBpm(id, bpm);
  setResumeActivity({ kind: 'rudiment', rudimentId: id, bpm });
}

/** Creates the endlessly looping session of `rudiment` and records each of its runs. */
export function useRudimentSession(rudiment: Rudiment): { session: PracticeSession; recorder: RunRecorder } {
  const { areHandsSwapped, isMetronomeEnabled, isPatternAudible } = useRudimentOptionsStore();
  const isLeftLead = usePlayerOptionsStore((options) => options.isLeftHanded) !== areHandsSwapped;
  const requestedBpm = Number(useLocalSearchParams<{ bpm?: string }>().bpm);
  const metronomeOptions = useMetronomeOptionsStore();
  const score = useMemo(() => buildRudimentScore(rudiment, isLeftLead), [rudiment, isLeftLead]);
  const settings = useMemo(
    () => ({ ...metronomeOptions, isMetronomeEnabled, isDrumless: !isPatternAudible, startsJudgingAtFirstHit: true }),
    [metronomeOptions, isMetronomeEnabled, isPatternAudible],
  );
  const session = usePracticeSession({
    score,
    notes: score.drumParts[0].notes,
    initialPlayback: {
      loop: { startBar: 0, endBar: score.bars.length },
      rate: (requestedBpm ? clamp(requestedBpm, MIN_BPM, MAX_BPM) : getLastBpm(rudiment.id)) / RUDIMENT_SCORE_BPM,
    },
    settings,
  });
  const recorder = useRunRecorder(session, () => ({
    kind: 'rudiment',
    rudimentId: rudiment.id,
    scoreBpm: RUDIMENT_SCORE_BPM,
  }));

  useEffect(() => {
    const unsubscribe = session.store.subscribe((state, previous) => {
      if (state.status !== previous.status) saveTempo(rudiment, session);
    });
    return () => {
      unsubscribe();
      saveTempo(rudiment, session);
    };
  }, [rudiment, session]);

  return { session, recorder };
}
