import { NO_RECEIVER, type Drainage } from '../types';
import { findDescent } from './descent';
import type { Level } from './level';
import { drainPits } from './pits';

/** The rise of a filled depression, per cell of the full grid. */
const FILL_RISE_M = 0.2;

/**
 * Drains every cell above `level.floorM` to the deep sea, an enclosed sea, a fixed cell or the
 * edge of the grid. Depressions in `level.elevation` are filled, as sediment would fill them.
 * Only the few pits need a priority queue, which makes this faster than flooding the whole grid.
 */
export function routeDrainage(level: Level, throwIfCancelled: () => void): Drainage {
  const descent = findDescent(level, throwIfCancelled);
  drainPits(level, descent, throwIfCancelled);
  const { receivers } = descent;
  return { receivers, order: orderAndFillCells(level, receivers, throwIfCancelled) };
}

/** Lists each cell after its receiver, and raises it above that receiver where it is not. */
function orderAndFillCells(
  { grid, elevation, floorM, cellSize }: Level,
  receivers: Int32Array,
  throwIfCancelled: () => void,
): Int32Array {
  const { width, height } = grid;
  const order = new Int32Array(width * height);
  const isListed = new Uint8Array(width * height);
  const fillRiseM = FILL_RISE_M * cellSize;
  const path: number[] = [];
  let orderLength = 0;
  for (let rowEnd = width; rowEnd <= width * height; rowEnd += width) {
    throwIfCancelled();
    for (let start = rowEnd - width; start < rowEnd; start++) {
      if (elevation[start] <= floorM || isListed[start]) continue;
      let pathLength = 0;
      let index = start;
      do {
        isListed[index] = 1;
        path[pathLength++] = index;
        index = receivers[index];
      } while (index !== NO_RECEIVER && !isListed[index] && elevation[index] > floorM);

      let receiverM = index === NO_RECEIVER ? floorM : elevation[index];
      while (pathLength > 0) {
        index = path[--pathLength];
        order[orderLength++] = index;
        if (elevation[index] <= receiverM) {
          const filledM = receiverM + fillRiseM;
          // Sediment fills a basin of the shelf, but raises no land out of it.
          elevation[index] = receiverM <= 0 && filledM > 0 ? receiverM : filledM;
        }
        receiverM = elevation[index];
      }
    }
  }
  return order.subarray(0, orderLength);
}
