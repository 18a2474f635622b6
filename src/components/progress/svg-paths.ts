import { Skia, type SkPath } from '@shopify/react-native-skia';

export function parseSvgPath(pathData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData "${pathData}" is not valid SVG path data`);
  return path;
}

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

/** The vertices run clockwise from the top and cycle through `radii`. */
export function createPolygonPath(x: number, y: number, vertexCount: number, radii: readonly number[]): string {
  const vertices = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = radii[index % radii.length];
    return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}

export function createStarPath(x: number, y: number, radius: number): string {
  return createPolygonPath(x, y, 10, [radius, radius * 0.48]);
}
