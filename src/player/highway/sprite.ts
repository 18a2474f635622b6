import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

/** `opacity` replaces the alpha of the paint's colour and defaults to 1. */
export type SpriteLayer = { path: SkPath; paint: SkPaint; opacity?: number };

/** Back to front. Unlike a picture, a sprite can fade without an offscreen layer. */
export type Sprite = SpriteLayer[];

export function drawSprite(canvas: SkCanvas, sprite: Sprite, opacity: number): void {
  'worklet';
  if (opacity <= 0) return;
  for (const layer of sprite) {
    layer.paint.setAlphaf(opacity * (layer.opacity ?? 1));
    canvas.drawPath(layer.path, layer.paint);
  }
}
