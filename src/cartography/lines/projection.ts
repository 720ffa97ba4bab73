import type { Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';

import type { Box } from '../labels/types';
import { getVisibleRect, type Viewport } from '../viewport';

/** A polyline in screen points. */
export type Line = readonly Point[];
/** A closed outline made of lines that each start where the previous one ends. */
export type Ring = readonly Line[];

/** Lines this near the viewport still reach into it by a waterline or a symbol, in points. */
const CULL_MARGIN = 48;
/** Consecutive vertices of a projected line are at least this far apart, in points. */
const MIN_VERTEX_SPACING = 1.1;

export function getCullBox(viewport: Viewport): Box {
  const { x, y, width, height } = getVisibleRect(viewport, CULL_MARGIN);
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

export function doBoxesIntersect(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

export const getBoundingBox = memoizeByIdentity((points: readonly Point[]): Box => {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  points.forEach((point) => extendBox(box, point[0], point[1]));
  return box;
});

export function extendBox(box: Box, x: number, y: number): void {
  if (x < box.minX) box.minX = x;
  if (x > box.maxX) box.maxX = x;
  if (y < box.minY) box.minY = y;
  if (y > box.maxY) box.maxY = y;
}

export function projectPoint(viewport: Viewport, x: number, y: number): Point {
  return [(x - viewport.x) * viewport.scale, (y - viewport.y) * viewport.scale];
}

/** Converts cells to screen points and drops the vertices that are too close to see. Ends stay. */
export function projectLine(viewport: Viewport, points: readonly Point[]): Line {
  const minSpacing = MIN_VERTEX_SPACING / viewport.scale;
  const lastIndex = points.length - 1;
  const line: Point[] = [];
  let keptX = Infinity;
  let keptY = Infinity;
  for (let index = 0; index <= lastIndex; index++) {
    const x = points[index][0];
    const y = points[index][1];
    const squaredDistance = (x - keptX) * (x - keptX) + (y - keptY) * (y - keptY);
    if (squaredDistance < minSpacing * minSpacing && index < lastIndex) continue;
    line.push(projectPoint(viewport, x, y));
    keptX = x;
    keptY = y;
  }
  return line;
}

/** Projects those of `polylines` that come near the viewport. */
export function projectVisibleLines(
  viewport: Viewport,
  polylines: readonly (readonly Point[])[],
): Line[] {
  const cullBox = getCullBox(viewport);
  return polylines
    .filter((points) => doBoxesIntersect(getBoundingBox(points), cullBox))
    .map((points) => projectLine(viewport, points));
}
