import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

/** Height of the floating bars that cover the bottom of the screen. */
export const FloatingBarHeightContext = createContext(0);

/** Returns the bottom padding that keeps scrolled content clear of the home indicator and floating bars. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + use(FloatingBarHeightContext) + SPACING.xl;
}
