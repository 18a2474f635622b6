import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHORT_LAYOUT_MAX_HEIGHT, SPACING, WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';

export type WindowLayout = {
  width: number;
  height: number;
  /** There is room for columns: a tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  isTablet: boolean;
  insets: EdgeInsets;
  /** Horizontal page padding, safe area included. */
  gutter: number;
};

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const isShort = height < SHORT_LAYOUT_MAX_HEIGHT;
  const isTablet = isWide && !isShort;
  const gutter = Math.max(insets.left, insets.right, isTablet ? SPACING.xxl : SPACING.lg);
  return { width, height, isWide, isShort, isTablet, insets, gutter };
}
