import { type ReactElement, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ProgressBar } from '@/components/ui/progress-bar';
import { getScoreDurationMs } from '@/lib/score/bars';
import type { PracticeSession } from '@/player/session/practice-session';

/** The bar renders once per this much song time. */
const RESOLUTION_MS = 500;

type SongProgressBarProps = { session: PracticeSession; recordingDurationMs: number };

export function SongProgressBar({
  session: { position, score },
  recordingDurationMs,
}: SongProgressBarProps): ReactElement {
  const [positionMs, setPositionMs] = useState(0);
  useAnimatedReaction(
    () => Math.ceil(position.get().timeMs / RESOLUTION_MS) * RESOLUTION_MS,
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) scheduleOnRN(setPositionMs, currentMs);
    },
  );
  const durationMs = Math.max(getScoreDurationMs(score), recordingDurationMs && recordingDurationMs - score.offsetMs);
  return <ProgressBar label="Song progress" progress={positionMs / durationMs} height={4} />;
}
