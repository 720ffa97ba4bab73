import { range } from 'es-toolkit';

import { getPointDistance, interpolatePoints } from '@grid/points';
import { getCellIndex, getDistanceKm, type Point } from '@model/geometry';
import { isDryLand } from '@model/water';
import type { WorldMap } from '@model/worldMap';

export interface PathProfile {
  lengthKm: number;
  ascentM: number;
}

/** Reads the ground at `points` only, since a road's points follow its gradient. */
export function getPathProfile({ grid, terrain }: WorldMap, points: readonly Point[]): PathProfile {
  const elevations = points.map(
    (point) => terrain.layers.elevation[getCellIndex(grid, point[0], point[1])],
  );
  const profile = { lengthKm: 0, ascentM: 0 };
  for (let index = 1; index < points.length; index++) {
    profile.lengthKm += getDistanceKm(grid, points[index - 1], points[index]);
    profile.ascentM += Math.max(0, elevations[index] - elevations[index - 1]);
  }
  return profile;
}

/** The straight line with a point in every cell, or undefined if it meets the sea or a lake. */
export function findOverlandPath(map: WorldMap, from: Point, to: Point): Point[] | undefined {
  const stepCount = Math.max(1, Math.ceil(getPointDistance(from, to)));
  const points = range(stepCount + 1).map((step) => interpolatePoints(from, to, step / stepCount));
  const isDry = points.every((point) =>
    isDryLand(map.terrain.layers, map.seaLevel, getCellIndex(map.grid, point[0], point[1])),
  );
  return isDry ? points : undefined;
}
