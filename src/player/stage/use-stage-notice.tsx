import type { ReactNode } from 'react';

import { useWindowLayout } from '@/hooks/use-window-layout';
import type { KitGesture } from '@/lib/practice/kit-gestures';

import { CountInBeat } from './count-in-beat';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';
import { PlaybackGestureHint, useIsDrummerIdle } from '../tools/playback-gesture-hint';

/** A narrower tablet has no room for a gesture hint between the figures of a bar. */
const SHARED_BAR_MIN_WIDTH = 1080;

type StageNotice = {
  content: ReactNode;
  /** The bar must omit its figures to make room. */
  fillsBar: boolean;
};

/** Returns what the bar above the music shows first: the count-in, `action`, or a gesture hint for an idle drummer. */
export function useStageNotice(
  session: PracticeSession,
  gestures: readonly KitGesture[],
  action?: ReactNode,
): StageNotice | null {
  const { width, isShort } = useWindowLayout();
  const isCountingIn = useSessionState(session, (state) => state.countInBeat > 0);
  const isDrummerIdle = useIsDrummerIdle(session);
  if (isCountingIn) return { content: <CountInBeat session={session} />, fillsBar: false };
  if (action) return { content: action, fillsBar: false };
  if (!isDrummerIdle || gestures.length === 0) return null;
  return { content: <PlaybackGestureHint gestures={gestures} />, fillsBar: !isShort && width < SHARED_BAR_MIN_WIDTH };
}
