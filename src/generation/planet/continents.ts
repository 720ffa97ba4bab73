import { collidePlates } from '@generation/collision/collidePlates';
import { smoothStep } from '@generation/interpolation';
import { createSmoothNoise } from '@generation/noise';
import { createRandom } from '@generation/random';
import type { PlateState, StageContext, Tectonics } from '@generation/types';

import { fadePolarUplift, filterPolarRows } from './poles';

/** The Inland ranges parameter counts the ranges of one continent. */
const CONTINENT_COUNT = 4;
/** Whole continents collide on a planet, and raise higher land than the small plates of one map. */
const HEIGHT_FACTOR = 1.55;
const SWELL_NOISE = { wavelengthCells: 16, persistence: 0.6 };
const SWELL_HEIGHT_M = 800;
const SWELL_UPLIFT_M = 520;
/** Noise values, in standard deviations, between which a swell rises to its full height. */
const SWELL_FOOT = 0;
const SWELL_TOP = 2;
/** At sea, one standard deviation of a swell takes this share of the depth. */
const SEA_SWELL_SHARE = 0.1;
const SEA_DEPTH_FACTOR = 0.88;
/** A swell fades out on land lower than this, so that it moves no coast. */
const COASTAL_PLAIN_M = 260;

/** The Collision stage of a planet: the shared one, and broad rises where the mantle swells. */
export function collideContinents(context: StageContext, plateState: PlateState): Tectonics {
  const { request, coarseGrid } = context;
  const params = { ...request.params, inlandRanges: CONTINENT_COUNT * request.params.inlandRanges };
  const tectonics = collidePlates({ ...context, request: { ...request, params } }, plateState);
  const { elevation, uplift } = tectonics;
  const noise = createSmoothNoise(coarseGrid, createRandom(params.seed, 'swells'), SWELL_NOISE);
  for (let index = elevation.length - 1; index >= 0; index--) {
    if (elevation[index] <= 0) {
      elevation[index] *= SEA_DEPTH_FACTOR - SEA_SWELL_SHARE * noise[index];
      continue;
    }
    const swell =
      smoothStep(SWELL_FOOT, SWELL_TOP, noise[index]) *
      smoothStep(0, COASTAL_PLAIN_M, elevation[index]);
    elevation[index] = HEIGHT_FACTOR * elevation[index] + swell * SWELL_HEIGHT_M;
    uplift[index] = HEIGHT_FACTOR * uplift[index] + swell * SWELL_UPLIFT_M;
  }
  fadePolarUplift(coarseGrid, uplift);
  filterPolarRows(coarseGrid, elevation);
  return tectonics;
}
