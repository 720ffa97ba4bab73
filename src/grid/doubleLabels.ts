import type { MapGrid } from '@model/geometry';

import { resolveColumn } from './neighbors';
import { findLastRunColumns } from './runs';

/**
 * Doubles the width and height of a layer of categories, and rounds the corners of its borders.
 * `isShifted` decides whether any other new cell on a border takes the label from across it.
 */
export function doubleLabels(
  grid: MapGrid,
  labels: Uint16Array,
  isShifted: (cellIndex: number) => boolean,
  throwIfCancelled?: () => void,
): Uint16Array {
  const { width, height } = grid;
  const doubled = new Uint16Array(width * height * 4);
  const lastRunColumns = findLastRunColumns(grid, labels);
  const columnBeforeFirst = resolveColumn(grid, -1);
  const columnAfterLast = resolveColumn(grid, width);
  const chooseLabel = (
    own: number,
    horizontal: number,
    vertical: number,
    index: number,
  ): number => {
    if (horizontal === vertical) return horizontal;
    if (!isShifted(index)) return own;
    return horizontal === own ? vertical : horizontal;
  };
  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    const northStart = row > 0 ? rowStart - width : rowStart;
    const southStart = row < height - 1 ? rowStart + width : rowStart;
    let west = labels[rowStart + columnBeforeFirst];
    let column = 0;
    while (column < width) {
      const own = labels[rowStart + column];
      const east = labels[rowStart + (column + 1 < width ? column + 1 : columnAfterLast)];
      const north = labels[northStart + column];
      const south = labels[southStart + column];
      const top = 4 * rowStart + 2 * column;
      const bottom = top + 2 * width;
      if (own === west && own === east && own === north && own === south) {
        // No cell lies on a border until the run ends in this row or in one beside it.
        const nextColumn = Math.min(
          lastRunColumns[rowStart + column],
          lastRunColumns[northStart + column] + 1,
          lastRunColumns[southStart + column] + 1,
        );
        const cellCount = Math.max(1, nextColumn - column);
        doubled.fill(own, top, top + 2 * cellCount);
        doubled.fill(own, bottom, bottom + 2 * cellCount);
        column += cellCount;
      } else {
        doubled[top] = chooseLabel(own, west, north, top);
        doubled[top + 1] = chooseLabel(own, east, north, top + 1);
        doubled[bottom] = chooseLabel(own, west, south, bottom);
        doubled[bottom + 1] = chooseLabel(own, east, south, bottom + 1);
        column++;
      }
      west = own;
    }
    throwIfCancelled?.();
  }
  return doubled;
}
