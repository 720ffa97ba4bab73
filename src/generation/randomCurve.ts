import type { Point } from '@model/geometry';
import { cos, sin } from '@model/portableMath';

import type { Random } from './random';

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
