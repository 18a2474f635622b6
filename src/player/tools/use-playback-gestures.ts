import { useEffect, useEffectEvent } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { useActiveKitStore } from '@/input/active-kit-store';
import { DEFAULT_ENGINE_SETTINGS } from '@/lib/engine/engine-settings';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { getBarSpan } from '@/lib/engine/playable-span';
import type { PlaybackPosition } from '@/lib/engine/timeline';
import { clamp } from '@/lib/math';
import {
  GESTURE_HIT_COUNT,
  getGestureLanes,
  KIT_GESTURES,
  type KitGesture,
  KitGestureDetector,
} from '@/lib/practice/kit-gestures';
import { isWrittenSequence } from '@/lib/practice/written-gestures';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { useIsKitControlActive } from './use-kit-gestures';
import type { TempoScale } from './use-speed-trainer';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

/** In the unit of the player's `TempoScale`. */
const TEMPO_STEP = 10;

type PlaybackGestureOptions = {
  tempoScale: TempoScale;
  /** Replaces `session.restartPlayback()`. */
  onRestart?: () => void;
};

function changeTempo(session: PracticeSession, scale: TempoScale, difference: number): void {
  const currentTempo = Math.round(session.getState().rate * scale.writtenTempo);
  // A lesson's medal tempo exceeds `scale.maximum`, and the faster gesture must not lower it.
  const maximum = difference > 0 ? Math.max(scale.maximum, currentTempo) : scale.maximum;
  const tempo = clamp(currentTempo + difference, scale.minimum, maximum);
  session.setRate(tempo / scale.writtenTempo);
  presentToast(`Tempo ${tempo} ${scale.unit}`);
}

/**
 * Lets the kit pause, restart and change the tempo of `session` while it plays, and returns the available gestures.
 * Strokes that may become a gesture are not penalised, and a sequence that the part contains triggers nothing.
 */
export function usePlaybackGestures(
  session: PracticeSession,
  { tempoScale, onRestart }: PlaybackGestureOptions,
): readonly KitGesture[] {
  const isActive = useIsKitControlActive();
  const isRunning = useSessionState(session, (state) => isRunningStatus(state.status));
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  const acceptsAnyCymbal = usePlayerOptionsStore((options) => options.acceptsAnyCymbal);

  const handleGesture = useEffectEvent((gesture: KitGesture, start: PlaybackPosition) => {
    const { score, notes } = session;
    const { loop } = session.getState();
    const passage = { notes, loopSpan: loop && getBarSpan(score, loop), start, end: session.getPosition() };
    const settings = { ...DEFAULT_ENGINE_SETTINGS, laneSubstitutions, acceptsAnyCymbal };
    if (isWrittenSequence(getGestureLanes(gesture, laneSubstitutions), passage, settings)) return;
    if (gesture === 'continue') session.pausePlayback();
    else if (gesture === 'retry') void (onRestart ? onRestart() : session.restartPlayback());
    else changeTempo(session, tempoScale, gesture === 'faster' ? TEMPO_STEP : -TEMPO_STEP);
  });

  useEffect(() => {
    if (!isActive || !isRunning) return undefined;
    const detector = new KitGestureDetector(performance.now(), laneSubstitutions);
    let strokePositions: PlaybackPosition[] = [];
    let timeout: ReturnType<typeof setTimeout> | undefined;
    session.setHitInterceptor((hit) => {
      if (hit.source !== 'kit') return hit;
      clearTimeout(timeout);
      const candidate = detector.addHit(hit.lane, hit.timestampMs);
      if (detector.getPossibleGestures().length === 0) return hit;
      strokePositions = [...strokePositions, session.getPosition()].slice(-GESTURE_HIT_COUNT);
      const [start] = strokePositions;
      if (candidate) timeout = setTimeout(() => handleGesture(candidate.gesture, start), candidate.confirmationDelayMs);
      return { ...hit, isPenaltyExempt: true };
    });
    return () => {
      session.setHitInterceptor(null);
      clearTimeout(timeout);
    };
  }, [session, isActive, isRunning, laneSubstitutions]);

  return isActive ? KIT_GESTURES : [];
}
