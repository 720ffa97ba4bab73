import { doubleField, sampleField, scaleGrid } from '@grid/resample';
import type { MapGrid, Point } from '@model/geometry';

import { smoothStep } from '../interpolation';
import { createFractalNoise } from '../noise';
import type { Random } from '../random';
import type { ModeSetup } from '../types';

/** Bounds of the share of the grid that is continent before the drift. */
const MIN_LAND_SHARE = 0.4;
const MAX_LAND_SHARE = 0.47;
const CRUST_NOISE = { wavelengthCells: 16, persistence: 0.55 };
const WARP_NOISE = { wavelengthCells: 16, persistence: 0.4 };
const WARP_CELLS = 4;
/** Every this many cells contribute to the estimate of a quantile. */
const QUANTILE_STRIDE = 11;

/** The continents of Random mode before the plates carry them into each other. */
export function createRandomCrust({ coarseGrid }: ModeSetup, random: Random): Float32Array {
  const grid = scaleGrid(coarseGrid, 1 / 2);
  const { width, height } = grid;
  const noise = createFractalNoise(grid, random, CRUST_NOISE);
  const warpX = createFractalNoise(grid, random, WARP_NOISE);
  const warpY = createFractalNoise(grid, random, WARP_NOISE);
  const crust = noise.map((_, index) => {
    const x = index % width;
    const y = (index - x) / width;
    const u = (2 * x) / width - 1;
    const v = (2 * y) / height - 1;
    const inside = (1 - u * u * u * u) * (1 - v * v * v * v);
    return (
      0.33 *
        sampleField(grid, noise, x + WARP_CELLS * warpX[index], y + WARP_CELLS * warpY[index]) +
      0.9 * inside
    );
  });
  const shoreline = findQuantile(crust, 1 - random.nextInRange(MIN_LAND_SHARE, MAX_LAND_SHARE));
  return doubleField(
    grid,
    crust.map((buoyancy) => buoyancy - shoreline),
  );
}

function findQuantile(field: Float32Array, share: number): number {
  const samples = field.filter((_, index) => index % QUANTILE_STRIDE === 0).sort();
  return samples[Math.floor(share * samples.length)];
}
