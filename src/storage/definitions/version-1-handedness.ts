import { z } from 'zod';

import type { ReadOtherState } from '../store-definition';

/** Version 1 had a left-handed Jam preset beside the setting. Either one means that the player is left-handed. */
export function readVersion1IsLeftHanded(readOtherState: ReadOtherState): boolean {
  const playerOptions = readOtherState('player-options', z.object({ isLeftHanded: z.boolean() }));
  const jamLayout = readOtherState('jam-layout', z.object({ id: z.string() }));
  return playerOptions?.isLeftHanded === true || jamLayout?.id === 'leftHanded';
}
