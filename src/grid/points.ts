import type { Point } from '@model/geometry';

/** Stored and exported coordinates keep two decimals, which keeps the files small. */
const COORDINATE_STEPS_PER_CELL = 100;

/** The straight distance, in the units of the points. */
export function getPointDistance(from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolatePoints(from: Point, to: Point, share: number): Point {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function scalePoint(point: Point, factor: number): Point {
  return [point[0] * factor, point[1] * factor];
}

/** Rounds down to two decimals, so that the point stays in its cell. */
export function truncatePoint(point: Point): Point {
  return [
    Math.floor(point[0] * COORDINATE_STEPS_PER_CELL) / COORDINATE_STEPS_PER_CELL,
    Math.floor(point[1] * COORDINATE_STEPS_PER_CELL) / COORDINATE_STEPS_PER_CELL,
  ];
}
