import type { GridSize, Point } from '@model/geometry';

import { convertToPoint, smoothVertices } from '../polyline';
import { createLabelGrid, getCornerPosition, getPaddedIndex } from './labelGrid';
import { traceBoundaries } from './traceBoundaries';

export interface LabelArc {
  /** The greater of the two labels. */
  leftLabel: number;
  rightLabel: number;
  /** From junction to junction, or a ring whose last point repeats the first. */
  points: Point[];
}

const PADDING_LABEL = -1;

/** The smoothed lines between cells of different non-negative `labels`, without the grid's edge. */
export function traceArcs(
  size: GridSize,
  labels: Uint8Array | Uint16Array | Int32Array,
): LabelArc[] {
  const { width, height } = size;
  const grid = createLabelGrid(size, PADDING_LABEL);
  const paddedLabels = grid.labels;
  const changeIndices: number[] = [];
  for (let y = 0; y < height; y++) {
    const rowStart = getPaddedIndex(grid, 0, y);
    paddedLabels.set(labels.subarray(y * width, (y + 1) * width), rowStart);
    for (let index = rowStart; index <= rowStart + width; index++) {
      if (paddedLabels[index] !== paddedLabels[index - 1]) changeIndices.push(index);
    }
  }

  const arcs: LabelArc[] = [];
  traceBoundaries(
    grid,
    changeIndices,
    () => true,
    ({ leftLabel, rightLabel, startCorner, endCorner, isRing, midpoints }) => {
      if (rightLabel === PADDING_LABEL) return;
      const vertices = isRing
        ? midpoints.concat(midpoints[0])
        : [getCornerPosition(grid, startCorner)].concat(
            midpoints,
            getCornerPosition(grid, endCorner),
          );
      arcs.push({ leftLabel, rightLabel, points: smoothVertices(vertices).map(convertToPoint) });
    },
  );
  return arcs;
}
