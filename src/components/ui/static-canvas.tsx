import { Canvas, Picture, type SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useContext, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Size, useMeasuredSize } from '@/hooks/use-measured-size';

import { recordPicture } from './drawing';
import { StaticSurfaceContext } from './static-surface';

type StaticCanvasProps = {
  /** Runs on the JavaScript thread whenever its identity or the measured size changes. */
  draw: (canvas: SkCanvas, size: Size) => void;
  /** Must give the view a size. With a numeric `width` and `height`, the drawing needs no layout pass. */
  style: StyleProp<ViewStyle>;
  /** Describes the drawing to screen readers; without it the drawing is decorative. */
  label?: string;
};

function getFixedSize(style: StyleProp<ViewStyle>): Size | null {
  const { width, height } = StyleSheet.flatten(style);
  return typeof width === 'number' && typeof height === 'number' ? { width, height } : null;
}

/** An illustration, chart or preview that does not animate. */
export function StaticCanvas({ draw, style, label }: StaticCanvasProps): ReactElement {
  const { Surface = Canvas } = useContext(StaticSurfaceContext);
  const [measuredSize, handleLayout] = useMeasuredSize();
  const fixedSize = getFixedSize(style);
  const { width, height } = fixedSize ?? measuredSize ?? { width: 0, height: 0 };
  const picture = useMemo(
    () => (width > 0 ? recordPicture((canvas) => draw(canvas, { width, height })) : null),
    [draw, width, height],
  );
  return (
    <View
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      onLayout={fixedSize ? undefined : handleLayout}
      style={[styles.container, style]}
    >
      {picture && (
        <Surface style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
