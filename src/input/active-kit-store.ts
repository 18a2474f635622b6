import { create } from 'zustand';

import type { LaneSubstitutions } from '@/lib/score/lanes';

type ActiveKit = {
  /** Null while touch pads are the only input. */
  kitName: string | null;
  laneSubstitutions: LaneSubstitutions;
  /** Set when a kit is lost, until any device connects. `touch` means that the user chose the touch pads meanwhile. */
  lossStatus: 'lost' | 'touch' | null;
};

export const NO_ACTIVE_KIT: ActiveKit = { kitName: null, laneSubstitutions: {}, lossStatus: null };

/** The state of the connected kit, which `src/input/kit` updates and the players read. */
export const useActiveKitStore = create<ActiveKit>(() => NO_ACTIVE_KIT);

/** False while the user plays on touch pads instead of a lost kit, even if another device is connected. */
export function useIsKitConnected(): boolean {
  return useActiveKitStore((kit) => kit.kitName !== null && kit.lossStatus !== 'touch');
}
