import { maxBy, meanBy, range } from 'es-toolkit';

import { getCellCenter, getCellIndex, isWrapped, type Point } from '@model/geometry';

import { createRandomCurve } from '../randomCurve';
import { addLandform, type Landforms } from './landforms';

const INLAND_RANGE = { radiusKm: 52, heightM: 1500 };
const INLAND_FOOTHILLS = { radiusKm: 100, heightM: 300 };
const OLD_OROGEN = { radiusKm: 90, heightM: 420 };
/** A sedimentary basin has no relief of its own: it keeps ranges and uplands off a wide plain. */
const BASIN = { radiusKm: 300, heightM: 900 };
const OLD_OROGEN_COUNT = 2;
const CANDIDATE_COUNT = 20;
const STEP_KM = 45;
const MIN_STEP_COUNT = 8;
const MAX_STEP_COUNT = 16;
const TURN_RAD = 0.15;
/** Crust above this buoyancy counts as fully inland. */
const INTERIOR_CRUST = 0.15;
/** Existing relief of this height cancels the advantage of lying inland. */
const CROWDING_HEIGHT_M = 500;
/** Every this many cells are considered as the start of a range. */
const START_STRIDE = 7;

/** Adds a plain, a few worn ranges and `rangeCount` young ones, where the land is still flat. */
export function addInlandRanges(
  landforms: Landforms,
  crust: Float32Array,
  rangeCount: number,
): void {
  const startIndices = range(0, crust.length, START_STRIDE).filter((index) => crust[index] > 0);
  if (startIndices.length === 0) return;
  addLandform(landforms, 'basin', chooseSpine(landforms, crust, startIndices), BASIN);
  for (let count = 0; count < OLD_OROGEN_COUNT; count++) {
    addLandform(landforms, 'oldOrogen', chooseSpine(landforms, crust, startIndices), OLD_OROGEN);
  }
  for (let count = 0; count < rangeCount; count++) {
    const spine = chooseSpine(landforms, crust, startIndices);
    addLandform(landforms, 'foldBelt', spine, INLAND_RANGE);
    addLandform(landforms, 'foothills', spine, INLAND_FOOTHILLS);
  }
}

function chooseSpine(landforms: Landforms, crust: Float32Array, startIndices: number[]): Point[] {
  const { grid, cellsPerKm, random, fields } = landforms;
  const candidates = range(CANDIDATE_COUNT).map(() =>
    createRandomCurve(random, {
      start: getCellCenter(grid, random.pickItem(startIndices)),
      headingRad: random.nextInRange(0, 2 * Math.PI),
      stepCount: Math.round(random.nextInRange(MIN_STEP_COUNT, MAX_STEP_COUNT)),
      stepCells: STEP_KM * cellsPerKm,
      turnRad: TURN_RAD,
    }),
  );
  const scorePoint = (point: Point): number => {
    const index = getCellIndex(grid, point[0], point[1]);
    const reliefM =
      fields.foothills[index] +
      fields.arc[index] +
      fields.oldOrogen[index] +
      fields.foldBelt[index] +
      fields.basin[index];
    const [x, y] = point;
    const isOffGrid = !isWrapped(grid) && Math.min(x, y, grid.width - x, grid.height - y) < 0;
    return (
      Math.min(isOffGrid ? -1 : 1, crust[index] / INTERIOR_CRUST) - reliefM / CROWDING_HEIGHT_M
    );
  };
  return maxBy(candidates, (spine) => meanBy(spine, scorePoint)) ?? candidates[0];
}
