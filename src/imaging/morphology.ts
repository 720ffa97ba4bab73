import { range } from 'es-toolkit';

import { type Component, labelComponents } from '@grid/components';
import { createNeighborOffsets, ORTHOGONAL_NEIGHBOR_COUNT } from '@grid/neighbors';
import type { GridSize } from '@model/geometry';

export type Bit = 0 | 1;

export const NO_LABEL = -1;
/** `growLabels` neither spreads nor replaces this label. */
export const BLOCKED_LABEL = -2;

/** The structuring element. A square removes wider diagonal lines, but leaves right angles. */
type Shape = 'square' | 'disc';

/** The indices of the cells that equal `value`, in ascending order. */
export function findIndices(cells: Uint8Array | Int32Array, value: number): number[] {
  const indices: number[] = [];
  for (let index = cells.indexOf(value); index !== -1; index = cells.indexOf(value, index + 1)) {
    indices.push(index);
  }
  return indices;
}

/** The half width of the element's rows, by their distance from its centre. */
function listHalfWidths(shape: Shape, radius: number): number[] {
  return range(radius + 1).map((distance) =>
    shape === 'square'
      ? radius
      : Math.floor(Math.sqrt(radius * (radius + 1) - distance * distance)),
  );
}

/** Grows the cells that equal `value` by a `shape` of `radius`. `cells` holds only 0 and 1. */
export function dilateCells(
  { width, height }: GridSize,
  cells: Uint8Array,
  value: Bit,
  radius: number,
  shape: Shape = 'square',
): Uint8Array {
  const halfWidths = listHalfWidths(shape, radius);
  const dilated = cells.slice();
  for (let y = 0; y < height; y++) {
    const row = cells.subarray(y * width, (y + 1) * width);
    const lastY = Math.min(height - 1, y + radius);
    let runStart = row.indexOf(value);
    while (runStart !== -1) {
      const nextIndex = row.indexOf(1 - value, runStart);
      const runEnd = nextIndex === -1 ? width : nextIndex;
      for (let targetY = Math.max(0, y - radius); targetY <= lastY; targetY++) {
        const halfWidth = halfWidths[Math.abs(targetY - y)];
        const left = Math.max(0, runStart - halfWidth);
        const right = Math.min(width, runEnd + halfWidth);
        dilated.fill(value, targetY * width + left, targetY * width + right);
      }
      runStart = row.indexOf(value, runEnd);
    }
  }
  return dilated;
}

/** Morphological opening: inverts the parts of `value` that are at most `2 * radius` cells wide. */
export function removeThinParts(
  grid: GridSize,
  cells: Uint8Array,
  value: Bit,
  radius: number,
  shape?: Shape,
): Uint8Array {
  const eroded = dilateCells(grid, cells, value === 1 ? 0 : 1, radius, shape);
  return dilateCells(grid, eroded, value, radius, shape);
}

/** Joins the cells of `value` that touch only at a corner by setting a cell beside both, in place. */
export function connectDiagonals({ width, height }: GridSize, cells: Uint8Array, value: Bit): void {
  for (let y = 0; y < height - 1; y++) {
    const row = cells.subarray(y * width, (y + 1) * width);
    const nextRow = cells.subarray((y + 1) * width, (y + 2) * width);
    // Visits the cells that differ from their left neighbours.
    for (let x = row.indexOf(1 - row[0]); x !== -1; x = row.indexOf(1 - row[x], x)) {
      if (nextRow[x - 1] !== row[x] || nextRow[x] === row[x]) continue;
      nextRow[row[x] === value ? x : x - 1] = value;
    }
  }
}

/** The first cell of each of `ascendingLabels`, in one scan: labels are numbered in scan order. */
export function findFirstCells(labels: Int32Array, ascendingLabels: number[]): number[] {
  let firstIndex = 0;
  return ascendingLabels.map((label) => {
    firstIndex = labels.indexOf(label, firstIndex);
    return firstIndex;
  });
}

/** The cell indices of each component that `isSelected`, in ascending order. Fast for small ones. */
export function listComponentCells(
  { labels, components }: ReturnType<typeof labelComponents>,
  isSelected: (component: Component) => boolean,
): number[][] {
  const selectedLabels = range(components.length).filter((label) => isSelected(components[label]));
  return findFirstCells(labels, selectedLabels).map((firstIndex) => {
    const label = labels[firstIndex];
    const indices = [firstIndex];
    for (let count = 1; count < components[label].cellCount; count++) {
      indices.push(labels.indexOf(label, indices[count - 1] + 1));
    }
    return indices;
  });
}

/** Inverts the connected components, of either value, that `isSpeck` accepts. */
export function removeSpecks(
  grid: GridSize,
  cells: Uint8Array,
  isSpeck: (component: Component) => boolean,
): Uint8Array {
  const cleaned = cells.slice();
  for (const indices of listComponentCells(labelComponents(grid, cells, 4), isSpeck)) {
    indices.forEach((index) => {
      cleaned[index] = 1 - cells[index];
    });
  }
  return cleaned;
}

/** The grid that holds `valueByLabel[label]` in each cell. */
export function mapLabels(labels: ArrayLike<number>, valueByLabel: ArrayLike<number>): Uint8Array {
  const cellCount = labels.length;
  const cells = new Uint8Array(cellCount);
  for (let index = 0; index < cellCount; index++) cells[index] = valueByLabel[labels[index]];
  return cells;
}

/**
 * Gives each `NO_LABEL` cell the nearest label, in place. With `classes`, a label spreads only
 * between cells of the same class, so cells that it cannot reach stay unlabelled.
 */
export function growLabels(
  { width, height }: GridSize,
  labels: Int32Array,
  classes?: Uint8Array,
): void {
  const offsetsByColumn = createNeighborOffsets({ width, height, kmPerCell: 1 });
  const queue: number[] = [];
  for (const index of findIndices(labels, NO_LABEL)) {
    const offsets = offsetsByColumn[index % width];
    for (let direction = 0; direction < ORTHOGONAL_NEIGHBOR_COUNT; direction++) {
      if (labels[index + offsets[direction]] > NO_LABEL) queue.push(index + offsets[direction]);
    }
  }
  for (let head = 0; head < queue.length; head++) {
    const index = queue[head];
    const offsets = offsetsByColumn[index % width];
    for (let direction = 0; direction < ORTHOGONAL_NEIGHBOR_COUNT; direction++) {
      const neighbor = index + offsets[direction];
      if (labels[neighbor] !== NO_LABEL || (classes && classes[neighbor] !== classes[index]))
        continue;
      labels[neighbor] = labels[index];
      queue.push(neighbor);
    }
  }
}
