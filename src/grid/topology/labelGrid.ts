import type { GridSize } from '@model/geometry';

import type { Vertex } from '../polyline';

/**
 * A label for each cell, with one cell of padding on every side so that tracing needs no bounds
 * checks. A corner has the index of the cell to its lower right.
 */
export interface LabelGrid {
  labels: Int32Array;
  stride: number;
  /** By direction (east, south, west, north), the offset from a corner to the next corner. */
  stepOffsets: number[];
  /** By direction, the offset from a corner to the cell on the left of the edge that leaves it. */
  leftOffsets: number[];
  rightOffsets: number[];
}

export const DIRECTION_COUNT = 4;
export const SOUTH = 1;
export const DIRECTION_X = [1, 0, -1, 0];
export const DIRECTION_Y = [0, 1, 0, -1];

export function createLabelGrid({ width, height }: GridSize, initialLabel: number): LabelGrid {
  const stride = width + 2;
  return {
    labels: new Int32Array(stride * (height + 2)).fill(initialLabel),
    stride,
    stepOffsets: [1, stride, -1, -stride],
    leftOffsets: [-stride, 0, -1, -stride - 1],
    rightOffsets: [0, -1, -stride - 1, -stride],
  };
}

/** Index of the cell (x, y) in `labels`, which is also the index of its top left corner. */
export function getPaddedIndex({ stride }: LabelGrid, x: number, y: number): number {
  return (y + 1) * stride + x + 1;
}

export function getCornerPosition({ stride }: LabelGrid, corner: number): Vertex {
  const column = corner % stride;
  return { x: column - 1, y: (corner - column) / stride - 1 };
}
