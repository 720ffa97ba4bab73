import { clamp } from 'es-toolkit';

import type { MapGrid } from '@model/geometry';

import { resolveColumn } from './neighbors';

/** The grid that covers the same area with `factor` times as many cells along each side. */
export function scaleGrid(grid: MapGrid, factor: number): MapGrid {
  return {
    ...grid,
    width: grid.width * factor,
    height: grid.height * factor,
    kmPerCell: grid.kmPerCell / factor,
  };
}

/** Interpolates `field` bilinearly onto the grid of twice the width and height. */
export function doubleField(
  grid: MapGrid,
  field: Float32Array,
  throwIfCancelled?: () => void,
): Float32Array {
  const { width, height } = grid;
  const doubled = new Float32Array(width * height * 4);
  const columnBeforeFirst = resolveColumn(grid, -1);
  const columnAfterLast = resolveColumn(grid, width);
  let outputIndex = 0;
  for (let outputRow = 0; outputRow < height * 2; outputRow++) {
    throwIfCancelled?.();
    const row = outputRow >> 1;
    const nearStart = row * width;
    const farStart = clamp(outputRow % 2 ? row + 1 : row - 1, 0, height - 1) * width;
    // An output cell lies a quarter of a cell from one centre, hence the weights 3/4 and 1/4.
    let left = 0.75 * field[nearStart] + 0.25 * field[farStart];
    const beforeFirst =
      0.75 * field[nearStart + columnBeforeFirst] + 0.25 * field[farStart + columnBeforeFirst];
    doubled[outputIndex++] = 0.75 * left + 0.25 * beforeFirst;
    for (let column = 1; column < width; column++) {
      const right = 0.75 * field[nearStart + column] + 0.25 * field[farStart + column];
      const quarterStep = 0.25 * (right - left);
      doubled[outputIndex++] = left + quarterStep;
      doubled[outputIndex++] = right - quarterStep;
      left = right;
    }
    const afterLast =
      0.75 * field[nearStart + columnAfterLast] + 0.25 * field[farStart + columnAfterLast];
    doubled[outputIndex++] = 0.75 * left + 0.25 * afterLast;
  }
  return doubled;
}

/** Averages each block of 2×2 cells. */
export function halveField({ width, height }: MapGrid, field: Float32Array): Float32Array {
  const halved = new Float32Array((width * height) / 4);
  let outputIndex = 0;
  for (let row = 0; row < height; row += 2) {
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index += 2) {
      halved[outputIndex++] =
        (field[index] + field[index + 1] + field[index + width] + field[index + width + 1]) / 4;
    }
  }
  return halved;
}

/** The widths of the grids differ by a power of two. Equal widths return `field` itself. */
export function resizeField(fromGrid: MapGrid, field: Float32Array, toGrid: MapGrid): Float32Array {
  if (fromGrid.width === toGrid.width) return field;
  return fromGrid.width < toGrid.width
    ? resizeField(scaleGrid(fromGrid, 2), doubleField(fromGrid, field), toGrid)
    : resizeField(scaleGrid(fromGrid, 1 / 2), halveField(fromGrid, field), toGrid);
}

/** The bilinear value at a position in cells, which may lie outside the grid. */
export function sampleField(grid: MapGrid, field: Float32Array, x: number, y: number): number {
  const { width, height } = grid;
  const centerY = y < 0.5 ? 0 : y > height - 0.5 ? height - 1 : y - 0.5;
  const column = Math.floor(x - 0.5);
  const row = centerY | 0;
  const shareX = x - 0.5 - column;
  const isInterior = column >= 0 && column + 1 < width;
  const left = isInterior ? column : resolveColumn(grid, column);
  const right = isInterior ? column + 1 : resolveColumn(grid, column + 1);
  const topStart = row * width;
  const bottomStart = row + 1 < height ? topStart + width : topStart;
  const top = field[topStart + left] * (1 - shareX) + field[topStart + right] * shareX;
  const bottom = field[bottomStart + left] * (1 - shareX) + field[bottomStart + right] * shareX;
  return top + (bottom - top) * (centerY - row);
}
