import type { Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';

import { convertRectToBox, doBoxesOverlap, getBoundingBox } from '../labels/boxes';
import type { Box } from '../labels/types';
import { getVisibleRect, type Viewport } from '../viewport';

/** A polyline in screen points. Part of a longer one can name its neighbours, to curve into them. */
export type Line = readonly Point[] & { leadIn?: Point; leadOut?: Point };
/** A closed outline made of lines that each start where the previous one ends. */
export type Ring = readonly Line[];

/** Lines this near the viewport still reach into it by a waterline or a symbol, in points. */
const CULL_MARGIN = 48;
/** Consecutive vertices of a projected line are at least this far apart, in points. */
const MIN_VERTEX_SPACING = 1.25;

export function getCullBox(viewport: Viewport): Box {
  return convertRectToBox(getVisibleRect(viewport, CULL_MARGIN));
}

export const getMemoizedBox = memoizeByIdentity(getBoundingBox);

export function projectPoint(viewport: Viewport, x: number, y: number): Point {
  return [(x - viewport.x) * viewport.scale, (y - viewport.y) * viewport.scale];
}

export function projectBox(viewport: Viewport, box: Box): Box {
  const [minX, minY] = projectPoint(viewport, box.minX, box.minY);
  const [maxX, maxY] = projectPoint(viewport, box.maxX, box.maxY);
  return { minX, minY, maxX, maxY };
}

/**
 * Converts `points` from `firstIndex` to `lastIndex` from cells to screen points, and drops the
 * vertices that are too close to see. Ends stay.
 */
export function projectLine(
  { x: originX, y: originY, scale }: Viewport,
  points: readonly Point[],
  firstIndex = 0,
  lastIndex = points.length - 1,
): Line {
  const line = new Array<Point>(lastIndex - firstIndex + 1);
  let keptCount = 0;
  let keptX = Infinity;
  let keptY = Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const point = points[index];
    const x = (point[0] - originX) * scale;
    const y = (point[1] - originY) * scale;
    const squaredDistance = (x - keptX) * (x - keptX) + (y - keptY) * (y - keptY);
    if (squaredDistance < MIN_VERTEX_SPACING * MIN_VERTEX_SPACING && index < lastIndex) continue;
    line[keptCount++] = [x, y];
    keptX = x;
    keptY = y;
  }
  line.length = keptCount;
  return line;
}

/** Projects those of `polylines` that come near the viewport. */
export function projectVisibleLines(
  viewport: Viewport,
  polylines: readonly (readonly Point[])[],
): Line[] {
  const cullBox = getCullBox(viewport);
  return polylines
    .filter((points) => doBoxesOverlap(getMemoizedBox(points), cullBox))
    .map((points) => projectLine(viewport, points));
}
