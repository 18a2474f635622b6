import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useHits } from '@/input/use-hits';
import type { KitGesture } from '@/lib/practice/kit-gestures';

import { GestureHint } from './gesture-hint';
import type { PracticeSession } from '../session/practice-session';
import { useFeedback } from '../session/use-feedback';

const GESTURE_LABELS: Record<KitGesture, string> = {
  continue: 'Pause',
  retry: 'Restart',
  slower: 'Slower',
  faster: 'Faster',
};
const HINT_DURATION_MS = 4000;
const IDLE_TIMEOUT_MS = 2000;

/** Returns true from a note that passes `IDLE_TIMEOUT_MS` after the last hit until a note is hit or the run restarts. */
export function useIsDrummerIdle(session: PracticeSession): boolean {
  const [isIdle, setIsIdle] = useState(false);
  const idleStartMs = useRef<number | null>(null);
  useHits(() => (idleStartMs.current = null), session.hitSource);
  useEffect(
    () =>
      session.events.on('reset', () => {
        idleStartMs.current = null;
        setIsIdle(false);
      }),
    [session],
  );
  useFeedback(session, ({ grade }) => {
    if (grade !== 'miss') return setIsIdle(false);
    if (idleStartMs.current === null) idleStartMs.current = performance.now();
    else if (performance.now() - idleStartMs.current >= IDLE_TIMEOUT_MS) setIsIdle(true);
  });
  return isIdle;
}

/** Shows each of `gestures` in turn. */
export function PlaybackGestureHint({ gestures }: { gestures: readonly KitGesture[] }): ReactElement {
  const [changeCount, setChangeCount] = useState(0);
  useEffect(() => {
    const interval = setInterval(() => setChangeCount((count) => count + 1), HINT_DURATION_MS);
    return () => clearInterval(interval);
  }, []);
  const gesture = gestures[changeCount % gestures.length];
  return <GestureHint gesture={gesture} label={GESTURE_LABELS[gesture]} />;
}
