import { clamp, memoize, range } from 'es-toolkit';

import { resolveColumn } from '@grid/neighbors';
import { sampleField } from '@grid/resample';
import type { GridSize, MapGrid, Point, Rect } from '@model/geometry';
import type { ExcerptLayout } from '@model/planetExcerpt';

/** By cell of the excerpt, the index of the planet's cell. */
export function listPlanetIndices({
  planetGrid,
  grid,
  originX,
  originY,
}: ExcerptLayout): Int32Array {
  const { width, height } = grid;
  const columns = range(width).map((column) => resolveColumn(planetGrid, originX + column));
  const rows = range(height).map((row) => clamp(originY + row, 0, planetGrid.height - 1));
  return new Int32Array(width * height).map(
    (_, index) => rows[(index / width) | 0] * planetGrid.width + columns[index % width],
  );
}

/** Converts a point of the planet to the region's cells. The result may lie outside the region. */
export function convertToRegion(layout: ExcerptLayout, [x, y]: Point): Point {
  const { planetGrid, grid, originX, originY, regionRect, regionGrid } = layout;
  const wrapCount = Math.round((x - originX - grid.width / 2) / planetGrid.width);
  const excerptX = x - wrapCount * planetGrid.width - originX;
  return [
    ((excerptX - regionRect.x) * regionGrid.width) / regionRect.width,
    ((y - originY - regionRect.y) * regionGrid.height) / regionRect.height,
  ];
}

/** The height of a planet cell in region cells. */
export function getMagnification({ regionGrid, regionRect }: ExcerptLayout): number {
  return regionGrid.height / regionRect.height;
}

/**
 * Where each column and row of a grid of `size` samples `rect`. The outermost ones sample the edge
 * itself, so the cells on either side of an edge that two regions share get the same value.
 */
export function getSamplePositions(rect: Rect, size: GridSize): { xs: number[]; ys: number[] } {
  const listPositions = (start: number, length: number, count: number): number[] => [
    start,
    ...range(1, count - 1).map((index) => start + (length * (index + 0.5)) / count),
    start + length,
  ];
  return {
    xs: listPositions(rect.x, rect.width, size.width),
    ys: listPositions(rect.y, rect.height, size.height),
  };
}

export function scaleRect({ x, y, width, height }: Rect, factor: number): Rect {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

/** Interpolates the part `rect` of `field` onto a grid of `size`. */
export function resampleField(
  grid: MapGrid,
  field: Float32Array,
  rect: Rect,
  size: GridSize,
): Float32Array {
  const { xs, ys } = getSamplePositions(rect, size);
  const { width, height } = size;
  const resampled = new Float32Array(width * height);
  // Many output rows lie between the same two rows of `field`, so each of those is sampled once.
  const sampleRow = memoize((row: number) =>
    new Float64Array(xs).map((x) => sampleField(grid, field, x, row + 0.5)),
  );
  for (let row = 0; row < height; row++) {
    const centerY = clamp(ys[row] - 0.5, 0, grid.height - 1);
    const topRow = Math.floor(centerY);
    const shareY = centerY - topRow;
    const topSamples = sampleRow(topRow);
    const bottomSamples = sampleRow(topRow + 1);
    const start = row * width;
    for (let column = 0; column < width; column++) {
      const top = topSamples[column];
      resampled[start + column] = top + (bottomSamples[column] - top) * shareY;
    }
  }
  return resampled;
}

/** Copies the part `rect` of `labels` onto a grid of `size`, each cell from the nearest one. */
export function resampleLabels(
  grid: MapGrid,
  labels: Uint16Array,
  rect: Rect,
  size: GridSize,
): Uint16Array {
  const { xs, ys } = getSamplePositions(rect, size);
  const { width, height } = size;
  const columns = new Int32Array(xs);
  const resampled = new Uint16Array(width * height);
  for (let row = 0; row < height; row++) {
    const sourceStart = Math.floor(ys[row]) * grid.width;
    const start = row * width;
    for (let column = 0; column < width; column++) {
      resampled[start + column] = labels[sourceStart + columns[column]];
    }
  }
  return resampled;
}
