import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import {
  getHighwayGeometry,
  type HighwayView,
  type VisibleLine,
  type VisibleNote,
  type VisibleRoll,
} from '@/lib/highway/highway-geometry';

import type { FlashLevels } from '../use-flash-levels';
import type { HighwayScene, SceneLane } from './highway-scene';
import { drawSprite, type Sprite } from './sprite';

const INTERSECT = ClipOp.Intersect;
const BAR_LINE_OPACITY = 0.7;
const BEAT_LINE_OPACITY = 0.32;

/** The end of each spark's path, in lane widths from the target. */
const SPARK_OFFSETS = [
  { x: -0.72, y: -0.42 },
  { x: -0.5, y: -0.9 },
  { x: -0.2, y: -0.7 },
  { x: 0.02, y: -1.2 },
  { x: 0.24, y: -0.76 },
  { x: 0.48, y: -0.98 },
  { x: 0.74, y: -0.46 },
];

/** Flash levels are keyed by lane: every hit, wrong lanes in step mode, and notes graded Perfect or Good. */
export type HighwayFrame = HighwayView & Record<'hits' | 'errors' | 'perfects' | 'goods', FlashLevels>;

type SpriteTransform = { x: number; y: number; scale: number; opacity: number };

function drawUnitSprite(canvas: SkCanvas, scene: HighwayScene, sprite: Sprite, transform: SpriteTransform): void {
  'worklet';
  const { x, y, scale, opacity } = transform;
  if (opacity <= 0) return;
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale * scene.spriteScale.x, scale * scene.spriteScale.y);
  drawSprite(canvas, sprite, opacity);
  canvas.restore();
}

function drawLine(canvas: SkCanvas, scene: HighwayScene, { y, halfWidth, opacity, isBarLine }: VisibleLine): void {
  'worklet';
  const paint = isBarLine ? scene.barLinePaint : scene.beatLinePaint;
  paint.setAlphaf(opacity * (isBarLine ? BAR_LINE_OPACITY : BEAT_LINE_OPACITY));
  canvas.drawLine(scene.layout.centerX - halfWidth, y, scene.layout.centerX + halfWidth, y, paint);
}

function drawRoll(canvas: SkCanvas, { layout, lanes }: HighwayScene, { lane, topY, bottomY }: VisibleRoll): void {
  'worklet';
  canvas.save();
  canvas.clipRect({ x: 0, y: topY, width: 2 * layout.centerX, height: bottomY - topY }, INTERSECT, true);
  drawSprite(canvas, lanes[layout.lanes.indexOf(lane)].rollRibbon, 1);
  canvas.restore();
}

function drawSparks(
  canvas: SkCanvas,
  { layout }: HighwayScene,
  { strikeX, sparkPaint }: SceneLane,
  level: number,
): void {
  'worklet';
  const { laneWidth, strikeY } = layout;
  const head = laneWidth * (1.1 - 0.8 * level ** 2);
  const tail = head - 0.3 * laneWidth * level;
  sparkPaint.setAlphaf(Math.min(1, 2 * level));
  for (const { x, y } of SPARK_OFFSETS) {
    canvas.drawLine(strikeX + x * tail, strikeY + y * tail, strikeX + x * head, strikeY + y * head, sparkPaint);
  }
}

function drawTargetEffects(canvas: SkCanvas, scene: HighwayScene, sceneLane: SceneLane, frame: HighwayFrame): void {
  'worklet';
  const { lane, strikeX: x } = sceneLane;
  const y = scene.layout.strikeY;
  const perfectLevel = frame.perfects[lane] ?? 0;
  const burstLevel = Math.max(perfectLevel, frame.goods[lane] ?? 0);
  const scale = scene.isMotionReduced ? 1 : 1.55 - 0.55 * burstLevel ** 2;
  drawUnitSprite(canvas, scene, sceneLane.litTarget, { x, y, scale: 1, opacity: frame.hits[lane] ?? 0 });
  drawUnitSprite(canvas, scene, sceneLane.burstGlow, { x, y, scale, opacity: burstLevel ** 2 });
  drawUnitSprite(canvas, scene, sceneLane.burstRing, { x, y, scale, opacity: burstLevel });
  drawUnitSprite(canvas, scene, sceneLane.errorMark, { x, y, scale: 1.2, opacity: frame.errors[lane] ?? 0 });
  if (perfectLevel > 0 && !scene.isMotionReduced) drawSparks(canvas, scene, sceneLane, perfectLevel);
}

function drawKickBars(canvas: SkCanvas, scene: HighwayScene, notes: VisibleNote[], frame: HighwayFrame): void {
  'worklet';
  const { kickBar, layout } = scene;
  if (!kickBar) return;
  for (const note of notes) {
    if (note.isKickBar) drawUnitSprite(canvas, scene, note.isMissed ? kickBar.missed : kickBar.pending, note);
  }
  const strikeLine = { x: layout.centerX, y: layout.strikeY, scale: 1 };
  drawUnitSprite(canvas, scene, kickBar.lit, { ...strikeLine, opacity: frame.hits.kick ?? 0 });
  drawUnitSprite(canvas, scene, kickBar.error, { ...strikeLine, opacity: frame.errors.kick ?? 0 });
}

export function drawHighway(canvas: SkCanvas, scene: HighwayScene, frame: HighwayFrame): void {
  'worklet';
  const { notes, rolls, lines } = getHighwayGeometry(scene.track, scene.layout, frame);
  canvas.drawPicture(scene.surface);
  for (const { lane, hitGlow, errorGlow } of scene.lanes) {
    drawSprite(canvas, hitGlow, frame.hits[lane] ?? 0);
    drawSprite(canvas, errorGlow, frame.errors[lane] ?? 0);
  }
  for (const line of lines) drawLine(canvas, scene, line);
  for (const roll of rolls) drawRoll(canvas, scene, roll);
  drawKickBars(canvas, scene, notes, frame);
  for (const note of notes.reverse()) {
    if (note.isKickBar) continue;
    const { pending, missed } = scene.noteSprites[note.styleIndex];
    drawUnitSprite(canvas, scene, note.isMissed ? missed : pending, note);
  }
  for (const sceneLane of scene.lanes) drawTargetEffects(canvas, scene, sceneLane, frame);
}
