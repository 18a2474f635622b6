import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Defaults to the label colour. */
  color?: string;
  isMuted?: boolean;
  /** Uses tabular figures, so that a changing counter keeps its width. */
  isNumeric?: boolean;
  align?: TextStyle['textAlign'];
};

export function Text({
  variant = 'body',
  weight,
  color,
  isMuted,
  isNumeric,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { fontSize, letterSpacing, weight: variantWeight } = TEXT_VARIANTS[variant];
  const textStyle: TextStyle = {
    fontSize,
    letterSpacing,
    // iOS does not scale a fixed line height, so a view that is a fraction too short would shrink the font to 4 points.
    lineHeight: props.adjustsFontSizeToFit ? undefined : Math.round(fontSize * (fontSize >= 20 ? 1.2 : 1.35)),
    fontFamily: FONT_FAMILIES[weight ?? variantWeight],
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    color: color ?? (isMuted ? colors.labelMuted : colors.label),
    textAlign: align,
  };
  const isCompact = fontSize >= TEXT_VARIANTS.section.fontSize || props.numberOfLines === 1;
  const maxFontScale = isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE;
  return <NativeText maxFontSizeMultiplier={maxFontScale} style={[textStyle, style]} {...props} />;
}
