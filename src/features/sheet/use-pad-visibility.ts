import { useState } from 'react';

import { useIsKitConnected } from '@/input/active-kit-store';

import { useSheetViewStore } from './sheet-view-store';

export type PadVisibility = { isVisible: boolean; setIsVisible: (isVisible: boolean) => void };

/** Pads show without a kit and collapse with one. Below notation, the user's choice holds until the input changes. */
export function usePadVisibility(): PadVisibility {
  const isKitConnected = useIsKitConnected();
  const isNotation = useSheetViewStore((state) => state.view === 'notation');
  const [choice, setChoice] = useState<{ isKitConnected: boolean; isVisible: boolean } | null>(null);
  return {
    isVisible: isNotation && choice?.isKitConnected === isKitConnected ? choice.isVisible : !isKitConnected,
    setIsVisible: (isVisible) => setChoice({ isKitConnected, isVisible }),
  };
}
