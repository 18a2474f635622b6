import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, type HexColor } from '@/constants/colors';
import type { Size } from '@/hooks/use-measured-size';

import { createRadialGradientPaint } from './drawing';
import { StaticCanvas } from './static-canvas';

type GlowProps = {
  color: HexColor;
  opacity: number;
  /** The centre, as fractions of the parent's width and height. */
  x: number;
  y: number;
  /** As a fraction of the parent's longer side. */
  radius: number;
};

/** A radial gradient that fills its parent, behind the parent's content. */
export function Glow({ color, opacity, x, y, radius }: GlowProps): ReactElement {
  const drawGlow = useCallback(
    (canvas: SkCanvas, { width, height }: Size) => {
      const colors = [opacity, opacity * 0.35, 0].map((stopOpacity) => applyOpacity(color, stopOpacity));
      const center = { x: x * width, y: y * height };
      canvas.drawPaint(createRadialGradientPaint(center, radius * Math.max(width, height), { colors }));
    },
    [color, opacity, x, y, radius],
  );
  return <StaticCanvas draw={drawGlow} style={StyleSheet.absoluteFill} />;
}
