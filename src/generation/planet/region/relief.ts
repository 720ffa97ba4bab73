import { addInlandRanges } from '@generation/collision/inlandRanges';
import { createLandforms } from '@generation/collision/landforms';
import { smoothStep } from '@generation/interpolation';
import { createFractalNoise } from '@generation/noise';
import { createRandom } from '@generation/random';
import type { StageContext, Tectonics } from '@generation/types';
import { blurField } from '@grid/blur';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import { DEFAULT_PARAMS } from '@model/project';

import { resampleField } from './sampling';

export type Relief = Pick<Tectonics, 'elevation' | 'uplift'>;

const PLAIN_UPLIFT_M = 40;
/** Uplift for each metre between neighbouring planet cells, and for each metre of elevation. */
const UPLIFT_PER_STEP_M = 1.7;
const UPLIFT_PER_ELEVATION_M = 0.08;
/** Roughness given to erosion to start from, as a share of the uplift. */
const NOISE_SHARE = 0.06;
const RELIEF_NOISE = { wavelengthCells: 4, persistence: 0.8 };
/** Relative change of ruggedness between the default massif strength and either extreme. */
const MASSIF_INFLUENCE = 0.6;
/** The region's own ranges are too low to show on the planet. */
const INLAND_RANGE_SHARE = 0.3;
/** The region's own parameters reach their full effect this many coarse cells from its edge. */
const INTERIOR_DEPTH_CELLS = 16;

/** The planet's elevation in the excerpt, and the ruggedness that its slopes imply. */
export function measureRelief({ grid, layers }: PlanetExcerpt): Relief {
  const { elevation } = layers;
  const heights = elevation.map((value) => Math.max(0, value));
  const uplift = heights.map((height, index) => {
    const eastStep = Math.abs((heights[index + 1] ?? height) - height);
    const southStep = Math.abs((heights[index + grid.width] ?? height) - height);
    return (
      PLAIN_UPLIFT_M + UPLIFT_PER_STEP_M * (eastStep + southStep) + UPLIFT_PER_ELEVATION_M * height
    );
  });
  return { elevation, uplift: blurField(grid, uplift, 1) };
}

/** `planetRelief` on the coarse grid. The region's seed and sliders change only its interior. */
export function shapeInterior(
  context: StageContext,
  excerpt: PlanetExcerpt,
  planetRelief: Relief,
): Relief {
  const { coarseGrid } = context;
  const { width, height } = coarseGrid;
  const { seed, massifStrength, inlandRanges } = context.request.params;
  const [elevation, uplift] = [planetRelief.elevation, planetRelief.uplift].map((field) =>
    resampleField(excerpt.grid, field, excerpt.regionRect, coarseGrid),
  );
  context.throwIfCancelled();
  const random = createRandom(seed, 'collision');
  const landforms = createLandforms(context, random);
  addInlandRanges(landforms, elevation.map(Math.sign), inlandRanges);
  const ranges = landforms.fields.foldBelt;
  const noise = createFractalNoise(coarseGrid, random, RELIEF_NOISE);
  const massifChange = MASSIF_INFLUENCE * (massifStrength / DEFAULT_PARAMS.massifStrength - 1);
  for (let index = width * height - 1; index >= 0; index--) {
    const heightM = elevation[index];
    if (heightM <= 0) continue;
    const column = index % width;
    const row = (index / width) | 0;
    const interior = smoothStep(
      0,
      INTERIOR_DEPTH_CELLS,
      Math.min(column, row, width - 1 - column, height - 1 - row),
    );
    const rangeM = interior * INLAND_RANGE_SHARE * ranges[index];
    uplift[index] = uplift[index] * (1 + interior * massifChange) + rangeM;
    elevation[index] = Math.max(
      heightM / 2,
      heightM + rangeM + NOISE_SHARE * uplift[index] * noise[index],
    );
  }
  return { elevation, uplift };
}
