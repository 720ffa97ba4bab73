import { getCellAspect, isWrapped, type MapGrid } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';

import type { Position } from './types';

/** Unit vectors in eight directions. */
export const COMPASS_STEPS = [-1, 1].flatMap((sign) => [
  { x: sign, y: 0 },
  { x: 0, y: sign },
  { x: sign * Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: sign * Math.SQRT1_2, y: -Math.SQRT1_2 },
]);

/** Exceeds the width of any grid. */
const KEY_ROW_LENGTH = 4096;

/** A number for the cell that holds a position. Unlike an index, it needs no grid. */
export function getCellKey(x: number, y: number): number {
  return Math.floor(y) * KEY_ROW_LENGTH + Math.floor(x);
}

/** `getCellAspect` by row. */
export const getCellAspects = memoizeByIdentity((grid: MapGrid): number[] =>
  Array.from({ length: grid.height }, (_, y) => getCellAspect(grid, y + 0.5)),
);

export type DistanceMetric = (from: Position, to: Position) => number;

/**
 * Measures in cell heights, on a plane that touches the map between the two positions. Placement
 * compares too many distances to afford the sines of `getDistanceKm`.
 */
export function createDistanceMetric(grid: MapGrid): DistanceMetric {
  const cellAspects = getCellAspects(grid);
  const period = isWrapped(grid) ? grid.width : Infinity;
  return (from, to) => {
    const columnCount = from.x > to.x ? from.x - to.x : to.x - from.x;
    const shortestCount = columnCount > period / 2 ? period - columnCount : columnCount;
    const deltaX = shortestCount * cellAspects[(from.y + to.y) >> 1];
    const deltaY = to.y - from.y;
    return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  };
}
