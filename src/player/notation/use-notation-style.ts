import { useMemo } from 'react';

import { useColors } from '@/hooks/use-colors';

import { useNotationFonts } from './notation-fonts';
import { createNotationStyle, type InkColors, type NotationStyle } from './notation-style';

/** Returns the fonts and paints of the current theme, or null while the fonts load. */
export function useNotationStyle({ color, hasLaneColors, mutedLanes }: InkColors = {}): NotationStyle | null {
  const fonts = useNotationFonts();
  const colors = useColors();
  return useMemo(
    () => fonts && createNotationStyle(fonts, colors, { color, hasLaneColors, mutedLanes }),
    [fonts, colors, color, hasLaneColors, mutedLanes],
  );
}
