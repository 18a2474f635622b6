import { useShallow } from 'zustand/shallow';

import { useIsKitConnected } from '@/input/active-kit-store';
import type { PartVariant } from '@/lib/progress/part-reference';
import type { DrumPart } from '@/lib/score/score';
import type { PlayerOptions } from '@/storage/definitions/player-options';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

export type LaneChoice = Pick<PlayerOptions, 'hasWideLanes' | 'isKickAutomatic'>;

/** Returns the lane options that apply to the current input. */
export function useLaneChoice(): LaneChoice {
  const isKitConnected = useIsKitConnected();
  return usePlayerOptionsStore(
    useShallow(({ hasWideLanes, isKickAutomatic }) => ({
      hasWideLanes: hasWideLanes && !isKitConnected,
      isKickAutomatic,
    })),
  );
}

/** The automatic kick applies only to a part that has a kick and leaves other notes to play. */
export function getLaneVariants({ notes }: DrumPart, { hasWideLanes, isKickAutomatic }: LaneChoice): PartVariant[] {
  const hasKickAndHands = notes.some(({ lane }) => lane === 'kick') && notes.some(({ lane }) => lane !== 'kick');
  const variants: PartVariant[] = [];
  if (hasWideLanes) variants.push('wideLanes');
  if (isKickAutomatic && hasKickAndHands) variants.push('automaticKick');
  return variants;
}
