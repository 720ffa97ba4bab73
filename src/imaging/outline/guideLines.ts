import {
  clamp,
  combinations,
  difference,
  maxBy,
  medianBy,
  sortBy,
  union,
  uniqBy,
} from 'es-toolkit';

import { visitDisc } from '@grid/disc';
import type { Point } from '@model/geometry';

import type { GreyImage } from './greyImage';
import { findLineSegments, type LineSegment, MIN_STRAIGHT_SAMPLE_COUNT } from './lineSegments';
import { eraseLine } from './ruledLines';
import { type Axis, getAxes } from './straightLines';

/** Roses are looked for at the intersections of this many of the longest segments. */
const MAX_CANDIDATE_COUNT = 20;
/** In pixels. Greatest distance from a rose's centre of the rays that locate it, and of any ray. */
const CENTER_TOLERANCE = 5;
const RAY_TOLERANCE = 12;
/** In pixels. Rays that start farther from their centre may surround an island. */
const MAX_ROSE_RADIUS = 60;
/** A rose has lines in at least this many of the 16 directions of a 32-point compass. */
const MIN_DIRECTION_COUNT = 6;
const DIRECTION_STEP_RADIANS = Math.PI / 16;
/** Fewer parallel lines than this may be a double frame or the waterlines of a coast. */
const MIN_PARALLEL_COUNT = 8;
/** Least share of the image that each of them crosses, which excludes hatching. */
const MIN_PARALLEL_SHARE = 0.3;
/** Parallel lines differ by up to 2 degrees. */
const MAX_PARALLEL_SINE = 0.035;

/** A segment with its line in Hesse normal form: `x * normalX + y * normalY = distance`. */
interface Ray extends LineSegment {
  normalX: number;
  normalY: number;
  distance: number;
}

interface Rose {
  center: Point;
  /** In pixels. The median distance from the centre at which the rays start. */
  radius: number;
  rays: Ray[];
}

function isHorizontal(axis: Axis): boolean {
  return axis.alongStride === 1;
}

function createRay(segment: LineSegment): Ray {
  const { axis, offset, slope } = segment;
  const scale = Math.hypot(1, slope);
  const [normalX, normalY] = isHorizontal(axis) ? [-slope, 1] : [1, -slope];
  const distance = (offset - (slope * axis.length) / 2) / scale;
  return { ...segment, normalX: normalX / scale, normalY: normalY / scale, distance };
}

function getAngleSine(first: Ray, second: Ray): number {
  return first.normalX * second.normalY - first.normalY * second.normalX;
}

/** Not finite for parallel rays. */
function intersectRays([first, second]: Ray[]): Point {
  const determinant = getAngleSine(first, second);
  return [
    (first.distance * second.normalY - second.distance * first.normalY) / determinant,
    (second.distance * first.normalX - first.distance * second.normalX) / determinant,
  ];
}

function listRaysThrough(rays: Ray[], [x, y]: Point, tolerance: number): Ray[] {
  return rays.filter(
    (ray) => Math.abs(x * ray.normalX + y * ray.normalY - ray.distance) <= tolerance,
  );
}

function countDirections(rays: Ray[]): number {
  return uniqBy(rays, ({ normalX, normalY }) =>
    Math.round(Math.atan2(normalY, normalX) / DIRECTION_STEP_RADIANS),
  ).length;
}

function measureDistanceToRay({ axis, slope, start, end }: Ray, [x, y]: Point): number {
  const along = isHorizontal(axis) ? x : y;
  return Math.abs(along - clamp(along, start, end)) * Math.hypot(1, slope);
}

/** The rose with the most directions, followed by any others. */
function findRoses(rays: Ray[]): Rose[] {
  const longRays = rays.filter(({ sampleCount }) => sampleCount >= MIN_STRAIGHT_SAMPLE_COUNT);
  const candidates = sortBy(longRays, ['sampleCount', 'distance']).slice(-MAX_CANDIDATE_COUNT);
  const countDirectionsAt = (point: Point): number =>
    countDirections(listRaysThrough(longRays, point, CENTER_TOLERANCE));
  const center = maxBy(combinations(candidates, 2).map(intersectRays), countDirectionsAt);
  if (!center || countDirectionsAt(center) < MIN_DIRECTION_COUNT) return [];
  const roseRays = listRaysThrough(rays, center, RAY_TOLERANCE);
  const radius = medianBy(roseRays, (ray) => measureDistanceToRay(ray, center));
  return [{ center, radius, rays: roseRays }, ...findRoses(difference(rays, roseRays))];
}

/** Long lines with many parallels: a graticule, or ruled paper at a steep angle. */
function findParallelLines(rays: Ray[]): Ray[] {
  const longRays = rays.filter(
    ({ start, end, axis }) => end - start >= axis.length * MIN_PARALLEL_SHARE,
  );
  const areParallel = (first: Ray, second: Ray): boolean =>
    Math.abs(getAngleSine(first, second)) <= MAX_PARALLEL_SINE;
  return rays.filter(
    (ray) => longRays.filter((other) => areParallel(ray, other)).length >= MIN_PARALLEL_COUNT,
  );
}

/** Erases compass roses, their rays and families of parallel lines from the ink strengths, in place. */
export function eraseGuideLines(ink: GreyImage, threshold: number): void {
  const segments = getAxes(ink).flatMap((axis) => findLineSegments(ink, axis, threshold));
  const rays = segments.map(createRay);
  const roses = findRoses(rays);
  const guideLines = union(
    roses.flatMap((rose) => rose.rays),
    findParallelLines(rays),
  );
  for (const { axis, offset, slope, start, end } of guideLines) {
    eraseLine(ink, axis, { offset, slope }, { start, end });
  }
  for (const { center, radius } of roses.filter((rose) => rose.radius <= MAX_ROSE_RADIUS)) {
    visitDisc(ink, center, radius, (index) => {
      ink.levels[index] = 0;
    });
  }
}
