import { isWrapped, type MapGrid } from '@model/geometry';

import { getCellAspects } from './positions';
import type { Position } from './types';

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
