import { maxBy, meanBy, range } from 'es-toolkit';

import { scalePoint } from '@grid/points';
import { getCellIndex, type Point } from '@model/geometry';
import { atan2 } from '@model/portableMath';

import { createRandomCurve } from '../randomCurve';
import type { ModeSetup, PlateState } from '../types';
import { addVolcanoes, type Landforms } from './landforms';

/** Area for each hot spot at `landformScale` 1. */
const HOT_SPOT_AREA_KM2 = 1_100_000;
const CANDIDATE_COUNT = 12;
const STEP_KM = 42;
const STEP_COUNT = 9;
const TURN_RAD = 0.14;
/** The best place for a chain: deep water that is not far from a continent. */
const IDEAL_CRUST = -0.32;

/** Adds the trails of volcanic islands that hot spots leave on the moving ocean floor. */
export function addHotSpotChains(
  setup: ModeSetup,
  landforms: Landforms,
  { crust, plateId, getVelocity }: PlateState,
): void {
  const { grid, cellsPerKm, random, fields } = landforms;
  const createTrail = (): Point[] => {
    const start: Point = [random.nextInRange(0, grid.width), random.nextInRange(0, grid.height)];
    const velocity = getVelocity(
      plateId[getCellIndex(grid, ...start)],
      scalePoint(start, setup.grid.width / grid.width),
    );
    return createRandomCurve(random, {
      start,
      headingRad: atan2(velocity.y, velocity.x),
      stepCount: STEP_COUNT,
      stepCells: STEP_KM * cellsPerKm,
      turnRad: TURN_RAD,
    });
  };
  const scorePoint = (point: Point): number => {
    const index = getCellIndex(grid, ...point);
    return fields.volcano[index] > 0 ? -1 : -Math.abs(crust[index] - IDEAL_CRUST);
  };
  const chainCount = Math.round(crust.length / (cellsPerKm * cellsPerKm * HOT_SPOT_AREA_KM2));
  for (let chain = 0; chain < chainCount; chain++) {
    const trails = range(CANDIDATE_COUNT).map(createTrail);
    addVolcanoes(landforms, maxBy(trails, (trail) => meanBy(trail, scorePoint)) ?? []);
  }
}
