import { range } from 'es-toolkit';

import type { Point } from '@model/geometry';

import { getPointDistance, interpolatePoints } from './points';

/** A polyline of at least two points, with the distance along it to each. */
export interface MeasuredLine {
  points: readonly Point[];
  distances: number[];
  length: number;
}

export function measureLine(points: readonly Point[]): MeasuredLine {
  let length = 0;
  const distances = points.map((point, index) => {
    if (index > 0) length += getPointDistance(points[index - 1], point);
    return length;
  });
  return { points, distances, length };
}

/** The points at the ascending `sampleDistances`. Beyond its ends, the line continues straight. */
export function sampleLine(
  { points, distances }: MeasuredLine,
  sampleDistances: number[],
): Point[] {
  let index = 1;
  return sampleDistances.map((distance) => {
    while (distances[index] < distance && index < points.length - 1) index++;
    const segmentLength = distances[index] - distances[index - 1];
    const share = segmentLength > 0 ? (distance - distances[index - 1]) / segmentLength : 0;
    return interpolatePoints(points[index - 1], points[index], share);
  });
}

/** Evenly spaced points, about `spacingCells` apart, from the first of `points` to the last. */
export function resampleCurve(points: readonly Point[], spacingCells: number): Point[] {
  const line = measureLine(points);
  const stepCount = Math.max(1, Math.round(line.length / spacingCells));
  const distances = range(stepCount + 1).map((step) => line.length * (step / stepCount));
  return sampleLine(line, distances);
}

/** Moves each inner point to the mean of itself and its neighbours. */
export function relaxCurve(points: readonly Point[]): Point[] {
  return points.map((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    if (isEnd) return point;
    const neighborMean = interpolatePoints(points[index - 1], points[index + 1], 1 / 2);
    return interpolatePoints(neighborMean, point, 1 / 3);
  });
}

/** The unit vector to the left, as seen on screen, of a polyline at one of its points. */
export function getLeftNormal(points: readonly Point[], index: number): Point {
  const before = points[Math.max(0, index - 1)];
  const after = points[Math.min(points.length - 1, index + 1)];
  const deltaX = after[0] - before[0];
  const deltaY = after[1] - before[1];
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) || 1;
  return [deltaY / length, -deltaX / length];
}

/** Moves a polyline to its left, or to its right when `offsetCells` is negative. */
export function offsetCurve(points: readonly Point[], offsetCells: number): Point[] {
  // Normals of the relaxed curve keep the offset curve from looping at tight bends.
  const relaxed = relaxCurve(relaxCurve(points));
  return relaxed.map(([x, y], index) => {
    const [normalX, normalY] = getLeftNormal(relaxed, index);
    return [x + normalX * offsetCells, y + normalY * offsetCells];
  });
}
