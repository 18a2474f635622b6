import { useEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { useFrameWorklet } from '@/hooks/use-frame-worklet';
import { clamp } from '@/lib/math';
import {
  convertScrollY,
  getFollowScrollY,
  getMaxScrollY,
  type ScrollMode,
  type SheetViewport,
} from '@/lib/notation/sheet-scroll';

import type { PracticeSession } from '../session/practice-session';

/** Time constant of the easing towards the followed position. */
const FOLLOW_TIME_CONSTANT_MS = 110;
/** In staff spaces. */
const SETTLE_DISTANCE = 0.02;

export type SheetScroll = {
  /** Page y at the top of the view, in staff spaces. */
  scrollY: SharedValue<number>;
  /** Playing time until the view follows the playhead again. It does not count down while playback is stopped. */
  followDelayMs: SharedValue<number>;
};

/** Keeps the playhead in view on the UI thread. A seek or a start ends a manual scroll at once. */
export function useSheetScroll(session: PracticeSession, viewport: SheetViewport, mode: ScrollMode): SheetScroll {
  const { position, timeline } = session;
  const isMotionReduced = useReducedMotion();
  const [initialY] = useState(() => getFollowScrollY(viewport, 'page', session.getPosition().timeMs, 0));
  const scrollY = useSharedValue(initialY);
  const targetY = useSharedValue(initialY);
  const followDelayMs = useSharedValue(0);
  const maxScrollY = getMaxScrollY(viewport);
  const reflowedMaxScrollY = useSharedValue(maxScrollY);

  useFrameWorklet(({ timeSincePreviousFrame }) => {
    'worklet';
    // Around a reflow, this callback and `scrollY` can belong to different layouts for one frame.
    if (reflowedMaxScrollY.get() !== maxScrollY) return;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const isRunning = timeline.get().segments.length > 0;
    if (followDelayMs.get() > 0) {
      if (isRunning) followDelayMs.set(followDelayMs.get() - elapsedMs);
      targetY.set(scrollY.get());
      return;
    }
    // While stopped, the page rule keeps a tapped bar where it is.
    const nextY = getFollowScrollY(viewport, isRunning ? mode : 'page', position.get().timeMs, targetY.get());
    targetY.set(nextY);
    const distance = nextY - scrollY.get();
    if (distance === 0) return;
    const isSettled = isMotionReduced || Math.abs(distance) < SETTLE_DISTANCE;
    // A far seek eases over its last viewport only, so the lines between are never engraved.
    const remaining =
      clamp(distance, -viewport.height, viewport.height) * Math.exp(-elapsedMs / FOLLOW_TIME_CONSTANT_MS);
    scrollY.set(isSettled ? nextY : nextY - remaining);
  });

  // A reflow keeps the bar at the top of the view in place.
  const { systems, visits } = viewport;
  const previousLines = useRef({ systems, visits });
  useEffect(() => {
    const reflowedY = Math.min(maxScrollY, convertScrollY(previousLines.current, { systems, visits }, scrollY.get()));
    previousLines.current = { systems, visits };
    scrollY.set(reflowedY);
    targetY.set(reflowedY);
    reflowedMaxScrollY.set(maxScrollY);
  }, [systems, visits, maxScrollY, scrollY, targetY, reflowedMaxScrollY]);

  useEffect(() => {
    const unsubscribeReset = session.events.on('reset', () => followDelayMs.set(0));
    const unsubscribeStart = session.store.subscribe(({ isStarting }) => {
      if (isStarting) followDelayMs.set(0);
    });
    return () => {
      unsubscribeReset();
      unsubscribeStart();
    };
  }, [session, followDelayMs]);

  return useMemo(() => ({ scrollY, followDelayMs }), [scrollY, followDelayMs]);
}
