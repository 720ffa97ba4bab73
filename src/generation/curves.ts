import { range } from 'es-toolkit';

import { getCellIndex, type GridSize, type Point } from '@model/geometry';
import { cos, sin } from '@model/portableMath';

import type { Random } from './random';
import type { ModeSetup } from './types';

/** Share of its curvature that a curve keeps from one step to the next. */
const CURVATURE_MEMORY = 0.8;

interface CurveOptions {
  start: Point;
  headingRad: number;
  stepCount: number;
  stepCells: number;
  /** The largest random change of curvature in one step. */
  turnRad: number;
}

/** A random walk whose curvature changes slowly, so that it runs in long arcs. */
export function createRandomCurve(random: Random, options: CurveOptions): Point[] {
  const { start, stepCount, stepCells, turnRad } = options;
  const points = [start];
  let { headingRad } = options;
  let curvatureRad = random.nextInRange(-turnRad, turnRad);
  for (let step = 0; step < stepCount; step++) {
    const [x, y] = points[step];
    points.push([x + stepCells * cos(headingRad), y + stepCells * sin(headingRad)]);
    curvatureRad = CURVATURE_MEMORY * curvatureRad + random.nextInRange(-turnRad, turnRad);
    headingRad += curvatureRad;
  }
  return points;
}

export function getCellCenter({ width }: GridSize, cellIndex: number): Point {
  return [(cellIndex % width) + 0.5, Math.floor(cellIndex / width) + 0.5];
}

/** The cell of the coarse grid that holds a cell of the full grid. */
export function getCoarseIndex({ grid, coarseGrid }: ModeSetup, cellIndex: number): number {
  const [x, y] = scalePoint(getCellCenter(grid, cellIndex), coarseGrid.width / grid.width);
  return getCellIndex(coarseGrid, x, y);
}

export function scalePoint(point: Point, factor: number): Point {
  return [point[0] * factor, point[1] * factor];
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

/** Evenly spaced points, about `spacingCells` apart, from the first of `points` to the last. */
export function resampleCurve(points: readonly Point[], spacingCells: number): Point[] {
  const distances = [0];
  points.slice(1).forEach(([x, y], index) => {
    const deltaX = x - points[index][0];
    const deltaY = y - points[index][1];
    distances.push(distances[index] + Math.sqrt(deltaX * deltaX + deltaY * deltaY));
  });
  const length = distances[distances.length - 1];
  const stepCount = Math.max(1, Math.round(length / spacingCells));
  let end = 1;
  return range(stepCount + 1).map((step) => {
    const distance = length * (step / stepCount);
    while (distances[end] < distance) end++;
    const share = (distance - distances[end - 1]) / (distances[end] - distances[end - 1] || 1);
    return mixPoints(points[end - 1], points[end], share);
  });
}

/** Moves each inner point to the mean of itself and its neighbours. */
export function relaxCurve(points: readonly Point[]): Point[] {
  return points.map((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    return isEnd
      ? point
      : mixPoints(mixPoints(points[index - 1], points[index + 1], 1 / 2), point, 1 / 3);
  });
}

function mixPoints(from: Point, to: Point, share: number): Point {
  return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
}
