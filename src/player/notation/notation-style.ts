import type { SkPaint } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '@/components/ui/drawing';
import { applyOpacity, type HexColor, type ThemeColors } from '@/constants/colors';
import type { HitGrade } from '@/lib/engine/grades';

import type { NotationFonts } from './notation-fonts';

type PaintName =
  | 'ink'
  | 'notehead'
  | 'muted'
  | 'staffLine'
  | 'tie'
  | 'playhead'
  | 'playheadOutline'
  | 'loop'
  | 'handle'
  | 'handleLabel';

export type NotationStyle = { fonts: NotationFonts; paints: Record<PaintName | HitGrade, SkPaint> };

export type InkColors = { color?: HexColor; noteheadColor?: HexColor };

/** Stroke widths are in staff spaces. */
export function createNotationStyle(
  fonts: NotationFonts,
  colors: ThemeColors,
  inkColors: InkColors = {},
): NotationStyle {
  const { color = colors.label, noteheadColor = color } = inkColors;
  return {
    fonts,
    paints: {
      ink: createFillPaint(color),
      notehead: createFillPaint(noteheadColor),
      muted: createFillPaint(inkColors.color ?? colors.labelMuted),
      staffLine: createFillPaint(applyOpacity(color, 0.5)),
      tie: createStrokePaint(color, 0.13),
      playhead: createFillPaint(applyOpacity(colors.primary, 0.22)),
      playheadOutline: createStrokePaint(colors.primary, 0.11),
      loop: createFillPaint(colors.primaryTint),
      handle: createFillPaint(colors.primary),
      handleLabel: createFillPaint(colors.onPrimary),
      perfect: createFillPaint(colors.perfect),
      good: createFillPaint(colors.good),
      miss: createFillPaint(colors.miss),
    },
  };
}
