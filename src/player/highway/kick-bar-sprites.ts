import { Skia, type SkPath } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '@/components/ui/drawing';
import type { ThemeColors } from '@/constants/colors';
import type { HighwayLayout } from '@/lib/highway/highway-layout';

import { createMissedSprite, getSpriteScale, VIVID_LANE_COLORS } from './note-sprites';
import type { Sprite } from './sprite';

/** In sprite units. A bar is thinner than a note, so that the notes on top of it stay distinct. */
const BAR_HEIGHT = 20;

/** `lit` and `error` are flashes on the strike line. */
export type KickBarSprites = Record<'pending' | 'missed' | 'lit' | 'error', Sprite>;

/** Returns the sprites of a kick that spans every lane of `layout`. */
export function createKickBarSprites(layout: HighwayLayout, colors: ThemeColors): KickBarSprites {
  const width = (layout.lanes.length * layout.laneWidth) / getSpriteScale(layout).x;
  const createBarPath = (height: number): SkPath =>
    Skia.Path.RRect(Skia.RRectXY(Skia.XYWHRect(-width / 2, -height / 2, width, height), 6, height / 2));
  const bar = createBarPath(BAR_HEIGHT);
  const createGlowingBar = (color: string, glowHeight: number): Sprite => [
    { path: createBarPath(glowHeight), paint: createFillPaint(color), opacity: 0.25 },
    { path: bar, paint: createFillPaint(color) },
  ];
  return {
    pending: [
      ...createGlowingBar(VIVID_LANE_COLORS.kick, 2 * BAR_HEIGHT),
      { path: bar, paint: createStrokePaint(colors.lanes.kick, 2.5) },
    ],
    missed: [
      { path: bar, paint: createFillPaint(colors.labelMuted), opacity: 0.45 },
      ...createMissedSprite('kick', colors),
    ],
    lit: createGlowingBar(VIVID_LANE_COLORS.kick, 4 * BAR_HEIGHT),
    error: createGlowingBar(colors.miss, 4 * BAR_HEIGHT),
  };
}
