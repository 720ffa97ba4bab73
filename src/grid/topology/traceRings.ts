import type { GridSize, Point } from '@model/geometry';
import { rankByScore } from '@model/ranking';

import { getSignedArea, smoothVertices } from '../polyline';
import { createLabelGrid, getPaddedIndex } from './labelGrid';
import { traceBoundaries } from './traceBoundaries';

const OUTSIDE_LABEL = 0;
const INSIDE_LABEL = 1;

function getExtent(values: number[]): { start: number; length: number } {
  const start = values.reduce((first, second) => Math.min(first, second));
  return { start, length: values.reduce((first, second) => Math.max(first, second)) - start + 1 };
}

/**
 * Smooth closed rings around a set of cells and its holes, largest first. Cells that touch at a
 * corner share a ring. Only the bounding box of the set is allocated.
 */
export function traceRings({ width }: GridSize, cellIndices: ArrayLike<number>): Point[][] {
  if (cellIndices.length === 0) return [];
  const columns = Array.from(cellIndices, (cellIndex) => cellIndex % width);
  const rows = Array.from(cellIndices, (cellIndex) => Math.floor(cellIndex / width));
  const xExtent = getExtent(columns);
  const yExtent = getExtent(rows);
  const grid = createLabelGrid({ width: xExtent.length, height: yExtent.length }, OUTSIDE_LABEL);
  const paddedIndices = columns.map((column, index) =>
    getPaddedIndex(grid, column - xExtent.start, rows[index] - yExtent.start),
  );
  paddedIndices.forEach((index) => {
    grid.labels[index] = INSIDE_LABEL;
  });

  // Two labels make no junction, so the western edges are enough to find every ring.
  const westEdgeIndices = paddedIndices.filter((index) => grid.labels[index - 1] === OUTSIDE_LABEL);
  const rings: Point[][] = [];
  traceBoundaries(
    grid,
    westEdgeIndices,
    () => true,
    ({ midpoints }) => {
      const points = smoothVertices([...midpoints, midpoints[0]]).map(({ x, y }): Point => [
        x + xExtent.start,
        y + yExtent.start,
      ]);
      rings.push(points);
    },
  );
  return rankByScore(rings, (ring) => Math.abs(getSignedArea(ring)));
}
