import { POLL_INTERVAL_MASK } from '@generation/polling';
import { isWrapped, type MapGrid } from '@model/geometry';

/** Marks a cell that needs a county and has none yet. */
export const UNCLAIMED = -2;

/** A large prime. Multiplying a cell index by it scatters the choice of the next cell. */
const SCATTER_FACTOR = 7919;

export interface CountyLayer {
  grid: MapGrid;
  countyIds: Int32Array;
  /** Set in a region only. */
  provinceIds: Int32Array | undefined;
  /** The queue of cells from which counties spread. */
  frontier: Int32Array;
  throwIfCancelled: () => void;
}

/**
 * Grows counties from the first `sourceCount` cells of `frontier` over the adjoining
 * `UNCLAIMED` cells of the same province. It takes cells from anywhere in the older half of the
 * queue, because a strict order leaves ruler-straight borders.
 */
export function spreadCounties(
  { grid, countyIds, provinceIds, frontier, throwIfCancelled }: CountyLayer,
  sourceCount: number,
): void {
  const { width } = grid;
  const seamOffset = isWrapped(grid) ? width - 1 : 0;
  let cellCount = sourceCount;
  const claimCell = (source: number, cell: number): void => {
    if (provinceIds && provinceIds[cell] !== provinceIds[source]) return;
    countyIds[cell] = countyIds[source];
    frontier[cellCount++] = cell;
  };
  let cell = 0;
  for (let head = 0; head < cellCount; head++) {
    if ((head & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const index = head + ((cell * SCATTER_FACTOR) % (((cellCount - head) >> 1) + 1));
    cell = frontier[index];
    frontier[index] = frontier[head];
    const x = cell % width;
    const west = x > 0 ? cell - 1 : cell + seamOffset;
    const east = x < width - 1 ? cell + 1 : cell - seamOffset;
    if (countyIds[west] === UNCLAIMED) claimCell(cell, west);
    if (countyIds[east] === UNCLAIMED) claimCell(cell, east);
    if (countyIds[cell - width] === UNCLAIMED) claimCell(cell, cell - width);
    if (countyIds[cell + width] === UNCLAIMED) claimCell(cell, cell + width);
  }
}
