import type { SkPaint } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '@/components/ui/drawing';
import { applyOpacity, type HexColor, type ThemeColors } from '@/constants/colors';
import type { HitGrade } from '@/lib/engine/grades';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';

import type { NotationFonts } from './notation-font-loader';

type PaintName =
  'ink' | 'muted' | 'staffLine' | 'tie' | 'playhead' | 'playheadOutline' | 'loop' | 'handle' | 'handleLabel';

/** The paint of a lane is that of its unjudged noteheads. */
export type NotationPaints = Record<PaintName | HitGrade | LaneId, SkPaint>;

export type NotationStyle = { fonts: NotationFonts; paints: NotationPaints };

export type InkColors = { color?: HexColor; hasLaneColors?: boolean; mutedLanes?: readonly LaneId[] };

const MUTED_LANE_OPACITY = 0.3;

/** Stroke widths are in staff spaces. */
export function createNotationPaints(colors: ThemeColors, inkColors: InkColors): NotationPaints {
  const { color = colors.label, hasLaneColors, mutedLanes = [] } = inkColors;
  const ink = createFillPaint(color);
  const lanePaints = LANE_IDS.map((lane) => {
    if (mutedLanes.includes(lane)) return [lane, createFillPaint(applyOpacity(color, MUTED_LANE_OPACITY))];
    return [lane, hasLaneColors ? createFillPaint(colors.lanes[lane]) : ink];
  });
  return {
    ...(Object.fromEntries(lanePaints) as Record<LaneId, SkPaint>),
    ink,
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
  };
}
