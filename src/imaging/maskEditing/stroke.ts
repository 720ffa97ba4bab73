import { clamp, sumBy, windowed } from 'es-toolkit';

import { getPointDistance, interpolatePoints } from '@grid/points';
import type { GridSize, Point } from '@model/geometry';

import { findIndices } from '../morphology';

const SMOOTHING_ITERATION_COUNT = 2;
/** A stroke is a loop only when it is this many times longer than the gap between its ends. */
const MIN_LOOP_LENGTH_RATIO = 8;

/** Chaikin's corner cutting, which rounds the polygon of touch samples. The ends stay fixed. */
export function smoothStroke(points: Point[]): Point[] {
  let smoothed = points;
  for (let iteration = 0; iteration < SMOOTHING_ITERATION_COUNT; iteration++) {
    const cutPoints = windowed(smoothed, 2).flatMap(([from, to]) => [
      interpolatePoints(from, to, 1 / 4),
      interpolatePoints(from, to, 3 / 4),
    ]);
    smoothed = [points[0], ...cutPoints, points[points.length - 1]];
  }
  return smoothed;
}

/** Joins the ends of a loop that the finger left open by at most `maxGap` cells. */
export function closeLoop(points: Point[], maxGap: number): Point[] {
  const gap = getPointDistance(points[0], points[points.length - 1]);
  const length = sumBy(windowed(points, 2), ([from, to]) => getPointDistance(from, to));
  return gap <= maxGap && length > gap * MIN_LOOP_LENGTH_RATIO ? [...points, points[0]] : points;
}

/** Indices of the cells whose centres lie within `radius` of the polyline, each once. */
export function rasterizeStroke(
  { width, height }: GridSize,
  points: Point[],
  radius: number,
): number[] {
  const isCovered = new Uint8Array(width * height);
  function coverDisc([centerX, centerY]: Point): void {
    const lastY = Math.min(height - 1, centerY + radius - 0.5);
    for (let y = Math.max(0, Math.ceil(centerY - radius - 0.5)); y <= lastY; y++) {
      const halfChord = Math.sqrt(Math.max(0, radius ** 2 - (y + 0.5 - centerY) ** 2));
      const left = clamp(Math.round(centerX - halfChord), 0, width);
      const right = clamp(Math.round(centerX + halfChord), 0, width);
      isCovered.fill(1, y * width + left, y * width + right);
    }
  }

  // At this spacing the outline of the discs departs from the true stroke by an eighth of a cell.
  const discSpacing = Math.sqrt(radius);
  coverDisc(points[0]);
  for (const [from, to] of windowed(points, 2)) {
    const discCount = Math.ceil(getPointDistance(from, to) / discSpacing);
    for (let step = 1; step <= discCount; step++)
      coverDisc(interpolatePoints(from, to, step / discCount));
  }

  return findIndices(isCovered, 1);
}
