import { Skia, type SkPaint, type SkPath, type SkPicture } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint, recordPicture } from '@/components/ui/drawing';
import type { ThemeColors } from '@/constants/colors';
import { getDepthScale, getLaneOffset, type HighwayLayout, projectPoint } from '@/lib/highway/highway-layout';
import type { HighwayTrack } from '@/lib/highway/highway-track';
import type { LaneId } from '@/lib/score/lanes';

import { createDepthPaint, createPadPath, createStripPath, drawHighwaySurface } from './draw-surface';
import { createKickBarSprites, type KickBarSprites } from './kick-bar-sprites';
import {
  createGlowLayer,
  createMissedSprite,
  createNotePath,
  createNoteSprite,
  getSpriteScale,
  VIVID_LANE_COLORS,
} from './note-sprites';
import type { Sprite } from './sprite';

/** Mean height, in points, of one segment of a roll's zigzag. */
const ZIGZAG_SEGMENT_HEIGHT = 8;
/** The zigzag has a solid colour, so it ends where the highway fades out. */
const ZIGZAG_MAX_DEPTH = 0.85;

export type SceneLane = {
  lane: LaneId;
  strikeX: number;
  /** In view coordinates. */
  hitGlow: Sprite;
  errorGlow: Sprite;
  rollRibbon: Sprite;
  /** In sprite units. */
  litTarget: Sprite;
  errorMark: Sprite;
  burstGlow: Sprite;
  burstRing: Sprite;
  sparkPaint: SkPaint;
};

export type HighwayScene = {
  track: HighwayTrack;
  layout: HighwayLayout;
  surface: SkPicture;
  /** In the order of `layout.lanes`. */
  lanes: SceneLane[];
  /** Indexed like `track.styles`. */
  noteSprites: { pending: Sprite; missed: Sprite }[];
  kickBar: KickBarSprites | null;
  spriteScale: { x: number; y: number };
  barLinePaint: SkPaint;
  beatLinePaint: SkPaint;
  isMotionReduced: boolean;
};

function createZigzagPath(layout: HighwayLayout, laneOffset: number): SkPath {
  const segmentCount = Math.ceil(layout.strikeY / ZIGZAG_SEGMENT_HEIGHT);
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const scale = getDepthScale(layout, (ZIGZAG_MAX_DEPTH * index) / segmentCount);
    return projectPoint(layout, laneOffset + (index % 2 === 0 ? -0.18 : 0.18), scale);
  });
  return Skia.Path.Polygon(points, false);
}

function createSceneLane(lane: LaneId, layout: HighwayLayout, colors: ThemeColors): SceneLane {
  const color = VIVID_LANE_COLORS[lane];
  const flashColor = colors.themeName === 'dark' ? colors.label : colors.lanes[lane];
  const laneOffset = getLaneOffset(layout, lane);
  const surface = createStripPath(layout, laneOffset, layout.laneWidth);
  const ribbon = createStripPath(layout, laneOffset, 0.52 * layout.laneWidth);
  const pad = createPadPath(layout, lane);
  const target = createNotePath(lane, 1.04);
  return {
    lane,
    strikeX: projectPoint(layout, laneOffset, 1).x,
    hitGlow: [
      { path: surface, paint: createDepthPaint(layout, color, [0, 0.02, 0.14, 0.5]) },
      { path: pad, paint: createFillPaint(color), opacity: 0.8 },
    ],
    errorGlow: [
      { path: surface, paint: createDepthPaint(layout, colors.miss, [0, 0.25, 0.45, 0.7]) },
      { path: pad, paint: createFillPaint(colors.miss) },
    ],
    rollRibbon: [
      { path: ribbon, paint: createDepthPaint(layout, color, [0, 0.4, 0.45, 0.45, 0.5, 0.6]) },
      { path: createZigzagPath(layout, laneOffset), paint: createStrokePaint(flashColor, 1.5), opacity: 0.75 },
    ],
    litTarget: [{ path: target, paint: createFillPaint(color), opacity: 0.7 }],
    errorMark: createMissedSprite(lane, colors),
    burstGlow: [createGlowLayer(color, 110, 0.9), createGlowLayer('#FFFFFF', 58, 1)],
    burstRing: [{ path: target, paint: createStrokePaint(flashColor, 5) }],
    sparkPaint: createStrokePaint(colors.lanes[lane], Math.max(2, layout.laneWidth / 36)),
  };
}

/** Creates every Skia object that `drawHighway` uses, so that a frame allocates none. */
export function createHighwayScene(
  track: HighwayTrack,
  layout: HighwayLayout,
  colors: ThemeColors,
  isMotionReduced: boolean,
): HighwayScene {
  return {
    track,
    layout,
    surface: recordPicture((canvas) => drawHighwaySurface(canvas, layout, colors)),
    lanes: layout.lanes.map((lane) => createSceneLane(lane, layout, colors)),
    noteSprites: track.styles.map((style) => ({
      pending: createNoteSprite(style, colors),
      missed: createMissedSprite(style.lane, colors),
    })),
    kickBar: layout.hasKickBar ? createKickBarSprites(layout, colors) : null,
    spriteScale: getSpriteScale(layout),
    barLinePaint: createStrokePaint(colors.labelMuted, 2.5),
    beatLinePaint: createStrokePaint(colors.labelMuted, 1),
    isMotionReduced,
  };
}
