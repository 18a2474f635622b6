import { useMemo } from 'react';

import type { ThemeColors } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

import { useNotationFonts } from './notation-fonts';
import { createNotationPaints, type InkColors, type NotationPaints, type NotationStyle } from './notation-style';

/** Paints are native objects, so the cards of a list share one. No drawing function modifies a paint. */
const paintsByTheme = new WeakMap<ThemeColors, Map<string, NotationPaints>>();

function getNotationPaints(colors: ThemeColors, inkColors: InkColors): NotationPaints {
  const paintsByInk = paintsByTheme.get(colors) ?? new Map<string, NotationPaints>();
  paintsByTheme.set(colors, paintsByInk);
  const inkKey = JSON.stringify(inkColors);
  const paints = paintsByInk.get(inkKey) ?? createNotationPaints(colors, inkColors);
  paintsByInk.set(inkKey, paints);
  return paints;
}

/** Returns the fonts and paints of the current theme, or null while the fonts load. */
export function useNotationStyle({ color, hasLaneColors, mutedLanes }: InkColors = {}): NotationStyle | null {
  const fonts = useNotationFonts();
  const colors = useColors();
  return useMemo(
    () => fonts && { fonts, paints: getNotationPaints(colors, { color, hasLaneColors, mutedLanes }) },
    [fonts, colors, color, hasLaneColors, mutedLanes],
  );
}
