import { type SkCanvas, Skia, type SkPaint, type SkPicture, TileMode } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createRadialGradientPaint,
  createShaderPaint,
  createStrokePaint,
  type Frame,
  recordPicture,
} from '@/components/ui/drawing';
import { applyOpacity, type HexColor, type ThemeColors } from '@/constants/colors';
import { CYMBAL_LANES } from '@/lib/score/lanes';

import type { FlashLevels } from '../use-flash-levels';
import type { Pad } from './pad';

/** Every pad is drawn around the origin with this radius, then scaled to its frame. */
const UNIT_RADIUS = 100;
const ORIGIN = { x: 0, y: 0 };
const LUG_COUNT = 8;
const BRASS_COLORS = [
  '#C8973F',
  '#A37426',
  '#E9C878',
  '#B9862F',
  '#A87728',
  '#EFD288',
  '#B07E2B',
  '#E3BE6A',
  '#C8973F',
];
const DIMMED_PAD_OPACITY = 0.3;

type ScenePad = {
  id: string;
  frame: Frame;
  isCymbal: boolean;
  picture: SkPicture;
  glowPaint: SkPaint;
  ringPaint: SkPaint;
};

export type PadScene = { pads: ScenePad[]; errorPaint: SkPaint; errorMarkPaint: SkPaint; isMotionReduced: boolean };

/** Flash levels by pad id. `errors` marks a wrong pad. */
export type PadFrame = { hits: FlashLevels; errors: FlashLevels };

function drawCymbal(canvas: SkCanvas, laneColor: HexColor): void {
  const brassColors = BRASS_COLORS.map((color) => Skia.Color(color));
  canvas.drawCircle(
    0,
    0,
    97,
    createShaderPaint(Skia.Shader.MakeSweepGradient(0, 0, brassColors, null, TileMode.Clamp)),
  );
  const groovePaint = createStrokePaint('#4A320A38', 0.8);
  for (let radius = 32; radius < 94; radius += 7) canvas.drawCircle(0, 0, radius, groovePaint);
  canvas.drawCircle(0, 0, 24, createRadialGradientPaint({ x: -7, y: -8 }, 34, { colors: ['#F6E0A0', '#A87728'] }));
  canvas.drawCircle(0, 0, 24, createStrokePaint('#4A320A80', 1));
  canvas.drawCircle(0, 0, 6, createFillPaint('#14110B'));
  canvas.drawCircle(0, 0, 98, createStrokePaint(laneColor, 4));
}

function drawDrum(canvas: SkCanvas, laneColor: HexColor, isDark: boolean): void {
  const headColors = isDark ? ['#3B4756', '#1A222C', '#141B23'] : ['#FFFFFF', '#F6F0E2', '#E6DDC8'];
  canvas.drawCircle(0, 0, 96, createFillPaint(isDark ? '#0A1118' : '#D8D0BE'));
  canvas.drawCircle(
    0,
    0,
    88,
    createRadialGradientPaint({ x: -16, y: -24 }, 115, { colors: headColors, positions: [0, 0.65, 1] }),
  );
  canvas.drawCircle(0, 0, 88, createStrokePaint(laneColor, 4));
  canvas.drawCircle(0, 0, 96, createStrokePaint(isDark ? '#8493A5' : '#8A8577', 3));
  const lugPaint = createFillPaint(isDark ? '#C9D3DE' : '#625D52');
  for (let index = 0; index < LUG_COUNT; index++) {
    const angle = ((index + 0.5) / LUG_COUNT) * 2 * Math.PI;
    canvas.drawCircle(96 * Math.cos(angle), 96 * Math.sin(angle), 4, lugPaint);
  }
}

function createScenePad({ id, lane, frame, isDimmed }: Pad, colors: ThemeColors): ScenePad {
  const laneColor = colors.lanes[lane];
  const isCymbal = CYMBAL_LANES.includes(lane);
  const picture = recordPicture((canvas) => {
    if (isCymbal) drawCymbal(canvas, laneColor);
    else drawDrum(canvas, laneColor, colors.themeName === 'dark');
    if (isDimmed)
      canvas.drawCircle(0, 0, 101, createFillPaint(applyOpacity(colors.background, 1 - DIMMED_PAD_OPACITY)));
  });
  const glowPaint = createRadialGradientPaint(ORIGIN, 122, {
    colors: [0.55, 0.12, 0.5, 0].map((opacity) => applyOpacity(laneColor, opacity)),
    positions: [0, 0.66, 0.82, 1],
  });
  return { id, frame, isCymbal, picture, glowPaint, ringPaint: createStrokePaint(laneColor, 2) };
}

export function createPadScene(pads: readonly Pad[], colors: ThemeColors, isMotionReduced: boolean): PadScene {
  return {
    pads: pads.map((pad) => createScenePad(pad, colors)),
    errorPaint: createFillPaint(colors.miss),
    errorMarkPaint: createStrokePaint('#FFFFFF', 10),
    isMotionReduced,
  };
}

function drawPad(canvas: SkCanvas, pad: ScenePad, level: number, isMotionReduced: boolean): void {
  'worklet';
  const motion = isMotionReduced ? 0 : level;
  canvas.save();
  if (pad.isCymbal) {
    const swing = motion * Math.cos((1 - motion) * 3 * Math.PI);
    canvas.rotate(10 * swing, 0, 0);
    canvas.scale(1, 1 - 0.06 * Math.abs(swing));
  } else {
    canvas.scale(1 - 0.04 * motion, 1 - 0.04 * motion);
  }
  canvas.drawPicture(pad.picture);
  canvas.restore();
  if (level === 0) return;
  pad.glowPaint.setAlphaf(level);
  canvas.drawCircle(0, 0, 122, pad.glowPaint);
  pad.ringPaint.setAlphaf(level);
  canvas.drawCircle(0, 0, isMotionReduced ? 106 : 114 - 10 * level, pad.ringPaint);
}

function drawErrorMark(canvas: SkCanvas, { errorPaint, errorMarkPaint }: PadScene, level: number): void {
  'worklet';
  errorPaint.setAlphaf(0.75 * level);
  errorMarkPaint.setAlphaf(level);
  canvas.drawCircle(0, 0, UNIT_RADIUS, errorPaint);
  canvas.drawLine(-36, -36, 36, 36, errorMarkPaint);
  canvas.drawLine(-36, 36, 36, -36, errorMarkPaint);
}

export function drawPads(canvas: SkCanvas, scene: PadScene, { hits, errors }: PadFrame): void {
  'worklet';
  for (const pad of scene.pads) {
    const { x, y, width, height } = pad.frame;
    canvas.save();
    canvas.translate(x + width / 2, y + height / 2);
    canvas.scale(width / (2 * UNIT_RADIUS), height / (2 * UNIT_RADIUS));
    drawPad(canvas, pad, hits[pad.id] ?? 0, scene.isMotionReduced);
    const errorLevel = errors[pad.id];
    if (errorLevel) drawErrorMark(canvas, scene, errorLevel);
    canvas.restore();
  }
}
