import { maxBy, range } from 'es-toolkit';

import { visitDisc } from '@grid/disc';

import { getCellCenter } from '../curves';
import { smoothStep } from '../interpolation';
import type { Random } from '../random';
import type { Level } from './level';

/** One stretch of coast subsides for this many stream mouths. */
const MOUTHS_PER_STRETCH = 150;
/** A stretch lies at the steepest of this many mouths. */
const CANDIDATE_COUNT = 3;
/** Bounds of the radius of a subsiding stretch, in cells of the full grid. */
const MIN_RADIUS_CELLS = 36;
const MAX_RADIUS_CELLS = 84;
/** The land of a stretch sinks by this share of its mean height. */
const SUBSIDENCE_SHARE = 0.8;
const MAX_SUBSIDENCE_M = 900;
/** Sediment keeps a drowned valley this much shallower than the subsidence alone would make it. */
const DROWNED_DEPTH_SHARE = 0.5;

/** Lowers stretches of the eroded coast, so that valleys become inlets and ridges islands. */
export function drownValleys(
  { grid, elevation, steepness, cellSize }: Level,
  mouthIndices: number[],
  random: Random,
): void {
  const original = elevation.slice();
  const stretchCount = Math.floor(mouthIndices.length / MOUTHS_PER_STRETCH);
  for (let stretch = 0; stretch < stretchCount; stretch++) {
    const center = getCellCenter(
      grid,
      maxBy(
        range(CANDIDATE_COUNT).map(() => random.pickItem(mouthIndices)),
        (index) => steepness[index],
      ) ?? 0,
    );
    const radiusCells = random.nextInRange(MIN_RADIUS_CELLS, MAX_RADIUS_CELLS) / cellSize;
    let heightSum = 0;
    let landCellCount = 0;
    visitDisc(grid, center, radiusCells / 2, (index) => {
      if (original[index] <= 0) return;
      heightSum += original[index];
      landCellCount++;
    });
    const subsidenceM = Math.min(MAX_SUBSIDENCE_M, (SUBSIDENCE_SHARE * heightSum) / landCellCount);
    visitDisc(grid, center, radiusCells, (index, falloff) => {
      if (original[index] <= 0) return;
      const lowered = original[index] - subsidenceM * smoothStep(0, 1, falloff);
      elevation[index] = Math.min(
        elevation[index],
        lowered > 0 ? lowered : lowered * DROWNED_DEPTH_SHARE,
      );
    });
  }
}
