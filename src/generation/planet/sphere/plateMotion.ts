import { maxBy, minBy, sum, sumBy } from 'es-toolkit';

import type { Random } from '@generation/random';
import { labelComponents } from '@grid/components';

import { findNearestSupercontinent, type Footprints, type PlateLayout } from './plateLayout';
import { createPlateProjector, type PlateSnapshot } from './projectPlates';
import { createSphereGrid, type SphereGrid } from './sphereGrid';
import {
  addScaledVector,
  composeRotations,
  createRotation,
  getCrossProduct,
  NO_ROTATION,
  normalizeVector,
  pickDirection,
  pickRotation,
  rotateVector,
  scaleVector,
  type Rotation,
  type Vector,
} from './vectors';

export interface PlateMotion {
  /** By time step and plate id, the rotation from the layout. Step 0 precedes the drift. */
  rotations: Rotation[][];
  /** By plate id, the final Euler vector, in radians per step. */
  spins: Vector[];
}

const STEP_COUNT = 8;
/** Radians per step. */
export const MAX_PLATE_SPEED = 0.075;
const MIN_PLATE_SPEED = 0.04;
/** Weight of a plate's own heading against the push from the nearest supercontinent's centre. */
const HEADING_WEIGHT = 1.1;
/** Steradians of overlap at which two plates lose half of their relative speed in one step. */
const BRAKING_AREA = 0.05;
const MOTION_GRID_WIDTH = 64;
const HISTORY_COUNT = 5;
/** Steradians of overlap that give a planet enough mountain belts. */
const AMPLE_COLLISION_AREA = 0.2;
const AMPLE_CONTINENT_COUNT = 4.5;
const AXIS_CANDIDATE_COUNT = 24;
/** Sine of the latitude, about 65°, beyond which land is too cold to settle. */
const POLAR_SINE = 0.91;
/** Half the width, in radians, of the strip in which the antimeridian cuts land on a flat map. */
const CUT_HALF_WIDTH = 0.12;

/**
 * Simulates a few histories on a small grid and keeps the one that ends with the most continents
 * and collisions. It is then turned so that little land lies at the poles and the antimeridian.
 */
export function simulatePlateMotion(
  layout: PlateLayout,
  footprints: Footprints,
  random: Random,
  throwIfCancelled: () => void,
): PlateMotion {
  const grid = createSphereGrid(MOTION_GRID_WIDTH);
  const projectPlates = createPlateProjector(footprints);
  const simulateHistory = (): PlateMotion & { snapshot: PlateSnapshot } => {
    throwIfCancelled();
    let spins = layout.plateCenters.map((center) => pickSpin(layout, center, random));
    const rotations = [spins.map(() => NO_ROTATION), spins.map(createRotation)];
    let snapshot = projectPlates(grid, rotations[1]);
    for (let step = 1; step < STEP_COUNT; step++) {
      spins = brakeCollidingPlates(spins, snapshot.collisionAreas);
      rotations.push(
        spins.map((spin, id) => composeRotations(rotations[step][id], createRotation(spin))),
      );
      snapshot = projectPlates(grid, rotations[step + 1]);
    }
    return { rotations, spins, snapshot };
  };
  const history = maxBy(
    [simulateHistory(), ...Array.from({ length: HISTORY_COUNT - 1 }, simulateHistory)],
    ({ snapshot }) => scoreSnapshot(grid, snapshot),
  );
  const axes = chooseAxes(grid, history.snapshot, random);
  return {
    rotations: history.rotations.map((step) => step.map((turn) => composeRotations(turn, axes))),
    spins: history.spins.map((spin) => rotateVector(axes, spin)),
  };
}

/** The mantle rises under a supercontinent and pushes its plates apart. */
function pickSpin(layout: PlateLayout, plateCenter: Vector, random: Random): Vector {
  const upwelling = findNearestSupercontinent(layout, plateCenter);
  const outwardAxis = normalizeVector(getCrossProduct(upwelling, plateCenter));
  const axis = normalizeVector(addScaledVector(outwardAxis, pickDirection(random), HEADING_WEIGHT));
  return scaleVector(axis, random.nextInRange(MIN_PLATE_SPEED, MAX_PLATE_SPEED));
}

/** Continent cannot subduct, so colliding plates approach a common motion. */
function brakeCollidingPlates(spins: Vector[], collisionAreas: Float32Array): Vector[] {
  const braked = [...spins];
  collisionAreas.forEach((area, pairIndex) => {
    if (area === 0) return;
    const firstId = Math.floor(pairIndex / spins.length);
    const secondId = pairIndex % spins.length;
    const difference = addScaledVector(braked[secondId], braked[firstId], -1);
    const share = area / (area + BRAKING_AREA) / 2;
    braked[firstId] = addScaledVector(braked[firstId], difference, share);
    braked[secondId] = addScaledVector(braked[secondId], difference, -share);
  });
  return braked;
}

/** Rises with the effective number of continents (inverse Simpson index) and with their collisions. */
function scoreSnapshot(grid: SphereGrid, { crust, collisionAreas }: PlateSnapshot): number {
  const isContinent = Uint8Array.from(crust, (value) => Number(value > 0));
  const { labels, components } = labelComponents(grid, isContinent, 8);
  const areas = components.map(() => 0);
  labels.forEach((label, index) => {
    areas[label] += isContinent[index] * grid.latCosines[Math.floor(index / grid.width)];
  });
  const continentCount = (sum(areas) * sum(areas)) / sumBy(areas, (area) => area * area);
  const collisionArea = sum(Array.from(collisionAreas));
  return (
    Math.min(continentCount, AMPLE_CONTINENT_COUNT) *
    Math.sqrt(Math.min(collisionArea, AMPLE_COLLISION_AREA))
  );
}

function chooseAxes(grid: SphereGrid, { crust }: PlateSnapshot, random: Random): Rotation {
  const measureMisplacedLand = ([xAxis, yAxis, zAxis]: Rotation): number =>
    crust.reduce((area, value, index) => {
      if (value <= 0) return area;
      const row = Math.floor(index / grid.width);
      const x = grid.latCosines[row] * grid.lonCosines[index % grid.width];
      const y = grid.latCosines[row] * grid.lonSines[index % grid.width];
      const turnCoordinate = (axis: number): number =>
        xAxis[axis] * x + yAxis[axis] * y + zAxis[axis] * grid.latSines[row];
      const isCut = turnCoordinate(0) < 0 && Math.abs(turnCoordinate(1)) < CUT_HALF_WIDTH;
      return isCut || Math.abs(turnCoordinate(2)) > POLAR_SINE ? area + grid.latCosines[row] : area;
    }, 0);
  const others = Array.from({ length: AXIS_CANDIDATE_COUNT - 1 }, () => pickRotation(random));
  return minBy([NO_ROTATION, ...others], measureMisplacedLand);
}
