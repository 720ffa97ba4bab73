import { range } from 'es-toolkit';

import { isWrapped, type GridSize, type MapGrid } from '@model/geometry';

import { createDisjointSets } from './disjointSets';
import { findRunStarts } from './runs';

export interface Component {
  /** The class that all cells of the component share. */
  value: number;
  cellCount: number;
  touchesEdge: boolean;
}

/** Returns, for each run, the first run of its component. */
function joinRuns(
  size: GridSize | MapGrid,
  classes: Uint8Array,
  runStarts: number[],
  connectivity: 4 | 8,
): number[] {
  const { width } = size;
  const wrapsAround = 'bounds' in size && isWrapped(size);
  const runs = range(runStarts.length - 1);
  const { findRootId, joinIds } = createDisjointSets();
  const joinEqualRuns = (run: number, otherRun: number): void => {
    if (classes[runStarts[run]] === classes[runStarts[otherRun]]) joinIds(run, otherRun);
  };

  const diagonalReach = connectivity === 8 ? 1 : 0;
  let firstRunAbove = 0;
  let firstRunOfRow = 0;
  runs.forEach((run) => {
    const start = runStarts[run];
    if (start % width === 0) firstRunOfRow = run;
    if (wrapsAround && runStarts[run + 1] % width === 0) joinEqualRuns(run, firstRunOfRow);
    if (start < width) return;
    const rowStart = start - (start % width);
    const startAbove = Math.max(rowStart, start - diagonalReach) - width;
    const endAbove = Math.min(rowStart + width, runStarts[run + 1] + diagonalReach) - width;
    while (runStarts[firstRunAbove + 1] <= startAbove) firstRunAbove++;
    for (let runAbove = firstRunAbove; runStarts[runAbove] < endAbove; runAbove++) {
      joinEqualRuns(run, runAbove);
    }
  });
  return runs.map(findRootId);
}

/**
 * Finds the connected groups of cells of equal class. `labels` holds indices into `components`,
 * which are in the order of their first cells. On a grid that wraps, the ends of a row are joined.
 */
export function labelComponents(
  size: GridSize | MapGrid,
  classes: Uint8Array,
  connectivity: 4 | 8,
): { labels: Int32Array; components: Component[] } {
  const { width, height } = size;
  const runStarts = findRunStarts(size, classes);
  const labels = new Int32Array(width * height);
  const components: Component[] = [];
  joinRuns(size, classes, runStarts, connectivity).forEach((root, run) => {
    const start = runStarts[run];
    const end = runStarts[run + 1];
    if (root === run) components.push({ value: classes[start], cellCount: 0, touchesEdge: false });
    const label = root === run ? components.length - 1 : labels[runStarts[root]];
    labels.fill(label, start, end);
    components[label].cellCount += end - start;
    const isInOuterRow = start < width || start >= width * (height - 1);
    if (isInOuterRow || start % width === 0 || end % width === 0) {
      components[label].touchesEdge = true;
    }
  });
  return { labels, components };
}
