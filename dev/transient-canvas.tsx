import { Canvas, type CanvasProps } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

/** Releases its WebGL context after drawing, because a browser allows only 16 contexts per page. */
export function TransientCanvas(props: CanvasProps): ReactElement {
  return <Canvas __destroyWebGLContextAfterRender {...props} />;
}
