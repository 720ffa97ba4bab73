import { isWrapped, type MapGrid } from '@model/geometry';

export const ORTHOGONAL_NEIGHBOR_COUNT = 4;
export const NEIGHBOR_COUNT = 8;

/**
 * By column, the index offsets of a cell's neighbours, the four orthogonal ones first. A neighbour
 * beyond the side of a grid that does not wrap has offset 0. One beyond the top or bottom has an
 * index outside the layer, where a typed array reads undefined.
 */
export function createNeighborOffsets(grid: MapGrid): Int32Array[] {
  const { width } = grid;
  const createOffsets = (west: number, east: number): Int32Array => {
    const diagonals = [west, east].flatMap((side) =>
      side ? [side - width, side + width] : [0, 0],
    );
    return Int32Array.from([west, east, -width, width, ...diagonals]);
  };
  const wrapOffset = isWrapped(grid) ? width - 1 : 0;
  const offsetsByColumn = new Array<Int32Array>(width).fill(createOffsets(-1, 1));
  offsetsByColumn[0] = createOffsets(wrapOffset, 1);
  offsetsByColumn[width - 1] = createOffsets(-1, -wrapOffset);
  return offsetsByColumn;
}

/** The column that stands for `column`, which may lie outside the grid: wrapped or clamped. */
export function resolveColumn(grid: MapGrid, column: number): number {
  const { width } = grid;
  if (column >= 0 && column < width) return column;
  if (isWrapped(grid)) return ((column % width) + width) % width;
  return column < 0 ? 0 : width - 1;
}
