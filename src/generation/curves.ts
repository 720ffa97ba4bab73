import { getCellIndex, type GridSize, type Point } from '@model/geometry';
import { cos, sin } from '@model/portableMath';

import type { Random } from './random';
import type { ModeSetup } from './types';

/** Share of its curvature that a curve keeps from one step to the next. */
const CURVATURE_MEMORY = 0.8;

export interface CurveOptions {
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
  return points.map(([x, y], index) => {
    const [normalX, normalY] = getLeftNormal(points, index);
    return [x + normalX * offsetCells, y + normalY * offsetCells];
  });
}
