import { getCellWidthKm, isWrapped, type MapGrid } from '@model/geometry';

import { resolveColumn } from './neighbors';

/** The eight-neighbour chamfer distance from each cell to the nearest cell set in `isSource`. */
export function computeDistanceKm(grid: MapGrid, isSource: Uint8Array): Float32Array {
  const cellCount = isSource.length;
  const distances = new Float32Array(cellCount);
  for (let index = 0; index < cellCount; index++) distances[index] = isSource[index] ? 0 : Infinity;
  // The second round carries distances across the antimeridian.
  const roundCount = isWrapped(grid) ? 2 : 1;
  for (let round = 0; round < roundCount; round++) {
    sweepDistances(grid, distances, 1);
    sweepDistances(grid, distances, -1);
  }
  return distances;
}

/** Relaxes each cell from the neighbours that precede it in the direction `step`. */
function sweepDistances(grid: MapGrid, distances: Float32Array, step: 1 | -1): void {
  const { width, height, kmPerCell } = grid;
  const firstRow = step > 0 ? 0 : height - 1;
  const firstColumn = step > 0 ? 0 : width - 1;
  const lastColumn = width - 1 - firstColumn;
  const columnAfterLast = resolveColumn(grid, lastColumn + step);
  for (let row = firstRow; row >= 0 && row < height; row += step) {
    const widthKm = getCellWidthKm(grid, row + 0.5);
    const diagonalKm = Math.sqrt(widthKm * widthKm + kmPerCell * kmPerCell);
    const rowStart = row * width;
    const previousRowStart = row === firstRow ? rowStart : rowStart - step * width;
    let previousColumn = resolveColumn(grid, firstColumn - step);
    for (let column = firstColumn; column >= 0 && column < width; column += step) {
      if (distances[rowStart + column] > 0) {
        const nextColumn = column === lastColumn ? columnAfterLast : column + step;
        distances[rowStart + column] = Math.min(
          distances[rowStart + column],
          distances[rowStart + previousColumn] + widthKm,
          distances[previousRowStart + column] + kmPerCell,
          distances[previousRowStart + previousColumn] + diagonalKm,
          distances[previousRowStart + nextColumn] + diagonalKm,
        );
      }
      previousColumn = column;
    }
  }
}
