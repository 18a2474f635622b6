/**
 * Draws each `StaticCanvas` on the CPU. Skia's web renderer otherwise creates and destroys a WebGL context
 * per picture, which takes seconds on a screen of thirty.
 */
export function rasterizeStaticCanvases(): void {
  const { CanvasKit } = globalThis;
  const createWebGlSurface = CanvasKit.MakeWebGLCanvasSurface.bind(CanvasKit);
  CanvasKit.MakeWebGLCanvasSurface = (canvas, ...options) => {
    if (!(canvas instanceof OffscreenCanvas)) return createWebGlSurface(canvas, ...options);
    // A canvas has one context type, so this also prevents the renderer's own request for WebGL.
    canvas.getContext('2d', { willReadFrequently: true });
    const surface = CanvasKit.MakeSWCanvasSurface(canvas);
    queueMicrotask(() => surface?.dispose());
    return surface;
  };
}
