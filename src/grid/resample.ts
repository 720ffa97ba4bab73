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
  // An output cell lies a quarter of a cell from one centre, hence the weights 3/4 and 1/4.
  const blendRows = (nearStart: number, farStart: number, column: number): number =>
    0.75 * field[nearStart + column] + 0.25 * field[farStart + column];
  // Two output rows lie between the centres of `row - 1` and `row`. At an edge, they coincide.
  for (let row = 0; row <= height; row++) {
    throwIfCancelled?.();
    const northStart = Math.max(row - 1, 0) * width;
    const southStart = Math.min(row, height - 1) * width;
    let topIndex = Math.max(2 * row - 1, 0) * 2 * width;
    let bottomIndex = Math.min(2 * row, 2 * height - 1) * 2 * width;
    let topLeft = blendRows(northStart, southStart, 0);
    let bottomLeft = blendRows(southStart, northStart, 0);
    doubled[topIndex] =
      0.75 * topLeft + 0.25 * blendRows(northStart, southStart, columnBeforeFirst);
    doubled[bottomIndex] =
      0.75 * bottomLeft + 0.25 * blendRows(southStart, northStart, columnBeforeFirst);
    for (let column = 1; column < width; column++) {
      const north = field[northStart + column];
      const south = field[southStart + column];
      const topRight = 0.75 * north + 0.25 * south;
      const bottomRight = 0.75 * south + 0.25 * north;
      const topStep = 0.25 * (topRight - topLeft);
      const bottomStep = 0.25 * (bottomRight - bottomLeft);
      topIndex += 2;
      bottomIndex += 2;
      doubled[topIndex - 1] = topLeft + topStep;
      doubled[topIndex] = topRight - topStep;
      doubled[bottomIndex - 1] = bottomLeft + bottomStep;
      doubled[bottomIndex] = bottomRight - bottomStep;
      topLeft = topRight;
      bottomLeft = bottomRight;
    }
    doubled[topIndex + 1] =
      0.75 * topLeft + 0.25 * blendRows(northStart, southStart, columnAfterLast);
    doubled[bottomIndex + 1] =
      0.75 * bottomLeft + 0.25 * blendRows(southStart, northStart, columnAfterLast);
  }
  return doubled;
}

/** Averages each block of 2×2 cells. */
export function halveField({ width, height }: MapGrid, field: ArrayLike<number>): Float32Array {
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
