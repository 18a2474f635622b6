import { useState } from 'react';

import { useIsKitConnected } from '@/input/active-kit-store';

export type PadVisibility = { isVisible: boolean; toggleVisibility: () => void };

/** Pads show without a kit and collapse with one. The user's choice holds until the input changes. */
export function usePadVisibility(): PadVisibility {
  const isKitConnected = useIsKitConnected();
  const [choice, setChoice] = useState<{ isKitConnected: boolean; isVisible: boolean } | null>(null);
  const isVisible = choice?.isKitConnected === isKitConnected ? choice.isVisible : !isKitConnected;
  return { isVisible, toggleVisibility: () => setChoice({ isKitConnected, isVisible: !isVisible }) };
}
