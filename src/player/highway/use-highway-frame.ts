import { useMemo } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { usePlayerOptionsStore } from '@/stores/player-options-store';

import type { PracticeSession } from '../session/practice-session';
import { useFeedback } from '../session/use-feedback';
import { useSessionState } from '../session/use-practice-session';
import { useFlashLevels } from '../use-flash-levels';
import { useLaneFlashes } from '../use-lane-flashes';
import type { HighwayFrame } from './draw-highway';

const BURST_DECAY_MS = 340;

/** Combines everything that changes the picture into one value on the UI thread. */
export function useHighwayFrame(session: PracticeSession, isSightReading: boolean): DerivedValue<HighwayFrame> {
  const { position, noteGrades } = session;
  const score = useSessionState(session, (state) => state.score);
  const scrollSpeed = usePlayerOptionsStore((options) => options.scrollSpeed);
  const range = useSessionState(session, (state) => state.loop);
  const loop = useMemo(
    () => range && { startMs: score.bars[range.startBar].startMs, endMs: score.bars[range.endBar - 1].endMs },
    [range, score],
  );
  const { hitLevels, errorLevels } = useLaneFlashes(session);
  const { levels: perfectLevels, startFlash: startPerfectFlash } = useFlashLevels(BURST_DECAY_MS);
  const { levels: goodLevels, startFlash: startGoodFlash } = useFlashLevels(BURST_DECAY_MS);
  useFeedback(session, ({ lane, grade }) => {
    if (grade === 'perfect') startPerfectFlash(lane);
    if (grade === 'good') startGoodFlash(lane);
  });

  return useDerivedValue(() => ({
    position: position.get(),
    grades: noteGrades.get(),
    loop,
    scrollSpeed,
    isSightReading,
    hits: hitLevels.get(),
    errors: errorLevels.get(),
    perfects: perfectLevels.get(),
    goods: goodLevels.get(),
  }));
}
