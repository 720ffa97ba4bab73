import { scalePoint } from '@grid/points';
import { getCellCenter, getCellIndex } from '@model/geometry';

import type { ModeSetup } from './types';

/** The cell of the coarse grid that holds a cell of the full grid. */
export function getCoarseIndex({ grid, coarseGrid }: ModeSetup, cellIndex: number): number {
  const [x, y] = scalePoint(getCellCenter(grid, cellIndex), coarseGrid.width / grid.width);
  return getCellIndex(coarseGrid, x, y);
}
