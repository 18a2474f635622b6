import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkPoint,
  type SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  // The default bounds exclude negative coordinates.
  draw(recorder.beginRecording(Skia.XYWHRect(-1e6, -1e6, 2e6, 2e6)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Paints are native objects: create them with the scene, not in each frame. */
export function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color: string, width: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function createShaderPaint(shader: SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setDither(true);
  return paint;
}

/** `positions` are 0 to 1 and default to even spacing. */
export type GradientStops = { colors: readonly string[]; positions?: number[] };

export function createLinearGradientPaint(start: SkPoint, end: SkPoint, stops: GradientStops): SkPaint {
  const colors = stops.colors.map((color) => Skia.Color(color));
  return createShaderPaint(Skia.Shader.MakeLinearGradient(start, end, colors, stops.positions ?? null, TileMode.Clamp));
}

export function createRadialGradientPaint(center: SkPoint, radius: number, stops: GradientStops): SkPaint {
  const colors = stops.colors.map((color) => Skia.Color(color));
  return createShaderPaint(
    Skia.Shader.MakeRadialGradient(center, radius, colors, stops.positions ?? null, TileMode.Clamp),
  );
}

export type Frame = { x: number; y: number; width: number; height: number };

export function drawRoundedRect(canvas: SkCanvas, rect: Frame, radius: number, paint: SkPaint): void {
  'worklet';
  canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
}
