import type { GridSize } from '@model/geometry';

import { createNeighborOffsets } from './neighbors';

export interface Component {
  /** The class that all cells of the component share. */
  value: number;
  cellCount: number;
  touchesEdge: boolean;
}

const UNLABELED = -1;

/** Finds the connected groups of cells of equal class. `labels` holds indices into `components`. */
export function labelComponents(
  size: GridSize,
  classes: Uint8Array,
  connectivity: 4 | 8,
): { labels: Int32Array; components: Component[] } {
  const { width, height } = size;
  const cellCount = width * height;
  const offsetsByColumn = createNeighborOffsets({ kmPerCell: 1, ...size });
  const labels = new Int32Array(cellCount).fill(UNLABELED);
  const queue = new Int32Array(cellCount);
  const components: Component[] = [];
  for (let start = 0; start >= 0; start = labels.indexOf(UNLABELED, start)) {
    const label = components.length;
    const value = classes[start];
    let queueLength = 1;
    queue[0] = start;
    labels[start] = label;
    for (let queueIndex = 0; queueIndex < queueLength; queueIndex++) {
      const index = queue[queueIndex];
      const offsets = offsetsByColumn[index % width];
      for (let direction = 0; direction < connectivity; direction++) {
        const neighbor = index + offsets[direction];
        if (labels[neighbor] === UNLABELED && classes[neighbor] === value) {
          labels[neighbor] = label;
          queue[queueLength++] = neighbor;
        }
      }
    }
    components.push({ value, cellCount: queueLength, touchesEdge: false });
  }
  for (let row = 0; row < height; row++) {
    const columnStep = row === 0 || row === height - 1 ? 1 : Math.max(1, width - 1);
    for (let column = 0; column < width; column += columnStep) {
      components[labels[row * width + column]].touchesEdge = true;
    }
  }
  return { labels, components };
}
