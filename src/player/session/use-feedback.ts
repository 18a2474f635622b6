import { useEffect, useEffectEvent } from 'react';

import type { Feedback } from '@/lib/engine/playback';

import type { PracticeSession } from './practice-session';

/** Calls `onFeedback` for each judgement of `session`, without a React render. */
export function useFeedback(session: PracticeSession | undefined, onFeedback: (feedback: Feedback) => void): void {
  const handleFeedback = useEffectEvent(onFeedback);
  useEffect(() => session?.events.on('feedback', (feedback) => handleFeedback(feedback)), [session]);
}
