import { Canvas, type CanvasProps, Picture, type SkCanvas } from '@shopify/react-native-skia';
import { type ComponentType, createContext, type ReactElement, useContext, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Size, useMeasuredSize } from '@/hooks/use-measured-size';

import { recordPicture } from './drawing';

/** The component that presents a static picture. An entry point can provide another one. */
export const StaticSurfaceContext = createContext<{ Surface: ComponentType<CanvasProps> }>({ Surface: Canvas });

type StaticCanvasProps = {
  /** Runs on the JavaScript thread whenever its identity or the measured size changes. */
  draw: (canvas: SkCanvas, size: Size) => void;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
  /** Describes the drawing to screen readers; without it the drawing is decorative. */
  label?: string;
};

/** An illustration, chart or preview that does not animate. */
export function StaticCanvas({ draw, style, label }: StaticCanvasProps): ReactElement {
  const { Surface } = useContext(StaticSurfaceContext);
  const [size, handleLayout] = useMeasuredSize();
  const picture = useMemo(() => size && recordPicture((canvas) => draw(canvas, size)), [draw, size]);
  return (
    <View
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      onLayout={handleLayout}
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
