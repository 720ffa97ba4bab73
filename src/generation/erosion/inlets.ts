import { maxBy, mean, range } from 'es-toolkit';

import { visitDisc } from '@grid/disc';
import { getCellCenter } from '@model/geometry';

import { smoothStep } from '../interpolation';
import type { Random } from '../random';
import { INLET_DEPTH_M, MIN_CHANNEL_BASIN_CELL_COUNT } from './channels';
import { findMouthIndices } from './coast';
import { getMinDeltaDischarge } from './deltas';
import { getTypicalDischarge } from './discharge';
import { followReceivers, lowerCells } from './downstream';
import type { Flow, Level } from './level';

/** One stretch of coast subsides for this many stream mouths. */
const MOUTHS_PER_STRETCH = 170;
/** A stretch lies at the steepest of this many mouths. */
const CANDIDATE_COUNT = 3;
/** Bounds of the radius of a stretch, in cells of the full grid. */
const MIN_RADIUS_CELLS = 40;
const MAX_RADIUS_CELLS = 90;
/** The land of a stretch sinks by this share of its mean height. */
const SUBSIDENCE_SHARE = 0.45;
const MAX_SUBSIDENCE_M = 500;
/** A stream cut deeper when the sea was low, so its bed drowns from this multiple of the subsidence. */
const OVERDEEPENING_FACTOR = 1.8;
const MAX_INLET_CELL_COUNT = 10;

/** Lowers stretches of the eroded coast, so that valleys become inlets and ridges islands. */
export function drownValleys(level: Level, flow: Flow, random: Random): void {
  const { grid, elevation } = level;
  const { receivers, discharge } = flow;
  const minDischarge = getTypicalDischarge(grid, MIN_CHANNEL_BASIN_CELL_COUNT);
  const deltaDischarge = getMinDeltaDischarge(level);
  const inletIndices: number[] = [];
  chooseSubsidence(level, findMouthIndices(level, flow), random).forEach((subsidenceM, index) => {
    const isDrownedBed =
      discharge[index] >= minDischarge && elevation[index] < OVERDEEPENING_FACTOR * subsidenceM;
    const bed = isDrownedBed ? followReceivers(receivers, index) : [];
    // The sediment of a large river keeps its mouth from drowning.
    if (bed.length <= MAX_INLET_CELL_COUNT && bed.every((cell) => discharge[cell] < deltaDischarge))
      inletIndices.push(...bed);
    elevation[index] = Math.max(-INLET_DEPTH_M, elevation[index] - subsidenceM);
  });
  lowerCells(elevation, receivers, inletIndices, -INLET_DEPTH_M);
}

/** Metres of subsidence by land cell. */
function chooseSubsidence(
  { grid, elevation, steepness, cellSize }: Level,
  mouthIndices: number[],
  random: Random,
): Map<number, number> {
  const subsidence = new Map<number, number>();
  range(Math.floor(mouthIndices.length / MOUTHS_PER_STRETCH)).forEach(() => {
    const candidates = range(CANDIDATE_COUNT).map(() => random.pickItem(mouthIndices));
    const center = getCellCenter(
      grid,
      maxBy(candidates, (index) => steepness[index]) ?? candidates[0],
    );
    const radiusCells = random.nextInRange(MIN_RADIUS_CELLS, MAX_RADIUS_CELLS) / cellSize;
    const landHeights: number[] = [];
    visitDisc(grid, center, radiusCells / 2, (index) => {
      if (elevation[index] > 0) landHeights.push(elevation[index]);
    });
    const centerSubsidenceM = Math.min(MAX_SUBSIDENCE_M, SUBSIDENCE_SHARE * mean(landHeights));
    visitDisc(grid, center, radiusCells, (index, falloff) => {
      const subsidenceM = centerSubsidenceM * smoothStep(0, 1, falloff);
      if (elevation[index] > 0 && subsidenceM > (subsidence.get(index) ?? 0))
        subsidence.set(index, subsidenceM);
    });
  });
  return subsidence;
}
