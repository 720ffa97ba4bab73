import { blurField } from '@grid/blur';
import { resizeField, scaleGrid } from '@grid/resample';
import type { MapGrid } from '@model/geometry';

import { limitSoftly } from '../interpolation';
import { MAX_ELEVATION_M } from './level';

/** The crust responds to the mean load on blocks this many cells wide, and on their neighbours. */
const BLOCK_WIDTH_CELLS = 4;
/** Added to both mean heights, so that their ratio is stable on low ground. */
const RATIO_DAMPING_M = 30;
/** Above this height, rock begins to spread under its own weight. */
const SPREADING_ELEVATION_M = 3000;

/**
 * Isostatic rebound: scales the eroded land until its regional mean is that of `targetElevation`,
 * so that erosion keeps the broad shape that tectonics gave.
 */
export function applyRebound(
  grid: MapGrid,
  elevation: Float32Array,
  targetElevation: Float32Array,
): void {
  const blockGrid = scaleGrid(grid, 1 / BLOCK_WIDTH_CELLS);
  const [meanHeights, targetHeights] = [elevation, targetElevation].map((field) => {
    const landHeights = field.map((height) => (height > 0 ? height : 0));
    return blurField(blockGrid, resizeField(grid, landHeights, blockGrid), 1);
  });
  const blockRatios = meanHeights.map(
    (height, index) => (targetHeights[index] + RATIO_DAMPING_M) / (height + RATIO_DAMPING_M),
  );
  resizeField(blockGrid, blockRatios, grid).forEach((ratio, index) => {
    if (elevation[index] > 0)
      elevation[index] = limitSoftly(
        elevation[index] * ratio,
        SPREADING_ELEVATION_M,
        MAX_ELEVATION_M,
      );
  });
}
