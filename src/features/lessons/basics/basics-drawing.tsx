import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseSvgPath } from '@/components/progress/svg-paths';
import { createFillPaint, createStrokePaint } from '@/components/ui/drawing';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';

import { type BasicsPoint, DRAWING_SIZE, type DrawingShape } from './basics-pages';

const MARKER_SIZE = 28;

type BasicsDrawingProps = { label: string; shapes: DrawingShape[]; points: BasicsPoint[] };

/** An illustration with the number of each of `points` at its marker. */
export function BasicsDrawing({ label, shapes, points }: BasicsDrawingProps): ReactElement {
  const colors = useColors();
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) => {
      const [body, farBody] = GRADIENTS.blue;
      const tones = {
        body,
        farBody,
        stick: GRADIENTS.orange[0],
        drum: colors.lanes.snare,
        hardware: colors.labelMuted,
      };
      canvas.scale(size.width / DRAWING_SIZE.width, size.width / DRAWING_SIZE.width);
      for (const { path, tone, width } of shapes) {
        canvas.drawPath(
          parseSvgPath(path),
          width ? createStrokePaint(tones[tone], width) : createFillPaint(tones[tone]),
        );
      }
    },
    [shapes, colors],
  );
  return (
    <View style={styles.drawing}>
      <StaticCanvas draw={draw} label={label} style={StyleSheet.absoluteFill} />
      {points.map(
        ({ marker }, index) =>
          marker && (
            <View
              key={index}
              aria-hidden
              style={[
                styles.marker,
                {
                  left: `${(100 * marker.x) / DRAWING_SIZE.width}%`,
                  top: `${(100 * marker.y) / DRAWING_SIZE.height}%`,
                },
              ]}
            >
              <PointNumber value={index + 1} />
            </View>
          ),
      )}
    </View>
  );
}

export function PointNumber({ value }: { value: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.number, { backgroundColor: colors.label }]}>
      <Text weight="heavy" color={colors.surface} allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: DRAWING_SIZE.width / DRAWING_SIZE.height },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE / 2 },
  number: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
});
