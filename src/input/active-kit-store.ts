import { create } from 'zustand';

import type { LaneSubstitutions } from '@/lib/score/lanes';

type ActiveKit = {
  /** Null while touch pads are the only input. */
  kitName: string | null;
  laneSubstitutions: LaneSubstitutions;
};

export const NO_ACTIVE_KIT: ActiveKit = { kitName: null, laneSubstitutions: {} };

/** What players need to know about the connected kit. The kit feature keeps it current. */
export const useActiveKitStore = create<ActiveKit>(() => NO_ACTIVE_KIT);

export function useIsKitConnected(): boolean {
  return useActiveKitStore((kit) => kit.kitName !== null);
}
