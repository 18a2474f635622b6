import { useCallback } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useFrameWorklet } from '@/hooks/use-frame-worklet';

const DEFAULT_DECAY_MS = 280;

/** Brightness from 0 to 1 by key. A key that is not lit is absent. */
export type FlashLevels = Partial<Record<string, number>>;

type Flashes = { levels: SharedValue<FlashLevels>; startFlash: (key: string, level?: number) => void };

/** Keeps brightness values that fade out on the UI thread. They do not change, or redraw, while none is lit. */
export function useFlashLevels(decayMs = DEFAULT_DECAY_MS): Flashes {
  const levels = useSharedValue<FlashLevels>({});
  useFrameWorklet(({ timeSincePreviousFrame }) => {
    'worklet';
    const entries = Object.entries(levels.get());
    if (entries.length === 0) return;
    const decay = (timeSincePreviousFrame ?? 0) / decayMs;
    const next: FlashLevels = {};
    for (const [key, level] of entries) {
      if (level && level > decay) next[key] = level - decay;
    }
    levels.set(next);
  });
  const startFlash = useCallback(
    (key: string, level = 1) => {
      levels.modify((current) => {
        'worklet';
        return { ...current, [key]: level };
      });
    },
    [levels],
  );
  return { levels, startFlash };
}
