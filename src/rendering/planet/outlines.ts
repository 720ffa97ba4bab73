import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { RegionRect } from '@model/geometry';
import { getFrameCorners } from '@model/regionFrame';

import { PaintStyle, StrokeJoin, type SkiaApi } from '../skiaApi';
import { HANDLE_RADIUS, OUTLINE_CASING } from './planetStyle';
import { projectLonLat, type PlanetView, type ScreenPosition } from './projection';

interface OutlineStyle {
  color: string;
  fillAlpha: number;
  width: number;
}

/** Enough for a parallel to look curved on the globe. */
const SEGMENTS_PER_EDGE = 12;

/** `pointsPerEdge` points along each edge, clockwise from the north-west corner. */
export function projectOutline(
  view: PlanetView,
  frame: RegionRect,
  pointsPerEdge: number,
): ScreenPosition[] {
  'worklet';
  const corners = getFrameCorners(frame);
  const centerLon = (frame.lon0 + frame.lon1) / 2;
  return corners.flatMap(([lon, lat], cornerIndex) => {
    const [nextLon, nextLat] = corners[(cornerIndex + 1) % corners.length];
    return Array.from({ length: pointsPerEdge }, (_, step) => {
      const share = step / pointsPerEdge;
      return projectLonLat(
        view,
        [lon + share * (nextLon - lon), lat + share * (nextLat - lat)],
        centerLon,
      );
    });
  });
}

function createPaint(skia: SkiaApi, color: string): SkPaint {
  'worklet';
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  return paint;
}

export function drawOutline(
  canvas: SkCanvas,
  skia: SkiaApi,
  view: PlanetView,
  frame: RegionRect,
  style: OutlineStyle,
): void {
  'worklet';
  const points = projectOutline(view, frame, SEGMENTS_PER_EDGE);
  if (points.every(({ facing }) => facing < 0)) return;
  const builder = skia.PathBuilder.Make();
  const path = builder.addPoly(points, true).build();
  const paint = createPaint(skia, style.color);
  paint.setAlphaf(style.fillAlpha);
  canvas.drawPath(path, paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  [{ color: OUTLINE_CASING.color, width: style.width + OUTLINE_CASING.width }, style].forEach(
    (stroke) => {
      paint.setColor(skia.Color(stroke.color));
      paint.setStrokeWidth(stroke.width);
      canvas.drawPath(path, paint);
    },
  );
  [builder, path, paint].forEach((object) => object.dispose());
}

/** The discs on the corners by which a frame is resized. */
export function drawHandles(
  canvas: SkCanvas,
  skia: SkiaApi,
  view: PlanetView,
  frame: RegionRect,
  style: OutlineStyle,
): void {
  'worklet';
  const casingPaint = createPaint(skia, OUTLINE_CASING.color);
  const paint = createPaint(skia, style.color);
  projectOutline(view, frame, 1).forEach(({ x, y, facing }) => {
    if (facing < 0) return;
    canvas.drawCircle(x, y, HANDLE_RADIUS + OUTLINE_CASING.width / 2, casingPaint);
    canvas.drawCircle(x, y, HANDLE_RADIUS, paint);
  });
  casingPaint.dispose();
  paint.dispose();
}
