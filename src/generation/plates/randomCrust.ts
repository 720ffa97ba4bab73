import { range } from 'es-toolkit';

import { doubleField, sampleField, scaleGrid } from '@grid/resample';
import { createTaperedStroke, stampStroke } from '@grid/strokes';
import type { MapGrid } from '@model/geometry';
import { cos, sin } from '@model/portableMath';

import { createFractalNoise } from '../noise';
import type { Random } from '../random';
import { createRandomCurve } from '../randomCurve';
import type { ModeSetup } from '../types';
import { sinkOceanMargin } from './oceanMargin';

/** Bounds of the share of the grid that is continent before the drift. */
const MIN_LAND_SHARE = 0.375;
const MAX_LAND_SHARE = 0.4;
/** The broadest octave of the noise has this many lattice cells across the map. */
const LATTICE_COLUMN_COUNT = 8;
const CRUST_PERSISTENCE = 0.56;
const CRUST_DEVIATION = 0.33;
/** Warping draws the round forms of the noise out into peninsulas and gulfs. */
const WARP_PERSISTENCE = 0.45;
const WARP_PER_WAVELENGTH = 0.25;
/** Extra buoyancy at the centre of the map, which gathers the land there. */
const CENTER_BUOYANCY = 1;
const BASIN_COUNTS = [2, 3];
const BASIN_BUOYANCY_LOSS = 0.95;
/** The size of an ocean basin, in shares of the grid's height. */
const BASIN_RADIUS_SHARE = 0.15;
const MIN_BASIN_LENGTH_SHARE = 0.36;
const MAX_BASIN_LENGTH_SHARE = 0.7;
const BASIN_STEP_COUNT = 5;
const BASIN_TURN_RAD = 0.35;
/** Every this many cells contribute to the estimate of a quantile. */
const QUANTILE_STRIDE = 11;

/** The continents of Random mode before the plates carry them into each other. */
export function createRandomCrust(setup: ModeSetup, random: Random): Float32Array {
  const grid = scaleGrid(setup.coarseGrid, 1 / 2);
  const { width, height } = grid;
  const wavelengthCells = width / LATTICE_COLUMN_COUNT;
  const warpCells = WARP_PER_WAVELENGTH * wavelengthCells;
  const basins = stampOceanBasins(grid, random);
  const relief = createFractalNoise(grid, random, {
    wavelengthCells,
    persistence: CRUST_PERSISTENCE,
  }).map((noise, index) => CRUST_DEVIATION * noise - basins[index]);
  const warpX = createFractalNoise(grid, random, {
    wavelengthCells,
    persistence: WARP_PERSISTENCE,
  });
  const warpY = createFractalNoise(grid, random, {
    wavelengthCells,
    persistence: WARP_PERSISTENCE,
  });
  const crust = relief.map((_, index) => {
    const x = (index % width) + warpCells * warpX[index];
    const y = index / width + warpCells * warpY[index];
    return (
      sampleField(grid, relief, x, y) +
      CENTER_BUOYANCY * getCentrality(x / width) * getCentrality(y / height)
    );
  });
  const landShare = random.nextInRange(MIN_LAND_SHARE, MAX_LAND_SHARE);
  const levelledCrust = setLandShare(crust, landShare);
  sinkOceanMargin(setup, grid, levelledCrust, random.nextSeed());
  return doubleField(grid, setLandShare(levelledCrust, landShare));
}

/** Arms of an older ocean that reach from the rim toward the centre, as gulfs and inland seas. */
function stampOceanBasins(grid: MapGrid, random: Random): Float32Array {
  const { width, height } = grid;
  const basins = new Float32Array(width * height);
  const basinCount = random.pickItem(BASIN_COUNTS);
  const firstBearingRad = random.nextInRange(0, 2 * Math.PI);
  for (let basin = 0; basin < basinCount; basin++) {
    const bearingRad = firstBearingRad + (2 * Math.PI * basin) / basinCount;
    const points = createRandomCurve(random, {
      start: [(width * (1 - cos(bearingRad))) / 2, (height * (1 - sin(bearingRad))) / 2],
      headingRad: bearingRad,
      stepCount: BASIN_STEP_COUNT,
      stepCells:
        (height * random.nextInRange(MIN_BASIN_LENGTH_SHARE, MAX_BASIN_LENGTH_SHARE)) /
        BASIN_STEP_COUNT,
      turnRad: BASIN_TURN_RAD,
    });
    stampStroke(
      grid,
      basins,
      createTaperedStroke(points, BASIN_RADIUS_SHARE * height, BASIN_BUOYANCY_LOSS),
    );
  }
  return basins;
}

/** 0 where `share` is 0 or 1, and close to 1 over the whole middle, which leaves room for seas. */
function getCentrality(share: number): number {
  const squaredOffset = (2 * share - 1) * (2 * share - 1);
  return squaredOffset < 1 ? 1 - squaredOffset * Math.sqrt(squaredOffset) : 0;
}

/** Shifts `crust` until `landShare` of it is positive. */
function setLandShare(crust: Float32Array, landShare: number): Float32Array {
  const samples = Float32Array.from(
    range(0, crust.length, QUANTILE_STRIDE),
    (index) => crust[index],
  ).sort();
  const shoreline = samples[Math.floor((1 - landShare) * samples.length)];
  return crust.map((buoyancy) => buoyancy - shoreline);
}
