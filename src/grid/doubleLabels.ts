import type { MapGrid } from '@model/geometry';

import { resolveColumn } from './neighbors';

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
    let west = labels[rowStart + resolveColumn(grid, -1)];
    let own = labels[rowStart];
    const topStart = 4 * rowStart;
    const bottomStart = topStart + 2 * width;
    // Runs of cells that lie on no border are filled at once, when the run ends.
    let runStart = 0;
    const fillRun = (label: number, runEnd: number): void => {
      doubled.fill(label, topStart + 2 * runStart, topStart + 2 * runEnd);
      doubled.fill(label, bottomStart + 2 * runStart, bottomStart + 2 * runEnd);
    };
    for (let column = 0; column < width; column++) {
      const east = labels[rowStart + (column + 1 < width ? column + 1 : columnAfterLast)];
      const north = labels[northStart + column];
      const south = labels[southStart + column];
      if (own !== west || own !== east || own !== north || own !== south) {
        if (column > runStart) fillRun(west, column);
        runStart = column + 1;
        const top = topStart + 2 * column;
        const bottom = bottomStart + 2 * column;
        doubled[top] = chooseLabel(own, west, north, top);
        doubled[top + 1] = chooseLabel(own, east, north, top + 1);
        doubled[bottom] = chooseLabel(own, west, south, bottom);
        doubled[bottom + 1] = chooseLabel(own, east, south, bottom + 1);
      }
      west = own;
      own = east;
    }
    fillRun(west, width);
    throwIfCancelled?.();
  }
  return doubled;
}
