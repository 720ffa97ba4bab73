import { clamp, range } from 'es-toolkit';

import type { Point } from '@model/geometry';

/** The centre line of a curved label: a circular arc that is read from left to right. */
export interface Arc {
  /** The point from which distances along the arc are measured. */
  x: number;
  y: number;
  /** Clockwise direction at that point, in radians from east. */
  angle: number;
  /** Clockwise turn in radians per cell. */
  curvature: number;
}

/** The same arc, measured from the point that lies `distance` cells farther along it. */
export function advanceArc({ x, y, angle, curvature }: Arc, distance: number): Arc {
  const halfTurn = (curvature * distance) / 2;
  const chordLength = halfTurn === 0 ? distance : (distance * Math.sin(halfTurn)) / halfTurn;
  return {
    x: x + chordLength * Math.cos(angle + halfTurn),
    y: y + chordLength * Math.sin(angle + halfTurn),
    angle: angle + 2 * halfTurn,
    curvature,
  };
}

/** Moves the arc sideways. A positive `offset` is below text that is set on the arc. */
export function offsetArc({ x, y, angle, curvature }: Arc, offset: number): Arc {
  return { x: x - offset * Math.sin(angle), y: y + offset * Math.cos(angle), angle, curvature };
}

export function reverseArc({ x, y, angle, curvature }: Arc): Arc {
  return { x, y, angle: angle + Math.PI, curvature: -curvature };
}

/** How far `point` lies to the side of a shallow arc, with the sign of `offsetArc`. */
export function getOffsetFromArc({ x, y, angle, curvature }: Arc, point: Point): number {
  const along = (point[0] - x) * Math.cos(angle) + (point[1] - y) * Math.sin(angle);
  const across = (point[1] - y) * Math.cos(angle) - (point[0] - x) * Math.sin(angle);
  return across - (curvature * along * along) / 2;
}

/** The direction of the line through two points in which text is not upside down. */
export function getReadingAngle(from: Point, to: Point): number {
  return from[0] === to[0] ? -Math.PI / 2 : Math.atan((to[1] - from[1]) / (to[0] - from[0]));
}

/** At most `maxCount` of `points`, at even steps through the list. */
export function subsamplePoints(points: readonly Point[], maxCount: number): Point[] {
  const step = Math.ceil(points.length / maxCount);
  return range(0, points.length, step).map((index) => points[index]);
}

export function getCentroid(points: readonly Point[]): Point {
  let sumX = 0;
  let sumY = 0;
  points.forEach((point) => {
    sumX += point[0];
    sumY += point[1];
  });
  return [sumX / points.length, sumY / points.length];
}

/** The arc in the direction `angle` that follows `points` best: a least-squares parabola. */
export function fitArc(points: readonly Point[], angle: number, maxCurvature: number): Arc {
  const [x, y] = getCentroid(points);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  let squareSum = 0;
  let fourthPowerSum = 0;
  let productSum = 0;
  points.forEach((point) => {
    const along = (point[0] - x) * cosine + (point[1] - y) * sine;
    const across = (point[1] - y) * cosine - (point[0] - x) * sine;
    const square = along * along;
    squareSum += square;
    fourthPowerSum += square * square;
    productSum += square * across;
  });
  const meanSquare = squareSum / points.length;
  const spread = fourthPowerSum - squareSum * meanSquare;
  const curvature =
    points.length > 2 && spread > 0
      ? clamp((2 * productSum) / spread, -maxCurvature, maxCurvature)
      : 0;
  return offsetArc({ x, y, angle, curvature }, (-curvature * meanSquare) / 2);
}
