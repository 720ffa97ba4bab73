import { blurField } from '@grid/blur';
import { doubleField, halveField, scaleGrid } from '@grid/resample';
import type { MapGrid } from '@model/geometry';

/** The crust responds to the load within about twice this many cells of the halved grid. */
const FLEXURE_RADIUS_CELLS = 1;
/** Added to both mean heights, so that their ratio is stable on low ground. */
const RATIO_DAMPING_M = 30;

/** The regional mean height of the land, on the halved grid. */
export function getMeanHeights(grid: MapGrid, elevation: Float32Array): Float32Array {
  const landHeights = halveField(
    grid,
    elevation.map((height) => (height > 0 ? height : 0)),
  );
  return blurField(scaleGrid(grid, 1 / 2), landHeights, FLEXURE_RADIUS_CELLS);
}

/**
 * Isostatic rebound: scales the land back to `targetHeights` (from `getMeanHeights`), so that the
 * peaks rise as the valleys deepen, and erosion keeps the broad shape that tectonics gave.
 */
export function applyRebound(
  grid: MapGrid,
  elevation: Float32Array,
  targetHeights: Float32Array,
): void {
  const ratios = doubleField(
    scaleGrid(grid, 1 / 2),
    getMeanHeights(grid, elevation).map(
      (height, index) => (targetHeights[index] + RATIO_DAMPING_M) / (height + RATIO_DAMPING_M),
    ),
  );
  for (let index = elevation.length - 1; index >= 0; index--) {
    if (elevation[index] > 0) elevation[index] *= ratios[index];
  }
}
