import { ClipOp, type SkCanvas, Skia, type SkPaint, type SkPicture } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearGradientPaint,
  createRadialGradientPaint,
  createStrokePaint,
  drawRoundedRect,
  type Frame,
  recordPicture,
} from '@/components/ui/drawing';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Size } from '@/hooks/use-measured-size';
import type { StickLevels } from '@/lib/rudiments/stick-levels';
import type { Hand } from '@/lib/score/score';
import type { FlashLevels } from '@/player/use-flash-levels';

/** The stick has its tip at the origin and points down; `scale` fits it to a panel. */
const STICK_PATH =
  'M0 -16C8 -16 11 -4 10 4C9 10 7 13 5.5 15L12 120L13 900H-13L-12 120L-5.5 15C-7 13 -9 10 -10 4C-11 -4 -8 -16 0 -16Z';
const REFERENCE_HEIGHT = 380;

export type StickPanel = { hand: Hand; frame: Frame };

type ScenePanel = StickPanel & { tipX: number; tipY: number; angle: number; scale: number };

export type StickScene = {
  panels: ScenePanel[];
  stick: SkPicture;
  paints: Record<'surface' | 'border' | 'litBorder' | 'glow' | 'ring' | 'shade', SkPaint>;
};

/** `expected` lights the sticks; `played` ripples under the player's own taps. */
export type StickFrame = { expected: StickLevels; played: FlashLevels };

export function layoutStickPanels({ width, height }: Size): StickPanel[] {
  const panelWidth = (width - SPACING.md) / 2 - 1;
  return [
    { hand: 'L', frame: { x: 1, y: 1, width: panelWidth, height: height - 2 } },
    { hand: 'R', frame: { x: width - panelWidth - 1, y: 1, width: panelWidth, height: height - 2 } },
  ];
}

function positionStick({ hand, frame }: StickPanel): ScenePanel {
  const direction = hand === 'L' ? 1 : -1;
  const degrees = Math.min(50, (Math.atan2(0.34 * frame.width, 0.76 * frame.height) * 180) / Math.PI);
  return {
    hand,
    frame,
    tipX: frame.x + frame.width * (0.5 + 0.16 * direction),
    tipY: frame.y + frame.height * 0.26,
    angle: direction * degrees,
    scale: Math.max(0.7, Math.sqrt(frame.height / REFERENCE_HEIGHT)),
  };
}

export function createStickScene(panels: readonly StickPanel[], colors: ThemeColors): StickScene {
  const wood = colors.themeName === 'dark' ? ['#E8C994', '#FFF3DC', '#D9B276'] : ['#B9823C', '#E0B573', '#9C6A2B'];
  const stick = recordPicture((canvas) => {
    const path = Skia.Path.MakeFromSVGString(STICK_PATH);
    if (path) canvas.drawPath(path, createLinearGradientPaint({ x: -13, y: 0 }, { x: 13, y: 0 }, { colors: wood }));
  });
  const glowColors = [0.6, 0.2, 0].map((opacity) => applyOpacity(colors.primary, opacity));
  return {
    panels: panels.map(positionStick),
    stick,
    paints: {
      surface: createFillPaint(colors.surface),
      shade: createFillPaint(colors.surface),
      border: createStrokePaint(colors.border, 1),
      litBorder: createStrokePaint(colors.primary, 2),
      ring: createStrokePaint(colors.primary, 2),
      glow: createRadialGradientPaint({ x: 0, y: 0 }, 380, { colors: glowColors }),
    },
  };
}

function drawPanel(
  canvas: SkCanvas,
  { stick, paints }: StickScene,
  panel: ScenePanel,
  { expected, played }: StickFrame,
): void {
  'worklet';
  const level = expected[panel.hand];
  const playedLevel = played[panel.hand] ?? 0;
  drawRoundedRect(canvas, panel.frame, RADIUS.xl, paints.surface);
  canvas.save();
  canvas.clipRRect({ rect: panel.frame, rx: RADIUS.xl, ry: RADIUS.xl }, ClipOp.Intersect, true);
  canvas.translate(panel.tipX, panel.tipY);
  canvas.scale(panel.scale, panel.scale);
  canvas.rotate(panel.angle, 0, 0);
  paints.glow.setAlphaf(level);
  canvas.drawPaint(paints.glow);
  canvas.drawPicture(stick);
  paints.shade.setAlphaf(Math.max(0, 0.55 - level));
  canvas.drawPaint(paints.shade);
  paints.ring.setAlphaf(level);
  canvas.drawCircle(0, 0, 38, paints.ring);
  paints.ring.setAlphaf(playedLevel);
  canvas.drawCircle(0, 0, 96 - 44 * playedLevel, paints.ring);
  canvas.restore();
  drawRoundedRect(canvas, panel.frame, RADIUS.xl, paints.border);
  paints.litBorder.setAlphaf(Math.max(level, playedLevel));
  drawRoundedRect(canvas, panel.frame, RADIUS.xl, paints.litBorder);
}

export function drawSticks(canvas: SkCanvas, scene: StickScene, frame: StickFrame): void {
  'worklet';
  for (const panel of scene.panels) drawPanel(canvas, scene, panel, frame);
}
