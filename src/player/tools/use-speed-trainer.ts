import { useEffect, useEffectEvent, useState } from 'react';

import { attachSpeedTrainer } from '@/lib/practice/attach-speed-trainer';
import type { TrainerPlan, TrainerState } from '@/lib/practice/speed-trainer';
import { RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { MAX_BPM, MIN_BPM } from '@/storage/definitions/rudiment-options';

import type { PracticeSession } from '../session/practice-session';

/** The unit and limits of a player's tempo. `writtenTempo` is the value that plays at rate 1. */
export type TempoScale = { unit: '%' | 'BPM'; writtenTempo: number; minimum: number; maximum: number };

export const PERCENT_TEMPO_SCALE: TempoScale = { unit: '%', writtenTempo: 100, minimum: 25, maximum: 200 };
export const RUDIMENT_TEMPO_SCALE: TempoScale = {
  unit: 'BPM',
  writtenTempo: RUDIMENT_SCORE_BPM,
  minimum: MIN_BPM,
  maximum: MAX_BPM,
};
export const TEMPO_STEP_PERCENT = 5;

export type SpeedTrainer = {
  session: PracticeSession;
  scale: TempoScale;
  /** Null while the trainer is off. */
  state: TrainerState | null;
  /** Restarts the session's loop at `plan.startTempo`, with step mode off. */
  startTrainer: (plan: TrainerPlan) => void;
  /** Leaves playback running at the current tempo. */
  stopTrainer: () => void;
};

/** `onBestCleanTempo` is called for each clean pass that is the fastest since the trainer started. */
export function useSpeedTrainer(
  session: PracticeSession,
  scale: TempoScale,
  onBestCleanTempo: (tempo: number) => void,
): SpeedTrainer {
  const [request, setRequest] = useState<{ session: PracticeSession; plan: TrainerPlan } | null>(null);
  const [state, setState] = useState<TrainerState | null>(null);
  const handleBestCleanTempo = useEffectEvent(onBestCleanTempo);
  const { writtenTempo, minimum } = scale;
  useEffect(() => {
    if (request?.session !== session) return undefined;
    return attachSpeedTrainer({
      playback: session,
      plan: request.plan,
      minTempo: minimum,
      writtenTempo,
      onChange: setState,
      onBestCleanTempo: (tempo) => handleBestCleanTempo(tempo),
    });
  }, [request, session, writtenTempo, minimum]);

  function startTrainer(plan: TrainerPlan): void {
    session.resetPlayback();
    session.setStepMode(false);
    // Playback can start before the effect runs, and the count-in must already have the new tempo.
    session.setRate(plan.startTempo / writtenTempo);
    setRequest({ session, plan });
    void session.startPlayback();
  }

  return { session, scale, state, startTrainer, stopTrainer: () => setRequest(null) };
}
