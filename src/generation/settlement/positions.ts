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

/** Records the cells that are too near something already placed. */
export interface ExclusionMask {
  isExcluded: (position: Position) => boolean;
  /** Excludes the cells nearer than `radiusCells` cell heights to the cell of `position`. */
  excludeAround: (position: Position, radiusCells: number) => void;
}

export function createExclusionMask(grid: MapGrid): ExclusionMask {
  const { width, height } = grid;
  const cellAspects = getCellAspects(grid);
  const isGridWrapped = isWrapped(grid);
  const mask = new Uint8Array(width * height);
  const fillRow = (row: number, start: number, end: number): void => {
    mask.fill(1, row * width + Math.max(start, 0), row * width + Math.min(end, width));
  };
  return {
    isExcluded: ({ x, y }) => mask[Math.floor(y) * width + Math.floor(x)] === 1,
    excludeAround: ({ x, y }, radiusCells) => {
      const centerColumn = Math.floor(x);
      const centerRow = Math.floor(y);
      const rowReach = Math.ceil(radiusCells) - 1;
      const lastRow = Math.min(centerRow + rowReach, height - 1);
      for (let row = Math.max(centerRow - rowReach, 0); row <= lastRow; row++) {
        const deltaY = row - centerRow;
        const halfChord = Math.sqrt(radiusCells * radiusCells - deltaY * deltaY);
        const reach = Math.ceil(halfChord / Math.min(cellAspects[row], 1)) - 1;
        const start = centerColumn - reach;
        const end = centerColumn + reach + 1;
        fillRow(row, start, end);
        if (isGridWrapped && start < 0) fillRow(row, start + width, width);
        if (isGridWrapped && end > width) fillRow(row, 0, end - width);
      }
    },
  };
}
