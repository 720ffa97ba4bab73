import { range } from 'es-toolkit';

import { doubleField, sampleField, scaleGrid } from '@grid/resample';

import { createFractalNoise } from '../noise';
import type { Random } from '../random';
import type { ModeSetup } from '../types';

/** Bounds of the share of the grid that is continent before the drift. */
const MIN_LAND_SHARE = 0.38;
const MAX_LAND_SHARE = 0.43;
/** The broadest octave of the noise has this many lattice cells across the map. */
const LATTICE_COLUMN_COUNT = 8;
const CRUST_PERSISTENCE = 0.52;
const CRUST_DEVIATION = 0.33;
/** Warping draws the round forms of the noise out into peninsulas and gulfs. */
const WARP_PERSISTENCE = 0.45;
const WARP_PER_WAVELENGTH = 0.25;
/** Extra buoyancy at the centre of the map, which gathers the land there. */
const CENTER_BUOYANCY = 1.15;
/** Every this many cells contribute to the estimate of a quantile. */
const QUANTILE_STRIDE = 11;

/** The continents of Random mode before the plates carry them into each other. */
export function createRandomCrust({ coarseGrid }: ModeSetup, random: Random): Float32Array {
  const grid = scaleGrid(coarseGrid, 1 / 2);
  const { width, height } = grid;
  const wavelengthCells = width / LATTICE_COLUMN_COUNT;
  const warpCells = WARP_PER_WAVELENGTH * wavelengthCells;
  const noise = createFractalNoise(grid, random, {
    wavelengthCells,
    persistence: CRUST_PERSISTENCE,
  });
  const warpX = createFractalNoise(grid, random, {
    wavelengthCells,
    persistence: WARP_PERSISTENCE,
  });
  const warpY = createFractalNoise(grid, random, {
    wavelengthCells,
    persistence: WARP_PERSISTENCE,
  });
  const crust = noise.map((_, index) => {
    const x = index % width;
    const y = (index - x) / width;
    return (
      CRUST_DEVIATION *
        sampleField(grid, noise, x + warpCells * warpX[index], y + warpCells * warpY[index]) +
      CENTER_BUOYANCY * getCentrality(x / width) * getCentrality(y / height)
    );
  });
  const shoreline = findQuantile(crust, 1 - random.nextInRange(MIN_LAND_SHARE, MAX_LAND_SHARE));
  return doubleField(
    grid,
    crust.map((buoyancy) => buoyancy - shoreline),
  );
}

/** 0 where `share` is 0 or 1, and close to 1 over the whole middle, which leaves room for seas. */
function getCentrality(share: number): number {
  const squaredOffset = (2 * share - 1) * (2 * share - 1);
  return 1 - squaredOffset * squaredOffset;
}

function findQuantile(field: Float32Array, share: number): number {
  const samples = Float32Array.from(
    range(0, field.length, QUANTILE_STRIDE),
    (index) => field[index],
  ).sort();
  return samples[Math.floor(share * samples.length)];
}
