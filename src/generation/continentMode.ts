import { scaleGrid } from '@grid/resample';
import { KM_PER_DEGREE, type GridSize } from '@model/geometry';
import { CONTINENT_KM_PER_CELL, getGridSize, GRID_SIZES } from '@model/limits';
import { pow } from '@model/portableMath';
import type { GenParams } from '@model/project';

import { sinkOceanMargin } from './plates/oceanMargin';
import { createRandom } from './random';
import type { ModeSetup } from './types';

const COARSE_GRID_WIDTH = 256;
/** Below 1, so that a larger map has more plates and ranges as well as larger ones. */
const LANDFORM_SCALE_EXPONENT = 0.65;
/** Bounds of the latitude at the centre of a map. */
const MIN_LATITUDE_DEG = 30;
const MAX_LATITUDE_DEG = 52;
/** Climate zones are narrower than on Earth, so that a medium map holds several. */
const LATITUDE_EXAGGERATION = 1.7;

/** Random mode: a continent with open sea on every side. */
export function createRandomMode(params: GenParams): ModeSetup {
  const setup = createContinentSetup(getGridSize('random', params.size), params);
  return {
    ...setup,
    constrainCrust: (coarseGrid, crust) => sinkOceanMargin(setup, coarseGrid, crust, params.seed),
  };
}

/** The flat map, with one wind, that Random, Outline and From Map modes share. */
export function createContinentSetup({ width, height }: GridSize, params: GenParams): ModeSetup {
  const grid = { width, height, kmPerCell: CONTINENT_KM_PER_CELL };
  const landformScale = pow(width / GRID_SIZES.medium.width, LANDFORM_SCALE_EXPONENT);
  const centerLatitudeDeg = createRandom(params.seed, 'latitude').nextInRange(
    MIN_LATITUDE_DEG,
    MAX_LATITUDE_DEG,
  );
  const latitudeSpanDeg =
    (LATITUDE_EXAGGERATION * height * grid.kmPerCell) / KM_PER_DEGREE / landformScale;
  return {
    grid,
    coarseGrid: scaleGrid(grid, Math.min(1 / 4, COARSE_GRID_WIDTH / width)),
    landformScale,
    getClimateBand: (yShare) => ({
      latitudeDeg: centerLatitudeDeg + (0.5 - yShare) * latitudeSpanDeg,
      windDirDeg: params.windDirDeg,
      rainFactor: 1,
    }),
  };
}
