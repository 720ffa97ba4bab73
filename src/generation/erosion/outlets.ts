import { isWrapped, type MapGrid } from '@model/geometry';

import type { Level } from './level';

interface SeaScan {
  /** Sea cells above the level's floor. */
  shelfIndices: number[];
  /** Cells from which water can leave: beside the deep sea, or on the edge of the grid. */
  outletIndices: number[];
}

/** Finds where routing starts, and calls `onDeepRun` with each run of cells at or below the floor. */
export function scanSea(
  { grid, elevation, floorM }: Level,
  onDeepRun: (startIndex: number, endIndex: number) => void,
  throwIfCancelled: () => void,
): SeaScan {
  const { width, height } = grid;
  const shelfIndices: number[] = [];
  const outletIndices = getEdgeIndices(grid);
  let index = 0;
  for (let rowEnd = width; rowEnd <= width * height; rowEnd += width) {
    while (index < rowEnd) {
      const deepStart = index;
      while (index < rowEnd && elevation[index] <= floorM) index++;
      onDeepRun(deepStart, index);
      if (index > deepStart && index < rowEnd) outletIndices.push(index);
      for (; index < rowEnd; index++) {
        const elevationM = elevation[index];
        if (elevationM <= floorM) break;
        if (elevationM <= 0) shelfIndices.push(index);
        if (elevation[index - width] <= floorM || elevation[index + width] <= floorM)
          outletIndices.push(index);
      }
      if (index < rowEnd) outletIndices.push(index - 1);
    }
    throwIfCancelled();
  }
  return { shelfIndices, outletIndices };
}

function getEdgeIndices(grid: MapGrid): number[] {
  const { width, height } = grid;
  const indices: number[] = [];
  for (let column = 0; column < width; column++) {
    indices.push(column, (height - 1) * width + column);
  }
  if (isWrapped(grid)) return indices;
  for (let row = 1; row < height - 1; row++) indices.push(row * width, (row + 1) * width - 1);
  return indices;
}
