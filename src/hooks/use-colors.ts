import { createContext, use } from 'react';

import { createThemeColors, type ThemeColors } from '@/constants/colors';

export const ColorsContext = createContext<ThemeColors>(createThemeColors('dark', 'blue'));

export function useColors(): ThemeColors {
  return use(ColorsContext);
}
