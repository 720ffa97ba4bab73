import type { Insets } from '@components/map/cameraMath';
import type { GridSize, Point, RegionRect } from '@model/geometry';
import { RADIANS_PER_DEGREE } from '@model/portableMath';
import { containsLonLat, type LonLat } from '@model/regionFrame';
import { projectOutline } from '@rendering/planet/outlines';
import { unprojectPoint, type PlanetView, type ProjectionName } from '@rendering/planet/projection';
import { TOUCH_TARGET } from '@theme/tokens';

/** The part of the frame that a drag holds. */
export interface FrameGrab {
  /** The frame, and the position under the finger, when the drag began. */
  rect: RegionRect;
  position: LonLat;
  /** Undefined when the drag moves the whole frame. */
  cornerIndex?: number;
}

/** The closest view: the smallest frame is then about 250 points wide. */
export const MAX_RADIUS = 2000;
/** The globe's diameter as a share of the clear area, which leaves room for its atmosphere. */
const GLOBE_FIT_SHARE = 0.92;
const MIN_GLOBE_FIT_SHARE = 0.7;
const MAX_GLOBE_TILT = 85;
/** Keeps a sideways drag near a pole from spinning the globe wildly. */
const MIN_PARALLEL_SHARE = 0.4;
/** A touch moves a small frame when its nearest corner is this share as far as the farthest. */
const MOVE_ZONE_SHARE = 0.5;

/** The radius at which the whole globe, or the flat map from pole to pole, is clear of `insets`. */
export function getFitRadius(projection: ProjectionName, size: GridSize, insets: Insets): number {
  const clearHeight = size.height - insets.top - insets.bottom;
  if (projection === 'flat') return Math.max(clearHeight, size.width / 2) / Math.PI;
  return (GLOBE_FIT_SHARE * Math.min(size.width - insets.left - insets.right, clearHeight)) / 2;
}

/** The farthest view. On the flat map it shows every longitude once. */
export function getMinRadius(projection: ProjectionName, size: GridSize, insets: Insets): number {
  if (projection === 'flat') return size.width / (2 * Math.PI);
  return MIN_GLOBE_FIT_SHARE * getFitRadius(projection, size, insets);
}

/** How far from the equator the view's centre may go. */
export function getMaxLatitude({ projection, radius, height }: PlanetView): number {
  'worklet';
  if (projection === 'globe') return MAX_GLOBE_TILT;
  return Math.max(0, 90 - height / 4 / radius / RADIANS_PER_DEGREE);
}

/** The change of the view's longitude and latitude that keeps the surface under a moving finger. */
export function convertDragToDegrees(view: PlanetView, [deltaX, deltaY]: Point): LonLat {
  'worklet';
  const degreesPerPoint = 1 / view.radius / RADIANS_PER_DEGREE;
  const parallelShare = view.projection === 'flat' ? 1 : Math.cos(view.lat * RADIANS_PER_DEGREE);
  return [
    (-deltaX * degreesPerPoint) / Math.max(parallelShare, MIN_PARALLEL_SHARE),
    deltaY * degreesPerPoint,
  ];
}

/** Undefined when a touch at `point` misses the frame, and so moves the view. */
export function findFrameGrab(
  view: PlanetView,
  rect: RegionRect,
  point: Point,
): FrameGrab | undefined {
  'worklet';
  const position = unprojectPoint(view, point);
  if (!position) return undefined;
  const distances = projectOutline(view, rect, 1).map(({ x, y, facing }) =>
    facing < 0 ? Infinity : Math.hypot(x - point[0], y - point[1]),
  );
  const nearest = Math.min(...distances);
  const isInside = containsLonLat(rect, position);
  const isCentral = isInside && nearest > MOVE_ZONE_SHARE * Math.max(...distances);
  if (nearest <= TOUCH_TARGET / 2 && !isCentral) {
    return { rect, position, cornerIndex: distances.indexOf(nearest) };
  }
  return isInside ? { rect, position } : undefined;
}
